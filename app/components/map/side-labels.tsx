import type { ReactElement, ReactNode } from "react"
import { Text, type TextStyle, View, type ViewStyle } from "react-native"
import { t } from "app/i18n/i18n"
import { factsOf, type Outline } from "app/rules/map/outlines"
import { colours, fonts } from "app/theme/tokens"

interface SideLabelsProps {
  outline: Outline
  scale?: number
  /** For a reader who is not the diary's keeper. */
  shared?: boolean
  style?: ViewStyle
  children?: ReactNode
}

export function SideLabels({
  outline,
  scale = 1,
  shared,
  style,
  children,
}: SideLabelsProps): ReactElement {
  const size = { fontSize: 12 * scale, padding: 4 * scale, borderRadius: 6 * scale }
  const [left, right] = factsOf(outline).sides.map((side, index) => (
    <Text key={index} allowFontScaling={false} style={side && [$side, size]}>
      {side && t(`${shared ? "record" : "map"}.${side}`)}
    </Text>
  ))
  return (
    <View style={[$sides, { paddingHorizontal: 8 * scale, paddingVertical: 2 * scale }, style]}>
      {left}
      {children}
      {right}
    </View>
  )
}

const $sides: ViewStyle = {
  flexDirection: "row",
  alignItems: "flex-end",
  direction: "ltr",
  justifyContent: "space-between",
  pointerEvents: "none",
}
const $side: TextStyle = {
  fontFamily: fonts.medium,
  color: colours.quietText,
  backgroundColor: colours.card,
  overflow: "hidden",
  userSelect: "none",
}
