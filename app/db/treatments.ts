import { eq, getTableColumns, sql as raw } from "drizzle-orm"
import type { TreatmentStatus } from "app/rules/calendar/due-dates"
import type { Day, Treatment } from "app/rules/records"
import type { Sql } from "./database"
import { inAnyDraft } from "./drafts"
import { treatments } from "./schema"
import { IS_FULL } from "./session-order"

/** Every treatment, archived ones too, in the regimen's order. */
export function listTreatments(sql: Sql): Promise<TreatmentStatus[]> {
  const lastSessionDate = raw<Day | null>`(
    SELECT localDate FROM sessions WHERE treatmentId = treatments.id AND ${IS_FULL}
    ORDER BY localDate DESC LIMIT 1)`
  return sql
    .select({ ...getTableColumns(treatments), lastSessionDate })
    .from(treatments)
    .orderBy(treatments.sortOrder, treatments.createdAt, treatments.id)
}

export async function insertTreatment(sql: Sql, treatment: Treatment): Promise<void> {
  await sql.insert(treatments).values(treatment)
}

export async function updateTreatment(
  sql: Sql,
  id: string,
  change: Partial<Treatment>,
): Promise<void> {
  await sql.update(treatments).set(change).where(eq(treatments.id, id))
}

export async function deleteTreatmentRow(sql: Sql, id: string): Promise<void> {
  await sql.delete(treatments).where(eq(treatments.id, id))
}

/** Whether a session, sketch or draft refers to the treatment. */
export async function isTreatmentUsed(sql: Sql, id: string): Promise<boolean> {
  const [[used]] = await sql.values<[number]>(raw`SELECT
    EXISTS (SELECT 1 FROM sessions WHERE treatmentId = ${id})
    OR EXISTS (SELECT 1 FROM sketches WHERE treatmentId = ${id})
    OR ${inAnyDraft(id)}`)
  return used === 1
}
