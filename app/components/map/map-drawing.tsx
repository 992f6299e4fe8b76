import { memo } from "react"
import { View, type ViewStyle } from "react-native"
import { framedPlacement, frameFor, viewBoxOf } from "app/rules/map-framing"
import type { Position } from "app/rules/map-geometry"
import { colours } from "app/theme/tokens"
import { layOutMarks, type MarkedPoints, Markers } from "./markers"
import { OutlinePicture } from "./outline-picture"
import { SideLabels } from "./side-labels"

interface MapDrawingProps extends MarkedPoints {
  /** Before `scale`. */
  width: number
  tallest?: number
  /** The points to frame, where they are not the ones shown. */
  framed?: Position[]
  /** Enlarges everything, for an image. */
  scale?: number
}

/** A map to look at, framed to its points. The editor's canvas is built from the same parts. */
export const MapDrawing = memo(function MapDrawing({
  width,
  tallest,
  framed,
  scale = 1,
  ...marked
}: MapDrawingProps) {
  const { outline, points } = marked
  const subject = { outline, points: framed ?? points }
  const frame = frameFor(subject, width, tallest)
  const placement = framedPlacement(subject, frame)
  const size = { width: width * scale, height: frame.height * scale }
  return (
    <View style={$drawing}>
      <SideLabels outline={outline} scale={scale} />
      <View style={[$clipped, size]}>
        <OutlinePicture outline={outline} {...size} viewBox={viewBoxOf(placement, frame)} />
        <Markers {...marked} marks={layOutMarks(marked, placement, frame)} scale={scale} />
      </View>
    </View>
  )
})

const $drawing: ViewStyle = { alignSelf: "center", direction: "ltr", backgroundColor: colours.card }
const $clipped: ViewStyle = { overflow: "hidden" }
