import type { ReactElement } from "react"
import { ScrollView, type TextStyle, View, type ViewStyle } from "react-native"
import { AppText } from "app/components/basics/app-text"
import { Glyph } from "app/components/basics/glyph"
import { Tappable } from "app/components/basics/tappable"
import { dotted, formatAmount } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { type DescribedPoint, markersShown } from "app/i18n/map-words"
import { mapTotals, type MeasuredPoint, numberRanges, productUnitKey } from "app/rules/map-totals"
import type { Product } from "app/rules/records"
import { $row, colours, fonts, space } from "app/theme/tokens"
import { lookOf, ProductSwatch } from "./product-look"

interface MapLegendProps {
  points: MeasuredPoint[]
  order: string[]
  products: Map<string, Product>
  numbered?: boolean
  /** A fixed enlargement, for an image. */
  scale?: number
}

/** One line for each product, with its marker's shape and its total. */
export function MapLegend({
  points,
  order,
  products,
  numbered,
  scale,
}: MapLegendProps): ReactElement[] {
  const by = scale ?? 1
  return mapTotals(points).map((total) => {
    const { productId, unit, amount, pointNumbers } = total
    const numbers =
      numbered &&
      t("map.numbers", { count: pointNumbers.length, numbers: numberRanges(pointNumbers) })
    return (
      <View key={productUnitKey(total)} style={[$line, { gap: 8 * by }]}>
        <ProductSwatch look={lookOf(order, productId)} size={14 * by} />
        <AppText
          preset="small"
          allowFontScaling={!scale}
          style={{ fontSize: 14 * by, lineHeight: 21 * by }}
        >
          {dotted(products.get(productId)?.name, amount > 0 && formatAmount(amount, unit), numbers)}
        </AppText>
      </View>
    )
  })
}

/** For the editor's strip: three lines. Past that, two products share each, and it scrolls. */
export function BriefLegend({ points, order, products }: MapLegendProps): ReactElement {
  const totals = mapTotals(points)
  return (
    <ScrollView tabIndex={totals.length > 6 ? 0 : undefined} contentContainerStyle={$brief}>
      {totals.map((total) => (
        <View
          key={productUnitKey(total)}
          testID="legend-line"
          style={[$briefLine, totals.length > 3 && $half]}
        >
          <ProductSwatch look={lookOf(order, total.productId)} size={12} />
          {total.amount > 0 && (
            <AppText preset="caption" colour={colours.text} allowFontScaling={false} style={$total}>
              {formatAmount(total.amount, total.unit)}
            </AppText>
          )}
          <AppText preset="caption" numberOfLines={1} allowFontScaling={false} style={$tight}>
            {products.get(total.productId)?.name}
          </AppText>
        </View>
      ))}
    </ScrollView>
  )
}

interface LabelSwitchProps {
  points: DescribedPoint[]
  numbered: boolean
  onPress(): void
}

/** Says what the markers show, and changes it. */
export function LabelSwitch({ points, numbered, onPress }: LabelSwitchProps): ReactElement {
  const shown = markersShown(points, numbered)
  return (
    <Tappable
      repeatable
      aria-label={t("map.markersShow", { shown })}
      onPress={onPress}
      style={$switch}
    >
      <Glyph name="swap-horiz" size={18} colour={colours.action} />
      <AppText preset="small" colour={colours.action} maxFontSizeMultiplier={1.3}>
        {shown}
      </AppText>
    </Tappable>
  )
}

const $line: ViewStyle = { flexDirection: "row", alignItems: "center" }
const $brief: ViewStyle = {
  flexGrow: 1,
  flexDirection: "row",
  flexWrap: "wrap",
  alignContent: "center",
}
const $briefLine: ViewStyle = { ...$line, width: "100%", gap: space.tiny, paddingRight: space.tiny }
const $half: ViewStyle = { width: "50%" }
const $tight: TextStyle = { lineHeight: 14 }
const $total: TextStyle = { ...$tight, flexShrink: 0, fontFamily: fonts.bold }
const $switch: ViewStyle = { ...$row, gap: space.tiny }
