import { useSyncExternalStore } from "react"
import { ScrollView, View } from "react-native"

const listeners = new Set()
let isVisible = false

export function setKeyboardVisible(visible) {
  isVisible = visible
  for (const listener of listeners) listener()
}

const subscribe = (listener) => (listeners.add(listener), () => listeners.delete(listener))

export const useKeyboardState = (select) =>
  useSyncExternalStore(subscribe, () => select({ isVisible }))
export const KeyboardProvider = ({ children }) => children
export const KeyboardAvoidingView = (props) => <View testID="above-keyboard" {...props} />
export const KeyboardStickyView = (props) => <View testID="on-keyboard" {...props} />
export const KeyboardAwareScrollView = (props) => <ScrollView testID="follows-focus" {...props} />
