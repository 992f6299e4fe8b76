import { useEffect, useState } from "react"
import { AppState } from "react-native"
import {
  askNotificationPermission,
  type NotificationPermission,
  readNotificationPermission,
} from "app/platform/notifications"
import { mendReminders } from "app/services/reminders"
import { useAppStore } from "app/models/stores/app-store"

/** The permission, read again on each return from the system's settings, and a way to ask for it. */
export function useNotificationPermission(): [
  NotificationPermission | undefined,
  () => Promise<void>,
] {
  const { diary } = useAppStore()
  const [permission, setPermission] = useState<NotificationPermission>()
  useEffect(() => {
    const read = () =>
      readNotificationPermission().then(setPermission, () => setPermission("denied"))
    void read()
    const subscription = AppState.addEventListener("change", read)
    return () => subscription.remove()
  }, [])

  async function ask() {
    setPermission(await askNotificationPermission().catch(() => "denied" as const))
    await mendReminders(diary)
  }
  return [permission, ask]
}
