import { action, makeObservable, observable, observableRef, runInAction } from "mobx"
import { describeError } from "app/i18n/describe"
import type { Draft } from "app/rules/drafts"
import type { Diary } from "app/services/diary"
import { discardDraft, keepDraft } from "app/services/drafts"
import { coalesce } from "app/utils/coalesce"

function differ<Content extends Draft>(a: Content, b: Content): boolean {
  const parts = Object.keys(a) as (keyof Content)[]
  return parts.some((key) => a[key] !== b[key] && JSON.stringify(a[key]) !== JSON.stringify(b[key]))
}

/** An open editor's draft. Every change goes to the database at once. */
export abstract class DraftKeeper<Content extends Draft> {
  /** Why the last change could not be kept. */
  keepError: string | undefined = undefined
  /** Whether the database holds this draft. */
  isKept: boolean
  /** Set once the draft was saved or discarded. */
  ended = false
  readonly id: string
  readonly isNew: boolean
  private ending = false
  private lastKept: Content | undefined
  private readonly untouched: Content | null

  constructor(
    protected readonly diary: Diary,
    public draft: Content,
    readonly resumed: boolean,
  ) {
    this.id = draft.id
    this.isNew = draft.isNew
    this.isKept = resumed
    this.untouched = resumed ? null : draft
    this.lastKept = resumed ? draft : undefined
    makeObservable(this, {
      draft: observableRef,
      keepError: observable,
      isKept: observable,
      update: action,
    })
  }

  /** Whether work is under way that leaving must wait for. */
  get busy(): boolean {
    return false
  }

  update(change: Partial<Content>): void {
    this.draft = { ...this.draft, ...change }
    void this.keep()
  }

  /** Resolves once the database matches the form, or keepError says why not. */
  readonly keep = coalesce(async () => {
    if (this.ending) return
    const { draft, untouched } = this
    // While photos are on their way, even an untouched draft must be there for a rescue to find.
    const wanted = this.busy || !untouched || differ(draft, untouched)
    try {
      if (wanted && draft !== this.lastKept) await keepDraft(this.diary, draft, this.lastKept)
      else if (!wanted && this.isKept) await discardDraft(this.diary, draft)
      this.lastKept = wanted ? draft : undefined
      runInAction(() => Object.assign(this, { isKept: wanted, keepError: undefined }))
    } catch (error) {
      runInAction(() => (this.keepError = describeError(error)))
    }
  })

  settle(): Promise<void> {
    return this.keep()
  }

  discard(): Promise<void> {
    return this.end(() => discardDraft(this.diary, this.draft))
  }

  /** Call when the screen goes. */
  async close(): Promise<void> {
    if (!this.ended) await this.settle()
  }

  /** No later change may write the draft back after its end, unless ending fails. */
  protected async end<Result>(finish: () => Promise<Result>): Promise<Result> {
    await this.settle()
    this.ending = true
    try {
      const result = await finish()
      this.ended = true
      return result
    } catch (error) {
      this.ending = false
      void this.keep()
      throw error
    }
  }
}
