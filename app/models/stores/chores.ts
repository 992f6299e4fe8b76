import { AppState } from "react-native"
import { onConnectionChange } from "app/platform/network"
import { tidyOnReturn } from "app/services/housekeeping"
import { mendReminders } from "app/services/reminders"
import { AppStore } from "./app-store"

/** Keeps reminders, the purchase and the cache in line, until the result is called. */
export function startChores(store: AppStore): () => void {
  const { diary } = store
  const askStore = () =>
    void store.purchases().then(
      ({ service }) => service.refresh(),
      () => undefined,
    )
  const catchUp = () => {
    void mendReminders(diary)
    askStore()
  }
  const stopMending = diary.db.onWrite(() => void mendReminders(diary))
  // A payment may have gone through just as the connection dropped.
  const stopAsking = onConnectionChange(askStore)
  const onReturn = AppState.addEventListener("change", (state) => {
    if (state !== "active") return
    catchUp()
    void tidyOnReturn()
  })
  catchUp()
  return () => {
    stopMending()
    stopAsking()
    onReturn.remove()
  }
}
