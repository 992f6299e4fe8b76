import type { ReactElement } from "react"
import { Text, type TextStyle, View, type ViewStyle } from "react-native"
import { t } from "app/i18n/i18n"
import { SIDES_IN_VIEW } from "app/rules/places"
import type { Outline } from "app/rules/records"
import { colours, fonts } from "app/theme/tokens"

interface SideLabelsProps {
  outline: Outline
  scale?: number
  style?: ViewStyle
}

export function SideLabels({ outline, scale = 1, style }: SideLabelsProps): ReactElement {
  const size = { fontSize: 12 * scale, padding: 4 * scale, borderRadius: 6 * scale }
  return (
    <View style={[$sides, { paddingHorizontal: 8 * scale, paddingVertical: 2 * scale }, style]}>
      {SIDES_IN_VIEW[outline].map((side, index) => (
        <Text key={index} allowFontScaling={false} style={side && [$side, size]}>
          {side && t(`map.${side}`)}
        </Text>
      ))}
    </View>
  )
}

const $sides: ViewStyle = {
  flexDirection: "row",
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
