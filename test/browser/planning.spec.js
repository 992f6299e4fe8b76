import { randomUUID } from "node:crypto"
import { expect, openSample, test } from "./support/fixtures"

const clearOfTabBar = async (user, locator) => {
  await expect(locator).toBeInViewport({ ratio: 1 })
  const [box, bar] = [
    await locator.boundingBox(),
    await user.page.getByRole("tablist").boundingBox(),
  ]
  expect(box.y + box.height).toBeLessThanOrEqual(bar.y)
}

test("what is overdue is in sight once, and a tap logs it now, also after midnight", async ({
  user,
  withSample,
}) => {
  // May 2027 has six weeks.
  await user.page.clock.setFixedTime("2027-05-20T22:50:00Z")
  await withSample({ today: "2027-05-20" })
  const overdue = user.all("due-row").filter({ hasText: "Peel" })
  await expect(overdue).toContainText("2 days overdue")
  await clearOfTabBar(user, overdue)
  await user.tap(user.all("day-2027-05-18"))
  await expect(user.text("Peel was due on this day.")).toBeVisible()
  await expect(user.button(/^Peel/)).toHaveCount(1)
  await user.page.setViewportSize({ width: 320, height: 568 })
  await clearOfTabBar(user, user.all("due-row").first())

  await user.tap(overdue)
  await expect(user.field("Date")).toHaveValue("2027-05-20")
  await user.tap("Back")
  await user.tap(user.all("day-2027-05-20"))
  await user.page.clock.setFixedTime("2027-05-20T23:10:00Z")
  await user.page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")))
  await user.text("Friday, May 21, 2027").waitFor()
  await user.tap("Log session")
  await expect(user.field("Date")).toHaveValue("2027-05-21")
})

test("ten years back takes 3 taps, and leaves no other day's Log session behind", async ({
  user,
  withSample,
}) => {
  await withSample()
  const year = new Date().getFullYear() - 10
  await user.tap("Choose month")
  await user.chip(String(year))
  await user.answer(`March ${year}`)
  await expect(user.all(`day-${year}-03-20`)).toBeVisible()
  await expect(user.button("Log session")).toHaveCount(0)
})

test("last year's session asks about the count, and Adjust stock explains the quantity", async ({
  user,
}) => {
  await user.begin()
  await user.addTreatment("Booster", "90")
  await user.addProduct("Serum", "100")
  await user.tab("Sessions")
  await user.tap("Log session")
  await expect(user.role("switch", "Touch-up")).toHaveCount(0)
  await user.field("Date").fill("2025-03-01")
  await user.tap("Add product used")
  await user.setProduct("Serum", "36")
  await user.type("Batch number", "K41")
  await user.tap("Save")
  await user.answer("Close")
  await user.tap("Save")
  await user.answer("Already counted")

  await user.tap(user.sessions)
  await user.tap("Log again")
  await user.field("Date").fill("2025-03-15")
  await user.tap(user.role("switch", /^Touch-up/))
  await expect(user.field("Batch number")).toHaveValue("")
  await user.tap("Use last batch: K41")
  await expect(user.field("Batch number")).toHaveValue("K41")
  await expect(user.role("switch", /^Already counted/), "as answered last").toBeChecked()
  await user.tap(user.role("switch", /^Already counted/))
  await user.save()
  await expect(user.sessions.filter({ hasText: "Touch-up" })).toHaveCount(1)
  await user.tap(user.sessions.filter({ hasNotText: "Touch-up" }))
  await expect(user.all("timeline-day")).toHaveText([/^Day 14.*Touch-up.*Serum 36/])
  await user.tap("Back")

  await user.tab("Shelf")
  await user.tap("Adjust stock")
  await expect(user.all("stock-move")).toHaveText([
    /Mar 15, 2025−36 ml.*left 64/,
    /Already counted.*\+36 ml/,
    /Mar 1, 2025−36 ml/,
    /Opening quantity\+100 ml/,
  ])
})

