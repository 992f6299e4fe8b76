import type * as Phone from "./diary-home"

export const DATABASE_NAME: typeof Phone.DATABASE_NAME = "diary.db"

// expo-sqlite keeps each database in a pool file, behind a header that starts with its path.
const POOL_HEADER_BYTES = 4096

let claimed: Promise<void> | undefined

/** Only one tab can hold the database, so a second one waits until the first closes. */
export const claimDiary: typeof Phone.claimDiary = () =>
  (claimed ??= new Promise((resolve) => {
    void navigator.locks.request(DATABASE_NAME, () => new Promise(() => resolve()))
  }))

export async function privateFolder(name: string): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory()
  return root.getDirectoryHandle(name, { create: true })
}

/** Resolves to null where the file or folder is missing. */
export function ifPresent<T>(lookup: Promise<T>): Promise<T | null> {
  return lookup.catch((error: DOMException) => {
    if (error.name === "NotFoundError") return null
    throw error
  })
}

export const readRawDatabase: typeof Phone.readRawDatabase = async () => {
  for await (const handle of (await privateFolder("expo-sqlite")).values()) {
    const file = await (handle as FileSystemFileHandle).getFile()
    const [path] = (await file.slice(0, 512).text()).split("\0")
    if (path.endsWith(DATABASE_NAME)) {
      return new Uint8Array(await file.slice(POOL_HEADER_BYTES).arrayBuffer())
    }
  }
  throw new Error(`${DATABASE_NAME} was not found`)
}

export const freeSpace: typeof Phone.freeSpace = async () => {
  const { quota, usage = 0 } = await navigator.storage.estimate()
  return quota === undefined ? null : quota - usage
}

/** A browser's errors name their cause. */
export const diskIsFull: typeof Phone.diskIsFull = () => false
