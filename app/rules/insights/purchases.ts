import type { Instant } from "app/rules/records"

export interface Entitlement {
  /** Anonymous, and sent nowhere but to the store with a purchase. */
  installId: string
  insightsUnlocked: boolean
  orderId: string | null
  verifiedAt: Instant | null
}

export const LOCKED = { insightsUnlocked: false, orderId: null, verifiedAt: null }

export interface StorePurchase {
  orderId: string
  /** What the store needs to finish the purchase. */
  token: string
  state: "purchased" | "pending" | "revoked" | "unverified"
  finished: boolean
}

/** Only the store's explicit word changes anything: an empty answer may mean that it is offline. */
export function applyPurchases(
  entitlement: Entitlement,
  purchases: StorePurchase[],
  now: Instant,
): Entitlement {
  const paid = purchases.find(({ state }) => state === "purchased")
  if (paid)
    return { ...entitlement, insightsUnlocked: true, orderId: paid.orderId, verifiedAt: now }
  if (!purchases.some(({ state }) => state === "revoked")) return entitlement
  return { ...entitlement, ...LOCKED }
}
