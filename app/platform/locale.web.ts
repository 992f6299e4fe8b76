import type * as Phone from "./locale"

type WithWeek = Intl.Locale & { getWeekInfo?(): { firstDay: number } }

// expo-localization gives a browser neither the week's first day nor a currency.
export const readLocale: typeof Phone.readLocale = () => {
  const languageTag = navigator.language.split("@")[0]
  const locale: WithWeek = new Intl.Locale(languageTag)
  return {
    languageTag,
    dateTag: languageTag,
    decimalMark: (1.5).toLocaleString(languageTag).includes(",") ? "," : ".",
    weekStart: (locale.getWeekInfo?.().firstDay ?? 1) % 7,
  }
}

export const readLocalCurrency: typeof Phone.readLocalCurrency = async () => {
  const currencies: Record<string, string> = (await import("country-to-currency")).default
  const { region = "US" } = new Intl.Locale(readLocale().languageTag).maximize()
  return currencies[region] ?? "USD"
}
