import { makeAutoObservable, observableRef } from "mobx"
import { deviceLocale } from "app/i18n/format"
import { hapticTick } from "app/platform/haptics"
import { newId } from "app/platform/ids"
import { unique } from "app/rules/collections"
import { checkPointCount } from "app/rules/editor/draft-maps"
import type { DraftMap, DraftPoint, MapDraft } from "app/rules/editor/drafts"
import { type Area, areaAt, isOnFigure } from "app/rules/map/areas"
import {
  completed,
  findTwin,
  hasMidline,
  marksAt,
  type MarkSpot,
  MIDLINE_PIXELS,
  mirrored,
  pointsOn,
  type Repeated,
  repeatedFrom,
  twinSpot,
  withEachPoint,
  withPoints,
} from "app/rules/map/map-edits"
import { type Position, storable } from "app/rules/map/map-geometry"
import { allPoints } from "app/rules/map/map-totals"
import { type Outline, OUTLINES } from "app/rules/map/outlines"
import { REACH } from "app/rules/map/touches"
import type { Problem } from "app/rules/problem"
import type { MapPoint, MarkCounts } from "app/rules/records"
import { UndoHistory } from "./undo-history"

/** It holds the outline, so that no undo or redo acts out of sight. */
interface Snapshot {
  maps: DraftMap[]
  outline: Outline
  shape: keyof MarkCounts
  /** On another outline, the first is only what the next mark repeats. */
  selectedIds: string[]
}

type MarkDetails = Partial<Repeated & Pick<DraftPoint, "note">>
type Switch = "mirror" | "numbered" | "showsPrevious" | "showsPreviousAmounts"
type MapState = Pick<MapDraft, "maps" | "mirror">

const shapeOf = (mark?: Pick<MapPoint, "area">) => (mark?.area ? "areas" : "points")

/**
 * The maps of one session or sketch, with undo. Where a method takes `pixel`, it is one screen
 * pixel as a fraction of the outline's width.
 */
export class MapEditor {
  now: Snapshot
  readonly history = new UndoHistory<Snapshot>()
  mirror: boolean
  numbered = false
  showsPrevious = false
  showsPreviousAmounts = false
  /** What the last change deleted, and the first one's number. */
  deleted: { marks: DraftPoint[]; number: number } | null = null
  /** Where the last undo or redo acted. */
  undoneAt: Position | null = null
  problem: Problem | undefined = undefined
  /** True from a save that failed over a mark until the next change. */
  showsEveryProblem = false

  constructor(
    { maps, mirror }: MapState,
    private readonly onChange: (state: MapState) => void,
  ) {
    const last = maps[0]?.points.at(-1)
    this.mirror = mirror
    this.now = {
      maps,
      outline: maps[0]?.baseOutline ?? OUTLINES[0],
      shape: shapeOf(last),
      selectedIds: last ? [last.id] : [],
    }
    makeAutoObservable(this, {
      now: observableRef,
      history: false,
      deleted: observableRef,
      undoneAt: observableRef,
    })
  }

  get points(): DraftPoint[] {
    return pointsOn(this.now.maps, this.now.outline)
  }

  get selection(): DraftPoint[] {
    return this.points.filter(({ id }) => this.now.selectedIds.includes(id))
  }

  get selected(): DraftPoint | undefined {
    return this.selection.at(0)
  }

  /** Whether the marks that an edit would reach differ in this. */
  isMixed(field: keyof Repeated): boolean {
    return unique(this.withTwins(this.selection).map((mark) => mark[field])).length > 1
  }

  /** The marks with a blank that the selected one could fill. */
  get fillable(): DraftPoint[] {
    if (!this.selected) return []
    const { repeated } = this
    return this.points.filter(
      (point) => shapeOf(point) === this.now.shape && completed(point, repeated) !== point,
    )
  }

  private get repeated(): Repeated {
    const { maps, shape, selectedIds } = this.now
    const alike = [...allPoints(maps), ...this.points].filter((point) => shapeOf(point) === shape)
    return repeatedFrom(
      alike.find(({ id }) => id === selectedIds[0]) ?? alike.at(-1),
      deviceLocale().decimalMark,
    )
  }

  /** These marks and, while Mirror is on, their twins. */
  withTwins(marks: DraftPoint[]): DraftPoint[] {
    const { maps, outline } = this.now
    return this.mirror
      ? unique([...marks, ...marks.flatMap((mark) => findTwin(maps, outline, mark) ?? [])])
      : marks
  }

  toggle(name: Switch): void {
    this[name] = !this[name]
    if (name === "mirror") this.report()
  }

  /** An empty map opens as the treatment's last one began. */
  startLike(usual: MarkSpot): void {
    if (!this.now.maps.length) this.show(usual.outline, shapeOf(usual))
  }

  show(outline: Outline, shape = this.now.shape): void {
    const last = pointsOn(this.now.maps, outline)
      .filter((point) => shapeOf(point) === shape)
      .at(-1)
    this.history.endTyping()
    Object.assign(this, { deleted: null, problem: undefined })
    const kept = shape === this.now.shape ? this.now.selectedIds : []
    this.now = { ...this.now, outline, shape, selectedIds: last ? [last.id] : kept }
  }

  select(id: string, outline = this.now.outline): void {
    this.show(outline, shapeOf(pointsOn(this.now.maps, outline).find((point) => point.id === id)))
    this.now = { ...this.now, selectedIds: [id] }
  }

  showInvalid(outline: Outline, id: string): void {
    this.showsEveryProblem = true
    this.select(id, outline)
  }

