import type { Sql } from "app/db/database"
import { readMaps } from "app/db/maps"
import { findPreviousSession } from "app/db/session-list"
import { checkClockTime, checkDay, dayOf } from "app/rules/days"
import type { Draft } from "app/rules/drafts"
import type { Day, MapPoint, Outline, Session } from "app/rules/records"
import { toSessionTime } from "app/rules/session-time"

type Moment = Parameters<typeof findPreviousSession>[2]

/** Where a draft stands among its treatment's sessions. A sketch stands after all that are past. */
export function momentOf(draft: Draft, stored: Session | null): Moment | null {
  const { treatmentId } = draft.fields
  const { date, time } =
    draft.kind === "session"
      ? draft.fields
      : { date: draft.fields.plannedDate ?? dayOf(Date.now()), time: "23:59" }
  if (!treatmentId || checkDay(date) || checkClockTime(time)) return null
  const createdAt = stored?.createdAt ?? Number.MAX_SAFE_INTEGER
  return { id: draft.id, treatmentId, createdAt, ...toSessionTime(date, time, stored ?? undefined) }
}

export async function readPreviousPoints(
  sql: Sql,
  outline: Outline,
  moment: Moment | null,
): Promise<{ outline: Outline; date: Day; points: MapPoint[] } | null> {
  const previous = moment && (await findPreviousSession(sql, outline, moment))
  if (!previous) return null
  const maps = (await readMaps(sql, "sessionId", [previous.id])).get(previous.id)!
  const { points } = maps.find((map) => map.baseOutline === outline)!
  return { outline, date: previous.localDate, points }
}
