import type { SQLiteTable } from "drizzle-orm/sqlite-core"
import { inBatches } from "app/rules/collections"
import type { Sql } from "./database"

/** Keeps a statement well under SQLite's limit on parameters. */
export const BATCH_SIZE = 500

export async function insertRows<Table extends SQLiteTable>(
  sql: Sql,
  table: Table,
  rows: Table["$inferInsert"][],
): Promise<void> {
  for (const batch of inBatches(rows, BATCH_SIZE)) await sql.insert(table).values(batch)
}
