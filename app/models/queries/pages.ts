import { makeObservable, observable, observableRef, runInAction } from "mobx"
import type { Database, Sql } from "app/db/database"
import { describeError } from "app/i18n/describe"
import { coalesce } from "app/utils/coalesce"
import { reuse } from "app/utils/reuse"

export type ReadPage<Filter, Row> = (
  sql: Sql,
  filter: Filter,
  limit: number,
  after?: Row,
) => Promise<Row[]>

/** A long list: the pages read so far, under one filter. */
export class Pages<Filter, Row extends { id: string }> {
  /** The filter that `rows` answers. It lags while a search runs. */
  shownFilter: Filter | null = null
  rows: Row[] = []
  hasMore = false
  error: string | undefined = undefined
  private filter: Filter | null = null
  private wantsMore = false
  private stale = false
  private revision = -1

  constructor(
    private readonly db: Database,
    private readonly read: ReadPage<Filter, Row>,
    private readonly pageSize: number,
  ) {
    makeObservable(this, {
      shownFilter: observableRef,
      rows: observableRef,
      hasMore: observable,
      error: observable,
    })
  }

  /** Reads again if the diary or the filter has changed. */
  follow(revision: number, filter: Filter): void {
    const refiltered = JSON.stringify(filter) !== JSON.stringify(this.filter)
    if (revision === this.revision && !refiltered) return
    if (refiltered) this.filter = filter
    this.revision = revision
    this.stale = true
    void this.load()
  }

  readonly loadMore = (): void => {
    this.wantsMore = this.hasMore
    void this.load()
  }

  private readonly load = coalesce(async () => {
    const { filter, rows, stale, pageSize } = this
    if (!filter || (!stale && !this.wantsMore)) return
    // After a write, reading as many rows again keeps the user's place in the list.
    const rereads = stale && filter === this.shownFilter
    const limit = rereads ? Math.max(pageSize, rows.length) : pageSize
    this.stale = this.wantsMore = false
    try {
      const after = stale ? undefined : rows.at(-1)
      const read = await this.db.read((sql) => this.read(sql, filter, limit + 1, after))
      const page = read.slice(0, limit)
      runInAction(() => {
        this.rows = stale ? reuse(rows, page) : [...rows, ...page]
        this.hasMore = read.length > limit
        this.shownFilter = filter
        this.error = undefined
      })
    } catch (error) {
      runInAction(() => (this.error = describeError(error)))
    }
  })
}
