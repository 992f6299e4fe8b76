import { readFileSync } from "node:fs"
import { colourName, inspectImage } from "test/support/images"
import { expect, test } from "./support/fixtures"
import { imageFile } from "./support/user"

const shared = async (user) => inspectImage(readFileSync(await user.download("Share")))

/** Gives the only session a red Before and a blue After, and opens Share at once. */
async function shareRedAndBlue(user, withSample, size) {
  await withSample({
    sessions: 1,
    unlocked: true,
    change: ({ sessions }) => (sessions[0].photos = []),
  })
  await user.tap(user.sessions)
  for (const [tag, colour] of [
    ["Before", "#d03020"],
    ["After", "#2030d0"],
  ]) {
    await user.tap("Add photos")
    await user.chip(tag)
    await user.chooseFiles("Choose from library", await imageFile("a.jpg", { ...size, colour }))
  }
  await user.tap("Share")
}

test("a shared map is large, and carries its legend and sides but no notes", async ({
  user,
  withSample,
}) => {
  await withSample({
    sessions: 1,
    change: ({ sessions }) => (sessions[0].maps[0].points[0].note = sessions[0].notes = "private"),
  })
  await user.tap(user.sessions)
  const drawn = user.page.getByTestId("snapshot").filter({ hasText: "Own" }).textContent()
  await user.tap("Share")
  expect(await drawn).toMatch(/Own right.*Own left.*Product A · \d+ units.*Markers show: Amounts/)
  expect(await drawn).not.toContain("private")
  const image = await shared(user)
  expect(image).toMatchObject({ width: 1440, hasMetadata: false })
  expect(image.height).toBeGreaterThan(1600)
  // The image is laid out in a copy of the page, which must know the fonts, or words overprint.
  const fontRules = await user.page.evaluate(
    () =>
      [...document.styleSheets]
        .flatMap((sheet) => [...sheet.cssRules])
        .filter((rule) => rule instanceof CSSFontFaceRule).length,
  )
  expect(fontRules).toBe(4)

  await user.chip("One photo")
  expect(await shared(user)).toMatchObject({ width: 240, height: 320 })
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
  await user.chip("Before and after")
  const drawn = user.page.getByTestId("snapshot").textContent()
  expect(await shared(user)).toMatchObject({ width: 480, hasMetadata: false })
  expect(await drawn).toBe("BeforeAfter · 180 days later")
  expect(user.taps).toBe(7)
  await expect(user.role("group", "Preview")).toBeInViewport({ ratio: 1 })

  await user.tap("Captions: Days between")
  await user.answer("None")
  expect(await shared(user)).toMatchObject({ width: 480, height: 320 })
})

test("Share, opened in mid-import, takes the photos in, and one photo never swaps the pair", async ({
  user,
  withSample,
}) => {
  await shareRedAndBlue(user, withSample, { width: 3000, height: 3000 })
  await user.chip("One photo")
  await user.tap(user.all("photo").filter({ hasText: "After" }))
  await user.chip("Before and after")
  const { at } = await shared(user)
  expect([at(0.3, 0.5), at(0.8, 0.5)].map(colourName)).toEqual(["red", "blue"])
})

test("the shared file's order, framing and cover are the preview's, and Compare keeps the framing", async ({
  user,
  withSample,
}) => {
  /** The colours on a grid over the photos, clear of the captions. */
  const coloursOf = ({ at }) =>
    Array.from({ length: 40 * 24 }, (_, index) =>
      colourName(at(((index % 40) + 0.5) / 40, (Math.floor(index / 40) + 0.5) / 28)),
    )
  async function expectLikePreview() {
    const preview = await user
      .role("group", "Preview")
      .screenshot({ style: "[data-testid=cover-corner] { opacity: 0 }" })
    const [shown, sent] = [await inspectImage(preview), await shared(user)].map(coloursOf)
    // Edges blur into other colours.
    const differing = sent.filter(
      (colour, index) => colour !== shown[index] && ![colour, shown[index]].includes("other"),
    )
    expect(differing.length).toBeLessThan(12)
    return sent.filter((colour) => colour === "black").length
  }
  const by = ({ x, y }, right, down) => [{ x: x + right, y: y + down }]
  const drag = async (locator, right, down) => {
    const from = await user.centreOf(locator)
    await user.slide([from], by(from, right, down))
  }
  await shareRedAndBlue(user, withSample)
  await user.chip("Before and after")
  const [before, after] = [0, 1].map((slot) => user.all("framed-photo").nth(slot))
  await after.locator("img").waitFor()
  const corners = await expectLikePreview()

  await user.pinch(await user.centreOf(after), 40, 80)
  await expect
    .poll(async () => (await after.locator("img").boundingBox()).width)
    .toBeGreaterThan(300)
  expect(await expectLikePreview(), "the After's corner is out of its frame").toBe(corners / 2)
  await drag(after, 80, 110)
  const enlarged = await expectLikePreview()
  expect(enlarged).toBeGreaterThan(corners * 1.8)

  await user.tap(user.role("switch", "Cover"))
  await drag(before.getByTestId("cover-bar"), 0, 60)
  await drag(before.getByTestId("cover-corner"), 10, 20)
  expect(await expectLikePreview()).toBeGreaterThan(enlarged + 80)
  const { at } = await shared(user)
  expect([at(0.25, 0.35), at(0.25, 0.62), at(0.98, 0.8)].map(colourName)).toEqual([
    "red",
    "black",
    "blue",
  ])

  await user.chip("One photo")
  await user.tap(user.role("switch", "Cover"))
  expect(colourName((await shared(user)).at(0.5, 0.4))).toBe("black")

  await user.tap("Back")
  await user.tap("Back")
  await user.tab("Insights")
  await user.chip("Compare")
  await user.role("img", /^After/).waitFor()
  const widths = () =>
    user
      .role("img", /^(Before|After)/)
      .evaluateAll((images) => images.map((image) => image.getBoundingClientRect().width))
  await expect
    .poll(async () => (await widths()).reduce((first, second) => second / first))
    .toBeCloseTo(2, 1)
})
