import MaterialIcons from "@expo/vector-icons/MaterialIcons"
import type { ReactElement } from "react"
import { Text, type TextStyle } from "react-native"
import { colours, fonts } from "app/theme/tokens"

export type GlyphName = keyof typeof MaterialIcons.glyphMap

interface GlyphProps {
  name: GlyphName
  size?: number
  colour?: string
}

/**
 * A Material icon, from the font that a build embeds. The library's component would load its own.
 * It is decoration: the control around it carries the name.
 */
export function Glyph({ name, size = 24, colour = colours.text }: GlyphProps): ReactElement {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[$glyph, { color: colour, fontSize: size, lineHeight: size, width: size }]}
    >
      {String.fromCodePoint(Number(MaterialIcons.glyphMap[name]))}
    </Text>
  )
}

const $glyph: TextStyle = { fontFamily: fonts.icons, flexShrink: 0, userSelect: "none" }
