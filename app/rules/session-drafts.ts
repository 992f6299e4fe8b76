import { checkClockTime, clockTimeOf, dayOf } from "./days"
import { copyMaps, type DraftTools, draftTotals, toDraftMaps, toStoredMaps } from "./draft-maps"
import type { DraftPhoto, SessionDraft, SessionFields } from "./drafts"
import { LIMITS } from "./limits"
import { type Problem, refuseIf } from "./problem"
import type { Day, Instant, Photo, Product, Session, Sketch } from "./records"
import { checkSessionDay, sessionClockTime, toSessionTime } from "./session-time"
import { checkLength } from "./text"
import { isUntouched, shownLines, toDraftLine, toUsage } from "./usage-lines"

export function blankSessionDraft(
  id: string,
  now: Instant,
  { treatmentId = null, date = dayOf(now) }: Partial<SessionFields> = {},
): SessionDraft {
  return {
    kind: "session",
    id,
    isNew: true,
    fields: { treatmentId, date, time: clockTimeOf(now), notes: "" },
    maps: [],
    lines: [],
    removedLines: [],
    photos: [],
    seenPhotoIds: [],
    sourceSketchId: null,
  }
}

export function draftOfSession(session: Session, { decimalMark }: DraftTools): SessionDraft {
  const { id, treatmentId, localDate, notes, removedLines, photos, sourceSketchId } = session
  return {
    kind: "session",
    id,
    isNew: false,
    fields: { treatmentId, date: localDate, time: sessionClockTime(session), notes },
    maps: toDraftMaps(session.maps, decimalMark),
    lines: session.usages.map((usage) => toDraftLine(usage, decimalMark)),
    removedLines,
    // A photo that took its date from the session goes on following it.
    photos: photos.map((photo) =>
      photo.takenAt === session.performedAt && photo.localDate === localDate
        ? { ...photo, takenAt: null, localDate: null }
        : photo,
    ),
    seenPhotoIds: photos.map((photo) => photo.id),
    sourceSketchId,
  }
}

/** "Log again": positions, products and amounts, never notes, batch numbers or photos. */
export function repeatOfSession(session: Session, now: Instant, tools: DraftTools): SessionDraft {
  return {
    ...blankSessionDraft(tools.newId(), now, { treatmentId: session.treatmentId }),
    maps: copyMaps(session.maps, tools),
    lines: session.usages.map((usage) => ({ ...toDraftLine(usage, tools.decimalMark), batch: "" })),
    removedLines: session.removedLines,
  }
}

export function conversionOfSketch(sketch: Sketch, now: Instant, tools: DraftTools): SessionDraft {
  const blank = blankSessionDraft(tools.newId(), now, { treatmentId: sketch.treatmentId })
  return {
    ...blank,
    fields: { ...blank.fields, notes: sketch.notes },
    maps: copyMaps(sketch.maps, tools, { keepNotes: true }),
    sourceSketchId: sketch.id,
  }
}

/** Brings in the photos that were added to the session since the draft began. */
export function withLatePhotos(draft: SessionDraft, stored: Session | null): SessionDraft {
  const known = new Set([...draft.seenPhotoIds, ...draft.photos.map((photo) => photo.id)])
  const late = stored?.photos.filter((photo) => !known.has(photo.id)) ?? []
  return {
    ...draft,
    photos: [...draft.photos, ...late],
    seenPhotoIds: [...draft.seenPhotoIds, ...late.map((photo) => photo.id)],
  }
}

/** An undated photo follows a new session's date, and is dated today in a saved session. */
export function withPhoto(draft: SessionDraft, photo: DraftPhoto, now: Instant): SessionDraft {
  return { ...draft, photos: [...draft.photos, draft.isNew ? photo : datedPhoto(photo, now)] }
}

export function sessionFieldProblems(
  fields: SessionFields,
  today: Day,
  stored: Session | null,
): Partial<Record<keyof SessionFields, Problem>> {
  return {
    treatmentId: fields.treatmentId ? undefined : { code: "treatmentMissing" },
    date: checkSessionDay(fields.date, today, stored?.localDate),
    time: checkClockTime(fields.time),
    notes: checkLength(fields.notes, LIMITS.notes),
  }
}

export function checkPhotoCount(count: number): Problem | undefined {
  const limit = LIMITS.photosInSession
  return count > limit ? { code: "tooManyPhotos", values: { limit } } : undefined
}

/** Dates a photo that has no capture time. */
export function datedPhoto(photo: DraftPhoto, takenAt: Instant, localDate = dayOf(takenAt)): Photo {
  return { ...photo, takenAt: photo.takenAt ?? takenAt, localDate: photo.localDate ?? localDate }
}

/** The session that a draft describes. Refuses a draft that breaks a rule. */
export function toSession(
  edited: SessionDraft,
  { stored, products, now }: { stored: Session | null; products: Product[]; now: Instant },
  tools: DraftTools,
): Session {
  const draft = withLatePhotos(edited, stored)
  const { fields } = draft
  Object.values(sessionFieldProblems(fields, dayOf(now), stored)).forEach(refuseIf)
  refuseIf(checkPhotoCount(draft.photos.length))

  const mark = tools.decimalMark
  const maps = toStoredMaps(draft.maps, tools)
  const totals = draftTotals(draft.maps, mark)
  const usages = shownLines(draft, totals, mark)
    .filter((line) => !isUntouched(line))
    .map((line) => {
      const product = products.find(({ id }) => id === line.productId)
      return { id: tools.newId(), ...toUsage(line, product, totals, mark) }
    })
  const time = toSessionTime(fields.date, fields.time, stored ?? undefined)
  return {
    id: draft.id,
    treatmentId: fields.treatmentId!,
    ...time,
    notes: fields.notes,
    status: "logged",
    sourceSketchId: stored ? stored.sourceSketchId : draft.sourceSketchId,
    removedLines: draft.removedLines,
    createdAt: stored?.createdAt ?? now,
    updatedAt: now,
    maps,
    usages,
    photos: draft.photos.map((photo) => datedPhoto(photo, time.performedAt, time.localDate)),
  }
}
