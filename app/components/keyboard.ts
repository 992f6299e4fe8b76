import { type RefObject, useEffect, useRef, useState } from "react"
import { Keyboard, type ScrollView, type ScrollViewProps, TextInput } from "react-native"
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
  const scrolled = useRef(0)

  function reveal() {
    const frame = scroller.current?.getNativeScrollRef()
    frame?.measureInWindow((_left, frameTop, _width, frameHeight) => {
      TextInput.State.currentlyFocusedInput()?.measureInWindow((_x, top, _w, height) => {
        const hidden = top + height + space.lg - (frameTop + frameHeight)
        if (hidden > 0) scroller.current?.scrollTo({ y: scrolled.current + hidden })
      })
    })
  }

  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", reveal)
    return () => subscription.remove()
  }, [])

  return {
    scrollProps: {
      ref: scroller,
      scrollEventThrottle: 50,
      onScroll: (event) => (scrolled.current = event.nativeEvent.contentOffset.y),
      // Android resizes the page only after it has announced the keyboard.
      onLayout: () => Keyboard.isVisible() && reveal(),
    },
    scrollToTop: () => scroller.current?.scrollTo({ y: 0, animated: false }),
  }
}
