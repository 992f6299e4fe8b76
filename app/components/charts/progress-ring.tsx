import type { ReactElement } from "react"
import { type TextStyle, View, type ViewStyle } from "react-native"
import Svg, { Circle } from "react-native-svg"
import { AppText } from "app/components/basics/app-text"
import { $centred, colours, fonts } from "app/theme/tokens"

interface ProgressRingProps {
  /** From 0 to 1. */
  part: number
  colour: string
  text: string
}

const SIZE = 40
const STROKE = 4
const CIRCLE = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE) / 2,
  fill: "none",
  strokeWidth: STROKE,
}
const ROUND = 2 * Math.PI * CIRCLE.r

/** Decoration: the words beside it say the same. */
export function ProgressRing({ part, colour, text }: ProgressRingProps): ReactElement {
  return (
    <View aria-hidden style={$ring}>
      <Svg width={SIZE} height={SIZE} style={$fromTop}>
        <Circle {...CIRCLE} stroke={colours.page} />
        <Circle
          {...CIRCLE}
          stroke={colour}
          strokeLinecap="round"
          strokeDasharray={[part * ROUND, ROUND]}
        />
      </Svg>
      <AppText preset="caption" colour={colours.text} allowFontScaling={false} style={$text}>
        {text}
      </AppText>
    </View>
  )
}

const $ring: ViewStyle = { ...$centred, width: SIZE, height: SIZE }
const $fromTop: ViewStyle = { position: "absolute", transform: [{ rotate: "-90deg" }] }
const $text: TextStyle = { fontFamily: fonts.bold }
