import type { Size } from "./photos"

/** In pixels. Both leave the long side well above 1,600. */
export const SHARED_MAP_WIDTH = 1440
const SHARED_PAIR_SIDE = 2400

/** Two photos at one height and their true aspects, set by the larger, so a small one costs it nothing. */
export function pairSizes(photos: Size[]): Size[] {
  const aspects = photos.map(({ width, height }) => width / height)
  const totalAspect = aspects.reduce((sum, aspect) => sum + aspect, 0)
  const height = Math.floor(
    Math.min(
      SHARED_PAIR_SIDE / Math.max(totalAspect, 1),
      Math.max(...photos.map((photo) => photo.height)),
    ),
  )
  return aspects.map((aspect) => ({ width: Math.max(1, Math.round(aspect * height)), height }))
}
