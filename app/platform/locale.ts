import { getCalendars, getLocales } from "expo-localization"
import { Platform } from "react-native"
import type { DeviceLocale } from "app/rules/locale"

// Hermes on iOS cannot be told to use the Gregorian calendar, and these locales have their own.
// Their months would not be the diary's, so their dates are spelled in English, as the app is.
const OWN_CALENDAR = /^(th|fa|ps|ckb|lrc|mzn)\b|-(TH|IR|AF|SA)\b/

export function readLocale(): DeviceLocale {
  const [{ languageTag, decimalSeparator }] = getLocales()
  const [{ firstWeekday, uses24hourClock }] = getCalendars()
  return {
    languageTag,
    dateTag: Platform.OS === "ios" && OWN_CALENDAR.test(languageTag) ? "en-GB" : languageTag,
    decimalMark: decimalSeparator === "," ? "," : ".",
    // expo-localization counts from Sunday as 1.
    weekStart: (firstWeekday ?? 2) - 1,
    uses24hourClock: uses24hourClock ?? undefined,
  }
}

export async function readLocalCurrency(): Promise<string> {
  return getLocales()[0].currencyCode ?? "USD"
}
