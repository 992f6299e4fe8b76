import { type DecimalMark, parseAmount } from "app/rules/amounts"
import { unique } from "app/rules/collections"
import { withEachPoint } from "app/rules/map/map-edits"
import { allPoints, sameKey } from "app/rules/map/map-totals"
import type { Product } from "app/rules/records"
import { draftTotals } from "./draft-maps"
import type { DraftMap, DraftPoint, UsageLine, UsageState } from "./drafts"
import { figureOf, ofProduct, withAmount } from "./usage-lines"

/** The lines as they are on screen, and the maps that they may follow. */
export interface Usage extends UsageState {
  maps: DraftMap[]
}

export type LineChange = Partial<Pick<UsageLine, "amount" | "unit" | "taken" | "batch">>

/** From now on the app leaves this product's lines alone. With none of either, there is nothing to hold. */
export function keptAsTyped(usage: Usage, productId: string | null, mark: DecimalMark): Usage {
  if (!productId) return usage
  const seen = figureOf(productId, draftTotals(usage.maps, mark))
  const { [productId]: former, ...others } = usage.typedOver
  const isInSight = seen || ofProduct(productId, usage.lines).length
  return { ...usage, typedOver: isInSight ? { ...others, [productId]: seen } : others }
}

/** "Use map total". Its lines become one, which keeps all their batch numbers. */
export function followingMap(usage: Usage, productId: string, mark: DecimalMark): Usage {
  const { [productId]: former, ...typedOver } = usage.typedOver
  const own = ofProduct(productId, usage.lines)
  const batch = unique(own.map((line) => line.batch.trim()))
    .filter(Boolean)
    .join(", ")
  const kept = figureOf(productId, draftTotals(usage.maps, mark)) && own[0]
  const lines = usage.lines.flatMap((line) =>
    line === kept ? { ...line, batch } : own.includes(line) ? [] : line,
  )
  return { ...usage, lines, typedOver }
}

/** With null, removes the line. */
export function withLineChanged(
  usage: Usage,
  before: UsageLine,
  change: LineChange | null,
  mark: DecimalMark,
): Usage {
  const after = change && {
    ...withAmount(before, change.amount ?? before.amount, change.unit),
    ...change,
  }
  const next = {
    ...usage,
    lines: usage.lines.flatMap((line) => (line.id === before.id ? (after ?? []) : line)),
  }
  const isRetyped = after?.amount !== before.amount || after.unit !== before.unit
  return isRetyped ? keptAsTyped(next, before.productId, mark) : next
}

/** The line's points change with it, unless another line of its product stands for them too. */
export function withLineProduct(
  usage: Usage,
  before: UsageLine,
  product: Product,
  mark: DecimalMark,
): Usage {
  const [from, to] = [before.productId, product.id]
  const others = usage.lines.filter(({ id }) => id !== before.id)
  const [siblings, rivals] = [ofProduct(from, others), ofProduct(to, others)]
  // A number stays in the unit that it was typed for.
  const changed = <Item extends UsageLine | DraftPoint>(item: Item): Item => ({
    ...item,
    productId: to,
    unit: (item.amount.trim() && item.unit) || product.unit,
  })
  const isItsPoint = (point: DraftPoint) =>
    !!from &&
    point.productId === from &&
    (!siblings.length || (sameKey(before)(point) && !siblings.some(sameKey(point))))
  const maps = allPoints(usage.maps).some(isItsPoint)
    ? withEachPoint(usage.maps, (point) => (isItsPoint(point) ? changed(point) : point))
    : usage.maps

  const after = { ...changed(before), taken: "", batch: from ? "" : before.batch }
  const wasTyped = from ? from in usage.typedOver : !!before.amount.trim()
  const follows = !wasTyped && !(to in usage.typedOver) && (maps !== usage.maps || !rivals.length)
  const lines =
    follows && rivals.some(sameKey(after))
      ? others
      : usage.lines.map((line) => (line.id === before.id ? after : line))

  let next = { ...usage, lines, maps }
  if (wasTyped && !siblings.length) next = keptAsTyped(next, from, mark)
  if (follows) return next
  // Two amounts of one product now meet, and their sum may not be what was meant.
  const isInDoubt = !!after.amount.trim() && rivals.length > 0
  return isInDoubt
    ? { ...next, typedOver: { ...next.typedOver, [to]: "" } }
    : keptAsTyped(next, to, mark)
}

/** Where a line has its map's total in another unit, the unit on the map may be the slip. */
export function differsOnlyInUnit(usage: Usage, line: UsageLine, mark: DecimalMark): boolean {
  const [total, ...others] = ofProduct(line.productId, draftTotals(usage.maps, mark))
  const isAlone = !!total && !others.length && ofProduct(line.productId, usage.lines).length === 1
  return (
    isAlone && total.unit !== line.unit && total.amount === parseAmount(line.amount, mark).value
  )
}

export function withUnitOnMap(
  usage: Usage,
  { productId, unit }: UsageLine,
  mark: DecimalMark,
): Usage {
  const maps = withEachPoint(usage.maps, (point) =>
    point.productId === productId ? { ...point, unit } : point,
  )
  return followingMap({ ...usage, maps }, productId!, mark)
}
