import type { Sql } from "app/db/database"
import { listDraftsOfSession } from "app/db/drafts"
import { listTouchUps, readSummary } from "app/db/session-neighbours"
import { readSession } from "app/db/sessions"
import { readSketch } from "app/db/sketches"
import type { Draft } from "app/rules/editor/drafts"
import type { Session, SessionSummary } from "app/rules/records"
import { type Catalogue, readCatalogue } from "./catalogue"

export interface SessionRecord extends Catalogue {
  session: Session
}

/** Null once the session is deleted. */
export async function readSessionRecord(sql: Sql, id: string): Promise<SessionRecord | null> {
  const [session, catalogue] = await Promise.all([readSession(sql, id), readCatalogue(sql)])
  return session && { session, ...catalogue }
}

export interface SessionStory extends SessionRecord {
  /** The full session that this one touches up. */
  parent: SessionSummary | undefined
  touchUps: SessionSummary[]
  /** Its unsaved edit and follow-ups. */
  drafts: Draft[]
}

export async function readSessionStory(sql: Sql, id: string): Promise<SessionStory | null> {
  const [record, drafts, touchUps] = await Promise.all([
    readSessionRecord(sql, id),
    listDraftsOfSession(sql, id),
    listTouchUps(sql, id),
  ])
  return (
    record && {
      ...record,
      drafts,
      touchUps,
      parent: await readSummary(sql, record.session.touchUpOf),
    }
  )
}

/** A session's maps or a sketch's. Null once it is deleted. */
export async function readMapOwner(sql: Sql, id: string) {
  const [session, { products }] = await Promise.all([readSession(sql, id), readCatalogue(sql)])
  const owner = session ?? (await readSketch(sql, id))
  return owner && { maps: owner.maps, session, products }
}
