import { type ReactElement, type ReactNode, type Ref, useState } from "react"
import type { ScrollView, ScrollViewProps, ViewProps } from "react-native"
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardProvider,
  KeyboardStickyView,
  useKeyboardState,
} from "react-native-keyboard-controller"

export function KeyboardRoot({ children }: { children: ReactNode }): ReactElement {
  // Preloading would flash a keyboard behind the lock's prompt.
  return <KeyboardProvider preload={false}>{children}</KeyboardProvider>
}

export function useKeyboardOpen(): boolean {
  return useKeyboardState((state) => state.isVisible)
}

/** Gives up at its foot whatever the keyboard covers. For content that does not scroll. */
export function AboveKeyboard(props: ViewProps): ReactElement {
  return <KeyboardAvoidingView behavior="padding" {...props} />
}

export interface ScrollingBodyProps extends ScrollViewProps {
  footer: ReactNode
  /** The room beneath the footer while there is no keyboard. */
  inset: number
  ref: Ref<ScrollView>
}

const ABOVE_FOOTER = 32

/** The footer rides on the keyboard, and the focused field stays in view above both. */
export function ScrollingBody({
  footer,
  inset,
  ref,
  ...scroller
}: ScrollingBodyProps): ReactElement {
  const [footerHeight, setFooterHeight] = useState(0)
  return (
    <>
      <KeyboardAwareScrollView
        ref={ref as Ref<KeyboardAwareScrollViewRef>}
        bottomOffset={footerHeight + ABOVE_FOOTER}
        {...scroller}
      />
      <KeyboardStickyView
        offset={{ opened: inset }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {footer}
      </KeyboardStickyView>
    </>
  )
}
