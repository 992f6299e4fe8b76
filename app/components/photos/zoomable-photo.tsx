import { type ReactElement, useRef } from "react"
import { useZoom } from "app/components/gestures/zoom"
import { MagnifiedLayer, ZoomFrame } from "app/components/gestures/zoom-frame"
import { fittedSize, toFraction } from "app/rules/map/map-geometry"
import type { TouchResult } from "app/rules/map/touches"
import type { Size } from "app/rules/photos/photos"
import { StoredPhoto } from "./stored-photo"

interface ZoomablePhotoProps {
  photo: Size & { fileName: string }
  frame: Size
  label: string
  onSwipe(step: -1 | 1): void
}

const SWIPE_DISTANCE = 48
const DOUBLE_TAP_ZOOM = 3
const DOUBLE_TAP_MS = 350

/** A drag pans a zoomed photo, and turns to the next one otherwise. */
export function ZoomablePhoto({ photo, frame, label, onSwipe }: ZoomablePhotoProps): ReactElement {
  const stage = { picture: { width: photo.width, height: photo.height }, frame }
  const size = fittedSize(stage)
  const [zoom] = useZoom(stage)
  const tappedAt = useRef(-Infinity)

  function onTouch(result: TouchResult) {
    const { placement } = zoom
    if (result.kind === "pan" && placement.zoom === 1 && Math.abs(result.by.x) > SWIPE_DISTANCE) {
      onSwipe(result.by.x < 0 ? 1 : -1)
    }
    if (result.kind !== "tap") return
    const isSecond = performance.now() - tappedAt.current < DOUBLE_TAP_MS
    tappedAt.current = isSecond ? -Infinity : performance.now()
    if (isSecond)
      zoom.zoomTo(placement.zoom > 1 ? 1 : DOUBLE_TAP_ZOOM, toFraction(result.at, placement))
  }

  return (
    <ZoomFrame zoom={zoom} onTouch={onTouch}>
      <MagnifiedLayer live={zoom.values.live} size={size}>
        <StoredPhoto full fileName={photo.fileName} label={label} style={size} />
      </MagnifiedLayer>
    </ZoomFrame>
  )
}
