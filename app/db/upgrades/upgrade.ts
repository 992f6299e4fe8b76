import { eq, sql as raw } from "drizzle-orm"
import { BATCH_SIZE } from "app/db/bulk"
import type { Sql, SqlConnection } from "app/db/database"
import { listDrafts, putDraft } from "app/db/drafts"
import { drafts, sessions } from "app/db/schema"
import { readSessions, rewriteSearchColumns } from "app/db/sessions"
import { inBatches } from "app/rules/collections"
import type { Older, UpgradeContext } from "./step"
import { FORMAT_VERSION, STEPS } from "./steps"

async function upgradeDrafts(sql: Sql, from: number): Promise<void> {
  const ages = await sql.select({ key: drafts.key, updatedAt: drafts.updatedAt }).from(drafts)
  for (const draft of await listDrafts(sql)) {
    for (const step of STEPS.slice(from)) step.draft?.(draft as unknown as Older)
    await putDraft(sql, draft)
  }
  for (const { key, updatedAt } of ages) {
    await sql.update(drafts).set({ updatedAt }).where(eq(drafts.key, key))
  }
}

/** The long part of any upgrade. */
async function deriveSearchColumns(sql: Sql, { report }: UpgradeContext): Promise<void> {
  const ids = (
    await sql
      .select({ id: sessions.id })
      .from(sessions)
      .orderBy(raw`rowid`)
  ).map(({ id }) => id)
  let done = 0
  for (const batch of inBatches(ids, BATCH_SIZE)) {
    report(done, ids.length)
    await rewriteSearchColumns(sql, await readSessions(sql, batch))
    done += batch.length
  }
  report(done, done)
}

/** Runs inside one transaction, so a failure or a kill leaves the old format whole. */
export async function upgradeDatabase(
  sql: Sql,
  connection: SqlConnection,
  from: number,
  context: UpgradeContext,
): Promise<void> {
  for (const { before = "", script, rows } of STEPS.slice(from)) {
    await connection.execute(before + script)
    await rows?.(sql, context)
  }
  await upgradeDrafts(sql, from)
  await deriveSearchColumns(sql, context)
  const broken = await connection.query("PRAGMA foreign_key_check", [])
  if (broken.length) throw new Error(`The upgrade broke a reference in ${broken[0][0]}`)
  await connection.execute(`PRAGMA user_version = ${FORMAT_VERSION}`)
}

/** Changes a backup's JSON, before anything has checked it. */
export function upgradeBackup(diary: Older, from: number): void {
  for (const step of STEPS.slice(from)) step.backup?.(diary)
}
