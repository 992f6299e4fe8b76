import { type ComponentProps, type ReactElement, useLayoutEffect, useState } from "react"
import { View, type ViewStyle } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"
import { useZoom } from "app/components/gestures/zoom"
import { MagnifiedLayer, ZoomFrame } from "app/components/gestures/zoom-frame"
import { boxAt } from "app/components/map/markers"
import { fittedSize, type Placement, type Position, toScreen } from "app/rules/map/map-geometry"
import type { Size } from "app/rules/photos/photos"
import type { Framing, Photo } from "app/rules/records"
import {
  type Bar,
  changedBar,
  framedPhoto,
  framingOf,
  photoStage,
} from "app/rules/share/share-layout"
import { colours, radius, TOUCH_TARGET } from "app/theme/tokens"
import { StoredPhoto } from "./stored-photo"

/** A photo as it is shown and shared. The stored one never changes. */
export interface Arranged {
  photo: Photo
  framing: Framing
  bar?: Bar
}

type FramedPhotoProps = Arranged &
  Pick<ComponentProps<typeof StoredPhoto>, "label" | "onShown" | "onMissing"> & { frame: Size }

function barBox(bar: Bar, placement: Placement): ViewStyle {
  return boxAt(toScreen(bar, placement), {
    width: bar.width * placement.width,
    height: bar.height * placement.height,
  })
}

export function FramedPhoto({
  photo,
  framing,
  bar,
  frame,
  ...image
}: FramedPhotoProps): ReactElement {
  const placement = framedPhoto(photo, framing, frame)
  const { zoom, ...box } = placement
  return (
    <View style={[$frame, frame]}>
      <StoredPhoto full fileName={photo.fileName} {...image} style={[$placed, box]} />
      {bar && <View style={[$bar, barBox(bar, placement)]} />}
    </View>
  )
}

interface FramingPhotoProps extends FramedPhotoProps {
  /** Without it the photo stays as it is. */
  onFrame?(framing: Framing): void
  onBar(bar: Bar): void
}

/** The same picture under fingers: the photo pinches and drags, and its bar moves and stretches. */
export function FramingPhoto({ onFrame, onBar, ...shown }: FramingPhotoProps): ReactElement {
  const { photo, framing, bar, frame, label } = shown
  const placement = framedPhoto(photo, framing, frame)
  const stage = photoStage(photo, frame)
  const size = fittedSize(stage)
  const [zoom] = useZoom(stage, () => placement)
  useLayoutEffect(
    () => zoom.zoomTo(framing.zoom, framing),
    [zoom, framing, frame.width, frame.height],
  )

  return (
    <View testID="framed-photo" style={[$frame, frame]}>
      {onFrame ? (
        <ZoomFrame
          zoom={zoom}
          onTouch={({ kind }) => kind !== "tap" && onFrame(framingOf(zoom.placement, frame))}
        >
          <MagnifiedLayer live={zoom.values.live} size={size}>
            <StoredPhoto full fileName={photo.fileName} label={label} style={size} />
            {bar && <View style={[$bar, barBox(bar, { ...size, left: 0, top: 0, zoom: 1 })]} />}
          </MagnifiedLayer>
        </ZoomFrame>
      ) : (
        <FramedPhoto {...shown} />
      )}
      {bar && <BarGrips {...{ bar, placement, onBar }} />}
    </View>
  )
}

function BarGrips({
  bar,
  placement,
  onBar,
}: {
  bar: Bar
  placement: Placement
  onBar(bar: Bar): void
}): ReactElement {
  const [held, setHeld] = useState(bar)
  const drag = (change: (by: Position) => Bar) =>
    Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onBegin(() => setHeld(bar))
      .onUpdate(({ translationX, translationY }) =>
        onBar(change({ x: translationX / placement.width, y: translationY / placement.height })),
      )
  const [width, height] = [bar.width * placement.width, bar.height * placement.height]
  const middle = toScreen(bar, placement)
  const corner = { x: middle.x + width / 2, y: middle.y + height / 2 }
  return (
    <>
      <GestureDetector gesture={drag((by) => changedBar(held, by))}>
        <View
          testID="cover-bar"
          collapsable={false}
          style={boxAt(middle, {
            width: Math.max(width, TOUCH_TARGET),
            height: Math.max(height, TOUCH_TARGET),
          })}
        />
      </GestureDetector>
      <GestureDetector gesture={drag((by) => changedBar(held, { x: 0, y: 0 }, by))}>
        <View
          testID="cover-corner"
          collapsable={false}
          style={[$corner, { left: corner.x, top: corner.y }]}
        >
          <View style={$knob} />
        </View>
      </GestureDetector>
    </>
  )
}

const KNOB = 18
const $frame: ViewStyle = { overflow: "hidden", direction: "ltr" }
const $placed: ViewStyle = { position: "absolute" }
const $bar: ViewStyle = { backgroundColor: "#000" }
// It reaches outward, so that a small bar can still be moved.
const $corner: ViewStyle = {
  ...$placed,
  width: TOUCH_TARGET,
  height: TOUCH_TARGET,
  margin: -KNOB / 2 - 4,
  padding: 4,
}
const $knob: ViewStyle = {
  width: KNOB,
  height: KNOB,
  borderWidth: 2,
  borderRadius: radius.round,
  borderColor: colours.card,
  backgroundColor: colours.action,
}
