import { SessionEditor } from "app/models/editors/session-editor"
import { openDiary } from "app/services/diary"
import { addProduct, addTreatment, quantities, refusal } from "test/support/diary"

let diary, editor, A, B
beforeEach(async () => {
  diary = await openDiary()
  await addTreatment(diary)
  A = await addProduct(diary, { name: "A" })
  B = await addProduct(diary, { name: "B" })
  editor = await SessionEditor.open(diary, {})
})

function addPoint(details) {
  editor.map.add({ x: 0.5, y: 0.5 })
  if (details) editor.map.edit(editor.map.selected.id, { unit: "ml", ...details })
}
const lines = () =>
  editor.usage.lines.map(({ productId, amount, unit, batch }) =>
    `${productId === A ? "A" : "B"} ${amount} ${unit} ${batch}`.trim(),
  )
const changeLine = (index, change) => editor.usage.change(editor.usage.lines[index], change)
const setProduct = (index, id) =>
  editor.usage.changeProduct(editor.usage.lines[index], editor.context.products.get(id))
const setPoints = (change) => editor.map.points.forEach(({ id }) => editor.map.edit(id, change))

function addLine(productId, change) {
  const index = editor.usage.lines.length
  editor.usage.add()
  setProduct(index, productId)
  if (change) changeLine(index, change)
}

async function logAgain() {
  editor = await SessionEditor.open(diary, { repeatOf: (await editor.save()).id })
}

async function saveAndReopen() {
  editor = await SessionEditor.open(diary, { id: (await editor.save()).id })
}

test("points add up across outlines, for each product and unit", async () => {
  addPoint({ productId: A, amount: "0,1" })
  addPoint()
  editor.map.show("body-back")
  addPoint()
  addPoint({ productId: A, amount: "2", unit: "units" })
  addPoint({ productId: B, amount: "" })
  expect(lines()).toEqual(["A 0.3 ml", "A 2 units"])
  changeLine(1, { taken: "0.5" })
  await editor.save()
  expect(await quantities(diary)).toEqual({ A: 9.2, B: 10 })
})

describe("with 2 × 0.4 ml of A on the map", () => {
  beforeEach(() => {
    addPoint({ productId: A, amount: "0.4" })
    addPoint()
  })

  test("a line follows across saves, and its batch number outlives its total", async () => {
    changeLine(0, { batch: "X" })
    await saveAndReopen()
    addPoint()
    expect(lines()).toEqual(["A 1.2 ml X"])
    setPoints({ unit: "units" })
    expect(lines()).toEqual(["A 1.2 units X"])
    setPoints({ amount: "" })
    expect(lines()).toEqual(["A  ml X"])
  })

  test("typed over as 1 ml, it takes 1 ml with no question, in a repeat too", async () => {
    changeLine(0, { amount: "1" })
    await logAgain()
    await editor.save()
    expect(await quantities(diary)).toEqual({ A: 8, B: 10 })
  })

  test.each([
    ["at once", () => {}, 10],
    ["in Edit", saveAndReopen, 10],
    ["in Log again", logAgain, 9],
  ])("typed over, it asks when both points become B %s", async (_, reopen, left) => {
    changeLine(0, { amount: "1" })
    await reopen()
    setPoints({ productId: B })
    await expect(editor.save()).rejects.toMatchObject(refusal("mapTotalChanged"))
    editor.usage.takeMapTotal(A)
    await editor.save()
    expect(await quantities(diary)).toEqual({ A: left, B: 9.2 })
  })

  test("two lines ask when a point changes, and either answer keeps both batches", async () => {
    changeLine(0, { amount: "0.5", batch: "X" })
    addLine(A, { amount: "0.3", batch: "Y" })
    editor.map.edit(editor.map.selected.id, { amount: "0.5" })
    expect(editor.usage.changedOnMap).toEqual([A])
    editor.usage.takeMapTotal(A)
    expect(lines()).toEqual(["A 0.9 ml X, Y"])
    editor.usage.undo()
    editor.usage.keepAsTyped(A)
    await saveAndReopen()
    expect([lines(), editor.usage.changedOnMap]).toEqual([["A 0.5 ml X", "A 0.3 ml Y"], []])
  })

  test("as 1 vial, it takes 0.8 ml once", async () => {
    changeLine(0, { unit: "vials" })
    changeLine(0, { amount: "1" })
    changeLine(0, { taken: "0.8" })
    await saveAndReopen()
    expect([lines(), await quantities(diary)]).toEqual([["A 1 vials"], { A: 9.2, B: 10 }])
  })

  test("the line's product becomes B on the points too, with Undo", async () => {
    const products = () => editor.map.points.map(({ productId }) => productId)
    changeLine(0, { batch: "X" })
    setProduct(0, B)
    expect([lines(), products(), editor.usage.undoStep.kind]).toEqual([
      ["B 0.8 ml"],
      [B, B],
      "productAndPoints",
    ])
    editor.usage.undo()
    expect([lines(), products()]).toEqual([["A 0.8 ml X"], [A, A]])
  })

  test("a removed line has Undo, and stays removed until the user asks for the total", async () => {
    const remove = () => editor.usage.remove(editor.usage.lines[0])
    remove()
    editor.usage.undo()
    expect(lines()).toEqual(["A 0.8 ml"])
    remove()
    await saveAndReopen()
    addPoint()
    expect([lines(), editor.usage.changedOnMap]).toEqual([[], [A]])
    editor.usage.takeMapTotal(A)
    expect(lines()).toEqual(["A 1.2 ml"])
  })

  test("its copy is taken back when another treatment is chosen next", async () => {
    const { treatmentId } = await editor.save()
    editor = await SessionEditor.open(diary, {})
    editor.usage.startFrom(editor.context.lastTime.session)
    editor.chooseTreatment({ treatmentId, treatmentName: "" })
    expect(lines()).toEqual(["A 0.8 ml"])
    editor.chooseTreatment({ treatmentId: null, treatmentName: "Filler" })
    expect([lines(), editor.map.points]).toEqual([[], []])
  })

  test("Start from this keeps the marks on an outline that it did not use", async () => {
    await editor.save()
    editor = await SessionEditor.open(diary, {})
    editor.map.show("head-top")
    addPoint({ productId: B, amount: "3" })
    editor.usage.startFrom(editor.context.lastTime.session)
    expect(lines()).toEqual(["A 0.8 ml", "B 3 ml"])
  })

  test("Start from this copies it over what was typed, with Undo", async () => {
    await editor.save()
    editor = await SessionEditor.open(diary, {})
    editor.setFields({ notes: "Mine", technique: "Mine" })
    addPoint({ productId: B, amount: "3" })
    editor.usage.startFrom(editor.context.lastTime.session)
    expect([lines(), editor.fields]).toMatchObject([
      ["A 0.8 ml"],
      { notes: "Mine", technique: "Mine" },
    ])
    editor.usage.undo()
    expect(lines()).toEqual(["B 3 ml"])
  })
})

