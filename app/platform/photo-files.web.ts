import { ifPresent, privateFolder } from "./diary-home.web"
import type * as Phone from "./photo-files"

let opened: Promise<FileSystemDirectoryHandle> | undefined
const folder = () => (opened ??= privateFolder("photos"))

async function photoFile(name: string): Promise<File | null> {
  const handle = await ifPresent((await folder()).getFileHandle(name))
  return handle && handle.getFile()
}

export const writePhotoFile: typeof Phone.writePhotoFile = async (name, bytes) => {
  const handle = await (await folder()).getFileHandle(name, { create: true })
  const stream = await handle.createWritable()
  await stream.write(bytes)
  await stream.close()
}

export const readPhotoFile: typeof Phone.readPhotoFile = async (name) => {
  const file = await photoFile(name)
  return file && new Uint8Array(await file.arrayBuffer())
}

export const photoFileSize: typeof Phone.photoFileSize = async (name) =>
  (await photoFile(name))?.size ?? 0

export const hasPhotoFile: typeof Phone.hasPhotoFile = async (name) =>
  !!(await ifPresent((await folder()).getFileHandle(name)))

export const removePhotoFile: typeof Phone.removePhotoFile = async (name) => {
  await ifPresent((await folder()).removeEntry(name))
}

export const listPhotoFiles: typeof Phone.listPhotoFiles = async () =>
  Array.fromAsync((await folder()).keys())

export const openPhotoUri: typeof Phone.openPhotoUri = async (name) => {
  const file = await photoFile(name)
  return file && URL.createObjectURL(file)
}

export const releasePhotoUri: typeof Phone.releasePhotoUri = (uri) => URL.revokeObjectURL(uri)
