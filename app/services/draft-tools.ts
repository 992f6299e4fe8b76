import { deviceLocale } from "app/i18n/format"
import { newId } from "app/platform/ids"
import type { DraftTools } from "app/rules/editor/draft-maps"

export function draftTools(): DraftTools {
  return { decimalMark: deviceLocale().decimalMark, newId }
}
