import type { Sql } from "app/db/database"
import { readDraft } from "app/db/drafts"
import { readMaps } from "app/db/maps"
import { readLastBatch } from "app/db/products"
import { HAS_MAP, hasOutline } from "app/db/session-filter"
import { findEarlier, listTouchUps, readSummary, type Standing } from "app/db/session-neighbours"
import { IS_FULL } from "app/db/session-order"
import { readSession } from "app/db/sessions"
import { readSketch } from "app/db/sketches"
import { listCounts } from "app/db/stock-moves"
import { listTreatments } from "app/db/treatments"
import { byId } from "app/rules/collections"
import { checkClockTime, checkDay, dayOf } from "app/rules/days"
import type { MapDraft, SessionDraft } from "app/rules/editor/drafts"
import { canTouchUp } from "app/rules/editor/touch-ups"
import { type MarkSpot, pointsOn } from "app/rules/map/map-edits"
import type { Outline } from "app/rules/map/outlines"
import type { Day, MapPoint, Photo, Session, SessionSummary } from "app/rules/records"
import { toSessionTime } from "app/rules/sessions/session-time"
import { type Count, openQuestions, settleStock } from "app/rules/shelf/counts"
import { type Catalogue, readCatalogue } from "./catalogue"
import { readPhotosToMatch } from "./photos"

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

/** Of the latest earlier full session and its touch-ups so far, where any of them marks the outline. */
export async function readPreviousPoints(
  sql: Sql,
  outline: Outline,
  standing: Standing | null,
): Promise<PreviousPoints | null> {
  const marked = standing && (await findEarlier(sql, standing, hasOutline(outline)))
  if (!marked) return null
  const previous = (await readSummary(sql, marked.touchUpOf)) ?? marked
  const touchUps = await listTouchUps(sql, previous.id, standing)
  const ids = [previous, ...touchUps].map(({ id }) => id)
  const maps = await readMaps(sql, "sessionId", ids)
  const points = ids.flatMap((id) => pointsOn(maps.get(id) ?? [], outline))
  return { outline, date: previous.localDate, points }
}

/** The first mark of the treatment's last full session with a map. */
export async function readUsualMark(sql: Sql, standing: Standing | null): Promise<MarkSpot | null> {
  const last = standing && (await findEarlier(sql, standing, IS_FULL, HAS_MAP))
  if (!last) return null
  const [{ baseOutline: outline, points }] = (await readMaps(sql, "sessionId", [last.id])).get(
    last.id,
  )!
  return { outline, ...points[0] }
}

/** What a session's editor shows around its draft. */
export interface SessionContext extends Catalogue {
  stored: Session | null
  touchUps: SessionSummary[]
  /** The full session that it touches up, or else the treatment's latest earlier one. */
  lastTime: { session: Session; touchUps: SessionSummary[] } | null
  counts: Count[]
  /** Earlier photos, one for each view. */
  toMatch: Photo[]
  /** Of the sketch that it converts. */
  plannedDate: Day | null
}

async function readLastTime(
  sql: Sql,
  standing: Standing,
  linkedId: string | null,
): Promise<SessionContext["lastTime"]> {
  const linked = await readSummary(sql, linkedId)
  const full =
    linked && canTouchUp(linked, standing) ? linked : await findEarlier(sql, standing, IS_FULL)
  if (!full) return null
  const [session, touchUps] = await Promise.all([
    readSession(sql, full.id),
    listTouchUps(sql, full.id, standing),
  ])
  return { session: session!, touchUps }
}

export async function readSessionContext(sql: Sql, draft: SessionDraft): Promise<SessionContext> {
  const { id, isNew, sourceSketchId, fields } = draft
  const stored = isNew ? null : await readSession(sql, id)
  const standing = standingOf(draft, stored)
  const [catalogue, counts, touchUps, lastTime, toMatch, sketch] = await Promise.all([
    readCatalogue(sql),
    listCounts(sql, id),
    isNew ? [] : listTouchUps(sql, id),
    standing && readLastTime(sql, standing, fields.touchUpOf ?? stored?.touchUpOf ?? null),
    standing ? readPhotosToMatch(sql, standing.treatmentId, standing.localDate) : [],
    isNew && sourceSketchId ? readSketch(sql, sourceSketchId) : null,
  ])
  return {
    ...catalogue,
    stored,
    counts,
    touchUps,
    lastTime,
    toMatch,
    plannedDate: sketch?.plannedDate ?? null,
  }
}

/** What deleting a session would do, for the questions that come first. */
export async function readDeletion(sql: Sql, id: string) {
  const [stored, counts, touchUps] = await Promise.all([
    readSession(sql, id),
    listCounts(sql, id),
    listTouchUps(sql, id),
  ])
  const settlements = stored ? settleStock(stored, { ...stored, usages: [] }, counts, {}) : []
  return { touchUps, questions: openQuestions(settlements) }
}

export async function readBatchOffer(sql: Sql, productId: string | null, sessionId: string) {
  return { productId, batch: productId && (await readLastBatch(sql, productId, sessionId)) }
}

/** The one draft for a new session or sketch, or for a new follow-up of a session. */
export async function readNewDraft(sql: Sql, key: string) {
  const draft = await readDraft(sql, key)
  return draft && { draft, treatments: byId(await listTreatments(sql)) }
}
