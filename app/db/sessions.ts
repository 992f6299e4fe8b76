import { eq, getTableColumns, inArray, sql as raw } from "drizzle-orm"
import { groupBy } from "app/rules/collections"
import type { Session } from "app/rules/records"
import { searchColumns } from "app/rules/sessions/search"
import { insertRows } from "./bulk"
import type { Sql } from "./database"
import { deleteMaps, insertMaps, readMaps } from "./maps"
import { followUps, photos, productUsages, sessions } from "./schema"
import { SESSION_ORDER } from "./session-order"

const { searchText, searchProductIds, searchBatches, searchPlaces, ...sessionColumns } =
  getTableColumns(sessions)

/** A session's plain lists. Each row has its session's id and its position. */
const LISTS = { usages: productUsages, photos, followUps }
type ListName = keyof typeof LISTS
const LIST_NAMES = Object.keys(LISTS) as ListName[]

async function readList<Name extends ListName>(sql: Sql, name: Name, ids: string[]) {
  const table: (typeof LISTS)[ListName] = LISTS[name]
  const rows = await sql
    .select()
    .from(table)
    .where(inArray(table.sessionId, ids))
    .orderBy(table.position)
  const groups = groupBy(rows, (row) => row.sessionId)
  return (id: string) =>
    (groups.get(id) ?? []).map(({ sessionId, position, ...item }) => item) as Session[Name]
}

function insertList(sql: Sql, name: ListName, records: Session[]): Promise<void> {
  const rows = records.flatMap((session) =>
    session[name].map((item, position) => ({ ...item, sessionId: session.id, position })),
  )
  return insertRows(sql, LISTS[name], rows)
}

/** Whole sessions, oldest first. Takes up to BATCH_SIZE ids. */
export async function readSessions(sql: Sql, ids: string[]): Promise<Session[]> {
  const [rows, maps, usagesOf, photosOf, followUpsOf] = await Promise.all([
    sql
      .select(sessionColumns)
      .from(sessions)
      .where(inArray(sessions.id, ids))
      .orderBy(...SESSION_ORDER),
    readMaps(sql, "sessionId", ids),
    readList(sql, "usages", ids),
    readList(sql, "photos", ids),
    readList(sql, "followUps", ids),
  ])
  return rows.map((row) => ({
    ...row,
    maps: maps.get(row.id) ?? [],
    usages: usagesOf(row.id),
    photos: photosOf(row.id),
    followUps: followUpsOf(row.id),
  }))
}

export async function readSession(sql: Sql, id: string): Promise<Session | null> {
  const [session] = await readSessions(sql, [id])
  return session ?? null
}

/** Drizzle takes the keys that are columns, and ignores the lists. */
const toRow = (session: Session) => ({ ...session, ...searchColumns(session) })

export async function insertSessions(sql: Sql, records: Session[]): Promise<void> {
  await insertRows(sql, sessions, records.map(toRow))
  await insertMaps(sql, "sessionId", records)
  for (const name of LIST_NAMES) await insertList(sql, name, records)
}

/** Writes again only the lists that are not the stored ones. */
export async function updateSession(sql: Sql, session: Session, stored: Session): Promise<void> {
  const { id, ...row } = toRow(session)
  await sql.update(sessions).set(row).where(eq(sessions.id, id))
  if (session.maps !== stored.maps) {
    await deleteMaps(sql, "sessionId", id)
    await insertMaps(sql, "sessionId", [session])
  }
  for (const name of LIST_NAMES.filter((list) => session[list] !== stored[list])) {
    await sql.delete(LISTS[name]).where(eq(LISTS[name].sessionId, id))
    await insertList(sql, name, [session])
  }
}

export async function rewriteSearchColumns(sql: Sql, records: Session[]): Promise<void> {
  const derived = JSON.stringify(records.map((one) => ({ id: one.id, ...searchColumns(one) })))
  const columns = Object.keys(searchColumns(records[0]))
  const settings = raw.raw(columns.map((name) => `${name} = fresh.value ->> '${name}'`).join())
  await sql.run(raw`UPDATE sessions SET ${settings}
    FROM json_each(${derived}) AS fresh WHERE sessions.id = fresh.value ->> 'id'`)
}

export async function deleteSessionRow(sql: Sql, id: string): Promise<void> {
  await sql.delete(sessions).where(eq(sessions.id, id))
}
