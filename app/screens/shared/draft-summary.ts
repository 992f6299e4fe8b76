import { dotted, formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { checkDay } from "app/rules/days"
import type { Draft } from "app/rules/drafts"
import { allPoints } from "app/rules/map-totals"
import type { Treatment } from "app/rules/records"

export function draftSummary(draft: Draft, treatments: Map<string, Treatment>): string {
  const day = draft.kind === "session" ? draft.fields.date : draft.fields.plannedDate
  const points = allPoints(draft.maps).length
  const photos = draft.kind === "session" ? draft.photos.length : 0
  return dotted(
    !draft.isNew && t("draft.ofEdit"),
    treatments.get(draft.fields.treatmentId ?? "")?.name,
    day && !checkDay(day) && formatDay(day),
    points > 0 && t("count.points", { count: points }),
    photos > 0 && t("count.photos", { count: photos }),
  )
}
