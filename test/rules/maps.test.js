import { createHash } from "node:crypto"
import fc from "fast-check"
import sharp from "sharp"
import paths from "assets/outlines/paths.json"
import { placeName, pointPlace } from "app/i18n/map-words"
import {
  dragged,
  OUTLINE_BOX,
  placementAt,
  pointAt,
  storable,
  toFraction,
  toScreen,
} from "app/rules/map/map-geometry"
import { numberRanges } from "app/rules/map/map-totals"
import { OUTLINES } from "app/rules/map/outlines"
import { listPlaces, placeOf } from "app/rules/map/places"
import { framedPhoto, sharedFrame } from "app/rules/share/share-layout"

test("a tap and a drag on a zoomed outline store fractions of its box", () => {
  const placement = { left: -150, top: -100, width: 600, height: 800, zoom: 2 }
  const tapped = storable(toFraction({ x: 150, y: 300 }, placement))
  expect(tapped).toEqual({ x: 0.5, y: 0.5 })
  expect(dragged(tapped, { x: 30, y: 0 }, placement)).toEqual({ x: 0.55, y: 0.5 })
  expect(dragged(tapped, { x: 900, y: -900 }, placement)).toEqual({ x: 1, y: 0 })
})

test("at any zoom the outline stays in view, and a point lands under the finger", () => {
  const unit = fc.double({ min: 0, max: 1, noNaN: true })
  const position = fc.record({ x: unit, y: unit })
  const side = fc.integer({ min: 200, max: 1200 })
  fc.assert(
    fc.property(
      side,
      side,
      fc.double({ min: 0, max: 10, noNaN: true }),
      position,
      position,
      (width, height, zoom, held, finger) => {
        const at = { x: finger.x * width, y: finger.y * height }
        const placement = placementAt(
          { picture: OUTLINE_BOX, frame: { width, height } },
          zoom,
          held,
          at,
        )
        expect(placement.zoom).toBe(Math.min(6, Math.max(1, zoom)))
        expect(
          Math.min(width, placement.left + placement.width) - Math.max(0, placement.left),
        ).toBeCloseTo(Math.min(width, placement.width))
        const drawn = toScreen(storable(held), placement)
        const exact = toScreen(held, placement)
        expect(Math.hypot(drawn.x - exact.x, drawn.y - exact.y)).toBeLessThan(0.1)
      },
    ),
    { seed: 5 },
  )
})

test("a touch picks the nearest point within reach", () => {
  const points = [
    { x: 0.5, y: 0.5 },
    { x: 0.52, y: 0.5 },
  ]
  const placement = { left: 0, top: 0, width: 600, height: 800 }
  expect(pointAt(points, { x: 303, y: 400 }, placement, 15)).toBe(points[0])
  expect(pointAt(points, { x: 309, y: 400 }, placement, 15)).toBe(points[1])
  expect(pointAt(points, { x: 330, y: 400 }, placement, 15)).toBeUndefined()
})

test.each([
  ["face-front", 0.68, 0.54, "Left cheek"],
  ["face-front", 0.32, 0.54, "Right cheek"],
  ["face-front", 0.5, 0.25, "Forehead"],
  ["face-front", 0.24, 0.41, "Right outer eye"],
  ["head-top", 0.5, 0.72, "Crown"],
  ["body-front", 0.44, 0.6, "Right thigh"],
  ["body-back", 0.44, 0.6, "Left thigh"],
  ["body-front", 0.02, 0.95, null],
  ["face-front", 0.01, 0.01, null],
])("%s at %d, %d is named %p", (outline, x, y, name) => {
  expect(pointPlace(outline, { x, y })).toBe(name)
})

describe.each(OUTLINES)("%s", (outline) => {
  test("a point added by place carries that place's name", () => {
    for (const spot of listPlaces(outline)) expect(pointPlace(outline, spot)).toBe(placeName(spot))
  })

  test("every part of the figure has a name", async () => {
    const shapes = paths[outline].map(({ d, fill }) => `<path d="${d}" fill="${fill}"/>`).join("")
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="60" height="80" viewBox="0 0 600 800">${shapes}</svg>`
    const alpha = await sharp(Buffer.from(svg)).extractChannel(3).raw().toBuffer()
    const inside = [...alpha].flatMap((cover, index) =>
      cover > 128 ? { x: ((index % 60) + 0.5) / 60, y: (Math.floor(index / 60) + 0.5) / 80 } : [],
    )
    expect(inside.length).toBeGreaterThan(500)
    expect(inside.filter((spot) => !placeOf(outline, spot))).toEqual([])
  })
})

test("the outlines have not moved: stored points are fractions of them", () => {
  const hashOf = (outlines) =>
    createHash("sha256")
      .update(outlines.flatMap((outline) => paths[outline].map(({ d }) => d)).join("\n"))
      .digest("hex")
      .slice(0, 16)
  expect([
    hashOf(OUTLINES.filter((outline) => outline !== "head-top")),
    hashOf(["head-top"]),
  ]).toEqual(["2a2fae9e5b0d95a5", "f21b6447a9eda1f2"])
})

test("point numbers are listed as ranges", () => {
  expect(numberRanges([1, 2, 3, 7, 9, 10])).toBe("1–3, 7, 9–10")
})

test("any framing fills its frame with the photo, unstretched", () => {
  const side = fc.integer({ min: 300, max: 3000 })
  const photo = fc.record({ width: side, height: side })
  const unit = fc.double({ min: 0, max: 1, noNaN: true })
  fc.assert(
    fc.property(photo, photo, unit, unit, unit, (first, second, zoom, x, y) => {
      const frame = sharedFrame([first, second])
      const { left, top, width, height } = framedPhoto(first, { zoom: zoom * 8, x, y }, frame)
      expect(width / height).toBeCloseTo(first.width / first.height)
      expect(
        Math.max(left, top, frame.width - left - width, frame.height - top - height),
      ).toBeLessThan(1e-6)
    }),
    { seed: 6 },
  )
})
