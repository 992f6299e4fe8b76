import { checkTreatmentChoice } from "app/rules/calendar/treatment-form"
import { byId } from "app/rules/collections"
import { checkClockTime, clockTimeOf, dayOf } from "app/rules/days"
import { LIMITS } from "app/rules/limits"
import { settledPhoto } from "app/rules/photos/photo-dates"
import { changedPhoto, checkPhotoCount } from "app/rules/photos/photos"
import { type FieldProblems, refuseIf } from "app/rules/problem"
import type { Day, Instant, Photo, Product, Session, SessionTime, Sketch } from "app/rules/records"
import { checkSessionDay, sessionClockTime, toSessionTime } from "app/rules/sessions/session-time"
import { checkLength } from "app/rules/text"
import { copyMaps, type DraftTools, draftTotals, toDraftMaps, toStoredMaps } from "./draft-maps"
import type { SessionDraft, SessionFields } from "./drafts"
import type { Usage } from "./usage-edits"
import { toUsages, usageStateOf } from "./usage-lines"

export function blankSessionDraft(
  id: string,
  now: Instant,
  { treatmentId = null, date = dayOf(now) }: Partial<SessionFields> = {},
): SessionDraft {
  return {
    kind: "session",
    id,
    isNew: true,
    fields: {
      treatmentId,
      treatmentName: "",
      date,
      time: clockTimeOf(now),
      touchUpOf: null,
      technique: "",
      notes: "",
    },
    maps: [],
    lines: [],
    typedOver: {},
    countAnswers: {},
    mirror: false,
    photos: [],
    photoEdits: {},
    sourceSketchId: null,
  }
}

export function draftOfSession(session: Session, { decimalMark }: DraftTools): SessionDraft {
  const { id, localDate, sourceSketchId } = session
  const { treatmentId, touchUpOf, technique, notes } = session
  return {
    kind: "session",
    id,
    isNew: false,
    fields: {
      treatmentId,
      treatmentName: "",
      date: localDate,
      time: sessionClockTime(session),
      touchUpOf,
      technique,
      notes,
    },
    maps: toDraftMaps(session.maps, decimalMark),
    ...usageStateOf(session, decimalMark),
    countAnswers: {},
    mirror: false,
    photos: [],
    photoEdits: {},
    sourceSketchId,
  }
}

/** What "Log again" copies, with the technique: marks, products and amounts, never notes or batches. */
export function copyOfUsage(session: Session, tools: DraftTools): Usage {
  const { lines, typedOver } = usageStateOf(session, tools.decimalMark)
  return {
    maps: copyMaps(session.maps, tools),
    lines: lines.map((line) => ({ ...line, batch: "" })),
    typedOver,
  }
}

export function repeatOfSession(session: Session, now: Instant, tools: DraftTools): SessionDraft {
  const { treatmentId, technique } = session
  const blank = blankSessionDraft(tools.newId(), now, { treatmentId })
  return { ...blank, ...copyOfUsage(session, tools), fields: { ...blank.fields, technique } }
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

/** The saved photos as the draft has changed them, and those that it adds, in the order of adding. */
export function sessionPhotos(
  { photos, photoEdits }: Pick<SessionDraft, "photos" | "photoEdits">,
  stored: Session | null,
  time: SessionTime,
): Photo[] {
  const saved = stored?.photos ?? []
  const kept = saved.flatMap((photo) =>
    photoEdits[photo.id] === null ? [] : changedPhoto(photo, photoEdits[photo.id] ?? {}),
  )
  const added = photos.filter((photo) => !saved.some(({ id }) => id === photo.id))
  return [...kept, ...added].map((photo) =>
    settledPhoto(photo, { ...time, formerDate: stored?.localDate ?? null }),
  )
}

export interface DateOffer {
  day: Day
  source: "photo" | "plan"
}

/** The day of a new session's first photo, or its sketch's planned one once that has passed. */
export function dateOnOffer(
  { isNew, photos, fields }: SessionDraft,
  plannedDate: Day | null,
  today: Day,
): DateOffer | null {
  const photoDay = isNew && photos[0]?.ownDate && photos[0].localDate
  const day = photoDay || (plannedDate && plannedDate < today && plannedDate)
  return day && day !== fields.date ? { day, source: photoDay ? "photo" : "plan" } : null
}

export function sessionFieldProblems(
  fields: SessionFields,
  today: Day,
  stored: Session | null,
): FieldProblems<SessionFields> {
  const earliest = stored?.followUps.map((followUp) => followUp.localDate).sort()[0]
  return {
    treatmentName: checkTreatmentChoice(fields),
    date:
      checkSessionDay(fields.date, today, stored?.localDate) ??
      (earliest && fields.date > earliest ? { code: "sessionAfterFollowUp" } : undefined),
    time: checkClockTime(fields.time),
    technique: checkLength(fields.technique, LIMITS.technique),
    notes: checkLength(fields.notes, LIMITS.notes),
  }
}

/** The session that a draft describes. Refuses a draft that breaks a rule. */
export function toSession(
  draft: SessionDraft,
  { stored, products, now }: { stored: Session | null; products: Product[]; now: Instant },
  tools: DraftTools,
): Session {
  const { fields } = draft
  Object.values(sessionFieldProblems(fields, dayOf(now), stored)).forEach(refuseIf)

  const mark = tools.decimalMark
  const maps = toStoredMaps(draft.maps, tools, stored?.maps)
  const totals = draftTotals(draft.maps, mark)
  const usages = toUsages(draft, totals, byId(products), mark).map((usage, index) => ({
    id: stored?.usages.at(index)?.id ?? tools.newId(),
    ...usage,
  }))
  const time = toSessionTime(fields.date, fields.time, stored ?? undefined)
  const photos = sessionPhotos(draft, stored, time)
  refuseIf(checkPhotoCount(photos.length))

  return {
    id: draft.id,
    treatmentId: fields.treatmentId!,
    ...time,
    touchUpOf: fields.touchUpOf,
    technique: fields.technique.trim(),
    notes: fields.notes,
    status: "logged",
    sourceSketchId: stored ? stored.sourceSketchId : draft.sourceSketchId,
    createdAt: stored?.createdAt ?? now,
    updatedAt: now,
    maps,
    usages,
    photos,
    // Follow-ups have their own writes, so they come from the stored session and never the draft.
    followUps: stored?.followUps ?? [],
  }
}
