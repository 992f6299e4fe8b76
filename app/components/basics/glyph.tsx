import glyphs from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialIcons.json"
import type { ReactElement } from "react"
import { Text, type TextStyle } from "react-native"
import { colours, fonts } from "app/theme/tokens"

export type GlyphName = keyof typeof glyphs

interface GlyphProps {
  name: GlyphName
  size?: number
  colour?: string
}

/** A Material icon. It is decoration: the control around it carries the name. */
export function Glyph({ name, size = 24, colour = colours.text }: GlyphProps): ReactElement {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[$glyph, { color: colour, fontSize: size, lineHeight: size, width: size }]}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  )
}

const $glyph: TextStyle = { fontFamily: fonts.icons, flexShrink: 0, userSelect: "none" }
