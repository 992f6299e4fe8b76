import { dotted, formatAmount } from "app/i18n/format"
import { pointPlace } from "app/i18n/map-words"
import type { MapPoint, Outline, Product } from "app/rules/records"

/** "3 · Left cheek · product · amount" */
export function pointLine(
  outline: Outline,
  point: Omit<MapPoint, "id" | "note">,
  number: number,
  products: Map<string, Product>,
): string {
  return dotted(
    number,
    pointPlace(outline, point),
    products.get(point.productId ?? "")?.name,
    point.amount !== null && formatAmount(point.amount, point.unit),
  )
}
