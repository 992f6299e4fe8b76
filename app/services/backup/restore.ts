import { type RecordCounts, replaceAllRecords } from "app/db/whole-diary"
import type { ChosenFile } from "app/platform/backup-picker"
import { decodeImage } from "app/platform/image-codec"
import { openPhotoUri, releasePhotoUri, writePhotoFile } from "app/platform/photo-files"
import { LIMITS } from "app/rules/limits"
import { thumbnailName } from "app/rules/photos"
import { Refusal } from "app/rules/problem"
import type { DiaryRecords, Instant } from "app/rules/records"
import type { Diary } from "app/services/diary"
import { writeThumbnail } from "app/services/photo-import"
import { releasePhotos, reservePhotoNames } from "app/services/photo-sweep"
import { type Archive, openArchive } from "./archive-reader"
import { DIARY_ENTRY, photoEntry, thumbnailEntry } from "./format"
import { type Job, paced } from "./job"
import { parseDiary } from "./parse-diary"
import { requireSpace } from "./space"

/** A backup that passed every check. Its photos lie beside the diary's, under fresh names. */
export interface StagedBackup {
  records: DiaryRecords
  exportedAt: Instant
  counts: RecordCounts
  missingPhotos: number
  damagedPhotos: number
  fileNames: string[]
}

type Unpacked = "whole" | "missing" | "damaged"

// The rows, their indexes and SQLite's journal, against the size of the same records as JSON.
const DATABASE_BYTES_PER_JSON_BYTE = 4

/** One bad photo must not cost a person the rest of their only copy. */
async function unpackJpeg(archive: Archive, entry: string, fileName: string): Promise<Unpacked> {
  const bytes = await archive.read(entry, LIMITS.backupPhotoMegabytes).catch((error) => {
    if (error instanceof Refusal && error.problem.code === "backupDamaged") return new Uint8Array()
    throw error
  })
  if (!bytes) return "missing"
  if (bytes[0] !== 0xff || bytes[1] !== 0xd8) return "damaged"
  await writePhotoFile(fileName, bytes)
  return "whole"
}

async function remakeThumbnail(fileName: string): Promise<Unpacked> {
  const uri = (await openPhotoUri(fileName))!
  const image = await decodeImage(uri).catch(() => null)
  releasePhotoUri(uri)
  if (!image) return "damaged"
  await writeThumbnail(image, fileName).finally(image.release)
  return "whole"
}

async function unpackPhoto(archive: Archive, name: string, fileName: string): Promise<Unpacked> {
  const photo = await unpackJpeg(archive, photoEntry(name), fileName)
  const thumbnail = await unpackJpeg(archive, thumbnailEntry(name), thumbnailName(fileName))
  return photo === "whole" && thumbnail !== "whole" ? remakeThumbnail(fileName) : photo
}

async function stageArchive(diary: Diary, archive: Archive, job: Job): Promise<StagedBackup> {
  const json = await archive.read(DIARY_ENTRY, LIMITS.diaryJsonMegabytes)
  const { exportedAt, ...records } = parseDiary(json!)
  const photos = records.sessions.flatMap((session) => session.photos)
  const photoBytes = photos
    .flatMap(({ fileName }) => [photoEntry(fileName), thumbnailEntry(fileName)])
    .reduce((sum, entry) => sum + archive.sizeOf(entry), 0)
  await requireSpace(photoBytes + archive.sizeOf(DIARY_ENTRY) * DATABASE_BYTES_PER_JSON_BYTE)

  const fileNames = await reservePhotoNames(diary, photos.length)
  const tally = { whole: 0, missing: 0, damaged: 0 }
  const step = paced(job, photos.length)
  try {
    await step(0)
    for (const [index, photo] of photos.entries()) {
      tally[await unpackPhoto(archive, photo.fileName, fileNames[index])] += 1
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

/** Checks the whole file. Changes nothing that the present diary shows. */
export async function stageBackup(
  diary: Diary,
  chosen: ChosenFile,
  job: Job,
): Promise<StagedBackup> {
  await requireSpace(chosen.copySize)
  const file = await chosen.open()
  try {
    return await stageArchive(diary, await openArchive(file), job)
  } finally {
    file.close()
  }
}

/** One transaction swaps the diaries. The old photos go afterwards. */
export async function replaceDiary(diary: Diary, staged: StagedBackup): Promise<void> {
  await diary.db.write((sql) => replaceAllRecords(sql, staged.records))
  await dropStaged(diary, staged)
}

export function dropStaged(diary: Diary, staged: StagedBackup): Promise<void> {
  return releasePhotos(diary, staged.fileNames)
}
