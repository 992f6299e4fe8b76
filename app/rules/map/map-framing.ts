import type { Size } from "app/rules/photos/photos"
import type { MapPoint } from "app/rules/records"
import { findArea } from "./areas"
import {
  centreOf,
  clamp,
  fittedSize,
  fromBoxUnits,
  inBoxUnits,
  OUTLINE_BOX,
  type Placement,
  placementAt,
  type Position,
} from "./map-geometry"
import { factsOf, type Outline } from "./outlines"
import { polygonsOf } from "./shapes"

// In the box's units: enough of the outline around any marks to tell where they are.
const MARGIN = 70
const LABEL_MARGIN = 24
/** In pixels. Dots that are any closer run together. */
const READABLE_GAP = 12
const WORTH_CROPPING = 1.25

export interface Framed {
  outline: Outline
  points: Pick<MapPoint, "x" | "y" | "area">[]
}

type Bounds = Size & { middle: Position }

function boundsOf({ outline, points }: Framed, margin: number, others: Position[]): Bounds {
  const corners = points
    .flatMap((point) =>
      point.area ? polygonsOf(findArea(outline, point.area)!.path).flat() : inBoxUnits(point),
    )
    .flatMap(({ x, y }) => [-margin, margin].map((by) => ({ x: x + by, y: y + by })))
  const span = (axis: "x" | "y", side: number) => {
    const values = [...corners, ...others].map((corner) => clamp(corner[axis], 0, side))
    const [low, high] = [Math.min(...values), Math.max(...values)]
    return [(low + high) / 2 / side, high - low]
  }
  const [[x, width], [y, height]] = [span("x", OUTLINE_BOX.width), span("y", OUTLINE_BOX.height)]
  return { width, height, middle: { x, y } }
}

function wholeBounds(framed: Framed): Bounds {
  const [left, top, right, bottom] = factsOf(framed.outline).whole
  return boundsOf(framed, LABEL_MARGIN, [
    { x: left, y: top },
    { x: right, y: bottom },
  ])
}

function closeBounds({ outline, points }: Framed): Bounds {
  const landmark = { ...fromBoxUnits(factsOf(outline).landmark), area: null }
  return boundsOf({ outline, points: [...points, landmark] }, MARGIN, [])
}

const scaleOf = (bounds: Size, frame: Size) =>
  Math.min(frame.width / bounds.width, frame.height / bounds.height)

function placementOf(bounds: Bounds, frame: Size): Placement {
  const stage = { picture: OUTLINE_BOX, frame }
  const zoom = (OUTLINE_BOX.width * scaleOf(bounds, frame)) / fittedSize(stage).width
  return placementAt(stage, zoom, bounds.middle, centreOf(frame))
}

function isCrowded({ points }: Framed, scale: number): boolean {
  const dots = points.filter(({ area }) => !area).map(inBoxUnits)
  return dots.some((a, index) =>
    dots.some(
      (b, other) => other > index && Math.hypot(a.x - b.x, a.y - b.y) * scale < READABLE_GAP,
    ),
  )
}

/** Where the outline lies in a frame. */
export interface MapView {
  frame: Size
  placement: Placement
  isCropped: boolean
}

export function wholeView(framed: Framed, frame: Size): MapView {
  return { frame, placement: placementOf(wholeBounds(framed), frame), isCropped: false }
}

/** The whole head or body where the marks stay readable. Otherwise a crop, no taller than it needs. */
export function readableView(framed: Framed, room: Size, { fillsRoom = false } = {}): MapView {
  const [whole, close] = [wholeBounds(framed), closeBounds(framed)]
  const isCropped =
    scaleOf(close, room) > scaleOf(whole, room) * WORTH_CROPPING &&
    isCrowded(framed, scaleOf(whole, room))
  const bounds = isCropped ? close : whole
  // Many labels need room of their own.
  const aspect = Math.max(framed.points.length > 20 ? 1.2 : 0.75, bounds.height / bounds.width)
  const frame = fillsRoom
    ? room
    : { ...room, height: Math.round(Math.min(room.height, room.width * aspect)) }
  return { frame, placement: placementOf(bounds, frame), isCropped }
}

/** The part of the outline's box that a frame shows: left, top, width and height. */
export function visiblePart({ left, top, width }: Placement, frame: Size): number[] {
  return [-left, -top, frame.width, frame.height].map(
    (pixels) => (pixels * OUTLINE_BOX.width) / width,
  )
}

export function rectanglePath([left, top, width, height]: number[]): string {
  return `M${left} ${top}h${width}v${height}h${-width}z`
}
