import type { ReactElement } from "react"
import { View, type ViewStyle } from "react-native"
import { AppText } from "app/components/basics/app-text"
import { Badge, Panel } from "app/components/layout/surfaces"
import { t } from "app/i18n/i18n"
import { $fill, space } from "app/theme/tokens"

const POINTS = [
  ["tool", "edit-note"],
  ["local", "lock"],
  ["export", "ios-share"],
] as const

export function Disclaimer(): ReactElement {
  return (
    <Panel style={$panel}>
      {POINTS.map(([key, icon]) => (
        <View key={key} style={$point}>
          <Badge icon={icon} />
          <View style={$fill}>
            <AppText preset="label">{t(`notice.${key}Title`)}</AppText>
            <AppText preset="quiet">{t(`notice.${key}Body`)}</AppText>
          </View>
        </View>
      ))}
    </Panel>
  )
}

const $panel: ViewStyle = { gap: space.lg }
const $point: ViewStyle = { flexDirection: "row", gap: space.sm }
