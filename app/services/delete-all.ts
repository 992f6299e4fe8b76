import { deleteAllRecords } from "app/db/whole-diary"
import { dismissShownNotifications } from "app/platform/notifications"
import { listPhotoFiles, removePhotoFile } from "app/platform/photo-files"
import { writePreference } from "app/platform/preferences"
import { sweepScratch } from "app/platform/scratch"
import type { Diary } from "./diary"
import { inImportQueue } from "./photo-import"
import { sweepPhotos } from "./photo-sweep"

/** Once the transaction commits, the next start finishes whatever is interrupted. */
export function deleteAllData(diary: Diary): Promise<void> {
  // A photo in mid-import would otherwise be written after the sweep.
  return inImportQueue(async () => {
    await writePreference("lastExportAt", null)
    await diary.db.write(deleteAllRecords)
    diary.heldPhotos.clear()
    await sweepPhotos(diary)
    for (const name of await listPhotoFiles()) await removePhotoFile(name)
    await sweepScratch()
    await dismissShownNotifications()
  })
}
