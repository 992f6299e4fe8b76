import { listReminders, replaceReminders, type ScheduledReminder } from "app/db/reminders"
import { listTreatments } from "app/db/treatments"
import {
  cancelNotification,
  listNotificationIds,
  readNotificationPermission,
  scheduleNotification,
} from "app/platform/notifications"
import { wantedReminders } from "app/rules/due-dates"
import { createQueue } from "app/utils/queue"
import type { Diary } from "./diary"

const oneAtATime = createQueue()

// Android may deliver an hour or more late. Until then a passed reminder is still owed.
const LATE_DELIVERY_MS = 3 * 60 * 60 * 1000

async function mend({ db }: Diary): Promise<void> {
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
      wanted.some((want) => want.treatmentId === treatmentId && want.fireAt === fireAt),
  )
  for (const id of inSystem) {
    if (!kept.some(({ notificationId }) => notificationId === id)) await cancelNotification(id)
  }

  const added: ScheduledReminder[] = []
  for (const { treatmentId, fireAt, day } of wanted) {
    if (fireAt <= now || kept.some((reminder) => reminder.treatmentId === treatmentId)) continue
    // One refusal must not cost the other treatments their reminders.
    const notificationId = await scheduleNotification(fireAt, day).catch(() => null)
    if (notificationId) added.push({ treatmentId, fireAt, notificationId })
  }
  if (added.length || kept.length < recorded.length) {
    await db.writeQuietly((sql) => replaceReminders(sql, [...kept, ...added]))
  }
}

/** Compares what should be scheduled with what is. Never fails: the next run tries again. */
export function mendReminders(diary: Diary): Promise<void> {
  return oneAtATime(() => mend(diary)).catch(() => undefined)
}
