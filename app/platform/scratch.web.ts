import { ifPresent, privateFolder } from "./diary-home.web"
import type * as Phone from "./scratch"

const FOLDER = "scratch"
/** Copies of chosen images, until they are imported. */
export const PICKED = "picked"
export const copyNameOf = (uri: string): string => uri.split("/").at(-1)!

export const writeScratchFile: typeof Phone.writeScratchFile = async (name, fill) => {
  const folder = await privateFolder(FOLDER)
  const handle = await folder.getFileHandle(name, { create: true })
  const stream = await handle.createWritable()
  try {
    await fill((bytes) => stream.write(bytes))
    await stream.close()
  } catch (error) {
    await stream.abort()
    await folder.removeEntry(name)
    throw error
  }
  return { name, uri: URL.createObjectURL(await handle.getFile()) }
}

export const discardScratchFile: typeof Phone.discardScratchFile = async ({ name }) =>
  (await privateFolder(FOLDER)).removeEntry(name)

export const sweepScratch: typeof Phone.sweepScratch = async (spared = []) => {
  const [picked, names] = [await privateFolder(PICKED), spared.map(copyNameOf)]
  for (const name of await Array.fromAsync(picked.keys()))
    if (!names.includes(name)) await picked.removeEntry(name)
  const root = await navigator.storage.getDirectory()
  await ifPresent(root.removeEntry(FOLDER, { recursive: true }))
}

export const sweepScratchBefore: typeof Phone.sweepScratchBefore = async (instant) => {
  const folder = await privateFolder(FOLDER)
  for (const handle of await Array.fromAsync(folder.values())) {
    const { lastModified } = await (handle as FileSystemFileHandle).getFile()
    if (lastModified < instant) await folder.removeEntry(handle.name)
  }
}
