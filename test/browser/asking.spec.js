import { readFileSync } from "node:fs"

import { expect, test } from "./support/fixtures"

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
  await expect(page.locator("table.session")).toHaveCount(9)
  for (const part of [".facts tbody", "figure"])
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
  await expect(user.text("2 sessions here")).toBeVisible()
  await user.tap("Back")
  await user.tap("Log session")
  await expect(user.field("Notes")).toBeVisible()
  await user.chip("Peel")
  await user.save()
  await expect(user.field("Search")).toHaveValue("")
  await expect(user.sessions.filter({ hasText: "Peel" }).first()).toBeInViewport()
})

test("Back and a visit to Photos keep the list's place, and its tab returns to the top", async ({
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
  await user.chip("Photos")
  await user.all("photo").first().waitFor()
  await user.chip("List")
  await expect.poll(rowAtMiddle).toBe(before)
  await user.tab("Sessions")
  await expect(heading).toBeInViewport()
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

  await user.answer("Remove photo")
  await user.tap("Open session")
  await expect(user.all("photo")).toHaveText(["Other · Crown"])

  await test.step("a word is kept without OK, and the last photo's removal can be undone", async () => {
    await user.tap(user.all("photo"))
    await user.tap("Own word")
    await user.field("Own word").fill("Nape")
    await user.tap("Back")
    await expect(user.all("photo")).toHaveText(["Other · Nape"])
    await user.tap(user.all("photo"))
    await user.role("heading", "Other · Nape").waitFor()
    await user.tap("Edit")

    await user.answer("Remove photo")
    await user.tap("Undo: Photo removed")
    await user.role("heading", "Other · Nape").waitFor()
    await user.tap("Edit")
    await user.answer("Remove photo")
    await user.tap("Back")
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
  await expect(user.button(/^Spot: Left cheek/)).toBeVisible()
  await user.tap("Back")
  await user.tap("History here")
  await expect(user.all("history-row")).toContainText("Day 0 · The whole session: Tired all day")
})

test("Settings makes the record of the whole diary", async ({ user, withSample }) => {
  await withSample({ sessions: 3 })
  await user.tap("Settings")
  await user.tap("Share full record")
  expect(readFileSync(await user.download("Share"), "utf8")).toMatch(
    /3 sessions.*The diary has no other sessions/s,
  )
})
