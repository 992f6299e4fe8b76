import type { Sql } from "app/db/database"
import { markLoose, unmarkLoose } from "app/db/loose-photos"
import { listTouchUps } from "app/db/session-neighbours"
import { insertSessions, readSession, updateSession } from "app/db/sessions"
import { markUnexported } from "app/db/unexported"
import { canTouchUp } from "app/rules/editor/touch-ups"
import { Refusal } from "app/rules/problem"
import type { Session } from "app/rules/records"

export const fileNamesOf = (owner: { photos: { fileName: string }[] } | null): string[] =>
  owner?.photos.map((photo) => photo.fileName) ?? []

/** Every write of a session ends here, which keeps its photos' files and its export in step. */
export async function storeSession(
  sql: Sql,
  session: Session,
  stored: Session | null,
): Promise<void> {
  await (stored ? updateSession(sql, session, stored) : insertSessions(sql, [session]))
  const [had, has] = [fileNamesOf(stored), fileNamesOf(session)]
  await markLoose(
    sql,
    had.filter((name) => !has.includes(name)),
  )
  await unmarkLoose(
    sql,
    has.filter((name) => !had.includes(name)),
  )
  await markUnexported(sql, session.id, session.updatedAt)
}

/** Changes part of a saved session, as it is at this moment. */
export async function changeSession(
  sql: Sql,
  id: string,
  change: (stored: Session, now: number) => Partial<Session>,
): Promise<void> {
  const stored = await readSession(sql, id)
  if (!stored) throw new Refusal({ code: "recordGone" })
  const now = Date.now()
  await storeSession(sql, { ...stored, ...change(stored, now), updatedAt: now }, stored)
}

/** Each of its touch-ups that it no longer fits becomes a full session. With null, all do. */
export async function releaseTouchUps(
  sql: Sql,
  id: string,
  session: Session | null,
): Promise<void> {
  for (const touchUp of await listTouchUps(sql, id)) {
    if (!session || !canTouchUp(session, touchUp))
      await changeSession(sql, touchUp.id, () => ({ touchUpOf: null }))
  }
}
