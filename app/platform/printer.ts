import { File } from "expo-file-system"
import { getLocales } from "expo-localization"
import { printToFileAsync } from "expo-print"
import { Platform } from "react-native"
import { type ScratchFile, scratchPath } from "./scratch"

// In points.
const A4 = { width: 595, height: 842 }
const LETTER = { width: 612, height: 792 }
const MARGIN = 40
const USES_LETTER = ["US", "CA", "MX", "PH", "CL", "CO", "VE", "CR", "GT", "PA", "PR", "DO"]

/** Turns a self-contained page into a PDF of the region's paper size. */
export async function printPage(html: string, name: string): Promise<ScratchFile> {
  const { uri } = await printToFileAsync({
    // iOS would add the page's own margins to those below.
    html: Platform.OS === "ios" ? html.replace("</style>", "@page { margin: 0 }</style>") : html,
    ...(USES_LETTER.includes(getLocales()[0].regionCode ?? "") ? LETTER : A4),
    // Android ignores these.
    margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
    // Android would follow the phone's font size.
    textZoom: 100,
  })
  const file = scratchPath(`${name}.pdf`)
  await new File(uri).move(file)
  return { name: file.name, uri: file.uri }
}
