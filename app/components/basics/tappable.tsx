import { type ReactElement, useContext } from "react"
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native"
import { $disabled, $pressed, TOUCH_TARGET } from "app/theme/tokens"
import { ShieldContext } from "./tap-shield"

export interface TappableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>
  /** For a control that people tap quickly on purpose. Any other ignores a double tap. */
  repeatable?: boolean
}

/** Everything that takes a tap: big enough for a thumb, and it shows the press. */
export function Tappable({ style, repeatable, onPress, ...rest }: TappableProps): ReactElement {
  const shield = useContext(ShieldContext)
  function press(event: GestureResponderEvent) {
    // A keyboard or a screen reader presses at no place.
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {}
    if (!repeatable && x) shield({ x, y })
    onPress?.(event)
  }
  return (
    <Pressable
      role="button"
      {...rest}
      onPress={press}
      style={({ pressed }) => [$target, style, pressed && $pressed, rest.disabled && $disabled]}
    />
  )
}

const $target = StyleSheet.create({
  size: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
}).size
