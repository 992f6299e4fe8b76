import { listReminders, replaceReminders, type ScheduledReminder } from "app/db/reminders"
import { listTreatments } from "app/db/treatments"
import {
  cancelNotification,
  dismissShownNotifications,
  listNotificationIds,
  readNotificationPermission,
  scheduleNotification,
} from "app/platform/notifications"
import { dueItems, wantedReminders } from "app/rules/calendar/due-dates"
import { createQueue } from "app/utils/queue"
import type { Diary } from "./diary"

const oneAtATime = createQueue()

// Android may deliver an hour or more late. Until then a passed reminder is still owed.
const LATE_DELIVERY_MS = 3 * 60 * 60 * 1000

// A force-stop cancels Android's alarms and leaves them listed, so each run schedules its own.
const scheduledInThisRun = new WeakSet<Diary>()

async function mend(diary: Diary): Promise<void> {
  const { db } = diary
  const permission = await readNotificationPermission()
  if (permission === "needsPhone") return
  const now = Date.now()
  const treatments = permission === "granted" ? await db.read(listTreatments) : []
  const recorded = await db.read(listReminders)
  const inSystem = await listNotificationIds()

  const wanted = wantedReminders(treatments, now - LATE_DELIVERY_MS)
  const kept = recorded.filter(
    ({ treatmentId, fireAt, notificationId }) =>
      inSystem.includes(notificationId) &&
      (scheduledInThisRun.has(diary) || fireAt <= now) &&
      wanted.some((want) => want.treatmentId === treatmentId && want.fireAt === fireAt),
  )
  for (const id of inSystem) {
    if (!kept.some(({ notificationId }) => notificationId === id)) await cancelNotification(id)
  }

  const added: ScheduledReminder[] = []
  for (const want of wanted) {
    const { treatmentId, fireAt } = want
    if (fireAt <= now || kept.some((reminder) => reminder.treatmentId === treatmentId)) continue
    // One refusal must not cost the other treatments their reminders.
    const notificationId = await scheduleNotification(want).catch(() => null)
    if (notificationId) added.push({ treatmentId, fireAt, notificationId })
  }
  if (added.length || kept.length < recorded.length) {
    await db.writeQuietly((sql) => replaceReminders(sql, [...kept, ...added]))
  }
  scheduledInThisRun.add(diary)

  const due = dueItems(treatments)
  await dismissShownNotifications(({ day, treatmentId }) =>
    due.some((item) => item.day === day && item.treatment.id === treatmentId),
  )
}

/** Compares what should be scheduled with what is. Never fails: the next run tries again. */
export function mendReminders(diary: Diary): Promise<void> {
  return oneAtATime(() => mend(diary)).catch(() => undefined)
}
