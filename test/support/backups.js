import { readFileSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { chooseBackupFile } from "app/platform/backup-picker"
import { photoFileNames } from "app/rules/photos/photos"
import { prepareExport } from "app/services/backup/export"
import { openBackup, replaceDiary, stageBackup } from "app/services/backup/restore"
import { allRecords, photoBytes, photoFiles } from "./diary"
import { phone } from "./phone"

export const job = (more) => ({ signal: new AbortController().signal, report() {}, ...more })

export async function exportBytes(diary, password) {
  const { file } = await prepareExport(diary, job(), password)
  return new Uint8Array(readFileSync(file.uri.replace("file://", "")))
}

export function offerFile(bytes) {
  const path = join(phone.root, "chosen.zip")
  writeFileSync(path, bytes)
  phone.pickedDocument = { uri: `file://${path}`, size: bytes.length }
}

export async function stageBytes(diary, bytes, running = job(), password) {
  offerFile(bytes)
  const archive = await openBackup(await chooseBackupFile())
  return stageBackup(diary, archive, running, password).finally(() => archive.close())
}

export async function restoreBytes(diary, bytes, password) {
  const staged = await stageBytes(diary, bytes, job(), password)
  await replaceDiary(diary, staged)
  return staged
}

/** Every record, with each photo's bytes in place of its file's name. */
export async function contents(diary) {
  const records = await allRecords(diary)
  const present = new Set(photoFiles())
  for (const photo of records.sessions.flatMap((session) => session.photos)) {
    photo.fileName = photoFileNames(photo).map((name) =>
      present.has(name) ? photoBytes(name).toString("base64") : null,
    )
  }
  return records
}
