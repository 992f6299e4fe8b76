import { readPhotoFile, writePhotoFile } from "app/platform/photo-files"
import { isWholeJpeg } from "app/rules/photos/jpeg"
import { thumbnailName } from "app/rules/photos/photos"
import { decodeStoredPhoto, writeThumbnail } from "app/services/photo-import"
import type { Archive } from "./archive-reader"
import { photoEntry, thumbnailEntry } from "./format"

type Bytes = Uint8Array<ArrayBuffer>
export type Unpacked = "whole" | "missing" | "damaged"

/** One bad photo must not cost a person the rest of their only copy. */
async function writeIfWhole(fileName: string, bytes: Bytes | null | false): Promise<Unpacked> {
  if (bytes === null) return "missing"
  if (!bytes || !isWholeJpeg(bytes)) return "damaged"
  await writePhotoFile(fileName, bytes)
  return "whole"
}

async function remakeThumbnail(fileName: string): Promise<Unpacked> {
  const image = await decodeStoredPhoto(fileName)
  if (!image) return "damaged"
  await writeThumbnail(image, fileName).finally(image.release)
  return "whole"
}

/** Where the backup's copy is bad, the present diary's copy of the same photo stands in. */
export async function unpackPhoto(
  archive: Archive,
  name: string,
  fileName: string,
  presentFileName: string | undefined,
): Promise<Unpacked> {
  const photo = await writeIfWhole(fileName, await archive.readPhoto(photoEntry(name)))
  const present = photo !== "whole" && presentFileName ? await readPhotoFile(presentFileName) : null
  const isWhole = photo === "whole" || (await writeIfWhole(fileName, present)) === "whole"
  const small = await archive.readPhoto(thumbnailEntry(name))
  const thumbnail = await writeIfWhole(thumbnailName(fileName), small)
  if (!isWhole) return photo
  return thumbnail === "whole" ? thumbnail : remakeThumbnail(fileName)
}
