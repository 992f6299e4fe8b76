import type { Sql } from "app/db/database"
import { listProducts } from "app/db/products"
import {
  countAllSessions,
  countSessions,
  listSessionPage,
  readWholeSessions,
} from "app/db/session-list"
import { listTreatments } from "app/db/treatments"
import { dotted } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { byId } from "app/rules/collections"
import { LIMITS } from "app/rules/limits"
import { Refusal, refuseIf } from "app/rules/problem"
import type { Product, Session, SessionFilter } from "app/rules/records"
import { checkRecordSize, type RecordOptions, type RecordScope } from "app/rules/share/full-record"

const NO_LIMIT = Number.MAX_SAFE_INTEGER

const unmappedOf = ({ year, place }: SessionFilter): SessionFilter => ({
  unmapped: true,
  year,
  notAt: place,
})

export async function readRecordScope(sql: Sql, filter: SessionFilter): Promise<RecordScope> {
  const [sessions, unmappedCount, total, treatments] = await Promise.all([
    listSessionPage(sql, filter, LIMITS.sessionsInRecord + 1),
    filter.place ? countSessions(sql, unmappedOf(filter), NO_LIMIT) : 0,
    countAllSessions(sql),
    listTreatments(sql),
  ])
  const otherCount = total - sessions.length - unmappedCount
  return { filter, sessions, unmappedCount, otherCount, treatments: byId(treatments) }
}

export interface RecordContent extends RecordOptions {
  scope: RecordScope
  /** Both are oldest first. */
  sessions: Session[]
  unmapped: Session[]
  products: Map<string, Product>
  /** By photo id, as data URIs. A photo whose file is lost has none. */
  pictures: Map<string, string>
}

/** Without its pictures. Refuses a record that is past a limit. */
export async function readRecordContent(
  sql: Sql,
  filter: SessionFilter,
  options: RecordOptions,
): Promise<RecordContent> {
  const scope = await readRecordScope(sql, filter)
  if (!scope.sessions.length && !scope.unmappedCount) throw new Refusal({ code: "recordGone" })
  refuseIf(checkRecordSize(scope.sessions, options.withPhotos))
  const unmapped = await listSessionPage(sql, unmappedOf(filter), scope.unmappedCount)
  return {
    ...options,
    scope,
    sessions: (await readWholeSessions(sql, scope.sessions)).reverse(),
    unmapped: (await readWholeSessions(sql, unmapped)).reverse(),
    products: byId(await listProducts(sql)),
    pictures: new Map(),
  }
}

export function treatmentOf(session: Session, { scope }: RecordContent): string {
  return dotted(
    scope.treatments.get(session.treatmentId)!.name,
    session.touchUpOf && t("session.touchUp"),
  )
}
