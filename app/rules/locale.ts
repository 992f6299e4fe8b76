import type { DecimalMark } from "./amounts"

export interface DeviceLocale {
  languageTag: string
  /** The language that dates are spelled in. */
  dateTag: string
  decimalMark: DecimalMark
  /** Sunday is 0. */
  weekStart: number
  /** Undefined leaves the choice to the language. */
  uses24hourClock?: boolean
}
