import { BATCH_SIZE } from "app/db/bulk"
import type { Sql } from "app/db/database"
import { listDrafts } from "app/db/drafts"
import { countSessions, listSessionPage, listYears } from "app/db/session-list"
import { readSessions } from "app/db/sessions"
import { listTreatments } from "app/db/treatments"
import { byId, inBatches } from "app/rules/collections"
import { checkDay } from "app/rules/days"
import { LIMITS } from "app/rules/limits"
import type { Day, Session, SessionCursor, SessionFilter, SessionSummary } from "app/rules/records"
import { readCatalogue } from "./catalogue"

export { listSessionPage as readSessionPage } from "app/db/session-list"

/** What stands around the Sessions tab's list. */
export async function readSessionsTab(sql: Sql) {
  const [treatments, drafts] = await Promise.all([listTreatments(sql), listDrafts(sql)])
  return { treatments: byId(treatments), drafts }
}

export type WholeSession = Session & Pick<SessionSummary, "isTouchUp">

/** Whole sessions, newest first. */
export async function readWholeSessionPage(
  sql: Sql,
  { upTo, ...filter }: SessionFilter & { upTo?: Day | null },
  limit: number,
  after?: SessionCursor,
): Promise<WholeSession[]> {
  const endOfDay = { performedAt: Number.MAX_SAFE_INTEGER, createdAt: 0, id: "" }
  const start = upTo && !checkDay(upTo) ? { localDate: upTo, ...endOfDay } : undefined
  const found = await listSessionPage(sql, filter, limit, after ?? start)
  const sessions: WholeSession[] = []
  for (const batch of inBatches(found, BATCH_SIZE)) {
    const ids = batch.map(({ id }) => id)
    const whole = byId(await readSessions(sql, ids))
    sessions.push(...batch.map(({ id, isTouchUp }) => ({ ...whole.get(id)!, isTouchUp })))
  }
  return sessions
}

/** The count stops just past what a full record can hold. */
export async function readPlaceSummary(sql: Sql, place: string) {
  const [count, catalogue] = await Promise.all([
    countSessions(sql, { place }, LIMITS.sessionsInRecord + 1),
    readCatalogue(sql),
  ])
  return { count, ...catalogue }
}

/** What a full record would hold, or one session more than it can. */
export async function readRecordContents(sql: Sql, filter: SessionFilter) {
  const [sessions, years, { treatments }] = await Promise.all([
    listSessionPage(sql, filter, LIMITS.sessionsInRecord + 1),
    listYears(sql, { ...filter, year: null }),
    readCatalogue(sql),
  ])
  return { sessions, years, treatments }
}
