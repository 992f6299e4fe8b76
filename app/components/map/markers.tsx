import { memo, type ReactElement } from "react"
import { Text, type TextStyle, View, type ViewStyle } from "react-native"
import { formatAmount } from "app/i18n/format"
import { pointName } from "app/i18n/map-words"
import type { Position } from "app/rules/map/map-geometry"
import { DOT_SIZE, type Label } from "app/rules/map/map-labels"
import type { MapLayout, Marker } from "app/rules/map/map-layout"
import type { Outline } from "app/rules/map/outlines"
import type { Size } from "app/rules/photos/photos"
import { $centred, $overlay, colours, fonts, radius } from "app/theme/tokens"
import { colourOf, shapeOf } from "./product-look"

/** Centres a box on a position. */
export function boxAt({ x, y }: Position, { width, height }: Size, scale = 1): ViewStyle {
  const [left, top] = [(x - width / 2) * scale, (y - height / 2) * scale]
  return { position: "absolute", left, top, width: width * scale, height: height * scale }
}

/** Wider than a marker, so that it still shows under a repeat of itself. */
const FAINT_RING = { width: 32, height: 32 }
export const DOT = { width: DOT_SIZE, height: DOT_SIZE }

interface MarkersProps {
  outline: Outline
  layout: MapLayout
  /** Enlarges everything, for an image. */
  scale?: number
}

export function Markers({
  outline,
  layout: { markers, faintMarkers },
  scale = 1,
}: MarkersProps): ReactElement {
  const aside = [...faintMarkers, ...markers].filter(({ label }) => label?.onPoint === false)
  return (
    <>
      {faintMarkers.length > 0 && (
        <View testID="faint-points" aria-hidden style={$faint}>
          {faintMarkers.map(
            (marker) =>
              !marker.point.area && (
                <View
                  key={marker.point.id}
                  style={[$faintRing, boxAt(marker, FAINT_RING, scale)]}
                />
              ),
          )}
        </View>
      )}
      {aside.map((marker) => (
        <Leader key={marker.point.id} marker={marker} scale={scale} />
      ))}
      {faintMarkers.map(
        ({ point, text, label }) =>
          label && (
            <Tag key={point.id} testID="faint-label" {...label} {...{ text, scale }} look={-1} />
          ),
      )}
      {markers.map((marker, index) => (
        <OwnMarker
          key={marker.point.id}
          outline={outline}
          marker={marker}
          index={index}
          scale={scale}
        />
      ))}
    </>
  )
}

interface MarkerProps {
  marker: Marker
  scale: number
  index?: number
}

/** A layout is made afresh on each change, and nearly all its markers are as they were. */
function isSameMarker(
  { marker: a, scale, index }: MarkerProps,
  { marker: b, ...next }: MarkerProps,
): boolean {
  return (
    a.point === b.point &&
    a.x === b.x &&
    a.y === b.y &&
    a.text === b.text &&
    a.look === b.look &&
    a.label?.x === b.label?.x &&
    a.label?.y === b.label?.y &&
    scale === next.scale &&
    index === next.index
  )
}

const OwnMarker = memo(function OwnMarker({
  outline,
  marker,
  index = 0,
  scale,
}: MarkerProps & { outline: Outline }) {
  const { x, y, point, text, look, label, bare } = marker
  const shared = { text, scale, look }
  const own = label?.onPoint
    ? { ...label, bare }
    : { x, y, ...DOT, text: "", onPoint: true, bare: bare && !text }
  const said = point.amount === null ? point.technique : formatAmount(point.amount, null)
  const name = [pointName(outline, point, index + 1), said].filter(Boolean).join(", ")
  return (
    <>
      <Tag testID={point.area ? "map-area" : "map-point"} {...shared} {...own} name={name} />
      {label?.onPoint === false && <Tag testID="map-label" {...shared} {...label} />}
    </>
  )
}, isSameMarker)

interface TagProps extends Label {
  testID: string
  text: string
  look: number
  scale: number
  bare?: boolean
  /** Without a spoken name the tag is decoration. */
  name?: string
}

/** Solid on its point, and hollow beside it, so that only the solid thing reads as a position. */
function Tag(props: TagProps): ReactElement {
  const { testID, text, look, scale, onPoint, bare, height, name } = props
  const colour = bare ? colours.text : colourOf(look)
  const [ground, ink] = onPoint && !bare ? [colour, colours.card] : [colours.card, colour]
  const paint = !bare && [
    shapeOf(look, height * scale),
    { backgroundColor: ground, borderColor: ink, borderWidth: scale },
  ]
  return (
    <View
      testID={testID}
      {...(name ? { accessible: true, role: "img", "aria-label": name } : { "aria-hidden": true })}
      style={[$centred, scale !== 1 && $clipped, boxAt(props, props, scale), paint]}
    >
      {!!text && (
        <Text
          allowFontScaling={false}

          style={[$text, { color: ink, fontSize: 12 * scale }]}
        >
          {text}
        </Text>
      )}
    </View>
  )
}

const Leader = memo(function Leader({ marker: from, scale }: MarkerProps) {
  const [to, colour] = [from.label!, colourOf(from.aside ? -1 : from.look)]
  const [dx, dy] = [to.x - from.x, to.y - from.y]
  const line = boxAt(
    { x: from.x + dx / 2, y: from.y + dy / 2 },
    { width: Math.hypot(dx, dy), height: 1 },
    scale,
  )
  return (
    <View
      style={[
        line,
        { backgroundColor: colour, transform: [{ rotate: `${Math.atan2(dy, dx)}rad` }] },
      ]}
    />
  )
}, isSameMarker)

// Unclipped, iOS draws a bordered view's ground over its own text in a shared image. On screen,
// a clip for each marker would slow every frame.
const $clipped: ViewStyle = { overflow: "hidden" }
const $text: TextStyle = { fontFamily: fonts.bold, userSelect: "none" }
const $faint: ViewStyle = { ...$overlay, opacity: 0.4, pointerEvents: "none" }
const $faintRing: ViewStyle = {
  borderWidth: 3,
  borderRadius: radius.round,
  borderColor: colours.indigo,
}
