import { hash } from "node:crypto"
import { readFileSync } from "node:fs"

import { exportDiary, storedFiles } from "./support/backup-file"
import { expect, test } from "./support/fixtures"

test("a diary is exported with a password, deleted, and restored on a new phone to the same records and photos", async ({
  user,
  withSample,
  launch,
}) => {
  await withSample({ unlocked: true })
  const first = await exportDiary(user)
  expect(first.records.sessions).toHaveLength(12)

  await user.tap("Settings")
  await expect(user.text("Last saved")).toBeVisible()
  await user.tap(/^Export diary/)
  await user.tap("Suggest a password")
  const password = await user.all("suggested-password").textContent()
  const protectedFile = await user.download("Export diary")
  expect(readFileSync(protectedFile).includes("Booster")).toBe(false)
  await user.tap("I saved it")
  await user.tap("Delete all data")
  await user.answer("Delete")
  await expect(user.button("Add your first treatment")).toBeVisible()
  expect([await storedFiles(user.page, "photos"), await storedFiles(user.page, "scratch")]).toEqual(
    [[], []],
  )
  await user.tab("Insights")
  await expect(user.role("radio", "Overview")).toBeVisible()

  const newPhone = await launch()
  await newPhone.tap("Restore from backup")
  await newPhone.chooseFiles("Choose file", protectedFile)
  await newPhone.field("Password").fill("not the password")
  await newPhone.tap("Open backup")
  await expect(newPhone.text("This is not the backup's password.")).toBeVisible()
  await newPhone.field("Password").fill(password)
  await newPhone.tap("Open backup")
  await newPhone.tap("Replace diary")
  await expect(newPhone.sessions).toHaveCount(1)
  const second = await exportDiary(await launch())
  expect(second.records).toEqual(first.records)
  const photoHashes = ({ entries }) =>
    Object.keys(entries)
      .filter((name) => name.startsWith("photos/"))
      .map((name) => `${name} ${hash("sha1", entries[name])}`)
      .sort()
  expect(photoHashes(first)).toHaveLength(22)
  expect(photoHashes(second)).toEqual(photoHashes(first))
})

test("a restore shows both diaries first, and a bad file or a change of mind alters nothing", async ({
  user,
  withSample,
}) => {
  await withSample({ sessions: 3 })
  const { path } = await exportDiary(user)
  await user.tap(user.sessions)
  await user.tap("Delete")
  await user.answer("Delete")
  await user.tap("Settings")
  await user.tap("Restore from backup")
  await user.chooseFiles("Choose file", {
    name: "cut.zip",
    mimeType: "application/zip",
    buffer: readFileSync(path).subarray(0, 9000),
  })
  await expect(user.text(/cut off.*Nothing was changed/)).toBeVisible()

  await user.chooseFiles("Choose file", path)
  await expect(user.all("comparison-row").nth(1)).toHaveText("Sessions32")
  await user.tap("Export present diary first")
  await expect(user.field("Password again")).toBeVisible()
  await user.tap("Back")
  await expect(user.button("Replace diary")).toBeVisible()
  await user.tap("Back")
  await expect.poll(async () => (await storedFiles(user.page, "photos")).length).toBe(8)

  await user.tap("Restore from backup")
  await user.chooseFiles("Choose file", path)
  await user.tap("Replace diary")
  await user.tab("Sessions")
  await expect(user.sessions).toHaveCount(3)
  expect(await storedFiles(user.page, "photos")).toHaveLength(12)
})

test("Insights' sliders follow a finger", async ({ user, withSample }) => {
  await withSample({ sessions: 30, unlocked: true })
  const slideLeft = async (slider) => {
    await slider.evaluate((node) => node.scrollIntoView({ block: "center" }))
    const { x, y } = await user.centreOf(slider)
    await user.slide([{ x, y }], [{ x: (await slider.boundingBox()).x + 1, y }])
    await expect(slider).toHaveAttribute("aria-valuenow", "0")
  }
  await user.tab("Insights")
  await user.chip("Compare")
  await user.chip("Slider")
  await slideLeft(user.role("slider", "Divider"))
  await user.chip("Map history")
  const faint = user.page.getByTestId("faint-points").locator("div")
  await expect(faint.first()).toBeAttached()
  await slideLeft(user.role("slider", "Date"))
  await expect(faint).toHaveCount(0)
})

test("Insights lets go of a session that is deleted", async ({ user, withSample }) => {
  await withSample({
    sessions: 2,
    unlocked: true,
    change: ({ sessions }) => sessions.forEach(({ maps }) => (maps[0].baseOutline = "face-front")),
  })
  const deleteLatest = async () => {
    await user.tab("Sessions")
    await user.tap(user.sessions.first())
    await user.tap("Delete")
    await user.answer("Delete")
    await user.tab("Insights")
  }
  await user.tab("Insights")
  await user.chip("Map history")
  await user.tap(user.page.getByRole("switch").last())
  await expect(user.all("map-point").first()).toBeVisible()
  await deleteLatest()
  await expect(user.text("Choose a session below.")).toBeVisible()
  await user.chip("Compare")
  await expect(user.button("Choose photos")).toBeVisible()
  await deleteLatest()
  await expect(user.text("Once the diary holds two photos")).toBeVisible()
})

test("archiving keeps a form's changes, is marked in a repeat, and can be undone", async ({
  user,
  withSample,
}) => {
  const { sessions, treatments, products } = await withSample({ sessions: 1 })
  const treatment = treatments.find(({ id }) => id === sessions[0].treatmentId).name
  const product = products.find(({ id }) => id === sessions[0].usages[0].productId).name
  await user.tab("Shelf")
  await user.tap(new RegExp(`^${product}`))
  await user.tap("Delete")
  await user.answer("Archive")
  await user.tap("Settings")
  await user.tap("Regimen")
  await user.tap(new RegExp(`^${treatment}`))
  await user.type("Every (days)", "21")
  await user.tap("Archive")
  await expect(user.all("treatment-row").last()).toContainText(`${treatment}Every 21 days`)
  await user.tap(`Bring back ${treatment}`)
  await expect(user.role("heading", "Archived")).toHaveCount(0)
  await user.tap("Back")
  await user.tap("Back")
  await user.tab("Sessions")
  await user.tap(user.sessions)
  await user.tap("Log again")
  await expect(user.all("usage-line").first()).toContainText(`${product} (archived)`)
})

test.describe("in Germany", () => {
  test.use({ locale: "de-DE", reducedMotion: "reduce" })

  test("weeks, amounts and money follow the locale", async ({ user }) => {
    await user.page.clock.setFixedTime("2027-03-03T08:00:00Z")
    await user.begin()
    await expect(user.text("März 2027").first()).toBeVisible()
    expect((await user.centreOf(user.all("day-2027-03-01"))).x).toBeLessThan(60)
    await user.addProduct("Serum", "1,250")
    await expect(user.all("product-row")).toContainText("1,25 ml")
    await user.tap("Adjust stock")
    await user.type("Amount added (ml)", "1.250")
    await user.tap("Save")
    await expect(user.text("Do you mean 1,25 or 1250?")).toBeVisible()
    await user.type("Amount added (ml)", "0.75")
    await user.save()
    await expect(user.all("product-row")).toContainText("2 ml")
    await user.tap(user.all("product-row"))
    await user.type("Price paid", "20")
    await expect(user.field("Currency")).toHaveValue("EUR")
  })
})
