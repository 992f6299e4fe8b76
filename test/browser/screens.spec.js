import { AxeBuilder } from "@axe-core/playwright"
import { expect, test } from "./support/fixtures"
import { tourEmpty, tourFull } from "./support/tour"

const LONG_NAMES = [
  "Radiofrequency microneedling with a very long name that goes on and on",
  "علاج البشرة بالإبر الدقيقة",
  "マイクロニードリング施術",
  "Hautverjüngungsbehandlungskonzentratampullenpackung",
]

function renameEverything({ treatments, products }) {
  for (const list of [treatments, products])
    LONG_NAMES.forEach((name, index) => (list[index].name = name))
}

/** Does to text what a phone does at twice its size, within the caps that React's props state. */
function doubleText() {
  const nodes = [...document.querySelectorAll("div[dir], span, h1, input, textarea")].filter(
    (node) => !node.dataset.doubled && node.checkVisibility(),
  )
  const sizes = nodes.map((node) => {
    let scale = 2
    let fiber = node[Object.keys(node).find((key) => key.startsWith("__reactFiber"))]
    for (let depth = 0; depth < 5 && fiber; depth++, fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier = 2 } = fiber.memoizedProps ?? {}
      scale = Math.min(scale, allowFontScaling === false ? 1 : maxFontSizeMultiplier)
    }
    const { fontSize, lineHeight } = getComputedStyle(node)
    return {
      fontSize: `${parseFloat(fontSize) * scale}px`,
      lineHeight: `${parseFloat(lineHeight) * scale}px`,
    }
  })
  nodes.forEach((node, index) => {
    node.dataset.doubled = "yes"
    Object.assign(node.style, sizes[index])
  })
}

/** What sticks out of the window sideways, controls too small for a thumb, and short words cut in two. */
function findLayoutFaults() {
  const scrollsSideways = (node) =>
    node &&
    (/auto|scroll/.test(getComputedStyle(node).overflowX) || scrollsSideways(node.parentElement))
  const faults = []
  for (const node of document.querySelectorAll(
    "[role=button], [role=radio], [role=tab], [role=switch], input, div[dir], h1",
  )) {
    if (
      !node.checkVisibility({ visibilityProperty: true }) ||
      node.closest("[aria-hidden=true], [data-testid=map-canvas]")
    )
      continue
    const { left, right, width, height } = node.getBoundingClientRect()
    const name = node.getAttribute("aria-label") ?? node.textContent
    if ((left < -1 || right > innerWidth + 1) && !scrollsSideways(node.parentElement))
      faults.push(`clipped: ${name}`)
    // Seven days share a narrow phone's width, so a day can be a little under 44.
    const least = node.dataset.testid?.startsWith("day-") ? 40 : 43.5
    if (!node.matches("div[dir], h1") && Math.min(width, height) < least)
      faults.push(`small: ${name}`)
    for (const { index, 0: word } of node.firstChild?.data?.matchAll(/\b[a-z]{2,9}\b/gi) ?? []) {
      const range = new Range()
      range.setStart(node.firstChild, index)
      range.setEnd(node.firstChild, index + word.length)
      if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1)
        faults.push(`split: ${word}`)
    }
  }
  return faults
}

const WINDOWS = [
  { name: "phone", viewport: { width: 390, height: 844 }, axe: true },
  { name: "small phone", viewport: { width: 320, height: 568 }, change: renameEverything },
  { name: "small phone with doubled text", viewport: { width: 320, height: 568 }, doubled: true },
  {
    name: "tablet with doubled text",
    viewport: { width: 820, height: 1180 },
    change: renameEverything,
    doubled: true,
  },
]

for (const { name, viewport, axe, change, doubled } of WINDOWS) {
  test.describe(name, () => {
    test.use({ viewport })
    test.setTimeout(300_000)

    const inspect = (page, testInfo) => async (screen) => {
      if (doubled) await page.evaluate(doubleText)
      // Lets sheets finish sliding and photos decode.
      await page.waitForTimeout(400)
      await page.screenshot({ path: testInfo.outputPath(`${screen}.png`), scale: "css" })
      expect.soft(await page.evaluate(findLayoutFaults), screen).toEqual([])
      if (!axe) return
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze()
      const serious = violations.filter(
        ({ impact }) => impact === "serious" || impact === "critical",
      )
      expect
        .soft(
          serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
          screen,
        )
        .toEqual([])
    }

    test("every empty screen fits and is accessible", async ({ user }, testInfo) => {
      await tourEmpty(user, inspect(user.page, testInfo))
    })

    test("every full screen fits and is accessible", async ({ user, withSample }, testInfo) => {
      await withSample({ sessions: 40, unlocked: true, change })
      await tourFull(user, inspect(user.page, testInfo))
    })
  })
}

/** Resolves to each height at which the next sheet's title is seen, until it has come to rest. */
function watchSheet() {
  const heights = new Set()
  let stillFrames = 0
  return new Promise((resolve) => {
    function look() {
      const title = document.querySelector("[role=dialog] [role=heading], [role=dialog] h1")
      const top = title?.getBoundingClientRect().top
      if (top < innerHeight) {
        stillFrames = heights.has(top) ? stillFrames + 1 : 0
        heights.add(top)
      }
      if (stillFrames > 30) resolve([...heights])
      else requestAnimationFrame(look)
    }
    look()
  })
}

test("with reduced motion a sheet appears in place", async ({ user }) => {
  await user.page.emulateMedia({ reducedMotion: "reduce" })
  await user.begin()
  await user.tap("Settings")
  const heights = user.page.evaluate(watchSheet)
  await user.tap(/^Delete all data/)
  expect(await heights).toHaveLength(1)
})
