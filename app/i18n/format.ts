import { type DeviceLocale, readLocale } from "app/platform/locale"
import { amountText } from "app/rules/amounts"
import type { ClockTime, Day, Thousandths, Unit } from "app/rules/records"
import { t } from "./i18n"

const STYLES = {
  day: { year: "numeric", month: "short", day: "numeric" },
  fullDay: { weekday: "long", year: "numeric", month: "long", day: "numeric" },
  dayInYear: { weekday: "short", month: "short", day: "numeric" },
  month: { year: "numeric", month: "long" },
  weekday: { weekday: "short" },
  time: { hour: "numeric", minute: "2-digit" },
} satisfies Record<string, Intl.DateTimeFormatOptions>

type Style = keyof typeof STYLES

let locale: DeviceLocale | undefined
let formatters: Partial<Record<Style, Intl.DateTimeFormat>> = {}

export function deviceLocale(): DeviceLocale {
  return (locale ??= readLocale())
}

/** Android can change its locale without restarting the app. */
export function forgetLocale(): void {
  locale = undefined
  formatters = {}
}

// Stored days and times are already local, so they are spelled as if in UTC.
function spell(style: Style, day: Day, time: ClockTime = "12:00"): string {
  const { languageTag, uses24hourClock } = deviceLocale()
  const formatter = (formatters[style] ??= new Intl.DateTimeFormat(languageTag, {
    ...STYLES[style],
    ...(uses24hourClock !== undefined && { hourCycle: uses24hourClock ? "h23" : "h12" }),
    calendar: "gregory",
    timeZone: "UTC",
  }))
  return formatter.format(Date.parse(`${day}T${time}:00Z`))
}

export function formatDay(day: Day, style: Exclude<Style, "time"> = "day"): string {
  return spell(style, day)
}

export function formatMonth(month: string): string {
  return spell("month", `${month}-01`)
}

export function formatClockTime(time: ClockTime): string {
  return spell("time", "2000-01-01", time)
}

export function formatAmount(amount: Thousandths, unit: Unit | null): string {
  const number = amountText(amount, deviceLocale().decimalMark)
  return unit ? `${number} ${t(`unitOf.${unit}`, { count: amount / 1000 })}` : number
}

/** Joins what is present with a middle dot. */
export function dotted(...parts: (string | number | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ")
}
