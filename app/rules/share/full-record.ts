import { LIMITS } from "app/rules/limits"
import type { Problem } from "app/rules/problem"
import type { SessionFilter, SessionSummary, Treatment } from "app/rules/records"

/** What a full record holds, and what it leaves out. */
export interface RecordScope {
  filter: SessionFilter
  /** Newest first, and at most one more than a record can hold. */
  sessions: SessionSummary[]
  /** For a place: the sessions that have no map, and so may have been there. */
  unmappedCount: number
  otherCount: number
  treatments: Map<string, Treatment>
}

export interface RecordOptions {
  withNotes: boolean
  withPhotos: boolean
}

export function checkRecordSize(
  sessions: SessionSummary[],
  withPhotos: boolean,
): Problem | undefined {
  const { sessionsInRecord, photosInRecord } = LIMITS
  if (sessions.length > sessionsInRecord) {
    return { code: "recordTooManySessions", values: { limit: sessionsInRecord } }
  }
  const count = countPhotos(sessions)
  const isOver = withPhotos && count > photosInRecord
  return isOver
    ? { code: "recordTooManyPhotos", values: { count, limit: photosInRecord } }
    : undefined
}

export function countPhotos(sessions: SessionSummary[]): number {
  return sessions.reduce((sum, session) => sum + session.photoCount, 0)
}
