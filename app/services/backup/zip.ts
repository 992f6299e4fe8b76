import type { Reader } from "@zip.js/zip.js/lib/zip-core-native.js"

export type Zip = typeof import("@zip.js/zip.js/lib/zip-core-native.js")

/** Encryption is slow, so it goes in pieces between which the screen can draw. */
export async function loadZip(encrypts: boolean): Promise<Zip> {
  const zip = await import("@zip.js/zip.js/lib/zip-core-native.js")
  zip.configure({ useWebWorkers: false, chunkSize: (encrypts ? 64 : 512) * 1024 })
  return zip
}

export function sliceReader(
  zip: Zip,
  size: number,
  readUint8Array: (offset: number, length: number) => Promise<Uint8Array>,
): Reader<null> {
  return Object.assign(new zip.Reader(null), { size, readUint8Array })
}
