import { Fragment, memo, type ReactElement } from "react"
import { Text, type TextStyle, View, type ViewStyle } from "react-native"
import { t } from "app/i18n/i18n"
import { type DescribedPoint, markerText, pointName } from "app/i18n/map-words"
import { type Placement, type Position, toScreen } from "app/rules/map-geometry"
import { DOT_SIZE, type Label, placeLabels } from "app/rules/map-labels"
import type { Size } from "app/rules/photos"
import type { Outline } from "app/rules/records"
import { $centred, $overlay, colours, fonts, radius } from "app/theme/tokens"
import { colourOf, lookOf, shapeOf } from "./product-look"

export interface MarkedPoints {
  outline: Outline
  points: DescribedPoint[]
  order: string[]
  /** Markers show their order, in place of their amounts. */
  numbered?: boolean
  /** Other sessions' points: seen, and never touched. */
  faintPoints?: DescribedPoint[]
  showsFaintAmounts?: boolean
}

export interface Mark {
  id: string
  /** The point itself, in pixels. */
  at: Position
  text: string
  label: Label | null
}

export interface Marks {
  own: Mark[]
  faint: Mark[]
}

/** Where every marker and label goes, for an outline that lies at `placement` in `area`. */
export function layOutMarks(marked: MarkedPoints, placement: Placement, area: Size): Marks {
  const { points, numbered, faintPoints = [], showsFaintAmounts } = marked
  const wishes = [
    ...points.map((point, index) => ({
      point,
      text: numbered ? String(index + 1) : markerText(point),
      aside: false,
    })),
    ...faintPoints.map((point) => {
      const text = showsFaintAmounts && markerText(point)
      return { point, text: text ? t("map.was", { text }) : "", aside: true }
    }),
  ].map(({ point, ...wish }) => ({ ...wish, id: point.id, ...toScreen(point, placement) }))
  const labels = placeLabels(wishes, area)
  const marks = wishes.map(({ id, x, y, text }, index) => ({
    id,
    at: { x, y },
    text,
    label: labels[index],
  }))
  return { own: marks.slice(0, points.length), faint: marks.slice(points.length) }
}

/** Centres a box on a place. */
export function boxAt({ x, y }: Position, { width, height }: Size, scale = 1): ViewStyle {
  const [left, top] = [(x - width / 2) * scale, (y - height / 2) * scale]
  return { position: "absolute", left, top, width: width * scale, height: height * scale }
}

/** Wider than a marker, so that it still shows under a repeat of itself. */
const FAINT_RING = { width: 32, height: 32 }
const DOT = { width: DOT_SIZE, height: DOT_SIZE }

interface MarkersProps extends MarkedPoints {
  marks: Marks
  /** Enlarges everything, for an image. */
  scale?: number
}

export const Markers = memo(function Markers({
  outline,
  points,
  order,
  marks,
  scale = 1,
}: MarkersProps) {
  const lookAt = (index: number) => lookOf(order, points[index].productId)
  const aside = (list: Mark[], look: (index: number) => number) =>
    list.map(
      (mark, index) =>
        mark.label?.onPoint === false && (
          <Leader
            key={mark.id}
            from={mark.at}
            to={mark.label}
            colour={colourOf(look(index))}
            scale={scale}
          />
        ),
    )
  return (
    <>
      {marks.faint.length > 0 && (
        <View testID="faint-points" aria-hidden style={$faint}>
          {marks.faint.map(({ id, at }) => (
            <View key={id} style={[$faintRing, boxAt(at, FAINT_RING, scale)]} />
          ))}
        </View>
      )}
      {aside(marks.faint, () => -1)}
      {aside(marks.own, lookAt)}
      {marks.faint.map(
        ({ id, text, label }) =>
          label && <Tag key={id} testID="faint-label" {...label} {...{ text, scale }} look={-1} />,
      )}
      {marks.own.map(({ id, at, text, label }, index) => {
        const shared = { text, scale, look: lookAt(index) }
        const own = label?.onPoint ? label : { ...at, ...DOT, text: "", onPoint: true }
        return (
          <Fragment key={id}>
            <Tag
              testID="map-point"
              {...shared}
              {...own}
              name={spokenName(outline, points[index], index)}
            />
            {label?.onPoint === false && <Tag testID="map-label" {...shared} {...label} />}
          </Fragment>
        )
      })}
    </>
  )
})

function spokenName(outline: Outline, point: DescribedPoint, index: number): string {
  return [pointName(outline, point, index + 1), markerText(point)].filter(Boolean).join(", ")
}

interface TagProps extends Label {
  testID: string
  text: string
  look: number
  scale: number
  /** Without a spoken name the tag is decoration. */
  name?: string
}

/** Solid on its point, and hollow beside it, so that only the solid thing reads as a position. */
const Tag = memo(function Tag(props: TagProps) {
  const { testID, text, look, scale, onPoint, height, name } = props
  const colour = colourOf(look)
  const [ground, ink] = onPoint ? [colour, colours.card] : [colours.card, colour]
  const paint = { backgroundColor: ground, borderColor: ink, borderWidth: scale }
  return (
    <View
      testID={testID}
      {...(name ? { accessible: true, role: "img", "aria-label": name } : { "aria-hidden": true })}
      style={[$tag, boxAt(props, props, scale), shapeOf(look, height * scale), paint]}
    >
      {!!text && (
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[$text, { color: ink, fontSize: 12 * scale }]}
        >
          {text}
        </Text>
      )}
    </View>
  )
})

function Leader({
  from,
  to,
  colour,
  scale,
}: Record<"from" | "to", Position> & { colour: string; scale: number }): ReactElement {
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
}

// Unclipped, iOS draws a bordered view's ground over its own text in a shared image.
const $tag: ViewStyle = { ...$centred, overflow: "hidden" }
const $text: TextStyle = { fontFamily: fonts.bold, userSelect: "none" }
const $faint: ViewStyle = { ...$overlay, opacity: 0.4, pointerEvents: "none" }
const $faintRing: ViewStyle = {
  borderWidth: 3,
  borderRadius: radius.round,
  borderColor: colours.indigo,
}
