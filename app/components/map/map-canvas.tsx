import {
  type ReactElement,
  type Ref,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
} from "react"
import { View, type ViewStyle } from "react-native"
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated"
import { useZoom } from "app/components/gestures/zoom"
import { MagnifiedLayer, ZoomFrame } from "app/components/gestures/zoom-frame"
import { framedPlacement, viewBoxOf } from "app/rules/map-framing"
import {
  dragged,
  fittedSize,
  isInBox,
  OUTLINE_BOX,
  type Placement,
  pointAt,
  type Position,
  storable,
  toFraction,
  toScreen,
} from "app/rules/map-geometry"
import { DOT_SIZE, LABEL_HEIGHT, overlaps } from "app/rules/map-labels"
import type { Size } from "app/rules/photos"
import type { Outline } from "app/rules/records"
import { REACH, type TouchResult } from "app/rules/touches"
import { $overlay, colours, TOUCH_TARGET } from "app/theme/tokens"
import { FingerRing } from "./finger-ring"
import { boxAt, layOutMarks, type MarkedPoints, Markers } from "./markers"
import { OutlinePicture } from "./outline-picture"
import { SideLabels } from "./side-labels"

export interface CanvasHandle {
  zoomBy(factor: number): void
}

export interface CanvasEdits {
  add(position: Position): void
  move(id: string, position: Position): void
  remove(id: string): void
}

interface MapCanvasProps extends MarkedPoints {
  frame: Size
  selectedId?: string
  showsMidline?: boolean
  onSelect(id: string): void
  /** Without them the map is only looked at, and opens framed to its points. */
  edits?: CanvasEdits
  pin?: Position
  onPin?(position: Position): void
  ref?: Ref<CanvasHandle>
}

/** A map that zooms. Fingers move one layer by its transform, and markers are laid out at rest. */
export function MapCanvas(props: MapCanvasProps): ReactElement {
  const { frame, selectedId, showsMidline, onSelect, edits, pin, onPin, ref, ...marked } = props
  const { outline, points } = marked
  const stage = { picture: OUTLINE_BOX, frame }
  const fitted = fittedSize(stage)
  const [zoom, settled] = useZoom(
    stage,
    edits || onPin ? undefined : () => framedPlacement(marked, frame),
  )
  const { live, grips } = zoom.values
  const box = { width: fitted.width * settled.zoom, height: fitted.height * settled.zoom }
  const marks = layOutMarks(marked, { ...settled, ...box, left: 0, top: 0 }, box)
  const selected = points.find(({ id }) => id === selectedId)
  const ring = marks.own.find(({ id }) => id === selectedId)

  useImperativeHandle(ref, () => ({
    zoomBy: (factor) =>
      zoom.zoomTo(
        zoom.placement.zoom * factor,
        selected && zoom.isInView(selected) ? selected : undefined,
      ),
  }))

  useLayoutEffect(() => {
    grips.set(
      edits ? points.map(({ id, x, y }) => ({ id, x, y, selected: id === selectedId })) : [],
    )
  }, [grips, edits, points, selectedId])

  // Neither the keyboard nor a choice from the list may leave the selected point out of sight.
  const reveal = useEffectEvent(() => {
    if (selected && !zoom.isInView(selected)) zoom.zoomTo(zoom.placement.zoom, selected)
  })
  useLayoutEffect(() => reveal(), [selectedId, frame.width, frame.height])

  function tap(at: Position) {
    const { placement } = zoom
    const finger = { x: at.x - placement.left, y: at.y - placement.top, width: 0, height: 0 }
    const id =
      pointAt(points, at, placement, REACH)?.id ??
      marks.own.find(({ label }) => label && overlaps(label, finger))?.id ??
      (edits ? undefined : pointAt(points, at, placement, TOUCH_TARGET / 2)?.id)
    const fraction = toFraction(at, placement)
    if (id) onSelect(id)
    else if (isInBox(fraction)) (onPin ?? edits?.add.bind(edits))?.(storable(fraction))
  }

  function onTouch(result: TouchResult) {
    if (result.kind === "tap") tap(result.at)
    if (result.kind === "hold") edits?.remove(result.id)
    if (result.kind !== "drag") return
    const point = points.find(({ id }) => id === result.id)
    if (point) edits?.move(point.id, dragged(point, result.by, zoom.placement))
  }

  const { width, height } = ring?.label?.onPoint
    ? ring.label
    : { width: DOT_SIZE, height: DOT_SIZE }
  return (
    <ZoomFrame zoom={zoom} onTouch={onTouch}>
      <MagnifiedLayer live={live} size={fitted}>
        <OutlinePicture outline={outline} {...fitted} />
      </MagnifiedLayer>
      {settled.zoom > 1 && <SharpOutline {...{ live, outline, settled, frame }} />}
      <MagnifiedLayer testID="map-canvas" live={live} size={fitted}>
        {/* Shrunk by as much as the layer is magnified, so that markers keep their size. */}
        <View style={[$markers, box, { transform: [{ scale: 1 / settled.zoom }] }]}>
          {showsMidline && <View style={$midline} />}
          <Markers {...marked} marks={marks} />
          {pin && (
            <View
              style={[
                $ring,
                boxAt(toScreen(pin, { ...settled, ...box, left: 0, top: 0 }), {
                  width: 32,
                  height: 32,
                }),
              ]}
            />
          )}
          {ring && (
            <View style={[$ring, boxAt(ring.at, { width: width + 10, height: height + 10 })]} />
          )}
        </View>
      </MagnifiedLayer>
      {edits && <FingerRing values={zoom.values} />}
      <SideLabels outline={outline} style={$sides} />
    </ZoomFrame>
  )
}

interface SharpOutlineProps {
  outline: Outline
  live: SharedValue<Placement>
  settled: Placement
  frame: Size
}

/** A phone magnifies an SVG as a bitmap. Once at rest, the visible part is drawn again on top. */
function SharpOutline({ outline, live, settled, frame }: SharpOutlineProps): ReactElement {
  const atRest = useAnimatedStyle(() => {
    const { left, top, width } = live.get()
    const same = left === settled.left && top === settled.top && width === settled.width
    return { opacity: same ? 1 : 0 }
  })
  return (
    <Animated.View style={[$sharp, atRest]}>
      <OutlinePicture outline={outline} {...frame} viewBox={viewBoxOf(settled, frame)} />
    </Animated.View>
  )
}

const $markers: ViewStyle = { position: "absolute", left: 0, top: 0, transformOrigin: "top left" }
const $midline: ViewStyle = { ...$overlay, left: "50%", width: 1, backgroundColor: colours.border }
const $sides: ViewStyle = { ...$overlay, bottom: undefined }
const $sharp: ViewStyle = { ...$overlay, backgroundColor: colours.card, pointerEvents: "none" }
const $ring: ViewStyle = {
  borderWidth: 2,
  borderRadius: LABEL_HEIGHT / 2 + 5,
  borderColor: colours.text,
  pointerEvents: "none",
}
