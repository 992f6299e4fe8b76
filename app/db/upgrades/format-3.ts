import { sql as raw } from "drizzle-orm"
import type { Sql } from "app/db/database"
import { compareText } from "app/rules/collections"
import { dayOf } from "app/rules/days"
import { draftTotals } from "app/rules/editor/draft-maps"
import type { DraftMap } from "app/rules/editor/drafts"
import { figureOf } from "app/rules/editor/usage-lines"
import type { MeasuredPoint } from "app/rules/map/map-totals"
import { listed, type Older, type Step } from "./step"

interface Switched {
  id: string
  treatmentId: string
  touchUp: unknown
}

/** Format 2 showed a touch-up under its treatment's latest full session. Takes the oldest first. */
function linkTouchUps(sessions: Switched[]): Map<string, string> {
  const [latestFull, links] = [new Map<string, string>(), new Map<string, string>()]
  for (const { id, treatmentId, touchUp } of sessions) {
    const full = latestFull.get(treatmentId)
    if (touchUp && full) links.set(id, full)
    else latestFull.set(treatmentId, id)
  }
  return links
}

async function linkTouchUpRows(sql: Sql): Promise<void> {
  const rows = await sql.values<[string, string, number]>(raw`
    SELECT id, treatmentId, id IN switchedOn FROM sessions ORDER BY localDate, performedAt, createdAt, id`)
  const links = linkTouchUps(
    rows.map(([id, treatmentId, touchUp]) => ({ id, treatmentId, touchUp })),
  )
  await sql.run(raw`UPDATE sessions SET touchUpOf = link.value ->> 1
    FROM json_each(${JSON.stringify([...links])}) AS link WHERE sessions.id = link.value ->> 0`)
  await sql.run(raw`UPDATE drafts SET content = json_set(content, '$.fields.touchUpOf', (
      SELECT id FROM sessions
      WHERE treatmentId = content ->> '$.fields.treatmentId' AND touchUpOf IS NULL AND id <> content ->> 'id'
        AND (localDate, strftime('%H:%M', performedAt / 1000 + utcOffsetMinutes * 60, 'unixepoch'))
          <= (content ->> '$.fields.date', content ->> '$.fields.time')
      ORDER BY localDate DESC, performedAt DESC LIMIT 1))
    WHERE content ->> '$.fields.touchUp'`)
  await sql.run(raw`DROP TABLE switchedOn`)
}

async function giveFollowUpsSpots(sql: Sql): Promise<void> {
  const spotOf = (pointId: string) =>
    raw.raw(`(
    SELECT json_object('outline', baseOutline, 'x', x, 'y', y)
    FROM mapPoints JOIN maps ON maps.id = mapId WHERE mapPoints.id = ${pointId})`)
  await sql.run(raw`UPDATE followUps SET spot = ${spotOf("pointId")}
    FROM aboutPoints WHERE aboutPoints.id = followUps.id`)
  await sql.run(raw`UPDATE drafts
    SET content = json_set(content, '$.fields.spot', json(${spotOf("content ->> '$.fields.pointId'")}))
    WHERE content ->> 'kind' = 'followUp'`)
  await sql.run(raw`DROP TABLE aboutPoints`)
}

async function upgradePhotos(sql: Sql): Promise<void> {
  await sql.run(raw`UPDATE photos SET ownDate = 0 FROM sessions
    WHERE sessions.id = sessionId AND takenAt = performedAt AND photos.localDate = sessions.localDate`)
  await sql.run(raw`UPDATE arrivals SET image = json_remove(image, '$.exif')`)
  await sql.run(
    raw`UPDATE arrivals SET image = json_set(image, '$.shot.turn', 0) WHERE image ->> 'shot' IS NOT NULL`,
  )
}

/** An edit's draft held all its session's photos. Now it holds what it adds, and what it changes. */
function splitDraftPhotos(draft: Older): void {
  const [photos, seen] = [listed([draft], "photos"), (draft.seenPhotoIds ?? []) as unknown[]]
  const editOf = ({ tag, view, localDate }: Older) => ({
    tag,
    view,
    ...(!!localDate && { localDate }),
  })
  const edits = seen.map((id) => [
    id,
    photos.filter((photo) => photo.id === id).map(editOf)[0] ?? null,
  ])
  if (draft.kind === "session") draft.photoEdits = Object.fromEntries(edits)
  delete draft.seenPhotoIds
  const undated = { takenAt: Date.now(), localDate: dayOf(Date.now()) }
  draft.photos = photos
    .filter(({ id }) => !seen.includes(id))
    .map((photo) => ({
      ...photo,
      ...(!photo.localDate && undated),
      ownDate: !!photo.localDate,
      framing: null,
    }))
}

