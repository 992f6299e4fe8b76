import type { ReactElement } from "react"
import { View, type ViewStyle } from "react-native"
import { colours, markColours } from "app/theme/tokens"

const PALETTE = Object.values(markColours)
// Which corners are round, clockwise from the top left: a disc, a square, a leaf, an arch…
const SHAPES = ["1111", "0000", "1010", "1100", "0101", "0011", "1110", "0110"]

/** A product's place in its record's productOrder, so that it looks the same on all its maps. */
export function lookOf(order: string[], productId: string | null): number {
  return order.indexOf(productId ?? "")
}

export function colourOf(look: number): string {
  // Past the palette's end the colours slip against the shapes, so that no two products match.
  return look < 0
    ? colours.quietText
    : PALETTE[(look + Math.floor(look / SHAPES.length)) % PALETTE.length]
}

export function shapeOf(look: number, height: number): ViewStyle {
  const [topLeft, topRight, bottomRight, bottomLeft] = [
    ...SHAPES[Math.max(0, look) % SHAPES.length],
  ].map((round) => height * (round === "1" ? 0.5 : 0.08))
  return {
    borderTopLeftRadius: topLeft,
    borderTopRightRadius: topRight,
    borderBottomRightRadius: bottomRight,
    borderBottomLeftRadius: bottomLeft,
  }
}

export function ProductSwatch({ look, size = 14 }: { look: number; size?: number }): ReactElement {
  return (
    <View
      style={[shapeOf(look, size), { width: size, height: size, backgroundColor: colourOf(look) }]}
    />
  )
}
