import fc from "fast-check"
import { listProducts } from "app/db/products"
import { toProductFields } from "app/rules/shelf/product-form"
import { stockLevel } from "app/rules/shelf/stock"
import { deleteAllData } from "app/services/delete-all"
import { openDiary } from "app/services/diary"
import { deleteSession, saveSession } from "app/services/sessions"
import { adjustStock, bringBackProduct, deleteProduct, saveProduct } from "app/services/shelf"
import {
  addProduct,
  addTreatment,
  allRecords,
  deleteAnswering,
  editSession,
  faceMap,
  line,
  logSession,
  newDraft,
  point,
  quantities,
  refusal,
} from "test/support/diary"

let diary, treatmentId
beforeEach(async () => {
  diary = await openDiary()
  treatmentId = await addTreatment(diary)
})

const moves = async () => (await allRecords(diary)).stockMoves
const firstProduct = async () => (await diary.db.read(listProducts))[0]
const editProduct = async (change) => {
  const product = await firstProduct()
  return saveProduct(diary, product.id, { ...toProductFields(product, "."), ...change })
}

test("saves, edits and a delete move exactly the difference", async () => {
  const A = await addProduct(diary, { name: "A" })
  const B = await addProduct(diary, { name: "B", quantity: "5" })
  const draft = newDraft({ treatmentId, lines: [line(A, "2")] })
  await Promise.all([saveSession(diary, draft), saveSession(diary, draft)])
  expect(await quantities(diary)).toEqual({ A: 8, B: 5 })
  expect((await allRecords(diary)).sessions).toHaveLength(1)

  const before = await moves()
  await editSession(diary, draft.id, { lines: [line(A, "3.5")] })
  await editSession(diary, draft.id, { notes: "Only notes" })
  const added = (await moves()).filter(({ id }) => !before.some((move) => move.id === id))
  expect(added.map(({ delta }) => delta)).toEqual([-1500])
  expect(await quantities(diary)).toEqual({ A: 6.5, B: 5 })

  await editSession(diary, draft.id, { lines: [line(B, "3.5")] })
  expect(await quantities(diary)).toEqual({ A: 10, B: 1.5 })
  await editSession(diary, draft.id, { lines: [line(B, "3.5"), line(B, "2")] })
  expect(await quantities(diary)).toEqual({ A: 10, B: -0.5 })
  await adjustStock(diary, B, "restock", 10_000)
  await deleteSession(diary, draft.id)
  expect(await quantities(diary)).toEqual({ A: 10, B: 15 })
})

test.each([
  ["0.3", ["0.1", "0.2"]],
  ["7.01", ["1.28", "0.57", "0.34", "0.73", "1.61", "0.48", "0.42", "0.79", "0.79"]],
])("%s less %j is exactly nothing", async (quantity, amounts) => {
  const id = await addProduct(diary, { quantity })
  for (const amount of amounts) await logSession(diary, { treatmentId, lines: [line(id, amount)] })
  const product = await firstProduct()
  expect([product.quantity, stockLevel(product)]).toEqual([0, "enough"])
})

test("a line in another unit moves what was taken from the Shelf, and must say how much", async () => {
  const id = await addProduct(diary, { unit: "vials", quantity: "3" })
  await expect(
    logSession(diary, { treatmentId, lines: [line(id, "20", { unit: "units" })] }),
  ).rejects.toMatchObject(refusal("required"))
  await logSession(diary, { treatmentId, lines: [line(id, "20", { unit: "units", taken: "0.2" })] })
  expect(await quantities(diary)).toEqual({ Serum: 2.8 })
})

test("a row is flagged at or below its threshold, or below zero", () => {
  const levels = [
    [8001, 8000],
    [8000, 8000],
    [0, 0],
    [0, null],
    [-1, null],
  ].map(([quantity, lowThreshold]) => stockLevel({ counted: true, quantity, lowThreshold }))
  expect(levels).toEqual(["enough", "low", "low", "enough", "negative"])
})

test("the opening quantity is a restock, and a counted total writes the difference", async () => {
  const id = await addProduct(diary)
  await adjustStock(diary, id, "correction", 7000)
  await editProduct({ quantity: "7,5" })
  const written = (await moves()).map(({ reason, delta }) => `${reason} ${delta}`)
  expect(written.sort()).toEqual(["correction -3000", "correction 500", "restock 10000"])
})

