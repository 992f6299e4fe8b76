import { requireOptionalNativeModule } from "expo"

interface DiaryPrivacy {
  excludeFromBackup(folderUri: string): Promise<void>
  closeShareSheet(): Promise<void>
  availableCapacity(folderUri: string): Promise<number | null>
}

/** modules/diary-privacy. Android needs none of these, and has no such module. */
export function iosPrivacy(): DiaryPrivacy | null {
  return requireOptionalNativeModule<DiaryPrivacy>("DiaryPrivacy")
}
