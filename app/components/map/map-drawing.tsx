import type { ReactElement } from "react"
import { View, type ViewStyle } from "react-native"
import { outlineHeight } from "app/rules/map-geometry"
import type { Outline } from "app/rules/records"
import { colours } from "app/theme/tokens"
import {
  type DrawnPoint,
  FaintMarkers,
  Markers,
  productColour,
  SideLabels,
  spotAt,
} from "./markers"
import { OutlinePicture } from "./outline-picture"

interface MapDrawingProps {
  outline: Outline
  points: DrawnPoint[]
  order: string[]
  faintPoints?: DrawnPoint[]
  width: number
  /** Enlarges the markers and labels, for an image. */
  scale?: number
  /** Too small for numbers and labels: points are plain dots. */
  miniature?: boolean
}

/** A map to look at. The editor's canvas is built from the same parts. */
export function MapDrawing({
  faintPoints,
  width,
  miniature,
  ...markers
}: MapDrawingProps): ReactElement {
  const size = { width, height: outlineHeight(width) }
  return (
    <View style={[$drawing, size]}>
      <OutlinePicture outline={markers.outline} {...size} />
      {faintPoints && <FaintMarkers points={faintPoints} />}
      {miniature ? (
        markers.points.map((point) => (
          <View
            key={point.id}
            style={[
              $dot,
              spotAt(point, 4),
              { backgroundColor: productColour(markers.order, point.productId) },
            ]}
          />
        ))
      ) : (
        <>
          <SideLabels outline={markers.outline} scale={markers.scale} />
          <Markers {...markers} />
        </>
      )}
    </View>
  )
}

const $drawing: ViewStyle = { alignSelf: "center", direction: "ltr", backgroundColor: colours.card }
const $dot: ViewStyle = { position: "absolute", borderRadius: 2 }
