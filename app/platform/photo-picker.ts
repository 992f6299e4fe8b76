import { Directory, File, Paths } from "expo-file-system"
import * as Picker from "expo-image-picker"
import { duringOwnPrompt } from "./own-prompts"

export type PhotoSource = "library" | "camera"

export interface PickedImage {
  uri: string
  name: string
  bytes: number
  readExif(): Promise<Record<string, unknown> | null | undefined>
  /** Removes the picker's copy, which still holds the original's metadata. */
  discard(): void
}

const OPTIONS: Picker.ImagePickerOptions = { mediaTypes: ["images"], exif: true, quality: 1 }

function pickedImage(
  asset: Pick<Picker.ImagePickerAsset, "uri" | "fileName" | "fileSize" | "exif">,
): PickedImage {
  const file = new File(asset.uri)
  return {
    uri: asset.uri,
    name: asset.fileName ?? file.name,
    bytes: asset.fileSize ?? file.size,
    readExif: async () => asset.exif,
    discard() {
      if (file.exists) file.delete()
    },
  }
}

async function launch(source: PhotoSource, room: number) {
  if (source === "library") {
    const several = { allowsMultipleSelection: true, orderedSelection: true, selectionLimit: room }
    return Picker.launchImageLibraryAsync({ ...OPTIONS, ...several })
  }
  const { granted } = await Picker.requestCameraPermissionsAsync()
  return granted ? Picker.launchCameraAsync(OPTIONS) : "denied"
}

/** `room` must be at least 1: to the system's picker, 0 means no limit. */
export async function pickImages(
  source: PhotoSource,
  room: number,
): Promise<PickedImage[] | "denied"> {
  try {
    const result = await duringOwnPrompt(() => launch(source, room))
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
