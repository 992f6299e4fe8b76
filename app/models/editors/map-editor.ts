import { makeAutoObservable, observableRef } from "mobx"
import { hapticTick } from "app/platform/haptics"
import { newId } from "app/platform/ids"
import { checkPointCount } from "app/rules/draft-maps"
import type { DraftMap, DraftPoint } from "app/rules/drafts"
import type { Position } from "app/rules/map-geometry"
import { allPoints } from "app/rules/map-totals"
import type { Problem } from "app/rules/problem"
import type { Outline } from "app/rules/records"

interface Snapshot {
  maps: DraftMap[]
  outline: Outline
  selectedId: string | null
}

type PointDetails = Partial<Pick<DraftPoint, "productId" | "unit" | "amount" | "note">>

const isEmpty = (point: DraftPoint) => !point.productId && !point.amount

/** The maps of one session or sketch, with undo. A map exists only while it has points. */
export class MapEditor {
  now: Snapshot
  past: Snapshot[] = []
  future: Snapshot[] = []
  problem: Problem | undefined = undefined
  /** True from a save that failed over a point until the next change. */
  showsEveryProblem = false
  /** The field being typed in. Its keystrokes undo as one change. */
  private typingIn: string | null = null

  constructor(
    maps: DraftMap[],
    private readonly onChange: (maps: DraftMap[]) => void,
  ) {
    this.now = { maps, outline: maps[0]?.baseOutline ?? "face-front", selectedId: null }
    makeAutoObservable(this, { now: observableRef, past: observableRef, future: observableRef })
  }

  get points(): DraftPoint[] {
    return this.pointsOn(this.now.outline)
  }

  /** The last point stands in when none was picked. */
  get selected(): DraftPoint | undefined {
    return this.points.find(({ id }) => id === this.now.selectedId) ?? this.points.at(-1)
  }

  /** How many points could take the selected one's product and amount. */
  get fillable(): number {
    return this.selected?.productId ? this.points.filter(isEmpty).length : 0
  }

  pointsOn(outline: Outline): DraftPoint[] {
    return this.now.maps.find((map) => map.baseOutline === outline)?.points ?? []
  }

  show(outline: Outline, selectedId: string | null = null): void {
    this.typingIn = null
    this.now = { ...this.now, outline, selectedId }
  }

  showInvalid(outline: Outline, id: string): void {
    this.showsEveryProblem = true
    this.show(outline, id)
  }

  select(id: string): void {
    this.show(this.now.outline, id)
  }

  /** A new point repeats the product and amount of the one before. */
  add({ x, y }: Position): void {
    this.problem = checkPointCount(this.points.length + 1)
    if (this.problem) return
    const before = this.points.at(-1) ?? allPoints(this.now.maps).at(-1)
    const { productId = null, unit = null, amount = "" } = before ?? {}
    const point = { id: newId(), x, y, productId, unit, amount, note: "" }
    this.commit([...this.points, point], point.id)
    hapticTick()
  }

  move(id: string, { x, y }: Position): void {
    this.commit(this.changed(id, { x, y }), id)
  }

  edit(id: string, details: PointDetails): void {
    const typed = "amount" in details || "note" in details
    this.commit(this.changed(id, details), id, typed ? `${id} ${Object.keys(details)}` : null)
  }

  remove(id: string): void {
    this.commit(
      this.points.filter((point) => point.id !== id),
      null,
    )
    hapticTick()
  }

  fillEmpty(): void {
    if (!this.selected) return
    const { id, productId, unit, amount } = this.selected
    this.commit(
      this.points.map((point) => (isEmpty(point) ? { ...point, productId, unit, amount } : point)),
      id,
    )
  }

  undo(): void {
    const snapshot = this.past.at(-1)
    if (snapshot) this.travel(this.past.slice(0, -1), snapshot, [...this.future, this.now])
  }

  redo(): void {
    const snapshot = this.future.at(-1)
    if (snapshot) this.travel([...this.past, this.now], snapshot, this.future.slice(0, -1))
  }

  private changed(id: string, change: Partial<DraftPoint>): DraftPoint[] {
    return this.points.map((point) => (point.id === id ? { ...point, ...change } : point))
  }

  private commit(
    points: DraftPoint[],
    selectedId: string | null,
    typingIn: string | null = null,
  ): void {
    const { maps, outline } = this.now
    const edited = { baseOutline: outline, points }
    const next = this.points.length
      ? maps.map((map) => (map.baseOutline === outline ? edited : map))
      : [...maps, edited]
    const continues = typingIn !== null && typingIn === this.typingIn
    const snapshot = { maps: next.filter((map) => map.points.length), outline, selectedId }
    this.travel(continues ? this.past : [...this.past, this.now], snapshot, [])
    this.typingIn = typingIn
  }

  private travel(past: Snapshot[], now: Snapshot, future: Snapshot[]): void {
    Object.assign(this, {
      past,
      now,
      future,
      typingIn: null,
      problem: undefined,
      showsEveryProblem: false,
    })
    this.onChange(now.maps)
  }
}
