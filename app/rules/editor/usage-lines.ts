import { amountText, type DecimalMark, parseAmount } from "app/rules/amounts"
import { LIMITS } from "app/rules/limits"
import {
  allPoints,
  type MapTotal,
  mapTotals,
  type MeasuredPoint,
  productOrder,
  productUnitKey,
  sameKey,
} from "app/rules/map/map-totals"
import { accepted, type Problem, Refusal, refuseIf } from "app/rules/problem"
import type { Product, ProductUsage, Session } from "app/rules/records"
import type { Taking } from "app/rules/shelf/stock"
import { checkLength } from "app/rules/text"
import type { UsageLine, UsageState } from "./drafts"

export type LineProblems = Partial<Record<"productId" | "amount" | "taken" | "batch", Problem>>

export function blankLine(id: string): UsageLine {
  return { id, productId: null, unit: null, amount: "", taken: "", batch: "" }
}

export function ofProduct<Item extends { productId: string | null }>(
  productId: string | null,
  items: Item[],
): Item[] {
  return items.filter((item) => item.productId === productId)
}

/** A product's sum in each unit, in a form that can be compared. */
export function figureOf(productId: string, items: MeasuredPoint[]): string {
  return mapTotals(ofProduct(productId, items))
    .flatMap(({ amount, unit }) => (amount ? `${amount} ${unit}` : []))
    .sort()
    .join()
}

/** What was taken from the Shelf was entered for one amount, and is asked again for another. */
export function withAmount(line: UsageLine, amount: string, unit = line.unit): UsageLine {
  return amount === line.amount && unit === line.unit ? line : { ...line, amount, unit, taken: "" }
}

/** The lines on screen. Those that follow the map have its totals. */
export function shownLines(
  { lines, typedOver }: UsageState,
  totals: MapTotal[],
  mark: DecimalMark,
): UsageLine[] {
  const followed = totals.filter(({ productId, amount }) => amount && !(productId in typedOver))
  const unclaimed = followed.filter((total) => !lines.some(sameKey(total)))
  const following = (line: UsageLine, { productId, amount, unit }: MapTotal) =>
    withAmount({ ...line, productId }, amountText(amount, mark), unit)

  const kept = lines.flatMap((line) => {
    if (!line.productId || line.productId in typedOver) return line
    const total = followed.find(sameKey(line)) ?? ofProduct(line.productId, unclaimed).at(0)
    if (total && unclaimed.includes(total)) unclaimed.splice(unclaimed.indexOf(total), 1)
    if (total) return following(line, total)
    // A line goes with its total, unless that would drop a typed batch number.
    return line.amount && !line.batch.trim() ? [] : withAmount(line, "")
  })
  // A line's id stays when its unit or product changes, so the map's own may be in use.
  const freeId = (id: string): string =>
    lines.some((line) => line.id === id) ? freeId(`${id}+`) : id
  return [
    ...kept,
    ...unclaimed.map((total) => following(blankLine(freeId(productUnitKey(total))), total)),
  ]
}

export function agreesWithMap(
  productId: string,
  lines: UsageLine[],
  totals: MapTotal[],
  mark: DecimalMark,
): boolean {
  const typed = lines.map((line) => ({
    ...line,
    amount: parseAmount(line.amount, mark).value ?? 0,
  }))
  return figureOf(productId, typed) === figureOf(productId, totals)
}

/** The products whose map total changed under lines that the user typed. Save stops at them. */
export function changedOnMap(
  { lines, typedOver }: UsageState,
  totals: MapTotal[],
  mark: DecimalMark,
): string[] {
  return Object.keys(typedOver).filter(
    (id) => typedOver[id] !== figureOf(id, totals) && !agreesWithMap(id, lines, totals, mark),
  )
}

export function asksTaken(line: UsageLine, product: Product | undefined): boolean {
  return !!product && line.unit !== product.unit
}

export function lineProblems(
  line: UsageLine,
  product: Product | undefined,
  mark: DecimalMark,
): LineProblems {
  if (isUntouched(line)) return {}
  return {
    productId: product ? undefined : { code: "productMissing" },
    amount: parseAmount(line.amount, mark).problem,
    taken: asksTaken(line, product) ? parseAmount(line.taken, mark).problem : undefined,
    batch: checkLength(line.batch, LIMITS.name),
  }
}

/** A line that was added and never filled in is dropped, not refused. */
function isUntouched(line: UsageLine): boolean {
  return !line.productId && !line.amount.trim() && !line.batch.trim()
}

/** What the lines take from the Shelf. An amount that cannot be read counts as none. */
export function takingsOf(
  lines: UsageLine[],
  products: Map<string, Product>,
  mark: DecimalMark,
): Taking[] {
  return lines.flatMap((line) => {
    const product = products.get(line.productId ?? "")
    const text = asksTaken(line, product) ? line.taken : line.amount
    return product ? { productId: product.id, taken: parseAmount(text, mark).value ?? 0 } : []
  })
}

/** The lines on screen, as they are stored. Refuses lines that break a rule. */
export function toUsages(
  state: UsageState,
  totals: MapTotal[],
  products: Map<string, Product>,
  mark: DecimalMark,
): Omit<ProductUsage, "id">[] {
  if (changedOnMap(state, totals, mark).length) throw new Refusal({ code: "mapTotalChanged" })
  return shownLines(state, totals, mark).flatMap((line) => {
    Object.values(lineProblems(line, products.get(line.productId ?? ""), mark)).forEach(refuseIf)
    return takingsOf([line], products, mark).map((taking) => ({
      ...taking,
      unit: line.unit!,
      amount: accepted(parseAmount(line.amount, mark)),
      batch: line.batch.trim(),
      followsMap: !(taking.productId in state.typedOver),
    }))
  })
}

export function usageStateOf({ usages, maps }: Session, mark: DecimalMark): UsageState {
  const points = allPoints(maps)
  const isTyped = (id: string) =>
    ofProduct(id, usages).some(({ followsMap }) => !followsMap) ||
    figureOf(id, usages) !== figureOf(id, points)
  const typed = productOrder([...usages, ...points]).filter(isTyped)
  return {
    lines: usages.map(({ followsMap, amount, taken, ...line }) => ({
      ...line,
      amount: amountText(amount, mark),
      taken: amountText(taken, mark),
    })),
    typedOver: Object.fromEntries(typed.map((id) => [id, figureOf(id, points)])),
  }
}
