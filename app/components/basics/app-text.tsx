import { createContext, type ReactElement, useContext } from "react"
import { StyleSheet, Text, type TextProps, type TextStyle } from "react-native"
import { colours, fonts } from "app/theme/tokens"

/** The most that the system's text size may enlarge text, where room is short. */
export const TextGrowth = createContext<number | undefined>(undefined)

export interface AppTextProps extends TextProps {
  preset?: keyof typeof $presets
  colour?: string
}

export function AppText({ preset = "body", colour, style, ...rest }: AppTextProps): ReactElement {
  const isHeading = preset === "title" || preset === "section"
  return (
    <Text
      role={isHeading ? "heading" : undefined}
      maxFontSizeMultiplier={useContext(TextGrowth)}
      {...rest}
      style={[$presets[preset], !!colour && { color: colour }, style]}
    />
  )
}

const face = (
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  color: string = colours.text,
): TextStyle => ({ fontFamily, fontSize, lineHeight, color, flexShrink: 1, minWidth: 0 })

const $presets = StyleSheet.create({
  figure: face(fonts.bold, 36, 44),
  title: face(fonts.bold, 24, 34),
  section: face(fonts.medium, 18, 26),
  label: face(fonts.medium, 16, 24),
  body: face(fonts.regular, 16, 24),
  small: face(fonts.medium, 14, 21),
  quiet: face(fonts.regular, 14, 21, colours.quietText),
  caption: face(fonts.regular, 12, 18, colours.quietText),
})
