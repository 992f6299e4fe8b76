import { unique } from "app/rules/collections"
import { daysBetween } from "app/rules/days"
import { inPhotoOrder } from "app/rules/photos/photo-order"
import type { Day, FollowUp, Photo, Session } from "app/rules/records"

export interface TimelineDay<TouchUp> {
  date: Day
  /** Counted from the session's own day, which is 0. */
  number: number
  photos: Photo[]
  followUps: FollowUp[]
  touchUps: TouchUp[]
}

/** The session's own day, and every other on which something was recorded, earliest first. */
export function timelineOf<TouchUp extends { localDate: Day }>(
  session: Session,
  touchUps: TouchUp[],
): TimelineDay<TouchUp>[] {
  const dated = [session, ...session.photos, ...session.followUps, ...touchUps]
  return unique(dated.map((item) => item.localDate))
    .sort()
    .map((date) => {
      const isOnIt = (item: { localDate: Day }) => item.localDate === date
      return {
        date,
        number: daysBetween(session.localDate, date),
        photos: inPhotoOrder(session.photos.filter(isOnIt)),
        followUps: session.followUps.filter(isOnIt),
        touchUps: touchUps.filter(isOnIt),
      }
    })
}
