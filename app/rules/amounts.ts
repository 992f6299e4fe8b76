import { LIMITS } from "./limits"
import type { Checked, ProblemCode } from "./problem"
import type { Thousandths } from "./records"
import { inLatinDigits } from "./text"

export type DecimalMark = "." | ","

const GROUPED = /^[1-9]\d{0,2}(?:( \d{3})+|( \d{2})+ \d{3})$/

/** Splits at the decimal mark. A mark that repeats, or precedes the other kind, groups digits. */
function splitNumber(text: string): { whole: string; mark?: string; fraction: string } {
  const [, whole, mark, fraction] = /^(.*)([.,٫])(\d*)$/.exec(text) ?? []
  return mark && !whole.includes(mark) ? { whole, mark, fraction } : { whole: text, fraction: "" }
}

/** Reads an amount as people type it, in any locale. */
export function parseAmount(
  typed: string,
  localeMark: DecimalMark,
  { allowZero = false } = {},
): Checked<Thousandths> {
  const refuse = (code: ProblemCode, values?: Record<string, string | number>) => ({
    problem: { code, values },
  })
  const text = inLatinDigits(typed)
    .replace(/[²³¹⁰-₟]/g, "?")
    .normalize("NFKC")
    .replace(/[\u061c\u200b-\u200f]/g, "")

    .trim()
  if (!text) return refuse("required")
  if (/^[-−–]\s*[\d.,٫]/.test(text)) return refuse("amountNegative")

  const { whole, mark, fraction } = splitNumber(text)
  const groupMarks = new Set(whole.match(/\D/g))
  const spaced = whole.replace(/[.,'’٬\s]/g, " ")
  const wellFormed = groupMarks.size ? groupMarks.size === 1 && GROUPED.test(spaced) : true
  if (!wellFormed || !/\d/.test(text)) return refuse("amountNotANumber")

  const decimals = fraction.replace(/0+$/, "")
  const mayGroup = mark !== localeMark && mark !== "٫"
  if (mayGroup && /^[1-9]\d{0,2}$/.test(whole) && fraction.length === 3) {
    const small = decimals ? whole + localeMark + decimals : whole
    return refuse("amountAmbiguous", { small, large: whole + fraction })
  }
  if (decimals.length > 3) return refuse("amountTooPrecise")

  const value = Number(spaced.replace(/ /g, "")) * 1000 + Number(decimals.padEnd(3, "0"))
  if (value > LIMITS.amount * 1000) return refuse("amountTooLarge", { limit: LIMITS.amount })
  if (value === 0 && !allowZero) return refuse("amountZero")
  return { value }
}

/** As parseAmount, but an empty field is null. */
export function parseOptionalAmount(
  ...[typed, ...rest]: Parameters<typeof parseAmount>
): Checked<Thousandths | null> {
  return typed.trim() ? parseAmount(typed, ...rest) : { value: null }
}

/** Writes an amount without grouping, so that parseAmount reads it back unchanged. */
export function amountText(value: Thousandths, localeMark: DecimalMark): string {
  const digits = String(Math.abs(value)).padStart(4, "0")
  const decimals = digits.slice(-3).replace(/0+$/, "")
  return (value < 0 ? "−" : "") + digits.slice(0, -3) + (decimals && localeMark + decimals)
}
