import type { Sql } from "app/db/database"
import { listDrafts } from "app/db/drafts"
import { hasConvertedSketch, listSketches, readSketch } from "app/db/sketches"
import { listTreatments } from "app/db/treatments"
import { byId } from "app/rules/collections"
import { readCatalogue } from "./catalogue"

export async function readSketchesTab(sql: Sql, withConverted: boolean) {
  const [hasConverted, sketches, treatments, drafts] = await Promise.all([
    hasConvertedSketch(sql),
    listSketches(sql, withConverted),
    listTreatments(sql),
    listDrafts(sql),
  ])
  return { hasConverted, sketches, treatments: byId(treatments), drafts }
}

/** Null once the sketch is deleted. */
export async function readSketchRecord(sql: Sql, id: string) {
  const sketch = await readSketch(sql, id)
  return sketch && { sketch, ...(await readCatalogue(sql)) }
}
