import {
  type ComponentType,
  createElement,
  type ReactElement,
  type ReactNode,
  useEffect,
  useState,
} from "react"
import { AccessibilityInfo, Keyboard, View, type ViewStyle } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { AppText } from "app/components/basics/app-text"
import { $fill, $shadow, colours, radius, space } from "app/theme/tokens"
import { type Close, createDialogs, DialogContext } from "./dialogs"
import type { SheetProps } from "./sheet"

const TOAST_MS = 2500
const TOAST_MS_PER_LETTER = 40

interface DialogHostProps {
  /** Passed in, so that start-up need not load its libraries. */
  loadSheet: (() => ComponentType<SheetProps>) | undefined
  children: ReactNode
}

/** Sheets are drawn in the app's own view, not in a native modal, so the lock's cover hides them. */
export function DialogHost({ loadSheet, children }: DialogHostProps): ReactElement {
  const [sheet, setSheet] = useState<SheetProps & { id: number }>()
  const [toast, setToast] = useState<{ text: string }>()
  const top = useSafeAreaInsets().top + space.tiny

  const [dialogs] = useState(() => {
    let shown = 0
    let dismissOpen: (() => void) | undefined
    return createDialogs({
      show: <Result,>(title: string, content: (close: Close<Result>) => ReactNode) =>
        new Promise<Result | undefined>((resolve) => {
          const id = ++shown
          const close: Close<Result> = (result) => {
            setSheet((open) => (open?.id === id ? undefined : open))
            resolve(result)
          }
          dismissOpen?.()
          dismissOpen = () => close()
          Keyboard.dismiss()
          setSheet({ id, title, children: content(close), onDismiss: dismissOpen })
        }),
      toast(text) {
        AccessibilityInfo.announceForAccessibility(text)
        setToast({ text })
      },
    })
  })

  useEffect(() => {
    if (!toast) return
    const duration = TOAST_MS + toast.text.length * TOAST_MS_PER_LETTER
    const timer = setTimeout(() => setToast(undefined), duration)
    return () => clearTimeout(timer)
  }, [toast])

  return (
    <DialogContext value={dialogs}>
      <View aria-hidden={!!sheet} collapsable={false} style={$fill}>
        {children}
      </View>
      {sheet && loadSheet && createElement(loadSheet(), { key: sheet.id, ...sheet })}
      {toast && (
        <View style={[$toast, { top }]}>
          <AppText role="status" preset="small" colour={colours.card}>
            {toast.text}
          </AppText>
        </View>
      )}
    </DialogContext>
  )
}

// Over the header's title, where there is no button.
const $toast: ViewStyle = {
  ...$shadow,
  position: "absolute",
  alignSelf: "center",
  maxWidth: "64%",
  paddingHorizontal: space.md,
  paddingVertical: space.sm,
  borderRadius: radius.row,
  backgroundColor: colours.text,
  pointerEvents: "none",
}
