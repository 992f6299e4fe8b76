import { readUsageTotals } from "app/db/insights"
import { listProducts } from "app/db/products"
import { formatStock } from "app/i18n/format"
import { SessionEditor } from "app/models/editors/session-editor"
import { readBatchOffer } from "app/models/queries/editor-context"
import { checkIntegrity } from "app/rules/settings/integrity"
import { answersTo } from "app/rules/shelf/counts"
import { stockLevel } from "app/rules/shelf/stock"
import { openDiary } from "app/services/diary"
import { keepDraft } from "app/services/drafts"
import { saveSession } from "app/services/sessions"
import { adjustStock } from "app/services/shelf"
import { setClock } from "test/support/clock"
import {
  addProduct,
  addTreatment,
  allRecords,
  deleteAnswering,
  line,
  logSession,
  newDraft,
  quantities,
  refusal,
  saveAnswering,
} from "test/support/diary"

let diary, treatmentId, productId
beforeEach(async () => {
  setClock("2027-01-06T20:00")
  diary = await openDiary()
  treatmentId = await addTreatment(diary)
  productId = await addProduct(diary, { name: "A", quantity: "100" })
})

const using = (amount) => ({ lines: [line(productId, amount)] })
/** Opens a form and fills it in. */
async function form(start, { amount, ...fields }) {
  const editor = await SessionEditor.open(diary, start)
  const { usage } = editor
  editor.setFields(fields)
  if (!usage.lines.length) {
    usage.add()
    usage.changeProduct(usage.lines[0], editor.context.products.get(productId))
  }
  if (amount) usage.change(usage.lines[0], { amount })
  return editor
}

const shelf = async () => (await quantities(diary)).A

/** The line's switch before Save, whether Save asked, and the Shelf afterwards. */
async function saved(editor, answer) {
  const shown = editor.usage.settlements[0]?.alreadyCounted
  return [shown, await saveAnswering(editor, answer), await shelf()]
}

test.each([
  [true, 50],
  [false, 70],
])(
  "sessions around a count of 100 at 20:00, ending in a delete with Already counted %p",
  async (answer, left) => {
    const first = await form({}, { time: "19:30", amount: "20" })
    expect(await saved(first)).toEqual([undefined, false, 80])
    expect(await saved(await form({}, { time: "09:00", amount: "5" }), true)).toEqual([
      undefined,
      true,
      80,
    ])
    const old = await form({}, { date: "2026-03-01", amount: "36" })
    expect(await saved(old)).toEqual([true, false, 80])
    expect(await saved(await form({ id: old.id }, { date: "2027-01-07", amount: "40" }))).toEqual([
      undefined,
      false,
      40,
    ])
    expect(await saved(await form({ id: old.id }, { date: "2026-03-01" }))).toEqual([
      true,
      false,
      80,
    ])
    expect((await diary.db.read(readUsageTotals)).taken).toEqual([{ productId, taken: 65_000 }])

    setClock("2027-01-10T12:00")
    await adjustStock(diary, productId, "correction", 50_000)
    expect(await saved(await form({ id: first.id }, { notes: "x" }))).toEqual([
      undefined,
      false,
      50,
    ])
    expect([await deleteAnswering(diary, first.id, answer), await shelf()]).toEqual([true, left])
    expect(checkIntegrity(await allRecords(diary))).toBeUndefined()
  },
)

test("an answer stays in sight as a switch, which can be changed", async () => {
  const first = await form({}, { time: "09:00", amount: "5" })
  expect(await saved(first, false)).toEqual([undefined, true, 95])
  const edit = await form({ id: first.id }, {})
  expect(edit.usage.settlements).toMatchObject([{ alreadyCounted: false }])
  edit.usage.answer(answersTo(edit.usage.settlements, true))
  expect(await saved(edit)).toEqual([true, false, 100])
  expect([await deleteAnswering(diary, first.id), await shelf()]).toEqual([false, 100])
})

test("a session that was saved before a count is earlier whatever its time, and a restock is no count", async () => {
  const { id } = await logSession(diary, { treatmentId, time: "23:00", ...using("20") })
  await adjustStock(diary, productId, "restock", 10_000)
  expect(await saved(await form({ id }, { amount: "25" }))).toEqual([undefined, false, 85])
  await adjustStock(diary, productId, "correction", 85_000)
  expect(await saved(await form({ id }, { amount: "30" }), true)).toEqual([undefined, true, 85])
  expect(await saved(await form({ id }, { amount: "35" }))).toEqual([true, false, 85])
})

test("a save with an open question writes nothing", async () => {
  const before = await allRecords(diary)
  const draft = newDraft({ treatmentId, date: "2026-03-01", ...using("1") })
  await expect(saveSession(diary, draft)).rejects.toMatchObject(refusal("countUnanswered"))
  expect(await allRecords(diary)).toEqual(before)
})

test("a product whose quantity was left blank asks nothing and is never red, until it is counted", async () => {
  productId = await addProduct(diary, { name: "B", quantity: "", lowThreshold: "1" })
  const editor = await form({}, { date: "2026-03-01", amount: "2" })
  expect([editor.usage.overdrawn, await saveAnswering(editor)]).toEqual([[], false])
  const shown = async () =>
    (await diary.db.read(listProducts))
      .slice(1)
      .flatMap((one) => [formatStock(one), stockLevel(one)])
  expect(await shown()).toEqual(["Not counted", "enough"])
  await adjustStock(diary, productId, "correction", 1000)
  expect(await shown()).toEqual(["1 ml", "low"])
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
