import { observer } from "mobx-react-lite"
import { View, type ViewStyle } from "react-native"
import { AppText } from "app/components/basics/app-text"
import { Glyph } from "app/components/basics/glyph"
import { Tappable } from "app/components/basics/tappable"
import { Callout } from "app/components/layout/feedback"
import { MiniMap } from "app/components/map/mini-map"
import { dotted } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { markCountText } from "app/i18n/map-words"
import { MapEditor } from "app/models/editors/map-editor"
import { countUnfinished } from "app/rules/editor/draft-maps"
import { countMarks } from "app/rules/map/map-totals"
import { outlineName } from "app/rules/map/outlines"
import { $fill, $row, $stack, colours, radius, space } from "app/theme/tokens"

/** The button that opens the map editor, showing what is on the maps so far. */
export const MapSummary = observer(function MapSummary({
  map,
  onPress,
}: {
  map: MapEditor
  onPress(): void
}) {
  const { maps } = map.now
  const { withoutAmount, withoutProduct } = countUnfinished(maps)
  const lines = maps.map(({ baseOutline, points }) =>
    dotted(outlineName(baseOutline), markCountText(countMarks(points))),
  )
  const detail = lines.join("\n") || t("map.open")
  return (
    <View style={$stack}>
      <Tappable
        aria-label={t("map.title")}
        accessibilityHint={detail}
        onPress={onPress}
        style={$card}
      >
        <MiniMap
          outline={maps[0]?.baseOutline ?? "face-front"}
          points={maps[0]?.points ?? []}

          width={42}
        />
        <View style={$fill}>
          <AppText preset="label">{t("map.title")}</AppText>
          <AppText preset="quiet">{detail}</AppText>
        </View>
        <Glyph name="chevron-right" colour={colours.quietText} />
      </Tappable>
      <Callout
        tone="warning"
        text={withoutAmount > 0 && t("map.withoutAmount", { count: withoutAmount })}
      />
      <Callout
        tone="warning"
        text={withoutProduct > 0 && t("map.withoutProduct", { count: withoutProduct })}
      />
    </View>
  )
})

const $card: ViewStyle = {
  ...$row,
  gap: space.md,
  padding: space.sm,
  borderRadius: radius.row,
  backgroundColor: colours.card,
}
