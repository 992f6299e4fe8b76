import type { Arrival } from "app/db/arrivals"
import { t } from "app/i18n/i18n"
import { type DecodedImage, decodeImage } from "app/platform/image-codec"
import { openPhotoUri, releasePhotoUri, writePhotoFile } from "app/platform/photo-files"
import { dayOf } from "app/rules/days"
import type { DraftPhoto } from "app/rules/editor/drafts"
import { LIMITS, MEGABYTE } from "app/rules/limits"
import {
  centreCrop,
  type Crop,
  type PickedImage,
  shrinkTo,
  thumbnailName,
} from "app/rules/photos/photos"
import { Refusal } from "app/rules/problem"
import { readCaptureTime } from "./capture-time"
import type { Diary } from "./diary"
import { releasePhotos, reservePhotoNames } from "./photo-sweep"

async function decode({ uri, bytes, ...image }: PickedImage): Promise<DecodedImage> {
  const name = image.name ?? t("photo.unnamed")
  const limit = LIMITS.sourceImageMegabytes
  if (bytes > limit * MEGABYTE)
    throw new Refusal({ code: "imageTooLarge", values: { name, limit } })
  return decodeImage(uri, image.shot?.turn).catch(() => {
    const format = /\.(hei[cf]|avif|tiff?|dng|jxl)$/i.exec(name)?.[1].toUpperCase()
    throw new Refusal(
      format
        ? { code: "imageFormat", values: { name, format } }
        : { code: "notAnImage", values: { name } },
    )
  })
}

/** Null where the file is missing, or is no image. */
export async function decodeStoredPhoto(fileName: string): Promise<DecodedImage | null> {
  const uri = await openPhotoUri(fileName)
  if (!uri) return null
  const image = await decodeImage(uri).catch(() => null)
  releasePhotoUri(uri)
  return image
}

export async function writeThumbnail(
  image: DecodedImage,
  fileName: string,
  crop?: Crop,
): Promise<void> {
  const jpeg = await image.toJpeg(shrinkTo(crop ?? image, LIMITS.thumbnailSide), crop)
  await writePhotoFile(thumbnailName(fileName), jpeg)
}

async function storeImage(picked: PickedImage, fileName: string) {
  const image = await decode(picked)
  try {
    const crop = picked.shot && centreCrop(image, picked.shot.aspect)
    const size = shrinkTo(crop ?? image, LIMITS.photoSide)
    await writePhotoFile(fileName, await image.toJpeg(size, crop))
    await writeThumbnail(image, fileName, crop)
    return size
  } finally {
    image.release()
  }
}

/**
 * Copies a picked image into private storage, cleaned. Its name stays held until the caller
 * releases it.
 */
export async function importPhoto(diary: Diary, arrival: Arrival): Promise<DraftPhoto> {
  const { id, image, destination } = arrival
  const reserved: string[] = []
  try {
    reserved.push(...(await reservePhotoNames(diary, 1)))
    const [fileName] = reserved
    const size = await storeImage(image, fileName)
    const taken = await readCaptureTime(image)
    const when = taken ?? { takenAt: Date.now(), localDate: dayOf(Date.now()) }
    const { tag, tagIsGuess, view } = destination
    return {
      id,
      fileName,
      tag,
      tagIsGuess,
      view,
      ...when,
      ownDate: !!taken,
      ...size,
      framing: null,
    }
  } catch (error) {
    await releasePhotos(diary, reserved)
    throw error
  }
}
