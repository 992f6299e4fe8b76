import type { Sql } from "app/db/database"
import { deleteFact, putFact } from "app/db/facts"
import { markExported } from "app/db/unexported"
import { countRecords, listAllPhotos, readAllRecords } from "app/db/whole-diary"
import { photoFileSize, readPhotoFile } from "app/platform/photo-files"
import { type ScratchFile, writeScratchFile } from "app/platform/scratch"
import { dayOf } from "app/rules/days"
import { photoFileNames } from "app/rules/photos/photos"
import { refuseIf } from "app/rules/problem"
import type { Instant, SessionName } from "app/rules/records"
import { passwordProblems } from "app/rules/settings/password"
import type { Diary } from "app/services/diary"
import { type Job, paced } from "app/services/job"
import { asWholeDiaryJob } from "app/services/turns"
import { writeArchive } from "./archive-writer"
import { requireSpace } from "./space"

// Generous guesses, for the check on free space.
const JSON_BYTES_PER_RECORD = 8000
const ZIP_BYTES_PER_ENTRY = 250

export interface PreparedExport {
  file: ScratchFile
  madeAt: Instant
  /** The session of each photo whose file on this device is missing or damaged. */
  brokenPhotos: SessionName[]
}

async function writeExport(sql: Sql, job: Job, password?: string): Promise<PreparedExport> {
  const madeAt = Date.now()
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
  let broken = new Set<string>()
  const file = await writeScratchFile(`diary-${dayOf(madeAt)}.zip`, async (write) => {
    broken = new Set(await writeArchive(source, write, step, password))
  })
  const brokenPhotos = photos.filter(({ id }) => broken.has(id))
  return { file, madeAt, brokenPhotos }
}

/** Holds the database's queue throughout, so the file is the diary at one moment. */
export async function prepareExport(
  { db }: Diary,
  job: Job,
  password?: string,
): Promise<PreparedExport> {
  // The library takes an empty password for none.
  if (password !== undefined) refuseIf(passwordProblems({ password, again: password }).password)
  return asWholeDiaryJob(() => db.read((sql) => writeExport(sql, job, password?.normalize("NFC"))))
}

/** "I saved it". A share sheet cannot tell whether the file was kept, so only this counts. */
export function noteExportSaved({ db }: Diary, { madeAt }: PreparedExport): Promise<void> {
  return db.write(async (sql) => {
    await putFact(sql, "lastExportAt", madeAt)
    await deleteFact(sql, "quietUntil")
    await markExported(sql, madeAt)
  })
}
