import { type ReactElement, type ReactNode, useEffect } from "react"
import { View, type ViewStyle } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated"
import { Glyph } from "app/components/basics/glyph"
import type { Size } from "app/rules/photos/photos"
import { $centred, $shadow, colours, radius } from "app/theme/tokens"

interface ScrubberProps {
  size: Size
  label: string
  valueText?: string
  /** From 0 to `steps`. */
  value: number
  steps: number
  onChange(value: number): void
  /** Shown to the left of the thumb, over `children`. */
  revealed: ReactNode
  children: ReactNode
}

const THUMB = 36

/** A slider whose thumb uncovers one picture over another. Its gesture root must enclose any scroll view. */
export function Scrubber(props: ScrubberProps): ReactElement {
  const { size, label, valueText, value, steps, onChange, revealed, children } = props
  const { width } = size
  const resting = (value / steps) * width
  const finger = useSharedValue<number | null>(null)
  const rest = useSharedValue(resting)
  useEffect(() => rest.set(resting), [rest, resting])

  const stepTo = (step: number) => onChange(Math.min(steps, Math.max(0, step)))
  const follow = ({ x }: { x: number }) => {
    finger.set(Math.min(width, Math.max(0, x)))
    stepTo(Math.round((x / width) * steps))
  }
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-4, 4])
      .onUpdate(follow)
      .onEnd(follow)
      .onFinalize(() => finger.set(null)),
    Gesture.Tap()
      .runOnJS(true)
      .onEnd(({ x }) => stepTo(Math.round((x / width) * steps))),
  )

  const uncovered = useAnimatedStyle(() => ({ width: finger.get() ?? rest.get() }))
  const thumb = useAnimatedStyle(() => ({
    left: Math.min(width - THUMB, Math.max(0, (finger.get() ?? rest.get()) - THUMB / 2)),
  }))

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={steps}
        aria-valuenow={value}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) =>
          stepTo(value + (nativeEvent.actionName === "increment" ? 1 : -1))
        }
        style={size}
      >
        <View style={[$layer, size]}>{children}</View>
        <Animated.View style={[$layer, { height: size.height }, uncovered]}>
          <View style={size}>{revealed}</View>
        </Animated.View>
        <Animated.View style={[$thumb, { top: (size.height - THUMB) / 2 }, thumb]}>
          <Glyph name="code" size={20} colour={colours.card} />
        </Animated.View>
      </View>
    </GestureDetector>
  )
}

const $layer: ViewStyle = { position: "absolute", overflow: "hidden", pointerEvents: "none" }
const $thumb: ViewStyle = {
  ...$centred,
  ...$shadow,
  position: "absolute",
  width: THUMB,
  height: THUMB,
  borderRadius: radius.round,
  backgroundColor: colours.action,
}
