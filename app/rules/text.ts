import { LIMITS } from "./limits"
import type { Problem } from "./problem"

export function tidy(text: string): string {
  return text.trim().replace(/\s+/g, " ")
}

/** Equal for names that differ only in case, spacing or Unicode form. */
export function nameKey(name: string): string {
  return tidy(name.normalize("NFKC").toLowerCase().toUpperCase().toLowerCase().normalize("NFKC"))
}

/** Another active record of that name. */
export function findNamesake<Item extends { id: string; name: string; archived: boolean }>(
  name: string,
  ownId: string | undefined,
  items: Item[],
): Item | undefined {
  const key = nameKey(name)
  return items.find((item) => !item.archived && item.id !== ownId && nameKey(item.name) === key)
}

// Letters and marks that Unicode does not decompose, and the quotes that phones type.
const PLAIN: Record<string, string> = {
  ø: "o",
  ł: "l",
  đ: "d",
  æ: "ae",
  œ: "oe",
  ς: "σ",
  "‘": "'",
  "’": "'",
  "“": '"',
  "”": '"',
  "„": '"',
  "«": '"',
  "»": '"',
}
const UNPLAIN = new RegExp(`[${Object.keys(PLAIN).join("")}]`, "g")

/** Equal for texts that differ only in case or accents. Stored with sessions, for search. */
export function fold(text: string): string {
  return nameKey(text)
    .normalize("NFD")
    .replace(/[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g, "")
    .replace(UNPLAIN, (letter) => PLAIN[letter])
    .normalize("NFC")
}

// The zero of each script that phone keypads type: Arabic, Persian, Indic scripts, Thai, Burmese.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0x1040]

export function inLatinDigits(text: string): string {
  return text.replace(/[\u0660-\u1049]/g, (character) => {
    const code = character.charCodeAt(0)
    const zero = ZEROS.find((start) => code >= start && code <= start + 9)
    return zero ? String(code - zero) : character
  })
}

/** Folded, with plain digits and none of the marks that steer a text's direction. */
export function searchForm(text: string): string {
  return inLatinDigits(fold(text.replace(/[\u061c\u200e\u200f\u2066-\u2069]/g, "")))
}

export function checkLength(text: string, limit: number): Problem | undefined {
  const length = [...text].length
  return length > limit ? { code: "tooLong", values: { limit, length } } : undefined
}

export function checkName(name: string): Problem | undefined {
  return tidy(name) ? checkLength(tidy(name), LIMITS.name) : { code: "required" }
}
