import type { Sql } from "app/db/database"
import { listDrafts } from "app/db/drafts"
import { readFact } from "app/db/facts"
import {
  type DayFollowUp,
  listFollowUpsOn,
  listMonthMarks,
  listSessionPage,
  listSessionsOn,
} from "app/db/session-list"
import { listTreatments } from "app/db/treatments"
import { listUnexported } from "app/db/unexported"
import { type DueItem, dueItems, type TreatmentStatus } from "app/rules/calendar/due-dates"
import { byId } from "app/rules/collections"
import type { Draft } from "app/rules/editor/drafts"
import type { Day, Instant, SessionSummary } from "app/rules/records"
import { SESSIONS_AT_RISK } from "app/rules/settings/keeping-a-copy"

export interface CalendarPage {
  month: string
  day: Day
  treatments: Map<string, TreatmentStatus>
  due: DueItem[]
  marks: { localDate: Day; treatmentId: string }[]
  sessions: SessionSummary[]
  followUps: DayFollowUp[]
  /** On or before the day. */
  latest: SessionSummary | undefined
  drafts: Draft[]
  unexported: Instant[]
  quietUntil: Day | null
}

/** All that start-up reads. None of it grows with the diary. */
export async function readCalendarPage(sql: Sql, month: string, day: Day): Promise<CalendarPage> {
  const [treatments, marks, sessions, followUps, [latest], drafts, unexported, quietUntil] =
    await Promise.all([
      listTreatments(sql),
      listMonthMarks(sql, month),
      listSessionsOn(sql, day),
      listFollowUpsOn(sql, day),
      listSessionPage(sql, { upTo: day }, 1),
      listDrafts(sql),
      listUnexported(sql, SESSIONS_AT_RISK),
      readFact(sql, "quietUntil"),
    ])
  return {
    month,
    day,
    treatments: byId(treatments),
    due: dueItems(treatments),
    marks,
    sessions,
    followUps,
    latest,
    drafts,
    unexported,
    quietUntil,
  }
}
