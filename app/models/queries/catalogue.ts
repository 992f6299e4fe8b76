import type { Sql } from "app/db/database"
import { listProducts } from "app/db/products"
import { listTreatments } from "app/db/treatments"
import { byId } from "app/rules/collections"
import type { TreatmentStatus } from "app/rules/due-dates"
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
