import { chooseFiles } from "./file-input.web"
import type * as Phone from "./photo-picker"

async function readExif(file: File): ReturnType<Phone.PickedImage["readExif"]> {
  const { load } = await import("exifreader")
  const { exif } = load(await file.arrayBuffer(), { expanded: true })
  return {
    DateTimeOriginal: exif?.DateTimeOriginal?.description,
    OffsetTimeOriginal: exif?.OffsetTimeOriginal?.description,
  }
}

function pickedImage(file: File): Phone.PickedImage {
  const uri = URL.createObjectURL(file)
  return {
    uri,
    name: file.name,
    bytes: file.size,
    readExif: () => readExif(file),
    discard: () => URL.revokeObjectURL(uri),
  }
}

export const pickImages: typeof Phone.pickImages = async (source) => {
  const camera = source === "camera"
  if (camera && (await navigator.permissions.query({ name: "camera" })).state === "denied") {
    return "denied"
  }
  const files = await chooseFiles({ accept: "image/*", multiple: !camera }, { camera })
  return files.map(pickedImage)
}

export const takeStrandedImages: typeof Phone.takeStrandedImages = async () => []
