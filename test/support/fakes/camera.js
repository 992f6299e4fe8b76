import { useEffect, useImperativeHandle } from "react"
import { Platform, View } from "react-native"
import { phone } from "test/support/phone"

/** While one is mounted, `phone.liveCamera` holds its props. Its shots are `phone.shots`. */
export function CameraView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ takePictureAsync: async () => phone.shots.shift() }))
  useEffect(() => {
    Object.assign(phone, { liveCamera: props })
    return () => void Object.assign(phone, { liveCamera: null })
  })
  const { onCameraReady, onMountError } = props
  // Android is ready again after each change of side, and iOS only once for each view.
  const side = Platform.OS === "android" && props.facing
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the callbacks do not start a camera
  useEffect(() => void setTimeout(phone.hasCamera ? onCameraReady : onMountError), [side])
  return <View />
}
