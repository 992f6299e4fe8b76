import { loadAsync } from "expo-font"
import { FONT_FILES } from "app/theme/font-files"

/** A build has its fonts embedded, so this has work to do only in Expo Go. */
export function loadFonts(): Promise<unknown> {
  return loadAsync(FONT_FILES)
}
