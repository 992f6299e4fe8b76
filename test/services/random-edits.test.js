import { listTreatments } from "app/db/treatments"
import { SessionEditor } from "app/models/editors/session-editor"
import { readDeletion } from "app/models/queries/editor-context"
import { nextDueDate } from "app/rules/calendar/due-dates"
import { unique } from "app/rules/collections"
import { ofProduct } from "app/rules/editor/usage-lines"
import { allPoints } from "app/rules/map/map-totals"
import { checkIntegrity } from "app/rules/settings/integrity"
import { answersTo, openQuestions } from "app/rules/shelf/counts"
import { openDiary } from "app/services/diary"
import { adjustStock } from "app/services/shelf"
import { seeded } from "test/sample/random"
import { setClock } from "test/support/clock"
import {
  addProduct,
  addTreatment,
  allRecords,
  deleteAnswering,
  quantities,
  saveAnswering,
} from "test/support/diary"
import { phone } from "test/support/phone"

// Plays seeded edits on the editor's own model, and checks the diary against a tally of its own.
const DAYS = ["2026-03-01", "2026-09-01", "2027-01-05", "2027-01-07"]
const AMOUNTS = ["0.1", "0.4", "1", "2.5"]
const thousandths = (text) => Math.round(Number(text) * 1000) || null
let diary, treatmentIds, productIds

async function freshDiary() {
  phone.reset()
  setClock("2027-01-06T12:00")
  diary = await openDiary()
  treatmentIds = [
    await addTreatment(diary, { name: "S" }, "S"),
    await addTreatment(diary, { name: "T" }, "T"),
  ]
  productIds = [
    await addProduct(diary, { name: "A" }, "A"),
    await addProduct(diary, { name: "B" }, "B"),
  ]
}

function editsOf(editor, { pick, next, chance }) {
  const { usage, map } = editor
  const onLine = (act) => () => usage.lines.length && act(pick(usage.lines))
  const onPoint = (act) => () => map.points.length && act(pick(map.points).id)
  const product = () => editor.context.products.get(pick(productIds))
  const measure = () => ({ productId: pick(productIds), unit: "ml", amount: pick(AMOUNTS) })
  return [
    () => editor.setFields({ treatmentId: pick(treatmentIds) }),
    () => editor.setFields({ date: pick(DAYS) }),
    () => editor.setTouchUp(chance(0.8)),
    () => (map.add({ x: 0.4 + next() / 5, y: 0.3 }), map.edit(map.selected.id, measure())),
    onPoint((id) => map.edit(id, measure())),
    onPoint((id) => map.edit(id, { unit: pick(["ml", "units"]) })),
    onPoint((id) => map.remove(id)),
    () => map.undo(),
    () => (usage.add(), usage.changeProduct(usage.lines.at(-1), product())),
    onLine((line) => usage.change(line, { amount: pick(AMOUNTS) })),
    onLine((line) => usage.change(line, { unit: pick(["ml", "vials"]) })),
    onLine((line) => usage.change(line, { batch: pick(["X", "Y"]) })),
    onLine((line) =>
      usage.changeProduct(line, editor.context.products.get(line.productId === "A" ? "B" : "A")),
    ),
    onLine((line) => usage.remove(line)),
    () => usage.undo(),
    () =>
      editor.isNew && editor.context.lastTime && usage.startFrom(editor.context.lastTime.session),
    () =>
      usage.answer(
        answersTo(
          usage.settlements.filter(({ alreadyCounted }) => alreadyCounted !== undefined),
          chance(0.5),
        ),
      ),
  ]
}

/** Answers and fills in whatever would stop Save. */
function finish(editor, { pick, chance }) {
  const { usage } = editor
  for (const id of usage.changedOnMap) usage[pick(["takeMapTotal", "keepAsTyped"])](id)
  for (const field of ["amount", "taken"]) {
    for (const line of usage.lines)
      if (usage.problemsOf(line)[field]) usage.change(line, { [field]: pick(AMOUNTS) })
  }
  usage.answer(answersTo(openQuestions(usage.settlements), chance(0.5)))
}

const takenBy = (lines, id) =>
  lines.filter(({ productId }) => productId === id).reduce((sum, { taken }) => sum + taken, 0)

