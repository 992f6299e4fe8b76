import type { ReactElement } from "react"
import { groupBy } from "app/rules/collections"
import { visiblePart, wholeView } from "app/rules/map/map-framing"
import { inBoxUnits, OUTLINE_BOX } from "app/rules/map/map-geometry"
import { keyOf } from "app/rules/map/map-key"
import { shadesOf } from "app/rules/map/map-layout"
import type { Outline } from "app/rules/map/outlines"
import type { PlainMark } from "app/rules/records"
import { OutlinePicture } from "./outline-picture"
import { colourOf } from "./product-look"

interface MiniMapProps {
  outline: Outline
  points: PlainMark[]
  width: number
}

/** A whole outline, too small for labels: points are plain dots. */
export function MiniMap({ outline, points, width }: MiniMapProps): ReactElement {
  const key = keyOf(points)
  const { frame, placement } = wholeView({ outline, points }, { width, height: (width * 4) / 3 })
  const dots = groupBy(
    points.filter(({ area }) => !area),
    ({ productId }) => productId ?? "",
  )
  // A line of no length with a round cap is a dot, so one path holds all of a product's.
  const strokes = [...dots].map(([productId, own]) => ({
    d: own
      .map(inBoxUnits)
      .map(({ x, y }) => `M${x} ${y}h.1`)
      .join(""),
    stroke: colourOf(key.products.indexOf(productId)),
    strokeWidth: (4 * OUTLINE_BOX.width) / placement.width,
  }))
  return (
    <OutlinePicture
      {...{ outline, strokes }}
      {...frame}
      part={visiblePart(placement, frame)}
      shades={shadesOf(outline, points, key)}
    />
  )
}
