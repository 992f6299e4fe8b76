import { compareStructural, computedStruct, makeAutoObservable, observableRef } from "mobx"
import { deviceLocale } from "app/i18n/format"
import { newId } from "app/platform/ids"
import { draftTotals } from "app/rules/editor/draft-maps"
import type { SessionFields, UsageLine } from "app/rules/editor/drafts"
import { copyOfUsage } from "app/rules/editor/session-drafts"
import {
  differsOnlyInUnit,
  followingMap,
  keptAsTyped,
  type LineChange,
  type Usage,
  withLineChanged,
  withLineProduct,
  withUnitOnMap,
} from "app/rules/editor/usage-edits"
import {
  blankLine,
  changedOnMap,
  type LineProblems,
  lineProblems,
  shownLines,
  takingsOf,
} from "app/rules/editor/usage-lines"
import { pointsOn } from "app/rules/map/map-edits"
import type { MapTotal } from "app/rules/map/map-totals"
import type { Product, Session } from "app/rules/records"
import {
  type CountAnswers,
  overdrawnProducts,
  type Settlement,
  settleStock,
} from "app/rules/shelf/counts"
import { draftTools } from "app/services/draft-tools"
import type { SessionEditor } from "./session-editor"

type Undoable = Usage & Pick<SessionFields, "technique">

/** What was just done, and can be undone until the next change to the same things. */
export interface UndoStep {
  kind: "removed" | "product" | "productAndPoints" | "unit" | "mapTotal" | "copied"
  before: Undoable
  after: Undoable
}

const mark = () => deviceLocale().decimalMark

/** The products used of an open session, and what they do to the Shelf. */
export class UsageEditor {
  private steps: UndoStep[] = []

  constructor(private readonly editor: SessionEditor) {
    // Each stays the same while only the notes change, so that typing redraws none of them.
    makeAutoObservable<UsageEditor, "editor" | "steps" | "state">(this, {
      editor: false,
      steps: observableRef,
      state: computedStruct,
      lines: computedStruct,
      changedOnMap: computedStruct,
      settlements: computedStruct,
    })
  }

  private get state(): Undoable {
    const { maps, lines, typedOver, fields } = this.editor.draft
    return { maps, lines, typedOver, technique: fields.technique }
  }

  private get shown(): Usage {
    return { ...this.state, lines: this.lines }
  }

  get totals(): MapTotal[] {
    return draftTotals(this.state.maps, mark()).filter(({ amount }) => amount)
  }

  get lines(): UsageLine[] {
    return shownLines(this.state, this.totals, mark())
  }

  get changedOnMap(): string[] {
    return changedOnMap(this.state, this.totals, mark())
  }

  get settlements(): Settlement[] {
    const {
      context: { stored, counts, products },
      draft,
      time,
    } = this.editor
    const usages = takingsOf(this.lines, products, mark())
    return time ? settleStock(stored, { ...time, usages }, counts, draft.countAnswers) : []
  }

  get overdrawn(): Product[] {
    return overdrawnProducts(this.settlements, this.editor.context.products)
  }

  get isValid(): boolean {
    return (
      !this.changedOnMap.length &&
      !this.lines.some((line) => Object.values(this.problemsOf(line)).some(Boolean))
    )
  }

  get undoStep(): UndoStep | undefined {
    const step = this.steps.at(-1)
    return compareStructural(step?.after, this.state) ? step : undefined
  }

  /** A batch number belongs to its product, so it goes when that is changed. */
  get droppedBatch(): string | undefined {
    const { kind, before, after } = this.undoStep ?? {}
    if (!kind?.startsWith("product")) return undefined
    return before!.lines.find(
      ({ id, batch }) => batch && !after!.lines.some((line) => line.id === id && line.batch),
    )?.batch
  }

  problemsOf(line: UsageLine): LineProblems {
    return lineProblems(line, this.editor.context.products.get(line.productId ?? ""), mark())
  }

  followsMap(productId: string): boolean {
    return !(productId in this.state.typedOver)
  }

  add(): void {
    this.apply({ lines: [...this.lines, blankLine(newId())] })
  }

  change(line: UsageLine, change: LineChange): void {
    this.apply(withLineChanged(this.shown, line, change, mark()))
  }

  remove(line: UsageLine): void {
    this.apply(withLineChanged(this.shown, line, null, mark()), "removed")
  }

  changeProduct(line: UsageLine, product: Product): void {
    const next = withLineProduct(this.shown, line, product, mark())
    const kind = next.maps === this.state.maps ? "product" : "productAndPoints"
    this.apply(next, line.productId ? kind : undefined)
  }

  offersUnitToMap(line: UsageLine): boolean {
    return differsOnlyInUnit(this.shown, line, mark())
  }

  giveUnitToMap(line: UsageLine): void {
    this.apply(withUnitOnMap(this.shown, line, mark()), "unit")
  }

  takeMapTotal(productId: string): void {
    this.apply(followingMap(this.shown, productId, mark()), "mapTotal")
  }

  keepAsTyped(productId: string): void {
    this.apply(keptAsTyped(this.shown, productId, mark()))
  }

  /** "Start from this". What that session lacks stays as it was typed. */
  startFrom(session: Session): void {
    const copy =
      session.maps.length + session.usages.length > 0 && copyOfUsage(session, draftTools())
    const others = this.state.maps.filter(
      ({ baseOutline }) => !pointsOn(session.maps, baseOutline).length,
    )
    const usage = copy && { ...copy, maps: [...copy.maps, ...others] }
    this.apply({ ...usage, technique: session.technique || this.state.technique }, "copied")
  }

  answer(answers: CountAnswers): void {
    this.editor.update({ countAnswers: { ...this.editor.draft.countAnswers, ...answers } })
  }

  undo(): void {
    const { undoStep } = this
    if (!undoStep) return
    this.steps = this.steps.slice(0, -1)
    this.apply(undoStep.before)
  }

  private apply(change: Partial<Undoable>, kind?: UndoStep["kind"]): void {
    const { editor, state: before } = this
    const after = { ...before, ...change }
    const { maps, technique, ...usage } = after
    if (maps !== before.maps) editor.map.replace(maps)
    if (technique !== before.technique) editor.setFields({ technique })
    editor.update(usage)
    if (kind) this.steps = [...this.steps, { kind, before, after }]
  }
}
