import { File } from "expo-file-system"
import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator"
import { Platform } from "react-native"
import { type Crop, JPEG_QUALITY, type Size } from "app/rules/photos"

export interface DecodedImage extends Size {
  /** Pixels only: nothing of the source's metadata. */
  toJpeg(size: Size, crop?: Crop): Promise<Uint8Array<ArrayBuffer>>
  release(): void
}

async function render(source: string | ImageRef, size?: Size, crop?: Crop): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source)
  try {
    if (crop) context.crop(crop)
    if (size) for (const step of halvings(crop ?? (source as ImageRef), size)) context.resize(step)
    return await context.renderAsync()
  } finally {
    context.release()
  }
}

/** Android resizes in one bilinear step, which turns grainy when it more than halves a picture. */
function halvings(from: Size, to: Size): Size[] {
  const half = { width: Math.ceil(from.width / 2), height: Math.ceil(from.height / 2) }
  return Platform.OS === "android" && half.width > to.width ? [half, ...halvings(half, to)] : [to]
}

/** Decodes at full size and upright. Rejects what is not an image. */
export async function decodeImage(uri: string): Promise<DecodedImage> {
  const original = await render(uri)
  return {
    width: original.width,
    height: original.height,
    async toJpeg(size, crop) {
      const image = await render(original, size, crop)
      try {
        const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
        const file = new File(saved.uri)
        return await file.bytes().finally(() => file.delete())
      } finally {
        image.release()
      }
    },
    release: () => original.release(),
  }
}
