import { groupBy, unique } from "app/rules/collections"
import { daysBetween } from "app/rules/days"
import { allPoints, countMarks, productUnitKey } from "app/rules/map/map-totals"
import { pointsAtPlace } from "app/rules/map/places"
import type { Day, FollowUp, MapPoint, Product, Session, SessionSummary } from "app/rules/records"
import { timelineOf } from "app/rules/sessions/timeline"
import { isolated } from "./bidi"
import { dotted, formatAmount, formatDay } from "./format"
import { t } from "./i18n"
import { markCountText, spotName } from "./map-words"
import { dayName } from "./photo-words"

/** "Batch K41", for each batch of a product that a session used. */
export function batchesOf(session: Session, productId: string | null): string {
  const batches = session.usages
    .filter((usage) => usage.productId === productId && usage.batch)
    .map(({ batch }) => batch)
  return batches.length ? t("usage.batchOf", { batch: unique(batches).join(", ") }) : ""
}

/** "Day 3 · Left cheek" */
export function followUpHeading({ localDate, spot }: FollowUp, sessionDate: Day): string {
  return dotted(dayName(daysBetween(sessionDate, localDate)), spot && spotName(spot))
}

/** "Day 3: A small bruise", by date. They stand beside a place, so one that has none says so. */
export function followUpTexts(
  session: Session,
  isWanted: (followUp: FollowUp) => boolean,
): string[] {
  return timelineOf(session, []).flatMap(({ number, followUps }) =>
    followUps
      .filter(isWanted)
      .map(
        ({ text, spot }) =>
          `${dotted(dayName(number), !spot && t("followUp.wholeSession"))}: ${isolated(text) || t("followUp.title")}`,
      ),
  )
}

/** What tells a session apart in a list: its products, or else its technique, or else its size. */
export function sessionGist({ used, technique, markCounts, photoCount }: SessionSummary): string {
  return (
    dotted(
      ...used.map(
        ({ name, amount, unit }) =>
          `${isolated(name)} ${formatAmount(amount, unit).replace(" ", "\u00a0")}`,
      ),
    ) ||
    technique ||
    dotted(markCountText(markCounts), photoCount > 0 && t("count.photos", { count: photoCount }))
  )
}

/** "product · 1 ml · Batch F19", for each product used, and each that is on the map alone. */
export function usedTexts(session: Session, products: Map<string, Product>): string[] {
  const { usages, maps } = session
  const onMapOnly = allPoints(maps).filter(
    ({ productId }) => productId && !usages.some((usage) => usage.productId === productId),
  )
  return [
    ...usages.map(({ productId, amount, unit, batch }) =>
      dotted(
        products.get(productId)?.name,
        formatAmount(amount, unit),
        batch && t("usage.batchOf", { batch }),
      ),
    ),
    ...markTexts(session, onMapOnly, products),
  ]
}

/** What went into a place. Where the map does not say, it is what the whole session used. */
export function placeTexts(
  session: Session,
  place: string,
  products: Map<string, Product>,
): string[] {
  const whole = usedTexts(session, products)
  if (!session.maps.length) return [t("place.notRecorded"), ...whole]
  const points = pointsAtPlace(session.maps, place)
  const isUnnamed = !points.length || points.some(({ productId }) => !productId)
  return [
    ...markTexts(session, points, products),
    ...(isUnnamed ? whole.map((used) => t("place.wholeSession", { used })) : []),
  ]
}

/** What went into some of a session's points: "product · 0.3 ml in 2 points · Batch F19". */
function markTexts(session: Session, points: MapPoint[], products: Map<string, Product>): string[] {
  return [...groupBy(points, productUnitKey).values()].map((own) => {
    const [{ productId, unit }] = own
    const total = own.reduce((sum, { amount }) => sum + (amount ?? 0), 0)
    const count = markCountText(countMarks(own))
    const amount = total > 0 && formatAmount(total, unit)
    return dotted(
      products.get(productId ?? "")?.name,
      !amount
        ? count
        : own.length > 1
          ? t("place.amountIn", { amount, count })
          : own[0].area
            ? t("place.overArea", { amount, area: own[0].area })
            : amount,
      batchesOf(session, productId),
    )
  })
}

export function techniquesOf(session: Session, points: MapPoint[]): string {
  return dotted(...unique([session, ...points].map(({ technique }) => technique)))
}

export function freedTouchUpsText(touchUps: SessionSummary[]): string {
  const dates = touchUps.map(({ localDate }) => formatDay(localDate)).join(", ")
  return dates && t("session.touchUpsFreed", { count: touchUps.length, dates })
}
