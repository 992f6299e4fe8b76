import { formatClockTime, formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { useQuery } from "app/models/hooks/use-query"
import { readLastExport } from "app/models/queries/totals"
import { clockTimeOf, dayOf } from "app/rules/days"

export function useLastExportText(): string | undefined {
  const { data: at } = useQuery(readLastExport)
  if (at === undefined) return undefined
  return at
    ? t("export.last", { date: `${formatDay(dayOf(at))}, ${formatClockTime(clockTimeOf(at))}` })
    : t("export.never")
}
