import type { Sql } from "app/db/database"
import { deleteDraft, deleteDraftsOfSession } from "app/db/drafts"
import { putFact, readFact } from "app/db/facts"
import { markLoose } from "app/db/loose-photos"
import { listProducts } from "app/db/products"
import { readSummary } from "app/db/session-neighbours"
import { deleteSessionRow, readSession } from "app/db/sessions"
import { markConverted, readSketch } from "app/db/sketches"
import { addStockMoves, listCounts, removeSessionMoves } from "app/db/stock-moves"
import { newId } from "app/platform/ids"
import { draftKey, type SessionDraft } from "app/rules/editor/drafts"
import { toSession } from "app/rules/editor/session-drafts"
import { canTouchUp } from "app/rules/editor/touch-ups"
import { Refusal } from "app/rules/problem"
import type { Session, StockMove } from "app/rules/records"
import {
  type CountAnswers,
  openQuestions,
  type Settlement,
  settleStock,
} from "app/rules/shelf/counts"
import { netChanges, type StockChange } from "app/rules/shelf/stock"
import { reuse } from "app/utils/reuse"
import type { Diary } from "./diary"
import { draftTools } from "./draft-tools"
import { releasePhotos } from "./photo-sweep"
import { fileNamesOf, releaseTouchUps, storeSession } from "./session-store"
import { dropSharedFiles } from "./sharing"
import { ensureTreatment } from "./treatments"

function movesFor(
  changes: StockChange[],
  move: Pick<StockMove, "reason" | "sessionId" | "at">,
): StockMove[] {
  return netChanges(changes).map((change) => ({ ...change, ...move, id: newId(), countedOn: null }))
}

const offsetsOf = (settlements: Settlement[]): StockChange[] =>
  settlements.map(({ productId, offset }) => ({ productId, delta: offset }))

function answered(settlements: Settlement[]): Settlement[] {
  if (openQuestions(settlements).length) throw new Refusal({ code: "countUnanswered" })
  return settlements
}

/** Further sessions before the same counts start with these answers. */
async function rememberAnswers(
  sql: Sql,
  settlements: Settlement[],
  answers: CountAnswers,
): Promise<void> {
  const given = Object.entries(answers).filter(([id]) =>
    settlements.some(({ count }) => count?.id === id),
  )
  if (!given.length) return
  await putFact(sql, "lastCountAnswers", {
    ...(await readFact(sql, "lastCountAnswers")),
    ...Object.fromEntries(given),
  })
}

/** One transaction: the session, its stock moves, its sketch's conversion and its draft's end. */
export async function saveSession(diary: Diary, draft: SessionDraft): Promise<Session> {
  let dropsPhotos = false
  const session = await diary.db.write(async (sql) => {
    const now = Date.now()
    const [stored, products, counts] = await Promise.all([
      readSession(sql, draft.id),
      listProducts(sql),
      listCounts(sql, draft.id),
    ])
    if (!stored && !draft.isNew) throw new Refusal({ code: "recordGone" })
    const converts = !stored && draft.sourceSketchId
    const sketch = converts ? await readSketch(sql, converts) : null
    const treatmentId = await ensureTreatment(sql, draft.fields)
    const full = await readSummary(sql, draft.fields.touchUpOf)
    const isLinked =
      full && canTouchUp(full, { id: draft.id, treatmentId, localDate: draft.fields.date })
    const fields = { ...draft.fields, treatmentId, touchUpOf: isLinked ? full.id : null }
    const described = toSession(
      { ...draft, fields, sourceSketchId: sketch?.id ?? null },
      { stored, products, now },
      draftTools(),
    )
    const settlements = answered(settleStock(stored, described, counts, draft.countAnswers))
    // An edit writes again only the lists that it changed.
    const saved = reuse(stored, described)

    await storeSession(sql, saved, stored)
    if (stored) await releaseTouchUps(sql, saved.id, saved)
    dropsPhotos = fileNamesOf(stored).some((name) => !fileNamesOf(saved).includes(name))
    await addStockMoves(sql, [
      ...movesFor(settlements, { reason: "session", sessionId: saved.id, at: now }),
      ...movesFor(offsetsOf(settlements), { reason: "correction", sessionId: saved.id, at: now }),
    ])
    await rememberAnswers(sql, settlements, draft.countAnswers)
    if (sketch) {
      await markConverted(sql, sketch.id, saved.id)
      await deleteDraft(sql, draftKey({ kind: "sketch", id: sketch.id }))
    }
    await deleteDraft(sql, draftKey(draft))
    return saved
  })
  for (const name of fileNamesOf(draft)) diary.heldPhotos.delete(name)
  if (dropsPhotos) await Promise.all([releasePhotos(diary), dropSharedFiles()])
  return session
}

export async function deleteSession(
  diary: Diary,
  id: string,
  answers: CountAnswers = {},
): Promise<void> {
  await diary.db.write(async (sql) => {
    const stored = await readSession(sql, id)
    if (!stored) return
    const settlements = answered(
      settleStock(stored, { ...stored, usages: [] }, await listCounts(sql, id), answers),
    )
    const returned = [...settlements, ...offsetsOf(settlements)]
    // Where removing its moves returns more or less than that, a correction makes up the rest.
    const remainder = netChanges([...(await removeSessionMoves(sql, id)), ...returned])
    await addStockMoves(
      sql,
      movesFor(remainder, { reason: "correction", sessionId: null, at: Date.now() }),
    )
    await markLoose(sql, fileNamesOf(stored))
    await deleteDraftsOfSession(sql, id)
    await releaseTouchUps(sql, id, null)
    await deleteSessionRow(sql, id)
  })
  await dropSharedFiles()
  await releasePhotos(diary)
}
