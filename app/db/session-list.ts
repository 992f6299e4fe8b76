import { and, between, desc, eq, inArray, ne, or, type SQL, sql as raw } from "drizzle-orm"
import type { Day, Outline, Session } from "app/rules/records"
import { fold } from "app/rules/text"
import type { Sql } from "./database"
import { listProducts } from "./products"
import { sessions } from "./schema"
import { listTreatments } from "./treatments"

export interface SessionSummary extends Pick<
  Session,
  "id" | "treatmentId" | "localDate" | "performedAt" | "utcOffsetMinutes" | "createdAt"
> {
  coverFileName: string | null
  photoCount: number
  pointCount: number
}

export type SessionCursor = Pick<Session, "localDate" | "performedAt" | "createdAt" | "id">

export const SESSION_ORDER = [
  sessions.localDate,
  sessions.performedAt,
  sessions.createdAt,
  sessions.id,
]

const NEWEST_FIRST = SESSION_ORDER.map((column) => desc(column))

function olderThan({ localDate, performedAt, createdAt, id }: SessionCursor): SQL {
  return raw`${SESSION_ORDER} < ${[localDate, performedAt, createdAt, id]}`
}

/** What a row shows of each matching session, newest first. */
function selectSummaries(sql: Sql, ...conditions: (SQL | undefined)[]) {
  return sql
    .select({
      id: sessions.id,
      treatmentId: sessions.treatmentId,
      localDate: sessions.localDate,
      performedAt: sessions.performedAt,
      utcOffsetMinutes: sessions.utcOffsetMinutes,
      createdAt: sessions.createdAt,
      coverFileName: raw<string | null>`(
        SELECT fileName FROM photos WHERE sessionId = sessions.id ORDER BY position LIMIT 1)`,
      photoCount: raw<number>`(SELECT count(*) FROM photos WHERE sessionId = sessions.id)`,
      pointCount: raw<number>`(
        SELECT count(*) FROM maps JOIN mapPoints ON mapId = maps.id WHERE sessionId = sessions.id)`,
    })
    .from(sessions)
    .where(and(...conditions))
    .orderBy(...NEWEST_FIRST)
}

export function listSessionsOn(sql: Sql, day: Day): Promise<SessionSummary[]> {
  return selectSummaries(sql, eq(sessions.localDate, day))
}

export interface SessionFilter {
  treatmentId?: string | null
  search?: string
  withPhotos?: boolean
  withOutline?: Outline
}

/** Each word must be in a session's own text, or in the name of its treatment or a product. */
async function matchWords(sql: Sql, search: string): Promise<(SQL | undefined)[]> {
  const words = [...new Set(fold(search).split(" "))].filter(Boolean)
  if (!words.length) return []
  const treatments = (await listTreatments(sql)).map(({ id, name }) => ({ id, text: fold(name) }))
  const products = (await listProducts(sql)).map(({ id, name, brand }) => ({
    id,
    text: fold(`${name} ${brand ?? ""}`),
  }))
  const named = (records: typeof products, word: string) =>
    records.filter(({ text }) => text.includes(word)).map(({ id }) => id)
  return words.map((word) => {
    const productIds = named(products, word)
    return or(
      // instr has no wildcards, so % and _ are plain text.
      raw`instr(${sessions.searchText}, ${word})`,
      inArray(raw`+${sessions.treatmentId}`, named(treatments, word)),
      productIds.length
        ? raw`EXISTS (SELECT 1 FROM json_each(${JSON.stringify(productIds)})
            WHERE instr(${sessions.searchProductIds}, value))`
        : undefined,
    )
  })
}

function hasOutline(outline: Outline): SQL {
  return raw`EXISTS (SELECT 1 FROM maps WHERE sessionId = sessions.id AND baseOutline = ${outline})`
}

export async function listSessionPage(
  sql: Sql,
  filter: SessionFilter,
  limit: number,
  after?: SessionCursor,
): Promise<SessionSummary[]> {
  return selectSummaries(
    sql,
    after && olderThan(after),
    filter.treatmentId ? eq(sessions.treatmentId, filter.treatmentId) : undefined,
    filter.withPhotos
      ? raw`EXISTS (SELECT 1 FROM photos WHERE sessionId = sessions.id)`
      : undefined,
    filter.withOutline && hasOutline(filter.withOutline),
    ...(await matchWords(sql, filter.search ?? "")),
  ).limit(limit)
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

/** The latest earlier session with the same treatment and points on the same outline. */
export async function findPreviousSession(
  sql: Sql,
  outline: Outline,
  current: SessionCursor & { treatmentId: string },
): Promise<SessionSummary | undefined> {
  const [previous] = await selectSummaries(
    sql,
    eq(sessions.treatmentId, current.treatmentId),
    ne(sessions.id, current.id),
    olderThan(current),
    hasOutline(outline),
  ).limit(1)
  return previous
}
