import { type ReactElement, useState } from "react"
import { type Control, type FieldValues, type Path, useController } from "react-hook-form"
import { Chip, ChipGroup } from "app/components/basics/chips"
import { useDialogs } from "app/components/dialogs/dialogs"
import { FieldFrame, SelectField } from "app/components/forms/fields"
import { t } from "app/i18n/i18n"
import { choosable } from "app/models/queries/catalogue"
import type { Treatment } from "app/rules/records"
import { treatmentChoices } from "app/screens/shared/choices"
import { useNewRecord } from "app/screens/shared/use-new-record"

interface TreatmentFieldProps<Fields extends FieldValues> {
  control: Control<Fields>
  treatments: Map<string, Treatment>
  required?: boolean
}

/** Past this many, chips would push the rest of the form out of sight. */
const MOST_CHIPS = 6
const ADD = Symbol("add")

export function TreatmentField<Fields extends { treatmentId: string | null }>(
  props: TreatmentFieldProps<Fields>,
): ReactElement {
  const { control, treatments, required } = props
  const name = "treatmentId" as Path<Fields>
  const newTreatment = useNewRecord("TreatmentEditor", treatments)
  const dialogs = useDialogs()
  const { field, fieldState } = useController({ control, name })
  const [firstId] = useState<string | null>(field.value)
  const { value, onChange } = field
  const frame = { label: t("field.treatment"), required, error: fieldState.error?.message }
  const own = treatmentChoices(choosable(treatments, firstId))
  const choices = required ? own : [{ value: null, label: t("field.none") }, ...own]
  const add = () => newTreatment(({ id }) => onChange(id))

  async function choose() {
    const adding = { value: ADD, label: t("regimen.add"), icon: "add" } as const
    const chosen = await dialogs.choose<string | null | typeof ADD>(
      frame.label,
      [...choices, adding],
      value,
    )
    if (chosen === ADD) add()
    else if (chosen !== undefined) onChange(chosen)
  }

  if (own.length > MOST_CHIPS) {
    const chosen = choices.find((choice) => choice.value === value)
    return <SelectField {...frame} value={chosen?.label ?? t("usage.choose")} onPress={choose} />
  }
  return (
    <FieldFrame {...frame}>
      <ChipGroup<string | null> label={frame.label} {...{ choices, value, onChange }}>
        <Chip icon="add" label={t("regimen.add")} onPress={add} />
      </ChipGroup>
    </FieldFrame>
  )
}
