import { expect, test } from "./support/fixtures"

const points = (user) => user.all("map-point")
const canvasWidth = async (user) => (await user.all("map-canvas").boundingBox()).width

async function expectAt(user, locator, { x, y }) {
  await expect
    .poll(async () => {
      const centre = await user.centreOf(locator)
      return Math.hypot(centre.x - x, centre.y - y)
    })
    .toBeLessThan(1.2)
}

async function openMap(user, withSample) {
  await withSample()
  await user.tap("Log session")
  await user.repeatTreatment("Booster")
  await user.tap("Map")
  await user.all("map-canvas").waitFor()
  await user.page.getByTestId("tap-shield").waitFor({ state: "detached" })
}

test.beforeEach(({ user, withSample }) => openMap(user, withSample))

test("a tap adds, a drag moves, a long press deletes, and each undoes and redoes", async ({
  user,
}) => {
  const box = await user.all("map-canvas").boundingBox()
  expect(box.width / box.height).toBeCloseTo(0.75)
  const [cheek, other] = [await user.onMap(0.68, 0.54), await user.onMap(0.32, 0.54)]
  await user.tapAt(cheek)
  await expect(points(user)).toHaveAccessibleName("Point 1, Left cheek")
  expect(await user.all("map-canvas").boundingBox()).toEqual(box)

  await user.slide([cheek], [other], {
    beforeLift: () => expectAt(user, user.page.getByTestId("dragged-point"), other),
  })
  await expect(points(user)).toHaveAccessibleName("Point 1, Right cheek")
  await expectAt(user, points(user), other)

  await user.touch([[other]], {
    async beforeLift() {
      await expect(user.page.getByTestId("delete-warning")).toHaveCSS("opacity", "1")
      await expect(points(user)).toHaveCount(1)
    },
  })
  await expect(points(user)).toHaveCount(0)
  await user.tap("Undo: Point 1 deleted")
  await expectAt(user, points(user), other)
  await user.tap("Undo")
  await expectAt(user, points(user), cheek)
  await user.more("Redo")
  await user.more("Redo")
  await expect(points(user)).toHaveCount(0)

  await user.addPoints([[0.5, 0.25]])
  await user.tap("Delete point")
  await expect(points(user)).toHaveCount(0)
})

test("a pinch zooms about the fingers up to 6×, a pan follows, and neither adds a point", async ({
  user,
}) => {
  const fitted = await canvasWidth(user)
  const lip = await user.onMap(0.5, 0.62)
  await user.addPoints([[0.5, 0.62]])
  const size = (await points(user).boundingBox()).width

  await user.pinch(lip, 80, 240)
  await expect.poll(() => canvasWidth(user)).toBeCloseTo(fitted * 3, 0)
  await expectAt(user, points(user), lip)
  await user.pinch(lip, 60, 340)
  await user.pinch(lip, 60, 340)
  await expect.poll(() => canvasWidth(user)).toBeCloseTo(fitted * 6, 0)

  const before = await user.centreOf(points(user))
  await user.slide([{ x: 60, y: 150 }], [{ x: 110, y: 190 }])
  await expectAt(user, points(user), { x: before.x + 50, y: before.y + 40 })
  await user.touch([
    [
      { x: 100, y: 200 },
      { x: 200, y: 200 },
    ],
  ])
  await user.page.waitForTimeout(300)
  await expect(points(user)).toHaveCount(1)
  expect((await points(user).boundingBox()).width).toBeCloseTo(size)

  await user.tapAt({ x: 90, y: 220 })
  await expectAt(user, points(user).nth(1), { x: 90, y: 220 })
  await user.slide([{ x: 90, y: 220 }], [{ x: 120, y: 220 }])
  await expectAt(user, points(user).nth(1), { x: 120, y: 220 })
  await user.tap("Reset zoom")
  await expect.poll(() => canvasWidth(user)).toBeCloseTo(fitted, 0)
})

