import { memo, type ReactNode } from "react"
import Svg, { Path } from "react-native-svg"
import paths from "assets/outlines/paths.json"
import { OUTLINE_BOX } from "app/rules/map-geometry"
import type { Size } from "app/rules/photos"
import type { Outline } from "app/rules/records"

interface OutlinePictureProps extends Size {
  outline: Outline
  /** The part of the box to draw. All of it by default. */
  viewBox?: string
  children?: ReactNode
}

const WHOLE = `0 0 ${OUTLINE_BOX.width} ${OUTLINE_BOX.height}`

export const OutlinePicture = memo(function OutlinePicture(props: OutlinePictureProps) {
  const { outline, width, height, viewBox = WHOLE, children } = props
  return (
    <Svg aria-hidden width={width} height={height} viewBox={viewBox}>
      {paths[outline].map((path, index) => (
        <Path key={index} {...path} strokeLinecap="round" strokeLinejoin="round" />
      ))}
      {children}
    </Svg>
  )
})
