import { shareAsync } from "expo-sharing"
import { duringOwnPrompt } from "./own-prompts"
import type { ScratchFile } from "./scratch"

const FILE_TYPES = {
  jpeg: { mimeType: "image/jpeg", UTI: "public.jpeg" },
  zip: { mimeType: "application/zip", UTI: "public.zip-archive" },
  database: { mimeType: "application/octet-stream", UTI: "public.data" },
}

/** Resolves the same way whether or not the user sent the file anywhere. */
export function openShareSheet(file: ScratchFile, type: keyof typeof FILE_TYPES): Promise<void> {
  return duringOwnPrompt(() => shareAsync(file.uri, FILE_TYPES[type]))
}
