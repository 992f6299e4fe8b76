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

export const IS_FULL = raw`sessions.touchUpOf IS NULL`
