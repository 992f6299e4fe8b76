import type { NativeStackNavigationOptions } from "@react-navigation/native-stack"
import type { ReactNode } from "react"
import { SCREENS, type Screens } from "./screens"

// What a browser must do differently is in this file's twin.

export const useScreens = (): Screens => SCREENS

export const STACK_OPTIONS: NativeStackNavigationOptions = {
  // From iOS 26 a swipe anywhere would go back, and so would dragging a point to the right.
  fullScreenGestureEnabled: false,
}

export const ScreenHost = ({ children }: { children: ReactNode }): ReactNode => children
