import { Database } from "app/db/database"
import { openConnection } from "app/platform/sqlite"

export interface Diary {
  db: Database
  /** Photos on their way in. No stored draft or row may name them yet, so a sweep spares them. */
  heldPhotos: Set<string>
}

export async function openDiary(): Promise<Diary> {
  return { db: await Database.open(await openConnection()), heldPhotos: new Set() }
}
