import type { Sql } from "app/db/database"
import { deleteDraft } from "app/db/drafts"
import { markLoose, unmarkLoose } from "app/db/loose-photos"
import { addStockMoves, listProducts, reverseSessionMoves } from "app/db/products"
import { deleteSessionRow, insertSessions, readSession, updateSession } from "app/db/sessions"
import { markConverted, readSketch } from "app/db/sketches"
import { newId } from "app/platform/ids"
import { type DraftPhoto, draftKey, type SessionDraft } from "app/rules/drafts"
import { Refusal, refuseIf } from "app/rules/problem"
import type { Session } from "app/rules/records"
import { checkPhotoCount, datedPhoto, toSession } from "app/rules/session-drafts"
import { stockChanges } from "app/rules/stock"
import type { Diary } from "./diary"
import { draftTools } from "./draft-tools"
import { releasePhotos } from "./photo-sweep"

const fileNamesOf = (session: Pick<SessionDraft, "photos"> | null) =>
  session?.photos.map((photo) => photo.fileName) ?? []

async function store(sql: Sql, session: Session, stored: Session | null): Promise<void> {
  await (stored ? updateSession(sql, session) : insertSessions(sql, [session]))
  const kept = fileNamesOf(session)
  await markLoose(
    sql,
    fileNamesOf(stored).filter((name) => !kept.includes(name)),
  )
  await unmarkLoose(sql, kept)
}

/** One transaction: the session, its stock moves, its sketch's conversion and its draft's end. */
export async function saveSession(diary: Diary, draft: SessionDraft): Promise<Session> {
  const session = await diary.db.write(async (sql) => {
    const now = Date.now()
    const stored = await readSession(sql, draft.id)
    if (!stored && !draft.isNew) throw new Refusal({ code: "recordGone" })
    const converts = !stored && draft.sourceSketchId
    const sketch = converts ? await readSketch(sql, converts) : null
    const saved = toSession(
      { ...draft, sourceSketchId: sketch?.id ?? null },
      { stored, products: await listProducts(sql), now },
      draftTools(),
    )

    await store(sql, saved, stored)
    const moves = stockChanges(stored?.usages ?? [], saved.usages).map((change) => ({
      ...change,
      id: newId(),
      reason: "session" as const,
      sessionId: saved.id,
      at: now,
    }))
    await addStockMoves(sql, moves)
    if (sketch) {
      await markConverted(sql, sketch.id, saved.id)
      await deleteDraft(sql, draftKey({ kind: "sketch", id: sketch.id }))
    }
    await deleteDraft(sql, draftKey(draft))
    return saved
  })
  await releasePhotos(diary, fileNamesOf(draft))
  return session
}

export async function deleteSession(diary: Diary, id: string): Promise<void> {
  await diary.db.write(async (sql) => {
    await markLoose(sql, fileNamesOf(await readSession(sql, id)))
    await reverseSessionMoves(sql, id)
    await deleteDraft(sql, draftKey({ kind: "session", id }))
    await deleteSessionRow(sql, id)
  })
  await releasePhotos(diary)
}

/** Adds an imported photo to a saved session. Without a capture time it is dated today. */
export async function addLatePhoto(diary: Diary, id: string, photo: DraftPhoto): Promise<void> {
  try {
    await diary.db.write(async (sql) => {
      const stored = await readSession(sql, id)
      if (!stored) throw new Refusal({ code: "recordGone" })
      const now = Date.now()
      const photos = [...stored.photos, datedPhoto(photo, now)]
      refuseIf(checkPhotoCount(photos.length))
      await store(sql, { ...stored, photos, updatedAt: now }, stored)
    })
  } finally {
    await releasePhotos(diary, [photo.fileName])
  }
}
