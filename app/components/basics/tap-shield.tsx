import { createContext, type ReactElement, type ReactNode, useEffect, useState } from "react"
import { View, type ViewStyle } from "react-native"
import type { Position } from "app/rules/map/map-geometry"
import { $fill } from "app/theme/tokens"

const DOUBLE_TAP_MS = 450
const SIZE = 48

export const ShieldContext = createContext<(at: Position) => void>(() => {})

/**
 * Briefly covers the spot that was just tapped. The second half of a double tap would otherwise
 * land on whatever the first brought there, such as Save or a sheet's Delete.
 */
export function TapShield({ children }: { children: ReactNode }): ReactElement {
  const [spot, setSpot] = useState<Position>()
  useEffect(() => {
    const timer = spot && setTimeout(() => setSpot(undefined), DOUBLE_TAP_MS)
    return () => clearTimeout(timer)
  }, [spot])
  return (
    <ShieldContext value={setSpot}>
      <View style={$fill}>{children}</View>
      {spot && (
        <View
          testID="tap-shield"
          aria-hidden
          collapsable={false}
          style={[$shield, { left: spot.x, top: spot.y }]}
        />
      )}
    </ShieldContext>
  )
}

const $shield: ViewStyle = { position: "absolute", width: SIZE, height: SIZE, margin: -SIZE / 2 }
