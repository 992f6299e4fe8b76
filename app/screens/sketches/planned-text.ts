import { formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import type { Day } from "app/rules/records"

export function plannedText(day: Day | null): string {
  return day ? t("sketch.plannedFor", { date: formatDay(day) }) : t("sketch.undated")
}
