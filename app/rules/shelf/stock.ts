import type { Product, Thousandths } from "app/rules/records"

export interface StockChange {
  productId: string
  delta: Thousandths
}

export type Taking = { productId: string; taken: Thousandths }

/** Added up for each product. A sum of zero is no change. */
export function netChanges(changes: StockChange[]): StockChange[] {
  const deltas = new Map<string, Thousandths>()
  for (const { productId, delta } of changes) {
    deltas.set(productId, (deltas.get(productId) ?? 0) + delta)
  }
  return [...deltas].flatMap(([productId, delta]) => (delta ? { productId, delta } : []))
}

/** One change for each product whose total differs between two versions of a session. */
export function stockChanges(before: Taking[], after: Taking[]): StockChange[] {
  return netChanges([
    ...before.map(({ productId, taken }) => ({ productId, delta: taken })),
    ...after.map(({ productId, taken }) => ({ productId, delta: -taken })),
  ])
}

export function stockLevel({
  counted,
  quantity,
  lowThreshold,
}: Product): "negative" | "low" | "enough" {
  if (!counted) return "enough"
  if (quantity < 0) return "negative"
  return lowThreshold !== null && quantity <= lowThreshold ? "low" : "enough"
}
