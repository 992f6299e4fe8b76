import { BottomTabView } from "@react-navigation/bottom-tabs"
import { NativeStackView } from "@react-navigation/native-stack"
import { Image } from "expo-image"
import { Pressable, ScrollView } from "react-native"
import Svg from "react-native-svg"
import { treatments } from "app/db/schema"
import { formatAmount, formatClockTime, formatDay, formatMonth } from "app/i18n/format"
import { DiaryNavigator } from "app/navigators/diary-navigator"
import { claimDiary } from "app/platform/diary-home"
import { monthOf } from "app/rules/days"
import { CalendarTab } from "app/screens/calendar/calendar-tab"
import type * as Phone from "./warm-up"

const DAY = "2000-01-01"

// Naming an import runs its module, and a first format loads the locale's data.
const SLOW_FIRST_USES = [
  () => treatments,
  () => formatMonth(monthOf(DAY)),
  () => [NativeStackView, BottomTabView],
  () => [DiaryNavigator, CalendarTab],
  () => [Pressable, ScrollView, Svg, Image],
  () => [formatDay(DAY, "fullDay"), formatDay(DAY, "weekday"), formatClockTime("12:00")],
  () => formatAmount(1, "ml"),
]

/** Does the Calendar's one-time work while SQLite's worker starts, and lets it answer between. */
export const warmUp: typeof Phone.warmUp = async () => {
  // The worker starts once the diary is claimed, and nothing must hold that up.
  await claimDiary()
  for (const firstUse of SLOW_FIRST_USES) {
    await new Promise((next) => setTimeout(next))
    firstUse()
  }
}
