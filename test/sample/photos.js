import sharp from "sharp"
import paths from "assets/outlines/paths.json"
import { SAMPLE_PHOTO_SIZE } from "./records"

const GROUNDS = ["#DCDDE9", "#F4E0D9", "#FFEED4", "#D7CEC9", "#DDE8E2", "#E8C1B4"]

/** A few drawn portraits, which a sample's photos take in turn. */
export function drawPhotos() {
  const { width, height } = SAMPLE_PHOTO_SIZE
  const face = paths["face-front"]
    .map(
      ({ d, fill, stroke }) =>
        `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="3"/>`,
    )
    .join("")
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 600 800">${face}</svg>`
  return Promise.all(
    GROUNDS.map((background) =>
      sharp(Buffer.from(svg)).flatten({ background }).jpeg({ quality: 60 }).toBuffer(),
    ),
  )
}

export function photoIndex(fileName) {
  return parseInt(fileName.slice(0, 4), 16) % GROUNDS.length
}
