import type * as Phone from "./share-sheet"

export const openShareSheet: typeof Phone.openShareSheet = async (file) => {
  Object.assign(document.createElement("a"), { href: file.uri, download: file.name }).click()
}
