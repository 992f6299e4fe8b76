import { countRecords, listAllPhotos, readAllRecords } from "app/db/whole-diary"
import { photoFileSize, readPhotoFile } from "app/platform/photo-files"
import { writePreference } from "app/platform/preferences"
import { type ScratchFile, writeScratchFile } from "app/platform/scratch"
import { dayOf } from "app/rules/days"
import { photoFileNames } from "app/rules/photos"
import type { Diary } from "app/services/diary"
import { writeArchive } from "./archive-writer"
import { type Job, paced } from "./job"
import { requireSpace } from "./space"

// Generous guesses, for the check on free space.
const JSON_BYTES_PER_RECORD = 8000
const ZIP_BYTES_PER_ENTRY = 250

export interface PreparedExport {
  file: ScratchFile
  missingPhotos: number
}

/** Holds the queue throughout, so the file is the diary at one moment. */
export async function prepareExport({ db }: Diary, job: Job): Promise<PreparedExport> {
  let missingPhotos = 0
  const file = await db.read(async (sql) => {
    const photos = await listAllPhotos(sql)
    const { sessions, sketches } = await countRecords(sql)
    const step = paced(job, photos.length)
    let bytes = (sessions + sketches + 1) * JSON_BYTES_PER_RECORD
    for (const name of photos.flatMap(photoFileNames)) {
      bytes += (await photoFileSize(name)) + ZIP_BYTES_PER_ENTRY
      await step(0)
    }
    await requireSpace(bytes)

    const source = { records: readAllRecords(sql), photos, readPhoto: readPhotoFile }
    return writeScratchFile(`diary-${dayOf(Date.now())}.zip`, async (write) => {
      missingPhotos = await writeArchive(source, write, step)
    })
  })
  // The file matters more than the note of its date.
  await writePreference("lastExportAt", Date.now()).catch(() => undefined)
  return { file, missingPhotos }
}
