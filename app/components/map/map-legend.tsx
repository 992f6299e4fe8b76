import type { ReactElement } from "react"
import { View, type ViewStyle } from "react-native"
import { AppText } from "app/components/basics/app-text"
import { dotted, formatAmount } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { mapTotals, type MeasuredPoint, numberRanges, productUnitKey } from "app/rules/map-totals"
import type { Product } from "app/rules/records"
import { radius } from "app/theme/tokens"
import { productColour } from "./markers"

interface MapLegendProps {
  points: MeasuredPoint[]
  order: string[]
  products: Map<string, Product>
  /** A fixed enlargement, for an image. */
  scale?: number
  /** For a narrow strip: no point numbers, and the amount first, so that the edge never cuts it. */
  brief?: boolean
}

/** One line for each product. It lists the points by number, so colour is not the only key. */
export function MapLegend({
  points,
  order,
  products,
  scale,
  brief,
}: MapLegendProps): ReactElement[] {
  const by = scale ?? 1
  return mapTotals(points).map((total) => {
    const { productId, unit, amount, pointNumbers } = total
    const numbers = t("map.numbers", {
      count: pointNumbers.length,
      numbers: numberRanges(pointNumbers),
    })
    const name = products.get(productId)?.name
    const used = amount > 0 && formatAmount(amount, unit)
    const swatch = {
      width: 12 * by,
      height: 12 * by,
      backgroundColor: productColour(order, productId),
    }
    return (
      <View key={productUnitKey(total)} style={[$line, { gap: 8 * by }]}>
        <View style={[$swatch, swatch]} />
        <AppText
          preset="small"
          allowFontScaling={!scale && !brief}
          style={{ fontSize: 14 * by, lineHeight: 21 * by }}
        >
          {brief ? dotted(used, name) : dotted(name, used, numbers)}
        </AppText>
      </View>
    )
  })
}

const $line: ViewStyle = { flexDirection: "row", alignItems: "center" }
const $swatch: ViewStyle = { borderRadius: radius.round }
