import {
  ERR_UNSAFE_FILENAME,
  type FileEntry,
  Reader,
  ZipReader,
} from "@zip.js/zip.js/lib/zip-core-native.js"
import type { OpenFile } from "app/platform/backup-picker"
import { MEGABYTE } from "app/rules/limits"
import { Refusal } from "app/rules/problem"
import { DIARY_ENTRY } from "./format"

export interface Archive {
  /** Unpacked, in bytes. Zero for an entry that is not there. */
  sizeOf(name: string): number
  /** Null for an entry that is not there. Refuses one that is damaged or past the limit. */
  read(name: string, limitMegabytes: number): Promise<Uint8Array<ArrayBuffer> | null>
}

/** Stored, Deflate and Deflate64. */
const READABLE_METHODS = [0, 8, 9]

class FileSlices extends Reader<OpenFile> {
  private failure: unknown

  constructor(private readonly file: OpenFile) {
    super(file)
    this.size = file.size
  }

  readUint8Array(offset: number, length: number) {
    return this.file.read(offset, length).catch((error) => Promise.reject((this.failure = error)))
  }

  /** A disk that fails must not be taken for a damaged backup. */
  rethrowReadFailure(): void {
    if (this.failure) throw this.failure
  }
}

async function listEntries(slices: FileSlices): Promise<FileEntry[]> {
  const reader = new ZipReader(slices, {
    useWebWorkers: false,
    checkCrc32: true,
    // Zip tools differ in harmless ways here, and the checksums guard the contents.
    checkLocalDirectory: false,
  })
  try {
    // Some Windows tools write backslashes.
    const entries = await reader.getEntries({
      normalizeFilename: (name) => name.replace(/\\/g, "/"),
    })
    return entries.filter((entry): entry is FileEntry => !entry.directory)
  } catch (error) {
    slices.rethrowReadFailure()
    const { message, filename = "" } = error as Error & { filename?: string }
    if (message === ERR_UNSAFE_FILENAME) {
      throw new Refusal({ code: "backupUnsafeName", values: { name: filename } })
    }
    const startsAsZip = String.fromCharCode(...(await slices.readUint8Array(0, 2))) === "PK"
    throw new Refusal({ code: startsAsZip ? "backupCutOff" : "backupNotZip" })
  }
}

/** Zipping a backup again may put it inside a folder, beside macOS's litter. */
function findRoot(entries: FileEntry[]): string {
  const diaries = entries
    .map((entry) => entry.filename)
    .filter((name) => name.split("/").at(-1) === DIARY_ENTRY && !name.includes("__MACOSX/"))
  if (diaries.length === 1) return diaries[0].slice(0, -DIARY_ENTRY.length)
  if (diaries.length) throw new Refusal({ code: "backupSeveralDiaries" })
  const nested = entries.some(({ filename }) => /\.zip$/i.test(filename))
  throw new Refusal({ code: nested ? "backupNested" : "backupNoDiary" })
}

async function unpack(slices: FileSlices, entry: FileEntry, name: string, limit: number) {
  if (entry.encrypted) throw new Refusal({ code: "backupEncrypted" })
  if (!READABLE_METHODS.includes(entry.compressionMethod)) {
    throw new Refusal({ code: "backupCompression" })
  }
  if (entry.uncompressedSize > limit * MEGABYTE) {
    const code = name === DIARY_ENTRY ? "backupEntryTooLarge" : "backupPhotoTooLarge"
    throw new Refusal({ code, values: { name, limit } })
  }
  // The library counts while it unpacks, and stops an entry that outgrows its declared size.
  const bytes = new Uint8Array(entry.uncompressedSize)
  let filled = 0
  const write = (chunk: Uint8Array) => {
    bytes.set(chunk, filled)
    filled += chunk.length
  }
  await entry.getData(new WritableStream({ write })).catch(() => {
    slices.rethrowReadFailure()
    throw new Refusal({ code: "backupDamaged", values: { name } })
  })
  return bytes
}

export async function openArchive(file: OpenFile): Promise<Archive> {
  const slices = new FileSlices(file)
  const entries = await listEntries(slices)
  const root = findRoot(entries)
  const byName = new Map(entries.map((entry) => [entry.filename, entry]))
  return {
    sizeOf: (name) => byName.get(root + name)?.uncompressedSize ?? 0,
    async read(name, limitMegabytes) {
      const entry = byName.get(root + name)
      return entry ? unpack(slices, entry, name, limitMegabytes) : null
    },
  }
}
