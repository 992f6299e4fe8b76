import { addMonths } from "date-fns/addMonths"
import { getDaysInMonth } from "date-fns/getDaysInMonth"
import { fromCalendarDate, monthOf, toCalendarDate } from "app/rules/days"
import type { Day } from "app/rules/records"

export function shiftMonth(month: string, months: number): string {
  return monthOf(fromCalendarDate(addMonths(toCalendarDate(`${month}-01`), months)))
}

/** The month's weeks, each of seven cells. Cells outside the month are null. */
export function monthWeeks(month: string, weekStart: number): (Day | null)[][] {
  const first = toCalendarDate(`${month}-01`)
  const lead = (first.getDay() - weekStart + 7) % 7
  const length = getDaysInMonth(first)
  return Array.from({ length: Math.ceil((lead + length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_cell, weekday) => {
      const date = week * 7 + weekday - lead + 1
      return date >= 1 && date <= length ? `${month}-${String(date).padStart(2, "0")}` : null
    }),
  )
}
