import { type ReactElement, useMemo, useState } from "react"
import { Pressable, useWindowDimensions, View, type ViewStyle } from "react-native"
import { AppText } from "app/components/basics/app-text"
import { IconButton } from "app/components/basics/icon-button"
import { Panel, ValueRow } from "app/components/layout/surfaces"
import { dotted, formatAmount } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { markCountText, markSummary } from "app/i18n/map-words"
import { keyOf } from "app/rules/map/map-key"
import {
  allPoints,
  countMarks,
  type MapTotal,
  mapTotals,
  productUnitKey,
  sameKey,
} from "app/rules/map/map-totals"
import { type Outline, outlineName } from "app/rules/map/outlines"
import type { Product, ProductUnit, ProductUsage, TreatmentMap } from "app/rules/records"
import { $fill, $row, colours, space } from "app/theme/tokens"
import { MapDrawing } from "./map-drawing"
import { LabelSwitch } from "./map-legend"
import { ProductSwatch } from "./product-look"

interface RecordCardProps {
  maps: TreatmentMap[]
  usages?: ProductUsage[]
  technique?: string
  products: Map<string, Product>
  onOpen(outline: Outline): void
}

export const WIDEST_DRAWING = 420
const TALLEST_DRAWING = 380

/** What went where: a finished record's maps, and the products that are their key. */
export function RecordCard({
  maps,
  usages = [],
  technique,
  products,
  onOpen,
}: RecordCardProps): ReactElement | null {
  const [numbered, setNumbered] = useState(false)
  const width = Math.min(useWindowDimensions().width - 2 * space.md, WIDEST_DRAWING)
  const mapKey = useMemo(() => keyOf(allPoints(maps)), [maps])
  const order = mapKey.products
  const totals = mapTotals(allPoints(maps))
  if (!maps.length && !usages.length && !technique) return null

  const line = (key: string, { productId, unit }: ProductUnit, amount: number, detail: string) => (
    <View key={key} style={$line}>
      {order.length > 0 && (
        <View style={$swatch}>
          {order.includes(productId) && <ProductSwatch look={order.indexOf(productId)} />}
        </View>
      )}
      <View style={$fill}>
        <ValueRow
          label={products.get(productId)!.name}
          value={amount ? formatAmount(amount, unit) : ""}
        />
        {!!detail && <AppText preset="quiet">{detail}</AppText>}
      </View>
    </View>
  )

  return (
    <Panel style={$card}>
      {maps.map(({ id, baseOutline: outline, points }) => {
        const title = dotted(outlineName(outline), markCountText(countMarks(points)))
        return (
          <View key={id} style={$map}>
            <Pressable
              accessible={false}
              tabIndex={-1}
              testID="saved-map"
              onPress={() => onOpen(outline)}
            >
              <MapDrawing
                {...{ outline, points, mapKey, products, numbered, width }}
                withoutTotals
                tallest={TALLEST_DRAWING}
              />
            </Pressable>
            <View style={$mapFoot}>
              <AppText preset="quiet" style={$fill}>
                {title}
              </AppText>
              <LabelSwitch
                points={points}
                numbered={numbered}
                onPress={() => setNumbered(!numbered)}
              />
              <IconButton
                icon="open-in-full"
                label={t("map.openFull", { outline: outlineName(outline) })}
                onPress={() => onOpen(outline)}
              />
            </View>
            {numbered && (
              <View style={$points}>
                {points.map((point, index) => (
                  <AppText key={point.id} preset="quiet">
                    {dotted(index + 1, markSummary(outline, point, products))}
                  </AppText>
                ))}
              </View>
            )}
          </View>
        )
      })}
      {(usages.length > 0 || totals.length > 0 || !!technique) && (
        <View style={$used}>
          {usages.map((usage) =>
            line(usage.id, usage, usage.amount, usageDetail(usage, usages, totals, products)),
          )}
          {totals
            .filter((total) => !usages.some(sameKey(total)))
            .map((total) =>
              line(
                productUnitKey(total),
                total,
                total.amount,
                usages.length ? t("usage.onMapOnly") : "",
              ),
            )}
          {!!technique && (
            <View>
              <AppText preset="quiet">{t("field.technique")}</AppText>
              <AppText selectable>{technique}</AppText>
            </View>
          )}
        </View>
      )}
    </Panel>
  )
}

function usageDetail(
  usage: ProductUsage,
  usages: ProductUsage[],
  totals: MapTotal[],
  products: Map<string, Product>,
): string {
  const { unit, taken, batch } = usage
  const product = products.get(usage.productId)!
  const used = usages.filter(sameKey(usage)).reduce((sum, { amount }) => sum + amount, 0)
  const mapped = totals.find(sameKey(usage))?.amount
  return dotted(
    product.brand,
    batch && t("usage.batchOf", { batch }),
    unit !== product.unit && t("usage.takenOf", { amount: formatAmount(taken, product.unit) }),
    !!mapped && mapped !== used && t("usage.mapTotal", { amount: formatAmount(mapped, unit) }),
  )
}

const $card: ViewStyle = { gap: 0, padding: 0, overflow: "hidden" }
const $map: ViewStyle = { borderBottomWidth: 1, borderColor: colours.page }
const $mapFoot: ViewStyle = { ...$row, paddingLeft: space.md, paddingRight: space.tiny }
const $points: ViewStyle = { gap: space.tiny, paddingHorizontal: space.md, paddingBottom: space.sm }
const $used: ViewStyle = { gap: space.sm, padding: space.md }
const $line: ViewStyle = { ...$row, alignItems: "flex-start" }
const $swatch: ViewStyle = { width: 14, paddingTop: 5 }
