import { memo, type ReactElement } from "react"
import { Text, type TextStyle, View, type ViewStyle } from "react-native"
import { t } from "app/i18n/i18n"
import { pointName } from "app/i18n/map-words"
import type { Position } from "app/rules/map-geometry"
import { SIDES_IN_VIEW } from "app/rules/places"
import type { MapPoint, Outline } from "app/rules/records"
import { $centred, $overlay, colours, fonts, markColours, radius } from "app/theme/tokens"

export type DrawnPoint = Pick<MapPoint, "id" | "x" | "y" | "productId">

export const MARKER_SIZE = 22
const PALETTE = Object.values(markColours)

/** `order` is the record's productOrder, so a product has one colour on all its maps. */
export function productColour(order: string[], productId: string | null): string {
  const index = order.indexOf(productId ?? "")
  return index < 0 ? colours.quietText : PALETTE[index % PALETTE.length]
}

/** Centres a round thing on a fraction of the box that holds it. */
export function spotAt({ x, y }: Position, size: number): ViewStyle {
  return { left: `${x * 100}%`, top: `${y * 100}%`, width: size, height: size, margin: -size / 2 }
}

interface MarkerProps extends Position {
  number: number
  colour: string
  scale?: number
  /** Gives the marker its spoken name. Without it the marker is decoration. */
  outline?: Outline
  hidden?: boolean
}

export const Marker = memo(function Marker(props: MarkerProps) {
  const { number, colour, scale = 1, outline, hidden } = props
  const spoken = outline && {
    testID: "map-point",
    accessible: true,
    role: "img" as const,
    "aria-label": pointName(outline, props, number),
  }
  const look = { backgroundColor: colour, borderWidth: scale, opacity: hidden ? 0 : 1 }
  return (
    <View {...spoken} style={[$marker, spotAt(props, MARKER_SIZE * scale), look]}>
      <Text
        allowFontScaling={false}
        style={[$number, { fontSize: (number > 99 ? 9 : 12) * scale }]}
      >
        {number}
      </Text>
    </View>
  )
})

interface MarkersProps {
  outline: Outline
  points: DrawnPoint[]
  order: string[]
  scale?: number
  hiddenId?: string
}

export function Markers({ outline, points, order, scale, hiddenId }: MarkersProps): ReactElement[] {
  return points.map(({ id, x, y, productId }, index) => (
    <Marker
      key={id}
      {...{ x, y, outline, scale }}
      number={index + 1}
      colour={productColour(order, productId)}
      hidden={id === hiddenId}
    />
  ))
}

/** Points of other sessions: seen, and never touched. */
export const FaintMarkers = memo(function FaintMarkers({ points }: { points: DrawnPoint[] }) {
  return (
    <View testID="faint-points" aria-hidden style={$faint}>
      {points.map((point) => (
        <View key={point.id} style={[$marker, $faintMarker, spotAt(point, 14)]} />
      ))}
    </View>
  )
})

export function SideLabels({
  outline,
  scale = 1,
}: {
  outline: Outline
  scale?: number
}): ReactElement {
  const size = { fontSize: 12 * scale, padding: 4 * scale, borderRadius: 6 * scale }
  return (
    <View style={[$sides, { padding: 4 * scale }]}>
      {SIDES_IN_VIEW[outline].map((side, index) => (
        <Text key={index} allowFontScaling={false} style={side && [$side, size]}>
          {side && t(`map.${side}`)}
        </Text>
      ))}
    </View>
  )
}

const $marker: ViewStyle = {
  ...$centred,
  position: "absolute",
  borderRadius: radius.round,
  borderColor: colours.card,
}
const $number: TextStyle = { fontFamily: fonts.bold, color: colours.card, userSelect: "none" }
const $faint: ViewStyle = { ...$overlay, opacity: 0.4, pointerEvents: "none" }
const $faintMarker: ViewStyle = { backgroundColor: colours.indigo }
const $sides: ViewStyle = {
  ...$overlay,
  bottom: undefined,
  flexDirection: "row",
  direction: "ltr",
  justifyContent: "space-between",
  pointerEvents: "none",
}
const $side: TextStyle = {
  fontFamily: fonts.medium,
  color: colours.quietText,
  backgroundColor: colours.card,
  userSelect: "none",
}
