import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication"
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from "expo-screen-capture"
import { Platform } from "react-native"
import { newId } from "./ids"
import { iosPrivacy } from "./ios-privacy"
import { showUnlockPrompt } from "./system-prompts"

export type OwnerCheck = "confirmed" | "refused" | "noPasscode" | "needsPhone"

/** Asks for the phone's biometrics, with its passcode as the fallback. */
export async function confirmOwner(promptMessage: string): Promise<OwnerCheck> {
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return "noPasscode"
  const result = await showUnlockPrompt(() => authenticateAsync({ promptMessage }))
  if (result.success) return "confirmed"
  return result.error === "passcode_not_set" ? "noPasscode" : "refused"
}

/** Android can blank its app switcher only by refusing screenshots as well. */
export function hideFromAppSwitcher(): Promise<void> {
  if (Platform.OS === "ios") return enableAppSwitcherProtectionAsync(1)
  // The library skips a key that it has seen, even if Android has since rebuilt the window.
  return preventScreenCaptureAsync(newId())
}

/** iOS shows its share sheet above the lock's cover, where anyone could still use it. */
export async function closeShareSheet(): Promise<void> {
  await iosPrivacy()?.closeShareSheet()
}
