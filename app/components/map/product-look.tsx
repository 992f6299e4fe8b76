import type { ReactElement } from "react"
import { View, type ViewStyle } from "react-native"
import { colours, markColours } from "app/theme/tokens"

const PALETTE = Object.values(markColours)
// Which corners are round, clockwise from the top left: a disc, a square, a leaf, an arch…
const SHAPES = ["1111", "0000", "1010", "1100", "0101", "0011", "1110", "0110"]

const TONES = [
  "#A54F3147",
  "#41476E47",
  "#FFBB5080",
  "#1F726847",
  "#8A3B7847",
  "#55701F47",
  "#1F64B047",
]

/** The shade of a technique's areas. The outline shows through it. */
export function toneOf(index: number): string {
  return index < 0 ? "#564E4A38" : TONES[index % TONES.length]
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
