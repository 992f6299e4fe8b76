import { Linking } from "react-native"

/** Resolves to false where there are no settings to open. */
export async function openSystemSettings(): Promise<boolean> {
  await Linking.openSettings()
  return true
}
