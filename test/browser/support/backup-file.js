import { readFileSync } from "node:fs"
import { strFromU8, unzipSync } from "fflate"

/** Exports through Settings, and returns to the tabs. */
export async function exportDiary(user) {
  await user.tap("Settings")
  await user.tap(/^Export diary/)
  const path = await user.download("Export without a password")
  await user.tap("I saved it")
  await user.button("Delete all data").waitFor()
  await user.tap("Back")
  const entries = unzipSync(readFileSync(path))
  return {
    path,
    entries,
    records: { ...JSON.parse(strFromU8(entries["diary.json"])), exportedAt: null },
  }
}

export function storedFiles(page, folder) {
  return page.evaluate(async (name) => {
    const root = await navigator.storage.getDirectory()
    return Array.fromAsync((await root.getDirectoryHandle(name, { create: true })).keys())
  }, folder)
}
