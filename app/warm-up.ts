import { BottomTabView } from "@react-navigation/bottom-tabs"
import { NativeStackView } from "@react-navigation/native-stack"
import { useFocusInView } from "app/platform/keyboard"
import { treatments } from "app/db/schema"
import { formatMonth } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { DiaryNavigator } from "app/navigators/diary-navigator"

// Naming an import runs its module. The first date is last: it loads the locale, in one long step.
const SLOW_FIRST_USES = [
  () => treatments,
  () => NativeStackView,
  () => BottomTabView,
  () => DiaryNavigator,
  () => useFocusInView,
  () => t("appName"),
  () => formatMonth("2000-01"),
]

/** Does the Calendar's one-time work while SQLite opens, and lets SQLite answer between steps. */
export async function warmUp(): Promise<void> {
  for (const firstUse of SLOW_FIRST_USES) {
    await new Promise((next) => setTimeout(next))
    firstUse()
  }
}
