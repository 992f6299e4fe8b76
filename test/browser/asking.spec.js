import { readFileSync } from "node:fs"
import { colourName, inspectImage } from "test/support/images"
import { expect, test } from "./support/fixtures"
import { imageFile } from "./support/user"

test("from the Calendar, a place's full record takes 7 taps, and stands alone", async ({
  user,
  withSample,
  context,
}) => {
  await withSample({ change: ({ sessions }) => (sessions.at(-1).notes = "<b>bold</b> 針") })
  await user.tab("Sessions")
  await user.tap(user.sessions.first())
  await user.tap(user.all("saved-map"))
  await user.tap(user.role("img", /^Point 8, Left cheek/))
  await expect(user.text(/Product B · 0\.\d ml · Batch K\d+/)).toBeVisible()
  await user.tap("History here")
  await expect(user.all("history-row").first()).toContainText(/Booster.*Product B.*Batch/)
  await expect(
    user.all("history-row").filter({ hasText: "Peel" }).first(),
    "from a side view",
  ).toBeVisible()
  await user.tap("Share full record")
  const html = readFileSync(await user.download("Share"), "utf8")
  expect(user.taps).toBe(7)

  const page = await context.newPage()
  await page.setContent(html)
  await expect(page.getByRole("heading", { level: 1 })).toHaveText("Treatment record: Left cheek")
  await expect(page.getByText("<b>bold</b> 針")).toBeVisible()
  await expect(page.locator("section")).toHaveCount(9)
  for (const part of ["tr", "figure"])
    await expect(page.locator(part).last()).toHaveCSS("break-inside", "avoid")
})

test("a searched place offers its history, and no search hides a session that was just saved", async ({
  user,
  withSample,
}) => {
  await withSample()
  await user.tab("Sessions")
  await user.type("Search", "left thigh")
  await expect(user.sessions.filter({ hasNotText: "Body care" })).toHaveCount(0)
  await user.tap("History here: Left thigh")
  await expect(user.text("2 sessions, from every outline")).toBeVisible()
  await user.tap("Back")
  await user.tap("Log session")
  await expect(user.field("Notes")).toBeVisible()
  await user.chip("Peel")
  await user.save()
  await expect(user.field("Search")).toHaveValue("")
  await expect(user.sessions.filter({ hasText: "Peel" }).first()).toBeInViewport()
})

test("Back keeps the list's place, and its tab returns to the top", async ({
  user,
  withSample,
}) => {
  await withSample({ sessions: 60 })
  await user.tab("Sessions")
  const heading = user.page.getByRole("radio", { name: "All" })
  await expect(heading).toBeInViewport()
  await user.page.mouse.move(200, 500)
  await user.page.mouse.wheel(0, 2000)
  await expect(heading).not.toBeInViewport()
  await user.page.waitForTimeout(500)
  const rowAtMiddle = () =>
    user.page.evaluate(
      () => document.elementFromPoint(200, 480).closest("[data-testid=session-row]")?.textContent,
    )
  const before = await rowAtMiddle()
  await user.tapAt({ x: 200, y: 480 })
  await user.tap("Edit")
  await user.type("Notes", "changed")
  await user.save()
  await user.tap("Back")
  await expect.poll(rowAtMiddle).toBe(before)
  await user.tab("Sessions")
  await expect(heading).toBeInViewport()
})

test("from the Calendar, one view six months apart is shared in 7 taps, with no date unless asked", async ({
  user,
  withSample,
}) => {
  await withSample({
    sessions: 37,
    change({ sessions }) {
      for (const { photos } of [sessions[0], sessions[36]]) photos[0].view = "Top"
    },
  })
  await user.tab("Sessions")
  await user.chip("Photos")
  await user.tap(user.role("checkbox", "Top"))
  await expect(user.all("photo")).toHaveCount(2)
  await user.tap(user.all("photo").first())
  await user.tap("Share")
  const drawn = () => user.page.getByTestId("snapshot").textContent()
  const plain = drawn()
  await user.chip("Before and after")
  expect(await plain).toBe("BeforeAfter")
  expect(await inspectImage(readFileSync(await user.download("Share")))).toMatchObject({
    width: 480,
    hasMetadata: false,
  })
  expect(user.taps).toBe(7)

  const captioned = drawn()
  await user.tap(user.role("switch", "Days between"))
  expect(await captioned).toBe("BeforeAfter · 180 days later")
  await expect(user.role("img", "Preview")).toBeInViewport({ ratio: 1 })
})

