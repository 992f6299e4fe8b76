import { Directory, File, FileMode, Paths } from "expo-file-system"
import { fullDisk, Refusal } from "app/rules/problem"
import type { Instant } from "app/rules/records"
import { diskIsFull } from "./diary-home"

/** A file on its way out of the app. */
export interface ScratchFile {
  name: string
  uri: string
}

export type WriteBytes = (bytes: Uint8Array<ArrayBuffer>) => Promise<void>

const OURS = "Scratch"
const LIBRARIES = ["ImagePicker", "ImageManipulator", "DocumentPicker", "Camera", "Print"]

/** An empty place in the cache, in place of any earlier file of that name. */
export function scratchPath(name: string): File {
  const folder = new Directory(Paths.cache, OURS)
  folder.create({ idempotent: true })
  const file = new File(folder, name)
  if (file.exists) file.delete()
  return file
}

/** Leaves no file behind if filling it fails. */
export async function writeScratchFile(
  name: string,
  fill: (write: WriteBytes) => Promise<void>,
): Promise<ScratchFile> {
  const file = scratchPath(name)
  file.create()
  const handle = file.open(FileMode.Truncate)
  try {
    await fill(async (bytes) => handle.writeBytes(bytes))
  } catch (error) {
    // Asked first, since deleting the file makes room.
    const cause = error instanceof Refusal || !diskIsFull() ? error : fullDisk()
    file.delete()
    throw cause
  } finally {
    handle.close()
  }
  return { name, uri: file.uri }
}

export async function discardScratchFile({ uri }: ScratchFile): Promise<void> {
  new File(uri).delete()
}

/** Removes the exports and shared files that were written before an instant. */
export async function sweepScratchBefore(instant: Instant): Promise<void> {
  const folder = new Directory(Paths.cache, OURS)
  for (const file of folder.exists ? folder.list() : []) {
    if (file instanceof File && (file.lastModified ?? 0) < instant) file.delete()
  }
}

/** Removes exports, share images and the pickers' copies, but for those at these addresses. */
export async function sweepScratch(spared: string[] = []): Promise<void> {
  const names = new Set(spared.map((uri) => new File(uri).name))
  for (const name of [OURS, ...LIBRARIES]) {
    const folder = new Directory(Paths.cache, name)
    for (const entry of folder.exists ? folder.list() : [])
      if (!names.has(entry.name)) entry.delete()
  }
}
