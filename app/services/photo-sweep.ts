import { listDrafts } from "app/db/drafts"
import { listLoose, markLoose, unmarkLoose } from "app/db/loose-photos"
import { newId } from "app/platform/ids"
import { removePhotoFile } from "app/platform/photo-files"
import { photosOf } from "app/rules/editor/drafts"
import { photoFileNames } from "app/rules/photos/photos"
import type { Diary } from "./diary"
import { type Job, paced } from "./job"

/** Notes fresh names before their files exist, so that a crash leaves no unknown file. */
export async function reservePhotoNames(diary: Diary, count: number): Promise<string[]> {
  const fileNames = Array.from({ length: count }, () => `${newId()}.jpg`)
  for (const name of fileNames) diary.heldPhotos.add(name)
  await diary.db.writeQuietly((sql) => markLoose(sql, fileNames))
  return fileNames
}

/** Deletes the files of photos that no row, draft or running import needs. */
export async function sweepPhotos({ db, heldPhotos }: Diary, job?: Job): Promise<void> {
  const orphans = await db.read(async (sql) => {
    const loose = await listLoose(sql)
    if (!loose.length) return loose
    const drafts = await listDrafts(sql)
    const drafted = drafts.flatMap(photosOf)
    const spared = new Set(drafted.map((photo) => photo.fileName))
    return loose.filter((name) => !spared.has(name) && !heldPhotos.has(name))
  })
  if (!orphans.length) return
  const removed: string[] = []
  const failures: unknown[] = []
  const step = job && paced(job, orphans.length)
  for (const fileName of orphans) {
    await step?.(removed.length)
    try {
      for (const name of photoFileNames({ fileName })) await removePhotoFile(name)
      removed.push(fileName)
    } catch (error) {
      failures.push(error)
    }
  }
  await db.writeQuietly((sql) => unmarkLoose(sql, removed))
  if (failures.length) throw failures[0]
}

/** Lets go of reserved names, then sweeps. Never fails: what is left waits for the next sweep. */
export async function releasePhotos(diary: Diary, fileNames: string[] = []): Promise<void> {
  for (const name of fileNames) diary.heldPhotos.delete(name)
  await sweepPhotos(diary).catch(() => undefined)
}
