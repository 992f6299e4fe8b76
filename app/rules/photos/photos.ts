import { checkDay, instantOf } from "app/rules/days"
import type { DraftPhoto } from "app/rules/editor/drafts"
import { LIMITS } from "app/rules/limits"
import type { Checked, Problem } from "app/rules/problem"
import type { Day, Photo } from "app/rules/records"
import { canLogOn } from "app/rules/sessions/session-time"
import { checkLength, nameKey, tidy } from "app/rules/text"
import type { CaptureTime } from "./photo-dates"

export const JPEG_QUALITY = 0.9

export interface Size {
  width: number
  height: number
}

export interface Crop extends Size {
  originX: number
  originY: number
}

/** An image outside the diary, as a picker or the camera left it. */
export interface PickedImage {
  uri: string
  /** Null where it has no name that a person would know. */
  name: string | null
  bytes: number
  /** Where it is known without reading the file. */
  taken?: CaptureTime
  shot?: Shot
}

/** From the app's own camera. */
export interface Shot {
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

export const SESSION_IS_FULL: Problem = {
  code: "tooManyPhotos",
  values: { limit: LIMITS.photosInSession },
}

export function checkPhotoCount(count: number): Problem | undefined {
  return count > LIMITS.photosInSession ? SESSION_IS_FULL : undefined
}

/** What the user can correct on a photo. */
export type PhotoChange = Partial<Pick<Photo, "tag" | "view" | "localDate" | "framing">>

export function changedPhoto(photo: DraftPhoto, change: PhotoChange): DraftPhoto {
  const { tag, localDate } = change
  return {
    ...photo,
    ...change,
    ...(tag && { tagIsGuess: false }),
    ...(localDate && { ownDate: true }),
    ...(localDate && localDate !== photo.localDate && { takenAt: instantOf(localDate) }),
  }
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
