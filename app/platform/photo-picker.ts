import { Directory, File, Paths } from "expo-file-system"
import * as Picker from "expo-image-picker"
import { Platform } from "react-native"
import { dayOf } from "app/rules/days"
import { timeInStamp } from "app/rules/photos/photo-dates"
import type { PickedImage } from "app/rules/photos/photos"
import { showSystemPrompt } from "./system-prompts"

export type PhotoSource = "library" | "camera"

const OPTIONS: Picker.ImagePickerOptions = { mediaTypes: ["images"], exif: true, quality: 1 }

function pickedImage(
  asset: Pick<Picker.ImagePickerAsset, "uri" | "fileName" | "fileSize" | "exif">,
): PickedImage {
  // The rest, its GPS among it, must not reach the database.
  const { DateTimeOriginal, OffsetTimeOriginal = "" } = asset.exif ?? {}
  return {
    uri: asset.uri,
    name: asset.fileName ?? null,
    bytes: asset.fileSize ?? new File(asset.uri).size,
    taken: timeInStamp(DateTimeOriginal + OffsetTimeOriginal, dayOf(Date.now())),
  }
}

export function readImageBytes({ uri }: PickedImage): Promise<Uint8Array> {
  return new File(uri).bytes()
}

/** Lets an image outlast this run. A picker's copy does so by itself. */
export function preserveImage(_image: PickedImage): void {}

/** An image that was picked in an earlier run. Null once it can no longer be read. */
export async function reviveImage(image: PickedImage): Promise<PickedImage | null> {
  return new File(image.uri).exists ? image : null
}

/** Removes the picker's copy, which still holds the original's metadata. */
export function discardImage({ uri }: PickedImage): void {
  const file = new File(uri)
  if (file.exists) file.delete()
}

export async function askForCamera(): Promise<boolean> {
  // Asking pauses an Android app even when it has the permission, which flashes the cover.
  if ((await Picker.getCameraPermissionsAsync()).granted) return true
  return (await showSystemPrompt(Picker.requestCameraPermissionsAsync)).granted
}

async function launch(source: PhotoSource, room: number) {
  if (source === "library") {
    // Android's picker throws on a higher limit.
    const selectionLimit = Platform.OS === "android" ? Math.min(room, 100) : room
    const several = { allowsMultipleSelection: true, orderedSelection: true, selectionLimit }
    return showSystemPrompt(() => Picker.launchImageLibraryAsync({ ...OPTIONS, ...several }))
  }
  if (!(await askForCamera())) return "denied"
  return showSystemPrompt(() => Picker.launchCameraAsync(OPTIONS))
}

/** `room` must be at least 1: to the system's picker, 0 means no limit. */
export async function pickImages(
  source: PhotoSource,
  room: number,
): Promise<PickedImage[] | "denied"> {
  try {
    const result = await launch(source, room)
    return result === "denied" ? result : (result.assets ?? []).map(pickedImage)
  } catch (error) {
    if (/PERMISSION/.test((error as { code?: string }).code ?? "")) return "denied"
    throw error
  }
}

/** What the picker delivered to an app that was closed before it could take it in. */
export async function takeStrandedImages(): Promise<PickedImage[]> {
  const result = await Picker.getPendingResultAsync()
  if (result && "canceled" in result) return (result.assets ?? []).map(pickedImage)
  // A killed process gets no result, but the files are there. A cancelled shot's file is empty.
  const copies = new Directory(Paths.cache, "ImagePicker")
  return copies.exists
    ? copies
        .list()
        .filter((file) => file.size)
        .map(({ uri }) => pickedImage({ uri }))
    : []
}
