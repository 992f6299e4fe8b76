import type { Size } from "app/rules/photos/photos"
import type { Position } from "./map-geometry"

/** A point in pixels, and what its marker says. */
export interface LabelWish extends Position {
  text: string
  /** Never drawn on its point, as for another session's amounts. */
  aside?: boolean
  /** An area's letter, with no marker around it. */
  bare?: boolean
}

/** x and y are its middle. One that is not on its point gets a dot there, and a line to it. */
export interface Label extends Position, Size {
  onPoint: boolean
}

export const LABEL_HEIGHT = 22
export const DOT_SIZE = 8
const BLANK_SIZE = 16
const GAP = 2
/** Past this many crowded points a screen shows dots, and zooming in brings their labels. */
const MOST_ASIDE = 60
/** Generous for 12-point bold type, which cannot be measured before it is drawn. */
function labelSize({ text, bare }: LabelWish): Size {
  if (bare) return { width: 12 * (text.length || 1), height: BLANK_SIZE }
  if (!text) return { width: BLANK_SIZE, height: BLANK_SIZE }
  const widthOf = (letter: string) =>
    /[.,\s]/.test(letter) ? 4 : /[\da-ln-vx-z]/.test(letter) ? 8 : 12
  const width = [...text].reduce((sum, letter) => sum + widthOf(letter), 6)
  return { width: Math.max(LABEL_HEIGHT, width), height: LABEL_HEIGHT }
}

type Box = Position & Size

export function overlaps(a: Box, b: Box, gap = 0): boolean {
  return (
    Math.abs(a.x - b.x) < (a.width + b.width) / 2 + gap &&
    Math.abs(a.y - b.y) < (a.height + b.height) / 2 + gap
  )
}

const dotAt = ({ x, y }: Position): Box => ({ x, y, width: DOT_SIZE, height: DOT_SIZE })
const isWithin = (box: Box, area: Size) =>
  Math.min(box.x, area.width - box.x) >= box.width / 2 &&
  Math.min(box.y, area.height - box.y) >= box.height / 2

const CELL = 2
const [LINE, SOLID] = [1, 2]

/** What has been drawn so far, as a coarse picture, so that a test costs the same however full. */
class Paper {
  private readonly columns: number
  private readonly cells: Uint8Array

  constructor(area: Size) {
    this.columns = Math.ceil(area.width / CELL) + 1
    this.cells = new Uint8Array(this.columns * (Math.ceil(area.height / CELL) + 1))
  }

  mark(box: Box, ink: number): void {
    this.someCell(box, (index) => void (this.cells[index] = Math.max(ink, this.cells[index])))
  }

  has(box: Box, ink: number): boolean {
    return this.someCell(box, (index) => this.cells[index] >= ink)
  }

  private someCell({ x, y, width, height }: Box, test: (index: number) => unknown): boolean {
    const cell = (pixels: number) => Math.max(0, Math.floor(pixels / CELL))
    const [left, right] = [cell(x - width / 2), Math.min(this.columns - 1, cell(x + width / 2))]
    for (let row = cell(y - height / 2); row <= cell(y + height / 2); row++) {
      for (let column = left; column <= right; column++) {
        if (test(row * this.columns + column)) return true
      }
    }
    return false
  }
}

/** The pixels of a line, from where it leaves its own marker. */
function lineCells(from: Position, to: Position, skip: number): Box[] {
  const length = Math.hypot(to.x - from.x, to.y - from.y)
  return Array.from({ length: Math.max(0, (length - skip) / CELL) }, (_, step) => {
    const part = (skip + step * CELL) / length
    return {
      x: from.x + (to.x - from.x) * part,
      y: from.y + (to.y - from.y) * part,
      width: 0,
      height: 0,
    }
  })
}

