import type { ReactElement } from "react"
import { View, type ViewStyle } from "react-native"
import Animated, { useAnimatedStyle } from "react-native-reanimated"
import { AppText } from "app/components/basics/app-text"
import type { TouchValues } from "app/components/gestures/touch-gesture"
import { t } from "app/i18n/i18n"
import { toScreen } from "app/rules/map/map-geometry"
import { $centred, colours, radius } from "app/theme/tokens"

/** Wide enough to show around a finger. */
const RING = 72
const NOTE = { width: 128, height: 28 }

/** Follows the point under a finger, and warns when lifting would delete it. */
export function FingerRing({
  values: { touch, live, hold, stage },
}: {
  values: TouchValues
}): ReactElement {
  const follow = useAnimatedStyle(() => {
    const now = touch.get()
    if (!now?.grip) return { opacity: 0 }
    const { x, y } = toScreen(now.grip, live.get())
    const by = now.moved ? now.by : { x: 0, y: 0 }
    // A plain tap is over before the ring shows.
    const opacity = now.moved || hold.get() > 0.3 ? 1 : 0
    return { opacity, transform: [{ translateX: x + by.x }, { translateY: y + by.y }] }
  })
  const warn = useAnimatedStyle(() => {
    const now = touch.get()
    if (!now?.grip || now.moved || hold.get() < 1) return { opacity: 0 }
    const { x, y } = toScreen(now.grip, live.get())
    const left = Math.min(stage.get().frame.width - NOTE.width, Math.max(0, x - NOTE.width / 2))
    const top = y > RING ? y - RING : y + RING - NOTE.height
    return { opacity: 1, transform: [{ translateX: left }, { translateY: top }] }
  })
  return (
    <>
      <Animated.View testID="dragged-point" aria-hidden style={[$ring, follow]}>
        <View style={$middle} />
      </Animated.View>
      <Animated.View testID="delete-warning" aria-hidden style={[$warning, warn]}>
        <AppText preset="small" colour={colours.card} allowFontScaling={false} selectable={false}>
          {t("map.liftToDelete")}
        </AppText>
      </Animated.View>
    </>
  )
}

const $floating: ViewStyle = {
  ...$centred,
  position: "absolute",
  borderRadius: radius.round,
  pointerEvents: "none",
}
const $ring: ViewStyle = {
  ...$floating,
  left: -RING / 2,
  top: -RING / 2,
  width: RING,
  height: RING,
  borderWidth: 2,
  borderColor: colours.text,
}
const $middle: ViewStyle = {
  width: 6,
  height: 6,
  borderRadius: radius.round,
  backgroundColor: colours.text,
}
const $warning: ViewStyle = {
  ...$floating,
  ...NOTE,
  left: 0,
  top: 0,
  backgroundColor: colours.error,
}
