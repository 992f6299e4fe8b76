import { FONT_FILES } from "app/theme/font-files"
import type * as Phone from "./fonts"

export const loadFonts: typeof Phone.loadFonts = () =>
  Promise.all(
    Object.entries(FONT_FILES).map(([family, url]) => {
      const face = new FontFace(family, `url("${url}")`)
      document.fonts.add(face)
      return face.load()
    }),
  )