test("a refused save names its field and scrolls to it, and the words go when it is put right", async ({
  user,
  withSample,
}) => {
  await withSample({
    sessions: 1,
    change({ sessions: [session], products }) {
      const line = { ...session.usages[0], productId: products[5].id, unit: "g", followsMap: false }
      session.usages = Array.from({ length: 25 }, () => ({ ...line, id: randomUUID() }))
    },
  })
  await user.tap(user.sessions)
  await user.tap("Edit")
  async function expectRefused(field, wrong, right, name) {
    await field.fill(wrong)
    await user.field("Date").scrollIntoViewIfNeeded()
    await user.tap("Save")
    await expect(user.text(`Not saved yet. Check: ${name}`)).toBeVisible()
    await expect(field).toBeInViewport()
    await field.fill(right)
    await expect(user.text("Not saved yet")).toHaveCount(0)
  }
  await expectRefused(user.field("Notes"), "x".repeat(5001), "x", "Notes")
  await expectRefused(user.field("Amount").nth(20), "1.2.3", "1", "Amount (product 21)")
  await user.tap(user.button(/^Unit: /).nth(10))
  await user.answer("ml")
  await expectRefused(
    user.field("Taken from the Shelf (g)"),
    "",
    "1",
    "Taken from the Shelf (product 11)",
  )
  await user.save()
})

test("with 60 treatments the editor stays short, and its picker has a search", async ({
  user,
  withSample,
}) => {
  await withSample({
    change: ({ treatments }) =>
      treatments.push(
        ...Array.from({ length: 56 }, (_, index) => ({
          ...treatments[0],
          id: randomUUID(),
          name: `Extra ${index}`,
        })),
      ),
  })
  await user.tap("New session")
  await expect(user.button("Map")).toBeInViewport()
  await user.tap(/^Treatment: /)
  await user.sheet.getByLabel("Search").fill("extra 42")
  await user.answer("Extra 42")
  await expect(user.button("Treatment: Extra 42")).toBeVisible()
})

test("a double tap clears a planned date, and moves a treatment one place", async ({
  user,
  withSample,
}) => {
  await withSample()
  await user.tab("Sketches")
  await user.tap(user.all("sketch-row").first())
  await user.doubleTap(user.button("Clear: Planned date"))
  await expect(user.button("Planned date: Choose a date")).toBeVisible()
  await user.tap("Back")
  await user.tap("Settings")
  await user.tap("Regimen")
  await user.doubleTap(user.button("Move Microneedling down"))
  await expect(user.all("treatment-row")).toHaveText([
    /Peel/,
    /Microneedling/,
    /Body care/,
    /Booster/,
  ])
})

test("Insights' pictures, sliders and buttons fit above the tab bar", async ({
  user,
  withSample,
}) => {
  await withSample({ sessions: 30 })
  await user.tab("Insights")
  for (const name of ["Restore", "Buy"]) await clearOfTabBar(user, user.button(name))
  await user.tap("Buy")
  await user.chip("Compare")
  await user.chip("Slider")
  await clearOfTabBar(user, user.role("slider", "Divider"))
  await user.chip("Map history")
  await clearOfTabBar(user, user.role("slider", "Date"))

  await user.tap(user.page.getByRole("switch").last())
  await user.tap(/^Treatment: /)
  await user.answer("Microneedling")
  await expect(user.page.getByRole("switch").filter({ hasNotText: "Microneedling" })).toHaveCount(0)
  await user.tap("Sessions up to: Choose a date")
  await user.field("Sessions up to").fill("2001-01-01")
  await expect(user.all("map-point")).toHaveCount(0)
})

test("a full storage is named on the map and at Save, and the next try works", async ({
  launch,
  baseURL,
}) => {
  const user = await launch()
  await openSample(user, baseURL, {
    sessions: 1,
    change({
      sessions: [
        {
          maps: [map],
        },
      ],
    }) {
      map.points = Array.from({ length: 400 }, (_, index) => ({
        ...map.points[0],
        id: randomUUID(),
        ...{ productId: null, unit: null, amount: null },
        x: index / 400,
        y: 0.1,
      }))
    },
  })
  const cdp = await user.page.context().newCDPSession(user.page)
  await user.page.goto("/blank")
  const { usage } = await cdp.send("Storage.getUsageAndQuota", { origin: baseURL })
  await cdp.send("Storage.overrideQuotaForOrigin", { origin: baseURL, quotaSize: usage + 1000 })
  await user.page.goto("/")

  await user.tap(user.sessions)
  await user.tap("Log again")
  await user.tap("Map")
  await user.addPoints([[0.5, 0.6]])
  await expect(user.text(/draft could not be kept.*storage is full/)).toBeVisible()
  await user.tap("Done")
  await user.tap("Save")
  await expect(user.text(/^This device's storage is full/)).toBeVisible()

  await cdp.send("Storage.overrideQuotaForOrigin", { origin: baseURL })
  await user.type("Notes", "typed afterwards")
  await user.save()
  await user.page.reload()
  await user.tab("Sessions")
  await user.type("Search", "afterwards")
  await expect(user.sessions).toHaveCount(1)
  await user.tap(user.sessions)
  await expect(user.all("map-point")).toHaveCount(401)
})
