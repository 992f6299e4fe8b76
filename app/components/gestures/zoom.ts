import { useState } from "react"
import { Gesture, type GestureTouchEvent, type PinchGesture } from "react-native-gesture-handler"
import { makeMutable, type SharedValue } from "react-native-reanimated"
import {
  centreOf,
  place,
  type Placement,
  type Position,
  type Stage,
  toFraction,
} from "app/rules/map-geometry"

const MIDDLE: Position = { x: 0.5, y: 0.5 }

function between(a: Position, b: Position): { middle: Position; gap: number } {
  return {
    middle: { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 },
    gap: Math.hypot(a.x - b.x, a.y - b.y),
  }
}

/** Zoom and pan of a picture. While fingers move, only Reanimated hears of it. */
export class Zoom {
  placement: Placement
  readonly live: SharedValue<Placement>
  /** Where the first finger came down. */
  touchDown: Position = { x: 0, y: 0 }
  /** Whether the present touch has had a second finger. */
  pinched = false
  private held: Position = MIDDLE
  private zoomAtStart = 1
  private gapAtStart = 1

  constructor(
    private stage: Stage,
    private readonly onSettle: (placement: Placement) => void,
  ) {
    this.placement = place(stage, 1, MIDDLE, centreOf(stage.frame))
    this.live = makeMutable(this.placement)
  }

  /** Keeps the zoom, and puts the focus in the middle. */
  resize(stage: Stage, focus = this.middle()): void {
    this.stage = stage
    this.zoomTo(this.placement.zoom, focus)
  }

  zoomTo(zoom: number, focus = this.middle()): void {
    this.show(zoom, focus, centreOf(this.stage.frame))
    this.settle()
  }

  /** Takes hold of the picture at a place on screen. */
  grab(at: Position): void {
    this.held = toFraction(at, this.placement)
    this.zoomAtStart = this.placement.zoom
  }

  /** Keeps what was grabbed under the fingers. */
  carry(to: Position, scale = 1): void {
    this.show(this.zoomAtStart * scale, this.held, to)
  }

  readonly settle = (): void => {
    this.onSettle(this.placement)
  }

  // Reanimated's Babel plugin turns an inline gesture callback into a worklet, which has no `this`.
  pinchGesture(): PinchGesture {
    return Gesture.Pinch()
      .withTestId("pinch")
      .runOnJS(true)
      .onTouchesDown(this.fingerDown)
      .onTouchesMove(this.fingersMoved)
      .onFinalize(this.settle)
  }

  private readonly fingerDown = ({ allTouches: [first, second] }: GestureTouchEvent) => {
    this.pinched = !!second
    if (!second) {
      this.touchDown = { x: first.x, y: first.y }
      return
    }
    const { middle, gap } = between(first, second)
    this.gapAtStart = Math.max(gap, 1)
    this.grab(middle)
  }

  // The fingers themselves, since the gesture's own focus and scale differ between platforms.
  private readonly fingersMoved = ({ allTouches: [first, second] }: GestureTouchEvent) => {
    if (!second) return
    const { middle, gap } = between(first, second)
    this.carry(middle, gap / this.gapAtStart)
  }

  private middle(): Position {
    return toFraction(centreOf(this.stage.frame), this.placement)
  }

  private show(zoom: number, fraction: Position, at: Position): void {
    this.placement = place(this.stage, zoom, fraction, at)
    this.live.set(this.placement)
  }
}

/** The controller, and the placement at which the picture last came to rest. */
export function useZoom(stage: Stage): [Zoom, Placement] {
  const [settled, setSettled] = useState<Placement>()
  const [zoom] = useState(() => new Zoom(stage, setSettled))
  const [first] = useState(zoom.placement)
  return [zoom, settled ?? first]
}
