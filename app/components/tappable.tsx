import type { ReactElement } from "react"
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native"
import { $disabled, $pressed, TOUCH_TARGET } from "app/theme/tokens"

export interface TappableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>
}

/** Everything that takes a tap: big enough for a thumb, and it shows the press. */
export function Tappable({ style, ...rest }: TappableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...rest}
      style={({ pressed }) => [$target, style, pressed && $pressed, rest.disabled && $disabled]}
    />
  )
}

const $target: ViewStyle = { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET }
