import type { Outline } from "app/rules/map/outlines"
import type { PhotoChange } from "app/rules/photos/photos"
import type { ClockTime, Day, MapPoint, Photo, Spot, Unit } from "app/rules/records"
import type { CountAnswers } from "app/rules/shelf/counts"

// A draft holds what was typed, valid or not. Drafts are stored, so a change here needs an upgrade.

export interface DraftPoint extends Omit<MapPoint, "amount"> {
  amount: string
}

export interface DraftMap {
  baseOutline: Outline
  points: DraftPoint[]
}

export interface UsageLine {
  id: string
  productId: string | null
  unit: Unit | null
  amount: string
  taken: string
  batch: string
}

/** Its tag and date are settled by `settledPhoto`, for whatever session it joins. */
export interface DraftPhoto extends Photo {
  /** Set while its tag is only the one on offer. */
  tagIsGuess?: boolean
}

export interface TreatmentChoice {
  treatmentId: string | null
  /** Of a treatment that Save makes, where none is chosen. */
  treatmentName: string
}

export interface SessionFields extends TreatmentChoice {
  date: Day
  time: ClockTime
  /** It counts only while the form shows that session. */
  touchUpOf: string | null
  technique: string
  notes: string
}

export interface UsageState {
  lines: UsageLine[]
  /** The products whose lines no longer follow the map, each with the map total last seen. */
  typedOver: Record<string, string>
}

export interface SessionDraft extends UsageState {
  kind: "session"
  /** The session's id, chosen up front so that saving twice makes one session. */
  id: string
  isNew: boolean
  fields: SessionFields
  maps: DraftMap[]
  mirror: boolean
  countAnswers: CountAnswers
  /** Those that it adds. */
  photos: DraftPhoto[]
  /** By the id of a saved photo. Null removes it. Whatever else happens to them meanwhile stays. */
  photoEdits: Record<string, PhotoChange | null>
  sourceSketchId: string | null
}

export interface SketchFields {
  treatmentId: string | null
  plannedDate: Day | null
  notes: string
}

export interface SketchDraft {
  kind: "sketch"
  id: string
  isNew: boolean
  fields: SketchFields
  maps: DraftMap[]
  mirror: boolean
}

export interface FollowUpFields {
  date: Day
  text: string
  spot: Spot | null
}

export interface FollowUpDraft {
  kind: "followUp"
  id: string
  isNew: boolean
  sessionId: string
  fields: FollowUpFields
  /** They join the session when the follow-up is saved. */
  photos: DraftPhoto[]
}

export type Draft = SessionDraft | SketchDraft | FollowUpDraft
export type MapDraft = SessionDraft | SketchDraft
export type PhotoDraft = SessionDraft | FollowUpDraft

/** A session that is made with its first photos, and holds nothing else. */
export type PhotoSession = Pick<SessionFields, "treatmentId" | "treatmentName" | "date" | "time">

export interface SessionTarget {
  sessionId: string
  makes?: PhotoSession
}

export type PhotoTarget = { draftKey: string } | SessionTarget

/** Where a photo on its way in belongs. */
export type PhotoDestination = PhotoTarget &
  Pick<DraftPhoto, "tag" | "tagIsGuess" | "view"> & {
    /** An old photo may have been added before. */
    skipsDouble?: boolean
  }

export const targetKey = (target: PhotoTarget): string =>
  "draftKey" in target ? target.draftKey : target.sessionId

/** One key for a new record of each kind, and one for each record being edited. */
export function draftKey(draft: {
  kind: Draft["kind"]
  id?: string
  isNew?: boolean
  sessionId?: string
}): string {
  const own = draft.isNew || !draft.id ? "new" : draft.id
  return [draft.kind, draft.sessionId, own].filter(Boolean).join(":")
}

export const mapsOf = (draft: Draft): DraftMap[] => ("maps" in draft ? draft.maps : [])
export const photosOf = (draft: Draft): DraftPhoto[] => ("photos" in draft ? draft.photos : [])

export function sessionOfDraft(draft: Draft): string | null {
  if (draft.kind === "followUp") return draft.sessionId
  return draft.kind === "session" && !draft.isNew ? draft.id : null
}
