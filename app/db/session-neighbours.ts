import { and, eq, ne, type SQL } from "drizzle-orm"
import type { SessionCursor, SessionSummary } from "app/rules/records"
import type { Sql } from "./database"
import { sessions } from "./schema"
import { selectSummaries } from "./session-list"
import { olderThan } from "./session-order"

/** Where a session, or a draft of one, stands among its treatment's. */
export type Standing = SessionCursor & { treatmentId: string }

const ofTreatment = ({ treatmentId }: Standing) => eq(sessions.treatmentId, treatmentId)

/** The latest earlier session of the treatment that meets the conditions. */
export async function findEarlier(
  sql: Sql,
  current: Standing,
  ...conditions: SQL[]
): Promise<SessionSummary | undefined> {
  const others = and(ofTreatment(current), ne(sessions.id, current.id), olderThan(current))
  const [earlier] = await selectSummaries(sql, and(others, ...conditions)).limit(1)
  return earlier
}

/** Oldest first, up to `until`. */
export async function listTouchUps(
  sql: Sql,
  id: string,
  until?: Standing,
): Promise<SessionSummary[]> {
  const earlier = until && and(ne(sessions.id, until.id), olderThan(until))
  return (await selectSummaries(sql, and(eq(sessions.touchUpOf, id), earlier))).reverse()
}

export async function readSummary(
  sql: Sql,
  id: string | null,
): Promise<SessionSummary | undefined> {
  return id ? (await selectSummaries(sql, eq(sessions.id, id)))[0] : undefined
}
