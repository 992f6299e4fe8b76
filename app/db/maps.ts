import { eq, getTableColumns, inArray, sql as raw, type SQL } from "drizzle-orm"
import type { MarkCounts, TreatmentMap } from "app/rules/records"
import { insertRows } from "./bulk"
import type { Sql } from "./database"
import { mapPoints, maps } from "./schema"

type OwnerColumn = "sessionId" | "sketchId"

const { mapId, position, ...pointColumns } = getTableColumns(mapPoints)

/** The maps of each owner that has any. A map without points is never stored. */
export async function readMaps(
  sql: Sql,
  owner: OwnerColumn,
  ownerIds: string[],
): Promise<Map<string | null, TreatmentMap[]>> {
  const rows = await sql
    .select({ ownerId: maps[owner], id: maps.id, outline: maps.baseOutline, point: pointColumns })
    .from(maps)
    .innerJoin(mapPoints, eq(mapId, maps.id))
    .where(inArray(maps[owner], ownerIds))
    .orderBy(maps.position, position)
  const byOwner = new Map<string | null, TreatmentMap[]>()
  for (const { ownerId, id, outline, point } of rows) {
    const owned = byOwner.get(ownerId) ?? []
    const map = owned.find((candidate) => candidate.id === id)
    if (map) map.points.push(point)
    else byOwner.set(ownerId, [...owned, { id, baseOutline: outline, points: [point] }])
  }
  return byOwner
}

export async function insertMaps(
  sql: Sql,
  owner: OwnerColumn,
  owners: { id: string; maps: TreatmentMap[] }[],
): Promise<void> {
  const owned = owners.flatMap((record) =>
    record.maps
      .filter((map) => map.points.length)
      .map((map, index) => ({ ...map, [owner]: record.id, position: index })),
  )
  const points = owned.flatMap((map) =>
    map.points.map((point, index) => ({ ...point, mapId: map.id, position: index })),
  )
  await insertRows(sql, maps, owned)
  await insertRows(sql, mapPoints, points)
}

export async function deleteMaps(sql: Sql, owner: OwnerColumn, ownerId: string): Promise<void> {
  await sql.delete(maps).where(eq(maps[owner], ownerId))
}

/** For a row of the owner's table. */
export function markCountsOf(owner: OwnerColumn): SQL<MarkCounts> {
  const ownerId = raw.raw(owner === "sessionId" ? "sessions.id" : "sketches.id")
  return raw`(
    SELECT json_object('points', count(*) - count(area), 'areas', count(area))
    FROM maps JOIN mapPoints ON mapId = maps.id WHERE ${raw.raw(owner)} = ${ownerId})`.mapWith(
    JSON.parse,
  )
}
