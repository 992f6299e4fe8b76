import { groupBy } from "app/rules/collections"
import type { MapPoint } from "app/rules/records"
import { nameKey, tidy } from "app/rules/text"
import { productOrder } from "./map-totals"

/** What gives a record's marks their looks, so that each is the same on all its maps. */
export interface MapKey {
  /** In order of first use. A product's index gives its colour and shape. */
  products: string[]
  /** Those that need a letter. A technique's index gives its letter and shade. */
  techniques: string[]
}

type KeyedMark = Pick<MapPoint, "area" | "productId" | "technique"> & { amount?: unknown }

const LETTERS_IN_MARKER = 7

/** A lone letter or number would be read as another letter, or as an amount. */
function needsLetter({ area, amount, technique }: KeyedMark): boolean {
  if (!technique || (amount && !area)) return false
  const text = tidy(technique)
  return !!text && (!!area || [...text].length > LETTERS_IN_MARKER || /^(.|[\d.,]+)$/.test(text))
}

export function keyOf(marks: KeyedMark[]): MapKey {
  const spellings = [...groupBy(marks.filter(needsLetter), ({ technique }) => technique).values()]
  // The commonest comes first, so that changing one area does not letter the others anew.
  const techniques = spellings
    .sort((a, b) => b.length - a.length)
    .map(([mark]) => tidy(mark.technique))
  return {
    products: productOrder(marks),
    techniques: [...groupBy(techniques, nameKey).values()].map(([first]) => first),
  }
}

/** -1 for a mark that has no letter. */
export function techniqueIndex({ techniques }: MapKey, mark: KeyedMark): number {
  if (!needsLetter(mark)) return -1
  const exact = techniques.indexOf(mark.technique)
  return exact < 0 ? techniques.map(nameKey).indexOf(nameKey(mark.technique)) : exact
}

/** A to Z, then AA. */
export function letterOf(index: number): string {
  return index < 0
    ? ""
    : letterOf(Math.floor(index / 26) - 1) + String.fromCharCode(65 + (index % 26))
}
