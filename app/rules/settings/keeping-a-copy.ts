import { dayOf, daysBetween } from "app/rules/days"
import type { Day, Instant } from "app/rules/records"

export const SESSIONS_AT_RISK = 5
const DAYS_AT_RISK = 14
export const DAYS_OF_QUIET = 30

/** `unexported` holds when each session first changed since an export, oldest first. */
export function asksForExport(unexported: Instant[], quietUntil: Day | null, today: Day): boolean {
  if (!unexported.length || (quietUntil && today < quietUntil)) return false
  const waited = daysBetween(dayOf(unexported[0]), today)
  return unexported.length >= SESSIONS_AT_RISK || waited >= DAYS_AT_RISK
}
