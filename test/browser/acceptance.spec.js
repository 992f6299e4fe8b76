import { readFileSync } from "node:fs"
import { colourName, inspectImage } from "test/support/images"
import { expect, test } from "./support/fixtures"
import { gridOfPoints, imageFile } from "./support/user"

// Check 3 schedules a notification, which needs a phone. It runs under Jest only.

test.beforeEach(async ({ user }) => {
  await user.page.clock.setFixedTime("2027-03-03T08:00:00Z")
  await user.begin()
})

async function logTwoOfTen(user) {
  await user.addTreatment("Needling", "28")
  await user.addProduct("Serum", "10", { "Low-stock threshold": "8" })
  await user.tab("Sessions")
  await user.tap("Log session")
  await user.tap("Add product used")
  await user.setProduct("Serum", "2")
  await user.save()
}

test("1. Fresh install", async ({ user }) => {
  await expect(user.button("Add your first treatment")).toBeVisible()
  await expect(user.button(/logged|due/)).toHaveCount(0)
})

test("2. Due date", async ({ user }) => {
  await user.tap("Add your first treatment")
  await user.type("Name", "Needling")
  await user.type("Every (days)", "28")
  await user.field("Anchor date").fill("2027-03-01")
  await user.save()
  await expect(user.all("day-2027-03-29")).toHaveAccessibleName(/due/)
  await user.tap("Log session")
  await user.save()
  await expect(user.all("day-2027-03-31")).toHaveAccessibleName(/due/)
  await expect(user.all("day-2027-03-03")).toHaveAccessibleName(/logged/)
})

test("4. Stock use", async ({ user }) => {
  await logTwoOfTen(user)
  await user.tab("Shelf")
  await expect(user.all("product-row")).toContainText(/8 ml.*Low stock/)
  await expect(user.all("product-row")).toHaveCSS("border-color", "rgb(192, 52, 3)")
})

test("5. Stock reversal", async ({ user }) => {
  await logTwoOfTen(user)
  await user.tap(user.sessions)
  await user.tap("Delete")
  await user.answer("Delete")
  await user.tab("Shelf")
  await expect(user.all("product-row")).toContainText("10 ml")
})

test("6. Sketch conversion", async ({ user }) => {
  await user.addTreatment("Needling", "28")
  await user.tab("Sketches")
  await user.tap("Add sketch")
  await user.tap("Map")
  await user.addPoints(gridOfPoints(5))
  await user.tap("Done")
  await user.save()
  await user.tap(user.all("sketch-row"))
  await user.tap("Convert to session")
  await expect(user.role("heading", "New session")).toBeVisible()
  await user.save()
  await expect(user.all("sketch-row")).toHaveCount(0)
  await user.tap(user.role("switch", "Show converted"))
  await expect(user.all("sketch-row")).toContainText("Converted")
  await user.tap(user.all("sketch-row"))
  await user.tap("Open its session")
  await expect(user.button("Log again")).toBeVisible()
  await expect(user.all("map-point")).toHaveCount(5)
})

test("7. Sketch stays off the calendar", async ({ user }) => {
  await user.tap(user.all("day-2027-03-20"))
  await user.tap("Add sketch")
  await expect(user.field("Planned date")).toHaveValue("2027-03-20")
  await user.save()
  await expect(user.all("sketch-row")).toContainText("Mar 20, 2027")
  await user.tab("Calendar")
  await expect(user.all("day-2027-03-20")).toHaveAccessibleName("Saturday, March 20, 2027")
})

test("8. Before/after share", async ({ user }) => {
  await user.addTreatment("Needling", "28")
  await user.tap("Log session")
  await user.chooseFiles(
    "Choose from library",
    await imageFile("portrait.jpg", { width: 1200, height: 1800 }),
  )
  await user.addAs("After")
  await user.chooseFiles(
    "Choose from library",
    await imageFile("landscape.jpg", { width: 2400, height: 1800, colour: "#2030d0" }),
  )
  await user.save()
  await user.tap(user.sessions)
  await user.tap("Share")
  await user.chip("Before and after")
  const bytes = readFileSync(await user.download("Share"))

  // Two frames of 1,200 × 1,800. The second shows the middle of its photo, so not its black corner.
  const { width, height, hasMetadata, at } = await inspectImage(bytes)
  expect({ width, hasMetadata }).toEqual({ width: 2400, hasMetadata: false })
  const seen = (...pixels) => pixels.map(([x, y]) => colourName(at(x / width, y / height)))
  expect(seen([290, 290], [310, 290], [290, 310]), "unstretched").toEqual(["black", "red", "red"])
  expect(seen([1190, 1790], [1210, 10], [2390, 1790], [5, 1815])).toEqual([
    "red",
    "blue",
    "blue",
    "white",
  ])
})

test("9. Insights locked", async ({ user }) => {
  await user.tab("Insights")
  await expect(user.text("$14.99")).toBeVisible()
  await expect(user.text("Nothing is charged")).toBeVisible()
  await expect(user.button("Restore")).toBeVisible()
  await expect(user.page.getByRole("radio")).toHaveCount(0)
})

test("10. Purchase offline", async ({ user, context }) => {
  await user.tab("Insights")
  await expect(user.text("$14.99")).toBeVisible()
  await context.setOffline(true)
  await user.tap(/^Buy/)
  await expect(user.button("Buy · Connection needed")).toBeVisible()
  await context.setOffline(false)
  await user.tap("Restore")
  await expect(user.text("The store has no Insights purchase")).toBeVisible()
})

test("11. Purchase then offline", async ({ user }) => {
  await user.tab("Insights")
  await user.tap("Buy")
  await expect(user.role("radio", "Overview")).toBeVisible()
  // A browser must still fetch the app itself, so only its word on the connection is changed.
  await user.page.addInitScript(() => Object.defineProperty(navigator, "onLine", { value: false }))
  await user.page.reload()
  await user.tab("Insights")
  await expect(user.role("radio", "Overview")).toBeVisible()
})

test("12. Camera denied", async ({ user, context }) => {
  // Granting one permission denies all the others.
  await context.clearPermissions()
  await context.grantPermissions(["midi"])
  await user.tap("New session")
  await user.tap("Take photo")
  await expect(user.text("The camera is switched off for this app")).toBeVisible()
  await user.tap(user.role("link", "Open settings"))
  await expect(user.text("this site's settings")).toBeVisible()
})
