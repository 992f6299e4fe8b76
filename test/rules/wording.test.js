import { describeError } from "app/i18n/describe"
import * as common from "app/i18n/en/common"
import * as diary from "app/i18n/en/diary"
import * as insights from "app/i18n/en/insights"
import * as planner from "app/i18n/en/planner"
import * as problems from "app/i18n/en/problems"
import * as safety from "app/i18n/en/safety"
import { forgetLocale, formatAmount, formatClockTime, formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { colours, markColours } from "app/theme/tokens"
import { phone } from "test/support/phone"

const leaves = (tree) =>
  Object.values(tree).flatMap((value) => (typeof value === "string" ? value : leaves(value)))
const texts = leaves([common, diary, insights, planner, problems, safety])

test("no string suggests a dose, advises or judges", () => {
  expect(texts.length).toBeGreaterThan(300)
  const advice =
    /\b(dos(e|es|age|ing)|recommend\w*|should|typical\w*|usual\w*|suggest\w*|ideal\w*|too (often|soon|much|late)|well done|e\.g)\b|\d ?(ml|units?|vials?|g|mm)\b/i
  expect(texts.filter((text) => advice.test(text))).toEqual([])
})

test("a name that looks like a placeholder stays text", () => {
  expect(t("usage.leftOut", { name: "%{amount} $& _#$#_", amount: "1 ml" })).toBe(
    "%{amount} $& _#$#_ is left out. Map total: 1 ml",
  )
})

test("dates, times and amounts are spelled as the phone's locale does", () => {
  expect([formatDay("2027-03-31"), formatClockTime("21:05"), formatAmount(1250, "ml")]).toEqual([
    "Mar 31, 2027",
    "21:05",
    "1.25 ml",
  ])
  phone.locale = { languageTag: "de-DE", decimalSeparator: "," }
  forgetLocale()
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
  const luminance = (hex) =>
    [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
      const channel = parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16) / 255
      return (
        sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
      )
    }, 0.05)
  const pairs = [
    ...Object.values(markColours).map((ink) => [ink, colours.card]),
    ...["action", "error", "quietText"].flatMap((ink) =>
      ["page", "errorTint"].map((ground) => [colours[ink], colours[ground]]),
    ),
    [colours.actionOnTint, colours.actionTint],
  ]
  expect(pairs.filter(([ink, ground]) => luminance(ground) / luminance(ink) < 4.5)).toEqual([])
})
