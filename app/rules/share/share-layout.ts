import {
  centreOf,
  clamp,
  type Placement,
  placementAt,
  type Position,
  type Stage,
  storable,
  toFraction,
} from "app/rules/map/map-geometry"
import type { Size } from "app/rules/photos/photos"
import type { Framing } from "app/rules/records"

/** In pixels. Both leave the long side well above 1,600. */
export const SHARED_MAP_WIDTH = 1440
const SHARED_PHOTOS_SIDE = 2400

/** Each photo's frame in a shared image. A pair's are alike, and a small photo does not shrink them. */
export function sharedFrame(photos: Size[]): Size {
  const aspect = Math.min(...photos.map(({ width, height }) => width / height))
  const height = Math.floor(
    Math.min(
      SHARED_PHOTOS_SIDE / Math.max(aspect * photos.length, 1),
      Math.max(...photos.map((photo) => photo.height)),
    ),
  )
  return { width: Math.max(1, Math.round(aspect * height)), height }
}

export const UNFRAMED: Framing = { zoom: 1, x: 0.5, y: 0.5 }

export const photoStage = ({ width, height }: Size, frame: Size): Stage => ({
  picture: { width, height },
  frame,
  fills: true,
})

export function framedPhoto(photo: Size, framing: Framing, frame: Size): Placement {
  return placementAt(photoStage(photo, frame), framing.zoom, framing, centreOf(frame))
}

export function framingOf(placement: Placement, frame: Size): Framing {
  return { zoom: placement.zoom, ...storable(toFraction(centreOf(frame), placement)) }
}

/** An opaque bar, in fractions of its photo, so that it stays on what it covers. x and y are its middle. */
export type Bar = Position & Size

/** Across the middle of what is in view, at about the height of the eyes. */
export function firstBar(placement: Placement, frame: Size): Bar {
  const middle = toFraction({ x: frame.width / 2, y: frame.height * 0.4 }, placement)
  return {
    ...middle,
    width: (0.7 * frame.width) / placement.width,
    height: (0.13 * frame.height) / placement.height,
  }
}

const SMALLEST_BAR = 0.02

/** Both steps are fractions of the photo. Growing leaves the top-left corner where it is. */
export function changedBar(bar: Bar, move: Position, grow: Position = { x: 0, y: 0 }): Bar {
  const [width, height] = [bar.width + grow.x, bar.height + grow.y].map((side) =>
    clamp(side, SMALLEST_BAR, 1),
  )
  const middle = {
    x: bar.x + move.x + (width - bar.width) / 2,
    y: bar.y + move.y + (height - bar.height) / 2,
  }
  return { ...storable(middle), width, height }
}
