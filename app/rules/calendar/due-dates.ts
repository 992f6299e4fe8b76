import { compareText } from "app/rules/collections"
import { instantOf, shiftDay } from "app/rules/days"
import type { Day, Instant, Treatment } from "app/rules/records"

export interface TreatmentStatus extends Treatment {
  /** Of its latest full session, since a touch-up moves no due date. Null if it has no session. */
  lastSessionDate: Day | null
}

export interface DueItem {
  treatment: TreatmentStatus
  day: Day
}

export interface WantedReminder {
  treatmentId: string
  day: Day
  fireAt: Instant
}

/** Null for a treatment that is archived or not tracked. */
export function nextDueDate(treatment: TreatmentStatus): Day | null {
  if (treatment.archived || !treatment.tracked || !treatment.frequencyDays) return null
  return shiftDay(treatment.lastSessionDate ?? treatment.anchorDate, treatment.frequencyDays)
}

/** The earliest first. */
export function dueItems(treatments: TreatmentStatus[]): DueItem[] {
  return treatments
    .flatMap((treatment) => {
      const day = nextDueDate(treatment)
      return day ? { treatment, day } : []
    })
    .sort((a, b) => compareText(a.day, b.day))
}

export function isOverdue(dueDate: Day, today: Day): boolean {
  return today > dueDate
}

/** One for each treatment, on this device's clock. A time that has passed wants none. */
export function wantedReminders(treatments: TreatmentStatus[], now: Instant): WantedReminder[] {
  return dueItems(treatments).flatMap(({ treatment, day }) => {
    const fireAt = instantOf(day, treatment.reminderTime)
    return treatment.reminderOn && fireAt > now ? { treatmentId: treatment.id, day, fireAt } : []
  })
}
