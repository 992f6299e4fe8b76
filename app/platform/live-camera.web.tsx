import { useEffect, useEffectEvent, useImperativeHandle, useRef } from "react"
import type * as Phone from "./live-camera"

// expo-camera here mirrors any camera that does not name its side, whichever was asked for.
export const LiveCamera: typeof Phone.LiveCamera = ({ facing, frame, onReady, onFailure, ref }) => {
  const video = useRef<HTMLVideoElement>(null)
  const fail = useEffectEvent((error: DOMException) =>
    onFailure(error.name === "NotAllowedError" ? "denied" : "missing"),
  )

  useEffect(() => {
    const element = video.current!
    const facingMode = facing === "front" ? "user" : "environment"
    const opening = navigator.mediaDevices
      .getUserMedia({ video: { facingMode, width: { ideal: 3000 } } })
      .then(
        (stream) => (element.srcObject = stream),
        (error) => fail(error),
      )
    return () => void opening.then((stream) => stream?.getTracks().forEach((track) => track.stop()))
  }, [facing])

  useImperativeHandle(ref, () => ({
    async shoot() {
      const canvas = new OffscreenCanvas(video.current!.videoWidth, video.current!.videoHeight)
      canvas.getContext("2d")!.drawImage(video.current!, 0, 0)
      const blob = await canvas.convertToBlob({ type: "image/jpeg", quality: 1 })
      return { uri: URL.createObjectURL(blob), turn: 0 }
    },
  }))

  const transform = facing === "front" ? "scaleX(-1)" : undefined
  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      aria-hidden
      onLoadedData={onReady}
      style={{ ...frame, objectFit: "cover", transform }}
    />
  )
}
