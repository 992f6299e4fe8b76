import { isolated } from "app/i18n/bidi"
import { dotted, formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { placeName } from "app/i18n/map-words"
import { scopeTexts } from "app/i18n/record-words"
import { followUpHeading, placeTexts, techniquesOf, usedTexts } from "app/i18n/session-words"
import { compareText, unique } from "app/rules/collections"
import { allPoints } from "app/rules/map/map-totals"
import { PLACES, pointsAtPlace } from "app/rules/map/places"
import type { Day, Session } from "app/rules/records"
import { Markup, markup } from "./markup"
import { type RecordContent, treatmentOf } from "./record-content"
import { outlineDefinitions } from "./record-map"
import { sessionSection } from "./record-session"
import { RECORD_STYLE } from "./record-style"
import { recordTable } from "./record-table"

function overviewRows(session: Session, content: RecordContent) {
  const { scope, products, withNotes } = content
  const { place } = scope.filter
  const treatment = treatmentOf(session, content)
  const points = place ? pointsAtPlace(session.maps, place) : allPoints(session.maps)
  const followUps = withNotes ? session.followUps : []
  return [
    {
      day: session.localDate,
      treatment,
      used: (place ? placeTexts(session, place, products) : usedTexts(session, products)).join(
        "\n",
      ),
      technique: techniquesOf(session, points),
    },
    ...followUps.map((followUp) => ({
      day: followUp.localDate,
      treatment: t("record.followUpOf", { treatment, date: formatDay(session.localDate) }),
      used: [followUpHeading(followUp, session.localDate), isolated(followUp.text)]
        .filter(Boolean)
        .join(": "),
      look: "later" as const,
    })),
  ]
}

/** Sessions and follow-ups by date, so that a reader has the whole history before any detail. */
function overview(sessions: Session[], content: RecordContent): Markup {
  const rows = sessions
    .flatMap((session) => overviewRows(session, content))
    .sort((a, b) => compareText(a.day, b.day))
    .map((row) => ({ ...row, date: formatDay(row.day) }))
  return markup`<h3>${t(content.scope.filter.place ? "record.overviewHere" : "record.overview")}</h3>
${recordTable(["date", "treatment", "used", "technique"], rows)}`
}

/** One self-contained page. It states what the diary holds, and judges nothing. */
export function recordPage(content: RecordContent, today: Day): string {
  const { sessions, unmapped, scope } = content
  const all = [...sessions, ...unmapped].sort(
    (a, b) => compareText(a.localDate, b.localDate) || a.performedAt - b.performedAt,
  )
  const days = unique([all[0].localDate, all.at(-1)!.localDate]).map((day) => formatDay(day))
  const outlines = unique(
    sessions.flatMap(({ maps, followUps }) => [
      ...maps.map((map) => map.baseOutline),
      ...followUps.flatMap(({ spot }) => (content.withNotes && spot?.outline) || []),
    ]),
  )
  const { place } = scope.filter
  return markup`<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>${t("record.title")}</title><style>${new Markup(RECORD_STYLE)}</style></head><body>
${outlineDefinitions(outlines)}
<h1>${t("record.title")}${!!place && `: ${placeName(PLACES.get(place)!)}`}</h1>
<p>${dotted(t("count.sessions", { count: all.length }), days.join(" – "), t("record.madeOn", { date: formatDay(today) }))}</p>
<div class="scope">${scopeTexts(scope, content).map((line) => markup`<p>${line}</p>`)}</div>
<p class="quiet">${t("record.statement")}</p>
${overview(all, content)}
${sessions.map((session) => sessionSection(session, content))}
</body></html>`.text
}
