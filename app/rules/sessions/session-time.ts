import { checkDay, instantOf, MINUTE, shiftDay, utcOffsetAt } from "app/rules/days"
import type { Problem } from "app/rules/problem"
import type { ClockTime, Day, SessionTime } from "app/rules/records"

/** The time that the clock showed where the session took place. */
export function sessionClockTime(time: Omit<SessionTime, "localDate">): ClockTime {
  return new Date(time.performedAt + time.utcOffsetMinutes * MINUTE).toISOString().slice(11, 16)
}

/** A session edited in another time zone stays in the zone where it took place. */
export function toSessionTime(day: Day, time: ClockTime, stored?: SessionTime): SessionTime {
  const unchanged = stored?.localDate === day && sessionClockTime(stored) === time
  const travelled = stored && utcOffsetAt(stored.performedAt) !== stored.utcOffsetMinutes
  const utcOffsetMinutes =
    unchanged || travelled ? stored.utcOffsetMinutes : utcOffsetAt(instantOf(day, time))
  const performedAt = unchanged
    ? stored.performedAt
    : Date.parse(`${day}T${time}:00Z`) - utcOffsetMinutes * MINUTE
  return { performedAt, localDate: day, utcOffsetMinutes }
}

export function canLogOn(day: Day, today: Day): boolean {
  return day <= shiftDay(today, 1)
}

/** A date that is already stored stays valid, wherever the phone is now. */
export function checkSessionDay(day: Day, today: Day, storedDay?: Day): Problem | undefined {
  const allowed = day === storedDay || canLogOn(day, today)
  return checkDay(day) ?? (allowed ? undefined : { code: "sessionInFuture" })
}
