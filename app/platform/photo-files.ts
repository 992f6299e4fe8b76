import { File } from "expo-file-system"
import { photoFolder } from "./diary-home"

const photoFile = (name: string) => new File(photoFolder(), name)

export async function writePhotoFile(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  const file = photoFile(name)
  file.create({ overwrite: true })
  file.write(bytes)
}

/** Null where the file is missing. */
export async function readPhotoFile(name: string): Promise<Uint8Array<ArrayBuffer> | null> {
  const file = photoFile(name)
  return file.exists ? file.bytes() : null
}

/** Zero where the file is missing. */
export async function photoFileSize(name: string): Promise<number> {
  const file = photoFile(name)
  return file.exists ? file.size : 0
}

export async function hasPhotoFile(name: string): Promise<boolean> {
  return photoFile(name).exists
}

export async function removePhotoFile(name: string): Promise<void> {
  const file = photoFile(name)
  if (file.exists) file.delete()
}

export async function listPhotoFiles(): Promise<string[]> {
  return photoFolder()
    .list()
    .map((entry) => entry.name)
}

/** An address that an image can load, until it is released. Null where the file is missing. */
export async function openPhotoUri(name: string): Promise<string | null> {
  const file = photoFile(name)
  return file.exists ? file.uri : null
}

export function releasePhotoUri(_uri: string): void {
  // A file's address holds nothing open.
}