test("an untouched negative quantity does not block saving, and a used product keeps its unit", async () => {
  await logSession(diary, { treatmentId, lines: [line(await addProduct(diary), "11")] })
  await editProduct({ name: "Renamed" })
  expect(await quantities(diary)).toEqual({ Renamed: -1 })
  await expect(editProduct({ unit: "g" })).rejects.toMatchObject(refusal("unitFixed"))
})

test("the purchased quantity starts as the opening one, and restocks leave it alone", async () => {
  await expect(addProduct(diary, { quantity: "0", pricePaid: "5" })).rejects.toMatchObject(
    refusal("purchasedQuantityNeeded"),
  )
  await adjustStock(diary, await addProduct(diary, { pricePaid: "$180.00" }), "restock", 5000)
  expect(await firstProduct()).toMatchObject({
    pricePaid: 180_000,
    purchasedQuantity: 10_000,
    quantity: 15_000,
  })
})

test("without a price no purchased quantity is stored, so none can go stale", async () => {
  await addProduct(diary, { quantity: "100" })
  await expect(editProduct({ quantity: "10", pricePaid: "50" })).rejects.toMatchObject(
    refusal("purchasedQuantityNeeded"),
  )
})

test.each(["crème  STRASSE", " Cre\u0300me Straße ", "Ｃrème\u00a0straße"])(
  "%p is the same name as Crème Straße",
  async (name) => {
    await addProduct(diary, { name: "Crème Straße" })
    await expect(addProduct(diary, { name })).rejects.toMatchObject(refusal("nameTaken"))
  },
)

test("deleting archives a product that a point refers to, and it cannot return to a taken name", async () => {
  const productId = await addProduct(diary)
  await deleteProduct(diary, await addProduct(diary, { name: "Unused" }))
  await logSession(diary, { treatmentId, maps: faceMap(point({ productId, unit: "ml" })) })
  await deleteProduct(diary, productId)
  expect(await diary.db.read(listProducts)).toMatchObject([
    { name: "Serum", archived: true, quantity: 10_000 },
  ])
  await addProduct(diary, { name: "serum" })
  await expect(bringBackProduct(diary, productId)).rejects.toMatchObject(refusal("nameTaken"))
})

test("after any run of saves, edits, deletes and restocks, each quantity equals a tally", async () => {
  const use = fc.record({ product: fc.nat(2), amount: fc.integer({ min: 1, max: 9999 }) })
  const step = fc.record({
    act: fc.constantFrom("save", "edit", "delete", "restock", "correct"),
    target: fc.nat(),
    uses: fc.array(use, { maxLength: 4 }),
    change: use,
  })
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 5, maxLength: 25 }),
    async (steps) => {
      await deleteAllData(diary)
      treatmentId = await addTreatment(diary)
      const ids = []
      for (const name of "012") ids.push(await addProduct(diary, { name, quantity: "0" }))
      const stocked = [0, 0, 0]
      const sessions = new Map()
      const used = (product) =>
        [...sessions.values()]
          .flat()
          .reduce((sum, use) => sum + (use.product === product ? use.amount : 0), 0)

      for (const { act, target, uses, change } of steps) {
        const lines = uses.map(({ product, amount }) => line(ids[product], String(amount / 1000)))
        const id = [...sessions.keys()][target % sessions.size]
        if (act === "save") sessions.set((await logSession(diary, { treatmentId, lines })).id, uses)
        if (act === "edit" && id) sessions.set((await editSession(diary, id, { lines })).id, uses)
        if (act === "delete" && id) await deleteAnswering(diary, id).then(() => sessions.delete(id))
        if (act === "restock" || act === "correct") {
          await adjustStock(
            diary,
            ids[change.product],
            act === "restock" ? act : "correction",
            change.amount,
          )
          stocked[change.product] =
            change.amount + (act === "restock" ? stocked[change.product] : used(change.product))
        }
      }

      const { products, stockMoves } = await allRecords(diary)
      const tally = stocked.map((total, product) => total - used(product))
      expect(products.map(({ quantity }) => quantity)).toEqual(tally)
      expect(
        ids.map((id) =>
          stockMoves.reduce((sum, move) => sum + (move.productId === id ? move.delta : 0), 0),
        ),
      ).toEqual(tally)
    },
  )
  await fc.assert(property, { seed: 7, numRuns: 30 })
})