for (const viewport of [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
]) {
  test(`points 3 mm apart on a lip are placed and picked at ${viewport.width} wide, with one finger`, async ({
    user,
  }) => {
    await user.tap("Done")
    await user.page.setViewportSize(viewport)
    await user.tap("Map")
    const fitted = await canvasWidth(user)
    // The face is 374 units wide, and about 140 mm.
    const apart = (3 * (374 / 140)) / 600
    await user.more("Order", "switch")
    await user.addPoints([[0.5, 0.615]])
    for (let step = 0; step < 3; step++) await user.tap("Zoom in")
    await expect.poll(() => canvasWidth(user)).toBeCloseTo(fitted * 6, 0)
    await user.addPoints([[0.5 + apart, 0.615]])
    await expect(user.text(/^2 · .*lip/i)).toBeVisible()
    await user.tapAt(await user.onMap(0.5, 0.615))
    await expect(user.text(/^1 · .*lip/i)).toBeVisible()
    await expect(points(user)).toHaveCount(2)
  })
}

test("the selected point and its fields stay in view when a keyboard takes the window", async ({
  user,
}) => {
  await user.addPoints([[0.5, 0.72]])
  await user.tap("Zoom in")
  await user.page.setViewportSize({ width: 390, height: 520 })
  await expect(points(user)).toBeInViewport({ ratio: 1 })
  await expect(user.field("Note")).toBeInViewport({ ratio: 1 })
})

test("the list adds, edits and deletes points without the canvas", async ({ user }) => {
  for (const place of ["Left cheek", "Chin"]) {
    await user.more("List of points")
    await user.tap("Add a point by place")
    await user.answer(new RegExp(`^${place}$`))
  }
  await user.more("List of points")
  await user.answer("1 · Left cheek")
  await user.setProduct("Product B", "2")
  await user.more("List of points")
  await user.tap("Delete point 2")
  await expect(user.sheet.getByRole("button", { name: /^\d · / })).toHaveText([
    /1 · Left cheek · Product B · 2 ml/,
  ])
})

test("products take their own colours and shapes, and an unreadable amount is pointed out", async ({
  user,
}) => {
  await user.addPoints([[0.4, 0.3]])
  await user.setProduct("Product B", "1")
  await user.addPoints([[0.6, 0.3]])
  await user.tap(/^Product: /)
  await user.answer("Cream")
  await expect(user.field("Amount"), "1 ml is not 1 g").toHaveValue("")
  await user.type("Amount", "1,250")
  await expect(user.text("Do you mean 1.25 or 1250?")).toBeVisible()
  await expect(user.all("legend-line").first()).toHaveText("Product B · 1 ml")
  for (const property of ["backgroundColor", "borderRadius"]) {
    const looks = await points(user).evaluateAll(
      (list, name) => list.map((point) => getComputedStyle(point)[name]),
      property,
    )
    expect(new Set(looks).size).toBe(2)
  }

  await user.type("Amount", "0")
  await user.tap("Done")
  await user.tap("Save")
  await expect(user.text("This must be greater than zero.")).toBeVisible()
  await expect(points(user)).toHaveCount(2)
})

test("the previous session's points are a faint overlay that takes no touch and is not saved", async ({
  user,
}) => {
  await user.tap(user.role("switch", /^Previous session · \w+ \d+, \d{4}$/))
  await expect(user.page.getByTestId("faint-points")).toHaveCSS("opacity", "0.4")
  await user.tapAt(
    await user.centreOf(user.page.getByTestId("faint-points").locator("div").first()),
  )
  await expect(points(user)).toHaveCount(1)
  const [ring, marker] = [
    user.page.getByTestId("faint-points").locator("div").first(),
    points(user),
  ]
  expect((await ring.boundingBox()).width, "it shows around a repeat").toBeGreaterThan(
    (await marker.boundingBox()).width + 6,
  )
  await user.more("Its amounts", "switch")
  await expect(user.page.getByTestId("faint-label").first()).toHaveText(/^was \d$/)
  await user.tap("Done")
  await user.tap("Map")
  await expect(user.role("switch", /^Previous/)).toBeChecked()
  await user.tap("Done")
  await user.save()
  await expect(user.sessions.filter({ hasText: "1 point" })).toHaveCount(1)
})

