import { expect, test } from "./support/fixtures"
import { gridOfPoints, imageFile, twoPhotos } from "./support/user"

const today = () => new Date().toLocaleDateString("sv", { timeZone: "Europe/London" })

const decodedWidths = (images) =>
  images.evaluateAll((list) => list.map((image) => image.naturalWidth))

test("a session with photos and points is logged, found after a restart, edited and deleted", async ({
  launch,
}) => {
  let user = await launch()
  await user.page.clock.setFixedTime(`${today()}T12:00:00Z`)
  await expect(user.text("not medical advice")).toBeVisible()
  await expect(user.text("Only on this device")).toBeVisible()
  await user.tap("Continue")
  await user.addTreatment("Needling", "28")
  await user.addProduct("Serum", "10")

  await user.tab("Calendar")
  await user.tap("Log session")
  await user.field("Time").fill("00:05")
  await user.type("Notes", "Calm <b>skin</b>")
  await user.chooseFiles("Choose from library", await imageFile("a.jpg"))
  await user.addAs("After")
  await user.chooseFiles("Take photo", await imageFile("b.jpg"))
  await user.tap("Map")
  await user.addPoints([[0.68, 0.54]])
  await user.setProduct("Serum", "0,5")
  await user.type("Note", "tender")
  await user.addPoints([[0.32, 0.54]])
  await user.chip("Body back")
  await user.addPoints([[0.44, 0.6]])
  await expect(user.role("radio", "Face front · 2")).toBeVisible()
  await user.tap("Done")
  await expect(user.field("Amount")).toHaveValue("1.5")
  await user.tap("Save")
  await user.answer("Take from Shelf")
  await expect(user.sessions).toHaveCount(1)

  user = await launch()
  await expect(user.all(`day-${today()}`)).toHaveAccessibleName(/Needling logged/)
  await user.tab("Shelf")
  await expect(user.all("product-row")).toContainText("8.5 ml")
  await user.tab("Sessions")
  await expect.poll(() => decodedWidths(user.sessions.locator("img"))).toEqual([300])
  await user.tap(user.sessions)
  await expect(user.all("photo")).toHaveText(["Before", "After"])
  await expect(user.text("12:05 AM")).toBeVisible()
  await expect(user.text("Calm <b>skin</b>")).toBeVisible()
  await expect(user.all("point-note")).toContainText(/Left cheek · Serum · 0.5 ml.*tender/)
  const names = await user
    .all("map-point")
    .evaluateAll((points) => points.map((point) => point.ariaLabel))
  expect(names).toEqual([
    "Point 1, Left cheek, 0.5",
    "Point 2, Right cheek, 0.5",
    "Point 1, Left thigh, 0.5",
  ])

  await user.tap("Edit")
  await user.type("Amount", "12")
  await expect(user.text("Map total: 1.5 ml")).toBeVisible()
  await expect(user.text("below zero, to −2 ml")).toBeVisible()
  await user.save()
  await expect(user.text("12 ml")).toBeVisible()
  await user.tap("Delete")
  await user.answer("Cancel")
  await user.tap("Back")
  await user.tab("Shelf")
  await expect(user.all("product-row")).toContainText(/−2 ml.*Below zero/)

  await user.tab("Sessions")
  await user.tap(user.sessions)
  await user.tap("Delete")
  await user.answer("Delete")
  await expect(user.text("No sessions yet")).toBeVisible()
  await user.tab("Shelf")
  await expect(user.all("product-row")).toContainText("10 ml")
})

test("a page killed in mid-edit brings its draft back whole", async ({ launch }) => {
  let user = await launch()
  await user.tap("Continue")
  await user.tap("New session")
  await user.field("Treatment").fill("Made in the editor")
  await user.type("Notes", "half a thought")
  await user.chooseFiles("Choose from library", await twoPhotos())
  await expect(user.all("photo")).toHaveCount(2)
  await user.tap("Map")
  await user.addPoints(gridOfPoints(2))
  await user.tap(/^Product: /)
  await user.type("Name", "New serum")
  await user.chip("ml")
  await user.answer("Save")
  await user.type("Amount", "0.25")
  await user.tap("Fill 1 empty")
  await user.page.waitForTimeout(1000)

  await user.crash()

  user = await launch()
  await expect(user.all(`day-${today()}`)).not.toHaveAccessibleName(/logged/)
  await user.tab("Sessions")
  await expect(user.button(/Continue draft/)).toBeVisible()
  await user.tap("Log session")
  await user.answer("Continue draft")
  await expect(user.field("Treatment")).toHaveValue("Made in the editor")
  await expect(user.field("Notes")).toHaveValue("half a thought")
  await expect(user.text("Face front · 2 points")).toBeVisible()
  await expect(user.field("Amount")).toHaveValue("0.5")
  await expect.poll(() => decodedWidths(user.all("photo").locator("img"))).toEqual([300, 300])
  await user.save()
  await expect(user.sessions).toContainText("New serum 0.5 ml")
  await expect(user.button(/Continue draft/)).toHaveCount(0)
})

test("a double tap on Save logs one session", async ({ user, withSample }) => {
  await withSample({ sessions: 0 })
  await user.tap("Log session")
  await user.chip("Peel")
  await user.button("Save").evaluate((save) => [save.click(), save.click()])
  await expect(user.sessions).toHaveCount(1)
})

test("the second half of a double tap never saves, deletes or adds a point", async ({
  user,
  withSample,
}) => {
  await withSample({ sessions: 1 })
  const doubleTap = (name) => user.doubleTap(user.button(name))
  await user.tap(user.sessions)
  await user.all("map-point").first().waitFor()
  const count = await user.all("map-point").count()
  await doubleTap("Delete")
  await user.answer("Cancel")
  await doubleTap("Log again")
  await doubleTap("Map")
  await expect(user.all("map-point")).toHaveCount(count)
  await doubleTap("Done")
  await expect(user.role("heading", "New session")).toBeVisible()
})

test("the list pages to its end, and is filtered and searched", async ({ user, withSample }) => {
  const { sessions, treatments } = await withSample({
    sessions: 90,
    change: ({ sessions: [oldest] }) =>
      Object.assign(oldest, { notes: "100% Éclat_1", technique: "The oldest", usages: [] }),
  })
  await user.tab("Sessions")
  await expect(async () => {
    await user.page.mouse.move(200, 500)
    await user.page.mouse.wheel(0, 1500)
    await expect(user.sessions.filter({ hasText: "The oldest" })).toHaveCount(1, {
      timeout: 300,
    })
  }).toPass({ intervals: [50] })

  await user.type("Search", "0% eclat_")
  await expect(user.sessions).toHaveCount(1)
  await user.chip(treatments.find(({ id }) => id !== sessions[0].treatmentId).name)
  await expect(user.text("No session matches")).toBeVisible()
  await user.tap("Clear search")
  await user.chip("Peel")
  await expect(user.sessions.first()).toBeVisible()
  await expect(user.sessions.filter({ hasNotText: "Peel" })).toHaveCount(0)
})

test("a second tab waits for the first, and then opens the same diary", async ({
  user,
  withSample,
  context,
}) => {
  await withSample()
  const second = await context.newPage()
  await second.goto("/")
  await expect(second.getByText("close any other tab")).toBeVisible()
  await user.page.close()
  await expect(second.getByTestId("logged-row")).toBeVisible()
})
