import { Platform } from "react-native"
import { describeError } from "app/i18n/describe"
import * as common from "app/i18n/en/common"
import * as diary from "app/i18n/en/diary"
import * as insights from "app/i18n/en/insights"
import * as maps from "app/i18n/en/maps"
import * as photos from "app/i18n/en/photos"
import * as planner from "app/i18n/en/planner"
import * as problems from "app/i18n/en/problems"
import * as safety from "app/i18n/en/safety"
import * as sharing from "app/i18n/en/sharing"
import { formatAmount, formatClockTime, formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { followDevice } from "app/models/stores/app-store"
import { contrast, visibleOn } from "app/rules/colours"
import { colours, markColours } from "app/theme/tokens"
import { phone } from "test/support/phone"

const leaves = (tree) =>
  Object.values(tree).flatMap((value) => (typeof value === "string" ? value : leaves(value)))
const texts = leaves([common, diary, insights, maps, photos, planner, problems, safety, sharing])

test("no string suggests a dose, advises or judges", () => {
  expect(texts.length).toBeGreaterThan(300)
  const advice =
    /\b(dos(e|es|age|ing)|recommend\w*|should|typical\w*|usual\w*|suggest\w*|ideal\w*|too (often|soon|much|late)|well done|e\.g)\b|\d ?(ml|units?|vials?|g|mm)\b/i
  expect(texts.filter((text) => advice.test(text))).toEqual(["Suggest a password"])
})

test("a name that looks like a placeholder stays text", () => {
  expect(t("problem.imageTooLarge", { name: "%{limit} $& _#$#_", limit: 1 })).toBe(
    "“%{limit} $& _#$#_” is larger than 1 MB.",
  )
})

test("dates, times and amounts are spelled as the phone's locale does", () => {
  expect([formatDay("2027-03-31"), formatClockTime("21:05"), formatAmount(1250, "ml")]).toEqual([
    "Mar 31, 2027",
    "21:05",
    "1.25 ml",
  ])
  phone.locale = { languageTag: "de-DE", decimalSeparator: "," }
  followDevice()
  expect([
    formatDay("2027-03-31"),
    formatAmount(-1250, "units"),
    formatAmount(1000, "vials"),
  ]).toEqual(["31. März 2027", "−1,25 units", "1 vial"])
})

test.each([
  "Error code 13: database or disk is full",
  "write failed: ENOSPC (No space left on device)",
  "You can’t save the file because the volume is out of space.",
  "The operation would exceed its storage quota.",
])("%p is told as a full disk, without the query that met it", (message) => {
  expect(
    describeError(new Error("Failed query: private notes", { cause: new Error(message) })),
  ).toBe(t("error.diskFull"))
})

test("text has a contrast of 4.5 on each ground that it is used on", () => {
  const pairs = [
    ...Object.values(markColours).map((ink) => [ink, colours.card]),
    ...["action", "error", "quietText"].flatMap((ink) =>
      ["page", "errorTint"].map((ground) => [colours[ink], colours[ground]]),
    ),
    [colours.actionOnTint, colours.actionTint],
  ]
  expect(pairs.filter(([ink, ground]) => contrast(ink, ground) < 4.5)).toEqual([])
})

test("a pale custom colour is darkened until it shows, and any other is left alone", () => {
  expect(contrast("#000000", "#FFFFFF")).toBeCloseTo(21)
  for (const pale of ["#FFFFFF", "#ffffcc", "#00ff00"])
    expect(contrast(visibleOn(colours.card, pale), colours.card)).toBeGreaterThanOrEqual(3)
  expect(visibleOn(colours.card, markColours.teal)).toBe(markColours.teal)
})

test("no library's own words reach the user", () => {
  expect(describeError(new TypeError("undefined is not an object (/data/5f3a.jpg)"))).toBe(
    "That did not work. Try again.",
  )
})

test.each(["th-TH", "fa-IR", "en-TH"])(
  "iOS never hands %s, with its own calendar, to Hermes",
  (languageTag) => {
    phone.locale = { languageTag, decimalSeparator: "." }
    followDevice()
    const asked = jest.spyOn(Intl, "DateTimeFormat")
    formatDay("2027-03-31")
    expect(asked.mock.lastCall).toMatchObject([
      Platform.OS === "ios" ? "en-GB" : languageTag,
      { calendar: "gregory" },
    ])
    asked.mockRestore()
  },
)
