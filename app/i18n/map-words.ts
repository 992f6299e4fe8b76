import { groupBy } from "app/rules/collections"
import { type Place, placeKey } from "app/rules/map/areas"
import type { DrawnMark } from "app/rules/map/map-layout"
import { countMarks, productUnitKey } from "app/rules/map/map-totals"
import { type Outline, outlineName } from "app/rules/map/outlines"
import { placeOf } from "app/rules/map/places"
import type { MapPoint, MarkCounts, Product, Spot } from "app/rules/records"
import { isolated } from "./bidi"
import { dotted, formatAmount } from "./format"
import { t } from "./i18n"

export function placeName({ label, side }: Place): string {
  if (side === "centre") return label
  return t(side === "left" ? "map.leftPlace" : "map.rightPlace", { place: label.toLowerCase() })
}

export function pointPlace(...[outline, point]: Parameters<typeof placeOf>): string | null {
  const place = placeOf(outline, point)
  return place && placeName(place)
}

export function spotName(spot: Spot): string {
  return pointPlace(spot.outline, spot) ?? outlineName(spot.outline)
}

/** "Point 3, Left cheek" */
export function pointName(outline: Outline, point: DrawnMark, number: number): string {
  return [markNumber(point, number), pointPlace(outline, point)].filter(Boolean).join(", ")
}

export function markNumber({ area }: Pick<MapPoint, "area">, number: number): string {
  return t(area ? "map.area" : "map.point", { number })
}

/** "3 points · 2 areas" */
export function markCountText({ points, areas }: MarkCounts): string {
  return dotted(
    points > 0 && t("count.points", { count: points }),
    areas > 0 && t("count.areas", { count: areas }),
  )
}

/** "Left cheek · product · amount · technique" */
export function markSummary(
  outline: Outline,
  point: DrawnMark,
  products: Map<string, Product>,
): string {
  return dotted(
    pointPlace(outline, point) ?? outlineName(outline),
    products.get(point.productId ?? "")?.name,
    point.amount !== null && formatAmount(point.amount, point.unit),
    point.technique,
  )
}

/** "Amounts", "Technique", both, or "Order". */
export function markersShown(points: DrawnMark[], numbered?: boolean): string {
  if (numbered) return t("map.numbersShown")
  if (!points.some(({ technique, amount, area }) => technique && (area || amount === null)))
    return t("map.amountsShown")
  return t(points.some(({ amount }) => amount !== null) ? "map.bothShown" : "field.technique")
}

/** "Left cheek · 12 points · product 0.6 ml", for a map that is too dense for labels. */
export function placeTotals(
  outline: Outline,
  points: DrawnMark[],
  products: Map<string, Product>,
): string[] {
  const keyOf = (place: Place | null) => (place ? placeKey(place) : "")
  return [...groupBy(points, (point) => keyOf(placeOf(outline, point))).values()].map((own) =>
    dotted(
      pointPlace(outline, own[0]) ?? outlineName(outline),
      markCountText(countMarks(own)),
      ...[
        ...groupBy(
          own.filter(({ amount }) => amount),
          productUnitKey,
        ).values(),
      ].map((same) => {
        const total = formatAmount(
          same.reduce((sum, { amount }) => sum + amount!, 0),
          same[0].unit,
        )
        return `${isolated(products.get(same[0].productId ?? "")?.name ?? "")} ${total}`.trim()
      }),
    ),
  )
}
