import { Database } from "app/db/database"
import type { UpgradeContext } from "app/db/upgrades/step"
import { readPreference } from "app/platform/preferences"
import { openConnection } from "app/platform/sqlite"

export interface Diary {
  db: Database
  /** Photos on their way in. No stored draft or row may name them yet, so a sweep spares them. */
  heldPhotos: Set<string>
}

/** `report` hears how far an upgrade has come. */
export async function openDiary(report: UpgradeContext["report"] = () => {}): Promise<Diary> {
  const readLastExport = () => readPreference("lastExportAt")
  const db = await Database.open(openConnection, { report, readLastExport })
  return { db, heldPhotos: new Set() }
}
