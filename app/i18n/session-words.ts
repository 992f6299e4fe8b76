import { groupBy, unique } from "app/rules/collections"
import { productUnitKey } from "app/rules/map-totals"
import type { FollowUp, MapPoint, Product, Session, SessionSummary } from "app/rules/records"
import { timelineOf } from "app/rules/timeline"
import { dotted, formatAmount } from "./format"
import { t } from "./i18n"
import { dayName } from "./photo-words"

/** "Batch K41", for each batch of a product that a session used. */
export function batchesOf(session: Session, productId: string | null): string {
  const batches = session.usages
    .filter((usage) => usage.productId === productId && usage.batch)
    .map(({ batch }) => batch)
  return batches.length ? t("usage.batchOf", { batch: unique(batches).join(", ") }) : ""
}

/** "Day 3: A small bruise", by date. They stand beside points, so one that has none says so. */
export function followUpLines(
  session: Session,
  isWanted: (followUp: FollowUp) => boolean,
): string[] {
  return timelineOf(session, []).flatMap(({ number, followUps }) =>
    followUps
      .filter(isWanted)
      .map(
        ({ text, pointId }) =>
          `${dotted(dayName(number), !pointId && t("followUp.wholeSession"))}: ${text}`,
      ),
  )
}

/** What tells a session apart in a list: its products, or else its technique, or else its size. */
export function sessionGist({ used, technique, pointCount, photoCount }: SessionSummary): string {
  return (
    dotted(
      ...used.map(
        ({ name, amount, unit }) => `${name} ${formatAmount(amount, unit).replace(" ", "\u00a0")}`,
      ),
    ) ||
    technique ||
    dotted(
      pointCount > 0 && t("count.points", { count: pointCount }),
      photoCount > 0 && t("count.photos", { count: photoCount }),
    )
  )
}

/** What went into some of a session's points: "product · 0.3 ml in 2 points · Batch F19". */
export function usedLines(
  session: Session,
  points: MapPoint[],
  products: Map<string, Product>,
): string[] {
  return [...groupBy(points, productUnitKey).values()].map((own) => {
    const [{ productId, unit }] = own
    const total = own.reduce((sum, { amount }) => sum + (amount ?? 0), 0)
    const count = t("count.points", { count: own.length })
    const amount = total > 0 && formatAmount(total, unit)
    return dotted(
      products.get(productId ?? "")?.name,
      !amount ? count : own.length > 1 ? t("place.amountIn", { amount, count }) : amount,
      batchesOf(session, productId),
    )
  })
}

export function techniquesOf(session: Session, points: MapPoint[]): string {
  return dotted(...unique([session, ...points].map(({ technique }) => technique)))
}
