import { and, between, count, eq, getTableColumns, type SQL, sql as raw } from "drizzle-orm"
import { byId, inBatches } from "app/rules/collections"
import type {
  Day,
  DiaryPhoto,
  FollowUp,
  Session,
  SessionCursor,
  SessionFilter,
  SessionSummary,
} from "app/rules/records"
import { BATCH_SIZE } from "./bulk"
import type { Sql } from "./database"
import { markCountsOf } from "./maps"
import { TAG_RANK } from "./photos"
import { followUps, sessions } from "./schema"
import { matchFilter } from "./session-filter"
import { NEWEST_FIRST, olderThan } from "./session-order"
import { readSessions } from "./sessions"

/** More dots than this are one blot at a row's size. */
const COVER_POINTS = 40

const PHOTO_COUNT = raw<number>`(SELECT count(*) FROM photos WHERE sessionId = sessions.id)`

const parsed = <Value>(query: SQL) => query.mapWith((json: string): Value => JSON.parse(json))

/** What a row shows of each matching session, newest first. */
export function selectSummaries(sql: Sql, condition: SQL | undefined) {
  const { id, treatmentId, localDate, performedAt, utcOffsetMinutes, createdAt, technique } =
    sessions
  return sql
    .select({
      ...{ id, treatmentId, localDate, performedAt, utcOffsetMinutes, createdAt, technique },
      touchUpOf: sessions.touchUpOf,
      used: parsed<SessionSummary["used"]>(raw`(
        SELECT json_group_array(json_object('name', name, 'amount', amount, 'unit', unit)) FROM (
          SELECT name, amount, line.unit FROM productUsages AS line
          JOIN products ON products.id = productId WHERE sessionId = sessions.id ORDER BY position))`),
      photoCount: PHOTO_COUNT,
      markCounts: markCountsOf("sessionId"),
      coverFileName: raw<string | null>`(
        SELECT fileName FROM photos WHERE sessionId = sessions.id ORDER BY +localDate, ${TAG_RANK}, takenAt, position LIMIT 1)`,
      coverMap: parsed<SessionSummary["coverMap"]>(raw`(
        SELECT json_object('baseOutline', baseOutline, 'points', json((
          SELECT json_group_array(json_object(
            'x', x, 'y', y, 'area', area, 'productId', productId, 'technique', technique)) FROM (
            SELECT * FROM mapPoints WHERE mapId = maps.id ORDER BY position LIMIT ${COVER_POINTS}))))
        FROM maps WHERE sessionId = sessions.id AND position = 0
          AND NOT EXISTS (SELECT 1 FROM photos WHERE sessionId = sessions.id))`),
    })
    .from(sessions)
    .where(condition)
    .orderBy(...NEWEST_FIRST)
}

export function listSessionsOn(sql: Sql, day: Day): Promise<SessionSummary[]> {
  return selectSummaries(sql, eq(sessions.localDate, day))
}

export async function listSessionPage(
  sql: Sql,
  filter: SessionFilter,
  limit: number,
  after?: SessionCursor,
): Promise<SessionSummary[]> {
  const condition = and(after && olderThan(after), await matchFilter(sql, filter))
  return selectSummaries(sql, condition).limit(limit)
}

/** In the order given. */
export async function readWholeSessions(sql: Sql, listed: SessionSummary[]): Promise<Session[]> {
  const found: Session[] = []
  for (const batch of inBatches(listed, BATCH_SIZE)) {
    const ids = batch.map(({ id }) => id)
    const whole = byId(await readSessions(sql, ids))
    found.push(...ids.map((id) => whole.get(id)!))
  }
  return found
}

/** Stops counting at `most`, so that the cost does not grow with the diary. */
export async function countSessions(
  sql: Sql,
  filter: SessionFilter,
  most: number,
): Promise<number> {
  const found = sql
    .select({ one: raw`1`.as("one") })
    .from(sessions)
    .where(await matchFilter(sql, filter))
    .limit(most)
  const [row] = await sql.select({ count: count() }).from(found.as("found"))
  return row.count
}

export function countAllSessions(sql: Sql): Promise<number> {
  return sql.$count(sessions)
}

export function inMonth(month: string): SQL {
  return between(sessions.localDate, `${month}-01`, `${month}-31`)
}

export function listMonthMarks(
  sql: Sql,
  month: string,
): Promise<Pick<Session, "localDate" | "treatmentId">[]> {
  return sql
    .select({ localDate: sessions.localDate, treatmentId: sessions.treatmentId })
    .from(sessions)
    .where(inMonth(month))
}

/** The years that hold a matching session, newest first. */
export async function listYears(sql: Sql, filter: SessionFilter): Promise<string[]> {
  const year = raw<string>`substr(${sessions.localDate}, 1, 4)`
  const rows = await sql
    .selectDistinct({ year })
    .from(sessions)
    .where(await matchFilter(sql, filter))
  return rows
    .map((row) => row.year)
    .sort()
    .reverse()
}

export type DayFollowUp = FollowUp & Pick<DiaryPhoto, "sessionId" | "sessionDate" | "treatmentId">

export function listFollowUpsOn(sql: Sql, day: Day): Promise<DayFollowUp[]> {
  const { localDate: sessionDate, treatmentId } = sessions
  return sql
    .select({ ...getTableColumns(followUps), sessionDate, treatmentId })
    .from(followUps)
    .innerJoin(sessions, eq(sessions.id, followUps.sessionId))
    .where(eq(followUps.localDate, day))
    .orderBy(followUps.createdAt)
}

/** Every session, newest first, as little as says where a photo can go. */
export function listPhotoHomes(sql: Sql) {
  const { id, treatmentId, localDate, touchUpOf } = sessions
  return sql
    .select({ id, treatmentId, localDate, touchUpOf, photoCount: PHOTO_COUNT })
    .from(sessions)
    .orderBy(...NEWEST_FIRST)
}
