import { sql as raw } from "drizzle-orm"
import type { Instant } from "app/rules/records"
import type { Sql } from "./database"
import { unexported } from "./schema"

export async function markUnexported(sql: Sql, sessionId: string, since: Instant): Promise<void> {
  await sql.insert(unexported).values({ sessionId, since }).onConflictDoNothing()
}

/** A session that changed after the file was made is still waiting for one. */
export async function markExported(sql: Sql, madeAt: Instant): Promise<void> {
  await sql
    .delete(unexported)
    .where(raw`(SELECT updatedAt FROM sessions WHERE id = sessionId) <= ${madeAt}`)
}

/** The oldest first. */
export async function listUnexported(sql: Sql, limit: number): Promise<Instant[]> {
  const { since } = unexported
  const rows = await sql.select({ since }).from(unexported).orderBy(since).limit(limit)
  return rows.map((row) => row.since)
}
