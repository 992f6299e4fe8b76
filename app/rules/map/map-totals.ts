import type {
  MapPoint,
  MarkCounts,
  ProductUnit,
  Thousandths,
  TreatmentMap,
} from "app/rules/records"
import type { Outline } from "./outlines"

export interface MapTotal extends ProductUnit {
  amount: Thousandths
  /** Counted from 1, as on the map. */
  pointNumbers: number[]
}

export type MeasuredPoint = Pick<MapPoint, "productId" | "amount" | "unit">

type Keyed = Pick<MapPoint, "productId" | "unit">

export function productUnitKey({ productId, unit }: Keyed): string {
  return `${productId} ${unit}`
}

export const sameKey =
  (a: Keyed) =>
  (b: Keyed): boolean =>
    productUnitKey(a) === productUnitKey(b)

/** Adds points up for each product and unit, in order of first use. */
export function mapTotals(points: MeasuredPoint[]): MapTotal[] {
  const totals = new Map<string, MapTotal>()
  points.forEach(({ productId, unit, amount }, index) => {
    if (!productId || !unit) return
    const key = productUnitKey({ productId, unit })
    const total = totals.get(key) ?? { productId, unit, amount: 0, pointNumbers: [] }
    total.amount += amount ?? 0
    total.pointNumbers.push(index + 1)
    totals.set(key, total)
  })
  return [...totals.values()]
}

export function allPoints<Point>(maps: { points: Point[] }[]): Point[] {
  return maps.flatMap((map) => map.points)
}

export function countMarks(marks: Pick<MapPoint, "area">[]): MarkCounts {
  const areas = marks.filter(({ area }) => area).length
  return { points: marks.length - areas, areas }
}

/** In order of first use. */
export function productOrder(points: Pick<MapPoint, "productId">[]): string[] {
  return [...new Set(points.flatMap((point) => point.productId ?? []))]
}

/** [1, 2, 3, 7] is "1–3, 7". */
export function numberRanges(numbers: number[]): string {
  const ranges: [number, number][] = []
  for (const number of numbers) {
    const last = ranges.at(-1)
    if (last?.[1] === number - 1) last[1] = number
    else ranges.push([number, number])
  }
  return ranges.map(([from, to]) => (from === to ? from : `${from}–${to}`)).join(", ")
}

/** A point with its outline, and its number there. */
export function findPoint(
  maps: TreatmentMap[],
  id: string | null,
): { outline: Outline; point: MapPoint; number: number } | undefined {
  for (const { baseOutline: outline, points } of maps) {
    const index = points.findIndex((point) => point.id === id)
    if (index >= 0) return { outline, point: points[index], number: index + 1 }
  }
  return undefined
}
