import { screen, waitFor } from "@testing-library/react-native"
import { gone, launch, prepare, press, see, type } from "test/support/app"
import { setClock } from "test/support/clock"
import { addTreatment, faceMap, logSession, point } from "test/support/diary"

beforeEach(async () => {
  setClock("2027-03-03T08:00")
  await prepare(async (diary) => {
    const treatmentId = await addTreatment(diary)
    for (const date of ["2025-06-08", "2026-06-08", "2027-03-01"]) {
      await logSession(diary, { treatmentId, date, maps: faceMap(point({ x: 0.68, y: 0.54 })) })
    }
  })
  await launch()
  await press("Sessions", "tab")
})

test("a row of another year shows it, and the list outlives a visit to Photos", async () => {
  const row = await see("Jun 8, 2025")
  await see("Mon, Mar 1")
  await press("Photos", "radio")
  await gone("Jun 8, 2025")
  await press("List", "radio")
  expect((await see("Jun 8, 2025")) === row).toBe(true)
})

test("deleting a session from History here returns there", async () => {
  await type("Search", "left cheek")
  await press("History here: Left cheek")
  await press(/Jun 8, 2025/)
  await press("Delete")
  await press("Delete")
  await waitFor(() => expect(screen.getAllByTestId("history-row")).toHaveLength(2))
})

test("a layout that arrives after the list has shrunk is dropped", async () => {
  let cell = (await screen.findAllByTestId("session-row")).at(-1)
  while (cell.type !== "View" || !cell.props.onLayout) cell = cell.parent
  const { onLayout } = cell.props
  await type("Search", "2027")
  await gone("Jun 8, 2025")
  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 81 } } })).not.toThrow()
})
