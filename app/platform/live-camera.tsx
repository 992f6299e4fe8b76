import { CameraView } from "expo-camera"
import { type ReactElement, type Ref, useImperativeHandle, useRef } from "react"
import { Dimensions, Platform } from "react-native"
import { Refusal } from "app/rules/problem"
import type { PickedImage, Size } from "app/rules/photos"
import { discardImage } from "./photo-picker"

export interface Shutter {
  /** The picture as others would see it: never mirrored, and at least what the preview shows. */
  shoot(): Promise<PickedImage>
}

export interface LiveCameraProps {
  /** The front camera's preview is mirrored. */
  facing: "front" | "back"
  /** The picture fills it, and is cut off equally on both sides. */
  frame: Size
  onReady(): void
  onFailure(cause: "denied" | "missing"): void
  ref: Ref<Shutter>
}

export function LiveCamera({
  facing,
  frame,
  onReady,
  onFailure,
  ref,
}: LiveCameraProps): ReactElement {
  const camera = useRef<CameraView>(null)
  useImperativeHandle(ref, () => ({
    async shoot() {
      const { uri, width, height } = await camera.current!.takePictureAsync({ quality: 1 })
      const image = { uri, name: null, bytes: 0 }
      // Both systems turn a shot with the phone, while this app's preview stays upright.
      // iOS cuts it to the preview's shape, and Android gives the whole sensor.
      const upright = Platform.OS === "ios" ? frame : Dimensions.get("window")
      const wide = upright.width > upright.height
      const isTurned = Math.abs(width - height) > 2 && width > height !== wide
      if (!isTurned || (Platform.OS === "ios" && Platform.isPad)) return image
      discardImage(image)
      throw new Refusal({ code: "cameraTurned" })
    },
  }))
  return (
    <CameraView
      // iOS says "ready" once for each view. On Android, a view that goes would unbind its successor.
      key={Platform.OS === "ios" ? facing : undefined}
      ref={camera}
      facing={facing}
      mirror={false}
      onCameraReady={onReady}
      onMountError={() => onFailure("missing")}
      style={frame}
    />
  )
}
