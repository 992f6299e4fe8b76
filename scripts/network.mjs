/** The environment for Expo's CLI: offline only where its servers cannot be reached. */
export async function expoNetworkSettings() {
  if (process.env.EXPO_OFFLINE) return {}
  try {
    await fetch("https://api.expo.dev/v2/versions/latest", {
      method: "HEAD",
      signal: AbortSignal.timeout(3000),
    })
    return {}
  } catch {
    return { EXPO_OFFLINE: "1" }
  }
}
