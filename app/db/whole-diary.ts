import { eq, inArray, max, sql as raw } from "drizzle-orm"
import { inBatches } from "app/rules/collections"
import type { DiaryRecords, Photo, RecordCounts, SessionName } from "app/rules/records"
import { nameKey } from "app/rules/text"
import { BATCH_SIZE, insertRows } from "./bulk"
import type { Sql } from "./database"
import { unmarkLoose } from "./loose-photos"
import { listProducts } from "./products"
import * as tables from "./schema"
import { SESSION_ORDER } from "./session-order"
import { insertSessions, readSessions } from "./sessions"
import { insertSketches, readSketches } from "./sketches"
import { listTreatments } from "./treatments"

/** Removes every record and draft, and leaves their photos' files to the sweep. */
export async function deleteAllRecords(sql: Sql): Promise<void> {
  await sql.run(raw`INSERT OR IGNORE INTO loosePhotos SELECT fileName FROM photos`)
  const childrenFirst = [
    tables.facts,
    tables.arrivals,
    tables.unexported,
    tables.followUps,
    tables.draftMaps,
    tables.drafts,
    tables.scheduledReminders,
    tables.stockMoves,
    tables.photos,
    tables.productUsages,
    tables.mapPoints,
    tables.maps,
    tables.sketches,
    tables.sessions,
    tables.products,
    tables.treatments,
  ]
  for (const table of childrenFirst) await sql.delete(table)
}

export async function replaceAllRecords(sql: Sql, records: DiaryRecords): Promise<void> {
  await deleteAllRecords(sql)
  // Sessions and sketches refer to each other.
  await sql.run(raw`PRAGMA defer_foreign_keys = ON`)
  await insertRows(sql, tables.treatments, records.treatments)
  const products = records.products.map((product) => ({
    ...product,
    nameKey: nameKey(product.name),
  }))
  await insertRows(sql, tables.products, products)
  for (const batch of inBatches(records.sessions, BATCH_SIZE)) {
    await insertSessions(sql, batch)
    await unmarkLoose(
      sql,
      batch.flatMap(({ photos }) => photos.map((photo) => photo.fileName)),
    )
  }
  await insertSketches(sql, records.sketches)
  await insertRows(sql, tables.stockMoves, records.stockMoves)
}

const COUNTED = ["sessions", "photos", "sketches", "treatments", "products", "drafts"] as const

export async function countRecords(sql: Sql): Promise<RecordCounts> {
  const counts = COUNTED.map((name) => [
    name,
    raw<number>`(SELECT count(*) FROM ${raw.identifier(name)})`,
  ])
  const [row] = await sql
    .select({ ...Object.fromEntries(counts), lastSessionDate: max(tables.sessions.localDate) })
    .from(tables.sessions)
  return row as RecordCounts
}

/** Each kind of record in batches, so that an export never holds them all. */
export type RecordBatches = {
  [Kind in keyof DiaryRecords]: () => AsyncIterable<DiaryRecords[Kind]>
}

export function readAllRecords(sql: Sql): RecordBatches {
  const { sessions, sketches, stockMoves } = tables
  async function* whole<Row>(
    listed: PromiseLike<{ id: string }[]>,
    read: (sql: Sql, ids: string[]) => Promise<Row[]>,
  ) {
    const ids = (await listed).map(({ id }) => id)
    for (const batch of inBatches(ids, BATCH_SIZE)) yield await read(sql, batch)
  }
  // Moves of one instant keep their order, which says which count is the latest.
  const moveOrder = [stockMoves.at, raw`rowid`]
  return {
    async *treatments() {
      yield await listTreatments(sql)
    },
    async *products() {
      yield await listProducts(sql)
    },
    sessions: () =>
      whole(
        sql
          .select({ id: sessions.id })
          .from(sessions)
          .orderBy(...SESSION_ORDER),
        readSessions,
      ),
    sketches: () =>
      whole(
        sql.select({ id: sketches.id }).from(sketches).orderBy(sketches.createdAt, sketches.id),
        readSketches,
      ),
    stockMoves: () =>
      whole(
        sql
          .select({ id: stockMoves.id })
          .from(stockMoves)
          .orderBy(...moveOrder),
        (_, ids) =>
          sql
            .select()
            .from(stockMoves)
            .where(inArray(stockMoves.id, ids))
            .orderBy(...moveOrder),
      ),
  }
}

export function listAllPhotos(sql: Sql): Promise<(Pick<Photo, "id" | "fileName"> & SessionName)[]> {
  const { photos, sessions, treatments } = tables
  const { id, fileName, sessionId } = photos
  return sql
    .select({ id, fileName, sessionId, localDate: sessions.localDate, treatment: treatments.name })
    .from(photos)
    .innerJoin(sessions, eq(sessions.id, sessionId))
    .innerJoin(treatments, eq(treatments.id, sessions.treatmentId))
}
