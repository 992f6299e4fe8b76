import type { ComponentProps, ReactElement } from "react"
import { View, type ViewStyle } from "react-native"
import { Measured } from "app/components/basics/measured"
import { colours, radius, TOUCH_TARGET } from "app/theme/tokens"
import { Scrubber } from "./scrubber"

type SliderProps = Omit<ComponentProps<typeof Scrubber>, "size" | "revealed" | "children">

/** Its gesture root must enclose any scroll view. */
export function Slider(props: SliderProps): ReactElement {
  return (
    <Measured style={$slider}>
      {({ width }) => (
        <Scrubber
          {...props}
          size={{ width, height: TOUCH_TARGET }}
          revealed={<View style={[$track, $passed]} />}
        >
          <View style={$track} />
        </Scrubber>
      )}
    </Measured>
  )
}

const $slider: ViewStyle = { height: TOUCH_TARGET }
const $track: ViewStyle = {
  height: 6,
  marginTop: 19,
  borderRadius: radius.round,
  backgroundColor: colours.divider,
}
const $passed: ViewStyle = { backgroundColor: colours.action }
