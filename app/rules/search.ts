import { unique } from "./collections"
import { allPoints, productOrder } from "./map-totals"
import { placeKeyOf, PLACES } from "./places"
import { type Session, VIEWS } from "./records"
import { fold } from "./text"

/** Met by all its words in a session's text, by one of its places, or by one of its days. */
export interface SearchTerm {
  words: string[]
  /** Places' keys. */
  places: string[]
  /** Days in which _ stands for any digit: "2017-03-__". */
  days: string[]
}

/** A batch number without its punctuation. */
export function bareBatch(folded: string): string {
  return folded.replace(/[^\p{L}\p{N}]/gu, "")
}

/** Bars keep "forehead" from matching inside "left forehead". */
export const placeToken = (key: string): string => `|${key}|`

/** What is stored beside a session, so that a search reads one row for each. */
export function searchColumns(
  session: Session,
): Record<"searchText" | "searchProductIds" | "searchBatches" | "searchPlaces", string> {
  const { maps, usages, followUps, photos } = session
  const points = allPoints(maps)
  const texts = [
    session.notes,
    session.technique,
    session.touchUp ? "touch-up" : "",
    ...points.flatMap(({ note, technique }) => [note, technique]),
    ...usages.map(({ batch }) => batch),
    ...followUps.map(({ text }) => text),
  ]
  const ownViews = photos.flatMap(({ view }) => (view && !VIEWS.includes(view) ? view : []))
  const places = maps.flatMap((map) =>
    map.points.flatMap((point) => placeKeyOf(map.baseOutline, point) ?? []),
  )
  return {
    searchText: fold(unique([...texts, ...ownViews]).join(" ")),
    searchProductIds: productOrder([...usages, ...points]).join(" "),
    searchBatches: usages.map(({ batch }) => bareBatch(fold(batch))).join(" "),
    searchPlaces: unique(places).map(placeToken).join(""),
  }
}

/** The places that have all these words, in any order, begun or in the plural. */
function placesNamed(words: string[]): string[] {
  if (words[0].length < 3) return []
  const fits = (part: string, word: string) => part.startsWith(word) || `${part}s` === word
  return [...PLACES.keys()].filter((key) =>
    words.every((word) => key.split(" ").some((part) => fits(part, word))),
  )
}

const YEAR = /^(19|20)\d\d$/
const pattern = (year?: string, month?: string, day?: string) =>
  [year ?? "____", month?.padStart(2, "0") ?? "__", day?.padStart(2, "0") ?? "__"].join("-")

/** "2017", "2017-03-20", or "20/3/2017", which is looked for both ways round. */
function daysInDigits(word: string): string[] {
  if (!/^\d{1,4}([-./]\d{1,4}){0,2}$/.test(word)) return []
  const parts = word.split(/\D/)
  if (YEAR.test(parts[0])) return [pattern(...parts)]
  const year = parts.pop()!
  if (!YEAR.test(year)) return []
  return unique([pattern(year, ...parts), pattern(year, ...[...parts].reverse())])
}

/** A month's name, with a year, a day or both, in any order. */
function daysNamed(words: string[], monthNames: string[][]): string[] {
  if (words.length === 1 && /^\d/.test(words[0])) return daysInDigits(words[0])
  const monthOf = (word: string) =>
    monthNames.findIndex((names) => word.length > 2 && names.some((name) => name.startsWith(word)))
  const month = words.find((word) => monthOf(word) >= 0)
  const year = words.find((word) => YEAR.test(word))
  const day = words.find((word) => /^\d\d?(st|nd|rd|th)?$/.test(word))
  if (!month || [month, year, day].filter(Boolean).length < words.length) return []
  return [pattern(year, String(monthOf(month) + 1), day?.replace(/\D/g, ""))]
}

const LONGEST_PHRASE = 3

/** Every term must be met. `monthNames` holds each month's spellings. */
export function parseSearch(search: string, monthNames: string[][]): SearchTerm[] {
  const months = monthNames.map((names) => names.map(fold))
  const words = fold(search)
    // "Batch" introduces a number, and is no part of it.
    .replace(/(^| )(batch|lot)( no| number)?[.:]? #?(?=\S*\d)/g, " ")
    .split(" ")
    .map((word) => word.replace(/(.)[,.;:]+$/, "$1"))
    .filter(Boolean)
  const terms: SearchTerm[] = []
  while (words.length) {
    for (let length = Math.min(LONGEST_PHRASE, words.length); length > 0; length--) {
      const phrase = words.slice(0, length)
      const [places, days] = [placesNamed(phrase), daysNamed(phrase, months)]
      if (length > 1 && !places.length && !days.length) continue
      terms.push({ words: words.splice(0, length), places, days })
      break
    }
  }
  return terms
}

const MOST_OFFERED = 4

/** The places that a search names, where they are few enough to offer each one's history. */
export function placesSearched(search: string): string[] {
  return parseSearch(search, []).flatMap(({ places }) =>
    places.length > MOST_OFFERED ? [] : places,
  )
}
