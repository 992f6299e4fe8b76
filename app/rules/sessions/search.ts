import { unique } from "app/rules/collections"
import { areasOn } from "app/rules/map/areas"
import { allPoints, productOrder } from "app/rules/map/map-totals"
import { OUTLINES } from "app/rules/map/outlines"
import { PLACES, placesOf } from "app/rules/map/places"
import { type Session, VIEWS } from "app/rules/records"
import { searchForm, tidy } from "app/rules/text"
import type { DateReader } from "./search-dates"

/** Met by one of its texts, places or days. */
export interface SearchTerm {
  /** In the form of `searchable`. */
  texts: string[]
  /** Places' keys. */
  places: string[]
  /** Days in which _ stands for any digit: "2017-03-__". */
  days: string[]
}

/** A batch number without its punctuation. */
export function bareBatch(folded: string): string {
  return folded.replace(/[^\p{L}\p{N}]/gu, "")
}

/** A decimal mark and a per cent sign mean something: neither 1.5 nor 15% is 15. */
const PUNCTUATION = /(\d)[.,](?=\d)|(?!%)\p{P}/gu

function unpunctuated(folded: string, filler: "" | " "): string {
  return tidy(folded.replace(PUNCTUATION, (_, digit) => (digit ? `${digit}.` : filler)))
}

/** "Touch-up" is "touchup" and "touch up". Punctuation alone is looked for as it is. */
function spellingsOf(folded: string): string[] {
  const joined = unpunctuated(folded, "")
  return joined ? unique([joined, unpunctuated(folded, " ")]) : [folded]
}

/** Texts in every form that a term may ask for, a line each, so that no phrase spans two. */
export function searchable(texts: string[]): string {
  const folded = unique(texts).filter(Boolean).map(searchForm)
  return folded
    .flatMap((text) => [...spellingsOf(text), unique(text.match(/\p{P}+/gu) ?? []).join(" ")])
    .filter(Boolean)
    .join("\n")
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
    session.touchUpOf ? "touch-up" : "",
    ...points.flatMap(({ note, technique }) => [note, technique]),
    ...usages.map(({ batch }) => batch),
    ...followUps.map(({ text }) => text),
  ]
  const ownViews = photos.flatMap(({ view }) => (view && !VIEWS.includes(view) ? view : []))
  const places = [
    ...maps.flatMap((map) => map.points.flatMap((point) => placesOf(map.baseOutline, point))),
    ...followUps.flatMap(({ spot }) => (spot ? placesOf(spot.outline, spot) : [])),
  ]
  return {
    searchText: searchable([...texts, ...ownViews]),
    searchProductIds: productOrder([...usages, ...points]).join(" "),
    searchBatches: usages.map(({ batch }) => bareBatch(searchForm(batch))).join(" "),
    searchPlaces: unique(places).map(placeToken).join(""),
  }
}

/** The places that have all these words, in any order, begun or in the plural. */
function placesNamed(phrase: string): string[] {
  const words = unpunctuated(phrase, " ").split(" ")
  if (words[0].length < 3) return []
  const fits = (part: string, word: string) => part.startsWith(word) || `${part}s` === word
  const isNamed = (key: string) =>
    words.every((word) => key.split(" ").some((part) => fits(part, word)))
  const places = [...PLACES.keys()].filter(isNamed)
  // A few areas, such as the jawline, have a name that no place has.
  return places.length
    ? places
    : unique(OUTLINES.flatMap(areasOn).flatMap((area) => (isNamed(area.key) ? area.places : [])))
}

function termOf(phrase: string, days: string[] = []): SearchTerm {
  const places = placesNamed(phrase)
  // "Cheek, left" also finds a note that says "left cheek".
  const names = phrase.includes(" ") ? places : []
  return { texts: unique([...spellingsOf(phrase), ...names]), places, days }
}

/** "Batch" introduces a number, and is no part of it. */
const BATCH_WORD = /^(batch|lot)( no| number)?[.:# ]+(?=[^.:# ])/
const LONGEST_PLACE = 3

/** The term that a text starts with, and how much of the text it takes. */
function firstTerm(text: string, readDate: DateReader): [SearchTerm, number] {
  const [quoted, ...inside] = /^(?:"([^"]*)"?|'(.+?)'(?= |$))/.exec(text) ?? []
  if (quoted) {
    const phrase = inside.join("").trim().replace(BATCH_WORD, "")
    const date = readDate(phrase)
    const isDate = date && !unpunctuated(phrase.slice(date.length), "")
    return [termOf(phrase, isDate ? date.days : []), quoted.length]
  }
  const date = readDate(text)
  if (date) return [termOf(text.slice(0, date.length), date.days), date.length]
  const words = text.split(" ", LONGEST_PLACE)
  while (words.length > 1 && !placesNamed(words.join(" ")).length) words.pop()
  return [termOf(words.join(" ")), words.join(" ").length]
}

/** Every term must be met. */
export function parseSearch(search: string, readDate: DateReader): SearchTerm[] {
  const terms: SearchTerm[] = []
  for (let rest = searchForm(search); rest;) {
    rest = rest.replace(BATCH_WORD, "")
    const [term, length] = firstTerm(rest, readDate)
    terms.push(term)
    rest = rest.slice(length).trim()
  }
  // Beside words, stray punctuation asks for nothing.
  const worded = terms.filter(({ texts }) => unpunctuated(texts[0], ""))
  return worded.length ? worded : terms
}

const MOST_OFFERED = 4

/** The places that a search names, where they are few enough to offer each one's history. */
export function placesSearched(search: string): string[] {
  return parseSearch(search, () => null).flatMap(({ places }) =>
    places.length > MOST_OFFERED ? [] : places,
  )
}
