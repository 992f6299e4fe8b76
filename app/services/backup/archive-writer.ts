import * as z from "zod/mini"
import type { RecordBatches } from "app/db/whole-diary"
import { LIMITS, MEGABYTE } from "app/rules/limits"
import { isWholeJpeg } from "app/rules/photos/jpeg"
import { thumbnailName } from "app/rules/photos/photos"
import { Refusal } from "app/rules/problem"
import type { DiaryRecords, Photo } from "app/rules/records"
import {
  backupFileName,
  DIARY_ENTRY,
  FORMAT,
  photoEntry,
  RECORD_SCHEMAS,
  type RecordKind,
  thumbnailEntry,
} from "./format"
import { loadZip, sliceReader } from "./zip"

type Bytes = Uint8Array<ArrayBuffer>

export interface BackupSource {
  records: RecordBatches
  photos: Pick<Photo, "id" | "fileName">[]
  readPhoto(name: string): Promise<Bytes | null>
}

function encodeRecord(kind: RecordKind, record: DiaryRecords[RecordKind][number]): string {
  const renamed = "photos" in record && {
    photos: record.photos.map((photo) => ({ ...photo, fileName: backupFileName(photo) })),
  }
  return JSON.stringify(z.encode(RECORD_SCHEMAS[kind], { ...record, ...renamed }))
}

/** One record on each line. */
async function* diaryJson(records: RecordBatches): AsyncGenerator<string> {
  yield JSON.stringify({ ...FORMAT, exportedAt: new Date() }).slice(0, -1)
  for (const kind of Object.keys(RECORD_SCHEMAS) as RecordKind[]) {
    yield `,\n"${kind}": [`
    let separator = "\n"
    for await (const batch of records[kind]()) {
      if (!batch.length) continue
      yield separator + batch.map((record) => encodeRecord(kind, record)).join(",\n")
      separator = ",\n"
    }
    yield "\n]"
  }
  yield "}\n"
}

async function diaryBytes(
  records: RecordBatches,
  breathe: () => Promise<void>,
): Promise<Uint8Array> {
  const parts: string[] = []
  for await (const part of diaryJson(records)) {
    parts.push(part)
    await breathe()
  }
  const bytes = new TextEncoder().encode(parts.join(""))
  // A backup that could not be restored would protect no one.
  const limit = LIMITS.diaryJsonMegabytes
  if (bytes.length <= limit * MEGABYTE) return bytes
  throw new Refusal({ code: "backupEntryTooLarge", values: { name: DIARY_ENTRY, limit } })
}

/** Streams a backup, holding one photo at a time. Gives the ids of photos with no whole file. */
export async function writeArchive(
  source: BackupSource,
  write: (bytes: Bytes) => Promise<void>,
  step: (photosDone: number) => Promise<void>,
  password?: string,
): Promise<string[]> {
  const library = await loadZip(!!password)
  // JPEGs do not compress. Sizes go before each entry, where every unzipper can read them.
  const zip = new library.ZipWriter(new WritableStream({ write }), {
    level: 0,
    dataDescriptor: false,
    password,
    encryptionStrength: 3,
  })
  let done = 0
  const add = (name: string, bytes: Uint8Array) =>
    zip.add(
      name,
      sliceReader(library, bytes.length, (offset, length) =>
        step(done).then(() => bytes.slice(offset, offset + length)),
      ),
    )

  await add(DIARY_ENTRY, await diaryBytes(source.records, () => step(0)))
  const broken: string[] = []
  for (const [index, photo] of source.photos.entries()) {
    const name = backupFileName(photo)
    const full = await source.readPhoto(photo.fileName)
    // Each entry's key takes longer than making a thumbnail again.
    const thumbnail = !password && (await source.readPhoto(thumbnailName(photo.fileName)))
    if (full) await add(photoEntry(name), full)
    if (!full || !isWholeJpeg(full)) broken.push(photo.id)
    if (thumbnail) await add(thumbnailEntry(name), thumbnail)
    await step((done = index + 1))
  }
  await zip.close()
  return broken
}
