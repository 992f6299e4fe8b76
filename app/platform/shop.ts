import { openAppStoreShop, type Shop } from "./billing"

/** Null in a release that was built without a store product. */
export async function openShop(): Promise<Shop | null> {
  const shop = openAppStoreShop()
  // Metro drops this branch, and the file with it, from a release.
  if (__DEV__) return shop ?? (await import("./stand-in-shop")).createStandInShop()
  return shop
}
