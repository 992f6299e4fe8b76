/** The native module's side of app/platform/billing.ts, built from the stores' documented flows. */
export function fakeBilling() {
  const listeners = new Set()
  const billing = {
    purchases: [],
    PAID: { orderId: "order-1", token: "token-1", state: "purchased", finished: false },
    fetchPrice: jest.fn(async () => "€9,99"),
    checkout: jest.fn(async () => {
      billing.purchases = [billing.PAID]
      return "completed"
    }),
    listPurchases: jest.fn(async () => billing.purchases),
    syncAccount: jest.fn(async () => {}),
    finish: jest.fn(async () => {}),
    addListener(_event, listener) {
      listeners.add(listener)
      return { remove: () => listeners.delete(listener) }
    },
    announce(...purchases) {
      billing.purchases = purchases
      return Promise.all([...listeners].map((listener) => listener()))
    },
  }
  return billing
}
