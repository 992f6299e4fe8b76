import { amountText, type DecimalMark } from "app/rules/amounts"
import type { MapPoint, PlainMark } from "app/rules/records"
import { tidy } from "app/rules/text"
import { type Area, findArea } from "./areas"
import type { MapView } from "./map-framing"
import { inBoxUnits, type Placement, type Position, toFraction, toScreen } from "./map-geometry"
import { letterOf, type MapKey, techniqueIndex } from "./map-key"
import { type Label, type LabelWish, layOutLabels, spotsAround } from "./map-labels"
import type { Outline } from "./outlines"
import { distanceToShape } from "./shapes"

export type DrawnMark = Omit<MapPoint, "note">

/** What a map shows. */
export interface MapSubject {
  outline: Outline
  points: DrawnMark[]
  mapKey: MapKey
  /** Markers show their order, in place of their amounts. */
  numbered?: boolean
  /** Other sessions' marks: seen, and never touched. */
  faintPoints?: DrawnMark[]
  /** Words their labels. Without it they have none. */
  faintLabel?(text: string): string
}

export interface Shade {
  path: string
  /** Its technique's index in the key, or -1. */
  tone: number
  look?: "faint" | "selected"
}

/** x and y are the mark itself, in pixels. */
export interface Marker extends LabelWish {
  point: DrawnMark
  /** Its product's index in the key, or -1. */
  look: number
  label: Label | null
}

/** A map as plain data, for a screen, an image or a page to draw. */
export interface MapLayout {
  shades: Shade[]
  markers: Marker[]
  faintMarkers: Marker[]
  /** Some labels found no room. */
  isDense: boolean
}

export function shadesOf(
  outline: Outline,
  marks: PlainMark[],
  key: MapKey,
  look?: Shade["look"],
): Shade[] {
  return marks.flatMap((mark) =>
    mark.area
      ? { path: findArea(outline, mark.area)!.path, tone: techniqueIndex(key, mark), look }
      : [],
  )
}

/** Its amount, or else its technique, whole or as a letter. An area shows its letter and its amount. */
export function markerText(point: DrawnMark, key: MapKey, mark: DecimalMark): string {
  const letter = letterOf(techniqueIndex(key, point))
  if (point.amount === null) return letter || tidy(point.technique)
  return `${letter} ${amountText(point.amount, mark)}`.trim()
}

const CLEAR_OF_POINTS = 26

/** An area's letter steps aside from points, as long as it can stay inside the area. */
function letterSpot(
  { path, ...home }: Area,
  dots: Position[],
  letters: Position[],
  placement: Placement,
): Position {
  const start = toScreen(home, placement)
  const isClear = (spot: Position, of = dots) =>
    of.every(({ x, y }) => Math.hypot(x - spot.x, y - spot.y) > CLEAR_OF_POINTS)
  if (isClear(start)) return start
  const inside = [...spotsAround(start, -Math.PI / 2, 2 * CLEAR_OF_POINTS)].filter(
    (spot) => isClear(spot) && !distanceToShape(path, inBoxUnits(toFraction(spot, placement))),
  )
  return inside.find((spot) => isClear(spot, letters)) ?? inside[0] ?? start
}

export function layOutMap(
  subject: MapSubject,
  { placement, frame }: Omit<MapView, "isCropped">,
  mark: DecimalMark,
  mostAside?: number,
): MapLayout {
  const { outline, points, mapKey, numbered, faintPoints = [], faintLabel } = subject
  const dots = points.flatMap((point) => (point.area ? [] : toScreen(point, placement)))
  const letters = points.flatMap((point) => (point.area ? toScreen(point, placement) : []))
  const markers = [...points, ...faintPoints].map((point, index): Marker => {
    const aside = index >= points.length
    const own = numbered && !aside ? String(index + 1) : markerText(point, mapKey, mark)
    const area = findArea(outline, point.area)
    const { x, y } = area ? letterSpot(area, dots, letters, placement) : toScreen(point, placement)
    const text = aside ? (own && faintLabel?.(own)) || "" : own
    const bare = !!area && !aside && !numbered && point.amount === null
    return {
      x,
      y,
      text,
      aside,
      bare,
      point,
      look: mapKey.products.indexOf(point.productId ?? ""),
      label: null,
    }
  })
  layOutLabels(markers, frame, mostAside).forEach((label, index) => (markers[index].label = label))
  const own = markers.slice(0, points.length)
  return {
    shades: [
      ...shadesOf(outline, points, mapKey),
      ...shadesOf(outline, faintPoints, mapKey, "faint"),
    ],
    markers: own,
    faintMarkers: markers.slice(points.length),
    isDense: own.some(({ text, label }) => text && !label),
  }
}
