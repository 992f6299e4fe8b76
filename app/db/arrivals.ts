import { eq, sql as raw } from "drizzle-orm"
import { insertRows } from "./bulk"
import type { Sql } from "./database"
import { arrivals } from "./schema"

/** Its id becomes the photo's, so that it can never be added twice. */
export type Arrival = typeof arrivals.$inferSelect

export function listArrivals(sql: Sql): Promise<Arrival[]> {
  return sql
    .select()
    .from(arrivals)
    .orderBy(raw`rowid`)
}

export function insertArrivals(sql: Sql, rows: Arrival[]): Promise<void> {
  return insertRows(sql, arrivals, rows)
}

export async function deleteArrival(sql: Sql, id: string): Promise<void> {
  await sql.delete(arrivals).where(eq(arrivals.id, id))
}
