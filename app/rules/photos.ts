import { checkDay, dayOf, instantOf } from "./days"
import type { DraftPhoto, PhotoDraft } from "./drafts"
import { LIMITS } from "./limits"
import type { Checked, Problem } from "./problem"
import type { Day, Instant, Photo } from "./records"
import { canLogOn } from "./session-time"
import { checkLength, nameKey, tidy } from "./text"

export const JPEG_QUALITY = 0.9

export interface Size {
  width: number
  height: number
}

export interface Crop extends Size {
  originX: number
  originY: number
}

export interface CaptureTime {
  takenAt: Instant
  localDate: Day
}

/** An image outside the diary, as a picker or the camera left it. */
export interface PickedImage {
  uri: string
  /** Null where it has no name that a person would know. */
  name: string | null
  bytes: number
  /** EXIF's capture time and its offset, where the picker read them. */
  exif?: Record<string, unknown>
  shot?: Shot
}

/** From the app's own camera. */
export interface Shot {
  at: Instant
  /** The width ÷ height that was in view. */
  aspect: number
  /** Clockwise degrees that make it stand as its preview did. */
  turn: number
}

export function thumbnailName(fileName: string): string {
  return fileName.replace(/\.jpg$/, ".thumb.jpg")
}

/** Every file that a photo owns. */
export function photoFileNames(photo: { fileName: string }): string[] {
  return [photo.fileName, thumbnailName(photo.fileName)]
}

/** Shrinks a size to a longest side, and never enlarges it. */
export function shrinkTo({ width, height }: Size, longestSide: number): Size {
  const scale = Math.min(1, longestSide / Math.max(width, height))
  const scaled = (side: number) => Math.max(1, Math.round(side * scale))
  return { width: scaled(width), height: scaled(height) }
}

/** The middle of a picture, cut to a width ÷ height. */
export function centreCrop({ width, height }: Size, aspect = width / height): Crop {
  const size = {
    width: Math.max(1, Math.min(width, Math.round(height * aspect))),
    height: Math.max(1, Math.min(height, Math.round(width / aspect))),
  }
  return { ...size, originX: (width - size.width) >> 1, originY: (height - size.height) >> 1 }
}

export function checkPhotoCount(count: number): Problem | undefined {
  const limit = LIMITS.photosInSession
  return count > limit ? { code: "tooManyPhotos", values: { limit } } : undefined
}

/** Dates a photo that has no capture time. */
export function datedPhoto(photo: DraftPhoto, takenAt: Instant, localDate = dayOf(takenAt)): Photo {
  return { ...photo, takenAt: photo.takenAt ?? takenAt, localDate: photo.localDate ?? localDate }
}

/** An undated photo follows its draft's date, unless it joins a saved session later on. */
export function withPhoto<Content extends PhotoDraft>(
  draft: Content,
  photo: DraftPhoto,
  now: Instant,
): Content {
  const isLate = draft.kind === "session" && !draft.isNew && photo.tag !== "before"
  return { ...draft, photos: [...draft.photos, isLate ? datedPhoto(photo, now) : photo] }
}

/** What the user can correct on a photo. */
export type PhotoChange = Partial<Pick<Photo, "tag" | "view" | "localDate">>

export function changedPhoto<Picture extends DraftPhoto>(
  photo: Picture,
  change: PhotoChange,
): Picture {
  return { ...photo, ...change, ...(change.localDate && { takenAt: instantOf(change.localDate) }) }
}

/** A typed word as a view. It takes the spelling of a known view that it matches. */
export function parseView(typed: string, known: string[]): Checked<string> {
  const view = tidy(typed)
  const problem = view ? checkLength(view, LIMITS.view) : ({ code: "required" } as const)
  if (problem) return { problem }
  return { value: known.find((other) => nameKey(other) === nameKey(view)) ?? view }
}

export function checkPhotoDay(day: Day, today: Day): Problem | undefined {
  return checkDay(day) ?? (canLogOn(day, today) ? undefined : { code: "photoInFuture" })
}

/** Reads EXIF's "2022:08:14 14:12:31". Without an offset it counts as this device's time. */
export function readCaptureTime(
  exif: Record<string, unknown> | null | undefined,
  today: Day,
): CaptureTime | undefined {
  const stamp = /^(\d{4})\D(\d\d)\D(\d\d)\D(\d\d:\d\d):(\d\d)/.exec(String(exif?.DateTimeOriginal))
  if (!stamp) return undefined
  const [, year, month, date, time, seconds] = stamp
  const localDate = `${year}-${month}-${date}`
  const offset = /^[+-]\d\d:\d\d/.exec(String(exif?.OffsetTimeOriginal))
  const takenAt = offset
    ? Date.parse(`${localDate}T${time}:${seconds}${offset[0]}`)
    : (checkDay(localDate) ? NaN : instantOf(localDate, time)) + Number(seconds) * 1000
  // A camera with a wrong clock dates its photos years ahead.
  return checkPhotoDay(localDate, today) || Number.isNaN(takenAt)
    ? undefined
    : { takenAt, localDate }
}
