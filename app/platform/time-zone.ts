import { getCalendars } from "expo-localization"
import { MINUTE, type Zone } from "app/rules/days"

const FIELDS = ["year", "month", "day", "hour", "minute"] as const

function zoneNamed(timeZone: string | undefined): Zone {
  const clock = new Intl.DateTimeFormat("en-US", {
    ...Object.fromEntries(FIELDS.map((field) => [field, "numeric"])),
    hourCycle: "h23",
    timeZone,
  })
  return (instant) => {
    const parts = clock.formatToParts(instant)
    const [year, month, day, hour, minute] = FIELDS.map((field) =>
      Number(parts.find(({ type }) => type === field)?.value),
    )
    return Date.UTC(year, month - 1, day, hour % 24, minute) / MINUTE - Math.floor(instant / MINUTE)
  }
}

let zoneAtStart: string | null | undefined
let hasTravelled = false

/**
 * Hermes's Date keeps the zone that it started in, and the system's own formatter does not.
 * Null while Date can be trusted.
 */
export function readTrueZone(): Zone | null {
  const [{ timeZone }] = getCalendars()
  zoneAtStart ??= timeZone
  hasTravelled ||= timeZone !== zoneAtStart
  if (!hasTravelled) return null
  try {
    return zoneNamed(timeZone ?? undefined)
  } catch {
    // Hermes on iOS refuses a few of the system's names, but still takes that zone as its default.
    return zoneNamed(undefined)
  }
}
