import { useIsFocused } from "@react-navigation/native"
import { useEffect, useState } from "react"
import { View } from "react-native"
import { CalendarTab } from "app/screens/calendar/calendar-tab"
import { $fill, $invisible } from "app/theme/tokens"
import { afterPaint } from "app/utils/after-paint"
import { once } from "app/utils/once"
import type * as Phone from "./hosting"
import type { Screens } from "./screens"

// A browser parses all of a script before it runs any. So it starts with the Calendar alone, and
// fetches the other screens once that shows.
const FIRST: Screens = { tabs: { Calendar: () => CalendarTab }, stack: {}, ahead: [] }
const loadScreens = once(async () => (await import("./screens")).SCREENS)

export const useScreens: typeof Phone.useScreens = () => {
  const [screens, setScreens] = useState(FIRST)
  useEffect(() => afterPaint(() => loadScreens().then(setScreens)), [])
  return screens
}

// Otherwise a covered screen is taken out of the layout, and a list loses its place.
export const STACK_OPTIONS: typeof Phone.STACK_OPTIONS = { presentation: "transparentModal" }

/** A browser keeps the screens behind in its keyboard order, unless they are hidden. */
export const ScreenHost: typeof Phone.ScreenHost = ({ children }) => (
  <View style={[$fill, !useIsFocused() && $invisible]}>{children}</View>
)
