import { addDays } from "date-fns/addDays"
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays"
import { lightFormat } from "date-fns/lightFormat"
import type { Problem } from "./problem"
import type { ClockTime, Day, Instant } from "./records"

export const MINUTE = 60_000
const DAY = 24 * 60 * MINUTE

/** Minutes east of UTC. */
export type Zone = (instant: Instant) => number

let adoptedZone: Zone | null = null

/** For an engine whose Date has stayed in a zone that the phone left. Null trusts Date again. */
export function adoptZone(zone: Zone | null): void {
  adoptedZone = zone
}

export const utcOffsetAt: Zone = (instant) =>
  adoptedZone ? adoptedZone(instant) : 0 - new Date(instant).getTimezoneOffset()

const wallClock = (instant: Instant) =>
  new Date(instant + utcOffsetAt(instant) * MINUTE).toISOString()

export function dayOf(instant: Instant): Day {
  return wallClock(instant).slice(0, 10)
}

export function clockTimeOf(instant: Instant): ClockTime {
  return wallClock(instant).slice(11, 16)
}

/** On this device's clock. A skipped time is moved on, and a repeated one is its first. */
export function instantOf(day: Day, time: ClockTime = "12:00"): Instant {
  const asUtc = Date.parse(`${day}T${time}:00Z`)
  const readings = [asUtc - DAY, asUtc + DAY].map((near) => asUtc - utcOffsetAt(near) * MINUTE)
  return readings.find((at) => at + utcOffsetAt(at) * MINUTE === asUtc) ?? readings[0]
}

/** A day as date-fns counts it, and back. Noon, because every day has one in every zone. */
export function toCalendarDate(day: Day): Date {
  const [year, month, date] = day.split("-").map(Number)
  return new Date(year, month - 1, date, 12)
}

export function fromCalendarDate(date: Date): Day {
  return lightFormat(date, "yyyy-MM-dd")
}

export function shiftDay(day: Day, days: number): Day {
  return fromCalendarDate(addDays(toCalendarDate(day), days))
}

export function daysBetween(earlier: Day, later: Day): number {
  return differenceInCalendarDays(toCalendarDate(later), toCalendarDate(earlier))
}

/** "2027-03" */
export function monthOf(day: Day): string {
  return day.slice(0, 7)
}

export function checkDay(day: string): Problem | undefined {
  const real = /^(19|2\d)\d\d-\d\d-\d\d$/.test(day) && shiftDay(day, 0) === day
  return real ? undefined : { code: "dateInvalid" }
}

export function checkClockTime(time: string): Problem | undefined {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(time) ? undefined : { code: "timeInvalid" }
}
