import { expect, test } from "./support/fixtures"
import { gridOfPoints, imageFile, twoPhotos } from "./support/user"

/** The taps that the steps take from the Calendar. */
async function counted(user, steps) {
  await user.tab("Calendar")
  user.taps = 0
  await steps()
  return user.taps
}

test("a first launch becomes a saved session in 3 taps and 1 field, with no due date", async ({
  user,
}) => {
  await user.begin()
  await user.tap("Log session")
  await expect(user.field("Treatment")).toBeFocused()
  await user.page.keyboard.type("Needling")
  await user.save()
  expect(user.taps).toBe(3)
  await expect(user.sessions).toContainText("Needling")
  await expect(user.all("due-row")).toHaveCount(0)
  await user.tap(user.sessions)
  await expect(user.button("Set how often, to get a due date")).toBeVisible()
})

test("a due card becomes a saved repeat in 3 taps, with last time's notes in sight", async ({
  user,
  withSample,
}) => {
  await withSample({
    change: ({ sessions }) => sessions.forEach((session) => (session.notes = "Less by the nose")),
  })
  await user.tap(user.all("due-row").filter({ hasText: "Peel" }))
  await expect(user.all("last-time").getByText("Less by the nose")).toBeInViewport({ ratio: 1 })
  await user.tap("Start from this")
  await user.save()
  expect(user.taps).toBe(3)
  await expect(user.sessions.filter({ hasText: "Peel solution" })).toHaveCount(1)
})

test("a new product from the map is a name and a unit", async ({ user, withSample }) => {
  await withSample({ sessions: 0 })
  await user.tap("Log session")
  await user.tap("Map")
  await user.addPoints([[0.5, 0.25]])
  await user.tap(/^Product: /)
  await user.tap(user.sheet.getByRole("button", { name: "Add product" }))
  await user.field("Name").fill("Serum")
  await expect(user.sheet.locator("input, textarea, [role=radiogroup]")).toHaveCount(2)
  await user.tap(user.sheet.getByRole("button", { name: "Save" }))
  await expect(user.text("This is required."), "no unit is guessed").toBeVisible()
  await user.chip("vials")
  await user.answer("Save")
  await user.type("Amount", "2")
  await expect(user.all("legend-line")).toHaveText("Serum · 2 vials")
})

test("12 points and 2 photos take 16 taps, and Log again, a late photo and a follow-up 4", async ({
  user,
  withSample,
}) => {
  await withSample({ sessions: 0 })
  const openLatest = async () => {
    await user.tab("Sessions")
    await user.tap(user.sessions.first())
  }

  const whole = await counted(user, async () => {
    await user.tap("Log session")
    await user.chip("Booster")
    await user.tap("Map")
    await user.tap(user.role("switch", "Mirror"))
    const [first, ...rest] = gridOfPoints(12).filter(([x]) => x < 0.5)
    await user.addPoints([first])
    await user.setProduct("Product B", "0.1")
    await user.addPoints(rest)
    await user.tap("Done")
    await user.chooseFiles("Choose from library", await twoPhotos())
    await user.save()
  })
  await expect(user.sessions).toContainText("Product B 1.2 ml")

  const repeat = await counted(user, async () => {
    await openLatest()
    await user.tap("Log again")
    await user.save()
  })
  await expect(user.sessions).toHaveCount(2)
  await expect(user.sessions.first().locator("svg"), "a small map, having no photo").toBeVisible()

  const late = await counted(user, async () => {
    await openLatest()
    await user.tap("Add photos")
    await user.chooseFiles("Choose from library", await imageFile("late.jpg"))
  })
  await expect(user.all("photo")).toHaveText("After")
  await expect(user.all("map-point")).toHaveText(Array(12).fill("0.1"))
  await user.tap("Back")

  const followUp = await counted(user, async () => {
    await openLatest()
    await user.tap("Add follow-up")
    await expect(user.field("Follow-up")).toBeFocused()
    await user.page.keyboard.type("A bruise")
    await user.save()
  })
  await expect(user.all("follow-up")).toHaveText("A bruise")
  expect({ whole, repeat, late, followUp }).toEqual({ whole: 16, repeat: 4, late: 4, followUp: 4 })
})

test("a whole face takes 7 taps, 10 with another technique on the cheeks, and its repeat 3", async ({
  user,
  withSample,
}) => {
  await withSample({ sessions: 0 })
  const wholeFace = (treatment, more) =>
    counted(user, async () => {
      await user.tap("Log session")
      await user.chip(treatment)
      await user.tap("Map")
      await user.chip("Areas")
      await user.tap("Whole face")
      await expect(user.field("Technique")).toBeFocused()
      await user.page.keyboard.type("Depth 0.5 mm, two passes")
      await more?.()
      await user.tap("Done")
      await user.save()
    })
  const one = await wholeFace("Peel")
  const two = await wholeFace("Microneedling", async () => {
    await user.tap(user.role("switch", "Mirror"))
    await user.tapAt(await user.onMap(0.68, 0.54))
    await user.text("Left cheek, Right cheek").waitFor()
    await user.type("Technique", "Depth 1.5 mm, three passes")
  })
  const repeat = await counted(user, async () => {
    await user.tap(user.all("due-row").filter({ hasText: "Microneedling" }))
    await user.tap("Start from this")
    await user.save()
  })
  expect({ one, two, repeat }).toEqual({ one: 7, two: 10, repeat: 3 })

  await expect(user.sessions).toHaveCount(3)
  await user.tab("Sessions")
  await user.tap(user.sessions.first())
  await expect(user.all("legend-line")).toHaveText([
    /^A.*Depth 0.5 mm, two passes/,
    /^B.*Depth 1.5 mm, three passes/,
  ])
  await expect(user.all("map-area").filter({ hasText: "B" })).toHaveCount(2)
})
