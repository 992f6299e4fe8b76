import { getCalendars, getLocales } from "expo-localization"
import type { DecimalMark } from "app/rules/amounts"

export interface DeviceLocale {
  languageTag: string
  decimalMark: DecimalMark
  /** Sunday is 0. */
  weekStart: number
  /** Undefined leaves the choice to the language. */
  uses24hourClock?: boolean
}

export function readLocale(): DeviceLocale {
  const [{ languageTag, decimalSeparator }] = getLocales()
  const [{ firstWeekday, uses24hourClock }] = getCalendars()
  return {
    languageTag,
    decimalMark: decimalSeparator === "," ? "," : ".",
    // expo-localization counts from Sunday as 1.
    weekStart: (firstWeekday ?? 2) - 1,
    uses24hourClock: uses24hourClock ?? undefined,
  }
}

export async function readLocalCurrency(): Promise<string> {
  return getLocales()[0].currencyCode ?? "USD"
}
