import type { NavigationContainerRefWithCurrent } from "@react-navigation/native"
import { useEffect } from "react"
import { useDialogs } from "app/components/dialogs/dialogs"
import { describeError } from "app/i18n/describe"
import { formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { useAppStore } from "app/models/stores/app-store"
import { startChores } from "app/models/stores/chores"
import { onNotificationTap } from "app/platform/notifications"
import { groupBy } from "app/rules/collections"
import { checkDay } from "app/rules/days"
import type { Day } from "app/rules/records"
import { takeUnfinishedDeletion } from "app/services/delete-all"
import { afterPaint } from "app/utils/after-paint"
import type { StackRoutes } from "./routes"

const MOST_DAYS_NAMED = 3

function lostPhotoText(days: Day[]): string {
  const byDay = [...groupBy(days, (day) => day)]
  if (byDay.length > MOST_DAYS_NAMED) return t("photo.lostMany", { count: days.length })
  return byDay
    .map(([day, photos]) =>
      t(checkDay(day) ? "photo.lostUndated" : "photo.lost", {
        count: photos.length,
        date: checkDay(day) ? "" : formatDay(day),
      }),
    )
    .join("\n")
}

/** What runs beside the screens, from just after the first one shows. */
export function useChores(navigation: NavigationContainerRefWithCurrent<StackRoutes>): void {
  const store = useAppStore()
  const dialogs = useDialogs()

  useEffect(() => {
    const stops: (() => void)[] = []
    const openDay = (day: Day) =>
      store.noticeSeen &&
      navigation.navigate("Tabs", { screen: "Calendar", params: { day } }, { pop: true })
    const tellOfLost = (days: Day[]) =>
      days.length > 0 && dialogs.tell(t("photo.lostTitle"), lostPhotoText(days))
    async function tellOfLastRun() {
      if (await takeUnfinishedDeletion(store.diary))
        await dialogs.tell(t("settings.notDeletedTitle"), t("settings.notDeleted"))
      await tellOfLost(await store.tidied())
    }

    const cancel = afterPaint(() => {
      stops.push(startChores(store), onNotificationTap(openDay))
      tellOfLastRun().catch((error) => dialogs.toast(describeError(error)))
    })
    return () => {
      cancel()
      for (const stop of stops) stop()
    }
  }, [store, navigation, dialogs])
}
