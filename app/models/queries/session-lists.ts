import type { Sql } from "app/db/database"
import { listDrafts } from "app/db/drafts"
import { countSessions, listSessionPage, listYears, readWholeSessions } from "app/db/session-list"
import { listTreatments } from "app/db/treatments"
import { byId } from "app/rules/collections"
import { LIMITS } from "app/rules/limits"
import type { Session, SessionCursor, SessionFilter } from "app/rules/records"
import { readRecordScope } from "app/services/record/record-content"
import { readCatalogue } from "./catalogue"

export { listSessionPage as readSessionPage } from "app/db/session-list"

/** What stands around the Sessions tab's list. */
export async function readSessionsTab(sql: Sql) {
  const [treatments, drafts] = await Promise.all([listTreatments(sql), listDrafts(sql)])
  return { treatments: byId(treatments), drafts }
}

/** Whole sessions, newest first. */
export async function readWholeSessionPage(
  sql: Sql,
  filter: SessionFilter,
  limit: number,
  after?: SessionCursor,
): Promise<Session[]> {
  return readWholeSessions(sql, await listSessionPage(sql, filter, limit, after))
}

/** The count stops just past what a full record can hold. */
export async function readPlaceSummary(sql: Sql, place: string) {
  const most = LIMITS.sessionsInRecord + 1
  const [count, unmapped, catalogue] = await Promise.all([
    countSessions(sql, { place }, most),
    countSessions(sql, { unmapped: true, notAt: place }, most),
    readCatalogue(sql),
  ])
  return { count, unmapped, ...catalogue }
}

export async function readRecordPreview(sql: Sql, filter: SessionFilter) {
  const [scope, years] = await Promise.all([
    readRecordScope(sql, filter),
    filter.storyOf ? [] : listYears(sql, { ...filter, year: null }),
  ])
  return { scope, years }
}
