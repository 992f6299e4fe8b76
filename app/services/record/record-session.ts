import { dotted, formatAmount, formatClockTime, formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { pointPlace } from "app/i18n/map-words"
import { photoCaption } from "app/i18n/photo-words"
import { followUpHeading } from "app/i18n/session-words"
import { pointsAtPlace } from "app/rules/map/places"
import { inPhotoOrder } from "app/rules/photos/photo-order"
import type { Session, TreatmentMap } from "app/rules/records"
import { sessionClockTime } from "app/rules/sessions/session-time"
import { timelineOf } from "app/rules/sessions/timeline"
import { type Markup, markup } from "./markup"
import { type RecordContent, treatmentOf } from "./record-content"
import { numberedMap, spotMap } from "./record-map"
import { own, recordTable } from "./record-table"

/** A table this short stays on one page with its map, and beside it. */
const SHORT_TABLE = 24
const LETTERS_IN_LINE = 50

function mapWithTable(map: TreatmentMap, { products, withNotes, scope }: RecordContent): Markup {
  const here = scope.filter.place ? pointsAtPlace([map], scope.filter.place) : []
  const rows = map.points.map((point, index) => ({
    number: index + 1,
    place: pointPlace(map.baseOutline, point),
    product: products.get(point.productId ?? "")?.name,
    amount: point.amount === null ? null : formatAmount(point.amount, point.unit),
    technique: point.technique,
    aside: withNotes && point.note,
    look: here.includes(point) && ("here" as const),
  }))
  const lines = rows.reduce(
    (sum, { aside, technique, product }) =>
      sum + 1 + Math.floor(dotted(aside, technique, product).length / LETTERS_IN_LINE),
    0,
  )
  return markup`<div class="map ${lines <= SHORT_TABLE && "short"}">${numberedMap(map)}
${recordTable(["number", "place", "product", "amount", "technique"], rows)}</div>`
}

function notesOf(session: Session): Markup {
  const followUps = timelineOf(session, [])
    .flatMap((day) => day.followUps)
    .map(
      (followUp) =>
        markup`<div class="${followUp.spot && "short"}">${followUp.spot && spotMap(followUp.spot)}<p><b>${dotted(formatDay(followUp.localDate), followUpHeading(followUp, session.localDate))}:</b> ${own(followUp.text)}</p></div>`,
    )
  return markup`${!!session.notes && markup`<h3>${t("field.notes")}</h3><p dir="auto">${session.notes}</p>`}
${followUps.length > 0 && markup`<h3>${t("followUp.plural")}</h3>${followUps}`}`
}

/** Each names its session, for a print engine that repeats no heading. */
function picturesOf(session: Session, content: RecordContent): Markup {
  const owner = dotted(treatmentOf(session, content), formatDay(session.localDate))
  return markup`<div>${inPhotoOrder(session.photos).map((photo) => {
    const picture = content.pictures.get(photo.id)
    const caption = dotted(
      photoCaption(photo, session.localDate),
      photo.localDate !== session.localDate && formatDay(photo.localDate),
    )
    return markup`<figure class="photo">${picture ? markup`<img src="${picture}" alt="">` : t("photo.missing")}<figcaption>${caption}<br><span class="quiet">${owner}</span></figcaption></figure>`
  })}</div>`
}

/** It is a table so that its heading repeats on each page that it runs onto. */
export function sessionSection(session: Session, content: RecordContent): Markup {
  const { products, withNotes, withPhotos } = content
  const used = session.usages.map(({ productId, amount, unit, batch }) => {
    const { name: product, brand } = products.get(productId)!
    return { product, brand, batch, amount: formatAmount(amount, unit) }
  })
  const heading = dotted(
    formatDay(session.localDate, "fullDay"),
    formatClockTime(sessionClockTime(session)),
    treatmentOf(session, content),
  )
  return markup`<table class="session"><thead><tr><th><h2>${heading}</h2></th></tr></thead><tbody><tr><td>
${!!session.technique && markup`<p><b>${t("field.technique")}:</b> ${own(session.technique)}</p>`}
${used.length > 0 && recordTable(["product", "brand", "batch", "amount"], used)}
${session.maps.map((map) => mapWithTable(map, content))}
${withNotes && notesOf(session)}${withPhotos && picturesOf(session, content)}
</td></tr></tbody></table>`
}
