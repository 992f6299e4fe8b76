import { amountText, type DecimalMark, parseOptionalAmount } from "app/rules/amounts"
import { LIMITS } from "app/rules/limits"
import { allPoints, type MapTotal, mapTotals } from "app/rules/map/map-totals"
import type { Outline } from "app/rules/map/outlines"
import { type Problem, refuseIf } from "app/rules/problem"
import type { MapPoint, TreatmentMap } from "app/rules/records"
import { checkLength } from "app/rules/text"
import type { DraftMap, DraftPoint } from "./drafts"
import { ofProduct } from "./usage-lines"

/** What turning records into drafts and back needs from the device. */
export interface DraftTools {
  decimalMark: DecimalMark
  newId(): string
}

export function toDraftMaps(maps: TreatmentMap[], mark: DecimalMark): DraftMap[] {
  return maps.map(({ baseOutline, points }) => ({
    baseOutline,
    points: points.map((point) => ({
      ...point,
      amount: point.amount === null ? "" : amountText(point.amount, mark),
    })),
  }))
}

/** A copy for another record: new ids, and notes only when asked. */
export function copyMaps(
  maps: TreatmentMap[],
  tools: DraftTools,
  { keepNotes = false } = {},
): DraftMap[] {
  return toDraftMaps(maps, tools.decimalMark).map((map) => ({
    ...map,
    points: map.points.map((point) => ({
      ...point,
      id: tools.newId(),
      note: keepNotes ? point.note : "",
    })),
  }))
}

const described = new WeakMap<DraftPoint, MapPoint>()

/** As they would be stored, each read once. An amount that cannot be read counts as none. */
export function describePoints(points: DraftPoint[], mark: DecimalMark): MapPoint[] {
  return points.map((point) => {
    if (!described.has(point))
      described.set(point, {
        ...point,
        amount: parseOptionalAmount(point.amount, mark).value ?? null,
      })
    return described.get(point)!
  })
}

export function draftTotals(maps: DraftMap[], mark: DecimalMark): MapTotal[] {
  return mapTotals(describePoints(allPoints(maps), mark))
}

export function pointProblems(
  point: DraftPoint,
  mark: DecimalMark,
): Partial<Record<"amount" | "technique" | "note", Problem>> {
  return {
    amount: parseOptionalAmount(point.amount, mark).problem,
    technique: checkLength(point.technique, LIMITS.technique),
    note: checkLength(point.note, LIMITS.pointNote),
  }
}

export function findInvalidPoint(
  maps: DraftMap[],
  mark: DecimalMark,
): { outline: Outline; id: string; problem: Problem } | undefined {
  for (const { baseOutline, points } of maps) {
    const index = points.findIndex((point) =>
      Object.values(pointProblems(point, mark)).some(Boolean),
    )
    if (index < 0) continue
    const problem: Problem = { code: "pointInvalid", values: { number: index + 1 } }
    return { outline: baseOutline, id: points[index].id, problem }
  }
  return undefined
}

export function toStoredMaps(
  maps: DraftMap[],
  tools: DraftTools,
  stored: TreatmentMap[] = [],
): TreatmentMap[] {
  refuseIf(findInvalidPoint(maps, tools.decimalMark)?.problem)
  return maps
    .filter((map) => map.points.length)
    .map(({ baseOutline, points }) => {
      refuseIf(checkPointCount(points.length))
      const id = stored.find((map) => map.baseOutline === baseOutline)?.id ?? tools.newId()
      return { id, baseOutline, points: describePoints(points, tools.decimalMark) }
    })
}

export function checkPointCount(count: number): Problem | undefined {
  const limit = LIMITS.pointsOnMap
  return count > limit ? { code: "tooManyPoints", values: { limit } } : undefined
}

/** Such points take nothing from the Shelf, which is seldom what was meant. */
export function countUnfinished(
  maps: DraftMap[],
): Record<"withoutAmount" | "withoutProduct", number> {
  const points = allPoints(maps).filter((point) => !point.productId !== !point.amount.trim())
  const withoutProduct = ofProduct(null, points).length
  return { withoutProduct, withoutAmount: points.length - withoutProduct }
}
