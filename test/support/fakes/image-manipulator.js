import { randomUUID } from "node:crypto"
import { mkdirSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { Platform } from "react-native"
import sharp from "sharp"
import { phone } from "test/support/phone"

export const SaveFormat = { JPEG: "jpeg", PNG: "png" }

/** Images and contexts that have not been released. */
export const unreleased = new Set()

/** What the app has asked of the library, in order. */
export const requests = []

function tracked(object) {
  unreleased.add(object)
  return Object.assign(object, { release: () => unreleased.delete(object) })
}

/** expo-image-manipulator on a real codec: upright on load, pixels only on save. */
export const ImageManipulator = {
  manipulate(source) {
    const steps = []
    if (!source.pixels) requests.push("load")
    const edit = (request, step) => (requests.push(request), steps.push(step))
    return tracked({
      crop({ originX: left, originY: top, width, height }) {
        edit(`crop ${width}×${height}`, (image) => image.extract({ left, top, width, height }))
        return this
      },
      rotate(degrees) {
        edit(`rotate ${degrees}`, (image) => image.rotate(degrees))
        return this
      },
      resize(size) {
        edit(`resize ${size.width}×${size.height}`, (image) =>
          image.resize({ ...size, fit: "fill" }),
        )
        return this
      },
      async renderAsync() {
        const raw = (image) => image.raw().toBuffer({ resolveWithObject: true })
        let { data, info } = await raw(
          source.pixels ? source.pixels() : sharp(source.replace("file://", "")).rotate(),
        )
        for (const step of steps) ({ data, info } = await raw(step(sharp(data, { raw: info }))))
        const { width, height, channels } = info
        const pixels = () => sharp(data, { raw: { width, height, channels } })
        async function saveAsync({ format, compress }) {
          requests.push(`save ${format} ${compress}`)
          phone.operate("file save image")
          const folder = join(phone.root, "cache/ImageManipulator")
          mkdirSync(folder, { recursive: true })
          const path = join(folder, `${randomUUID()}.jpg`)
          const ground = { background: Platform.OS === "android" ? "#000" : "#fff" }
          const encoder =
            format === "png"
              ? pixels().png()
              : pixels()
                  .flatten(ground)
                  .jpeg({ quality: compress * 100 })
          writeFileSync(
            path,
            (await encoder.toBuffer()).subarray(0, phone.cutsImages ? -20 : undefined),
          )
          return { uri: `file://${path}`, width, height }
        }
        return tracked({ width, height, pixels, saveAsync })
      },
    })
  },
}
