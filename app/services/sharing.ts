import { toByteArray } from "base64-js"
import { readRawDatabase } from "app/platform/diary-home"
import { newId } from "app/platform/ids"
import { readPhotoFile } from "app/platform/photo-files"
import { sweepScratchBefore, writeScratchFile } from "app/platform/scratch"
import { openShareSheet } from "app/platform/share-sheet"
import { isWholeJpeg } from "app/rules/photos/jpeg"
import { Refusal } from "app/rules/problem"
import { inTurn } from "./turns"

/**
 * A name travels with its file, so it says nothing. It is fresh each time, or an app that reads
 * its attachment late would get the next file instead.
 */
export const freshName = (kind: string): string => `${kind}-${newId().slice(0, 8)}`

async function shareJpeg(bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  await openShareSheet(
    await writeScratchFile(`${freshName("image")}.jpg`, (write) => write(bytes)),
    "jpeg",
  )
}

/** A stored photo has no metadata, so it goes as it is. */
export async function sharePhoto(fileName: string): Promise<void> {
  const bytes = await readPhotoFile(fileName)
  if (!bytes || !isWholeJpeg(bytes)) throw new Refusal({ code: "photoFileMissing" })
  await shareJpeg(bytes)
}

export function shareCapture(base64: string): Promise<void> {
  return shareJpeg(toByteArray(base64) as Uint8Array<ArrayBuffer>)
}

export async function shareRawDatabase(): Promise<void> {
  const file = await writeScratchFile("diary.db", async (write) => write(await readRawDatabase()))
  await openShareSheet(file, "database")
}

/** A shared file or an export may hold what was just deleted. Never fails: a start sweeps too. */
export async function dropSharedFiles(): Promise<void> {
  await inTurn(() => sweepScratchBefore(Infinity)).catch(() => undefined)
}