test("a product chosen before the map was drawn takes the map's total, and an empty line is dropped", async () => {
  addLine(A)
  addPoint({ productId: A, amount: "1" })
  editor.usage.add()
  expect((await editor.save()).usages).toMatchObject([{ amount: 1000, followsMap: true }])
})

test("what was taken from the Shelf is asked again when its amount changes", async () => {
  addPoint({ productId: A, amount: "20", unit: "units" })
  changeLine(0, { taken: "0.2" })
  await saveAndReopen()
  expect(editor.usage.lines[0].taken).toBe("0.2")
  addPoint()
  expect(editor.usage.lines).toMatchObject([{ amount: "40", taken: "" }])
  changeLine(0, { taken: "0.4" })
  changeLine(0, { amount: "50" })
  expect(editor.usage.lines[0].taken).toBe("")
})

test("a product picked by mistake does not block its later map total", () => {
  addLine(A, { amount: "2" })
  setProduct(0, B)
  addPoint({ productId: A, amount: "1" })
  expect(lines()).toEqual(["B 2 ml", "A 1 ml"])
})

test("a wrong unit is put right on every point at once, but never under another number", async () => {
  addPoint({ productId: A, amount: "2", unit: "units" })
  addPoint()
  addPoint({ productId: B, amount: "1", unit: "units" })
  const isOffered = () => editor.usage.offersUnitToMap(editor.usage.lines[0])
  expect(isOffered()).toBe(false)
  changeLine(0, { unit: "ml", amount: "0.2" })
  expect(isOffered()).toBe(false)
  changeLine(0, { amount: "4", batch: "X" })
  expect(isOffered()).toBe(true)
  editor.usage.giveUnitToMap(editor.usage.lines[0])
  expect([editor.map.points.map(({ unit }) => unit), lines(), editor.usage.followsMap(A)]).toEqual([
    ["ml", "ml", "units"],
    ["A 4 ml X", "B 1 units"],
    true,
  ])
})

test("a batch that goes with a changed product is named", () => {
  addLine(A, { amount: "1", batch: "X" })
  setProduct(0, B)
  expect([lines(), editor.usage.droppedBatch]).toEqual([["B 1 ml"], "X"])
  setProduct(0, A)
  expect(editor.usage.droppedBatch).toBeUndefined()
})
