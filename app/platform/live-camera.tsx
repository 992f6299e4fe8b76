import { type CameraCapturedPicture, CameraView } from "expo-camera"
import { type ReactElement, type Ref, useImperativeHandle, useRef } from "react"
import { Dimensions, Platform } from "react-native"
import { SensorType, useAnimatedSensor } from "react-native-reanimated"
import type { Shot, Size } from "app/rules/photos/photos"
import { fullDisk } from "app/rules/problem"

export interface Shutter {
  /** The picture as others would see it: never mirrored, and at least what the preview shows. */
  shoot(): Promise<{ uri: string; turn: Shot["turn"] }>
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

/** By EXIF orientation. An iPhone that is held upright gives 6. */
const IPHONE_TURNS: Record<number, number> = { 1: 90, 8: 180, 3: 270 }

/** Both systems turn a shot with the phone's tilt, while this app's preview stays upright. */
function turnOf(
  { width, height, exif }: CameraCapturedPicture,
  facing: LiveCameraProps["facing"],
  gravity: Record<"x" | "y" | "z", number>,
): number {
  if (Platform.OS === "ios") return Platform.isPad ? 0 : (IPHONE_TURNS[exif?.Orientation] ?? 0)
  const screen = Dimensions.get("window")
  if (width > height !== screen.width > screen.height)
    return gravity.x < 0 === (facing === "back") ? 90 : 270
  return 2 * gravity.y > Math.abs(gravity.z) ? 180 : 0
}

/** Android's preview can be narrower than its photo. Fitted into 4:3, it has the photo's scale. */
function sensorBox(frame: Size): Size {
  const screen = Dimensions.get("window")
  const aspect = screen.width > screen.height ? 4 / 3 : 3 / 4
  const width = Math.max(frame.width, frame.height * aspect)
  return { width, height: width / aspect }
}

/** Its parent must centre and clip it. */
export function LiveCamera({
  facing,
  frame,
  onReady,
  onFailure,
  ref,
}: LiveCameraProps): ReactElement {
  const camera = useRef<CameraView>(null)
  const isIos = Platform.OS === "ios"
  const { sensor } = useAnimatedSensor(SensorType.GRAVITY, { interval: 100 })
  useImperativeHandle(ref, () => ({
    async shoot() {
      const gravity = sensor.get()
      const picture = await camera.current!.takePictureAsync({ quality: 1, exif: isIos })
      if (!picture.uri) throw fullDisk()
      return { uri: picture.uri, turn: turnOf(picture, facing, gravity) }
    },
  }))
  return (
    <CameraView
      // iOS says "ready" once for each view. On Android, a view that goes would unbind its successor.
      key={isIos ? facing : undefined}
      ref={camera}
      facing={facing}
      mirror={false}
      onCameraReady={onReady}
      onMountError={() => onFailure("missing")}
      // The animation can leave Android's window white.
      animateShutter={false}
      ratio="4:3"
      style={isIos ? frame : sensorBox(frame)}
    />
  )
}
