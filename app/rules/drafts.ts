import type {
  ClockTime,
  Day,
  Instant,
  MapPoint,
  Outline,
  Photo,
  ProductUnit,
  Unit,
} from "./records"

// A draft holds what was typed, valid or not. Drafts are stored, so these shapes are format.

export interface DraftPoint extends Omit<MapPoint, "amount"> {
  amount: string
}

export interface DraftMap {
  baseOutline: Outline
  points: DraftPoint[]
}

export interface DraftLine {
  id: string
  productId: string | null
  unit: Unit | null
  amount: string
  taken: string
  batch: string
  /** A "map" line exists for a map total. A "blank" one was added by hand and has no amount yet. */
  source: "map" | "blank" | "typed"
}

export interface DraftPhoto extends Omit<Photo, "takenAt" | "localDate"> {
  /** Both are null while the photo follows its session's date. */
  takenAt: Instant | null
  localDate: Day | null
}

export interface SessionFields {
  treatmentId: string | null
  date: Day
  time: ClockTime
  notes: string
}

export interface SessionDraft {
  kind: "session"
  /** The session's id, chosen up front so that saving twice makes one session. */
  id: string
  isNew: boolean
  fields: SessionFields
  maps: DraftMap[]
  lines: DraftLine[]
  removedLines: ProductUnit[]
  photos: DraftPhoto[]
  /** The stored photos that this draft has seen. Any other was added in the meantime. */
  seenPhotoIds: string[]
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
}

export type Draft = SessionDraft | SketchDraft

/** One key for a new record of each kind, and one for each record being edited. */
export function draftKey(
  draft: Pick<Draft, "kind"> & Partial<Pick<Draft, "id" | "isNew">>,
): string {
  return `${draft.kind}:${draft.isNew || !draft.id ? "new" : draft.id}`
}
