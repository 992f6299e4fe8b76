import { type ReactElement, type ReactNode, useLayoutEffect } from "react"
import { View, type ViewStyle } from "react-native"
import { GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler"
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated"
import type { Placement } from "app/rules/map/map-geometry"
import type { TouchResult } from "app/rules/map/touches"
import type { Size } from "app/rules/photos/photos"
import { $fill } from "app/theme/tokens"
import { Zoom } from "./zoom"

interface ZoomFrameProps {
  zoom: Zoom
  onTouch(result: TouchResult): void
  children: ReactNode
}

/** Fills its parent, and takes every touch there. */
export function ZoomFrame({ zoom, onTouch, children }: ZoomFrameProps): ReactElement {
  useLayoutEffect(() => zoom.listen(onTouch))
  return (
    <GestureHandlerRootView style={$fill}>
      <GestureDetector gesture={zoom.gesture}>
        <View collapsable={false} style={$frame}>
          {children}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  )
}

interface MagnifiedLayerProps {
  live: SharedValue<Placement>
  size: Size
  testID?: string
  children: ReactNode
}

/** Content laid out once at `size`, and moved by a transform alone. */
export function MagnifiedLayer({
  live,
  size,
  testID,
  children,
}: MagnifiedLayerProps): ReactElement {
  const follow = useAnimatedStyle(() => {
    const { left, top, width, height } = live.get()
    return {
      transform: [
        { translateX: left + (width - size.width) / 2 },
        { translateY: top + (height - size.height) / 2 },
        { scale: width / size.width },
      ],
    }
  })
  return (
    <Animated.View testID={testID} style={[$layer, size, follow]}>
      {children}
    </Animated.View>
  )
}

const $frame: ViewStyle = { flex: 1, overflow: "hidden", direction: "ltr" }
const $layer: ViewStyle = { position: "absolute", left: 0, top: 0 }
