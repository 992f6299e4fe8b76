import { type ReactElement, useState } from "react"
import { View, type ViewStyle } from "react-native"
import {
  type ComposedGesture,
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from "react-native-gesture-handler"
import { fittedSize, toFraction } from "app/rules/map-geometry"
import type { Size } from "app/rules/photos"
import { $fill } from "app/theme/tokens"
import { StoredPhoto } from "./stored-photo"
import { useZoom, type Zoom } from "app/components/gestures/zoom"
import { MagnifiedLayer } from "app/components/gestures/zoom-layers"

interface ZoomablePhotoProps {
  photo: Size & { fileName: string }
  frame: Size
  label: string
  onSwipe(step: -1 | 1): void
}

const SWIPE_DISTANCE = 48
const DOUBLE_TAP_ZOOM = 3

/** A drag pans a zoomed photo, and turns to the next one otherwise. */
function photoGestures(zoom: Zoom, onSwipe: ZoomablePhotoProps["onSwipe"]): ComposedGesture {
  const pan = Gesture.Pan()
    .withTestId("swipe")
    .runOnJS(true)
    .maxPointers(1)
    .onStart((at) => zoom.grab(at))
    .onUpdate((at) => !zoom.pinched && zoom.carry(at))
    .onEnd(({ translationX }) => {
      const swiped =
        !zoom.pinched && zoom.placement.zoom === 1 && Math.abs(translationX) > SWIPE_DISTANCE
      if (swiped) onSwipe(translationX < 0 ? 1 : -1)
    })
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .onEnd((at) =>
      zoom.zoomTo(zoom.placement.zoom > 1 ? 1 : DOUBLE_TAP_ZOOM, toFraction(at, zoom.placement)),
    )
  return Gesture.Simultaneous(zoom.pinchGesture(), Gesture.Race(pan, doubleTap))
}

export function ZoomablePhoto({ photo, frame, label, onSwipe }: ZoomablePhotoProps): ReactElement {
  const stage = { picture: photo, frame }
  const size = fittedSize(stage)
  const [zoom] = useZoom(stage)
  const [gesture] = useState(() => photoGestures(zoom, onSwipe))
  return (
    <GestureHandlerRootView style={$fill}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={$frame}>
          <MagnifiedLayer live={zoom.live} size={size}>
            <StoredPhoto full fileName={photo.fileName} label={label} style={size} />
          </MagnifiedLayer>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  )
}

const $frame: ViewStyle = { flex: 1, overflow: "hidden", direction: "ltr" }
