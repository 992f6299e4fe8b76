import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from "react"
import { View, type ViewStyle } from "react-native"
import { captureRef } from "react-native-view-shot"
import { JPEG_QUALITY, type Size } from "app/rules/photos/photos"
import { colours } from "app/theme/tokens"

export interface Capture extends Size {
  base64: string
}

interface SnapshotProps {
  /** In points. The image has this many times the screen's pixel ratio. */
  width: number
  /** False while a photo in it is still loading. */
  ready: boolean
  onCapture(capture: Capture): void
  onError(error: unknown): void
  children: ReactNode
}

// Time for the last photo, and the SVG, to reach the screen's own layers.
const SETTLE_MS = 100

/** Draws its children out of sight at their full size, and turns them into one JPEG. */
export function Snapshot({
  width,
  ready,
  onCapture,
  onError,
  children,
}: SnapshotProps): ReactElement {
  const view = useRef<View>(null)
  const [height, setHeight] = useState(0)
  const deliver = useEffectEvent(onCapture)
  const fail = useEffectEvent(onError)

  useEffect(() => {
    if (!ready || !height) return
    let wanted = true
    const timer = setTimeout(() => {
      // iOS's other renderer gives a blank for a view that is larger than the screen.
      captureRef(view, {
        format: "jpg",
        quality: JPEG_QUALITY,
        result: "base64",
        useRenderInContext: true,
      }).then(
        (base64) => wanted && deliver({ base64, width, height }),
        (error) => wanted && fail(error),
      )
    }, SETTLE_MS)
    return () => {
      wanted = false
      clearTimeout(timer)
    }
  }, [ready, width, height])

  return (
    <View aria-hidden style={[$aside, { left: -width - 100 }]}>
      <View
        ref={view}
        testID="snapshot"
        collapsable={false}
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
        style={[$paper, { width }]}
      >
        {children}
      </View>
    </View>
  )
}

const $aside: ViewStyle = { position: "absolute", top: 0, pointerEvents: "none" }
const $paper: ViewStyle = { direction: "ltr", backgroundColor: colours.card }
