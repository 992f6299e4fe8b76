import { useWindowDimensions } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { TAB_BAR_CLEARANCE } from "app/theme/tokens"

/** The header, and the rows that choose the view. */
const ABOVE_VIEW = 168
const LEAST = 220

/** How tall a view's picture can be, if it and `others` are to fit above the tab bar. */
export function usePictureHeight(others: number): number {
  const { top, bottom } = useSafeAreaInsets()
  const { height } = useWindowDimensions()
  return Math.max(LEAST, height - top - bottom - ABOVE_VIEW - TAB_BAR_CLEARANCE - others)
}
