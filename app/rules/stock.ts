import type { Product, Thousandths } from "./records"

export interface StockChange {
  productId: string
  delta: Thousandths
}

type Taking = { productId: string; taken: Thousandths }

/** One change for each product whose total differs between two versions of a session. */
export function stockChanges(before: Taking[], after: Taking[]): StockChange[] {
  const deltas = new Map<string, Thousandths>()
  const add = (productId: string, delta: Thousandths) =>
    deltas.set(productId, (deltas.get(productId) ?? 0) + delta)
  for (const { productId, taken } of before) add(productId, taken)
  for (const { productId, taken } of after) add(productId, -taken)
  return [...deltas].flatMap(([productId, delta]) => (delta ? { productId, delta } : []))
}

export function stockLevel({ quantity, lowThreshold }: Product): "negative" | "low" | "enough" {
  if (quantity < 0) return "negative"
  return lowThreshold !== null && quantity <= lowThreshold ? "low" : "enough"
}
