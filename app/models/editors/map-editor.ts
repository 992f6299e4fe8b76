import { makeAutoObservable, observableRef } from "mobx"
import { deviceLocale } from "app/i18n/format"
import { hapticTick } from "app/platform/haptics"
import { newId } from "app/platform/ids"
import { checkPointCount } from "app/rules/draft-maps"
import type { DraftMap, DraftPoint } from "app/rules/drafts"
import {
  completed,
  findTwin,
  isOnMidline,
  mirrored,
  pointsOn,
  type Repeated,
  repeatedFrom,
  withEachPoint,
  withPoints,
} from "app/rules/map-edits"
import type { Position } from "app/rules/map-geometry"
import { allPoints } from "app/rules/map-totals"
import type { Problem } from "app/rules/problem"
import type { Outline } from "app/rules/records"

interface Snapshot {
  maps: DraftMap[]
  outline: Outline
  /** On another outline, it is only what the next point repeats. */
  selectedId: string | null
}

/** Both halves show the outline that was changed, so that no undo or redo acts out of sight. */
interface Change {
  before: Snapshot
  after: Snapshot
}

type PointDetails = Partial<Repeated & Pick<DraftPoint, "note">>
type Switch = "mirror" | "numbered" | "showsPrevious" | "showsPreviousAmounts"

/** The maps of one session or sketch, with undo. */
export class MapEditor {
  now: Snapshot
  past: Change[] = []
  future: Change[] = []
  mirror = false
  numbered = false
  showsPrevious = false
  showsPreviousAmounts = false
  /** The number of the point that the last change deleted. */
  deletedNumber: number | null = null
  problem: Problem | undefined = undefined
  /** True from a save that failed over a point until the next change. */
  showsEveryProblem = false
  /** The field being typed in. Its keystrokes undo as one change. */
  private typingIn: string | null = null

  constructor(
    maps: DraftMap[],
    private readonly onChange: (maps: DraftMap[]) => void,
  ) {
    const outline = maps[0]?.baseOutline ?? "face-front"
    this.now = { maps, outline, selectedId: maps[0]?.points.at(-1)?.id ?? null }
    makeAutoObservable(this, { now: observableRef, past: observableRef, future: observableRef })
  }

  get points(): DraftPoint[] {
    return pointsOn(this.now.maps, this.now.outline)
  }

  get selected(): DraftPoint | undefined {
    return this.points.find(({ id }) => id === this.now.selectedId)
  }

  /** The points with a blank that the selected one could fill. */
  get fillable(): DraftPoint[] {
    if (!this.selected) return []
    const { repeated } = this
    return this.points.filter((point) => completed(point, repeated) !== point)
  }

  private get repeated(): Repeated {
    const all = allPoints(this.now.maps)
    const source =
      all.find(({ id }) => id === this.now.selectedId) ?? this.points.at(-1) ?? all.at(-1)
    return repeatedFrom(source, deviceLocale().decimalMark)
  }

  toggle(name: Switch): void {
    this[name] = !this[name]
  }

  show(outline: Outline, id = pointsOn(this.now.maps, outline).at(-1)?.id): void {
    Object.assign(this, { typingIn: null, deletedNumber: null, problem: undefined })
    this.now = { ...this.now, outline, selectedId: id ?? this.now.selectedId }
  }

  showInvalid(outline: Outline, id: string): void {
    this.showsEveryProblem = true
    this.show(outline, id)
  }

  select(id: string): void {
    this.show(this.now.outline, id)
  }

  /** A new point repeats the selected one's product, amount and technique. */
  add({ x, y }: Position): void {
    const spot = { outline: this.now.outline, x, y }
    const twinned = this.mirror && !isOnMidline(spot) && !findTwin(this.now.maps, spot)
    const ids: string[] = []
    let { maps } = this.now
    for (const { outline, ...at } of twinned ? [spot, mirrored(spot)] : [spot]) {
      const points = [
        ...pointsOn(maps, outline),
        { id: newId(), ...at, ...this.repeated, note: "" },
      ]
      this.problem = checkPointCount(points.length)
      if (this.problem) return
      ids.push(points.at(-1)!.id)
      maps = withPoints(maps, outline, points)
    }
    this.commit(maps, ids[0])
    hapticTick()
  }

  move(id: string, { x, y }: Position): void {
    const twin = this.twinOf(id)
    const { outline, ...twinAt } = mirrored({ outline: this.now.outline, x, y })
    const moved = (point: DraftPoint) =>
      point.id === id ? { ...point, x, y } : point === twin ? { ...point, ...twinAt } : point
    this.commit(withEachPoint(this.now.maps, moved), id)
  }

  edit(id: string, details: PointDetails): void {
    const typed = !("unit" in details)
    const maps = this.withTwins([id], (point) => ({ ...point, ...details }))
    this.commit(maps, id, typed ? `${id} ${Object.keys(details)}` : null)
  }

  /** Selects nothing afterwards, so that a second tap on the bin has nothing to delete. */
  remove(id: string): void {
    const number = this.points.findIndex((point) => point.id === id) + 1
    if (!number) return
    this.commit(
      this.withTwins([id], () => []),
      null,
    )
    this.deletedNumber = number
    hapticTick()
  }

  fill(): void {
    const { repeated, fillable } = this
    const maps = this.withTwins(
      fillable.map(({ id }) => id),
      (point) => completed(point, repeated),
    )
    this.commit(maps, this.now.selectedId)
  }

  /** For a change that the form makes. */
  replace(maps: DraftMap[]): void {
    this.commit(maps, null)
    this.show(this.points.length ? this.now.outline : (maps[0]?.baseOutline ?? this.now.outline))
  }

  undo(): void {
    const change = this.past.at(-1)
    if (change) this.travel(this.past.slice(0, -1), change.before, [...this.future, change])
  }

  redo(): void {
    const change = this.future.at(-1)
    if (change) this.travel([...this.past, change], change.after, this.future.slice(0, -1))
  }

  private twinOf(id: string): DraftPoint | undefined {
    const point = this.mirror && this.points.find((candidate) => candidate.id === id)
    return point ? findTwin(this.now.maps, { ...point, outline: this.now.outline }) : undefined
  }

  private withTwins(ids: string[], change: (point: DraftPoint) => DraftPoint | []): DraftMap[] {
    const affected = new Set(ids.flatMap((id) => [id, this.twinOf(id)?.id]))
    return withEachPoint(this.now.maps, (point) => (affected.has(point.id) ? change(point) : point))
  }

  private commit(
    maps: DraftMap[],
    selectedId: string | null,
    typingIn: string | null = null,
  ): void {
    const continues = typingIn !== null && typingIn === this.typingIn
    const before = continues ? this.past.at(-1)!.before : this.now
    const after = { maps, outline: this.now.outline, selectedId }
    this.travel([...(continues ? this.past.slice(0, -1) : this.past), { before, after }], after, [])
    this.typingIn = typingIn
  }

  private travel(past: Change[], now: Snapshot, future: Change[]): void {
    Object.assign(this, { past, now, future, typingIn: null, deletedNumber: null })
    Object.assign(this, { problem: undefined, showsEveryProblem: false })
    this.onChange(now.maps)
  }
}
