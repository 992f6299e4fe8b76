import { openShop } from "app/platform/shop"
import { readPreference } from "app/platform/preferences"
import { createStandInShop } from "app/platform/stand-in-shop"
import { createPurchaseService } from "app/services/purchases"
import { refusal } from "test/support/diary"
import { fakeBilling } from "test/support/fakes/billing"
import { phone } from "test/support/phone"

let billing, service
const serviceFor = (shop) => createPurchaseService(shop, () => {})
const unlocked = async () => (await service.getEntitlement()).insightsUnlocked

beforeEach(() => {
  billing = fakeBilling()
  service = serviceFor({ billing, productId: "insights" })
})

test("a purchase is stored before the store hears that it was delivered", async () => {
  const atFinish = new Promise((resolve) =>
    billing.finish.mockImplementation(async () => resolve(readPreference("entitlement"))),
  )
  expect([await service.getPrice(), await service.buy()]).toEqual(["€9,99", "order-1"])
  const entitlement = await atFinish
  expect(entitlement).toMatchObject({
    insightsUnlocked: true,
    orderId: "order-1",
    verifiedAt: expect.any(Number),
  })
  expect(billing.checkout).toHaveBeenCalledWith(entitlement.installId)
  expect(entitlement.installId).toMatch(/^[\da-f-]{36}$/)
})

test("offline, the store is never asked", async () => {
  phone.online = false
  for (const task of ["getPrice", "buy", "restore"])
    await expect(service[task]()).rejects.toMatchObject(refusal("offline"))
  expect(billing.fetchPrice).not.toHaveBeenCalled()
})

test("a cancel, a refusal, a pending and an unverified purchase unlock nothing", async () => {
  billing.checkout
    .mockResolvedValueOnce("cancelled")
    .mockRejectedValueOnce(new Error("declined"))
    .mockResolvedValueOnce("pending")
  expect(await service.buy()).toBeNull()
  await expect(service.buy()).rejects.toMatchObject(refusal("storeRefused"))
  await expect(service.buy()).rejects.toMatchObject(refusal("purchasePending"))
  for (const [state, code] of [
    ["pending", "purchasePending"],
    ["unverified", "storeRefused"],
  ]) {
    billing.PAID.state = state
    await expect(service.buy()).rejects.toMatchObject(refusal(code))
  }
  expect([await unlocked(), billing.finish.mock.calls]).toEqual([false, []])
})

test("a purchase that the store confirms later is honoured", async () => {
  await billing.announce(billing.PAID)
  expect(await unlocked()).toBe(true)
})

test("only the store's word of a refund locks again", async () => {
  await service.buy()
  await billing.announce()
  billing.listPurchases.mockRejectedValueOnce(new Error("down"))
  await service.refresh()
  expect(await unlocked()).toBe(true)
  await billing.announce({ ...billing.PAID, state: "revoked" })
  expect(await unlocked()).toBe(false)
})

test("a missed acknowledgement is retried, and only Restore asks to sign in", async () => {
  billing.finish.mockRejectedValueOnce(new Error("down"))
  await service.buy()
  await service.refresh()
  expect([billing.finish.mock.calls.length, billing.syncAccount.mock.calls.length]).toEqual([2, 0])
  expect(await service.restore()).toBe("order-1")
  expect(billing.syncAccount).toHaveBeenCalledTimes(1)
})

describe("time", () => {
  beforeEach(() => jest.useFakeTimers())
  const after = (ms, value) => () => new Promise((resolve) => setTimeout(resolve, ms, value))

  test("a slow store is given up on after 20 seconds, and opens no sheet afterwards", async () => {
    service = serviceFor(createStandInShop("slow"))
    const failed = jest.fn()
    service.buy().catch(failed)
    await jest.advanceTimersByTimeAsync(19_999)
    expect(failed).not.toHaveBeenCalled()
    await jest.advanceTimersByTimeAsync(1)
    expect(failed.mock.calls[0][0]).toMatchObject(refusal("storeSlow"))
    await jest.advanceTimersByTimeAsync(600_000)
    expect(await unlocked()).toBe(false)
  })

  test("a person may take minutes in the store's sheet, and a late answer still counts", async () => {
    billing.checkout.mockImplementation(after(300_000, "completed"))
    billing.listPurchases
      .mockResolvedValueOnce([])
      .mockImplementation(after(25_000, [billing.PAID]))
    const buying = service.buy().catch((error) => error)
    await jest.advanceTimersByTimeAsync(320_000)
    expect([(await buying).problem.code, await unlocked()]).toEqual(["storeSlow", false])
    await jest.advanceTimersByTimeAsync(5000)
    expect(await unlocked()).toBe(true)
  })
})

test("the stand-in can be offline, refuse or sell", async () => {
  const shop = createStandInShop("offline")
  service = serviceFor(shop)
  await expect(service.buy()).rejects.toMatchObject(refusal("offline"))
  shop.mode = "refuse"
  await expect(service.buy()).rejects.toMatchObject(refusal("storeRefused"))
  await expect(service.restore()).rejects.toMatchObject(refusal("nothingToRestore"))
  shop.mode = "online"
  await service.buy()
  expect(await unlocked()).toBe(true)
})

test("a release uses the store's module where a product is configured, and nothing otherwise", async () => {
  const development = jest.replaceProperty(globalThis, "__DEV__", false)
  service = serviceFor(await openShop())
  await expect(service.buy()).rejects.toMatchObject(refusal("storeUnavailable"))
  phone.billing = billing
  process.env.EXPO_PUBLIC_INSIGHTS_PRODUCT_ID = "lifetime"
  expect(await openShop()).toEqual({ billing, productId: "lifetime", charges: true })
  delete process.env.EXPO_PUBLIC_INSIGHTS_PRODUCT_ID
  development.restore()
})

test("Buy never charges for what the store says is paid", async () => {
  billing.purchases = [billing.PAID]
  expect([await service.buy(), await unlocked(), billing.checkout.mock.calls]).toEqual([
    "order-1",
    true,
    [],
  ])
})
