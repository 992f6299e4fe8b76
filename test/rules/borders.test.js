import { canTouchUp } from "app/rules/editor/touch-ups"
import { keyOf } from "app/rules/map/map-key"
import { planDays, sessionForDay } from "app/rules/photos/old-photos"
import { passwordProblems } from "app/rules/settings/password"
import { openQuestions, settleStock } from "app/rules/shelf/counts"

// Each rule with a threshold, at the threshold and just past it.

test.each([
  ["a correction", "15:00", 0],
  ["a correction", "14:59", 1],
  ["an opening", "14:00", 0],
  ["an opening", "13:59", 1],
])("after %s at 15:00:30, a session at %s raises %d questions", (kind, time, questions) => {
  const at = (clock) => Date.parse(`2027-03-01T${clock}Z`)
  const count = {
    id: "c",
    productId: "A",
    at: at("15:00:30"),
    isOpening: kind === "an opening",
    moved: 0,
    offset: 0,
  }
  const session = { performedAt: at(time), usages: [{ productId: "A", taken: 1000 }] }
  expect(openQuestions(settleStock(null, session, [count], {}))).toHaveLength(questions)
})

test("a touch-up can be on its session's day, and has no touch-up of its own", () => {
  const full = { id: "a", treatmentId: "t", localDate: "2027-03-01", touchUpOf: null }
  const next = { ...full, id: "b" }
  expect([canTouchUp(full, next), canTouchUp({ ...full, touchUpOf: "c" }, next)]).toEqual([
    true,
    false,
  ])
})

test.each([
  [90, "2027-03-22", "2027-03-23"],
  [20, "2027-03-11", "2027-03-12"],
  [null, "2027-03-08", "2027-03-09"],
])("every %p days, a session of 1 March takes old photos until %s", (frequency, last, next) => {
  const session = { localDate: "2027-03-01" }
  expect([last, next].map((day) => sessionForDay(day, [session], frequency))).toEqual([
    session,
    undefined,
  ])
})

test("two days of old photos share their session's room", () => {
  const images = ["2027-03-01", "2027-03-02"].flatMap((localDate) =>
    Array.from({ length: 12 }, (_, takenAt) => ({
      uri: `${localDate} ${takenAt}`,
      taken: { localDate, takenAt },
    })),
  )
  const wishes = { treatmentId: "t", frequencyDays: null, choices: {}, staying: {} }
  expect(planDays(images, [], wishes).map(({ kept }) => kept.length)).toEqual([12, 8])
})

test.each([
  [11, "passwordShort"],
  [12, undefined],
  [99, undefined],
  [100, "passwordLong"],
])("a password of %d letters has the problem %p", (length, code) => {
  const password = "x".repeat(length)
  expect(passwordProblems({ password, again: password }).password?.code).toBe(code)
})

test("a point's technique gets a letter from its eighth character", () => {
  const marks = ["1.25 mm", "1.125 mm"].map((technique) => ({
    technique,
    area: null,
    productId: null,
  }))
  expect(keyOf(marks).techniques).toEqual(["1.125 mm"])
})
