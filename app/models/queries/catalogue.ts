import type { Sql } from "app/db/database"
import { listProducts, readProductUse } from "app/db/products"
import { listLatestMoves } from "app/db/stock-moves"
import { isTreatmentUsed, listTreatments } from "app/db/treatments"
import { readLocalCurrency } from "app/platform/locale"
import type { TreatmentStatus } from "app/rules/calendar/due-dates"
import { byId } from "app/rules/collections"
import type { Product } from "app/rules/records"

/** What records refer to, by id and in display order. Archived ones are included. */
export interface Catalogue {
  treatments: Map<string, TreatmentStatus>
  products: Map<string, Product>
}

export async function readCatalogue(sql: Sql): Promise<Catalogue> {
  const [treatments, products] = await Promise.all([listTreatments(sql), listProducts(sql)])
  return { treatments: byId(treatments), products: byId(products) }
}

/** What can be chosen: the active ones, and the one that is chosen already. */
export function choosable<Item extends { id: string; archived: boolean }>(
  items: Map<string, Item>,
  chosenId?: string | null,
): Item[] {
  return [...items.values()].filter((item) => !item.archived || item.id === chosenId)
}

export async function readTreatmentUse(sql: Sql, id: string) {
  return { all: await listTreatments(sql), used: await isTreatmentUsed(sql, id) }
}

export async function readProductForm(sql: Sql, id: string) {
  const [products, use] = await Promise.all([listProducts(sql), readProductUse(sql, id)])
  return { products, use, currency: await readLocalCurrency() }
}

const MOVES_SHOWN = 20

export type LatestMove = Awaited<ReturnType<typeof listLatestMoves>>[number]

/** Null once the product is deleted. */
export async function readStock(sql: Sql, id: string) {
  const [{ products, treatments }, moves] = await Promise.all([
    readCatalogue(sql),
    listLatestMoves(sql, id, MOVES_SHOWN),
  ])
  const product = products.get(id)
  return product ? { product, moves, treatments } : null
}
