import type { ReactElement } from "react"
import { Path } from "react-native-svg"
import { groupBy } from "app/rules/collections"
import { OUTLINE_BOX } from "app/rules/map-geometry"
import { productOrder } from "app/rules/map-totals"
import type { MapPoint, Outline } from "app/rules/records"
import { OutlinePicture } from "./outline-picture"
import { colourOf, lookOf } from "./product-look"

interface MiniMapProps {
  outline: Outline
  points: Pick<MapPoint, "x" | "y" | "productId">[]
  order?: string[]
  width: number
}

/** A whole outline, too small for labels: points are plain dots. */
export function MiniMap({
  outline,
  points,
  order = productOrder(points),
  width,
}: MiniMapProps): ReactElement {
  const { width: boxWidth, height: boxHeight } = OUTLINE_BOX
  const dot = (4 * boxWidth) / width
  // A line of no length with a round cap is a dot, so one path holds all of a product's.
  const dots = [...groupBy(points, (point) => point.productId ?? "")].map(([productId, own]) => (
    <Path
      key={productId}
      d={own.map(({ x, y }) => `M${x * boxWidth} ${y * boxHeight}h.1`).join("")}
      stroke={colourOf(lookOf(order, productId))}
      strokeWidth={dot}
      strokeLinecap="round"
    />
  ))
  return (
    <OutlinePicture outline={outline} width={width} height={(width * boxHeight) / boxWidth}>
      {dots}
    </OutlinePicture>
  )
}
