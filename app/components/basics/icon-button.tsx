import type { ReactElement } from "react"
import type { ViewStyle } from "react-native"
import { $centred, colours, radius } from "app/theme/tokens"
import { Glyph, type GlyphName } from "./glyph"
import { Tappable, type TappableProps } from "./tappable"

interface IconButtonProps extends TappableProps {
  icon: GlyphName
  label: string
  filled?: boolean
  colour?: string
}

export function IconButton({
  icon,
  label,
  filled,
  colour,
  ...rest
}: IconButtonProps): ReactElement {
  return (
    <Tappable aria-label={label} style={[$centred, filled && $filled]} {...rest}>
      <Glyph name={icon} colour={filled ? colours.card : colour} />
    </Tappable>
  )
}

const $filled: ViewStyle = { borderRadius: radius.round, backgroundColor: colours.action }
