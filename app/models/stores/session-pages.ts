import { makeAutoObservable, observableRef, runInAction } from "mobx"
import type { Database } from "app/db/database"
import { listDrafts } from "app/db/drafts"
import { listSessionPage, type SessionFilter, type SessionSummary } from "app/db/session-list"
import { listTreatments } from "app/db/treatments"
import { describeError } from "app/i18n/describe"
import { byId } from "app/rules/collections"
import { monthOf } from "app/rules/days"
import type { Draft } from "app/rules/drafts"
import type { TreatmentStatus } from "app/rules/due-dates"
import { coalesce } from "app/utils/coalesce"

const PAGE_SIZE = 30

/** The session list: the pages read so far, under one filter. */
export class SessionPages {
  filter: SessionFilter = { treatmentId: null, search: "" }
  /** The filter that `sessions` answers. It lags while a search runs. */
  shownFilter: SessionFilter | null = null
  sessions: SessionSummary[] = []
  treatments = new Map<string, TreatmentStatus>()
  drafts: Draft[] = []
  error: string | undefined = undefined
  private hasMore = false
  private wantsMore = false
  private stale = false
  private revision = -1

  constructor(private readonly db: Database) {
    makeAutoObservable<SessionPages, "db" | "load">(this, {
      db: false,
      load: false,
      filter: observableRef,
      shownFilter: observableRef,
      sessions: observableRef,
      treatments: observableRef,
      drafts: observableRef,
    })
  }

  /** Sessions under their months. A month is a string. */
  get rows(): (string | SessionSummary)[] {
    return this.sessions.flatMap((session, index) => {
      const month = monthOf(session.localDate)
      const continues = index > 0 && monthOf(this.sessions[index - 1].localDate) === month
      return continues ? session : [month, session]
    })
  }

  readonly follow = (revision: number): void => {
    if (revision === this.revision) return
    this.revision = revision
    this.stale = true
    void this.load()
  }

  narrow(change: SessionFilter): void {
    this.filter = { ...this.filter, ...change }
    void this.load()
  }

  loadMore(): void {
    this.wantsMore = this.hasMore
    void this.load()
  }

  private readonly load = coalesce(async () => {
    const { filter, sessions, stale } = this
    const refiltered = filter !== this.shownFilter
    const appends = !refiltered && !stale
    if (appends && !this.wantsMore) return
    // After a write, reading as many rows again keeps the user's place in the list.
    const limit = refiltered || appends ? PAGE_SIZE : Math.max(PAGE_SIZE, sessions.length + 1)
    runInAction(() => (this.stale = this.wantsMore = false))
    try {
      const after = appends ? sessions.at(-1) : undefined
      const [page, treatments, drafts] = await this.db.read((sql) =>
        Promise.all([
          listSessionPage(sql, filter, limit, after),
          stale ? listTreatments(sql).then(byId) : this.treatments,
          stale ? listDrafts(sql) : this.drafts,
        ]),
      )
      runInAction(() => {
        Object.assign(this, { treatments, drafts })
        this.sessions = appends ? [...sessions, ...page] : page
        this.hasMore = page.length === limit
        this.shownFilter = filter
        this.error = undefined
      })
    } catch (error) {
      runInAction(() => (this.error = describeError(error)))
    }
  })
}
