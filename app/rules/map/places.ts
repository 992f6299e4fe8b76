import regions from "assets/outlines/regions.json"
import { unique } from "app/rules/collections"
import type { MapPoint, TreatmentMap } from "app/rules/records"
import { findArea, type Place, placeKey } from "./areas"
import { fromBoxUnits, inBoxUnits, type Position } from "./map-geometry"
import { factsOf, type Outline } from "./outlines"

/** Every place of every outline, by its key. */
export const PLACES = new Map<string, Place>(
  Object.values(regions).flatMap((list) => list.map((place) => [placeKey(place), place] as const)),
)

/** Each mark is named many times over, and naming it visits every anchor. */
const named = new WeakMap<Position, [Outline, Place | null]>()

/** A mark's area, or the nearest anchor's place. Null far outside the figure. */
export function placeOf(
  outline: Outline,
  point: Position & { area?: string | null },
): Place | null {
  if (named.get(point)?.[0] !== outline)
    named.set(point, [outline, findArea(outline, point.area) ?? nearestPlace(outline, point)])
  return named.get(point)![1]
}

function nearestPlace(outline: Outline, point: Position): Place | null {
  const { x, y } = inBoxUnits(point)
  let nearest: Place | null = null
  let least = factsOf(outline).farthestNamed ** 2
  for (const region of regions[outline]) {
    for (const anchor of region.anchors) {
      const squared = (anchor[0] - x) ** 2 + (anchor[1] - y) ** 2
      if (squared < least) [nearest, least] = [region, squared]
    }
  }
  return nearest
}

/** The keys of the places whose history a mark or spot is in. */
export function placesOf(...[outline, point]: Parameters<typeof placeOf>): string[] {
  const place = placeOf(outline, point)
  const own = findArea(outline, point.area)?.places ?? (place ? [placeKey(place)] : [])
  // "Forehead" is read as all of it, and not as its middle alone.
  const wholes = own.map((key) => placeKey({ ...PLACES.get(key)!, side: "centre" }))
  return unique([...own, ...wholes.filter((key) => PLACES.has(key))])
}

export function pointsAtPlace(maps: TreatmentMap[], key: string): MapPoint[] {
  return maps.flatMap(({ baseOutline, points }) =>
    points.filter((point) => placesOf(baseOutline, point).includes(key)),
  )
}

/** Every place on an outline, with a position that carries its name. */
export function listPlaces(outline: Outline): (Place & Position)[] {
  return regions[outline].map(({ label, side, anchors }) => ({
    label,
    side,
    ...fromBoxUnits(anchors[0]),
  }))
}
