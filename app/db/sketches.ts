import { desc, eq, getTableColumns, inArray, sql as raw } from "drizzle-orm"
import type { MarkCounts, Sketch } from "app/rules/records"
import { insertRows } from "./bulk"
import type { Sql } from "./database"
import { deleteMaps, insertMaps, markCountsOf, readMaps } from "./maps"
import { sketches } from "./schema"

/** Whole sketches, oldest first. Takes up to BATCH_SIZE ids. */
export async function readSketches(sql: Sql, ids: string[]): Promise<Sketch[]> {
  const rows = await sql
    .select()
    .from(sketches)
    .where(inArray(sketches.id, ids))
    .orderBy(sketches.createdAt, sketches.id)
  const maps = await readMaps(sql, "sketchId", ids)
  return rows.map((row) => ({ ...row, maps: maps.get(row.id) ?? [] }))
}

export async function readSketch(sql: Sql, id: string): Promise<Sketch | null> {
  const [sketch] = await readSketches(sql, [id])
  return sketch ?? null
}

export async function insertSketches(sql: Sql, records: Sketch[]): Promise<void> {
  await insertRows(sql, sketches, records)
  await insertMaps(sql, "sketchId", records)
}

export async function updateSketch(sql: Sql, sketch: Sketch): Promise<void> {
  const { id, maps, ...row } = sketch
  await sql.update(sketches).set(row).where(eq(sketches.id, id))
  await deleteMaps(sql, "sketchId", id)
  await insertMaps(sql, "sketchId", [sketch])
}

export async function markConverted(sql: Sql, id: string, sessionId: string): Promise<void> {
  await sql
    .update(sketches)
    .set({ status: "converted", convertedSessionId: sessionId })
    .where(eq(sketches.id, id))
}

export async function deleteSketchRow(sql: Sql, id: string): Promise<void> {
  await sql.delete(sketches).where(eq(sketches.id, id))
}

export interface SketchSummary extends Omit<Sketch, "maps"> {
  markCounts: MarkCounts
}

/** By planned date, with the undated ones and then the converted ones last. */
export function listSketches(sql: Sql, withConverted: boolean): Promise<SketchSummary[]> {
  return sql
    .select({ ...getTableColumns(sketches), markCounts: markCountsOf("sketchId") })
    .from(sketches)
    .where(withConverted ? undefined : eq(sketches.status, "proposed"))
    .orderBy(
      desc(sketches.status),
      raw`plannedDate NULLS LAST`,
      desc(sketches.createdAt),
      sketches.id,
    )
}

export async function hasConvertedSketch(sql: Sql): Promise<boolean> {
  return (await sql.$count(sketches, eq(sketches.status, "converted"))) > 0
}
