import { unique } from "app/rules/collections"
import { searchForm } from "app/rules/text"

/** One piece of a written date. A month's `spellings` are twelve, and January's comes first. */
export interface DatePart {
  type: string
  spellings: string[]
}

/** How the phone's locale writes a date, in each of the app's styles. */
export type DateShape = DatePart[]

type Field = "year" | "month" | "day"
/** A pattern, and the field that it reads. */
type Piece = [pattern: string, field?: Field, months?: string[]]

const ENGLISH_MONTHS =
  "january february march april may june july august september october november december"
const ENGLISH_WEEKDAYS = "monday tuesday wednesday thursday friday saturday sunday"

const escaped = (text: string) => text.replace(/[.*+?^${}()|[\]\\]/g, "\\$&")
const loosely = (text: string) =>
  escaped(searchForm(text))
    .replace(/\\\.|[,،]/g, "$&?")
    .replace(/ /g, " ?")

/** A name, or three or more of its first letters. */
function begun(name: string): string {
  const lengths = Array.from({ length: name.length - 2 }, (_, cut) => name.length - cut)
  return lengths.map((length) => name.slice(0, length)).join("|")
}

const monthPiece = (months: string[]): Piece => [[...months].reverse().join("|"), "month", months]

const YEAR: Piece = ["(?:19|20)\\d\\d", "year"]
const ANY_YEAR: Piece = ["(?:19|20)?\\d\\d", "year"]
const MONTH: Piece = ["1[0-2]|0?[1-9]", "month"]
const DAY: Piece = ["[12]\\d|3[01]|0?[1-9]", "day"]
const MARK: Piece = ["[-./]"]
const GAP: Piece = ["[-., ]+"]
const NAMED = monthPiece(ENGLISH_MONTHS.split(" ").map(begun))
const WEEKDAY: Piece = [`(?:(?:${ENGLISH_WEEKDAYS.split(" ").map(begun).join("|")})[., ]+)?`]
const ORDINAL: Piece[] = [["(?:the )?"], DAY, ["(?:st|nd|rd|th)?"]]

/** What people type whatever their locale. Digits are looked for both ways round. */
const TYPED: Piece[][] = [
  ...[
    [WEEKDAY, ...ORDINAL, GAP, ["(?:of )?"] as Piece, NAMED],
    [WEEKDAY, NAMED, GAP, ...ORDINAL],
    [NAMED],
  ].flatMap((date) => [date, [...date, GAP, YEAR], [YEAR, GAP, ...date]]),
  ...[
    [DAY, MONTH],
    [MONTH, DAY],
  ].flatMap(([first, second]): Piece[][] => [
    [first, MARK, second, MARK, ANY_YEAR],
    [first, ["/"], second],
  ]),
  [YEAR],
  [YEAR, MARK, MONTH],
  [YEAR, MARK, MONTH, MARK, DAY],
  [MONTH, MARK, YEAR],
]

function piecesOf(shape: DateShape): Piece[] {
  return shape.map(({ type, spellings }): Piece => {
    if (type === "year" || type === "day") return type === "year" ? YEAR : DAY
    if (type === "month") return monthPiece(spellings.map(loosely))
    // Something must stand between two numbers, or "86" would be the 8th of June.
    return [
      `${type === "literal" ? "(?!\\d)" : ""} ?(?:${unique(spellings).map(loosely).join("|")}) ?`,
    ]
  })
}

export interface DateFound {
  length: number
  /** Days in which _ stands for any digit: "2017-03-__". */
  days: string[]
}

/** Finds the longest date that a text, in its search form, starts with. */
export type DateReader = (text: string) => DateFound | null

export function dateReader(shapes: DateShape[]): DateReader {
  const readers = [...TYPED, ...shapes.map(piecesOf)].map((pieces) => {
    const source = pieces.map(([pattern, field]) => (field ? `(${pattern})` : pattern)).join("")
    return {
      pattern: new RegExp(`^${source}(?=[,.;:]*(?: |$))`),
      fields: pieces.filter(([, field]) => field),
    }
  })
  return (text) => {
    const found = readers.flatMap(({ pattern, fields }) => {
      const [whole, ...values] = pattern.exec(text) ?? []
      return whole
        ? { length: whole.trimEnd().replace(/[,.]+$/, "").length, day: dayPattern(fields, values) }
        : []
    })
    const length = Math.max(...found.map((date) => date.length))
    const days = unique(found.filter((date) => date.length === length).map(({ day }) => day))
    return days.length ? { length, days } : null
  }
}

function dayPattern(fields: Piece[], values: string[]): string {
  const date = { year: "", month: "__", day: "__" }
  fields.forEach(([, field, months], index) => {
    const isIt = (month: string) => new RegExp(`^(?:${month})$`).test(values[index])
    date[field!] = (months ? String(months.findIndex(isIt) + 1) : values[index]).padStart(2, "0")
  })
  return `${date.year.padStart(4, "_")}-${date.month}-${date.day}`
}
