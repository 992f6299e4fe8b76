import { requireOptionalNativeModule } from "expo"

interface DiaryPrivacy {
  excludeFromBackup(folderUri: string): Promise<void>
  closeShareSheet(): Promise<void>
}

/** modules/diary-privacy. Android needs neither call, and has no such module. */
export function iosPrivacy(): DiaryPrivacy | null {
  return requireOptionalNativeModule<DiaryPrivacy>("DiaryPrivacy")
}
