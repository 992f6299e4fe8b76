import { Directory, File, Paths } from "expo-file-system"
import { getFreeDiskStorageAsync } from "expo-file-system/legacy"
import { MEGABYTE } from "app/rules/limits"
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
  // Paths' figure leaves out what iOS would purge, and includes what Android reserves.
  return (await iosPrivacy()?.availableCapacity(Paths.document.uri)) ?? getFreeDiskStorageAsync()
}

/** More than a failed write of a photo leaves free. */
const NEARLY_FULL = 20 * MEGABYTE

/** iOS words its errors in the phone's language, so their text cannot tell. */
export function diskIsFull(): boolean {
  return (Paths.availableDiskSpace ?? Infinity) < NEARLY_FULL
}
