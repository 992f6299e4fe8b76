import { countRecords, deleteAllRecords } from "app/db/whole-diary"
import { dismissShownNotifications } from "app/platform/notifications"
import { listPhotoFiles, removePhotoFile } from "app/platform/photo-files"
import { readPreference, writePreference } from "app/platform/preferences"
import { sweepScratch } from "app/platform/scratch"
import type { Diary } from "./diary"
import type { Job } from "./job"
import { sweepPhotos } from "./photo-sweep"
import { asWholeDiaryJob } from "./turns"

/** Once the transaction commits, the next start finishes whatever is interrupted. */
export async function deleteAllData(diary: Diary, job?: Job): Promise<void> {
  // A full disk must not stop a deletion.
  const note = (begun: true | null) => writePreference("deletingAll", begun).catch(() => undefined)
  const noted = note(true)
  return asWholeDiaryJob(async () => {
    await noted
    await writePreference("lastExportAt", null)
    await diary.db.write(deleteAllRecords).finally(() => note(null))
    diary.heldPhotos.clear()
    await sweepPhotos(diary, job)
    for (const name of await listPhotoFiles()) await removePhotoFile(name)
    await sweepScratch()
    await dismissShownNotifications(() => false)
  })
}

/** Whether the last run ended before its deletion of all data took effect. It says so once. */
export async function takeUnfinishedDeletion({ db }: Diary): Promise<boolean> {
  if (!(await readPreference("deletingAll"))) return false
  await writePreference("deletingAll", null)
  return Object.values(await db.read(countRecords)).some(Boolean)
}
