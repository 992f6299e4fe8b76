import type { Sql } from "app/db/database"
import { readDraft } from "app/db/drafts"
import { readFact } from "app/db/facts"
import { listPhotoPage, listViews, readPhotos } from "app/db/photos"
import { listSessionPage } from "app/db/session-list"
import { listTreatments } from "app/db/treatments"
import { byId } from "app/rules/collections"
import { draftKey, type PhotoPlace, type SessionDraft } from "app/rules/drafts"
import { LIMITS } from "app/rules/limits"
import { defaultPair, inPhotoOrder, inViewOrder } from "app/rules/photo-order"
import type { Day, DiaryPhoto, PhotoFilter, Treatment } from "app/rules/records"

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

/** Enough photos from each end of a selection to hold its default pair. */
const PHOTOS_AT_EACH_END = 2 * LIMITS.photosInSession

async function readDefaultPair(sql: Sql, filter: PhotoFilter): Promise<DiaryPhoto[] | null> {
  const earliest = await listPhotoPage(sql, filter, PHOTOS_AT_EACH_END, undefined, "later")
  const latest = await listPhotoPage(sql, filter, PHOTOS_AT_EACH_END)
  return defaultPair([...byId([...earliest, ...latest.reverse()]).values()])
}

/** The chosen photos while both exist, or else the default pair of the latest treatment. */
export async function readComparedPair(sql: Sql): Promise<DiaryPhoto[] | null> {
  const chosen = await readPhotos(sql, (await readFact(sql, "comparedPair")) ?? [])
  if (chosen.length === 2) return inPhotoOrder(chosen)
  const [latest] = await listPhotoPage(sql, {}, 1)
  const treatmentId = latest?.treatmentId
  return (await readDefaultPair(sql, { treatmentId })) ?? readDefaultPair(sql, {})
}

/** The farthest photo in time that the filter holds, beside the given one. */
async function pairWith(sql: Sql, photo: DiaryPhoto, filter: PhotoFilter) {
  const [earliest] = await listPhotoPage(sql, filter, 1, undefined, "later")
  const [latest] = await listPhotoPage(sql, filter, 1)
  if (earliest.id === latest.id) return null
  return earliest.id === photo.id ? [photo, latest] : [earliest, photo]
}

/** What Share starts from: two given photos, one photo's view over time, or a session's own pair. */
export async function readSharedPair(
  sql: Sql,
  sessionId: string,
  photoIds: string[],
): Promise<DiaryPhoto[] | null> {
  const given = await readPhotos(sql, photoIds)
  if (given.length === 2) return given
  const [photo] = given.length ? given : await listPhotoPage(sql, { sessionId }, 1)
  if (!photo) return null
  const { treatmentId, view } = photo
  const own = await readDefaultPair(sql, { sessionId })
  const overTime =
    view && (given.length || !own) && (await pairWith(sql, photo, { treatmentId, view }))
  return (
    overTime || (own ?? (await pairWith(sql, photo, { treatmentId })) ?? pairWith(sql, photo, {}))
  )
}

export interface MatchTarget {
  photo: DiaryPhoto
  treatment: Treatment
  /** The treatment's open draft, or else its latest session. */
  destination: PhotoPlace
  day: Day
  isNewSession: boolean
}

/** Null once the photo is removed. */
export async function readMatchTarget(sql: Sql, id: string): Promise<MatchTarget | null> {
  const [photo] = await readPhotos(sql, [id])
  if (!photo) return null
  const { treatmentId } = photo
  const treatment = byId(await listTreatments(sql)).get(treatmentId)!
  const draft = await readDraft<SessionDraft>(sql, draftKey({ kind: "session" }))
  if (draft?.fields.treatmentId === treatmentId) {
    const destination = { draftKey: draftKey(draft) }
    return { photo, treatment, destination, day: draft.fields.date, isNewSession: true }
  }
  const [{ id: sessionId, localDate: day }] = await listSessionPage(sql, { treatmentId }, 1)
  return { photo, treatment, destination: { sessionId }, day, isNewSession: false }
}
