import * as Notifications from "expo-notifications"
import { Platform } from "react-native"
import { t } from "app/i18n/i18n"
import type { WantedReminder } from "app/rules/calendar/due-dates"
import type { Day } from "app/rules/records"
import { showSystemPrompt } from "./system-prompts"

export type NotificationPermission = "granted" | "denied" | "undetermined" | "needsPhone"

const CHANNEL = "due-dates"

// Android asks for permission only once a channel exists.
async function createChannel(): Promise<void> {
  if (Platform.OS !== "android") return
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: t("reminder.channel"),
    importance: Notifications.AndroidImportance.DEFAULT,
  })
}

export async function readNotificationPermission(): Promise<NotificationPermission> {
  // Android says "denied" before it has ever asked.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync()
  return granted ? "granted" : canAskAgain ? "undetermined" : "denied"
}

export async function askNotificationPermission(): Promise<NotificationPermission> {
  await createChannel()
  return (await showSystemPrompt(() => Notifications.requestPermissionsAsync())).status
}

export async function listNotificationIds(): Promise<string[]> {
  const scheduled = await Notifications.getAllScheduledNotificationsAsync()
  return scheduled.map((request) => request.identifier)
}

/** A lock screen is public, so the text names nothing. */
export async function scheduleNotification({
  fireAt,
  day,
  treatmentId,
}: WantedReminder): Promise<string> {
  await createChannel()
  return Notifications.scheduleNotificationAsync({
    content: { title: t("reminder.title"), body: t("reminder.body"), data: { day, treatmentId } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: fireAt,
      channelId: CHANNEL,
    },
  })
}

export function cancelNotification(id: string): Promise<void> {
  return Notifications.cancelScheduledNotificationAsync(id)
}

/** Takes out of the tray each reminder that is no longer due. */
export async function dismissShownNotifications(
  isStillDue: (reminder: Partial<WantedReminder>) => boolean,
): Promise<void> {
  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    if (isStillDue(request.content.data ?? {})) continue
    await Notifications.dismissNotificationAsync(request.identifier)
  }
}

/** Also reports the tap that started the app. */
export function onNotificationTap(openDay: (day: Day) => void): () => void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  })
  const handle = (response: Notifications.NotificationResponse | null) => {
    const day = response?.notification.request.content.data?.day
    if (typeof day !== "string") return
    Notifications.clearLastNotificationResponse()
    openDay(day)
  }
  handle(Notifications.getLastNotificationResponse())
  const subscription = Notifications.addNotificationResponseReceivedListener(handle)
  return () => subscription.remove()
}
