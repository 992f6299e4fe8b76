import { eq, getTableColumns, sql as raw } from "drizzle-orm"
import type { TreatmentStatus } from "app/rules/due-dates"
import type { Day, Treatment } from "app/rules/records"
import type { Sql } from "./database"
import { treatments } from "./schema"

/** Every treatment, archived ones too, in the regimen's order. */
export function listTreatments(sql: Sql): Promise<TreatmentStatus[]> {
  const lastSessionDate = raw<Day | null>`(
    SELECT max(localDate) FROM sessions WHERE treatmentId = treatments.id)`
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
