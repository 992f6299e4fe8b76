import { action, makeObservable, observable, observableRef, runInAction } from "mobx"
import { describeError } from "app/i18n/describe"
import type { Draft } from "app/rules/drafts"
import type { Diary } from "app/services/diary"
import { discardDraft, keepDraft } from "app/services/drafts"
import { coalesce } from "app/utils/coalesce"
import { MapEditor } from "./map-editor"

/** An open editor's draft. Every change goes to the database at once. */
export abstract class DraftKeeper<Content extends Draft> {
  readonly map: MapEditor
  /** Why the last change could not be kept. */
  keepError: string | undefined = undefined
  /** Whether the database holds this draft. */
  isKept: boolean
  /** Set once the draft was saved or discarded. */
  ended = false
  /** Keeps even an untouched draft, while Android could close the app behind a picker. */
  protected pinned = false
  private ending = false
  private readonly untouched: string | null

  constructor(
    protected readonly diary: Diary,
    public draft: Content,
    readonly resumed: boolean,
  ) {
    this.isKept = resumed
    this.untouched = resumed ? null : JSON.stringify(draft)
    this.map = new MapEditor(draft.maps, (maps) => this.update({ maps } as Partial<Content>))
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
    const wanted = this.pinned || JSON.stringify(this.draft) !== this.untouched
    try {
      if (wanted) await keepDraft(this.diary, this.draft)
      else if (this.isKept) await discardDraft(this.diary, this.draft)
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
