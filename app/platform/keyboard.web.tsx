import { ScrollView, View } from "react-native"
import type * as Phone from "./keyboard"

// A browser keeps the focused field in view by itself.
export const KeyboardRoot: typeof Phone.KeyboardRoot = ({ children }) => <>{children}</>
export const useKeyboardOpen: typeof Phone.useKeyboardOpen = () => false
export const AboveKeyboard: typeof Phone.AboveKeyboard = (props) => <View {...props} />
export const ScrollingBody: typeof Phone.ScrollingBody = ({ footer, inset, ...scroller }) => (
  <>
    <ScrollView {...scroller} />
    {footer}
  </>
)
