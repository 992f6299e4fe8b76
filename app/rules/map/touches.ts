// What fingers mean on a picture that zooms. Gestures run these off the JavaScript thread.
"worklet"

import {
  type Placement,
  placementAt,
  pointAt,
  type Position,
  type Stage,
  toFraction,
} from "./map-geometry"

/** A point that a finger can take hold of. */
export interface Grip extends Position {
  id: string
  selected: boolean
}

/** From the first finger's landing until the last one lifts. */
export interface TouchState {
  start: Position
  startedAt: number
  /** How far the first finger is from where it landed. */
  by: Position
  grip: Grip | null
  moved: boolean
  pinched: boolean
  /** What stays under the fingers, and the zoom and their gap when they took hold of it. */
  held: Position
  zoom: number
  gap: number
}

export type TouchResult =
  | { kind: "tap"; at: Position }
  | { kind: "hold"; id: string }
  | { kind: "drag"; id: string; by: Position }
  | { kind: "pan"; by: Position }
  | { kind: "pinch" }

/** Short, so that points can be placed close together and a pan can start beside one. */
export const REACH = 14
export const HOLD_MS = 550
const SLOP = 8
/** The selected point can be nudged, by just more than a finger wobbles. */
const SELECTED_SLOP = 4.5

function middleOf(a: Position, b: Position): Position {
  return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 }
}

function gapBetween(a: Position, b: Position): number {
  return Math.max(1, Math.hypot(a.x - b.x, a.y - b.y))
}

export function beginTouch(
  at: Position,
  now: number,
  grips: Grip[],
  placement: Placement,
): TouchState {
  return {
    start: { x: at.x, y: at.y },
    startedAt: now,
    by: { x: 0, y: 0 },
    grip: pointAt(grips, at, placement, REACH) ?? null,
    moved: false,
    pinched: false,
    held: toFraction(at, placement),
    zoom: placement.zoom,
    gap: 1,
  }
}

export function beginPinch(
  touch: TouchState,
  fingers: Position[],
  placement: Placement,
): TouchState {
  return {
    ...touch,
    grip: null,
    pinched: true,
    held: toFraction(middleOf(fingers[0], fingers[1]), placement),
    zoom: placement.zoom,
    gap: gapBetween(fingers[0], fingers[1]),
  }
}

export function moveTouch(touch: TouchState, at: Position): TouchState {
  const by = { x: at.x - touch.start.x, y: at.y - touch.start.y }
  const slop = touch.grip?.selected ? SELECTED_SLOP : SLOP
  return { ...touch, by, moved: touch.moved || Math.hypot(by.x, by.y) >= slop }
}

/** Where the fingers have carried the picture. Null while they carry a point, or nothing. */
export function carried(touch: TouchState, fingers: Position[], stage: Stage): Placement | null {
  if (!touch.pinched) {
    return touch.moved && !touch.grip
      ? placementAt(stage, touch.zoom, touch.held, fingers[0])
      : null
  }
  if (fingers.length < 2) return null
  const zoom = (touch.zoom * gapBetween(fingers[0], fingers[1])) / touch.gap
  return placementAt(stage, zoom, touch.held, middleOf(fingers[0], fingers[1]))
}

/** Only lifting decides, so a finger that rests and then moves deletes nothing. */
export function endTouch(touch: TouchState, now: number): TouchResult {
  const { grip, by } = touch
  if (touch.pinched) return { kind: "pinch" }
  if (touch.moved) return grip ? { kind: "drag", id: grip.id, by } : { kind: "pan", by }
  if (grip && now - touch.startedAt >= HOLD_MS) return { kind: "hold", id: grip.id }
  return { kind: "tap", at: touch.start }
}
