import { readRawDatabase } from "app/platform/diary-home"
import { newId } from "app/platform/ids"
import { readPhotoFile } from "app/platform/photo-files"
import { writeScratchFile } from "app/platform/scratch"
import { openShareSheet } from "app/platform/share-sheet"
import { Refusal } from "app/rules/problem"

// The name travels with the image, so it says nothing. It is fresh each time, or an app that
// reads its attachment late would get the next image instead.
async function shareJpeg(bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  await openShareSheet(
    await writeScratchFile(`image-${newId().slice(0, 8)}.jpg`, (write) => write(bytes)),
    "jpeg",
  )
}

/** A stored photo has no metadata, so it goes as it is. */
export async function sharePhoto(fileName: string): Promise<void> {
  const bytes = await readPhotoFile(fileName)
  if (!bytes) throw new Refusal({ code: "photoFileMissing" })
  await shareJpeg(bytes)
}

export function shareCapture(base64: string): Promise<void> {
  return shareJpeg(Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)))
}

export async function shareRawDatabase(): Promise<void> {
  const file = await writeScratchFile("diary.db", async (write) => write(await readRawDatabase()))
  await openShareSheet(file, "database")
}
