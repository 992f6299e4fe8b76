import type * as Phone from "./backup-picker"
import { chooseFiles } from "./file-input.web"

export const chooseBackupFile: typeof Phone.chooseBackupFile = async () => {
  const [file] = await chooseFiles({})
  if (!file) return null
  const opened: Phone.OpenFile = {
    size: file.size,
    read: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    close: () => undefined,
  }
  return { size: file.size, copySize: 0, open: async () => opened }
}
