import { Database } from "app/db/database"
import type { UpgradeContext } from "app/db/upgrades/step"
import { dismissShownNotifications } from "app/platform/notifications"
import { readPreference, writePreference } from "app/platform/preferences"
import { provideRandomValues } from "app/platform/random"
import { openConnection } from "app/platform/sqlite"

export interface Diary {
  db: Database
  /** Photos on their way in. No stored draft or row may name them yet, so a sweep spares them. */
  heldPhotos: Set<string>
}

async function convertOutside(): Promise<void> {
  const destination = await readPreference("photoDestination")
  if (destination)
    await writePreference("photoDestination", { ...destination, view: destination.view ?? null })
  // Nothing could match such a reminder to its treatment. The Calendar still shows what is due.
  await dismissShownNotifications(({ treatmentId }) => !!treatmentId).catch(() => undefined)
}

/** `report` hears how far an upgrade has come. */
export async function openDiary(report: UpgradeContext["report"] = () => {}): Promise<Diary> {
  provideRandomValues()
  const readLastExport = () => readPreference("lastExportAt")
  const db = await Database.open(openConnection, { report, readLastExport, convertOutside })
  return { db, heldPhotos: new Set() }
}
