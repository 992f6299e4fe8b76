import { newId } from "app/platform/ids"
import { decodeImage, type DecodedImage } from "app/platform/image-codec"
import { writePhotoFile } from "app/platform/photo-files"
import { type PhotoSource, type PickedImage, pickImages } from "app/platform/photo-picker"
import { type PhotoDestination, writePreference } from "app/platform/preferences"
import type { DraftPhoto } from "app/rules/drafts"
import { LIMITS, MEGABYTE } from "app/rules/limits"
import { readCaptureTime, shrinkTo, thumbnailName } from "app/rules/photos"
import { Refusal } from "app/rules/problem"
import type { PhotoTag } from "app/rules/records"
import { createQueue } from "app/utils/queue"
import type { Diary } from "./diary"
import { releasePhotos, reservePhotoNames } from "./photo-sweep"

/** One at a time, since a decoded photo can take hundreds of megabytes. */
export const inImportQueue = createQueue()

export async function pickPhotos(
  source: PhotoSource,
  room: number,
  destination: PhotoDestination,
): Promise<PickedImage[] | "denied"> {
  await writePreference("photoDestination", destination)
  return pickImages(source, room)
}

async function decode({ uri, name, bytes }: PickedImage): Promise<DecodedImage> {
  const limit = LIMITS.sourceImageMegabytes
  if (bytes > limit * MEGABYTE)
    throw new Refusal({ code: "imageTooLarge", values: { name, limit } })
  return decodeImage(uri).catch(() => {
    const format = /\.(hei[cf]|avif|tiff?|dng|jxl)$/i.exec(name)?.[1].toUpperCase()
    throw new Refusal(
      format
        ? { code: "imageFormat", values: { name, format } }
        : { code: "notAnImage", values: { name } },
    )
  })
}

export async function writeThumbnail(image: DecodedImage, fileName: string): Promise<void> {
  const jpeg = await image.toJpeg(shrinkTo(image, LIMITS.thumbnailSide))
  await writePhotoFile(thumbnailName(fileName), jpeg)
}

async function storeImage(picked: PickedImage, fileName: string) {
  const image = await decode(picked)
  try {
    const size = shrinkTo(image, LIMITS.photoSide)
    await writePhotoFile(fileName, await image.toJpeg(size))
    await writeThumbnail(image, fileName)
    return size
  } finally {
    image.release()
  }
}

/**
 * Copies a picked image into private storage, cleaned. Its name stays held until the caller
 * releases it. A photo without a capture time comes back undated.
 */
export function importPhoto(diary: Diary, picked: PickedImage, tag: PhotoTag): Promise<DraftPhoto> {
  return inImportQueue(async () => {
    const reserved: string[] = []
    try {
      reserved.push(...(await reservePhotoNames(diary, 1)))
      const [fileName] = reserved
      const size = await storeImage(picked, fileName)
      // Broken metadata is no reason to refuse good pixels.
      const captured = readCaptureTime(await picked.readExif().catch(() => null))
      return { id: newId(), fileName, tag, ...size, takenAt: null, localDate: null, ...captured }
    } catch (error) {
      await releasePhotos(diary, reserved)
      throw error
    } finally {
      picked.discard()
    }
  })
}
