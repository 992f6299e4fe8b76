import { FONT_FILES } from "app/theme/font-files"
import type * as Phone from "./fonts"

// As rules in a style sheet: a shared image is laid out in a copy of the page, which would lack
// faces that were added by script, and so space its words for another font.
export const loadFonts: typeof Phone.loadFonts = async () => {
  // Naming the icons' font runs their library, and SQLite's worker should start before that.
  await new Promise((next) => setTimeout(next))
  const rules = Object.entries(FONT_FILES).map(
    ([family, url]) => `@font-face { font-family: "${family}"; src: url("${url}") }`,
  )
  document.head.append(
    Object.assign(document.createElement("style"), { textContent: rules.join("") }),
  )
  return Promise.all(
    Object.keys(FONT_FILES).map((family) => document.fonts.load(`1em "${family}"`)),
  )
}
