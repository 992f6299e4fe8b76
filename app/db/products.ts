import { eq, getTableColumns, sql as raw } from "drizzle-orm"
import type { Product, StockMove } from "app/rules/records"
import { nameKey } from "app/rules/text"
import { insertRows } from "./bulk"
import type { Sql } from "./database"
import { products, stockMoves } from "./schema"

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

/** Whether a session, sketch or draft refers to the product. */
export async function isProductUsed(sql: Sql, id: string): Promise<boolean> {
  const [[used]] = await sql.values<[number]>(raw`SELECT
    EXISTS (SELECT 1 FROM productUsages WHERE productId = ${id})
    OR EXISTS (SELECT 1 FROM mapPoints WHERE productId = ${id})
    OR EXISTS (SELECT 1 FROM drafts WHERE instr(content, ${id}))`)
  return used === 1
}

async function shiftQuantity(sql: Sql, productId: string, delta: number): Promise<void> {
  await sql
    .update(products)
    .set({ quantity: raw`${products.quantity} + ${delta}` })
    .where(eq(products.id, productId))
}

/** With the next function, the only way that a quantity changes. */
export async function addStockMoves(sql: Sql, moves: StockMove[]): Promise<void> {
  await insertRows(sql, stockMoves, moves)
  for (const move of moves) await shiftQuantity(sql, move.productId, move.delta)
}

/** Removes the moves instead of adding opposite ones, so a deleted session leaves no trace. */
export async function reverseSessionMoves(sql: Sql, sessionId: string): Promise<void> {
  const moves = await sql.delete(stockMoves).where(eq(stockMoves.sessionId, sessionId)).returning()
  for (const move of moves) await shiftQuantity(sql, move.productId, -move.delta)
}
