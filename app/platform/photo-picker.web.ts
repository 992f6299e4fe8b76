import { chooseFiles } from "./file-input.web"
import type * as Phone from "./photo-picker"

export const readExif: typeof Phone.readExif = async ({ uri }) => {
  const { load } = await import("exifreader")
  const { exif } = load(await (await fetch(uri)).arrayBuffer(), { expanded: true })
  return {
    DateTimeOriginal: exif?.DateTimeOriginal?.description,
    OffsetTimeOriginal: exif?.OffsetTimeOriginal?.description,
  }
}

/** A chosen file's address ends with its page. */
export const imageSurvives: typeof Phone.imageSurvives = () => false
export const discardImage: typeof Phone.discardImage = ({ uri }) => URL.revokeObjectURL(uri)

/** The browser asks by itself, when the camera opens. */
export const askForCamera: typeof Phone.askForCamera = async () =>
  (await navigator.permissions.query({ name: "camera" })).state !== "denied"

export const pickImages: typeof Phone.pickImages = async (source) => {
  const camera = source === "camera"
  if (camera && !(await askForCamera())) return "denied"
  const files = await chooseFiles({ accept: "image/*", multiple: !camera }, { camera })
  return files.map((file) => ({
    uri: URL.createObjectURL(file),
    name: file.name,
    bytes: file.size,
  }))
}

export const takeStrandedImages: typeof Phone.takeStrandedImages = async () => []
