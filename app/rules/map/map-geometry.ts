// Gestures run these off the JavaScript thread. A worklet can call only what stands above it.
"worklet"

import type { Size } from "app/rules/photos/photos"

export const OUTLINE_BOX: Size = { width: 600, height: 800 }
const MAX_ZOOM = 6

export interface Position {
  x: number
  y: number
}

/** Where a picture lies in the frame that shows it, in pixels. */
export interface Placement extends Size {
  left: number
  top: number
  zoom: number
}

export function clamp(value: number, low: number, high: number): number {
  return Math.min(high, Math.max(low, value))
}

/** A picture, and the frame on screen that shows it. */
export interface Stage {
  picture: Size
  frame: Size
  /** Unzoomed, the picture fills the frame instead of fitting into it. */
  fills?: boolean
}

export function fittedSize({ picture, frame, fills }: Stage): Size {
  const [across, down] = [frame.width / picture.width, frame.height / picture.height]
  const scale = fills ? Math.max(across, down) : Math.min(across, down)
  return { width: picture.width * scale, height: picture.height * scale }
}

/** Puts a fraction of the picture at a position on screen, as nearly as the picture's edges allow. */
export function placementAt(
  stage: Stage,
  wantedZoom: number,
  fraction: Position,
  at: Position,
): Placement {
  const zoom = clamp(wantedZoom, 1, MAX_ZOOM)
  const fitted = fittedSize(stage)
  const [width, height] = [fitted.width * zoom, fitted.height * zoom]
  const edge = (wanted: number, slack: number) =>
    zoom === 1 && !stage.fills ? slack / 2 : clamp(wanted, Math.min(0, slack), Math.max(0, slack))
  return {
    zoom,
    width,
    height,
    left: edge(at.x - fraction.x * width, stage.frame.width - width),
    top: edge(at.y - fraction.y * height, stage.frame.height - height),
  }
}

export function centreOf(size: Size): Position {
  return { x: size.width / 2, y: size.height / 2 }
}

export function toFraction(screen: Position, placement: Placement): Position {
  return {
    x: (screen.x - placement.left) / placement.width,
    y: (screen.y - placement.top) / placement.height,
  }
}

export function toScreen(fraction: Position, placement: Placement): Position {
  return {
    x: placement.left + fraction.x * placement.width,
    y: placement.top + fraction.y * placement.height,
  }
}

export function inBoxUnits({ x, y }: Position): Position {
  return { x: x * OUTLINE_BOX.width, y: y * OUTLINE_BOX.height }
}

/** Inside the box, and rounded to far less than a pixel at full zoom. */
export function storable({ x, y }: Position): Position {
  const round = (value: number) => Math.round(clamp(value, 0, 1) * 1e5) / 1e5
  return { x: round(x), y: round(y) }
}

export function fromBoxUnits([x, y]: number[]): Position {
  return storable({ x: x / OUTLINE_BOX.width, y: y / OUTLINE_BOX.height })
}

export function dragged(point: Position, by: Position, placement: Placement): Position {
  return storable({ x: point.x + by.x / placement.width, y: point.y + by.y / placement.height })
}

/** The nearest point within reach of a touch. Of two in one place, the upper one. */
export function pointAt<Point extends Position>(
  points: Point[],
  touch: Position,
  placement: Placement,
  reach: number,
): Point | undefined {
  let nearest: Point | undefined
  for (const point of points) {
    const { x, y } = toScreen(point, placement)
    const distance = Math.hypot(x - touch.x, y - touch.y)
    if (distance <= reach) [nearest, reach] = [point, distance]
  }
  return nearest
}
