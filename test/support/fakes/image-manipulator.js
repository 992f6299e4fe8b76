import { randomUUID } from "node:crypto"
import { mkdirSync } from "node:fs"
import { join } from "node:path"
import sharp from "sharp"
import { phone } from "test/support/phone"

export const SaveFormat = { JPEG: "jpeg" }

/** Images and contexts that have not been released. */
export const unreleased = new Set()

function tracked(object) {
  unreleased.add(object)
  return Object.assign(object, { release: () => unreleased.delete(object) })
}

/** expo-image-manipulator on a real codec: upright on load, pixels only on save. */
export const ImageManipulator = {
  manipulate(source) {
    const image = source.pixels ? source.pixels() : sharp(source.replace("file://", "")).rotate()
    return tracked({
      resize(size) {
        image.resize({ ...size, fit: "fill" })
        return this
      },
      async renderAsync() {
        const { data, info } = await image.raw().toBuffer({ resolveWithObject: true })
        const { width, height, channels } = info
        const pixels = () => sharp(data, { raw: { width, height, channels } })
        async function saveAsync({ format, compress }) {
          phone.operate("file save image")
          const folder = join(phone.root, "cache/ImageManipulator")
          mkdirSync(folder, { recursive: true })
          const path = join(folder, `${randomUUID()}.jpg`)
          await pixels()
            .toFormat(format, { quality: compress * 100 })
            .toFile(path)
          return { uri: `file://${path}`, width, height }
        }
        return tracked({ width, height, pixels, saveAsync })
      },
    })
  },
}
