import { centreCrop, JPEG_QUALITY } from "app/rules/photos/photos"
import type * as Phone from "./image-codec"

// expo-image-manipulator resizes in JavaScript here, which would freeze the form.
export const decodeImage: typeof Phone.decodeImage = async (uri) => {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob())
  return {
    width: bitmap.width,
    height: bitmap.height,
    async toJpeg({ width, height }, crop = centreCrop(bitmap)) {
      const canvas = new OffscreenCanvas(width, height)
      const context = canvas.getContext("2d")!
      context.fillStyle = "white"
      context.fillRect(0, 0, width, height)
      context.imageSmoothingQuality = "high"
      context.drawImage(
        bitmap,
        crop.originX,
        crop.originY,
        crop.width,
        crop.height,
        0,
        0,
        width,
        height,
      )
      const jpeg = await canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY })
      return new Uint8Array(await jpeg.arrayBuffer())
    },
    release: () => bitmap.close(),
  }
}
