import { desc, eq, getTableColumns, sql as raw } from "drizzle-orm"
import type { Day, Instant, StockMove } from "app/rules/records"
import type { Count } from "app/rules/shelf/counts"
import { insertRows } from "./bulk"
import type { Sql } from "./database"
import { readFact } from "./facts"
import { products, sessions, stockMoves } from "./schema"

async function shiftQuantity(sql: Sql, productId: string, delta: number): Promise<void> {
  await sql
    .update(products)
    .set({ quantity: raw`${products.quantity} + ${delta}` })
    .where(eq(products.id, productId))
}

/** With removeSessionMoves, the only way that a quantity changes. */
export async function addStockMoves(sql: Sql, moves: StockMove[]): Promise<void> {
  await insertRows(sql, stockMoves, moves)
  for (const move of moves) await shiftQuantity(sql, move.productId, move.delta)
}

/** Adds a move into the first count after it, so that the count keeps its total without it. */
async function foldIntoCount(sql: Sql, { productId, at, delta }: StockMove): Promise<boolean> {
  const folded = await sql.values(raw`
    UPDATE stockMoves SET delta = delta + ${delta} WHERE rowid = (
      SELECT rowid FROM stockMoves INDEXED BY counts_by_product
      WHERE productId = ${productId} AND countedOn IS NOT NULL AND reason = 'correction' AND at > ${at}
      ORDER BY at, rowid LIMIT 1)
    RETURNING id`)
  return folded.length > 0
}

/**
 * Removes the moves instead of adding opposite ones, so a deleted session leaves no trace.
 * Gives those that this undid: all that no count has followed.
 */
export async function removeSessionMoves(sql: Sql, sessionId: string): Promise<StockMove[]> {
  const moves = await sql.delete(stockMoves).where(eq(stockMoves.sessionId, sessionId)).returning()
  const undone: StockMove[] = []
  for (const move of moves) {
    if (await foldIntoCount(sql, move)) continue
    await shiftQuantity(sql, move.productId, -move.delta)
    undone.push(move)
  }
  return undone
}

/** Each product's latest count, as one session meets it. */
export async function listCounts(sql: Sql, sessionId: string): Promise<Count[]> {
  const since = raw`(own.at, own.rowid) > (count.at, count.rowid)`
  const [rows, lastAnswers] = await Promise.all([
    sql.values<[string, string, Instant, Day, number, number, number, number]>(raw`
      SELECT count.id, count.productId, count.at, count.countedOn, count.reason = 'restock',
        total(NOT ${since}),
        total(own.delta * (own.reason = 'session' AND ${since})),
        total(own.delta * (own.reason = 'correction' AND ${since}))
      FROM products CROSS JOIN stockMoves AS count
      LEFT JOIN stockMoves AS own ON own.sessionId = ${sessionId} AND +own.productId = products.id
      WHERE count.rowid = (
        SELECT rowid FROM stockMoves INDEXED BY counts_by_product
        WHERE productId = products.id AND countedOn IS NOT NULL ORDER BY at DESC, rowid DESC LIMIT 1)
      GROUP BY products.id`),
    readFact(sql, "lastCountAnswers"),
  ])
  return rows.map(([id, productId, at, countedOn, isOpening, movesBefore, moved, offset]) => ({
    ...{ id, productId, at, countedOn, moved, offset },
    isOpening: !!isOpening,
    movedBefore: movesBefore > 0,
    lastAnswer: lastAnswers?.[id],
  }))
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
