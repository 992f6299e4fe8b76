import { desc, eq, getTableColumns, sql as raw } from "drizzle-orm"
import type { Count } from "app/rules/counts"
import type { Day, StockMove } from "app/rules/records"
import { insertRows } from "./bulk"
import type { Sql } from "./database"
import { products, sessions, stockMoves } from "./schema"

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
export async function removeSessionMoves(sql: Sql, sessionId: string): Promise<StockMove[]> {
  const moves = await sql.delete(stockMoves).where(eq(stockMoves.sessionId, sessionId)).returning()
  for (const move of moves) await shiftQuantity(sql, move.productId, -move.delta)
  return moves
}

/** Each product's latest count. */
export async function listCounts(sql: Sql): Promise<Count[]> {
  const rows = await sql.values<[string, string, number, Day]>(raw`
    SELECT move.id, productId, at, countedOn FROM products CROSS JOIN stockMoves AS move
    WHERE move.rowid = (
      SELECT rowid FROM stockMoves INDEXED BY counts_by_product
      WHERE productId = products.id AND countedOn IS NOT NULL ORDER BY at DESC, rowid DESC LIMIT 1)`)
  return rows.map(([id, productId, at, countedOn]) => ({ id, productId, at, countedOn }))
}

/** Newest first, each with its session's day and treatment. */
export function listLatestMoves(sql: Sql, productId: string, limit: number) {
  const { localDate: sessionDate, treatmentId } = sessions
  return sql
    .select({ ...getTableColumns(stockMoves), sessionDate, treatmentId })
    .from(stockMoves)
    .leftJoin(sessions, eq(sessions.id, stockMoves.sessionId))
    .where(eq(stockMoves.productId, productId))
    .orderBy(desc(stockMoves.at), raw`stockMoves.rowid DESC`)
    .limit(limit)
}
