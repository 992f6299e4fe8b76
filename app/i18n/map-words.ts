import type { Position } from "app/rules/map-geometry"
import { type Place, placeOf } from "app/rules/places"
import type { Outline } from "app/rules/records"
import { t } from "./i18n"

export function placeName({ label, side }: Place): string {
  if (side === "centre") return label
  return t(side === "left" ? "map.leftPlace" : "map.rightPlace", { place: label.toLowerCase() })
}

export function pointPlace(outline: Outline, point: Position): string | null {
  const place = placeOf(outline, point)
  return place && placeName(place)
}

/** "Point 3, Left cheek" */
export function pointName(outline: Outline, point: Position, number: number): string {
  return [t("map.point", { number }), pointPlace(outline, point)].filter(Boolean).join(", ")
}
