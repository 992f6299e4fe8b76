import type { Sql } from "app/db/database"
import { listDrafts } from "app/db/drafts"
import { listMonthMarks, listSessionsOn, type SessionSummary } from "app/db/session-list"
import { listTreatments } from "app/db/treatments"
import { byId } from "app/rules/collections"
import type { Draft } from "app/rules/drafts"
import { type DueItem, dueItems, type TreatmentStatus } from "app/rules/due-dates"
import type { Day } from "app/rules/records"

export interface CalendarPage {
  month: string
  day: Day
  treatments: Map<string, TreatmentStatus>
  due: DueItem[]
  marks: { localDate: Day; treatmentId: string }[]
  sessions: SessionSummary[]
  drafts: Draft[]
}

/** All that start-up reads. None of it grows with the diary. */
export async function readCalendarPage(sql: Sql, month: string, day: Day): Promise<CalendarPage> {
  const [treatments, marks, sessions, drafts] = await Promise.all([
    listTreatments(sql),
    listMonthMarks(sql, month),
    listSessionsOn(sql, day),
    listDrafts(sql),
  ])
  return {
    month,
    day,
    treatments: byId(treatments),
    due: dueItems(treatments),
    marks,
    sessions,
    drafts,
  }
}
