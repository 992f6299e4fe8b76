import { inArray, sql as raw } from "drizzle-orm"
import { insertRows } from "./bulk"
import type { Sql } from "./database"
import { arrivals } from "./schema"

/** Its id becomes the photo's, so that it can never be added twice. */
export type Arrival = typeof arrivals.$inferSelect

const ofDraft = (key: string) => raw`destination ->> 'draftKey' = ${key}`

/** All of them, or one draft's. */
export function listArrivals(sql: Sql, draftKey?: string): Promise<Arrival[]> {
  return sql
    .select()
    .from(arrivals)
    .where(draftKey ? ofDraft(draftKey) : undefined)
    .orderBy(raw`rowid`)
}

export function insertArrivals(sql: Sql, rows: Arrival[]): Promise<void> {
  return insertRows(sql, arrivals, rows)
}

export async function deleteArrivals(sql: Sql, ended: { id: string }[]): Promise<void> {
  await sql.delete(arrivals).where(
    inArray(
      arrivals.id,
      ended.map(({ id }) => id),
    ),
  )
}

export async function deleteArrivalsOfDraft(sql: Sql, key: string): Promise<void> {
  await sql.delete(arrivals).where(ofDraft(key))
}
