import { LIMITS } from "./limits"
import type { Problem } from "./problem"
import type { SessionSummary } from "./records"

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
