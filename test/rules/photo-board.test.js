import { PhotoBoard } from "app/models/editors/photo-board"

const [first, second] = ["a", "b"].map((id) => ({ id, width: 300, height: 400, framing: null }))

test("a cover stays on what it covers when the photo is framed afterwards", () => {
  const board = new PhotoBoard([first, second], () => {})
  board.cover(true)
  const { bar } = board.arranged[0]
  board.setFraming(0, { zoom: 3, x: 0.7, y: 0.7 })
  expect(board.arranged[0]).toMatchObject({ bar, framing: { zoom: 3 } })
})

test("a late photo fills an empty place, and never doubles or replaces a shown one", () => {
  const board = new PhotoBoard([null, first], () => {})
  board.fillGaps([first, second])
  expect(board.slots).toEqual([null, first])
  board.fillGaps([second, first])
  expect(board.slots).toEqual([second, first])
})
