import type * as Phone from "./printer"
import { writeScratchFile } from "./scratch"

/** A browser makes no PDF by itself, so the page goes as it is, ready to print. */
export const printPage: typeof Phone.printPage = (html, name) =>
  writeScratchFile(`${name}.html`, (write) => write(new TextEncoder().encode(html)))
