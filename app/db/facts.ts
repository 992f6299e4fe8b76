import { eq } from "drizzle-orm"
import type { Day, Instant } from "app/rules/records"
import type { CountAnswers } from "app/rules/shelf/counts"
import type { Sql } from "./database"
import { facts } from "./schema"

export interface Facts {
  lastExportAt: Instant
  /** The Calendar asks for no export before this day. */
  quietUntil: Day
  lastCountAnswers: CountAnswers
  /** The ids of the two photos in Compare. */
  comparedPair: string[]
}

export async function readFact<Key extends keyof Facts>(
  sql: Sql,
  key: Key,
): Promise<Facts[Key] | null> {
  const [row] = await sql.select().from(facts).where(eq(facts.key, key))
  return row ? (row.value as Facts[Key]) : null
}

export async function putFact<Key extends keyof Facts>(
  sql: Sql,
  key: Key,
  value: Facts[Key],
): Promise<void> {
  await sql
    .insert(facts)
    .values({ key, value })
    .onConflictDoUpdate({ target: facts.key, set: { value } })
}

export async function deleteFact(sql: Sql, key: keyof Facts): Promise<void> {
  await sql.delete(facts).where(eq(facts.key, key))
}
