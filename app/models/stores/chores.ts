import { AppState } from "react-native"
import { describeError } from "app/i18n/describe"
import { openShop } from "app/platform/billing"
import { onNotificationTap } from "app/platform/notifications"
import type { Diary } from "app/services/diary"
import { tidyAfterStart } from "app/services/housekeeping"
import { mendReminders } from "app/services/reminders"
import { PurchaseStore } from "./purchase-store"

export interface Chores {
  purchases: PurchaseStore
  /** Why a photo that arrived while the app was closed could not be kept. */
  rescueError?: string
  onReminderTap: typeof onNotificationTap
  stop(): void
}

/** Finishes the last run's work, and keeps reminders and the purchase in line from then on. */
export async function startChores({ diary }: { diary: Diary }): Promise<Chores> {
  const purchases = new PurchaseStore(await openShop())
  const catchUp = () => {
    void mendReminders(diary)
    void purchases.service.refresh()
  }
  const stopMending = diary.db.onWrite(() => void mendReminders(diary))
  const onReturn = AppState.addEventListener("change", (state) => state === "active" && catchUp())
  catchUp()
  return {
    purchases,
    onReminderTap: onNotificationTap,
    rescueError: await tidyAfterStart(diary).then(() => undefined, describeError),
    stop() {
      stopMending()
      onReturn.remove()
    },
  }
}
