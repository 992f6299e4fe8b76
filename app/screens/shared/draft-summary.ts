import { dotted, formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { markCountText } from "app/i18n/map-words"
import { checkDay } from "app/rules/days"
import { type Draft, mapsOf, photosOf } from "app/rules/editor/drafts"
import { allPoints, countMarks } from "app/rules/map/map-totals"
import type { Treatment } from "app/rules/records"

export function draftSummary(draft: Draft, treatments: Map<string, Treatment>): string {
  const day = draft.kind === "sketch" ? draft.fields.plannedDate : draft.fields.date

  const photos = photosOf(draft).length
  return dotted(
    !draft.isNew && t("draft.ofEdit"),
    draft.kind === "followUp"
      ? t("followUp.title")
      : treatments.get(draft.fields.treatmentId ?? "")?.name,
    draft.kind === "session" && draft.fields.treatmentName,
    day && !checkDay(day) && formatDay(day),
    markCountText(countMarks(allPoints(mapsOf(draft)))),
    photos > 0 && t("count.photos", { count: photos }),
  )
}
