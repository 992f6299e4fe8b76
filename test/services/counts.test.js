import fc from "fast-check"
import { readUsageTotals } from "app/db/insights"
import { readBatchOffer } from "app/models/queries/editor-context"
import { CountQuestion } from "app/rules/counts"
import { checkIntegrity } from "app/rules/integrity"
import { openDiary } from "app/services/diary"
import { keepDraft } from "app/services/drafts"
import { deleteSession, saveSession } from "app/services/sessions"
import { adjustStock } from "app/services/shelf"
import { setClock } from "test/support/clock"
import {
  addProduct,
  addTreatment,
  allRecords,
  editedDraft,
  line,
  logSession,
  newDraft,
  quantities,
  refusal,
} from "test/support/diary"

let diary, treatmentId, productId
beforeEach(async () => {
  setClock("2027-01-06T12:00")
  diary = await openDiary()
  treatmentId = await addTreatment(diary)
  productId = await addProduct(diary, { name: "A", quantity: "100" })
})

const using = (amount) => ({ lines: [line(productId, amount)] })
const log = (change) => (answer) => saveSession(diary, newDraft({ treatmentId, ...change }), answer)
const edit = (id, change) => async (answer) =>
  saveSession(diary, await editedDraft(diary, id, change), answer)
const remove = (id) => (answer) => deleteSession(diary, id, answer)

/** Whether it asked, the Shelf afterwards, and its result. */
async function act(write, alreadyCounted) {
  let asked = false
  const result = await write().catch((error) => {
    if (!(error instanceof CountQuestion)) throw error
    asked = true
    return write(alreadyCounted)
  })
  return [asked, (await quantities(diary)).A, result]
}
const outcome = async (...args) => (await act(...args)).slice(0, 2)

test.each([
  [true, 80, 50],
  [false, 44, 70],
])(
  "with Already counted %p, last year's session leaves %d, and a delete after a count %d",
  async (answer, afterOld, afterDelete) => {
    const [asked, shelf, today] = await act(log({ time: "00:05", ...using("20") }))
    expect([asked, shelf]).toEqual([false, 80])
    const [askedOld, shelfOld, old] = await act(log({ date: "2026-03-01", ...using("36") }), answer)
    expect([askedOld, shelfOld]).toEqual([true, afterOld])
    expect(await outcome(edit(old.id, using("40")))).toEqual([false, answer ? 80 : 40])
    expect((await diary.db.read(readUsageTotals)).taken).toEqual([{ productId, taken: 60_000 }])
    expect(await outcome(remove(old.id))).toEqual([false, 80])

    setClock("2027-01-10T12:00")
    await adjustStock(diary, productId, "correction", 50_000)
    expect(await outcome(edit(today.id, { notes: "x" }))).toEqual([false, 50])
    expect(await outcome(remove(today.id), answer)).toEqual([true, afterDelete])
  },
)

test("a count later on the session's own day asks, even one that changed nothing, and a restock never does", async () => {
  const { id } = await logSession(diary, { treatmentId, ...using("20") })
  setClock("2027-01-06T13:00")
  await adjustStock(diary, productId, "restock", 10_000)
  expect(await outcome(edit(id, using("25")))).toEqual([false, 85])
  await adjustStock(diary, productId, "correction", 85_000)
  expect(await outcome(edit(id, using("30")), true)).toEqual([true, 85])
  expect(await outcome(edit(id, using("35")))).toEqual([false, 85])
})

test.each([
  [true, [100, 50]],
  [false, [100, 50, 86]],
])(
  "a count keeps its total when an earlier session goes, with Already counted %p",
  async (answer, totals) => {
    setClock("2027-01-06T13:00")
    const { id } = await logSession(diary, { treatmentId, ...using("36") })
    setClock("2027-01-07T12:00")
    await adjustStock(diary, productId, "correction", 50_000)
    setClock("2027-01-08T12:00")
    await deleteSession(diary, id, answer)
    let left = 0
    expect((await allRecords(diary)).stockMoves.map(({ delta }) => (left += delta / 1000))).toEqual(
      totals,
    )
  },
)

test("one question names every product, and writes nothing", async () => {
  const other = await addProduct(diary, { name: "B" })
  const before = await allRecords(diary)
  const lines = [line(productId, "1"), line(other, "2")]
  await expect(log({ date: "2026-03-01", lines })()).rejects.toMatchObject({
    changes: [
      { productId, delta: -1000, countedOn: "2027-01-06" },
      { productId: other, delta: -2000 },
    ],
  })
  expect(await allRecords(diary)).toEqual(before)
})

test("whatever is done to past sessions, Already counted leaves the Shelf as it was counted", async () => {
  const step = fc.tuple(
    fc.constantFrom("log", "edit", "delete", "count"),
    fc.nat(),
    fc.integer({ min: 1, max: 99 }),
  )
  const ids = []
  let [counted, minute] = [100, 0]
  for (const [kind, pick, amount] of fc.sample(step, { seed: 12, numRuns: 80 })) {
    jest.setSystemTime(Date.parse("2027-01-06T12:00Z") + 60_000 * ++minute)
    const id = ids[pick % ids.length]
    if (kind === "log")
      ids.push((await act(log({ date: "2026-03-01", ...using(`${amount}`) }), true))[2].id)
    if (kind === "edit" && id) await act(edit(id, using(`${amount}`)), true)
    if (kind === "delete" && id) await act(remove(ids.splice(ids.indexOf(id), 1)[0]), true)
    if (kind === "count")
      await adjustStock(diary, productId, "correction", (counted = amount) * 1000)
    expect(await quantities(diary)).toEqual({ A: counted })
  }
  expect(checkIntegrity(await allRecords(diary))).toBeUndefined()
})

test("the batch on offer is that of the latest other session, by its date", async () => {
  const withBatch = (date, batch) =>
    logSession(diary, { treatmentId, date, lines: [line(productId, "1", { batch })] })
  const latest = await withBatch("2026-09-01", "NEW")
  await withBatch("2026-03-01", "OLD")
  await withBatch("2026-10-01", "")
  const offer = async (id) =>
    (await diary.db.read((sql) => readBatchOffer(sql, productId, id))).batch
  expect([await offer("a new one"), await offer(latest.id)]).toEqual(["NEW", "OLD"])
})

test("a unit is fixed by a saved record, and not by a draft", async () => {
  await keepDraft(diary, newDraft(using("1")))
  await addProduct(diary, { name: "A", unit: "g" }, productId)
  await logSession(diary, { treatmentId, lines: [line(productId, "1", { unit: "g" })] })
  await expect(addProduct(diary, { name: "A", unit: "ml" }, productId)).rejects.toMatchObject(
    refusal("unitFixed"),
  )
})
