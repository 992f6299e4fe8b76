import { checkDay, localMoment } from "./days"
import type { Problem } from "./problem"
import type { Day, Instant } from "./records"
import { canLogOn } from "./session-time"

export const JPEG_QUALITY = 0.9

export interface Size {
  width: number
  height: number
}

export interface CaptureTime {
  takenAt: Instant
  localDate: Day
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

export function checkPhotoDay(day: Day, today: Day): Problem | undefined {
  return checkDay(day) ?? (canLogOn(day, today) ? undefined : { code: "photoInFuture" })
}

/** Reads EXIF's "2022:08:14 14:12:31". Without an offset it counts as this device's time. */
export function readCaptureTime(exif?: Record<string, unknown> | null): CaptureTime | undefined {
  const stamp = /^(\d{4})\D(\d\d)\D(\d\d)\D(\d\d:\d\d):(\d\d)/.exec(String(exif?.DateTimeOriginal))
  if (!stamp) return undefined
  const [, year, month, date, time, seconds] = stamp
  const localDate = `${year}-${month}-${date}`
  const offset = /^[+-]\d\d:\d\d/.exec(String(exif?.OffsetTimeOriginal))
  const takenAt = offset
    ? Date.parse(`${localDate}T${time}:${seconds}${offset[0]}`)
    : localMoment(localDate, time).getTime() + Number(seconds) * 1000
  return checkDay(localDate) || Number.isNaN(takenAt) ? undefined : { takenAt, localDate }
}
