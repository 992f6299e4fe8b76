import { t } from "app/i18n/i18n"
import { type Markup, markup } from "./markup"

type ColumnName =
  | "number"
  | "date"
  | "treatment"
  | "used"
  | "place"
  | "product"
  | "brand"
  | "batch"
  | "amount"
  | "technique"

type Cell = string | number | null | undefined

/** `aside` is long text, which takes the table's width beneath its row. */
type TableRow<Column extends ColumnName> = Partial<Record<Column, Cell>> & {
  look?: "here" | "later" | false
  aside?: string | false
}

/** No name or batch number is this long, and only such a word may break, so as to fit the page. */
const ENDLESS_WORD = /(\S{31,})/

/** The user's text, in its own direction. */
export function own(text: Cell): Markup {
  const parts = String(text).split(ENDLESS_WORD)
  return markup`<bdi>${parts.map((part, index) => (index % 2 ? markup`<span class="endless">${part}</span>` : unbroken(part)))}</bdi>`
}

/** A line would otherwise end at the hyphen of a batch number. */
function unbroken(text: string): Markup {
  const parts = text.split(/(\w+(?:[-/]\w+)+)/)
  return markup`${parts.map((part, index) => (index % 2 ? markup`<span class="whole">${part}</span>` : part))}`
}

const NARROW_COLUMNS = ["number", "date", "amount"]

/** Columns that no row fills are left out. */
export function recordTable<Column extends ColumnName>(
  columns: Column[],
  rows: TableRow<Column>[],
): Markup {
  const filled = columns.filter((column) => rows.some((row) => row[column]))
  const cell = (column: Column, row: TableRow<Column>) =>
    markup`<td class="${NARROW_COLUMNS.includes(column) && "tight"}">${own(row[column] || "–")}</td>`
  return markup`<table class="facts"><thead><tr>${filled.map((column) => markup`<th>${t(`record.column.${column}`)}</th>`)}</tr></thead>
${rows.map(
  (row) =>
    markup`<tbody class="${row.look}"><tr>${filled.map((column) => cell(column, row))}</tr>${
      !!row.aside &&
      markup`<tr class="aside"><td></td><td colspan="${filled.length - 1}">${own(row.aside)}</td></tr>`
    }</tbody>\n`,
)}</table>`
}
