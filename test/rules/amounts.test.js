import fc from "fast-check"
import { describeProblem } from "app/i18n/describe"
import { amountText, parseAmount } from "app/rules/amounts"
import { parseFrequency } from "app/rules/calendar/treatment-form"

describe.each([".", ","])("where the decimal mark is %s", (mark) => {
  test.each([
    ...["0.5", "0,5", ".5", ",5", " 0.50 ", "٠٫٥", "۰٫۵", "０．５", "०.५", "\u200f0.5"].map(
      (typed) => [typed, 500],
    ),
    ["0,125", 125],
    ["0.125", 125],
    ["١٫٢٥٠", 1250],
    ...["1,250.5", "1.250,5", "1 250,5", "1\u202f250,5", "1'250.5"].map((typed) => [
      typed,
      1_250_500,
    ]),
    ["1250,125", 1_250_125],
    ["1 250", 1_250_000],
    ["1,00,000", 100_000_000],
    ["1,000,000", 1_000_000_000],
    ["2.", 2000],
    ["1.2500", 1250],
  ])("%s is %i thousandths", (typed, value) => {
    expect(parseAmount(typed, mark)).toEqual({ value })
  })

  test.each([
    ["0", "amountZero"],
    ["0,000", "amountZero"],
    ["-1", "amountNegative"],
    ["−0.5", "amountNegative"],
    ...["abc", "1e3", "1.2.3", "1 2", ".", "1,2.5", "2 ml", "½", "2²", "0x10", "1.000,000.5"].map(
      (typed) => [typed, "amountNotANumber"],
    ),
    ["0.0004", "amountTooPrecise"],
    ["1000000.001", "amountTooLarge"],
    ["9".repeat(400), "amountTooLarge"],
    [" ", "required"],
  ])("%s is refused as %s", (typed, code) => {
    expect(parseAmount(typed, mark).problem.code).toBe(code)
  })

  test("zero is a valid quantity, threshold or price", () => {
    expect(parseAmount("0", mark, { allowZero: true })).toEqual({ value: 0 })
  })

  test("every amount is read back as it was written", () => {
    const amount = fc.oneof(fc.integer({ min: 1, max: 1e9 }), fc.integer({ min: 1, max: 1e6 }))
    fc.assert(
      fc.property(amount, (value) => parseAmount(amountText(value, mark), mark).value === value),
      { seed: 1, numRuns: 2000 },
    )
  })

  test("any text gives a whole number in range, or a problem", () => {
    const typed = fc.stringOf(fc.constantFrom(..."0123456789.,' -e٫٥"), { maxLength: 10 })
    fc.assert(
      fc.property(typed, (text) => {
        const { value, problem } = parseAmount(text, mark)
        return !!problem || (Number.isInteger(value) && value > 0 && value <= 1e9)
      }),
      { seed: 2, numRuns: 5000 },
    )
  })
})

test("three decimals after the locale's own mark are decimals", () => {
  expect(parseAmount("1.250", ".")).toEqual({ value: 1250 })
  expect(parseAmount("1,250", ",")).toEqual({ value: 1250 })
})

test("three digits after the other mark ask what is meant", () => {
  expect(describeProblem(parseAmount("1,250", ".").problem)).toContain("1.25 or 1250")
  expect(describeProblem(parseAmount("1.250", ",").problem)).toContain("1,25 or 1250")
})

test.each([
  ["1", 1],
  [" 365 ", 365],
  ["٢٨", 28],
  ...["0", "366", "1.5", "1.000", "", "x", "-7"].map((typed) => [typed, undefined]),
])("a frequency typed as %p is %p", (typed, days) => {
  expect(parseFrequency(typed).value).toBe(days)
})