async function play(seed) {
  const random = seeded(seed)
  const { pick, int, chance } = random
  const shown = new Map()
  // For each product: its last count, what each session had taken by then, and each answer since.
  const counts = Object.fromEntries(
    productIds.map((id) => [id, { total: 10_000, taken: {}, answers: {} }]),
  )
  const living = () => [...shown].filter(([, { deleted }]) => !deleted).map(([id]) => id)

  for (let step = 0; step < 25; step++) {
    jest.setSystemTime(Date.now() + 60_000)
    const [act, id] = [
      pick(["new", "new", "edit", "edit", "again", "count", "delete"]),
      pick(living()),
    ]
    if (act === "count") {
      const [productId, total] = [pick(productIds), int(0, 20) * 1000]
      await adjustStock(diary, productId, "correction", total)
      const taken = Object.fromEntries(
        [...shown].map(([key, { lines }]) => [key, takenBy(lines, productId)]),
      )
      counts[productId] = { total, taken, answers: {} }
    } else if (act === "delete" && id) {
      const [{ questions, touchUps }, answer] = [
        await diary.db.read((sql) => readDeletion(sql, id)),
        chance(0.5),
      ]
      await deleteAnswering(diary, id, answer)
      for (const { productId } of questions) counts[productId].answers[id] = answer
      for (const touchUp of touchUps) shown.get(touchUp.id).touchUpOf = null
      shown.set(id, { lines: [], deleted: true })
    } else {
      const editor = await SessionEditor.open(diary, {
        treatmentId: "S",
        ...{ edit: { id }, again: { repeatOf: id } }[act],
      })
      const untouched = openQuestions(editor.usage.settlements)
      if (!editor.isNew) expect(untouched).toEqual([])
      for (let count = int(0, 8); count > 0; count--) {
        pick(editsOf(editor, random))()
        await editor.refresh()
      }
      finish(editor, random)
      for (const productId of productIds)
        counts[productId].answers[editor.id] = ofProduct(
          productId,
          editor.usage.settlements,
        )[0]?.alreadyCounted
      for (const touchUp of editor.freedTouchUps) shown.get(touchUp.id).touchUpOf = null
      const { lines } = editor.usage
      expect(unique(lines.map((line) => line.id))).toHaveLength(lines.length)
      shown.set(editor.id, {
        touchUpOf: editor.isTouchUp ? editor.context.lastTime.session.id : null,
        points: editor.map.points.map(({ productId, amount }) => [productId, thousandths(amount)]),
        lines: lines.map(({ productId, unit, amount, taken, batch }) => ({
          ...{ productId, unit, batch },
          amount: thousandths(amount),
          taken: thousandths(unit === "ml" ? amount : taken),
        })),
      })
      await editor.save()
    }

    const records = await allRecords(diary)
    expect([seed, step, checkIntegrity(records), records.sessions.length]).toEqual([
      seed,
      step,
      undefined,
      living().length,
    ])
    for (const { id: key, touchUpOf, usages, maps } of records.sessions) {
      const points = allPoints(maps).map(({ productId, amount }) => [productId, amount])
      expect({ seed, step, touchUpOf, lines: usages, points }).toMatchObject({
        seed,
        step,
        ...shown.get(key),
      })
    }
    const tally = Object.entries(counts).map(([productId, { total, taken, answers }]) =>
      [...shown].reduce(
        (left, [key, { lines }]) =>
          left - (answers[key] ? 0 : takenBy(lines, productId) - (taken[key] ?? 0)),
        total,
      ),
    )
    expect([seed, step, records.products.map(({ quantity }) => quantity)]).toEqual([
      seed,
      step,
      tally,
    ])
  }
}

test("after any run of edits, each record is what its form showed, and the Shelf is their sum", async () => {
  for (let seed = 1; seed <= 25; seed++) {
    await freshDiary()
    await play(seed)
  }
})

test("the same facts give the same diary, in any order and however they were corrected", async () => {
  async function enter(facts, random) {
    await freshDiary()
    const shuffled = (items) =>
      items
        .map((item) => [random.next(), item])
        .sort(([a], [b]) => a - b)
        .map(([, item]) => item)
    const ids = new Map()
    // First with another session's details, and then put right.
    for (const isRight of [false, true]) {
      for (const fact of shuffled(facts).filter(() => isRight || random.chance(0.5))) {
        const { treatmentId, date, productId, amount, typed } = isRight ? fact : random.pick(facts)
        const editor = await SessionEditor.open(diary, { id: ids.get(fact) })
        const { map, usage } = editor
        if (!map.points.length) map.add({ x: 0.5, y: 0.3 })
        for (const act of shuffled([
          () => editor.setFields({ treatmentId }),
          () => editor.setFields({ date }),
          () => map.edit(map.points[0].id, { productId, unit: "ml" }),
          () => map.edit(map.points[0].id, { amount }),
        ]))
          act()
        for (const id of productIds) usage.takeMapTotal(id)
        if (typed) usage.change(usage.lines[0], { amount: typed })
        await saveAnswering(editor, true)
        ids.set(fact, editor.id)
      }
    }
    const { sessions } = await allRecords(diary)
    const told = sessions.map((session) =>
      JSON.stringify(session, (key, value) => (key === "id" ? undefined : value)),
    )
    return [
      told.sort(),
      await quantities(diary),
      (await diary.db.read(listTreatments)).map(nextDueDate),
    ]
  }

  for (let seed = 1; seed <= 15; seed++) {
    const random = seeded(seed)
    const { pick } = random
    const facts = Array.from({ length: 4 }, () => ({
      treatmentId: pick(["S", "T"]),
      date: pick(DAYS),
      productId: pick(["A", "B"]),
      amount: pick(AMOUNTS),
      typed: pick([null, "3"]),
    }))
    expect(await enter(facts, random)).toEqual(await enter(facts, random))
  }
})
