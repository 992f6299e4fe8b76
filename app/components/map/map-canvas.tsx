import {
  type ReactElement,
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
} from "react"
import { View, type ViewStyle } from "react-native"
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated"
import { useZoom } from "app/components/gestures/zoom"
import { MagnifiedLayer, ZoomFrame } from "app/components/gestures/zoom-frame"
import { deviceLocale } from "app/i18n/format"
import { isOnFigure } from "app/rules/map/areas"
import { readableView, visiblePart } from "app/rules/map/map-framing"
import {
  dragged,
  fittedSize,
  OUTLINE_BOX,
  type Placement,
  pointAt,
  type Position,
  storable,
  toFraction,
  toScreen,
} from "app/rules/map/map-geometry"
import { LABEL_HEIGHT, overlaps } from "app/rules/map/map-labels"
import { layOutMap, type MapSubject, type Shade, shadesOf } from "app/rules/map/map-layout"
import type { Outline } from "app/rules/map/outlines"
import { REACH, type TouchResult } from "app/rules/map/touches"
import type { Size } from "app/rules/photos/photos"
import { $overlay, colours } from "app/theme/tokens"
import { FingerRing } from "./finger-ring"
import { boxAt, DOT, Markers } from "./markers"
import { OutlinePicture } from "./outline-picture"
import { SideLabels } from "./side-labels"

export interface CanvasHandle {
  zoomBy(factor: number): void
}

/** `pixel` is one screen pixel, as a fraction of the outline's width. */
export interface CanvasEdits {
  move(id: string, to: Position, pixel: number): void
  remove(id: string): void
}

export interface CanvasState {
  isZoomed: boolean
  isDense: boolean
}

interface MapCanvasProps extends MapSubject {
  frame: Size
  selectedIds?: string[]
  showsMidline?: boolean
  /** A spot to ring, which need not be a mark. */
  pin?: Position
  /** Brought into view when it changes. */
  lookAt?: Position | null
  /** Opens as a saved map is framed, and not on the whole outline. */
  startsFramed?: boolean
  /** In pixels: how near a point's true position a tap must be to pick it. */
  reach: number
  /** Where nothing can be added, a label that was moved aside picks its mark too. */
  picksLabels?: boolean
  onPick(id: string): void
  onTap(at: Position, pixel: number): void
  /** Lets points be dragged and held. */
  edits?: CanvasEdits
  onState?(state: CanvasState): void
  ref?: Ref<CanvasHandle>
}

