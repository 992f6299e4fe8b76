import { and, eq, ne, type SQL } from "drizzle-orm"
import type { SessionCursor, SessionSummary } from "app/rules/records"
import type { Sql } from "./database"
import { sessions } from "./schema"
import { selectSummaries } from "./session-list"
import { IS_FULL, newerThan, olderThan, SESSION_ORDER } from "./session-order"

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

/** What follows a full session, up to the next full one or to `until`. Oldest first. */
export async function listTouchUps(
  sql: Sql,
  full: Standing,
  until?: Standing,
): Promise<SessionSummary[]> {
  const later = and(ofTreatment(full), newerThan(full), until && ne(sessions.id, until.id))
  const { id, localDate, performedAt, createdAt } = sessions
  const [next] = await sql
    .select({ id, localDate, performedAt, createdAt })
    .from(sessions)
    .where(and(later, IS_FULL))
    .orderBy(...SESSION_ORDER)
    .limit(1)
  return (
    await selectSummaries(sql, and(later, next && olderThan(next), until && olderThan(until)))
  ).reverse()
}
