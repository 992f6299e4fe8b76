import { groupBy } from "app/rules/collections"
import { allPoints } from "app/rules/map/map-totals"
import type { Problem } from "app/rules/problem"
import type { DiaryRecords } from "app/rules/records"
import { nameKey } from "app/rules/text"

type Reference = [kind: string, targets: { id: string }[], wanted: (string | null)[]]

function findRepeat(values: string[]): string | undefined {
  const seen = new Set<string>()
  return values.find((value) => seen.size === seen.add(value).size)
}

/** What is wrong between records that are each valid alone. */
export function checkIntegrity(records: DiaryRecords): Problem | undefined {
  const { treatments, products, sessions, sketches, stockMoves } = records
  const maps = [...sessions, ...sketches].flatMap((record) => record.maps)
  const points = allPoints(maps)
  const usages = sessions.flatMap((session) => session.usages)
  const photos = sessions.flatMap((session) => session.photos)
  const followUps = sessions.flatMap((session) => session.followUps)
  const idsOf = (list: { id: string }[]) => list.map(({ id }) => id)

  const unsafe = photos.find(({ fileName }) => /[/\\:]|^\.*$/.test(fileName))
  if (unsafe) return { code: "backupUnsafeName", values: { name: unsafe.fileName } }

  const kinds = {
    treatments,
    products,
    sessions,
    sketches,
    stockMoves,
    maps,
    points,
    usages,
    photos,
    followUps,
  }
  for (const [kind, list] of Object.entries(kinds)) {
    if (findRepeat(idsOf(list))) return { code: "backupDuplicate", values: { name: kind } }
  }
  const names = products.filter(({ archived }) => !archived).map(({ name }) => nameKey(name))
  if (findRepeat(names)) return { code: "backupDuplicate", values: { name: "products" } }

  const references: Reference[] = [
    ["treatment", treatments, [...sessions, ...sketches].map((record) => record.treatmentId)],
    ["product", products, [...points, ...usages, ...stockMoves].map((line) => line.productId)],
    ["sketch", sketches, sessions.map((session) => session.sourceSketchId)],
    ["session", sessions, sketches.map((sketch) => sketch.convertedSessionId)],
    ["session", sessions, sessions.map((session) => session.touchUpOf)],
    ["session", sessions, stockMoves.map((move) => move.sessionId)],
  ]
  for (const [kind, targets, wanted] of references) {
    const known = new Set(idsOf(targets))
    const dangles = wanted.some((target) => target !== null && !known.has(target))
    if (dangles) return { code: "backupDangling", values: { kind } }
  }

  const movesOf = groupBy(stockMoves, (move) => move.productId)
  const unbalanced = products.find(
    ({ id, quantity }) =>
      (movesOf.get(id) ?? []).reduce((sum, { delta }) => sum + delta, 0) !== quantity,
  )
  return unbalanced && { code: "backupStock", values: { name: unbalanced.name } }
}
