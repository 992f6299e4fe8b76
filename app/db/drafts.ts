import { desc, eq } from "drizzle-orm"
import { type Draft, draftKey } from "app/rules/drafts"
import type { Sql } from "./database"
import { drafts } from "./schema"

/** Newest first. */
export async function listDrafts(sql: Sql): Promise<Draft[]> {
  const rows = await sql.select().from(drafts).orderBy(desc(drafts.updatedAt))
  return rows.map((row) => row.content)
}

export async function readDraft<Kind extends Draft>(sql: Sql, key: string): Promise<Kind | null> {
  const [row] = await sql.select().from(drafts).where(eq(drafts.key, key))
  return row ? (row.content as Kind) : null
}

export async function putDraft(sql: Sql, content: Draft): Promise<void> {
  const updatedAt = Date.now()
  await sql
    .insert(drafts)
    .values({ key: draftKey(content), content, updatedAt })
    .onConflictDoUpdate({ target: drafts.key, set: { content, updatedAt } })
}

export async function deleteDraft(sql: Sql, key: string): Promise<void> {
  await sql.delete(drafts).where(eq(drafts.key, key))
}
