import { useEffect } from "react"
import { AccessibilityInfo } from "react-native"

/** Has a phone's screen reader say a message when it appears. Only a browser does so by role. */
export function useAnnouncement(text: string | null | undefined | false): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text)
  }, [text])
}
