import type { ReactElement, ReactNode } from "react"
import { type TextStyle, View, type ViewStyle } from "react-native"
import { AppText } from "app/components/basics/app-text"
import { Glyph, type GlyphName } from "app/components/basics/glyph"
import { Tappable } from "app/components/basics/tappable"
import { Panel } from "app/components/layout/surfaces"
import { $fill, $overlay, $row, colours, space } from "app/theme/tokens"
import { useFault } from "./faults"
import { BareInput, FieldError, type InputFieldProps } from "./fields"

export type QuietInputProps = InputFieldProps & { icon: GlyphName }

/** An optional field: one quiet line until it holds a value. */
export function QuietInput({
  icon,
  label,
  hint,
  error,
  style,
  ...input
}: QuietInputProps): ReactElement {
  const view = useFault(label, !!error)
  const isUsed = !!input.value
  return (
    <View ref={view} collapsable={false} style={style}>
      {isUsed && (
        <AppText preset="caption" style={$label}>
          {label}
        </AppText>
      )}
      <View>
        <BareInput
          aria-label={label}
          placeholder={label}
          invalid={!!error}
          style={!isUsed && $unused}
          {...input}
        />
        {!isUsed && (
          <View style={$glyphs}>
            <Glyph name={icon} colour={colours.quietText} />
            <Glyph name="add" colour={colours.action} />
          </View>
        )}
      </View>
      {error ? (
        <FieldError text={error} />
      ) : (
        isUsed && !!hint && <AppText preset="quiet">{hint}</AppText>
      )}
    </View>
  )
}

interface QuietButtonProps {
  icon: GlyphName
  label: string
  onPress(): void
}

/** The same line, for what is not typed. */
export function QuietButton({ icon, label, onPress }: QuietButtonProps): ReactElement {
  return (
    <Tappable aria-label={label} onPress={onPress} style={$button}>
      <Glyph name={icon} colour={colours.quietText} />
      <AppText colour={colours.quietText} style={$fill}>
        {label}
      </AppText>
      <Glyph name="add" colour={colours.action} />
    </Tappable>
  )
}

export function QuietFields({ children }: { children: ReactNode }): ReactElement {
  return <Panel style={$lines}>{children}</Panel>
}

const $lines: ViewStyle = {
  gap: space.tiny,
  paddingHorizontal: space.sm,
  paddingVertical: space.xs,
}
const $label: TextStyle = { paddingBottom: space.hair }
const $unused: TextStyle = { borderWidth: 0, paddingHorizontal: 24 + space.sm }
const $glyphs: ViewStyle = {
  ...$overlay,
  ...$row,
  justifyContent: "space-between",
  pointerEvents: "none",
}
const $button: ViewStyle = { ...$row, gap: space.sm, minHeight: 48 }
