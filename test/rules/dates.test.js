import fc from "fast-check"
import { monthWeeks, shiftMonth } from "app/rules/calendar/month-grid"
import { checkDay, daysBetween, shiftDay } from "app/rules/days"
import { timeInStamp } from "app/rules/photos/photo-dates"
import { sessionClockTime, toSessionTime } from "app/rules/sessions/session-time"

const ZONES = [
  "America/New_York",
  "America/Santiago",
  "Asia/Kathmandu",
  "Australia/Lord_Howe",
  "Pacific/Kiritimati",
]
const DAY_MS = 86_400_000
const utcDay = (days) => new Date(days * DAY_MS).toISOString().slice(0, 10)
const dayNumber = fc.integer({ min: 10_000, max: 25_000 })

describe.each(ZONES)("in %s", (zone) => {
  beforeEach(() => setTimeZone(zone))

  test("days are calendar days, whatever the clocks do", () => {
    fc.assert(
      fc.property(dayNumber, fc.integer({ min: 0, max: 365 }), (start, days) => {
        expect(shiftDay(utcDay(start), days)).toBe(utcDay(start + days))
        expect(daysBetween(utcDay(start), utcDay(start + days))).toBe(days)
      }),
      { seed: 3 },
    )
  })

  test("a session shows the date and time that were typed, in any zone afterwards", () => {
    fc.assert(
      fc.property(
        dayNumber,
        fc.integer({ min: 0, max: 1439 }),
        fc.constantFrom(...ZONES),
        (day, minutes, later) => {
          const time = new Date(minutes * 60_000).toISOString().slice(11, 16)
          setTimeZone(zone)
          const stored = toSessionTime(utcDay(day), time)
          setTimeZone(later)
          expect(sessionClockTime(stored)).toBe(time)
          expect(toSessionTime(utcDay(day), time, stored)).toEqual(stored)
        },
      ),
      { seed: 4, numRuns: 40 },
    )
  })
})

test("a time corrected abroad stays in the zone where the session took place", () => {
  setTimeZone("America/Los_Angeles")
  const stored = toSessionTime("2027-06-10", "23:30")
  setTimeZone("Asia/Tokyo")
  expect(toSessionTime("2027-06-10", "23:45", stored).performedAt).toBe(
    Date.parse("2027-06-11T06:45Z"),
  )
})

test("a date moved across a clock change takes that day's offset", () => {
  setTimeZone("America/New_York")
  expect(
    toSessionTime("2027-07-01", "09:00", toSessionTime("2027-01-01", "09:00")).utcOffsetMinutes,
  ).toBe(-240)
})

test.each(["2027-02-29", "2027-13-01", "0027-03-01", "2027-3-1", ""])("%p is not a date", (day) => {
  expect(checkDay(day)).toEqual({ code: "dateInvalid" })
})

test("a month's weeks start on the locale's first day", () => {
  expect(monthWeeks("2027-03", 1)[0][0]).toBe("2027-03-01")
  expect(monthWeeks("2027-03", 0)[0].slice(0, 2)).toEqual([null, "2027-03-01"])
  expect(monthWeeks("2028-02", 6).flat().filter(Boolean)).toHaveLength(29)
  expect(shiftMonth("2027-01", -1)).toBe("2026-12")
})

test.each([
  [
    { DateTimeOriginal: "2022:08:14 14:12:31", OffsetTimeOriginal: "+03:00" },
    "2022-08-14T11:12:31Z",
    "2022-08-14",
  ],
  [
    { DateTimeOriginal: "2021:04:11 23:47:53", OffsetTimeOriginal: "-05:00" },
    "2021-04-12T04:47:53Z",
    "2021-04-11",
  ],
  [{ DateTimeOriginal: "2011:05:06 09:59:48" }, "2011-05-06T08:59:48Z", "2011-05-06"],
])("EXIF %j gives its instant and its own local date", (exif, instant, localDate) => {
  expect(timeInStamp(Object.values(exif ?? {}).join(""), "2027-03-03")).toEqual({
    takenAt: Date.parse(instant),
    localDate,
  })
})

test.each([
  null,
  {},
  { DateTimeOriginal: "0000:00:00 00:00:00" },
  { DateTimeOriginal: "    :  :     :  :  " },
])("EXIF %j has no capture time", (exif) => {
  expect(timeInStamp(Object.values(exif ?? {}).join(""), "2027-03-03")).toBeUndefined()
})

test("a capture time after tomorrow is ignored", () => {
  const read = (day) => timeInStamp(`${day} 10:00:00`, "2027-03-03")
  expect([read("2027:03:04")?.localDate, read("2027:03:05"), read("2037:03:01")]).toEqual([
    "2027-03-04",
    undefined,
    undefined,
  ])
})
