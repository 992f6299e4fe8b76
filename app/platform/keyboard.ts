import { type RefObject, useEffect, useRef, useState } from "react"
import { Keyboard, type ScrollView, type ScrollViewProps, TextInput, type View } from "react-native"
import { space } from "app/theme/tokens"

export function useKeyboardOpen(): boolean {
  const [open, setOpen] = useState(false)
  useEffect(() => {
    const shown = Keyboard.addListener("keyboardDidShow", () => setOpen(true))
    const hidden = Keyboard.addListener("keyboardDidHide", () => setOpen(false))
    return () => [shown, hidden].forEach((subscription) => subscription.remove())
  }, [])
  return open
}

interface FocusInView {
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> }
  scrollToTop(): void
}

/** When the keyboard shrinks a scroll view, brings the focused field back into it. */
export function useFocusInView(): FocusInView {
  const scroller = useRef<ScrollView>(null)
  const content = useRef<View>(null)
  const scrolled = useRef(0)
  const frameHeight = useRef(0)

  function reveal() {
    if (!content.current) return
    // Measuring fails, harmlessly, for a field on another page.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_x, top, _width, height) => {
        const y = top + height + space.lg - frameHeight.current
        if (y > scrolled.current) scroller.current?.scrollTo({ y })
      },
    )
  }

  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", reveal)
    return () => subscription.remove()
  }, [])

  return {
    scrollProps: {
      ref: scroller,
      innerViewRef: content as RefObject<View>,
      scrollEventThrottle: 50,
      onScroll: (event) => (scrolled.current = event.nativeEvent.contentOffset.y),
      // Android resizes the page only after it has announced the keyboard.
      onLayout(event) {
        frameHeight.current = event.nativeEvent.layout.height
        if (Keyboard.isVisible()) reveal()
      },
    },
    scrollToTop: () => scroller.current?.scrollTo({ y: 0, animated: false }),
  }
}
