import { desc, type SQL, sql as raw } from "drizzle-orm"
import type { SessionCursor } from "app/rules/records"
import { sessions } from "./schema"

export const SESSION_ORDER = [
  sessions.localDate,
  sessions.performedAt,
  sessions.createdAt,
  sessions.id,
]

export const NEWEST_FIRST = SESSION_ORDER.map((column) => desc(column))

const valuesOf = ({ localDate, performedAt, createdAt, id }: SessionCursor) => [
  localDate,
  performedAt,
  createdAt,
  id,
]

export function olderThan(cursor: SessionCursor): SQL {
  return raw`${SESSION_ORDER} < ${valuesOf(cursor)}`
}

export function newerThan(cursor: SessionCursor): SQL {
  return raw`${SESSION_ORDER} > ${valuesOf(cursor)}`
}

/** A treatment's first session is a full one, whatever its switch says. */
export const IS_FULL = raw`(sessions.touchUp = 0 OR sessions.id = (
  SELECT id FROM sessions AS first WHERE first.treatmentId = sessions.treatmentId
  ORDER BY localDate, performedAt, createdAt, id LIMIT 1))`
