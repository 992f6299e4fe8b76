import type { Sql } from "app/db/database"
import { readDraft } from "app/db/drafts"
import { readMaps } from "app/db/maps"
import { listPhotoPage } from "app/db/photos"
import { readLastBatch } from "app/db/products"
import { HAS_PHOTOS, hasOutline } from "app/db/session-filter"
import { findEarlier, listTouchUps, type Standing } from "app/db/session-neighbours"
import { IS_FULL } from "app/db/session-order"
import { listCounts } from "app/db/stock-moves"
import { listTreatments } from "app/db/treatments"
import { byId } from "app/rules/collections"
import type { Count } from "app/rules/counts"
import { checkClockTime, checkDay, dayOf } from "app/rules/days"
import type { MapDraft } from "app/rules/drafts"
import { LIMITS } from "app/rules/limits"
import { pointsOn } from "app/rules/map-edits"
import { photosToMatch } from "app/rules/photo-order"
import type { Day, MapPoint, Outline, Photo, Session, SessionSummary } from "app/rules/records"
import { toSessionTime } from "app/rules/session-time"
import { type Catalogue, readCatalogue } from "./catalogue"

/** Where a draft stands among its treatment's sessions. A sketch stands after all that are past. */
export function standingOf(draft: MapDraft, stored: Session | null): Standing | null {
  const { treatmentId } = draft.fields
  const { date, time } =
    draft.kind === "session"
      ? draft.fields
      : { date: draft.fields.plannedDate ?? dayOf(Date.now()), time: "23:59" }
  if (!treatmentId || checkDay(date) || checkClockTime(time)) return null
  const createdAt = stored?.createdAt ?? Number.MAX_SAFE_INTEGER
  return { id: draft.id, treatmentId, createdAt, ...toSessionTime(date, time, stored ?? undefined) }
}

export interface PreviousPoints {
  outline: Outline
  date: Day
  points: MapPoint[]
}

/** Of the latest earlier full session with points on the outline, and of its touch-ups so far. */
export async function readPreviousPoints(
  sql: Sql,
  outline: Outline,
  standing: Standing | null,
): Promise<PreviousPoints | null> {
  const previous = standing && (await findEarlier(sql, standing, IS_FULL, hasOutline(outline)))
  if (!previous) return null
  const touchUps = await listTouchUps(sql, previous.id, standing)
  const ids = [previous, ...touchUps].map(({ id }) => id)
  const maps = await readMaps(sql, "sessionId", ids)
  const points = ids.flatMap((id) => pointsOn(maps.get(id) ?? [], outline))
  return { outline, date: previous.localDate, points }
}

export interface EarlierSessions {
  /** The session that it can be a touch-up of. */
  full?: SessionSummary
  /** Last time's photos, one for each view. */
  photos: Photo[]
}

export async function readEarlierSessions(
  sql: Sql,
  standing: Standing | null,
): Promise<EarlierSessions> {
  if (!standing) return { photos: [] }
  const last = await findEarlier(sql, standing, HAS_PHOTOS)
  const photos = last
    ? await listPhotoPage(sql, { sessionId: last.id }, LIMITS.photosInSession)
    : []
  return {
    full: await findEarlier(sql, standing, IS_FULL),
    photos: photosToMatch(photos.reverse()),
  }
}

export interface EditorCatalogue extends Catalogue {
  counts: Count[]
}

export async function readEditorCatalogue(sql: Sql): Promise<EditorCatalogue> {
  const [catalogue, counts] = await Promise.all([readCatalogue(sql), listCounts(sql)])
  return { ...catalogue, counts }
}

export async function readBatchOffer(sql: Sql, productId: string | null, sessionId: string) {
  return { productId, batch: productId && (await readLastBatch(sql, productId, sessionId)) }
}

/** The one draft for a new session or sketch, or for a new follow-up of a session. */
export async function readNewDraft(sql: Sql, key: string) {
  const draft = await readDraft(sql, key)
  return draft && { draft, treatments: byId(await listTreatments(sql)) }
}
