import sharp from "sharp"

/** A real image of one colour, with a black square in its top-left corner. */
export function makeImage({
  width = 600,
  height = 800,
  colour = "#d03020",
  format = "jpeg",
  exif,
  xmp,
  orientation,
} = {}) {
  const side = Math.ceil(Math.min(width, height) / 4)
  const corner = { create: { width: side, height: side, channels: 3, background: "#000" } }
  const image = sharp({ create: { width, height, channels: 3, background: colour } }).composite([
    { input: corner, left: 0, top: 0 },
  ])
  if (orientation) image.withMetadata({ orientation })
  if (xmp) image.withXmp(xmp)
  if (exif) image.withExifMerge(exif)
  return image.toFormat(format).toBuffer()
}

export const TAKEN_WITH_GPS = {
  IFD0: { Make: "TestCam" },
  IFD2: { DateTimeOriginal: "2022:08:14 14:12:31", OffsetTimeOriginal: "+03:00" },
  IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" },
}

/** The image's size and metadata, and its colour at any fraction of it. */
export async function inspectImage(bytes) {
  const image = sharp(Buffer.from(bytes))
  const { width, height, format, exif, xmp, iptc, orientation } = await image.metadata()
  const { data, info } = await image.removeAlpha().raw().toBuffer({ resolveWithObject: true })
  const at = (x, y) => {
    const start = (Math.floor(y * height) * width + Math.floor(x * width)) * info.channels
    return [...data.subarray(start, start + 3)]
  }
  return { width, height, format, hasMetadata: !!(exif || xmp || iptc || orientation), at }
}

export function colourName([red, green, blue]) {
  if (red + green + blue < 120) return "black"
  if (Math.min(red, green, blue) > 235) return "white"
  return red > 150 && blue < 90 ? "red" : blue > 150 && red < 90 ? "blue" : "other"
}
