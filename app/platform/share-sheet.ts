import { shareAsync } from "expo-sharing"
import { showSystemPrompt } from "./system-prompts"
import type { ScratchFile } from "./scratch"

const FILE_TYPES = {
  jpeg: { mimeType: "image/jpeg", UTI: "public.jpeg" },
  zip: { mimeType: "application/zip", UTI: "public.zip-archive" },
  pdf: { mimeType: "application/pdf", UTI: "com.adobe.pdf" },
  database: { mimeType: "application/octet-stream", UTI: "public.data" },
}

/** Resolves the same way whether or not the user sent the file anywhere. */
export function openShareSheet(file: ScratchFile, type: keyof typeof FILE_TYPES): Promise<void> {
  return showSystemPrompt(() => shareAsync(file.uri, FILE_TYPES[type]))
}
