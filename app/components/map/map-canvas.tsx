import {
  type ReactElement,
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from "react"
import { View, type ViewStyle } from "react-native"
import { GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler"
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated"
import { useZoom } from "app/components/gestures/zoom"
import { MagnifiedLayer, StretchedLayer } from "app/components/gestures/zoom-layers"
import {
  fittedSize,
  OUTLINE_BOX,
  type Placement,
  type Position,
  toScreen,
} from "app/rules/map-geometry"
import type { Size } from "app/rules/photos"
import type { Outline } from "app/rules/records"
import { $fill, $overlay, colours, radius } from "app/theme/tokens"
import { type CanvasActions, CanvasTouches } from "./canvas-touches"
import {
  type DrawnPoint,
  FaintMarkers,
  Marker,
  MARKER_SIZE,
  Markers,
  productColour,
  SideLabels,
  spotAt,
} from "./markers"
import { OutlinePicture } from "./outline-picture"

export interface CanvasHandle {
  zoomBy(factor: number): void
}

interface MapCanvasProps {
  frame: Size
  outline: Outline
  points: DrawnPoint[]
  order: string[]
  selected: DrawnPoint | undefined
  faintPoints?: DrawnPoint[]
  actions: CanvasActions
  ref: Ref<CanvasHandle>
}

export function MapCanvas(props: MapCanvasProps): ReactElement {
  const { frame, outline, points, order, selected, faintPoints, actions, ref } = props
  const stage = { picture: OUTLINE_BOX, frame }
  const fitted = fittedSize(stage)
  const [zoom, settled] = useZoom(stage)
  const [draggedId, setDraggedId] = useState<string>()
  const [touches] = useState(() => new CanvasTouches(zoom, actions, setDraggedId))

  const isInView = (point: Position) => {
    const { x, y } = toScreen(point, zoom.placement)
    return x >= 0 && x <= frame.width && y >= 0 && y <= frame.height
  }
  useImperativeHandle(ref, () => ({
    zoomBy: (factor) =>
      zoom.zoomTo(
        zoom.placement.zoom * factor,
        selected && isInView(selected) ? selected : undefined,
      ),
  }))

  // Neither the keyboard nor a choice from the list may leave the selected point out of sight.
  const refit = useEffectEvent(() => zoom.resize(stage, selected))
  useEffect(() => refit(), [frame.width, frame.height])
  const reveal = useEffectEvent(() => {
    if (selected && !isInView(selected)) zoom.zoomTo(zoom.placement.zoom, selected)
  })
  useEffect(() => reveal(), [selected?.id])

  const draggedIndex = draggedId ? points.findIndex(({ id }) => id === draggedId) : -1
  const draggedPoint = points[draggedIndex] as DrawnPoint | undefined

  return (
    <GestureHandlerRootView style={$fill}>
      <GestureDetector gesture={touches.gesture}>
        <View collapsable={false} style={$frame}>
          <MagnifiedLayer live={zoom.live} size={fitted}>
            <OutlinePicture outline={outline} {...fitted} />
          </MagnifiedLayer>
          {settled.zoom > 1 && <SharpOutline live={zoom.live} {...{ outline, settled, frame }} />}
          <StretchedLayer testID="map-canvas" live={zoom.live}>
            {faintPoints && <FaintMarkers points={faintPoints} />}
            <Markers {...{ outline, points, order }} hiddenId={draggedId} />
            {selected && !draggedPoint && (
              <View style={[$ring, spotAt(selected, MARKER_SIZE + 10)]} />
            )}
            {draggedPoint && (
              <DraggedMarker
                point={draggedPoint}
                number={draggedIndex + 1}
                colour={productColour(order, draggedPoint.productId)}
                offset={touches.dragOffset}
              />
            )}
          </StretchedLayer>
          <SideLabels outline={outline} />
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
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
  const unit = OUTLINE_BOX.width / settled.width
  const viewBox = [-settled.left, -settled.top, frame.width, frame.height].map((px) => px * unit)
  return (
    <Animated.View style={[$sharp, atRest]}>
      <OutlinePicture outline={outline} {...frame} viewBox={viewBox.join(" ")} />
    </Animated.View>
  )
}

interface DraggedMarkerProps {
  point: Position
  number: number
  colour: string
  offset: SharedValue<Position>
}

function DraggedMarker({ point, number, colour, offset }: DraggedMarkerProps): ReactElement {
  const follow = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get().x }, { translateY: offset.get().y }],
  }))
  // The ring is wide enough to show around the finger.
  return (
    <Animated.View testID="dragged-point" style={[$ring, spotAt(point, 72), follow]}>
      <Marker x={0.5} y={0.5} number={number} colour={colour} />
    </Animated.View>
  )
}

const $frame: ViewStyle = {
  flex: 1,
  overflow: "hidden",
  direction: "ltr",
  backgroundColor: colours.card,
}
const $sharp: ViewStyle = { ...$overlay, backgroundColor: colours.card, pointerEvents: "none" }
const $ring: ViewStyle = {
  position: "absolute",
  borderWidth: 2,
  borderRadius: radius.round,
  borderColor: colours.text,
  pointerEvents: "none",
}
