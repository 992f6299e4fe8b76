import { selectionAsync } from "expo-haptics"

export function hapticTick(): void {
  // A device without a motor loses nothing but the tick.
  selectionAsync().catch(() => undefined)
}
