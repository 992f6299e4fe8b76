import type { ReactElement, ReactNode } from "react"
import type { ViewStyle } from "react-native"
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated"
import type { Placement } from "app/rules/map-geometry"
import type { Size } from "app/rules/photos"

interface LayerProps {
  live: SharedValue<Placement>
  testID?: string
  children: ReactNode
}

/** Content drawn once at `size`, and magnified. */
export function MagnifiedLayer({
  live,
  size,
  children,
}: LayerProps & { size: Size }): ReactElement {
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
  return <Animated.View style={[$layer, $untouchable, size, follow]}>{children}</Animated.View>
}

/** The picture's box itself. What is placed in it by percent moves with it, and keeps its size. */
export function StretchedLayer({ live, testID, children }: LayerProps): ReactElement {
  const follow = useAnimatedStyle(() => {
    const { left, top, width, height } = live.get()
    return { width, height, transform: [{ translateX: left }, { translateY: top }] }
  })
  return (
    <Animated.View testID={testID} style={[$layer, follow]}>
      {children}
    </Animated.View>
  )
}

const $layer: ViewStyle = { position: "absolute", left: 0, top: 0 }
const $untouchable: ViewStyle = { pointerEvents: "none" }
