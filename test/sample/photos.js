import sharp from "sharp"
import paths from "assets/outlines/paths.json"
import { photoFileNames } from "app/rules/photos/photos"
import { SAMPLE_PHOTO_SIZE, SAMPLE_VIEWS } from "./records"

const GROUNDS = { before: "#DCDDE9", after: "#D7CEC9" }
const VIEWS = Object.keys(SAMPLE_VIEWS)

function drawPortrait(outline, background) {
  const { width, height } = SAMPLE_PHOTO_SIZE
  const face = paths[outline]
    .map(
      ({ d, fill, stroke }) =>
        `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="3"/>`,
    )
    .join("")
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 600 800">${face}</svg>`
  return sharp(Buffer.from(svg)).flatten({ background }).jpeg({ quality: 60 }).toBuffer()
}

/** A drawn portrait for each view, before and after. */
export function drawPhotos() {
  return Promise.all(
    Object.values(SAMPLE_VIEWS).flatMap((outline) =>
      Object.values(GROUNDS).map((ground) => drawPortrait(outline, ground)),
    ),
  )
}

/** Each file of these sessions' photos, with its place among the portraits. */
export function photoFilesOf(sessions) {
  return sessions
    .flatMap((session) => session.photos)
    .flatMap((photo) => {
      const index = 2 * Math.max(0, VIEWS.indexOf(photo.view)) + Number(photo.tag === "after")
      return photoFileNames(photo).map((name) => [name, index])
    })
}
