import type { PickedImage } from "app/rules/photos/photos"
import { createQueue } from "app/utils/queue"
import { ifPresent, privateFolder } from "./diary-home.web"
import { chooseFiles } from "./file-input.web"
import type * as Phone from "./photo-picker"
import { copyNameOf, PICKED } from "./scratch.web"

const blobOf = async ({ uri }: PickedImage) => (await fetch(uri)).blob()
const oneAtATime = createQueue()

export const readImageBytes: typeof Phone.readImageBytes = async (image) =>
  new Uint8Array(await (await blobOf(image)).arrayBuffer())

/** A chosen file's address ends with its page. Without this copy, only a rescue is lost. */
export const preserveImage: typeof Phone.preserveImage = (image) =>
  void oneAtATime(async () => {
    const blob = await blobOf(image)
    const copy = await (
      await privateFolder(PICKED)
    ).getFileHandle(copyNameOf(image.uri), { create: true })
    await blob.stream().pipeTo(await copy.createWritable())
  }).catch(() => undefined)

export const reviveImage: typeof Phone.reviveImage = (image) =>
  oneAtATime(async () => {
    const name = copyNameOf(image.uri)
    const file = await (
      await ifPresent((await privateFolder(PICKED)).getFileHandle(name))
    )?.getFile()
    return file?.size ? { ...image, uri: `${URL.createObjectURL(file)}#/${name}` } : null
  })

export const discardImage: typeof Phone.discardImage = ({ uri }) => {
  URL.revokeObjectURL(uri.split("#")[0])
  oneAtATime(async () => (await privateFolder(PICKED)).removeEntry(copyNameOf(uri))).catch(
    () => undefined,
  )
}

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
