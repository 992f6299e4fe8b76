import type { ReactElement, ReactNode } from "react"
import { type TextStyle, View, type ViewStyle } from "react-native"
import { AppText } from "app/components/basics/app-text"
import { Glyph } from "app/components/basics/glyph"
import { Tappable } from "app/components/basics/tappable"
import { dotted, formatAmount } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { markersShown, placeTotals } from "app/i18n/map-words"
import { letterOf, techniqueIndex } from "app/rules/map/map-key"
import type { DrawnMark, MapSubject } from "app/rules/map/map-layout"
import { mapTotals, numberRanges, productUnitKey } from "app/rules/map/map-totals"
import type { Product } from "app/rules/records"
import { $centred, $row, colours, fonts, space } from "app/theme/tokens"
import { ProductSwatch, toneOf } from "./product-look"

interface MapLegendProps extends MapSubject {
  products: Map<string, Product>
  isDense: boolean
  withoutTotals?: boolean
  caption?: string | false
  /** A fixed size, for an image or a tight space. */
  scale?: number
}

/** Each letter's technique, each product's shape and total, and each place's where labels found no room. */
export function MapLegend(props: MapLegendProps): ReactElement {
  const { outline, points, faintPoints = [], mapKey, products, numbered, isDense, scale } = props
  const by = scale ?? 1
  const words = (text: string, style?: TextStyle) => (
    <AppText
      key={text}
      preset="small"
      allowFontScaling={!scale}
      style={[{ fontSize: 14 * by, lineHeight: 21 * by }, style]}
    >
      {text}
    </AppText>
  )
  const entry = (key: string, sign: ReactNode, text: string) => (
    <View key={key} testID="legend-line" style={[$entry, { gap: 6 * by }]}>
      {sign}
      {words(text)}
    </View>
  )
  const lettered = [...points, ...(props.faintLabel ? faintPoints : [])].map((point) =>
    techniqueIndex(mapKey, point),
  )

  return (
    <View style={[$legend, { columnGap: 14 * by, rowGap: 2 * by }]}>
      {mapKey.techniques.map((technique, index) => {
        const tile = { backgroundColor: toneOf(index), minWidth: 21 * by, borderRadius: 4 * by }
        const sign = <View style={[$centred, tile]}>{words(letterOf(index), $letter)}</View>
        return lettered.includes(index) && entry(technique, sign, technique)
      })}
      {!props.withoutTotals &&
        mapTotals(points).map((total) => {
          const { productId, unit, amount, pointNumbers } = total
          const numbers =
            numbered &&
            t("map.numbers", { count: pointNumbers.length, numbers: numberRanges(pointNumbers) })
          return entry(
            productUnitKey(total),
            <ProductSwatch look={mapKey.products.indexOf(productId)} size={14 * by} />,
            dotted(
              products.get(productId)?.name,
              amount > 0 && formatAmount(amount, unit),
              numbers,
            ),
          )
        })}
      {isDense &&
        [t("map.tooDense"), ...placeTotals(outline, points, products)].map((text) =>
          words(text, $wholeLine),
        )}
      {!!props.caption && words(props.caption, $wholeLine)}
    </View>
  )
}

interface LabelSwitchProps {
  points: DrawnMark[]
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
        {t(numbered ? "map.numbersShown" : "map.labelsShown")}
      </AppText>
    </Tappable>
  )
}

const $legend: ViewStyle = { flexDirection: "row", flexWrap: "wrap" }
const $entry: ViewStyle = { flexDirection: "row", alignItems: "center", maxWidth: "100%" }
const $letter: TextStyle = { fontFamily: fonts.bold }
const $wholeLine: TextStyle = { width: "100%", fontFamily: fonts.regular, color: colours.quietText }
const $switch: ViewStyle = { ...$row, gap: space.tiny }
