import { checkClockTime, instantOf } from "app/rules/days"
import type { DraftPhoto } from "app/rules/editor/drafts"
import type { Day, Photo, SessionTime } from "app/rules/records"
import { checkPhotoDay } from "./photos"

export type CaptureTime = Pick<Photo, "takenAt" | "localDate">

/** A camera whose clock was never set starts in 1970, 1980 or 2000. */
const FIRST_BELIEVED = "2005-01-01"

function believed(
  [year, month, date, hour = "12", minute = "00", second = "00"]: string[],
  today: Day,
  offset?: string,
): CaptureTime | undefined {
  const [localDate, time] = [`${year}-${month}-${date}`, `${hour}:${minute}`]
  if (checkPhotoDay(localDate, today) || localDate < FIRST_BELIEVED || checkClockTime(time))
    return undefined
  const start = offset ? Date.parse(`${localDate}T${time}${offset}`) : instantOf(localDate, time)
  return Number.isNaN(start) ? undefined : { takenAt: start + Number(second) * 1000, localDate }
}

/** EXIF's "2022:08:14 14:12:31+03:00", or XMP's ISO form. Without an offset it is this device's time. */
export function timeInStamp(stamp: string, today: Day): CaptureTime | undefined {
  const parts =
    /^(\d{4})\D(\d\d)\D(\d\d)(?:\D(\d\d):(\d\d)(?::(\d\d))?[.\d]*([+-]\d\d:\d\d)?)?/.exec(stamp)
  return parts ? believed(parts.slice(1), today, parts[7]) : undefined
}

/** A whole year, month and day: "IMG-20240310-WA0004.jpg", "Screenshot 2024-03-10 at 9.41.png". */
export function timeInName(name: string, today: Day): CaptureTime | undefined {
  const found =
    /(?:^|\D)(20\d\d)([-_.]?)(\d\d)\2(\d\d)(?:[-_ T]?([01]\d|2[0-3])[-.]?([0-5]\d)[-.]?([0-5]\d)|(?!\d))/.exec(
      name,
    )
  // A picker's own random name can hold eight digits that look like a day.
  const isRandom = /[\da-f]{8}(-[\da-f]{4}){3}/i.test(name)
  return found && !isRandom ? believed([found[1], ...found.slice(3)], today) : undefined
}

export interface PhotoSetting extends Pick<SessionTime, "performedAt" | "localDate"> {
  /** The session's day until now. Null for a new one. */
  formerDate: Day | null
  /** Of the follow-up that the photo comes with. */
  followUpDate?: Day
}

/**
 * The one place that dates and tags a photo. Without a date of its own it has its session's, unless
 * it was added on a later day and is not a Before. A guessed tag gives way to the photo's day.
 */
export function settledPhoto({ tagIsGuess, ...photo }: DraftPhoto, setting: PhotoSetting): Photo {
  const { localDate, performedAt, formerDate, followUpDate } = setting
  const added =
    followUpDate && followUpDate !== photo.localDate
      ? { localDate: followUpDate, takenAt: instantOf(followUpDate) }
      : photo
  const follows = !formerDate || photo.tag === "before" || added.localDate === formerDate
  const dated = photo.ownDate
    ? photo
    : { ...photo, ...(follows ? { localDate, takenAt: performedAt } : added) }
  if (!tagIsGuess || dated.localDate === localDate) return dated
  return { ...dated, tag: dated.localDate > localDate ? "after" : "before" }
}
