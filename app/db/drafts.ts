import { desc, eq, type SQL, sql as raw } from "drizzle-orm"
import { type Draft, draftKey, mapsOf, sessionOfDraft } from "app/rules/editor/drafts"
import { deleteArrivalsOfDraft } from "./arrivals"
import type { Sql } from "./database"
import { draftMaps, drafts } from "./schema"

async function selectDrafts(sql: Sql, condition?: SQL): Promise<Draft[]> {
  const rows = await sql
    .select({ content: drafts.content, maps: draftMaps.maps })
    .from(drafts)
    .leftJoin(draftMaps, eq(draftMaps.key, drafts.key))
    .where(condition)
    .orderBy(desc(drafts.updatedAt))
  return rows.map(({ content, maps }) => ({ ...content, ...(maps && { maps }) }) as Draft)
}

/** Newest first. */
export function listDrafts(sql: Sql): Promise<Draft[]> {
  return selectDrafts(sql)
}

export async function readDraft<Kind extends Draft>(sql: Sql, key: string): Promise<Kind | null> {
  const [draft] = await selectDrafts(sql, eq(drafts.key, key))
  return (draft as Kind | undefined) ?? null
}

/** Given the draft as it was last stored, leaves maps that have not changed alone. */
export async function putDraft(sql: Sql, draft: Draft, last?: Draft): Promise<void> {
  const key = draftKey(draft)
  const set = {
    sessionId: sessionOfDraft(draft),
    content: { ...draft, maps: undefined },
    updatedAt: Date.now(),
  }
  const updated = await sql
    .update(drafts)
    .set(set)
    .where(eq(drafts.key, key))
    .returning({ key: drafts.key })
  if (!updated.length) await sql.insert(drafts).values({ key, ...set })
  if (!("maps" in draft) || (updated.length && last && mapsOf(last) === draft.maps)) return
  const { maps } = draft
  await sql
    .insert(draftMaps)
    .values({ key, maps })
    .onConflictDoUpdate({ target: draftMaps.key, set: { maps: raw`excluded.maps` } })
}

export async function deleteDraft(sql: Sql, key: string): Promise<void> {
  await Promise.all([
    sql.delete(drafts).where(eq(drafts.key, key)),
    deleteArrivalsOfDraft(sql, key),
  ])
}

/** Those of its edit and of its follow-ups. */
export function listDraftsOfSession(sql: Sql, id: string): Promise<Draft[]> {
  return selectDrafts(sql, eq(drafts.sessionId, id))
}

export async function deleteDraftsOfSession(sql: Sql, id: string): Promise<void> {
  await sql.delete(drafts).where(eq(drafts.sessionId, id))
}

/** Whether any draft refers to a record. */
export function inAnyDraft(id: string): SQL {
  return raw`(EXISTS (SELECT 1 FROM drafts WHERE instr(content, ${id}))
    OR EXISTS (SELECT 1 FROM draftMaps WHERE instr(maps, ${id})))`
}
