import { sql as raw } from "drizzle-orm"
import { groupBy } from "app/rules/collections"
import { dayOf } from "app/rules/days"
import type { Instant } from "app/rules/records"
import { listed, type Older, type Step } from "./step"

interface OwnMove {
  id: string
  productId: string
  reason: string
  at: Instant
}

/** Of the moves that the user made, in order of writing: the openings, and every count. */
function findCounts<Move extends OwnMove>(moves: Move[]): Record<"openings" | "counts", Move[]> {
  const openings = [...groupBy(moves, (move) => move.productId).values()]
    .map(([first]) => first)
    .filter((move) => move.reason === "restock")
  return {
    openings,
    counts: [...openings, ...moves.filter((move) => move.reason === "correction")],
  }
}

function upgradeMapsAndPhotos(owners: Older[]): void {
  for (const point of listed(listed(owners, "maps"), "points")) point.technique = ""
  for (const photo of listed(owners, "photos")) photo.view = null
}

/** Technique, touch-ups, follow-ups, views and counts. Old sessions took from their openings. */
export const toFormat2: Step = {
  async rows(sql, { readLastExport }) {
    const rows = await sql.values<[string, string, string, Instant]>(
      raw`SELECT id, productId, reason, at FROM stockMoves WHERE reason <> 'session' ORDER BY at, rowid`,
    )
    const { openings, counts } = findCounts(
      rows.map(([id, productId, reason, at]) => ({ id, productId, reason, at })),
    )
    const days = JSON.stringify(counts.map(({ id, at }) => [id, dayOf(at)]))
    await sql.run(raw`UPDATE stockMoves SET countedOn = day.value ->> 1
      FROM json_each(${days}) AS day WHERE stockMoves.id = day.value ->> 0`)
    await sql.run(raw`UPDATE sessions SET countAnswers = (
      SELECT json_group_array(json_object('countId', id, 'alreadyCounted', json('false')))
      FROM stockMoves INDEXED BY counts_by_product
      WHERE countedOn IS NOT NULL
        AND productId IN (SELECT productId FROM productUsages WHERE sessionId = sessions.id)
        AND +id IN (SELECT value FROM json_each(${JSON.stringify(openings.map(({ id }) => id))})))`)

    const lastExportAt = await readLastExport()
    await sql.run(raw`INSERT INTO unexported (sessionId, since)
      SELECT id, updatedAt FROM sessions WHERE updatedAt > ${lastExportAt ?? 0}`)
    if (lastExportAt) {
      await sql.run(raw`INSERT INTO facts VALUES ('lastExportAt', ${JSON.stringify(lastExportAt)})`)
    }
  },

  draft(draft) {
    upgradeMapsAndPhotos([draft])
    if (draft.kind !== "session") return
    Object.assign(draft.fields as Older, { touchUp: false, technique: "" })
    draft.copiedTotals = []
  },

  backup(diary) {
    const sessions = listed([diary], "sessions")
    upgradeMapsAndPhotos([...sessions, ...listed([diary], "sketches")])

    const moves = listed([diary], "stockMoves")
    for (const move of moves) move.countedOn = null
    const { openings, counts } = findCounts(
      moves
        .map((move) => ({ ...(move as unknown as OwnMove), at: Date.parse(`${move.at}`), move }))
        .filter(({ reason, at }) => reason !== "session" && !Number.isNaN(at))
        .sort((a, b) => a.at - b.at),
    )
    for (const { move, at } of counts) move.countedOn = dayOf(at)

    for (const session of sessions) {
      const used = listed([session], "usages").map((usage) => usage.productId)
      const countAnswers = openings
        .filter(({ productId }) => used.includes(productId))
        .map(({ id }) => ({ countId: id, alreadyCounted: false }))
      Object.assign(session, { touchUp: false, technique: "", followUps: [], countAnswers })
    }
  },
}
