import { requireOptionalNativeModule } from "expo"
import type { StorePurchase } from "app/rules/purchases"

export type CheckoutOutcome = "completed" | "pending" | "cancelled"

/** The store's side of a purchase. modules/optional/store-billing answers these calls. */
export interface Billing {
  /** Null where the store does not know the product. */
  fetchPrice(productId: string): Promise<string | null>
  /** Shows the store's sheet for the product whose price was fetched last. */
  checkout(installId: string): Promise<CheckoutOutcome>
  listPurchases(productId: string): Promise<StorePurchase[]>
  /** May ask the person to sign in. */
  syncAccount(): Promise<void>
  finish(token: string): Promise<void>
  addListener(event: "purchasesChanged", listener: () => void): { remove(): void }
}

export interface Shop {
  billing: Billing
  productId: string
  charges: boolean
}

/** Null in a release that was built without a store product. */
export async function openShop(): Promise<Shop | null> {
  const productId = process.env.EXPO_PUBLIC_INSIGHTS_PRODUCT_ID
  const billing = requireOptionalNativeModule<Billing>("StoreBilling")
  if (billing && productId) return { billing, productId, charges: true }
  // Metro drops this branch, and the file with it, from a release.
  if (__DEV__) return (await import("./stand-in-shop")).createStandInShop()
  return null
}
