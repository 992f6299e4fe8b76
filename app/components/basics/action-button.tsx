import type { ReactElement } from "react"
import { ActivityIndicator, type TextStyle, type ViewStyle } from "react-native"
import { $row, colours, radius, space } from "app/theme/tokens"
import { AppText } from "./app-text"
import { Glyph, type GlyphName } from "./glyph"
import { Tappable, type TappableProps } from "./tappable"

interface ActionButtonProps extends TappableProps {
  label: string
  icon?: GlyphName
  preset?: keyof typeof PRESETS
  busy?: boolean
}

export function ActionButton(props: ActionButtonProps): ReactElement {
  const { label, icon, preset = "tinted", busy, style, onPress, ...rest } = props
  const { ink, box } = PRESETS[preset]
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[$button, box, style]}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden color={ink} />}
      {!busy && icon && <Glyph name={icon} size={20} colour={ink} />}
      <AppText preset="label" colour={ink} style={$label}>
        {label}
      </AppText>
    </Tappable>
  )
}

const PRESETS = {
  primary: { ink: colours.card, box: { backgroundColor: colours.action, minHeight: 56 } },
  destructive: { ink: colours.card, box: { backgroundColor: colours.error, minHeight: 56 } },
  tinted: { ink: colours.actionOnTint, box: { backgroundColor: colours.actionTint } },
  plain: { ink: colours.action, box: {} },
  danger: { ink: colours.error, box: {} },
}

const $button: ViewStyle = {
  ...$row,
  justifyContent: "center",
  maxWidth: "100%",
  paddingHorizontal: space.sm,
  paddingVertical: space.xs,
  borderRadius: radius.control,
}
const $label: TextStyle = { textAlign: "center" }
