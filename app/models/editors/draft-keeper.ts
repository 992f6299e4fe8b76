import {
  action,
  compareStructural,
  createAtom,
  makeObservable,
  observable,
  observableRef,
  runInAction,
} from "mobx"
import { createFormControl, type DefaultValues, type Path } from "react-hook-form"
import { describeError } from "app/i18n/describe"
import type { Draft } from "app/rules/editor/drafts"
import type { FieldProblems } from "app/rules/problem"
import type { Diary } from "app/services/diary"
import { discardDraft, keepDraft } from "app/services/drafts"
import { coalesce } from "app/utils/coalesce"
import { ruleResolver } from "./rule-resolver"

function differ<Content extends Draft>(a: Content, b: Content): boolean {
  const parts = Object.keys(a) as (keyof Content)[]
  return parts.some((key) => !compareStructural(a[key], b[key]))
}

/**
 * An open editor's draft. Its form owns the fields, and MobX the rest. Every change goes to the
 * database at once.
 */
export abstract class DraftKeeper<Content extends Draft> {
  /** Why the last change could not be kept. */
  keepError: string | undefined = undefined
  /** Whether the database holds this draft. */
  isKept: boolean
  /** Set once the draft was saved or discarded. */
  ended = false
  readonly id: string
  readonly isNew: boolean
  readonly form: ReturnType<typeof createFormControl<Content["fields"]>>
  protected rest: Omit<Content, "fields">
  private readonly fieldChanges = createAtom("fields")
  private ending = false
  private lastKept: Content | undefined
  private readonly untouched: Content | null

  constructor(
    protected readonly diary: Diary,
    draft: Content,
    readonly resumed: boolean,
  ) {
    this.id = draft.id
    this.isNew = draft.isNew
    this.isKept = resumed
    this.untouched = resumed ? null : draft
    this.lastKept = resumed ? draft : undefined
    const { fields, ...rest } = draft
    this.rest = rest
    this.form = createFormControl<Content["fields"]>({
      defaultValues: fields as DefaultValues<Content["fields"]>,
      mode: "onChange",
      resolver: ruleResolver((values) => this.problemsOf(values)),
    })
    this.form.subscribe({
      formState: { values: true },
      callback: () => {
        this.fieldChanges.reportChanged()
        void this.keep()
      },
    })
    makeObservable<DraftKeeper<Content>, "rest">(this, {
      rest: observableRef,
      keepError: observable,
      isKept: observable,
      update: action,
    })
  }

  get fields(): Content["fields"] {
    this.fieldChanges.reportObserved()
    return this.form.getValues()
  }

  get draft(): Content {
    return { ...this.rest, fields: this.fields } as Content
  }

  abstract problemsOf(fields: Content["fields"]): FieldProblems<Content["fields"]>

  /** Whether work is under way that leaving must wait for. */
  get busy(): boolean {
    return false
  }

  /** While photos are on their way, even an untouched draft must be there for a rescue to find. */
  protected get isAwaited(): boolean {
    return false
  }

  setFields(change: Partial<Content["fields"]>): void {
    for (const [name, value] of Object.entries(change) as [Path<Content["fields"]>, never][]) {
      // This takes an error away, and leaves new ones to Save.
      this.form.setValue(name, value, { shouldValidate: this.form.getFieldState(name).invalid })
    }
  }

  update(change: Partial<Omit<Content, "fields">>): void {
    this.rest = { ...this.rest, ...change }
    void this.keep()
  }

  /** Resolves once the database matches the form, or keepError says why not. */
  readonly keep = coalesce(async () => {
    if (this.ending) return
    const { draft, untouched, lastKept } = this
    const wanted = this.isAwaited || !untouched || differ(draft, untouched)
    try {
      if (wanted && (!lastKept || differ(draft, lastKept)))
        await keepDraft(this.diary, draft, lastKept)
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
