import { amountText } from "app/rules/amounts"
import type { DeviceLocale } from "app/rules/locale"
import type { ClockTime, Day, Product, Thousandths, Unit } from "app/rules/records"
import { type DateReader, dateReader, type DateShape } from "app/rules/sessions/search-dates"
import { isolated } from "./bidi"
import { t } from "./i18n"

const STYLES = {
  day: { year: "numeric", month: "short", day: "numeric" },
  fullDay: { weekday: "long", year: "numeric", month: "long", day: "numeric" },
  dayInYear: { weekday: "short", month: "short", day: "numeric" },
  dayInMonth: { month: "short", day: "numeric" },
  monthName: { month: "long" },
  shortMonthName: { month: "short" },
  month: { year: "numeric", month: "long" },
  weekday: { weekday: "short" },
  time: { hour: "numeric", minute: "2-digit" },
} satisfies Record<string, Intl.DateTimeFormatOptions>

type Style = keyof typeof STYLES

let readLocale: () => DeviceLocale
let locale: DeviceLocale | undefined
let formatters: Partial<Record<Style, Intl.DateTimeFormat>> = {}

let readDate: DateReader | undefined

export function deviceLocale(): DeviceLocale {
  return (locale ??= readLocale())
}

/** At start, and on each return, since Android can change its locale meanwhile. Read on first use. */
export function adoptLocale(read: () => DeviceLocale): void {
  readLocale = read
  locale = readDate = undefined
  formatters = {}
}

// Stored days and times are already local, so they are spelled as if in UTC.
function formatterOf(style: Style): Intl.DateTimeFormat {
  const { dateTag, uses24hourClock } = deviceLocale()
  return (formatters[style] ??= new Intl.DateTimeFormat(dateTag, {
    ...STYLES[style],
    ...(uses24hourClock !== undefined && { hourCycle: uses24hourClock ? "h23" : "h12" }),
    calendar: "gregory",
    timeZone: "UTC",
  }))
}

function spell(style: Style, day: Day, time: ClockTime = "12:00"): string {
  return formatterOf(style).format(Date.parse(`${day}T${time}:00Z`))
}

export function formatDay(day: Day, style: Exclude<Style, "time"> = "day"): string {
  return spell(style, day)
}

export function formatMonth(month: string): string {
  return spell("month", `${month}-01`)
}

/** With its weekday in this year, and with its year in any other. */
export function formatNearDay(day: Day, today: Day): string {
  return spell(day.slice(0, 4) === today.slice(0, 4) ? "dayInYear" : "day", day)
}

/** The first days of a year's months fall on every weekday. */
function shapeOf(style: Style): DateShape {
  const dates = Array.from({ length: 12 }, (_, month) =>
    formatterOf(style).formatToParts(Date.UTC(2001, month)),
  )
  return dates[0].map(({ type }, index) => ({
    type,
    spellings: dates.map((parts) => parts[index]?.value ?? ""),
  }))
}

/** Reads back any date that the app prints. */
export function localDateReader(): DateReader {
  const styles = (Object.keys(STYLES) as Style[]).filter((style) => "month" in STYLES[style])
  return (readDate ??= dateReader(styles.map(shapeOf)))
}

export function formatClockTime(time: ClockTime): string {
  return spell("time", "2000-01-01", time)
}

export function formatAmount(amount: Thousandths, unit: Unit | null): string {
  const number = amountText(amount, deviceLocale().decimalMark)
  return unit ? `${number} ${t(`unitOf.${unit}`, { count: amount / 1000 })}` : number
}

export function formatStock({ counted, quantity, unit }: Product): string {
  return counted ? formatAmount(quantity, unit) : t("shelf.notCounted")
}

/** "+2 ml", "−2 ml" */
export function formatChange(delta: Thousandths, unit: Unit): string {
  return (delta < 0 ? "−" : "+") + formatAmount(Math.abs(delta), unit)
}

/** Joins what is present with a middle dot. */
export function dotted(...parts: (string | number | false | null | undefined)[]): string {
  return parts
    .filter(Boolean)
    .map((part) => isolated(String(part)))
    .join(" · ")
}
