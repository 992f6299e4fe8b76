import { checkDay, dayOf } from "app/rules/days"
import { LIMITS } from "app/rules/limits"
import { placesOf } from "app/rules/map/places"
import { settledPhoto } from "app/rules/photos/photo-dates"
import { checkPhotoCount } from "app/rules/photos/photos"
import { type FieldProblems, type Problem, refuseIf } from "app/rules/problem"
import type { Day, FollowUp, Instant, Photo, Session } from "app/rules/records"
import { canLogOn } from "app/rules/sessions/session-time"
import { checkLength } from "app/rules/text"
import type { FollowUpDraft, FollowUpFields } from "./drafts"

export function newFollowUpDraft(
  id: string,
  session: Session,
  { date, spot }: Pick<FollowUpFields, "date" | "spot">,
): FollowUpDraft {
  const fields = { date: date < session.localDate ? session.localDate : date, text: "", spot }
  return { kind: "followUp", id, isNew: true, sessionId: session.id, fields, photos: [] }
}

export function draftOfFollowUp(followUp: FollowUp, sessionId: string): FollowUpDraft {
  const { id, localDate: date, text, spot } = followUp
  const fields = { date, text, spot }
  return { kind: "followUp", id, isNew: false, sessionId, fields, photos: [] }
}

export function checkFollowUpCount(count: number): Problem | undefined {
  const limit = LIMITS.followUpsInSession
  return count > limit ? { code: "tooManyFollowUps", values: { limit } } : undefined
}

/** A new follow-up may be photos alone. */
export function followUpProblems(
  { isNew, fields: { date, text, spot }, photos }: FollowUpDraft,
  session: Session,
  today: Day,
): FieldProblems<FollowUpFields> {
  const inRange = date === session.localDate || (date > session.localDate && canLogOn(date, today))
  const isEmpty = !text.trim() && !spot && !(isNew && photos.length)
  return {
    date: checkDay(date) ?? (inRange ? undefined : { code: "followUpDate" }),
    text: isEmpty ? { code: "required" } : checkLength(text, LIMITS.notes),
  }
}

/** The photos that a draft adds to its session. */
export function followUpPhotos(
  { photos, fields: { date } }: FollowUpDraft,
  session: Session,
): Photo[] {
  const setting = {
    ...session,
    formerDate: session.localDate,
    followUpDate: checkDay(date) ? undefined : date,
  }
  return photos
    .filter((photo) => !session.photos.some(({ id }) => id === photo.id))
    .map((photo) => settledPhoto(photo, setting))
}

/** The session with a draft's follow-up and photos. Refuses a draft that breaks a rule. */
export function withFollowUp(session: Session, draft: FollowUpDraft, now: Instant): Session {
  Object.values(followUpProblems(draft, session, dayOf(now))).forEach(refuseIf)
  const { date, text, spot } = draft.fields
  const stored = session.followUps.find(({ id }) => id === draft.id)
  const followUp = {
    id: draft.id,
    localDate: date,
    text,
    spot,
    createdAt: stored?.createdAt ?? now,
  }
  const followUps = stored
    ? session.followUps.map((other) => (other === stored ? followUp : other))
    : [...session.followUps, ...(text.trim() || spot ? [followUp] : [])]
  const photos = [...session.photos, ...followUpPhotos(draft, session)]
  refuseIf(checkFollowUpCount(followUps.length) ?? checkPhotoCount(photos.length))
  return { ...session, followUps, photos }
}

/** One about the whole session is in the history of each of its places. */
export function concernsPlace({ spot }: FollowUp, place: string): boolean {
  return !spot || placesOf(spot.outline, spot).includes(place)
}
