import { Gesture, type ManualGesture } from "react-native-gesture-handler"
import { Easing, ReduceMotion, type SharedValue, withTiming } from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"
import type { Placement, Stage } from "app/rules/map/map-geometry"
import {
  beginPinch,
  beginTouch,
  carried,
  endTouch,
  type Grip,
  HOLD_MS,
  moveTouch,
  type TouchResult,
  type TouchState,
} from "app/rules/map/touches"

/** What the gesture reads and writes, off the JavaScript thread. */
export interface TouchValues {
  stage: SharedValue<Stage>
  live: SharedValue<Placement>
  grips: SharedValue<Grip[]>
  touch: SharedValue<TouchState | null>
  /** Rises to 1 while a finger rests on a point. */
  hold: SharedValue<number>
}

/**
 * Tap, hold, drag, pan and pinch, from the fingers themselves: the library's own recognisers
 * differ between platforms, and hide a movement of a few pixels. Only the result is reported.
 */
export function touchGesture(
  { stage, live, grips, touch, hold }: TouchValues,
  report: (result: TouchResult, placement: Placement) => void,
): ManualGesture {
  return Gesture.Manual()
    .withTestId("touches")
    .onTouchesDown(({ allTouches }) => {
      "worklet"
      const begun = allTouches.length > 1 && touch.get()
      const first = begun || beginTouch(allTouches[0], Date.now(), grips.get(), live.get())
      touch.set(allTouches.length > 1 ? beginPinch(first, allTouches, live.get()) : first)
      hold.set(0)
      // It tells the time, so it runs even where motion is reduced.
      const timing = { duration: HOLD_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never }
      if (first.grip) hold.set(withTiming(1, timing))
    })
    .onTouchesMove(({ allTouches }) => {
      "worklet"
      const before = touch.get()
      if (!before) return
      const now = before.pinched ? before : moveTouch(before, allTouches[0])
      const placement = carried(now, allTouches, stage.get())
      touch.set(now)
      if (placement) live.set(placement)
    })
    .onTouchesUp(({ numberOfTouches }, manager) => {
      "worklet"
      if (numberOfTouches > 0) return
      const ended = touch.get()
      touch.set(null)
      if (ended) scheduleOnRN(report, endTouch(ended, Date.now()), live.get())
      manager.end()
    })
    .onTouchesCancelled(() => {
      "worklet"
      // The system took the touch, so it changes nothing but where the picture lies.
      if (touch.get()) scheduleOnRN(report, { kind: "pinch" }, live.get())
      touch.set(null)
    })
}
