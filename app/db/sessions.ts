import { eq, getTableColumns, inArray } from "drizzle-orm"
import { groupBy } from "app/rules/collections"
import { allPoints, productOrder } from "app/rules/map-totals"
import type { Session } from "app/rules/records"
import { fold } from "app/rules/text"
import { insertRows } from "./bulk"
import type { Sql } from "./database"
import { deleteMaps, insertMaps, readMaps } from "./maps"
import { photos, productUsages, sessions } from "./schema"
import { SESSION_ORDER } from "./session-list"

const { searchText, searchProductIds, ...sessionColumns } = getTableColumns(sessions)

function bySession<Row extends { sessionId: string; position: number }>(rows: Row[]) {
  const groups = groupBy(rows, (row) => row.sessionId)
  return (id: string) => (groups.get(id) ?? []).map(({ sessionId, position, ...child }) => child)
}

/** Whole sessions, oldest first. Takes up to BATCH_SIZE ids. */
export async function readSessions(sql: Sql, ids: string[]): Promise<Session[]> {
  const rows = await sql
    .select(sessionColumns)
    .from(sessions)
    .where(inArray(sessions.id, ids))
    .orderBy(...SESSION_ORDER)
  if (!rows.length) return []
  const [maps, usagesOf, photosOf] = await Promise.all([
    readMaps(sql, "sessionId", ids),
    sql
      .select()
      .from(productUsages)
      .where(inArray(productUsages.sessionId, ids))
      .orderBy(productUsages.position)
      .then(bySession),
    sql
      .select()
      .from(photos)
      .where(inArray(photos.sessionId, ids))
      .orderBy(photos.position)
      .then(bySession),
  ])
  return rows.map((row) => ({
    ...row,
    maps: maps.get(row.id) ?? [],
    usages: usagesOf(row.id),
    photos: photosOf(row.id),
  }))
}

export async function readSession(sql: Sql, id: string): Promise<Session | null> {
  const [session] = await readSessions(sql, [id])
  return session ?? null
}

function toRow({ maps, usages, photos: _photos, ...session }: Session) {
  const points = allPoints(maps)
  const texts = [
    session.notes,
    ...points.map(({ note }) => note),
    ...usages.map(({ batch }) => batch),
  ]
  return {
    ...session,
    searchText: fold(texts.join(" ")),
    searchProductIds: productOrder([...usages, ...points]).join(" "),
  }
}

async function insertChildren(sql: Sql, records: Session[]): Promise<void> {
  const placed = <Child>(childrenOf: (session: Session) => Child[]) =>
    records.flatMap((session) =>
      childrenOf(session).map((child, position) => ({ ...child, sessionId: session.id, position })),
    )
  await insertMaps(sql, "sessionId", records)
  await insertRows(
    sql,
    productUsages,
    placed((session) => session.usages),
  )
  await insertRows(
    sql,
    photos,
    placed((session) => session.photos),
  )
}

export async function insertSessions(sql: Sql, records: Session[]): Promise<void> {
  await insertRows(sql, sessions, records.map(toRow))
  await insertChildren(sql, records)
}

export async function updateSession(sql: Sql, session: Session): Promise<void> {
  const { id, ...row } = toRow(session)
  await sql.update(sessions).set(row).where(eq(sessions.id, id))
  await deleteMaps(sql, "sessionId", id)
  await sql.delete(productUsages).where(eq(productUsages.sessionId, id))
  await sql.delete(photos).where(eq(photos.sessionId, id))
  await insertChildren(sql, [session])
}

export async function deleteSessionRow(sql: Sql, id: string): Promise<void> {
  await sql.delete(sessions).where(eq(sessions.id, id))
}
