import { Directory, File, Paths } from "expo-file-system"
import { iosPrivacy } from "./ios-privacy"

export const DATABASE_NAME = "diary.db"

const databaseFolder = () => new Directory(Paths.document, "SQLite")
export const photoFolder = (): Directory => new Directory(Paths.document, "photos")

/** Readies the diary's folders, before the database opens. */
export async function claimDiary(): Promise<void> {
  for (const folder of [databaseFolder(), photoFolder()]) {
    folder.create({ idempotent: true })
    await iosPrivacy()?.excludeFromBackup(folder.uri)
  }
}

/** The database as it lies on disk, for when it cannot be opened. */
export function readRawDatabase(): Promise<Uint8Array<ArrayBuffer>> {
  return new File(databaseFolder(), DATABASE_NAME).bytes()
}

/** In bytes. Null where the system will not say. */
export async function freeSpace(): Promise<number | null> {
  // The library's figure for iOS leaves out what the system would purge to make room.
  return (await iosPrivacy()?.availableCapacity(Paths.document.uri)) ?? Paths.availableDiskSpace
}
