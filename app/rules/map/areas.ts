import areas from "assets/outlines/areas.json"
import paths from "assets/outlines/paths.json"
import { unique } from "app/rules/collections"
import type { MapPoint } from "app/rules/records"
import { fromBoxUnits, inBoxUnits, OUTLINE_BOX, type Position } from "./map-geometry"
import { type Outline, OUTLINES } from "./outlines"
import { distanceToShape } from "./shapes"

export interface Place {
  label: string
  /** The person's own: "left", "right" or "centre". */
  side: string
}

/** The same on every outline that shows the place: "left cheek". */
export function placeKey({ side, label }: Place): string {
  return (side === "centre" ? label : `${side} ${label}`).toLowerCase()
}

/** x and y are where its letter goes. */
export interface Area extends Place, Position {
  key: string
  path: string
  /** The places whose history it belongs to. */
  places: string[]
  face?: boolean
}

const AREAS = new Map<Outline, Area[]>(
  OUTLINES.map((outline) => [
    outline,
    areas[outline].map((area) => ({ ...area, ...fromBoxUnits(area.at), key: placeKey(area) })),
  ]),
)

export const areasOn = (outline: Outline): Area[] => AREAS.get(outline)!

export function findArea(outline: Outline, key: string | null | undefined): Area | undefined {
  return key ? areasOn(outline).find((area) => area.key === key) : undefined
}

/** The area under a tap, or the nearest that it just missed. `reach` is a fraction of the box's width. */
export function areaAt(outline: Outline, at: Position, reach: number): Area | undefined {
  const distances = areasOn(outline).map(({ path }) => distanceToShape(path, inBoxUnits(at)))
  const least = Math.min(...distances)
  return least <= reach * OUTLINE_BOX.width ? areasOn(outline)[distances.indexOf(least)] : undefined
}

export function isOnFigure(outline: Outline, at: Position, reach: number): boolean {
  return paths[outline].some(
    ({ d, fill }) =>
      fill !== "none" && distanceToShape(d, inBoxUnits(at)) <= reach * OUTLINE_BOX.width,
  )
}

/** Each area is one of the outline's, and is there at most once. */
export function hasSoundAreas(outline: Outline, marks: Pick<MapPoint, "area">[]): boolean {
  const keys = marks.flatMap(({ area }) => area ?? [])
  return unique(keys).length === keys.length && keys.every((key) => findArea(outline, key))
}
