import { requireOptionalNativeModule } from "expo"
import { File } from "expo-file-system"
import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator"
import { Platform } from "react-native"
import { isWholeJpeg } from "app/rules/photos/jpeg"
import { type Crop, JPEG_QUALITY, type Size } from "app/rules/photos/photos"
import { fullDisk } from "app/rules/problem"

export interface DecodedImage extends Size {
  /** Pixels only: nothing of the source's metadata. */
  toJpeg(size: Size, crop?: Crop): Promise<Uint8Array<ArrayBuffer>>
  release(): void
}

type Context = ReturnType<typeof ImageManipulator.manipulate>

async function render(
  source: string | ImageRef,
  edit: (context: Context) => void,
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source)
  try {
    edit(context)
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

/** modules/white-ground. Android's encoder turns what is transparent black. */
interface WhiteGround {
  replaceWithJpeg(pngUri: string, quality: number): Promise<void>
}

async function encode(image: ImageRef, mayBeClear: boolean): Promise<Uint8Array<ArrayBuffer>> {
  const ground = mayBeClear ? requireOptionalNativeModule<WhiteGround>("WhiteGround") : null
  const format = ground ? SaveFormat.PNG : SaveFormat.JPEG
  const file = new File((await image.saveAsync({ format, compress: JPEG_QUALITY })).uri)
  try {
    await ground?.replaceWithJpeg(file.uri, JPEG_QUALITY * 100)
    const bytes = await file.bytes()
    // Android reports success when the disk fills halfway.
    if (!isWholeJpeg(bytes)) throw fullDisk()
    return bytes
  } finally {
    file.delete()
  }
}

/** Decodes at full size and upright, then turns it clockwise. Rejects what is not an image. */
export async function decodeImage(uri: string, degrees = 0): Promise<DecodedImage> {
  const original = await render(uri, (context) => degrees && context.rotate(degrees))
  return {
    width: original.width,
    height: original.height,
    async toJpeg(size, crop) {
      const image = await render(original, (context) => {
        if (crop) context.crop(crop)
        for (const step of halvings(crop ?? original, size)) context.resize(step)
      })
      try {
        return await encode(image, /\.(png|webp|gif|avif)$/i.test(uri))
      } finally {
        image.release()
      }
    },
    release: () => original.release(),
  }
}
