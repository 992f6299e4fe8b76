import { SessionEditor } from "app/models/editors/session-editor"
import { openDiary } from "app/services/diary"
import {
  addProduct,
  addTreatment,
  faceMap,
  line,
  logSession,
  point,
  quantities,
} from "test/support/diary"

let diary, treatmentId, a, b
beforeEach(async () => {
  diary = await openDiary()
  treatmentId = await addTreatment(diary)
  a = await addProduct(diary, { name: "A" })
  b = await addProduct(diary, { name: "B" })
})

/** Logs 2 × 0.4 ml of A with these lines, and opens a repeat of it. */
async function repeat(change) {
  const maps = faceMap(
    ...[0.3, 0.6].map((x) => point({ x, productId: a, unit: "ml", amount: "0.4" })),
  )
  const { id } = await logSession(diary, { treatmentId, maps, ...change })
  return SessionEditor.open(diary, { repeatOf: id })
}
const shown = (editor) =>
  editor.lines.map(({ productId, amount }) => `${productId === a ? "A" : "B"} ${amount}`)
const setPoints = (editor, change) =>
  editor.map.points.forEach(({ id }) => editor.map.edit(id, change))

test("a typed total repeats, until both points change to B: then 0.8 of B leaves, and no A", async () => {
  const editor = await repeat({ lines: [line(a, "1")] })
  expect(shown(editor)).toEqual(["A 1"])
  setPoints(editor, { productId: b, unit: "ml" })
  expect(shown(editor)).toEqual(["B 0.8"])
  await editor.save()
  expect(await quantities(diary)).toEqual({ A: 9, B: 9.2 })
})

test("a total that is typed again in the repeat stays", async () => {
  const editor = await repeat({ lines: [line(a, "1")] })
  editor.changeLine(editor.lines[0].id, { amount: "1.5" })
  setPoints(editor, { amount: "0.5" })
  expect(shown(editor)).toEqual(["A 1.5"])
})

test.each([
  ["a removed line", () => ({ removedLines: [{ productId: a, unit: "ml" }] }), []],
  ["two lines", () => ({ lines: [line(a, "0.5"), line(a, "0.3")] }), ["A 0.5", "A 0.3"]],
])("%s of a copy gives way to the map's total once that changes", async (_, change, copied) => {
  const editor = await repeat(change())
  expect(shown(editor)).toEqual(copied)
  setPoints(editor, { amount: "1" })
  expect(await editor.save()).toMatchObject({
    usages: [{ amount: 2000, followsMap: true }],
    removedLines: [],
  })
})

test("a line follows the map again once a second line of its product is removed", async () => {
  const editor = await repeat({})
  editor.addLine()
  editor.changeLine(editor.lines[1].id, { productId: a, unit: "ml" })
  setPoints(editor, { amount: "1" })
  expect(shown(editor)).toEqual(["A 0.8", "A "])
  editor.changeLine(editor.lines[1].id, null)
  setPoints(editor, { amount: "2" })
  expect(shown(editor)).toEqual(["A 4"])
})
