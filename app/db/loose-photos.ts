import { inArray, sql as raw } from "drizzle-orm"
import { inBatches } from "app/rules/collections"
import { BATCH_SIZE } from "./bulk"
import type { Sql } from "./database"
import { loosePhotos } from "./schema"

export async function markLoose(sql: Sql, fileNames: string[]): Promise<void> {
  for (const batch of inBatches(fileNames, BATCH_SIZE)) {
    await sql
      .insert(loosePhotos)
      .values(batch.map((fileName) => ({ fileName })))
      .onConflictDoNothing()
  }
}

export async function unmarkLoose(sql: Sql, fileNames: string[]): Promise<void> {
  for (const batch of inBatches(fileNames, BATCH_SIZE)) {
    await sql.delete(loosePhotos).where(inArray(loosePhotos.fileName, batch))
  }
}

/** A name that a photo row still holds is never listed, whatever was marked. */
export async function listLoose(sql: Sql): Promise<string[]> {
  const rows = await sql
    .select()
    .from(loosePhotos)
    .where(raw`NOT EXISTS (SELECT 1 FROM photos WHERE photos.fileName = loosePhotos.fileName)`)
  return rows.map((row) => row.fileName)
}
