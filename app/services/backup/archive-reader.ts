import type { FileEntry } from "@zip.js/zip.js/lib/zip-core-native.js"
import type { OpenFile } from "app/platform/backup-picker"
import { unique } from "app/rules/collections"
import { LIMITS, MEGABYTE } from "app/rules/limits"
import { Refusal } from "app/rules/problem"
import { DIARY_ENTRY } from "./format"
import { loadZip, sliceReader } from "./zip"

/** Stored, Deflate and Deflate64. */
const READABLE_METHODS = [0, 8, 9]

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

/** A chosen backup. It stays open through wrong passwords, until it is closed. */
export class Archive {
  /** Runs between pieces. It lets the screen draw, and throws after a cancel. */
  breathe = async (): Promise<void> => {}
  private entries = new Map<string, FileEntry>()
  private password?: string
  /** A disk that fails, or a cancel, must not be taken for a damaged backup. */
  private interruption: unknown

  private constructor(private readonly file: OpenFile) {}

  /** It closes the file, also when it refuses it. */
  static async open(file: OpenFile): Promise<Archive> {
    const archive = new Archive(file)
    try {
      const entries = await archive.list()
      const root = findRoot(entries)
      const own = entries.filter(({ filename }) => filename.startsWith(root))
      archive.entries = new Map(own.map((entry) => [entry.filename.slice(root.length), entry]))
      return archive
    } catch (error) {
      file.close()
      throw error
    }
  }

  get isProtected(): boolean {
    return [...this.entries.values()].some((entry) => entry.encrypted)
  }

  /** Unpacked, in bytes. Zero for an entry that is not there. */
  sizeOf(name: string): number {
    return this.entries.get(name)?.uncompressedSize ?? 0
  }

  /** Comes first, since only a whole entry proves a password. */
  async readDiary(typed = ""): Promise<Uint8Array> {
    const { ERR_INVALID_PASSWORD } = await loadZip(this.isProtected)
    const read = async () => (await this.read(DIARY_ENTRY, LIMITS.diaryJsonMegabytes))!
    if (!this.isProtected) return read()
    // Another tool may have been given an accent as two characters.
    for (this.password of unique([typed.normalize("NFC"), typed.normalize("NFD")]).filter(
      Boolean,
    )) {
      try {
        return await read()
      } catch (error) {
        if (!isDamage(error)) throw error
        // If the password opens a photo, it is the diary that is wrong.
        const photo = [...this.entries].find(
          ([name, { encrypted }]) => encrypted && name.endsWith(".jpg"),
        )
        const opens = photo
          ? await this.readPhoto(photo[0])
          : (error.cause as Error | undefined)?.message !== ERR_INVALID_PASSWORD
        if (opens) throw error
      }
    }
    throw new Refusal({ code: "passwordWrong" })
  }

  /** Null where it is not there, and false where it is damaged. */
  readPhoto(name: string): Promise<Uint8Array<ArrayBuffer> | null | false> {
    return this.read(name, LIMITS.backupPhotoMegabytes).catch((error) =>
      isDamage(error) ? false : Promise.reject(error),
    )
  }

  close(): void {
    this.file.close()
  }

  private async read(name: string, limit: number): Promise<Uint8Array<ArrayBuffer> | null> {
    const entry = this.entries.get(name)
    if (!entry) return null
    const damage = new Refusal({ code: "backupDamaged", values: { name } })
    // A plain entry would open with any password.
    if (this.password && !entry.encrypted) throw damage
    if (!READABLE_METHODS.includes(entry.compressionMethod))
      throw new Refusal({ code: "backupCompression" })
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
    this.interruption = undefined
    await entry
      .getData(new WritableStream({ write }), { password: this.password })
      .catch((cause) => {
        throw this.interruption ?? Object.assign(damage, { cause })
      })
    return bytes
  }

  private async list(): Promise<FileEntry[]> {
    const { file } = this
    const zip = await loadZip(false)
    const slices = sliceReader(zip, file.size, (offset, length) =>
      this.breathe()
        .then(() => file.read(offset, length))
        .catch((error) => Promise.reject((this.interruption = error))),
    )
    // Zip tools differ in harmless ways in local headers, and the checksums guard the contents.
    const reader = new zip.ZipReader(slices, { checkCrc32: true, checkLocalDirectory: false })
    try {
      // Some Windows tools write backslashes.
      const entries = await reader.getEntries({
        normalizeFilename: (name) => name.replace(/\\/g, "/"),
      })
      return entries.filter((entry): entry is FileEntry => !entry.directory)
    } catch (error) {
      if (this.interruption) throw this.interruption
      const { message, filename: name = "" } = error as Error & { filename?: string }
      if (message === zip.ERR_UNSAFE_FILENAME)
        throw new Refusal({ code: "backupUnsafeName", values: { name } })
      const startsAsZip = String.fromCharCode(...(await file.read(0, 2))) === "PK"
      throw new Refusal({ code: startsAsZip ? "backupCutOff" : "backupNotZip" })
    }
  }
}

function isDamage(error: unknown): error is Refusal {
  return error instanceof Refusal && error.problem.code === "backupDamaged"
}
