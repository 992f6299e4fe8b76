import { File } from "expo-file-system"
import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator"
import { JPEG_QUALITY, type Size } from "app/rules/photos"

export interface DecodedImage extends Size {
  /** Pixels only: nothing of the source's metadata. */
  toJpeg(size: Size): Promise<Uint8Array<ArrayBuffer>>
  release(): void
}

async function render(source: string | ImageRef, size?: Size): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source)
  try {
    return await (size ? context.resize(size) : context).renderAsync()
  } finally {
    context.release()
  }
}

/** Decodes at full size and upright. Rejects what is not an image. */
export async function decodeImage(uri: string): Promise<DecodedImage> {
  const original = await render(uri)
  return {
    width: original.width,
    height: original.height,
    async toJpeg(size) {
      const image = await render(original, size)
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