function spotIn(session: Older, pointId: unknown): Older | null {
  for (const map of listed([session], "maps")) {
    const point = listed([map], "points").find(({ id }) => id === pointId)
    if (point) return { outline: map.baseOutline, x: point.x, y: point.y }
  }
  return null
}

function typedProducts(draft: Older): unknown[] {
  const lines = listed([draft], "lines")
  const isDoubled = (line: Older) =>
    lines.some(
      (other) => other !== line && other.productId === line.productId && other.unit === line.unit,
    )
  return [
    ...lines.filter((line) => line.source === "typed" || isDoubled(line)),
    ...listed([draft], "removedLines"),
  ].flatMap(({ productId }) => productId ?? [])
}

function makePointsOf(owners: Older[]): void {
  for (const point of listed(listed(owners, "maps"), "points")) point.area = null
}

const instantOf = (text: unknown) => Date.parse(`${text}`)

const byDiaryOrder = (a: Older, b: Older) =>
  compareText(`${a.localDate}`, `${b.localDate}`) ||
  instantOf(a.performedAt) - instantOf(b.performedAt) ||
  instantOf(a.createdAt) - instantOf(b.createdAt) ||
  compareText(`${a.id}`, `${b.id}`)

/** Stores what format 2 derived, and changes no quantity. */
export const toFormat3: Step = {
  before: `CREATE TEMP TABLE switchedOn AS SELECT id FROM sessions WHERE touchUp;
    CREATE TEMP TABLE aboutPoints AS SELECT id, pointId FROM followUps WHERE pointId IS NOT NULL;`,

  async rows(sql, { convertOutside }) {
    await convertOutside()
    await upgradePhotos(sql)
    await linkTouchUpRows(sql)
    await giveFollowUpsSpots(sql)
    // Format 1 wrote no move for an opening of zero. A restock after another move is no opening.
    await sql.run(raw`UPDATE stockMoves SET countedOn = NULL
      WHERE countedOn IS NOT NULL AND reason = 'restock' AND EXISTS (
        SELECT 1 FROM stockMoves AS other
        WHERE other.productId = stockMoves.productId AND other.at < stockMoves.at)`)
  },

  draft(draft) {
    makePointsOf([draft])
    delete (draft.fields as Older).pointId
    if (draft.maps) draft.mirror = false
    if (draft.photos) splitDraftPhotos(draft)
    if (draft.kind !== "session") return
    const { touchUp, ...fields } = draft.fields as Older
    draft.fields = { touchUpOf: null, treatmentName: "", ...fields }
    const totals = draftTotals(draft.maps as DraftMap[], ".")
    const copied = draft.copiedTotals as MeasuredPoint[]
    draft.typedOver = Object.fromEntries(
      typedProducts(draft).map((id) => [
        id,
        figureOf(`${id}`, copied) || figureOf(`${id}`, totals),
      ]),
    )
    draft.countAnswers = {}
    for (const line of listed([draft], "lines")) delete line.source
    delete draft.removedLines
    delete draft.copiedTotals
  },

  backup(diary) {
    for (const product of listed([diary], "products")) product.counted = true
    const moves = listed([diary], "stockMoves")
    for (const move of moves.filter(({ countedOn, reason }) => countedOn && reason === "restock")) {
      const precedes = (other: Older) =>
        other.productId === move.productId && instantOf(other.at) < instantOf(move.at)
      if (moves.some(precedes)) move.countedOn = null
    }
    const sessions = listed([diary], "sessions").sort(byDiaryOrder)
    makePointsOf([...sessions, ...listed([diary], "sketches")])
    const links = linkTouchUps(sessions as unknown as Switched[])
    for (const session of sessions) {
      session.touchUpOf = links.get(`${session.id}`) ?? null
      for (const photo of listed([session], "photos")) {
        const isSessions =
          photo.takenAt === session.performedAt && photo.localDate === session.localDate
        Object.assign(photo, { ownDate: !isSessions, framing: null })
      }
      for (const followUp of listed([session], "followUps"))
        followUp.spot = spotIn(session, followUp.pointId)
    }
  },
}
