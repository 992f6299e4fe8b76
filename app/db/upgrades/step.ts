import type { Sql } from "app/db/database"
import type { Instant } from "app/rules/records"

/** Data of an older format. Today's types do not describe it, and nothing has checked it yet. */
export type Older = Record<string, unknown>

export interface UpgradeContext {
  report(done: number, total: number): void
  /** Format 1 kept this outside the database. */
  readLastExport(): Promise<Instant | null>
  /** Converts what else it kept outside: an open picker's destination, and shown reminders. */
  convertOutside(): Promise<void>
}

/** What a format needs beyond its SQL script. */
export interface Step {
  /** SQL to run before the script, to set aside what it drops. */
  before?: string
  /** Runs after the script. It uses raw SQL, since the schema in code may be a later one. */
  rows?(sql: Sql, context: UpgradeContext): Promise<void>
  /** Both change their argument. */
  draft?(draft: Older): void
  backup?(diary: Older): void
}

/** The records under a key. Anything else there is left for the backup's check to name. */
export function listed(owners: Older[], key: string): Older[] {
  return owners
    .flatMap((owner) => (Array.isArray(owner[key]) ? (owner[key] as unknown[]) : []))
    .filter((item): item is Older => typeof item === "object" && item !== null)
}
