import { compareStructural } from "mobx"
import { memo } from "react"
import Svg, { Path } from "react-native-svg"
import paths from "assets/outlines/paths.json"
import { groupBy } from "app/rules/collections"
import { OUTLINE_BOX } from "app/rules/map/map-geometry"
import type { Shade } from "app/rules/map/map-layout"
import type { Outline } from "app/rules/map/outlines"
import type { Size } from "app/rules/photos/photos"
import { colours } from "app/theme/tokens"
import { toneOf } from "./product-look"

interface OutlinePictureProps extends Size {
  outline: Outline
  /** The part of the box to draw. All of it by default. */
  part?: number[]
  shades?: Shade[]
  /** Lines on top, in the box's units. */
  strokes?: { d: string; stroke: string; strokeWidth: number }[]
}

const WHOLE = [0, 0, OUTLINE_BOX.width, OUTLINE_BOX.height]

const SHADE_LOOKS = {
  faint: {
    fill: "none",
    stroke: colours.indigo,
    strokeWidth: 5,
    strokeDasharray: "10 8",
    opacity: 0.4,
  },
  selected: { fill: "none", stroke: colours.text, strokeWidth: 3 },
}

const Drawing = memo(function Drawing({ outline }: { outline: Outline }) {
  return paths[outline].map((path, index) => (
    <Path key={index} {...path} strokeLinecap="round" strokeLinejoin="round" />
  ))
})

export const OutlinePicture = memo(function OutlinePicture(props: OutlinePictureProps) {
  const { outline, width, height, part = WHOLE, shades, strokes } = props
  // One path holds all the areas of a look.
  const alike = [...groupBy(shades ?? [], ({ tone, look }) => look ?? String(tone))]
  return (
    <Svg aria-hidden width={width} height={height} viewBox={part.join(" ")}>
      <Drawing outline={outline} />
      {alike.map(([key, own]) => {
        const [{ tone, look }] = own
        const paint = look ? SHADE_LOOKS[look] : { fill: toneOf(tone) }
        return <Path key={key} d={own.map(({ path }) => path).join("")} {...paint} />
      })}
      {strokes?.map((stroke, index) => (
        <Path key={index} {...stroke} fill="none" strokeLinecap="round" />
      ))}
    </Svg>
  )
}, compareStructural)
