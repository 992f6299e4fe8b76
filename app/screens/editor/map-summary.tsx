import type { ReactElement } from "react"
import { View, type ViewStyle } from "react-native"
import { AppText } from "app/components/basics/app-text"
import { Glyph } from "app/components/basics/glyph"
import { MapDrawing } from "app/components/map/map-drawing"
import { Tappable } from "app/components/basics/tappable"
import { dotted } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import type { DraftMap } from "app/rules/drafts"
import { allPoints, productOrder } from "app/rules/map-totals"
import { $fill, $row, colours, radius, space } from "app/theme/tokens"

/** The button that opens the map editor, showing what is on the maps so far. */
export function MapSummary({ maps, onPress }: { maps: DraftMap[]; onPress(): void }): ReactElement {
  const lines = maps.map(({ baseOutline, points }) =>
    dotted(t(`outline.${baseOutline}`), t("count.points", { count: points.length })),
  )
  const detail = lines.join("\n") || t("map.open")
  return (
    <Tappable
      aria-label={t("map.title")}
      accessibilityHint={detail}
      onPress={onPress}
      style={$card}
    >
      <MapDrawing
        miniature
        outline={maps[0]?.baseOutline ?? "face-front"}
        points={maps[0]?.points ?? []}
        order={productOrder(allPoints(maps))}
        width={60}
      />
      <View style={$fill}>
        <AppText preset="section" role={undefined}>
          {t("map.title")}
        </AppText>
        <AppText preset="quiet">{detail}</AppText>
      </View>
      <Glyph name="chevron-right" colour={colours.quietText} />
    </Tappable>
  )
}

const $card: ViewStyle = {
  ...$row,
  gap: space.md,
  padding: space.sm,
  borderRadius: radius.row,
  backgroundColor: colours.card,
}
