import type { Position } from "app/rules/map-geometry"
import { startOfTechnique } from "app/rules/map-labels"
import { type Place, placeOf } from "app/rules/places"
import type { MapPoint, Outline, Product, Spot } from "app/rules/records"
import { dotted, formatAmount } from "./format"
import { t } from "./i18n"

export function placeName({ label, side }: Place): string {
  if (side === "centre") return label
  return t(side === "left" ? "map.leftPlace" : "map.rightPlace", { place: label.toLowerCase() })
}

export function pointPlace(outline: Outline, point: Position): string | null {
  const place = placeOf(outline, point)
  return place && placeName(place)
}

export function spotName(spot: Spot): string {
  return pointPlace(spot.outline, spot) ?? t(`outline.${spot.outline}`)
}

/** "Point 3, Left cheek" */
export function pointName(outline: Outline, point: Position, number: number): string {
  return [t("map.point", { number }), pointPlace(outline, point)].filter(Boolean).join(", ")
}

export type DescribedPoint = Omit<MapPoint, "note">

/** "Left cheek · product · amount · technique" */
export function pointLine(
  outline: Outline,
  point: DescribedPoint,
  products: Map<string, Product>,
): string {
  return dotted(
    pointPlace(outline, point) ?? t(`outline.${outline}`),
    products.get(point.productId ?? "")?.name,
    point.amount !== null && formatAmount(point.amount, point.unit),
    point.technique,
  )
}

/** What a marker shows: its amount, or else the start of its technique. */
export function markerText({ amount, technique }: DescribedPoint): string {
  return amount === null ? startOfTechnique(technique) : formatAmount(amount, null)
}

/** "Amounts", "Technique" or "Order". */
export function markersShown(points: DescribedPoint[], numbered: boolean): string {
  if (numbered) return t("map.numbersShown")
  const isTechnique =
    points.every(({ amount }) => amount === null) && points.some(({ technique }) => technique)
  return t(isTechnique ? "field.technique" : "map.amountsShown")
}
