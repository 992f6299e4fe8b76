import { requireOptionalNativeModule } from "expo"
import { Directory, File, Paths } from "expo-file-system"

export const DATABASE_NAME = "diary.db"

const databaseFolder = () => new Directory(Paths.document, "SQLite")
export const photoFolder = (): Directory => new Directory(Paths.document, "photos")

interface BackupExclusion {
  exclude(folderUri: string): Promise<void>
}

/** Readies the diary's folders, before the database opens. */
export async function claimDiary(): Promise<void> {
  // Android has no such module: its manifest turns backup off.
  const iCloud = requireOptionalNativeModule<BackupExclusion>("BackupExclusion")
  for (const folder of [databaseFolder(), photoFolder()]) {
    folder.create({ idempotent: true })
    await iCloud?.exclude(folder.uri)
  }
}

/** The database as it lies on disk, for when it cannot be opened. */
export function readRawDatabase(): Promise<Uint8Array<ArrayBuffer>> {
  return new File(databaseFolder(), DATABASE_NAME).bytes()
}

/** In bytes. Null where the system will not say. */
export async function freeSpace(): Promise<number | null> {
  return Paths.availableDiskSpace
}
