import { addNetworkStateListener, getNetworkStateAsync } from "expo-network"

export async function isOffline(): Promise<boolean> {
  return (await getNetworkStateAsync()).isConnected === false
}

export function onConnectionChange(listener: () => void): () => void {
  const subscription = addNetworkStateListener(listener)
  return () => subscription.remove()
}
