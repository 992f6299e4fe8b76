import { useLayoutEffect, useState } from "react"
import type { ManualGesture } from "react-native-gesture-handler"
import { makeMutable } from "react-native-reanimated"
import {
  centreOf,
  fittedSize,
  type Placement,
  placementAt,
  type Position,
  type Stage,
  toFraction,
  toScreen,
} from "app/rules/map/map-geometry"
import type { Grip, TouchResult, TouchState } from "app/rules/map/touches"
import { touchGesture, type TouchValues } from "./touch-gesture"

const MIDDLE: Position = { x: 0.5, y: 0.5 }

/** Zoom and pan of a picture. While fingers move, JavaScript hears nothing. */
export class Zoom {
  readonly values: TouchValues
  readonly gesture: ManualGesture
  private listener?: (result: TouchResult) => void

  constructor(
    private stage: Stage,
    /** Where the picture last came to rest. */
    public placement: Placement,
    private readonly onSettle: (placement: Placement) => void,
  ) {
    this.values = {
      stage: makeMutable(stage),
      live: makeMutable(placement),
      grips: makeMutable<Grip[]>([]),
      touch: makeMutable<TouchState | null>(null),
      hold: makeMutable(0),
    }
    this.gesture = touchGesture(this.values, (result, rest) => {
      if (result.kind === "pan" || result.kind === "pinch") this.settle(rest)
      this.listener?.(result)
    })
  }

  listen(listener: (result: TouchResult) => void): void {
    this.listener = listener
  }

  /** Keeps the picture's size, and what is in the middle. */
  resize(stage: Stage): void {
    const { frame } = this.stage
    if (frame.width === stage.frame.width && frame.height === stage.frame.height) return
    const focus = this.middle()
    this.stage = stage
    this.values.stage.set(stage)
    const zoom = this.placement.width / fittedSize(stage).width
    this.zoomTo(zoom < 1.001 ? 1 : zoom, focus)
  }

  zoomTo(zoom: number, focus = this.middle()): void {
    const placement = placementAt(this.stage, zoom, focus, centreOf(this.stage.frame))
    this.values.live.set(placement)
    this.settle(placement)
  }

  isInView(point: Position): boolean {
    const { x, y } = toScreen(point, this.placement)
    return x >= 0 && x <= this.stage.frame.width && y >= 0 && y <= this.stage.frame.height
  }

  private settle(placement: Placement): void {
    this.placement = placement
    this.onSettle(placement)
  }

  private middle(): Position {
    return toFraction(centreOf(this.stage.frame), this.placement)
  }
}

/** The controller, and the placement at which the picture last came to rest. */
export function useZoom(stage: Stage, start?: () => Placement): [Zoom, Placement] {
  const [settled, setSettled] = useState(
    start ?? placementAt(stage, 1, MIDDLE, centreOf(stage.frame)),
  )
  const [zoom] = useState(() => new Zoom(stage, settled, setSettled))
  useLayoutEffect(() => zoom.resize(stage))
  return [zoom, settled]
}