  /** A tap that met no point. */
  tap(at: Position, pixel: number): void {
    const { outline, shape } = this.now
    const area = shape === "areas" && areaAt(outline, at, REACH * pixel)
    if (area) this.shade([area])
    else if (shape === "points" && isOnFigure(outline, at, REACH * pixel)) this.add(at, pixel)
  }

  add({ x, y }: Position, pixel = 0): void {
    const { outline } = this.now
    const isMidline =
      this.mirror && hasMidline(outline) && Math.abs(x - 0.5) <= MIDLINE_PIXELS * pixel
    this.addMarks([{ outline, x: isMidline ? 0.5 : x, y, area: null }])
  }

  /** Shades those that are missing, and selects them. If none is, it selects them all. */
  shade(areas: Area[]): void {
    const { maps, outline } = this.now
    const spots = areas.map(({ x, y, key }) => ({ outline, x, y, area: key }))
    const missing = spots.filter((spot) => !marksAt(maps, spot).length)
    if (missing.length) return this.addMarks(missing)
    this.show(outline, "areas")
    this.now = { ...this.now, selectedIds: spots.map((spot) => marksAt(maps, spot)[0].id) }
  }

  move(id: string, to: Position, pixel = 0): void {
    const { maps, outline } = this.now
    const [point, twin] = this.withTwins(this.points.filter((mark) => mark.id === id))
    const side = Math.sign(point.x - 0.5)
    const x =
      twin && hasMidline(outline)
        ? 0.5 + side * Math.max(MIDLINE_PIXELS * pixel, side * (to.x - 0.5))
        : to.x
    const at = storable({ x, y: to.y })
    const moved = (mark: DraftPoint) =>
      mark === point
        ? { ...mark, ...at }
        : mark === twin
          ? { ...mark, ...at, x: mirrored({ outline, ...at }).x }
          : mark
    this.commit(withEachPoint(maps, moved), [id])
  }

  /** A note never goes to a twin, nor over another note. */
  edit(id: string, details: MarkDetails): void {
    const marks = this.groupOf(id)
    const affected =
      "note" in details ? marks.filter(({ note }) => note === marks[0].note) : this.withTwins(marks)
    const maps = this.changing(affected, (mark) => ({ ...mark, ...details }))
    this.commit(
      maps,
      marks.map((mark) => mark.id),
      "unit" in details ? null : `${id} ${Object.keys(details)}`,
    )
  }

  /** Selects nothing afterwards, so that a second tap on the bin has nothing to delete. */
  remove(id: string): void {
    const marks = this.withTwins(this.groupOf(id))
    if (!marks.length) return
    const number = this.points.indexOf(marks[0]) + 1
    this.commit(
      this.changing(marks, () => []),
      [],
    )
    this.deleted = { marks, number }
    hapticTick()
  }

  fill(): void {
    const { repeated, fillable } = this
    this.commit(
      this.changing(this.withTwins(fillable), (mark) => completed(mark, repeated)),
      this.now.selectedIds,
    )
  }

  /** For a change that the form makes. */
  replace(maps: DraftMap[]): void {
    this.commit(maps, [])
    if (maps.length) this.select(maps[0].points.at(-1)!.id, maps[0].baseOutline)
  }

  undo(): void {
    this.retrace(this.history.undo())
  }

  redo(): void {
    this.retrace(this.history.redo())
  }

  /** A new mark repeats the selected one's product, amount and technique. */
  private addMarks(spots: MarkSpot[]): void {
    this.now = { ...this.now, shape: shapeOf(spots[0]) }
    const ids: string[] = []
    const { repeated } = this
    let { maps } = this.now
    for (const spot of [...spots, ...(this.mirror ? spots.map(twinSpot) : [])]) {
      if (!spots.includes(spot) && marksAt(maps, spot).length) continue
      const { outline, ...at } = spot
      ids.push(newId())
      const points = [...pointsOn(maps, outline), { id: ids.at(-1)!, ...at, ...repeated, note: "" }]
      this.problem = checkPointCount(points.length)
      if (this.problem) return
      maps = withPoints(maps, outline, points)
    }
    this.commit(maps, ids.slice(0, spots.length))
    hapticTick()
  }

  /** A mark, with those that are selected with it. */
  private groupOf(id: string): DraftPoint[] {
    return this.now.selectedIds.includes(id)
      ? this.selection
      : this.points.filter((mark) => mark.id === id)
  }

  private changing(marks: DraftPoint[], change: (mark: DraftPoint) => DraftPoint | []): DraftMap[] {
    return withEachPoint(this.now.maps, (mark) => (marks.includes(mark) ? change(mark) : mark))
  }

  private commit(maps: DraftMap[], selectedIds: string[], typingIn: string | null = null): void {
    const after = { ...this.now, maps, selectedIds }
    this.history.add({ before: this.now, after }, typingIn)
    this.travel(after)
  }

  private retrace(now: Snapshot | undefined): void {
    if (!now) return
    const [was, is] = [this.now, now].map(({ maps }) => pointsOn(maps, now.outline))
    const mark =
      is.find((point) => !was.includes(point)) ?? was.find((point) => !is.includes(point))
    this.undoneAt = mark ? { x: mark.x, y: mark.y } : null
    this.travel(now)
  }

  private travel(now: Snapshot): void {
    Object.assign(this, { now, deleted: null, problem: undefined, showsEveryProblem: false })
    this.report()
  }

  private report(): void {
    this.onChange({ maps: this.now.maps, mirror: this.mirror })
  }
}
