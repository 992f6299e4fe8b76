import { getDocumentAsync } from "expo-document-picker"
import { File, FileMode } from "expo-file-system"
import { copyAsync } from "expo-file-system/legacy"
import { Platform } from "react-native"
import { newId } from "./ids"
import { scratchPath } from "./scratch"
import { showSystemPrompt } from "./system-prompts"

export interface ChosenFile {
  size: number
  /** How much free space opening it takes. */
  copySize: number
  open(): Promise<OpenFile>
}

export interface OpenFile {
  size: number
  read(offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>
  close(): void
}

/** Null on a cancel. */
export async function chooseBackupFile(): Promise<ChosenFile | null> {
  const { assets } = await showSystemPrompt(() => getDocumentAsync({ copyToCacheDirectory: false }))
  if (!assets) return null
  const source = new File(assets[0].uri)
  const size = assets[0].size ?? 0
  // iOS hands over a copy of our own. Android's content:// handles may close in mid-read.
  const isCopy = Platform.OS === "ios"
  return {
    size,
    copySize: isCopy ? 0 : size,
    async open() {
      const file = scratchPath(`restore-${newId()}.zip`)
      await (isCopy ? source.move(file) : source.copy(file))
      // A cloud drive can answer with a pipe, which only the older call reads.
      if (!isCopy && !file.size) await copyAsync({ from: assets[0].uri, to: file.uri })
      const handle = file.open(FileMode.ReadOnly)
      return {
        size: file.size,
        async read(offset, length) {
          handle.offset = offset
          return handle.readBytes(length)
        },
        close() {
          handle.close()
          // A sweep may have taken it while the user fetched a password. The handle outlasts that.
          if (file.exists) file.delete()
        },
      }
    },
  }
}