/** Spots around a point, nearest first, and on each ring first toward `angle`. */
export function* spotsAround(at: Position, angle: number, farthest: number): Generator<Position> {
  for (let radius = LABEL_HEIGHT; radius < farthest; radius += 6) {
    const step = Math.min(Math.PI / 12, 6 / radius)
    for (let turn = 0; turn * step < 2 * Math.PI; turn++) {
      const toward = angle + Math.ceil(turn / 2) * step * (turn % 2 ? 1 : -1)
      yield { x: at.x + radius * Math.cos(toward), y: at.y + radius * Math.sin(toward) }
    }
  }
}

const NEIGHBOURHOOD = 60
const LONGEST_CLEAN_LINE = 120

/** Up or down, whichever leads out of the crowd, and leaning the same way sideways. */
function wayOut(wish: LabelWish, wishes: LabelWish[]): number {
  const near = wishes.filter(({ x, y }) => Math.hypot(x - wish.x, y - wish.y) < NEIGHBOURHOOD)
  const lean = (axis: "x" | "y") =>
    near.reduce((sum, other) => sum + wish[axis] - other[axis], 0) / near.length
  return Math.atan2(lean("y") + (lean("y") > 0 || wish.aside ? 20 : -20), lean("x"))
}

/** The nearest free spot, by a line that crosses no marker if there is any such. */
function setAside(wish: LabelWish, angle: number, paper: Paper, area: Size): Label | null {
  const size = labelSize(wish)
  const skip = wish.aside ? LABEL_HEIGHT : DOT_SIZE
  for (const clean of [true, false]) {
    const farthest = clean ? LONGEST_CLEAN_LINE : Math.hypot(area.width, area.height)
    for (const spot of spotsAround(wish, angle, farthest)) {
      const label = { ...spot, ...size, onPoint: false }
      if (!isWithin(label, area) || paper.has(label, clean ? LINE : SOLID)) continue
      const line = lineCells(wish, spot, skip)
      if (clean && line.some((cell) => paper.has(cell, SOLID))) continue
      for (const cell of line) paper.mark(cell, LINE)
      paper.mark(label, SOLID)
      return label
    }
  }
  return null
}

const BAND = 32

/** Boxes by their height on the page, so that one is compared only with its neighbours. */
class Bands {
  private readonly rows: [Box, owner: number][][] = []

  add(box: Box, owner: number): void {
    const row = Math.round(box.y / BAND)
    this.rows[row] ??= []
    this.rows[row].push([box, owner])
  }

  meets(box: Box, owner: number): boolean {
    const row = Math.round(box.y / BAND)
    return [row, row - 1, row + 1].some((near) =>
      this.rows[near]?.some((other) => other[1] !== owner && overlaps(box, other[0], GAP)),
    )
  }
}

/** No label covers another, or another's point. Null leaves a point as a bare dot. */
export function layOutLabels(
  wishes: LabelWish[],
  area: Size,
  mostAside = MOST_ASIDE,
): (Label | null)[] {
  const taken = new Bands()
  wishes.forEach(
    (wish, index) => wish.aside || (wish.bare && !wish.text) || taken.add(dotAt(wish), index),
  )
  const labels = wishes.map((wish, index) => {
    const label = { x: wish.x, y: wish.y, ...labelSize(wish), onPoint: true }
    if (wish.aside || !isWithin(label, area) || taken.meets(label, index)) return null
    taken.add(label, index)
    return label
  })

  const crowded = wishes.filter((wish, index) => wish.text && !labels[index])
  if (!crowded.length || crowded.length > mostAside) return labels
  const paper = new Paper(area)
  wishes.forEach((wish, index) => paper.mark(labels[index] ?? dotAt(wish), SOLID))
  let narrowestRefused = Infinity
  return wishes.map((wish, index) => {
    const { width } = labelSize(wish)
    if (labels[index] || !wish.text || width >= narrowestRefused) return labels[index]
    const label = setAside(wish, wayOut(wish, wishes), paper, area)
    if (!label) narrowestRefused = width
    return label
  })
}
