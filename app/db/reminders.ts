import { inArray } from "drizzle-orm"
import { insertRows } from "./bulk"
import type { Sql } from "./database"
import { scheduledReminders, treatments } from "./schema"

export type ScheduledReminder = typeof scheduledReminders.$inferSelect

export function listReminders(sql: Sql): Promise<ScheduledReminder[]> {
  return sql.select().from(scheduledReminders)
}

/** Skips a treatment that was deleted while its notification was being scheduled. */
export async function replaceReminders(sql: Sql, reminders: ScheduledReminder[]): Promise<void> {
  const ids = reminders.map((reminder) => reminder.treatmentId)
  const living = await sql.select().from(treatments).where(inArray(treatments.id, ids))
  const rows = reminders.filter(({ treatmentId }) => living.some(({ id }) => id === treatmentId))
  await sql.delete(scheduledReminders)
  await insertRows(sql, scheduledReminders, rows)
}
