import { addDays } from "date-fns/addDays"
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays"
import { lightFormat } from "date-fns/lightFormat"
import type { Problem } from "./problem"
import type { ClockTime, Day } from "./records"

export function dayOf(moment: Date | number): Day {
  return lightFormat(moment, "yyyy-MM-dd")
}

export function clockTimeOf(moment: Date | number): ClockTime {
  return lightFormat(moment, "HH:mm")
}

/** The moment on this device's clock. Noon is the default because every day has one. */
export function localMoment(day: Day, time: ClockTime = "12:00"): Date {
  const [year, month, date] = day.split("-").map(Number)
  const [hours, minutes] = time.split(":").map(Number)
  return new Date(year, month - 1, date, hours, minutes)
}

export function shiftDay(day: Day, days: number): Day {
  return dayOf(addDays(localMoment(day), days))
}

export function daysBetween(earlier: Day, later: Day): number {
  return differenceInCalendarDays(localMoment(later), localMoment(earlier))
}

/** "2027-03" */
export function monthOf(day: Day): string {
  return day.slice(0, 7)
}

export function checkDay(day: string): Problem | undefined {
  const real = /^(19|2\d)\d\d-\d\d-\d\d$/.test(day) && dayOf(localMoment(day)) === day
  return real ? undefined : { code: "dateInvalid" }
}

export function checkClockTime(time: string): Problem | undefined {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(time) ? undefined : { code: "timeInvalid" }
}
