import type { ReactElement } from "react"
import { View } from "react-native"
import Svg, { G, Line, Rect, Text as SvgText } from "react-native-svg"
import { colours, fonts } from "app/theme/tokens"

interface IntervalChartProps {
  days: number[]
  target: number | null
  width: number
  label: string
}

const HEIGHT = 200
const TOP = 4
/** Under the bars, where the target line cannot cross them. */
const LABEL_ROOM = 20

export function IntervalChart({ days, target, width, label }: IntervalChartProps): ReactElement {
  const slot = width / days.length
  const barWidth = Math.min(22, slot * 0.6)
  const topOf = (value: number) =>
    HEIGHT - (value / Math.max(target ?? 1, ...days)) * (HEIGHT - TOP)
  const level = target && topOf(target)
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={width} height={HEIGHT + LABEL_ROOM}>
        <Line x1={0} x2={width} y1={HEIGHT} y2={HEIGHT} stroke={colours.divider} />
        {level && (
          <Line
            x1={2}
            x2={width - 2}
            y1={level}
            y2={level}
            stroke={colours.amber}
            strokeWidth={3}
            strokeLinecap="round"
          />
        )}
        {days.map((value, index) => {
          const [middle, top] = [(index + 0.5) * slot, topOf(value)]
          return (
            <G key={index}>
              <Rect
                x={middle - barWidth / 2}
                y={top}
                width={barWidth}
                height={HEIGHT - top}
                rx={barWidth / 2}
                fill={colours.action}
              />
              <SvgText
                x={middle}
                y={HEIGHT + LABEL_ROOM - 4}
                textAnchor="middle"
                fontSize={12}
                fontFamily={fonts.medium}
                fill={colours.text}
              >
                {String(value)}
              </SvgText>
            </G>
          )
        })}
      </Svg>
    </View>
  )
}
