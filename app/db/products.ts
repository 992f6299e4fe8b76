import { eq, getTableColumns, sql as raw } from "drizzle-orm"
import type { Product } from "app/rules/records"
import { nameKey } from "app/rules/text"
import type { Sql } from "./database"
import { inAnyDraft } from "./drafts"
import { products } from "./schema"

const { nameKey: byName, ...productColumns } = getTableColumns(products)

/** Every product, archived ones too, by name. */
export function listProducts(sql: Sql): Promise<Product[]> {
  return sql.select(productColumns).from(products).orderBy(byName, products.id)
}

/** Leaves the quantity to stock moves: a new product starts with none. */
export async function putProduct(sql: Sql, product: Product): Promise<void> {
  const { id, quantity, ...details } = product
  const set = { ...details, nameKey: nameKey(product.name) }
  await sql
    .insert(products)
    .values({ ...set, id, quantity: 0 })
    .onConflictDoUpdate({ target: products.id, set })
}

export async function deleteProductRow(sql: Sql, id: string): Promise<void> {
  await sql.delete(products).where(eq(products.id, id))
}

/** Whether a saved session or sketch refers to the product, and whether a draft does. */
export async function readProductUse(
  sql: Sql,
  id: string,
): Promise<Record<"saved" | "drafted", boolean>> {
  const [[saved, drafted]] = await sql.values<[number, number]>(raw`SELECT
    EXISTS (SELECT 1 FROM productUsages WHERE productId = ${id})
      OR EXISTS (SELECT 1 FROM mapPoints WHERE productId = ${id}),
    ${inAnyDraft(id)}`)
  return { saved: saved === 1, drafted: drafted === 1 }
}

/** The batch of the latest other session that names one for the product. */
export async function readLastBatch(
  sql: Sql,
  productId: string,
  sessionId: string,
): Promise<string | null> {
  const [row] = await sql.values<[string]>(raw`SELECT batch
    FROM sessions CROSS JOIN productUsages ON sessionId = sessions.id
    WHERE +productId = ${productId} AND batch <> '' AND sessions.id <> ${sessionId}
    ORDER BY localDate DESC, performedAt DESC, createdAt DESC LIMIT 1`)
  return row?.[0] ?? null
}
