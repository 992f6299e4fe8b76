import { requireOptionalNativeModule } from "expo"
import type { StorePurchase } from "app/rules/insights/purchases"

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

/** Null in a build without a store product. */
export function openAppStoreShop(): Shop | null {
  const productId = process.env.EXPO_PUBLIC_INSIGHTS_PRODUCT_ID
  const billing = requireOptionalNativeModule<Billing>("StoreBilling")
  return billing && productId ? { billing, productId, charges: true } : null
}
