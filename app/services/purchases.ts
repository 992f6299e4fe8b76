import type { Shop } from "app/platform/billing"
import { newId } from "app/platform/ids"
import { isOffline } from "app/platform/network"
import { readPreference, writePreference } from "app/platform/preferences"
import { showSystemPrompt } from "app/platform/system-prompts"
import {
  applyPurchases,
  type Entitlement,
  LOCKED,
  type StorePurchase,
} from "app/rules/insights/purchases"
import { type ProblemCode, Refusal } from "app/rules/problem"
import { withDeadline } from "app/utils/deadline"
import { createQueue } from "app/utils/queue"

export interface PurchaseService {
  getPrice(): Promise<string>
  /** The order id, or null if the person cancelled. */
  buy(): Promise<string | null>
  restore(): Promise<string>
  getEntitlement(): Promise<Entitlement>
  /** Takes in late purchases and refunds. Never fails. */
  refresh(): Promise<void>
}

const STORE_WAIT_MS = 20_000

const refusal = (code: ProblemCode) => new Refusal({ code })
const oneAtATime = createQueue()

function changeEntitlement(change: (stored: Entitlement) => Entitlement): Promise<Entitlement> {
  return oneAtATime(async () => {
    const stored = await readPreference("entitlement")

    const entitlement = change(stored ?? { installId: newId(), ...LOCKED })
    if (entitlement !== stored) await writePreference("entitlement", entitlement)
    return entitlement
  })
}

function explain(error: unknown): never {
  if (error instanceof Refusal) throw error
  throw refusal((error as { code?: string }).code === "offline" ? "offline" : "storeRefused")
}

/** Limits a wait for the store. The question itself goes on, so a late answer still counts. */
function inTime<T>(question: Promise<T>): Promise<T> {
  return withDeadline(question.catch(explain), STORE_WAIT_MS, refusal("storeSlow"))
}

export function createPurchaseService(
  shop: Shop | null,
  onChange: (entitlement: Entitlement) => void,
): PurchaseService {
  const getEntitlement = () => changeEntitlement((stored) => stored)

  function openedShop(): Shop {
    if (!shop) throw refusal("storeUnavailable")
    return shop
  }

  async function getPrice(): Promise<string> {
    const { billing, productId } = openedShop()
    if (await isOffline()) throw refusal("offline")
    const price = await inTime(billing.fetchPrice(productId))
    if (price === null) throw refusal("storeUnavailable")
    return price
  }

  /** The unlock is stored before the store hears that it was delivered. */
  async function takeInPurchases(): Promise<StorePurchase[]> {
    const { billing, productId } = openedShop()
    const purchases = await billing.listPurchases(productId)
    onChange(await changeEntitlement((stored) => applyPurchases(stored, purchases, Date.now())))
    for (const { state, finished, token } of purchases) {
      const owed = !finished && (state === "purchased" || state === "revoked")
      // A missed acknowledgement is retried on every return to the app.
      if (owed) billing.finish(token).catch(() => undefined)
    }
    return purchases
  }

  async function confirmedOrder(otherwise: ProblemCode): Promise<string> {
    const purchases = await inTime(takeInPurchases())
    const paid = purchases.find(({ state }) => state === "purchased")
    if (paid) return paid.orderId
    throw refusal(
      purchases.some(({ state }) => state === "pending") ? "purchasePending" : otherwise,
    )
  }

  const refresh = () => takeInPurchases().then(noop, noop)
  shop?.billing.addListener("purchasesChanged", refresh)

  // Both start with the price: it shows that the store answers, before a sheet with no time limit.
  return {
    getPrice,
    getEntitlement,
    refresh,
    async buy() {
      await getPrice()
      // An earlier payment may have gone through just as the connection dropped.
      const owned = await confirmedOrder("nothingToRestore").catch(() => null)
      if (owned) return owned
      const { installId } = await getEntitlement()
      const { billing } = openedShop()
      const outcome = await showSystemPrompt(() => billing.checkout(installId)).catch(explain)
      if (outcome === "pending") throw refusal("purchasePending")
      return outcome === "cancelled" ? null : confirmedOrder("storeRefused")
    },
    async restore() {
      await getPrice()
      const { billing } = openedShop()
      await showSystemPrompt(() => billing.syncAccount()).catch(explain)
      return confirmedOrder("nothingToRestore")
    },
  }
}

function noop(): void {}
