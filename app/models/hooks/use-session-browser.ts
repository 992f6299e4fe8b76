import { useState } from "react"
import type { Sql } from "app/db/database"
import { listSessionPage, type SessionFilter } from "app/db/session-list"
import { readSessions } from "app/db/sessions"
import { checkDay } from "app/rules/days"
import type { Day, Session } from "app/rules/records"
import { type Loading, useQuery } from "./use-query"

const STEP = 6

interface Batch {
  sessions: Session[]
  hasMore: boolean
}

async function readBatch(
  sql: Sql,
  filter: SessionFilter,
  upTo: Day | null,
  limit: number,
): Promise<Batch> {
  const endOfDay = { performedAt: Number.MAX_SAFE_INTEGER, createdAt: 0, id: "" }
  const after = upTo && !checkDay(upTo) ? { localDate: upTo, ...endOfDay } : undefined
  const found = await listSessionPage(sql, filter, limit + 1, after)
  const sessions = await readSessions(
    sql,
    found.slice(0, limit).map(({ id }) => id),
  )
  return { sessions: sessions.reverse(), hasMore: found.length > limit }
}

export interface SessionBrowser extends Loading<Batch> {
  upTo: Day | null
  setUpTo(day: Day | null): void
  showMore(): void
}

/** Whole sessions, newest first, a few at a time, from any date back. */
export function useSessionBrowser(filter: SessionFilter): SessionBrowser {
  const [{ upTo, limit }, setRange] = useState({ upTo: null as Day | null, limit: STEP })
  return {
    ...useQuery(readBatch, filter, upTo, limit),
    upTo,
    setUpTo: (day) => setRange({ upTo: day, limit: STEP }),
    showMore: () => setRange({ upTo, limit: limit + STEP }),
  }
}
