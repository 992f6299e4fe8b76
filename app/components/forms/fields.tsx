import { type ReactElement, type ReactNode, type Ref, useContext } from "react"
import {
  type StyleProp,
  TextInput,
  type TextInputProps,
  type TextStyle,
  View,
  type ViewStyle,
} from "react-native"
import { useAnnouncement } from "app/components/basics/announce"
import { AppText, TextGrowth } from "app/components/basics/app-text"
import { Glyph, type GlyphName } from "app/components/basics/glyph"
import { Tappable } from "app/components/basics/tappable"
import { t } from "app/i18n/i18n"
import { $fill, $inputBox, $inputText, $row, colours, radius, space } from "app/theme/tokens"
import { useFault } from "./faults"

export interface FieldProps {
  label: string
  required?: boolean
  hint?: string
  error?: string
  /** What a refused save calls the field, where its label alone would not find it. */
  longName?: string
  /** For a tight space. A "bare" field names itself until it has a value. */
  compact?: boolean | "bare"
  style?: StyleProp<ViewStyle>
}

export function FieldFrame(props: FieldProps & { children: ReactNode }): ReactElement {
  const { label, required, hint, error, longName, compact, style, children } = props
  const view = useFault(longName ?? label, !!error)
  return (
    <View ref={view} collapsable={false} style={[compact ? $compactFrame : $frame, style]}>
      {compact !== "bare" && (
        <AppText preset={compact ? "caption" : "label"}>
          {label}
          {required && <AppText colour={colours.error}> *</AppText>}
        </AppText>
      )}
      {children}
      {error ? <FieldError text={error} /> : !!hint && <AppText preset="quiet">{hint}</AppText>}
    </View>
  )
}

export function FieldError({ text }: { text: string }): ReactElement {
  useAnnouncement(text)
  return (
    <AppText role="alert" preset="quiet" colour={colours.error}>
      {text}
    </AppText>
  )
}

type BareInputProps = TextInputProps & { invalid?: boolean; ref?: Ref<TextInput> }

export function BareInput({ invalid, style, ...input }: BareInputProps): ReactElement {
  return (
    <TextInput
      // A browser would otherwise remember what was typed, outside the diary.
      autoComplete="off"
      maxFontSizeMultiplier={useContext(TextGrowth)}
      placeholderTextColor={colours.quietText}
      {...input}
      style={[$inputBox, $inputText, input.multiline && $multiline, invalid && $invalid, style]}
    />
  )
}

export type InputFieldProps = FieldProps & Omit<BareInputProps, "style">

export function InputField(props: InputFieldProps): ReactElement {
  const { label, required, hint, error, longName, compact, style, ...input } = props
  return (
    <FieldFrame {...{ label, required, hint, error, longName, compact, style }}>
      <BareInput
        aria-label={label}
        invalid={!!error}
        placeholder={compact === "bare" ? label : undefined}
        {...input}
      />
    </FieldFrame>
  )
}

interface SelectFieldProps extends FieldProps {
  value: string | undefined
  onPress(): void
}

export function SelectField({ value, onPress, ...field }: SelectFieldProps): ReactElement {
  return (
    <FieldFrame {...field}>
      <Tappable
        aria-label={`${field.label}: ${value ?? t("usage.choose")}`}
        onPress={onPress}
        style={[$inputBox, $select, !!field.error && $invalid]}
      >
        <AppText numberOfLines={1} colour={value ? undefined : colours.quietText} style={$fill}>
          {value ?? (field.compact === "bare" ? field.label : t("usage.choose"))}
        </AppText>
        <Glyph name="expand-more" size={20} />
      </Tappable>
    </FieldFrame>
  )
}

export interface SwitchRowProps {
  icon?: GlyphName
  label: string
  hint?: string
  disabled?: boolean
  value: boolean
  onChange(value: boolean): void
}

export function SwitchRow({
  icon,
  label,
  hint,
  disabled,
  value,
  onChange,
}: SwitchRowProps): ReactElement {
  return (
    <Tappable
      repeatable
      disabled={disabled}
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={$switchRow}
    >
      {icon && <Glyph name={icon} colour={colours.quietText} />}
      <View style={$fill}>
        <AppText preset={icon ? "body" : "label"}>{label}</AppText>
        {!!hint && <AppText preset="quiet">{hint}</AppText>}
      </View>
      <View style={[$track, value && $trackOn]}>
        <View style={$thumb} />
      </View>
    </Tappable>
  )
}

const $frame: ViewStyle = { gap: space.xs }
const $compactFrame: ViewStyle = { gap: space.hair }
const $multiline: TextStyle = {
  minHeight: 112,
  maxHeight: 200,
  textAlignVertical: "top",
  paddingTop: space.sm,
}
const $invalid = { borderColor: colours.error, borderWidth: 2 } satisfies ViewStyle
const $select: ViewStyle = { ...$row, gap: 0, paddingRight: space.tiny }
const $switchRow: ViewStyle = { ...$row, gap: space.md }
const $track: ViewStyle = {
  width: 56,
  padding: space.tiny,
  borderRadius: radius.round,
  backgroundColor: "#8C827C",
}
const $trackOn: ViewStyle = { alignItems: "flex-end", backgroundColor: colours.action }
const $thumb: ViewStyle = {
  width: 24,
  height: 24,
  borderRadius: radius.round,
  backgroundColor: colours.card,
}
