import { dotted, formatAmount, formatClockTime, formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { placeName, pointName, pointPlace } from "app/i18n/map-words"
import { dayName, photoCaption } from "app/i18n/photo-words"
import { techniquesOf, usedLines } from "app/i18n/session-words"
import { unique } from "app/rules/collections"
import { findPoint } from "app/rules/map-totals"
import { inPhotoOrder } from "app/rules/photo-order"
import { placeKeyOf, PLACES, pointsAtPlace } from "app/rules/places"
import type {
  Day,
  Product,
  Session,
  SessionFilter,
  Treatment,
  TreatmentMap,
} from "app/rules/records"
import { sessionClockTime } from "app/rules/session-time"
import { timelineOf } from "app/rules/timeline"
import { markup, Markup } from "./markup"
import { numberedMap, outlineDefinitions } from "./record-map"
import { RECORD_STYLE } from "./record-style"

export interface RecordOptions extends Pick<SessionFilter, "place" | "search" | "year"> {
  withNotes: boolean
  withPhotos: boolean
}

export interface RecordContent extends RecordOptions {
  /** Newest first. */
  sessions: Session[]
  touchUpIds: Set<string>
  treatments: Map<string, Treatment>
  products: Map<string, Product>
  /** By photo id, as data URIs. A photo whose file is lost has none. */
  pictures: Map<string, string>
  today: Day
}

type ColumnName =
  | "number"
  | "date"
  | "treatment"
  | "used"
  | "place"
  | "product"
  | "brand"
  | "batch"
  | "amount"
  | "technique"
  | "note"
type Cell = string | number | null | undefined

/** The user's text may run right to left, and must not reorder what stands around it. */
const own = (text: Cell) => markup`<bdi>${text}</bdi>`
const NARROW_COLUMNS = ["number", "date", "amount"]

function table<Column extends ColumnName>(
  columns: Column[],
  rows: (Record<Column, Cell> & { isHere?: boolean })[],
): Markup {
  const filled = columns.filter((column) => rows.some((row) => row[column]))
  const fit = (column: Column) => (NARROW_COLUMNS.includes(column) ? "tight" : "")
  return markup`<table><thead><tr>${filled.map((column) => markup`<th>${t(`record.column.${column}`)}</th>`)}</tr></thead>
<tbody>${rows.map(
    (row) =>
      markup`<tr class="${row.isHere ? "here" : ""}">${filled.map((column) => markup`<td class="${fit(column)}">${own(row[column] || "–")}</td>`)}</tr>\n`,
  )}</tbody></table>`
}

/** A table this short stays on one page with its map. */
const SHORT_TABLE = 24

function mapWithTable(map: TreatmentMap, { products, withNotes, place }: RecordContent): Markup {
  const rows = map.points.map((point, index) => ({
    number: index + 1,
    place: pointPlace(map.baseOutline, point),
    product: products.get(point.productId ?? "")?.name,
    amount: point.amount === null ? null : formatAmount(point.amount, point.unit),
    technique: point.technique,
    note: withNotes ? point.note : null,
    isHere: !!place && placeKeyOf(map.baseOutline, point) === place,
  }))
  return markup`<div class="map ${rows.length <= SHORT_TABLE ? "short" : ""}">${numberedMap(map)}
<div class="points">${table(["number", "place", "product", "amount", "technique", "note"], rows)}</div></div>`
}

function notesOf(session: Session): Markup {
  const followUps = timelineOf(session, []).flatMap(({ number, date, followUps: ofDay }) =>
    ofDay.map(({ text, pointId }) => {
      const found = findPoint(session.maps, pointId)
      const about =
        found &&
        `${t(`outline.${found.outline}`)}, ${pointName(found.outline, found.point, found.number)}`
      return markup`<p><b>${dotted(dayName(number), formatDay(date), about)}:</b> ${own(text)}</p>`
    }),
  )
  return markup`${!!session.notes && markup`<h3>${t("field.notes")}</h3><p dir="auto">${session.notes}</p>`}
${followUps.length > 0 && markup`<h3>${t("followUp.plural")}</h3>${followUps}`}`
}

function photosOf(session: Session, { pictures }: RecordContent): Markup {
  return markup`<div>${inPhotoOrder(session.photos).map((photo) => {
    const picture = pictures.get(photo.id)
    const caption = dotted(photoCaption(photo, session.localDate), formatDay(photo.localDate))
    return markup`<figure class="photo">${picture ? markup`<img src="${picture}" alt="">` : t("photo.missing")}<figcaption>${caption}</figcaption></figure>`
  })}</div>`
}

function treatmentName({ id, treatmentId }: Session, content: RecordContent): string {
  const name = content.treatments.get(treatmentId)!.name
  return content.touchUpIds.has(id) ? `${name} (${t("session.touchUp")})` : name
}

function sessionSection(session: Session, content: RecordContent): Markup {
  const { products, withNotes, withPhotos } = content
  const used = session.usages.map(({ productId, amount, unit, batch }) => {
    const { name: product, brand } = products.get(productId)!
    return { product, brand, batch, amount: formatAmount(amount, unit) }
  })
  const [firstMap, ...otherMaps] = session.maps.map((map) => mapWithTable(map, content))
  const when = dotted(
    formatDay(session.localDate, "fullDay"),
    formatClockTime(sessionClockTime(session)),
  )
  const opensShort = (session.maps[0]?.points.length ?? 0) + used.length <= SHORT_TABLE
  return markup`<section><div class="${opensShort ? "short" : ""}">
<h2>${when} · ${own(treatmentName(session, content))}</h2>
${!!session.technique && markup`<p><b>${t("field.technique")}:</b> ${own(session.technique)}</p>`}
${used.length > 0 && table(["product", "brand", "batch", "amount"], used)}
${firstMap}</div>${otherMaps}
${withNotes && notesOf(session)}${withPhotos && photosOf(session, content)}
</section>`
}

/** One line for each session, so that a reader has the whole history before any detail. */
function overview(content: RecordContent): Markup {
  const { sessions, place, products } = content
  const rows = sessions.map((session) => {
    const points = place ? pointsAtPlace(session.maps, place) : []
    const lines = place
      ? usedLines(session, points, products)
      : session.usages.map(({ productId, amount, unit, batch }) =>
          dotted(
            products.get(productId)?.name,
            formatAmount(amount, unit),
            batch && t("usage.batchOf", { batch }),
          ),
        )
    return {
      date: formatDay(session.localDate),
      treatment: treatmentName(session, content),
      used: lines.join("\n"),
      technique: techniquesOf(session, points),
    }
  })
  return markup`<h3>${t(place ? "record.overviewHere" : "record.overview")}</h3>
${table(["date", "treatment", "used", "technique"], rows)}`
}

/** One self-contained page. It states what the diary holds, and judges nothing. */
export function recordPage(content: RecordContent): string {
  const { sessions, place, search, year, today } = content
  const days = unique([sessions.at(-1), sessions.at(0)].flatMap((one) => one?.localDate ?? []))
  const outlines = unique(sessions.flatMap(({ maps }) => maps.map((map) => map.baseOutline)))
  const name = place && placeName(PLACES.get(place)!)
  return markup`<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>${t("record.title")}</title><style>${new Markup(RECORD_STYLE)}</style></head><body>
${outlineDefinitions(outlines)}
<h1>${t("record.title")}${!!name && `: ${name}`}</h1>
<p>${dotted(t("count.sessions", { count: sessions.length }), days.map((day) => formatDay(day)).join(" – "), t("record.madeOn", { date: formatDay(today) }))}</p>
${!!name && markup`<p>${t("record.ofPlace", { place: name })}</p>`}
${!!search?.trim() && markup`<p>${t("record.ofSearch", { search: search.trim() })}</p>`}
${!!year && markup`<p>${t("record.ofYear", { year })}</p>`}
<p class="quiet">${t("record.statement")}</p>
${sessions.length > 1 && overview(content)}
${sessions.map((session) => sessionSection(session, content))}
</body></html>`.text
}
