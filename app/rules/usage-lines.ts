import { amountText, type DecimalMark, parseAmount } from "./amounts"
import type { DraftLine } from "./drafts"
import { LIMITS } from "./limits"
import { type MapTotal, productUnitKey } from "./map-totals"
import { accepted, type Problem, refuseIf } from "./problem"
import type { Product, ProductUnit, ProductUsage, Thousandths } from "./records"
import { stockChanges } from "./stock"
import { checkLength } from "./text"

export interface LineState {
  lines: DraftLine[]
  removedLines: ProductUnit[]
}

export type LineProblems = Partial<Record<"productId" | "amount" | "taken" | "batch", Problem>>

const sameKey = (a: Parameters<typeof productUnitKey>[0]) => (b: typeof a) =>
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

/** The lines on screen: the user's own, with the map's totals filled in around them. */
export function shownLines(state: LineState, totals: MapTotal[], mark: DecimalMark): DraftLine[] {
  const fromMap = totalsWithoutLine(state.lines, totals)
    .filter((total) => !state.removedLines.some(sameKey(total)))
    .map(({ productId, unit }): DraftLine => {
      const id = `map ${productUnitKey({ productId, unit })}`
      return { ...blankLine(id), productId, unit, source: "map" }
    })
  return [...state.lines, ...fromMap].flatMap((line) => {
    if (line.source === "typed") return line
    const total = totalFor(line, totals)
    if (total) return { ...line, amount: amountText(total.amount, mark) }
    return line.source === "blank" ? { ...line, amount: "" } : []
  })
}

/** Changes one line, or with null removes it. `shown` is what shownLines gave. */
export function editLine(
  state: LineState,
  shown: DraftLine[],
  id: string,
  change: Partial<DraftLine> | null,
  newId: () => string,
): LineState {
  const before = shown.find((line) => line.id === id)
  if (!before) return state
  const after = change && { ...before, ...change }
  const left = !after || !sameKey(before)(after)
  if (after && left) {
    // The map's line for the old product may come back, under the id that it had.
    after.id = before.source === "map" ? newId() : before.id
    after.taken = ""
  }
  if (after && !change.source && ("amount" in change || (left && before.source === "map"))) {
    after.source = "typed"
  }

  const edited = shown.flatMap((line) => (line.id === id ? (after ?? []) : line))
  const lines = edited.map((line): DraftLine => {
    const twinned = line.productId && edited.filter(sameKey(line)).length > 1
    if (!twinned || line.source === "typed") return line
    return { ...line, source: "typed" }
  })
  const { productId, unit } = before
  const removed = left && productId && unit && before.amount ? [{ productId, unit }] : []
  const removedLines = [...state.removedLines, ...removed].filter(
    (key) => !lines.some(sameKey(key)),
  )
  return { lines, removedLines }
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

/** What saving would leave on the Shelf. `saved` is what the session has taken already. */
export function quantityAfter(
  product: Product,
  lines: DraftLine[],
  saved: ProductUsage[],
  mark: DecimalMark,
): Thousandths {
  const takings = lines
    .filter((line) => line.productId === product.id)
    .map((line) => ({
      productId: product.id,
      taken: parseAmount(takenText(line, product), mark).value ?? 0,
    }))
  const change = stockChanges(saved, takings).find(({ productId }) => productId === product.id)
  return product.quantity + (change?.delta ?? 0)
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
