import type { Sql } from "app/db/database"
import { readSession } from "app/db/sessions"
import type { Session } from "app/rules/records"
import { type Catalogue, readCatalogue } from "./catalogue"

export interface SessionRecord extends Catalogue {
  session: Session
}

/** Null once the session is deleted. */
export async function readSessionRecord(sql: Sql, id: string): Promise<SessionRecord | null> {
  const [session, catalogue] = await Promise.all([readSession(sql, id), readCatalogue(sql)])
  return session && { session, ...catalogue }
}
