import { readImageBytes } from "app/platform/photo-picker"
import { dayOf } from "app/rules/days"
import { type CaptureTime, timeInName, timeInStamp } from "app/rules/photos/photo-dates"
import type { PickedImage } from "app/rules/photos/photos"

const XMP_DATES = ["DateTimeOriginal", "DateCreated", "CreateDate"]

async function stampsIn(image: PickedImage): Promise<string[]> {
  const { readMetadata } = await import("./image-metadata")
  const { exif, xmp } = await readMetadata(await readImageBytes(image))
  return [
    `${exif?.DateTimeOriginal?.description}${exif?.OffsetTimeOriginal?.description ?? ""}`,
    ...XMP_DATES.map((name) => `${xmp?.[name]?.description}`),
  ]
}

/** From EXIF, else XMP, else the file's name. */
export async function readCaptureTime(image: PickedImage): Promise<CaptureTime | undefined> {
  if (image.taken) return image.taken
  const today = dayOf(Date.now())
  // Broken metadata is no reason to refuse good pixels.
  const stamps = await stampsIn(image).catch(() => [])
  return (
    stamps.map((stamp) => timeInStamp(stamp, today)).find(Boolean) ??
    timeInName(image.name ?? "", today)
  )
}