test("the viewer relabels and removes a photo, swipes through the grid's selection, and opens its session", async ({
  user,
  withSample,
}) => {
  await withSample({ sessions: 1 })
  await user.tab("Sessions")
  await user.chip("Photos")
  await user.tap(user.all("photo").first())
  await user.tap("Own word")
  await user.field("Own word").fill("  Crown ")
  await user.tap("OK")
  await user.tap("Edit")
  await user.chip("Other")
  await user.answer("Done")
  await expect(user.role("heading", "Other · Crown")).toBeVisible()
  await user.tap("Next photo")
  await expect(user.role("heading", /^Before/)).toBeVisible()
  await user.tap("Edit")
  await user.tap("Remove photo")
  await user.text("Remove this photo?").waitFor()
  await user.answer("Remove photo")
  await user.tap("Open session")
  await expect(user.all("photo")).toHaveText(["Other · Crown"])

  await test.step("a word is kept without OK, and a viewer whose photo has gone closes", async () => {
    await user.tap(user.all("photo"))
    await user.tap("Own word")
    await user.field("Own word").fill("Nape")
    await user.tap("Back")
    await expect(user.all("photo")).toHaveText(["Other · Nape"])
    await user.tap(user.all("photo"))
    await user.role("heading", "Other · Nape").waitFor()
    await user.tap("Edit")
    await user.tap("Remove photo")
    await user.text("Remove this photo?").waitFor()
    await user.answer("Remove photo")
    await user.button("Log again").waitFor()
    await user.tap("Back")
    await expect(user.text("The photos of your sessions appear here")).toBeVisible()
  })
})

test("a follow-up's draft is never taken for another point's, nor a whole session's for a place's", async ({
  user,
  withSample,
}) => {
  await withSample({ sessions: 1 })
  await user.tap(user.sessions)
  await user.tap("Add follow-up")
  await user.field("Follow-up").fill("Tired all day")
  await user.save()
  await user.tap(user.all("saved-map"))
  await user.tap(user.role("img", /^Point 1,/))
  await user.tap("Add follow-up")
  await user.field("Follow-up").fill("A lump")
  await user.tap("Back")
  await user.text("Kept as a draft").waitFor()
  await user.tap(user.role("img", /^Point 8,/))
  await user.tap("Add follow-up")
  await user.answer("Discard draft")
  await expect(user.button(/^About: 8 ·/)).toBeVisible()
  await user.tap("Back")
  await user.tap("History here")
  await expect(user.all("history-row")).toContainText("Day 0 · The whole session: Tired all day")
})

test("Share, opened in mid-import, takes the photos in, and one photo never swaps the pair", async ({
  user,
  withSample,
}) => {
  await withSample({ sessions: 1, change: ({ sessions }) => (sessions[0].photos = []) })
  await user.tap(user.sessions)
  for (const [tag, colour] of [
    ["Before", "#d03020"],
    ["After", "#2030d0"],
  ]) {
    await user.tap("Add photos")
    await user.chip(tag)
    await user.chooseFiles(
      "Choose from library",
      await imageFile("a.jpg", { width: 3000, height: 3000, colour }),
    )
  }
  await user.tap("Share")
  await user.chip("One photo")
  await user.tap(user.all("photo").filter({ hasText: "After" }))
  await user.chip("Before and after")
  const { at } = await inspectImage(readFileSync(await user.download("Share")))
  expect([at(0.3, 0.5), at(0.8, 0.5)].map(colourName)).toEqual(["red", "blue"])
})
