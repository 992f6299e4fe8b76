import { type ComposedGesture, Gesture } from "react-native-gesture-handler"
import { makeMutable } from "react-native-reanimated"
import type { Zoom } from "app/components/gestures/zoom"
import {
  dragged,
  isInBox,
  pointAt,
  type Position,
  storable,
  toFraction,
} from "app/rules/map-geometry"
import { TOUCH_TARGET } from "app/theme/tokens"
import type { DrawnPoint } from "./markers"

export interface CanvasActions {
  readonly points: DrawnPoint[]
  add(position: Position): void
  select(id: string): void
  move(id: string, position: Position): void
  remove(id: string): void
}

// A tap reaches less far than a drag, so that points can be placed close together.
const TAP_REACH = 14
const HOLD_REACH = TOUCH_TARGET / 2
const SLOP = 8
const HOLD_MS = 550

/** Turns touches on the canvas into edits. A drag lives in Reanimated until the finger lifts. */
export class CanvasTouches {
  readonly dragOffset = makeMutable<Position>({ x: 0, y: 0 })
  readonly gesture: ComposedGesture
  private dragging: DrawnPoint | undefined
  private deletedByHold = false

  constructor(
    private readonly zoom: Zoom,
    private readonly actions: CanvasActions,
    private readonly onDrag: (id: string | undefined) => void,
  ) {
    // An inline callback would be turned into a worklet, which has no `this`.
    const tap = Gesture.Tap()
      .withTestId("tap")
      .runOnJS(true)
      .maxDistance(SLOP)
      .maxDuration(10_000)
      .onBegin(this.begin)
      .onEnd(this.tap)
    const hold = Gesture.LongPress()
      .withTestId("hold")
      .runOnJS(true)
      .minDuration(HOLD_MS)
      .maxDistance(SLOP)
      .onStart(this.hold)
    const pan = Gesture.Pan()
      .withTestId("pan")
      .runOnJS(true)
      .maxPointers(1)
      .minDistance(SLOP)
      .onStart(this.startPan)
      .onUpdate(this.pan)
      .onEnd(this.endPan)
    this.gesture = Gesture.Simultaneous(zoom.pinchGesture(), hold, Gesture.Race(pan, tap))
  }

  private get spoiled(): boolean {
    return this.zoom.pinched || this.deletedByHold
  }

  private pointNear(at: Position, reach: number): DrawnPoint | undefined {
    return pointAt(this.actions.points, at, this.zoom.placement, reach)
  }

  /** Counted from where the finger came down, since a pan is recognised only some way later. */
  private travel({ x, y }: Position): Position {
    return { x: x - this.zoom.touchDown.x, y: y - this.zoom.touchDown.y }
  }

  private readonly begin = (): void => {
    this.deletedByHold = false
  }

  private readonly tap = (at: Position, recognised: boolean): void => {
    if (!recognised || this.spoiled) return
    const point = this.pointNear(at, TAP_REACH)
    const fraction = toFraction(at, this.zoom.placement)
    if (point) this.actions.select(point.id)
    else if (isInBox(fraction)) this.actions.add(storable(fraction))
  }

  private readonly hold = (at: Position): void => {
    const point = this.pointNear(at, TAP_REACH)
    if (this.spoiled || this.dragging || !point) return
    this.deletedByHold = true
    this.actions.remove(point.id)
  }

  private readonly startPan = (): void => {
    if (this.spoiled) return
    this.dragging = this.pointNear(this.zoom.touchDown, HOLD_REACH)
    this.dragOffset.set({ x: 0, y: 0 })
    this.zoom.grab(this.zoom.touchDown)
    this.onDrag(this.dragging?.id)
  }

  private readonly pan = (at: Position): void => {
    if (this.spoiled) return
    if (this.dragging) this.dragOffset.set(this.travel(at))
    else this.zoom.carry(at)
  }

  private readonly endPan = (at: Position, recognised: boolean): void => {
    const point = this.dragging
    this.dragging = undefined
    if (point && recognised && !this.spoiled) {
      this.actions.move(point.id, dragged(point, this.travel(at), this.zoom.placement))
    }
    this.onDrag(undefined)
    this.zoom.settle()
  }
}
