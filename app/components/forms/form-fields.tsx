import type { ReactElement } from "react"
import { type Control, type FieldValues, type Path, useController } from "react-hook-form"
import { ChipGroup, type ChipGroupProps } from "app/components/basics/chips"
import {
  FieldFrame,
  type FieldProps,
  InputField,
  type InputFieldProps,
  SwitchRow,
  type SwitchRowProps,
} from "./fields"
import { MomentField, type MomentFieldProps } from "./moment-field"
import { QuietInput, type QuietInputProps } from "./quiet-fields"

type Bound<Fields extends FieldValues, Props> = Omit<Props, "value" | "onChange"> & {
  control: Control<Fields>
  name: Path<Fields>
}

function useBinding<Fields extends FieldValues>(control: Control<Fields>, name: Path<Fields>) {
  const { field, fieldState } = useController({ control, name })
  const { value, onChange, ref: attach } = field
  return { value, onChange, attach, error: fieldState.error?.message }
}

interface FormInputProps extends InputFieldProps {
  /** What it shows while its value is null. */
  unset?: string
}

export function FormInput<Fields extends FieldValues>({
  control,
  name,
  unset,
  ...rest
}: Bound<Fields, FormInputProps>): ReactElement {
  const { value, onChange, attach, error } = useBinding(control, name)
  return (
    <InputField
      {...rest}
      ref={attach}
      value={value ?? unset}
      onChangeText={onChange}
      error={error}
    />
  )
}

export function FormQuietInput<Fields extends FieldValues>({
  control,
  name,
  ...rest
}: Bound<Fields, QuietInputProps>): ReactElement {
  const { value, onChange, error } = useBinding(control, name)
  return <QuietInput {...rest} value={value} onChangeText={onChange} error={error} />
}

export function FormMoment<Fields extends FieldValues>({
  control,
  name,
  optional,
  ...rest
}: Bound<Fields, MomentFieldProps & { optional?: boolean }>): ReactElement {
  const { value, onChange, error } = useBinding(control, name)
  const onClear = optional ? () => onChange(null) : undefined
  return <MomentField {...rest} {...{ value, onChange, onClear, error }} />
}

export function FormChips<Fields extends FieldValues, Value>({
  control,
  name,
  choices,
  children,
  ...frame
}: Bound<Fields, FieldProps & ChipGroupProps<Value>>): ReactElement {
  const { value, onChange, error } = useBinding(control, name)
  return (
    <FieldFrame {...frame} error={error}>
      <ChipGroup<Value> label={frame.label} choices={choices} value={value} onChange={onChange}>
        {children}
      </ChipGroup>
    </FieldFrame>
  )
}

export function FormSwitch<Fields extends FieldValues>({
  control,
  name,
  ...rest
}: Bound<Fields, SwitchRowProps>): ReactElement {
  const { value, onChange } = useBinding(control, name)
  return <SwitchRow {...rest} value={value} onChange={onChange} />
}
