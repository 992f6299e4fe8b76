import { mkdir, open } from "node:fs/promises"
import { dirname } from "node:path"
import { writeArchive } from "app/services/backup/archive-writer"
import { drawPhotos, photoFilesOf } from "./photos"

/** Writes records as a backup, through the app's own writer. `fullPhoto` replaces the small ones. */
export async function writeSampleBackup(records, path, fullPhoto, password) {
  const pictures = await drawPhotos()
  const files = new Map(photoFilesOf(records.sessions))
  const batches = Object.entries(records).map(([kind, list]) => [kind, () => [list]])
  const source = {
    records: Object.fromEntries(batches),
    photos: records.sessions.flatMap((session) => session.photos),
    readPhoto: async (name) =>
      (!name.includes(".thumb.") && fullPhoto) || pictures[files.get(name)],
  }
  await mkdir(dirname(path), { recursive: true })
  const file = await open(path, "w")
  await writeArchive(
    source,
    (bytes) => file.writeFile(bytes),
    async () => {},
    password,
  )
  await file.close()
}
