import { useEffect, useImperativeHandle } from "react"
import { View } from "react-native"
import { phone } from "test/support/phone"

/** While one is mounted, `phone.liveCamera` holds its props. Its shots are `phone.shots`. */
export function CameraView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ takePictureAsync: async () => phone.shots.shift() }))
  useEffect(() => {
    Object.assign(phone, { liveCamera: props })
    return () => void Object.assign(phone, { liveCamera: null })
  })
  const { onCameraReady, onMountError } = props
  // eslint-disable-next-line react-hooks/exhaustive-deps -- a camera starts once
  useEffect(() => void setTimeout(phone.hasCamera ? onCameraReady : onMountError), [])
  return <View />
}
