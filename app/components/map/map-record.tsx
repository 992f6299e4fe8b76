import type { ReactElement } from "react"
import { View, type ViewStyle } from "react-native"
import { AppText } from "app/components/basics/app-text"
import { Measured } from "app/components/basics/measured"
import { Panel, Section } from "app/components/layout/surfaces"
import { t } from "app/i18n/i18n"
import { allPoints, productOrder } from "app/rules/map-totals"
import type { Product, TreatmentMap } from "app/rules/records"
import { colours, space } from "app/theme/tokens"
import { MapDrawing } from "./map-drawing"
import { MapLegend } from "./map-legend"
import { pointLine } from "./point-line"

interface MapRecordsProps {
  maps: TreatmentMap[]
  products: Map<string, Product>
}

export const WIDEST_DRAWING = 420

/** Each map of a finished record: the drawing, its legend and every point. */
export function MapRecords({ maps, products }: MapRecordsProps): ReactElement[] {
  const order = productOrder(allPoints(maps))
  return maps.map(({ id, baseOutline: outline, points }) => (
    <Section
      key={id}
      title={t(`outline.${outline}`)}
      aside={t("count.points", { count: points.length })}
    >
      <Panel>
        <Measured>
          {({ width }) => (
            <MapDrawing {...{ outline, points, order }} width={Math.min(width, WIDEST_DRAWING)} />
          )}
        </Measured>
        <MapLegend {...{ points, order, products }} />
        <View style={$points}>
          {points.map((point, index) => (
            <AppText key={point.id} preset="quiet">
              {pointLine(outline, point, index + 1, products)}
              {!!point.note && <AppText preset="small">{`\n${point.note}`}</AppText>}
            </AppText>
          ))}
        </View>
      </Panel>
    </Section>
  ))
}

const $points: ViewStyle = {
  gap: space.tiny,
  paddingTop: space.sm,
  borderTopWidth: 1,
  borderColor: colours.divider,
}