test("a slow finger, a nudge, a pan and a double tap destroy nothing", async ({ user }) => {
  await user.addPoints([
    [0.5, 0.25],
    [0.3, 0.7],
    [0.68, 0.54],
  ])
  const [first, last] = [await user.onMap(0.5, 0.25), await user.onMap(0.68, 0.54)]
  const right = ({ x, y }, by) => ({ x: x + by, y })

  await user.touch([[last], [right(last, 3)]], { hold: 150 })
  await expectAt(user, points(user).last(), last)
  await user.touch([[last], [right(last, 6)], [right(last, 3)]], { hold: 150 })
  await expectAt(user, points(user).last(), right(last, 3))
  await user.touch([[first], [right(first, 30)]], { rest: 800, hold: 150 })
  await expectAt(user, points(user).first(), right(first, 30))
  await user.slide([right(first, 50)], [right(first, 110)])
  await expectAt(user, points(user).first(), right(first, 30))

  await user.tap("Zoom in")
  const view = await user.all("map-canvas").boundingBox()
  await user.doubleTap(user.button("Delete point"))
  await expect(points(user)).toHaveCount(2)
  expect(await user.all("map-canvas").boundingBox()).toEqual(view)
  await user.more("List of points")
  await user.doubleTap(user.button("Delete point 1"))
  await user.answer("Close")
  await expect(points(user)).toHaveCount(1)
})

test("markers show amounts or a technique's letter, and their order on request", async ({
  user,
}) => {
  await user.addPoints([[0.4, 0.3]])
  await expect(points(user)).toHaveText("")
  await user.type("Technique", "1.5 mm, two passes")
  await user.addPoints([[0.6, 0.3]])
  await user.setProduct("Product A", "4")
  await expect(points(user)).toHaveText(["A", "4"])
  await expect(user.all("legend-line").filter({ hasText: "two passes" })).toHaveText(
    /^A.*1.5 mm, two passes/,
  )
  await user.more("Order", "switch")
  await expect(points(user)).toHaveText(["1", "2"])
  await expect(user.text("Product A · 4 units · point 2")).toBeVisible()
})

test("an empty map shows at most 8 controls, besides Back and the outlines", async ({ user }) => {
  await user.role("switch", /^Previous/).waitFor()
  for (const shape of ["Points", "Areas"]) {
    await user.chip(shape)
    const counts = await Promise.all(
      ["button", "switch", "radiogroup", "textbox"].map((role) =>
        user.page.getByRole(role).count(),
      ),
    )
    expect(counts.reduce((sum, count) => sum + count) - 2).toBe(shape === "Points" ? 7 : 8)
  }
})

test("five taps between the brows make five points, whatever their labels cover", async ({
  user,
}) => {
  await user.addPoints([[0.5, 0.36]])
  await user.setProduct("Product B", "0.125")
  await user.addPoints([
    [0.44, 0.345],
    [0.56, 0.345],
    [0.38, 0.32],
    [0.62, 0.32],
  ])
  await expect(points(user)).toHaveCount(5)
})

test("left and right are the person's own", async ({ user }) => {
  const leftIsOnViewersRight = async () => (await user.centreOf(user.text("Your left"))).x > 195
  expect(await leftIsOnViewersRight()).toBe(true)
  await user.chip("Body back")
  await expect.poll(leftIsOnViewersRight).toBe(false)
})

test("areas that differ read Mixed, and none's technique passes for all", async ({ user }) => {
  await user.chip("Areas")
  await user.tapAt(await user.onMap(0.5, 0.25))
  await user.type("Technique", "Light")
  await user.tap("Whole face")
  await user.type("Technique", "Deep")
  await user.tap("Whole face")
  await expect(user.text("Mixed · 12 areas")).toBeVisible()
  await expect(user.field("Technique")).toHaveValue("")
})
