import { type DecimalMark, parseAmount } from "app/rules/amounts"
import type { DraftMap, DraftPoint } from "app/rules/editor/drafts"
import type { MapPoint, Product, Spot } from "app/rules/records"
import { findArea } from "./areas"
import { storable } from "./map-geometry"
import { oppositeOf, type Outline } from "./outlines"

export type Repeated = Pick<DraftPoint, "productId" | "unit" | "amount" | "technique">

/** Wider than the rounding of a stored position, and far under a pixel. */
const SAME_SPOT = 1e-4

export function pointsOn<Point>(
  maps: { baseOutline: Outline; points: Point[] }[],
  outline: Outline,
): Point[] {
  return maps.find((map) => map.baseOutline === outline)?.points ?? []
}

/** A map exists only while it has points. */
export function withPoints(maps: DraftMap[], outline: Outline, points: DraftPoint[]): DraftMap[] {
  const edited = { baseOutline: outline, points }
  const next = pointsOn(maps, outline).length
    ? maps.map((map) => (map.baseOutline === outline ? edited : map))
    : [...maps, edited]
  return next.filter((map) => map.points.length)
}

export function withEachPoint(
  maps: DraftMap[],
  change: (point: DraftPoint) => DraftPoint | [],
): DraftMap[] {
  return maps
    .map((map) => ({ ...map, points: map.points.flatMap(change) }))
    .filter((map) => map.points.length)
}

/** The same spot on the person's other side. */
export function mirrored({ outline, x, y }: Spot): Spot {
  return { outline: oppositeOf(outline), ...storable({ x: 1 - x, y }) }
}

export function hasMidline(outline: Outline): boolean {
  return oppositeOf(outline) === outline
}

/** A tap this near the midline is on it, and a dragged pair stops this short of it. */
export const MIDLINE_PIXELS = 7

/** Where a mark goes, or lies. */
export type MarkSpot = Spot & Pick<MapPoint, "area">

export function twinSpot(spot: MarkSpot): MarkSpot {
  const area =
    spot.area?.replace(/^(left|right) /, (side) => (side === "left " ? "right " : "left ")) ?? null
  const twin = mirrored(spot)
  const { x, y } = findArea(twin.outline, area) ?? twin
  return { outline: twin.outline, x, y, area }
}

export function marksAt(maps: DraftMap[], { outline, x, y, area }: MarkSpot): DraftPoint[] {
  return pointsOn(maps, outline).filter(
    (point) => point.area === area && (!!area || Math.hypot(point.x - x, point.y - y) < SAME_SPOT),
  )
}

/** Pairing is derived from position, so it needs no storing and survives a copy. */
export function findTwin(
  maps: DraftMap[],
  outline: Outline,
  point: DraftPoint,
): DraftPoint | undefined {
  const spot = { ...point, outline }
  const twin = marksAt(maps, twinSpot(spot))[marksAt(maps, spot).indexOf(point)]
  return twin === point ? undefined : twin
}

/** What a point passes on. An amount that could not be saved, such as 0, stays behind. */
export function repeatedFrom(point: DraftPoint | undefined, mark: DecimalMark): Repeated {
  const { productId = null, unit = null, amount = "", technique = "" } = point ?? {}
  return { productId, unit, amount: parseAmount(amount, mark).problem ? "" : amount, technique }
}

/** Fills a point's blanks, and gives the point itself if it has none or is of another product. */
export function completed(point: DraftPoint, from: Repeated): DraftPoint {
  const clashes = (key: "productId" | "unit") => point[key] && point[key] !== from[key]
  if (clashes("productId") || clashes("unit")) return point
  const blanks = (["productId", "unit", "amount", "technique"] as const).filter(
    (key) => from[key]?.trim() && !point[key]?.trim(),
  )
  if (!blanks.length) return point
  return { ...point, ...Object.fromEntries(blanks.map((key) => [key, from[key]])) }
}

/** A number typed for one unit was never meant for another. */
export function productDetails(
  { amount, unit }: Repeated,
  product: Product | null,
): Partial<Repeated> {
  const isStale = amount && unit && product && product.unit !== unit
  return {
    productId: product?.id ?? null,
    unit: product?.unit ?? null,
    ...(isStale && { amount: "" }),
  }
}