/** A map that zooms. Fingers move one layer by its transform, and markers are laid out at rest. */
export function MapCanvas({ ref, ...props }: MapCanvasProps): ReactElement {
  const { frame, outline, points, mapKey, selectedIds = [], pin, lookAt, edits, onState } = props
  const stage = { picture: OUTLINE_BOX, frame }
  const fitted = fittedSize(stage)
  const [zoom, settled] = useZoom(
    stage,
    props.startsFramed
      ? () => readableView(props, frame, { fillsRoom: true }).placement
      : undefined,
  )
  const { live, grips } = zoom.values
  const box = { width: fitted.width * settled.zoom, height: fitted.height * settled.zoom }
  const inBox = { ...settled, ...box, left: 0, top: 0 }
  const layout = layOutMap(props, { placement: inBox, frame: box }, deviceLocale().decimalMark)
  const selection = layout.markers.filter(({ point }) => selectedIds.includes(point.id))
  const selected = points.find(({ id }) => id === selectedIds[0])
  const shades = [
    ...layout.shades,
    ...shadesOf(
      outline,
      selection.map(({ point }) => point),
      mapKey,
      "selected",
    ),
  ]
  const dots = points.filter(({ area }) => !area)

  useImperativeHandle(ref, () => ({
    zoomBy: (factor) =>
      zoom.zoomTo(
        zoom.placement.zoom * factor,
        selected && zoom.isInView(selected) ? selected : undefined,
      ),
  }))

  useLayoutEffect(() => {
    grips.set(
      edits ? dots.map(({ id, x, y }) => ({ id, x, y, selected: id === selected?.id })) : [],
    )
  })

  const [isZoomed, { isDense }] = [settled.zoom > 1, layout]
  useEffect(() => onState?.({ isZoomed, isDense }), [onState, isZoomed, isDense])

  // Neither the keyboard, a choice from the list nor an undo may act out of sight.
  const reveal = useEffectEvent((spot: Position | undefined = selected) => {
    if (spot && !zoom.isInView(spot)) zoom.zoomTo(zoom.placement.zoom, spot)
  })
  useLayoutEffect(() => reveal(), [selected?.id, frame.width, frame.height])
  useLayoutEffect(() => void (lookAt && reveal(lookAt)), [lookAt])

  function tap(at: Position) {
    const { placement } = zoom
    const finger = { x: at.x - placement.left, y: at.y - placement.top, width: 0, height: 0 }
    const picked =
      pointAt(dots, at, placement, props.reach) ??
      layout.markers.find(({ label }) => props.picksLabels && label && overlaps(label, finger))
        ?.point
    if (picked) props.onPick(picked.id)
    else props.onTap(storable(toFraction(at, placement)), 1 / placement.width)
  }

  function onTouch(result: TouchResult) {
    if (result.kind === "tap") tap(result.at)
    if (result.kind === "hold") edits?.remove(result.id)
    if (result.kind !== "drag") return
    const point = points.find(({ id }) => id === result.id)
    const [to, pixel] = [
      point && dragged(point, result.by, zoom.placement),
      1 / zoom.placement.width,
    ]
    if (to && isOnFigure(outline, to, REACH * pixel)) edits?.move(result.id, to, pixel)
  }

  const ring = (at: Position, { width, height }: Size, key?: string) => (
    <View key={key} style={[$ring, boxAt(at, { width: width + 10, height: height + 10 })]} />
  )
  return (
    <ZoomFrame zoom={zoom} onTouch={onTouch}>
      <MagnifiedLayer live={live} size={fitted}>
        <OutlinePicture {...{ outline, shades }} {...fitted} />
      </MagnifiedLayer>
      {isZoomed && <SharpOutline {...{ live, outline, shades, settled, frame }} />}
      <MagnifiedLayer testID="map-canvas" live={live} size={fitted}>
        {/* Shrunk by as much as the layer is magnified, so that markers keep their size. */}
        <View style={[$markers, box, { transform: [{ scale: 1 / settled.zoom }] }]}>
          {props.showsMidline && <View style={$midline} />}
          <Markers {...{ outline, layout }} />
          {selection.map(
            ({ point, label, ...at }) =>
              !point.area && ring(at, label?.onPoint ? label : DOT, point.id),
          )}
          {pin && ring(toScreen(pin, inBox), { width: LABEL_HEIGHT, height: LABEL_HEIGHT })}
        </View>
      </MagnifiedLayer>
      {edits && <FingerRing values={zoom.values} />}
      <SideLabels outline={outline} style={$sides} />
    </ZoomFrame>
  )
}

interface SharpOutlineProps {
  shades: Shade[]
  outline: Outline
  live: SharedValue<Placement>
  settled: Placement
  frame: Size
}

/** A phone magnifies an SVG as a bitmap. Once at rest, the visible part is drawn again on top. */
function SharpOutline({ outline, shades, live, settled, frame }: SharpOutlineProps): ReactElement {
  const atRest = useAnimatedStyle(() => {
    const { left, top, width } = live.get()
    const same = left === settled.left && top === settled.top && width === settled.width
    return { opacity: same ? 1 : 0 }
  })
  return (
    <Animated.View style={[$sharp, atRest]}>
      <OutlinePicture {...{ outline, shades }} {...frame} part={visiblePart(settled, frame)} />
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
