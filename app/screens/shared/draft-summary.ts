import { dotted, formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { checkDay } from "app/rules/days"
import { type Draft, mapsOf, photosOf } from "app/rules/drafts"
import { allPoints } from "app/rules/map-totals"
import type { Treatment } from "app/rules/records"

export function draftSummary(draft: Draft, treatments: Map<string, Treatment>): string {
  const day = draft.kind === "sketch" ? draft.fields.plannedDate : draft.fields.date
  const points = allPoints(mapsOf(draft)).length
  const photos = photosOf(draft).length
  return dotted(
    !draft.isNew && t("draft.ofEdit"),
    draft.kind === "followUp"
      ? t("followUp.title")
      : treatments.get(draft.fields.treatmentId ?? "")?.name,
    draft.kind === "session" && draft.fields.treatmentName,
    day && !checkDay(day) && formatDay(day),
    points > 0 && t("count.points", { count: points }),
    photos > 0 && t("count.photos", { count: photos }),
  )
}
