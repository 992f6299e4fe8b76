import { amountText, type DecimalMark, parseAmount } from "./amounts"
import type { DraftTools } from "./draft-maps"
import type { CopiedTotal, DraftLine } from "./drafts"
import { LIMITS } from "./limits"
import { type MapTotal, productUnitKey } from "./map-totals"
import { accepted, type Problem, refuseIf } from "./problem"
import type { Product, ProductUnit, ProductUsage } from "./records"
import { stockChanges } from "./stock"
import { checkLength } from "./text"

export interface LineState {
  lines: DraftLine[]
  removedLines: ProductUnit[]
  copiedTotals: CopiedTotal[]
}

export type LineProblems = Partial<Record<"productId" | "amount" | "taken" | "batch", Problem>>

export const sameKey = (a: Parameters<typeof productUnitKey>[0]) => (b: typeof a) =>
  productUnitKey(a) === productUnitKey(b)

export function blankLine(id: string): DraftLine {
  return { id, productId: null, unit: null, amount: "", taken: "", batch: "", source: "blank" }
}

export function totalFor(line: DraftLine, totals: MapTotal[]): MapTotal | undefined {
  return totals.find((total) => total.amount > 0 && sameKey(line)(total))
}

/** Totals that no line stands for: new ones, and those whose line the user removed. */
export function totalsWithoutLine(lines: DraftLine[], totals: MapTotal[]): MapTotal[] {
  return totals.filter((total) => total.amount > 0 && !lines.some(sameKey(total)))
}

/** What was taken from the Shelf was entered for one amount, and is asked again for another. */
function withAmount(line: DraftLine, amount: string): DraftLine {
  return amount === line.amount ? line : { ...line, amount, taken: "" }
}

/** A copied line that was typed over or removed follows the map again once its total changes. */
export function releaseCopies(state: LineState, totals: MapTotal[]): LineState {
  const changed = state.copiedTotals.filter(
    (copy) => copy.amount !== (totals.find(sameKey(copy))?.amount ?? 0),
  )
  const isHeld = (item: DraftLine | ProductUnit) => !changed.some(sameKey(item))
  return {
    lines: state.lines.flatMap((line) => {
      if (isHeld(line)) return line
      // Two lines that both followed one total would take it twice.
      return state.lines.find(sameKey(line)) === line ? { ...line, source: "map" as const } : []
    }),
    removedLines: state.removedLines.filter(isHeld),
    copiedTotals: state.copiedTotals.filter(isHeld),
  }
}

/** Neither a typed line follows the map, nor two lines of one product while there are two. */
export function followsMap(line: DraftLine, lines: DraftLine[]): boolean {
  return line.source !== "typed" && (!line.productId || lines.filter(sameKey(line)).length < 2)
}

/** The lines on screen: the user's own, with the map's totals filled in around them. */
export function shownLines(state: LineState, totals: MapTotal[], mark: DecimalMark): DraftLine[] {
  const { lines, removedLines } = releaseCopies(state, totals)
  const fromMap = totalsWithoutLine(lines, totals)
    .filter((total) => !removedLines.some(sameKey(total)))
    .map(({ productId, unit }): DraftLine => {
      const id = `map ${productUnitKey({ productId, unit })}`
      return { ...blankLine(id), productId, unit, source: "map" }
    })
  return [...lines, ...fromMap].flatMap((line) => {
    if (!followsMap(line, lines)) return line
    const total = totalFor(line, totals)
    if (total) return withAmount(line, amountText(total.amount, mark))
    return line.source === "blank" ? { ...line, amount: "" } : []
  })
}

/** Changes one line, or with null removes it. */
export function editLine(
  state: LineState,
  totals: MapTotal[],
  id: string,
  change: Partial<DraftLine> | null,
  tools: DraftTools,
): LineState {
  const shown = shownLines(state, totals, tools.decimalMark)
  const before = shown.find((line) => line.id === id)
  if (!before) return state
  const after = change && { ...withAmount(before, change.amount ?? before.amount), ...change }
  const left = !after || !sameKey(before)(after)
  const retyped = !!change && "amount" in change
  // The map's line for the old product may come back, under the id that this one had.
  if (after && left) Object.assign(after, { id: tools.newId(), taken: "" })
  if (after && before.productId && after.productId !== before.productId) after.batch = ""
  if (after && (retyped || (left && before.source === "map"))) after.source = "typed"

  const lines = shown.flatMap((line) => (line.id === id ? (after ?? []) : line))
  const { removedLines, copiedTotals } = releaseCopies(state, totals)
  const total = left && totalFor(before, totals)
  const removed = total ? [{ productId: total.productId, unit: total.unit }] : []
  const isOwn = (copy: CopiedTotal) =>
    (left || retyped) && [before, after ?? before].some(sameKey(copy))
  return {
    lines,
    removedLines: [...removedLines, ...removed].filter((key) => !lines.some(sameKey(key))),
    copiedTotals: copiedTotals.filter((copy) => !isOwn(copy)),
  }
}

export function asksTaken(line: DraftLine, product: Product | undefined): boolean {
  return !!product && line.unit !== product.unit
}

export function lineProblems(
  line: DraftLine,
  product: Product | undefined,
  mark: DecimalMark,
): LineProblems {
  return {
    productId: product ? undefined : { code: "productMissing" },
    amount: parseAmount(line.amount, mark).problem,
    taken: asksTaken(line, product) ? parseAmount(line.taken, mark).problem : undefined,
    batch: checkLength(line.batch, LIMITS.name),
  }
}

/** A line that was added and never filled in is dropped, not refused. */
export function isUntouched(line: DraftLine): boolean {
  return !line.productId && !line.amount.trim() && !line.batch.trim()
}

function takenText(line: DraftLine, product: Product | undefined): string {
  return asksTaken(line, product) ? line.taken : line.amount
}

/** The products that saving takes from and leaves below zero, each with the quantity left. */
export function overdrawnProducts(
  lines: DraftLine[],
  saved: ProductUsage[],
  products: Map<string, Product>,
  mark: DecimalMark,
): Product[] {
  const takings = lines.flatMap((line) => {
    const product = products.get(line.productId ?? "")
    return product
      ? { productId: product.id, taken: parseAmount(takenText(line, product), mark).value ?? 0 }
      : []
  })
  return stockChanges(saved, takings).flatMap(({ productId, delta }) => {
    const product = products.get(productId)!
    const quantity = product.quantity + delta
    return delta < 0 && quantity < 0 ? { ...product, quantity } : []
  })
}

export function toUsage(
  line: DraftLine,
  product: Product | undefined,
  totals: MapTotal[],
  mark: DecimalMark,
): Omit<ProductUsage, "id"> {
  Object.values(lineProblems(line, product, mark)).forEach(refuseIf)
  return {
    productId: product!.id,
    unit: line.unit!,
    amount: accepted(parseAmount(line.amount, mark)),
    taken: accepted(parseAmount(takenText(line, product), mark)),
    batch: line.batch.trim(),
    followsMap: line.source !== "typed" && !!totalFor(line, totals),
  }
}

export function toDraftLine(usage: ProductUsage, mark: DecimalMark): DraftLine {
  const { followsMap, amount, taken, ...line } = usage
  return {
    ...line,
    amount: amountText(amount, mark),
    taken: amountText(taken, mark),
    source: followsMap ? "map" : "typed",
  }
}
