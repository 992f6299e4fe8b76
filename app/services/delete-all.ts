import { deleteAllRecords } from "app/db/whole-diary"
import { dismissShownNotifications } from "app/platform/notifications"
import { listPhotoFiles, removePhotoFile } from "app/platform/photo-files"
import { writePreference } from "app/platform/preferences"
import { sweepScratch } from "app/platform/scratch"
import type { Diary } from "./diary"
import type { Job } from "./job"
import { sweepPhotos } from "./photo-sweep"
import { asWholeDiaryJob } from "./turns"

/** Once the transaction commits, the next start finishes whatever is interrupted. */
export function deleteAllData(diary: Diary, job?: Job): Promise<void> {
  return asWholeDiaryJob(async () => {
    await writePreference("lastExportAt", null)
    await diary.db.write(deleteAllRecords)
    diary.heldPhotos.clear()
    await sweepPhotos(diary, job)
    for (const name of await listPhotoFiles()) await removePhotoFile(name)
    await sweepScratch()
    await dismissShownNotifications(() => false)
  })
}
