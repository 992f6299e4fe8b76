import {
  centreOf,
  fittedSize,
  OUTLINE_BOX,
  place,
  type Placement,
  type Position,
} from "./map-geometry"
import type { Size } from "./photos"
import type { Outline } from "./records"

// In the box's units: enough of the outline around any points to tell where they are.
const MARGIN = 70
const SMALLEST = { width: 220, height: 180 }
/** The nose, or the hips. A cheek or a thigh alone is a blank field with a line in it. */
const LANDMARKS: Record<Outline, Position> = {
  "face-front": { x: 0.5, y: 0.53 },
  "face-left": { x: 0.18, y: 0.53 },
  "face-right": { x: 0.82, y: 0.53 },
  "body-front": { x: 0.5, y: 0.47 },
  "body-back": { x: 0.5, y: 0.47 },
}

export interface Framed {
  outline: Outline
  points: Position[]
}

function boundsOf(framed: Framed): Size & { middle: Position } {
  const points = [...framed.points, LANDMARKS[framed.outline]]
  const span = (values: number[], side: number, least: number) => {
    const [low, high] = [Math.min(...values), Math.max(...values)]
    return [(low + high) / 2, Math.min(side, Math.max(least, (high - low) * side + 2 * MARGIN))]
  }
  const [x, width] = span(
    points.map((point) => point.x),
    OUTLINE_BOX.width,
    SMALLEST.width,
  )
  const [y, height] = span(
    points.map((point) => point.y),
    OUTLINE_BOX.height,
    SMALLEST.height,
  )
  return { width, height, middle: { x, y } }
}

/** Where the outline lies in a frame that shows all the points as large as it can. */
export function framedPlacement(framed: Framed, frame: Size): Placement {
  const stage = { picture: OUTLINE_BOX, frame }
  if (!framed.points.length) return place(stage, 1, { x: 0.5, y: 0.5 }, centreOf(frame))
  const bounds = boundsOf(framed)
  const scale = Math.min(frame.width / bounds.width, frame.height / bounds.height)
  const zoom = (OUTLINE_BOX.width * scale) / fittedSize(stage).width
  return place(stage, zoom, bounds.middle, centreOf(frame))
}

/** A frame as tall as the points need, and as their labels need where they are many. */
export function frameFor(framed: Framed, width: number, tallest = (width * 4) / 3): Size {
  const { points } = framed
  const bounds = points.length ? boundsOf(framed) : OUTLINE_BOX
  const aspect = Math.max(points.length > 20 ? 1.2 : 0.75, bounds.height / bounds.width)
  return { width, height: Math.round(Math.min(tallest, width * aspect)) }
}

/** The part of the outline's box that a frame shows, as SVG spells it. */
export function viewBoxOf({ left, top, width }: Placement, frame: Size): string {
  const unit = OUTLINE_BOX.width / width
  return [-left, -top, frame.width, frame.height].map((pixels) => pixels * unit).join(" ")
}
