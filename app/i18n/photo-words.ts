import { groupBy } from "app/rules/collections"
import { checkDay, daysBetween } from "app/rules/days"
import type { Day, Photo, SessionName } from "app/rules/records"
import { dotted, formatDay } from "./format"
import { t } from "./i18n"

/** "Day 14", or "2 days before". */
export function dayName(count: number): string {
  return count < 0 ? t("photo.daysBefore", { count: -count }) : t("photo.day", { count })
}

/** "After · Front · Day 14" */
export function photoCaption(photo: Photo, sessionDate: Day): string {
  const count = checkDay(sessionDate) ? 0 : daysBetween(sessionDate, photo.localDate)
  return dotted(t(`photo.${photo.tag}`), photo.view, count !== 0 && dayName(count))
}

const MOST_NAMED = 10

/** Names the sessions of some photos, one on each line. */
export function sessionNames(photos: SessionName[]): string {
  const sessions = [...groupBy(photos, (photo) => photo.sessionId).values()].map(([first]) => first)
  const count = sessions.length - MOST_NAMED
  return [
    ...sessions.slice(0, MOST_NAMED).map((one) => dotted(formatDay(one.localDate), one.treatment)),
    ...(count > 0 ? [t("count.moreSessions", { count })] : []),
  ].join("\n")
}
