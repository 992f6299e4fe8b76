import type { Sql } from "app/db/database"
import { readFact } from "app/db/facts"
import { listPhotoPage, listViews, readPhotos } from "app/db/photos"
import { listPhotoHomes, listSessionPage } from "app/db/session-list"
import { readSummary } from "app/db/session-neighbours"
import { listTreatments } from "app/db/treatments"
import { byId, unique } from "app/rules/collections"
import { dayOf } from "app/rules/days"
import { LIMITS } from "app/rules/limits"
import { sessionForDay } from "app/rules/photos/old-photos"
import { inViewOrder, type Pair, sessionPair } from "app/rules/photos/photo-order"
import type { Day, DiaryPhoto, PhotoFilter, SessionSummary, Treatment } from "app/rules/records"

export { listPhotoPage as readPhotoPage, listViews as readViews } from "app/db/photos"

export async function readPhotoFilters(sql: Sql) {
  const [treatments, views] = await Promise.all([listTreatments(sql), listViews(sql)])
  return { treatments: treatments.filter((one) => one.lastSessionDate), views: inViewOrder(views) }
}

/** A session's photos run forward in time, and the grid's run back. Null once it is removed. */
export async function readPhotoInSequence(sql: Sql, id: string, filter: PhotoFilter) {
  const [photo] = await readPhotos(sql, [id])
  if (!photo) return null
  const [[earlier], [later], treatments] = await Promise.all([
    listPhotoPage(sql, filter, 1, photo, "earlier"),
    listPhotoPage(sql, filter, 1, photo, "later"),
    listTreatments(sql),
  ])
  const [previous, next] = filter.sessionId ? [earlier, later] : [later, earlier]
  const treatment = byId(treatments).get(photo.treatmentId)!
  return { photo, previousId: previous?.id, nextId: next?.id, treatment }
}

/** The latest photo of each view. Where none has one, those of the latest day and tag. */
export async function readPhotosToMatch(
  sql: Sql,
  treatmentId: string,
  upTo: Day,
): Promise<DiaryPhoto[]> {
  const filter = { treatmentId, upTo }
  const recent = await listPhotoPage(sql, filter, LIMITS.photosInSession)
  const latestOf = async (view: string) =>
    recent.find((photo) => photo.view === view) ??
    (recent.length < LIMITS.photosInSession ? [] : listPhotoPage(sql, { ...filter, view }, 1))
  const viewed = (await Promise.all(inViewOrder(await listViews(sql)).map(latestOf))).flat()
  return viewed.length
    ? viewed
    : recent
        .filter(({ tag, localDate }) => tag === recent[0].tag && localDate === recent[0].localDate)
        .reverse()
}

/** Where a pair is asked for: a session, one of its photos, or the grid under a filter. */
export interface PairOrigin {
  sessionId?: string
  photoId?: string
  grid?: PhotoFilter
}

export interface Pairs {
  thisSession: Pair | null
  firstAndLatest: Pair | null
  start: Pair
}

async function readFirstAndLatest(
  sql: Sql,
  filter: PhotoFilter,
  views: string[],
): Promise<Pair | null> {
  for (const view of unique(views)) {
    const [[first], [latest]] = await Promise.all([
      listPhotoPage(sql, { ...filter, view }, 1, undefined, "later"),
      listPhotoPage(sql, { ...filter, view }, 1),
    ])
    if (first && first.localDate < latest.localDate) return [first, latest]
  }
  return null
}

/** The two named pairs. With no origin, as in Compare, they are those of the latest photo's session. */
export async function readPairs(
  sql: Sql,
  { sessionId, photoId, grid }: PairOrigin,
): Promise<Pairs> {
  const id = sessionId ?? (await listPhotoPage(sql, {}, 1)).at(0)?.sessionId
  const own = id
    ? (await listPhotoPage(sql, { sessionId: id }, LIMITS.photosInSession)).reverse()
    : []
  const treatmentId = grid ? grid.treatmentId : (await readSummary(sql, id ?? null))?.treatmentId
  const opened = own.find((photo) => photo.id === photoId)
  const views = opened
    ? [opened.view ?? ""]
    : [...own.map(({ view }) => view ?? ""), ...(await listViews(sql)), ""]
  const thisSession = sessionPair(own, opened?.view)
  const firstAndLatest = await readFirstAndLatest(
    sql,
    { treatmentId: treatmentId ?? opened?.treatmentId },
    views,
  )

  const named =
    sessionId && !grid ? (thisSession ?? firstAndLatest) : (firstAndLatest ?? thisSession)
  const start: Pair = named ? [...named] : [null, null]
  const placed = opened ?? (named ? undefined : own[0])
  if (placed && !start.some((photo) => photo?.id === placed.id)) {
    const isSecond =
      named && named === firstAndLatest
        ? placed.localDate > named[0]!.localDate
        : placed.tag === "after"
    start[Number(isSecond)] = placed
  }
  return { thisSession, firstAndLatest, start }
}

/** The pair that was chosen for Compare while both photos exist, or else its starting one. */
export async function readComparedPairs(sql: Sql): Promise<Pairs> {
  const [pairs, chosen] = await Promise.all([
    readPairs(sql, {}),
    readFact(sql, "comparedPair").then((ids) => (ids ? readPhotos(sql, ids) : [])),
  ])
  return chosen.length === 2 ? { ...pairs, start: chosen as Pair } : pairs
}

const SESSIONS_OFFERED = 8

export interface Match {
  photos: DiaryPhoto[]
  /** Where a shot can go. */
  sessions: SessionSummary[]
  /** Where it goes at first. Undefined for a new session. */
  startId: string | undefined
  treatments: Map<string, Treatment>
}

/** Null once the photos are removed. */
export async function readMatch(
  sql: Sql,
  ids: string[],
  sessionId: string | null,
): Promise<Match | null> {
  const [photos, treatments, given] = await Promise.all([
    readPhotos(sql, ids),
    listTreatments(sql).then(byId),
    readSummary(sql, sessionId),
  ])
  if (!photos.length) return null
  const [treatment, upTo] = [treatments.get(photos[0].treatmentId)!, dayOf(Date.now())]
  const latest = await listSessionPage(sql, { treatmentId: treatment.id, upTo }, SESSIONS_OFFERED)
  const sessions = [...byId([...latest, ...(given ? [given] : [])]).values()]
  return {
    photos,
    sessions,
    treatments,
    startId: (given ?? sessionForDay(upTo, latest, treatment.frequencyDays))?.id,
  }
}

export async function readPhotoHomes(sql: Sql) {
  const [sessions, treatments] = await Promise.all([listPhotoHomes(sql), listTreatments(sql)])
  return { sessions, treatments: byId(treatments) }
}
