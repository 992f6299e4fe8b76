import { putFact } from "app/db/facts"
import { listAllPhotos, replaceAllRecords } from "app/db/whole-diary"
import type { ChosenFile } from "app/platform/backup-picker"
import { byId } from "app/rules/collections"
import { Refusal } from "app/rules/problem"
import type { DiaryRecords, Instant, RecordCounts, SessionName } from "app/rules/records"
import type { Diary } from "app/services/diary"
import { type Job, paced } from "app/services/job"
import { releasePhotos, reservePhotoNames } from "app/services/photo-sweep"
import { asWholeDiaryJob } from "app/services/turns"
import { Archive } from "./archive-reader"
import { DIARY_ENTRY, photoEntry, thumbnailEntry } from "./format"
import { parseDiary } from "./parse-diary"
import { requireSpace } from "./space"
import { type Unpacked, unpackPhoto } from "./unpack-photos"

/** A backup that passed every check. Its photos lie beside the diary's, under fresh names. */
export interface StagedBackup {
  records: DiaryRecords
  exportedAt: Instant
  counts: RecordCounts
  /** The session of each photo that will show as a placeholder. */
  missingPhotos: SessionName[]
  damagedPhotos: SessionName[]
  fileNames: string[]
}

// The rows, their indexes and SQLite's journal, against the size of the same records as JSON.
const DATABASE_BYTES_PER_JSON_BYTE = 4

async function stageArchive(
  diary: Diary,
  archive: Archive,
  job: Job,
  password?: string,
): Promise<StagedBackup> {
  const begin = paced(job, 0)
  archive.breathe = () => begin(0)
  await begin(0)
  const { exportedAt, ...records } = parseDiary(await archive.readDiary(password))
  const treatments = byId(records.treatments)
  const photos = records.sessions.flatMap(({ id, localDate, treatmentId, photos: own }) => {
    const session = { sessionId: id, localDate, treatment: treatments.get(treatmentId)!.name }
    return own.map((photo) => ({ photo, session }))
  })
  const photoBytes = photos
    .flatMap(({ photo: { fileName } }) => [photoEntry(fileName), thumbnailEntry(fileName)])
    .reduce((sum, entry) => sum + archive.sizeOf(entry), 0)
  await requireSpace(photoBytes + archive.sizeOf(DIARY_ENTRY) * DATABASE_BYTES_PER_JSON_BYTE)

  const present = byId(await diary.db.read(listAllPhotos))
  const fileNames = await reservePhotoNames(diary, photos.length)
  const tally: Record<Unpacked, SessionName[]> = { whole: [], missing: [], damaged: [] }
  const step = paced(job, photos.length)
  try {
    await step(0)
    for (const [index, { photo, session }] of photos.entries()) {
      archive.breathe = () => step(index)
      const spare = present.get(photo.id)?.fileName
      tally[await unpackPhoto(archive, photo.fileName, fileNames[index], spare)].push(session)
      photo.fileName = fileNames[index]
      await step(index + 1)
    }
  } catch (error) {
    await releasePhotos(diary, fileNames)
    throw error
  }

  const counts = {
    sessions: records.sessions.length,
    photos: photos.length,
    sketches: records.sketches.length,
    treatments: records.treatments.length,
    products: records.products.length,
    drafts: 0,
    lastSessionDate:
      records.sessions
        .map((session) => session.localDate)
        .sort()
        .at(-1) ?? null,
  }
  const { missing: missingPhotos, damaged: damagedPhotos } = tally
  return { records, exportedAt, counts, missingPhotos, damagedPhotos, fileNames }
}

export function openBackup(chosen: ChosenFile): Promise<Archive> {
  return asWholeDiaryJob(async () => {
    await requireSpace(chosen.copySize)
    return Archive.open(await chosen.open())
  })
}

/** Checks the whole file. Changes nothing that the present diary shows. */
export function stageBackup(...request: Parameters<typeof stageArchive>): Promise<StagedBackup> {
  return asWholeDiaryJob(() => stageArchive(...request))
}

/** One transaction swaps the diaries. The old photos go afterwards. */
export function replaceDiary(diary: Diary, staged: StagedBackup): Promise<void> {
  return asWholeDiaryJob(async () => {
    // Deleting all data takes the staged photos too.
    const isIntact = staged.fileNames.every((name) => diary.heldPhotos.has(name))
    if (!isIntact) throw new Refusal({ code: "backupStale" })
    await diary.db.write(async (sql) => {
      await replaceAllRecords(sql, staged.records)
      await putFact(sql, "lastExportAt", staged.exportedAt)
    })
    await dropStaged(diary, staged)
  })
}

export function dropStaged(diary: Diary, staged: StagedBackup): Promise<void> {
  return releasePhotos(diary, staged.fileNames)
}
