import regions from "assets/outlines/regions.json"
import { OUTLINE_BOX, type Position, storable } from "./map-geometry"
import type { MapPoint, Outline, TreatmentMap } from "./records"

export interface Place {
  label: string
  /** The person's own: "left", "right" or "centre". */
  side: string
}

/** The same on every outline that shows the place: "left cheek". */
function placeKey({ side, label }: Place): string {
  return (side === "centre" ? label : `${side} ${label}`).toLowerCase()
}

/** Every place of every outline, by its key. */
export const PLACES = new Map<string, Place>(
  Object.values(regions).flatMap((list) => list.map((place) => [placeKey(place), place] as const)),
)

// No part of a figure is this far from an anchor, in the box's units.
const FARTHEST_NAMED: Record<Outline, number> = {
  "face-front": 70,
  "face-left": 105,
  "face-right": 105,
  "body-front": 45,
  "body-back": 45,
}

/** The nearest anchor's place, or null far outside the figure. */
export function placeOf(outline: Outline, point: Position): Place | null {
  const [x, y] = [point.x * OUTLINE_BOX.width, point.y * OUTLINE_BOX.height]
  let nearest: Place | null = null
  let least = FARTHEST_NAMED[outline] ** 2
  for (const region of regions[outline]) {
    for (const anchor of region.anchors) {
      const squared = (anchor[0] - x) ** 2 + (anchor[1] - y) ** 2
      if (squared < least) [nearest, least] = [region, squared]
    }
  }
  return nearest
}

export function placeKeyOf(outline: Outline, point: Position): string | null {
  const place = placeOf(outline, point)
  return place && placeKey(place)
}

export function pointsAtPlace(maps: TreatmentMap[], key: string): MapPoint[] {
  return maps.flatMap(({ baseOutline, points }) =>
    points.filter((point) => placeKeyOf(baseOutline, point) === key),
  )
}

/** Every place on an outline, with a position that carries its name. */
export function listPlaces(outline: Outline): (Place & Position)[] {
  return regions[outline].map(({ label, side, anchors: [[x, y]] }) => ({
    label,
    side,
    ...storable({ x: x / OUTLINE_BOX.width, y: y / OUTLINE_BOX.height }),
  }))
}

type Side = "left" | "right" | null

/** The person's side that lies on the viewer's left, and on the viewer's right. */
export const SIDES_IN_VIEW: Record<Outline, [Side, Side]> = {
  "face-front": ["right", "left"],
  "face-left": [null, "left"],
  "face-right": ["right", null],
  "body-front": ["right", "left"],
  "body-back": ["left", "right"],
}
