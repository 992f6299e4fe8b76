import {
  and,
  asc,
  between,
  desc,
  eq,
  getTableColumns,
  inArray,
  isNull,
  type SQL,
  sql as raw,
} from "drizzle-orm"
import { TAG_ORDER } from "app/rules/photos/photo-order"
import type { Day, DiaryPhoto, PhotoFilter } from "app/rules/records"
import type { Sql } from "./database"
import { photos, sessions } from "./schema"

const { position, ...photoColumns } = getTableColumns(photos)
export const TAG_RANK = raw.raw(`instr('${TAG_ORDER}', tag)`)
/** As `inPhotoOrder`. */
const PHOTO_ORDER = [
  photos.localDate,
  TAG_RANK,
  photos.takenAt,
  sessions.performedAt,
  sessions.id,
  position,
]

function selectPhotos(sql: Sql, ...conditions: (SQL | undefined)[]) {
  return (
    sql
      .select({
        ...photoColumns,
        sessionDate: sessions.localDate,
        treatmentId: sessions.treatmentId,
      })
      .from(photos)
      // A cross join keeps SQLite on the photos' own index, which is in date order.
      .crossJoin(sessions)
      .where(and(eq(sessions.id, photos.sessionId), ...conditions))
  )
}

export type Direction = "earlier" | "later"

function beyond(photo: DiaryPhoto, direction: Direction): SQL {
  const sign = raw.raw(direction === "earlier" ? "<" : ">")
  return raw`${photos.localDate} ${sign}= ${photo.localDate} AND ${PHOTO_ORDER} ${sign} (
    SELECT ${raw.join(PHOTO_ORDER, raw`, `)} FROM photos JOIN sessions ON sessions.id = sessionId
    WHERE photos.id = ${photo.id})`
}

/** Walks the diary's photos one way, from its end or from past one of them. */
export function listPhotoPage(
  sql: Sql,
  { sessionId, treatmentId, view, upTo }: PhotoFilter,
  limit: number,
  after?: DiaryPhoto,
  direction: Direction = "earlier",
): Promise<DiaryPhoto[]> {
  return selectPhotos(
    sql,
    sessionId ? eq(photos.sessionId, sessionId) : undefined,
    treatmentId ? eq(sessions.treatmentId, treatmentId) : undefined,
    view ? eq(photos.view, view) : view === "" ? isNull(photos.view) : undefined,
    upTo ? raw`+${sessions.localDate} <= ${upTo}` : undefined,
    // Without a range of dates, SQLite answers a small limit by sorting every photo.
    after ? beyond(after, direction) : between(photos.localDate, "0", "9"),
  )
    .orderBy(...PHOTO_ORDER.map(direction === "earlier" ? desc : asc))
    .limit(limit)
}

export function listPhotosOn(sql: Sql, day: Day): Promise<DiaryPhoto[]> {
  return selectPhotos(sql, eq(photos.localDate, day))
}

/** In the order of the ids. One that is gone is left out. */
export async function readPhotos(sql: Sql, ids: string[]): Promise<DiaryPhoto[]> {
  const found = await selectPhotos(sql, inArray(photos.id, ids))
  return ids.flatMap((id) => found.filter((photo) => photo.id === id))
}

/** Every view in use. It hops along the index, so the cost does not grow with the photos. */
export async function listViews(sql: Sql): Promise<string[]> {
  const rows = await sql.values<[string]>(raw`WITH RECURSIVE seen(name) AS (
      SELECT min(view) FROM photos
      UNION ALL
      SELECT (SELECT min(view) FROM photos WHERE view > name) FROM seen WHERE name IS NOT NULL)
    SELECT name FROM seen WHERE name IS NOT NULL`)
  return rows.flat()
}
