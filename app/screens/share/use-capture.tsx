import { Image } from "expo-image"
import { type ReactElement, useCallback, useState } from "react"
import { Pending } from "app/components/layout/feedback"
import type { Capture } from "app/components/photos/snapshot"
import { describeError } from "app/i18n/describe"
import { t } from "app/i18n/i18n"
import { fittedSize } from "app/rules/map/map-geometry"
import type { Size } from "app/rules/photos/photos"

export interface Capturing {
  capture?: Capture
  error?: string
  /** Props for the image that is being drawn. Null once it has been, or has failed. */
  outcome: { onCapture(capture: Capture): void; onError(error: unknown): void } | null
}

/** The image of a choice. A result counts only for the choice that it was made from. */
export function useCapture(choice: string): Capturing {
  const [result, setResult] = useState<{ choice: string; capture?: Capture; error?: string }>()
  const onError = useCallback(
    (cause: unknown) => setResult({ choice, error: describeError(cause) }),
    [choice],
  )
  const onCapture = (capture: Capture) => setResult({ choice, capture })
  return result?.choice === choice
    ? { ...result, outcome: null }
    : { outcome: { onCapture, onError } }
}

export function CapturePreview({
  capture,
  error,
  frame,
}: Capturing & { frame: Size }): ReactElement | null {
  if (!capture) return error ? null : <Pending />
  return (
    <Image
      source={`data:image/jpeg;base64,${capture.base64}`}
      accessibilityLabel={t("share.preview")}
      cachePolicy="none"
      style={fittedSize({ picture: capture, frame })}
    />
  )
}
