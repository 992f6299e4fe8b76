import { SessionEditor } from "app/models/editors/session-editor"
import { openDiary } from "app/services/diary"
import { addProduct, addTreatment, quantities } from "test/support/diary"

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
  editor.lines.map(
    ({ productId, amount, unit }) => `${productId === A ? "A" : "B"} ${amount} ${unit}`,
  )
const changeLine = (index, change) => editor.changeLine(editor.lines[index].id, change)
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

test("a line keeps following the map across saves, and keeps its batch number", async () => {
  addPoint({ productId: A, amount: "1" })
  changeLine(0, { batch: "L1" })
  await saveAndReopen()
  addPoint()
  expect(editor.lines).toMatchObject([{ amount: "2", batch: "L1" }])
  for (const { id } of editor.map.points) editor.map.remove(id)
  expect(lines()).toEqual([])
  editor.map.undo()
  expect(editor.lines).toMatchObject([{ amount: "1", batch: "L1" }])
})

test("a batch number stays with its product", () => {
  addPoint({ productId: A, amount: "1" })
  changeLine(0, { batch: "L1" })
  changeLine(0, { unit: "units" })
  expect(editor.lines).toMatchObject([{ productId: A, batch: "L1" }])
  changeLine(0, { productId: B })
  expect(editor.lines).toMatchObject([{ productId: B, batch: "" }])
})

test("a line that was typed over stays so, across later edits too", async () => {
  addPoint({ productId: A, amount: "1" })
  changeLine(0, { amount: "1.5" })
  await saveAndReopen()
  addPoint()
  expect(lines()).toEqual(["A 1.5 ml"])
  expect(editor.totals[0].amount).toBe(2000)
})

test("a line that was removed stays removed, until the user asks for the total", async () => {
  addPoint({ productId: A, amount: "1" })
  changeLine(0, null)
  await saveAndReopen()
  addPoint()
  expect(lines()).toEqual([])
  expect(await quantities(diary)).toEqual({ A: 10, B: 10 })
  editor.bringBackLine(editor.totals[0])
  expect(lines()).toEqual(["A 2 ml"])
})

test("two lines of one product stay as they are", async () => {
  addPoint({ productId: A, amount: "1" })
  editor.addLine()
  changeLine(1, { productId: A, unit: "ml" })
  changeLine(1, { amount: "0.5" })
  await saveAndReopen()
  addPoint()
  expect(lines()).toEqual(["A 1 ml", "A 0.5 ml"])
})

test("a map's line that is given another product does not come back beside it", () => {
  addPoint({ productId: A, amount: "1" })
  changeLine(0, { productId: B, unit: "ml" })
  expect(lines()).toEqual(["B 1 ml"])
})

test("a product chosen before the map was drawn takes the map's total, and an empty line is dropped", async () => {
  editor.addLine()
  changeLine(0, { productId: A, unit: "ml" })
  addPoint({ productId: A, amount: "1" })
  expect(lines()).toEqual(["A 1 ml"])
  editor.addLine()
  expect((await editor.save()).usages).toMatchObject([{ amount: 1000, followsMap: true }])
})

test("a line that changed product never shares its id with the map's line that returns", async () => {
  addPoint({ productId: A, amount: "1" })
  changeLine(0, { amount: "2" })
  changeLine(0, { productId: B, unit: "ml" })
  editor.bringBackLine(editor.totals[0])
  changeLine(1, { batch: "L1" })
  await editor.save()
  expect(await quantities(diary)).toEqual({ A: 9, B: 8 })
})

test("what was taken from the Shelf is asked again when its amount changes", async () => {
  addPoint({ productId: A, amount: "20", unit: "units" })
  changeLine(0, { taken: "0.2" })
  await saveAndReopen()
  expect(editor.lines[0].taken).toBe("0.2")
  addPoint()
  expect(editor.lines).toMatchObject([{ amount: "40", taken: "" }])
  changeLine(0, { taken: "0.4" })
  changeLine(0, { amount: "50" })
  expect(editor.lines[0].taken).toBe("")
})

test("a product picked by mistake does not block its later map total", () => {
  editor.addLine()
  changeLine(0, { productId: A, unit: "ml", amount: "2" })
  changeLine(0, { productId: B })
  addPoint({ productId: A, amount: "1" })
  expect(lines()).toEqual(["B 2 ml", "A 1 ml"])
})
