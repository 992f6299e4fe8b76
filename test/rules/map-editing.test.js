import fc from "fast-check"
import { placeTotals } from "app/i18n/map-words"
import { MapEditor } from "app/models/editors/map-editor"
import { countUnfinished } from "app/rules/editor/draft-maps"
import { areasOn, hasSoundAreas } from "app/rules/map/areas"
import { hasMidline } from "app/rules/map/map-edits"
import { readableView, visiblePart } from "app/rules/map/map-framing"
import { OUTLINE_BOX, placementAt, toScreen } from "app/rules/map/map-geometry"
import { keyOf } from "app/rules/map/map-key"
import { layOutLabels, overlaps } from "app/rules/map/map-labels"
import { layOutMap, markerText } from "app/rules/map/map-layout"
import { countMarks } from "app/rules/map/map-totals"
import { OUTLINES } from "app/rules/map/outlines"
import { PLACES } from "app/rules/map/places"
import { beginPinch, beginTouch, carried, endTouch, moveTouch } from "app/rules/map/touches"
import { faceMap, point } from "test/support/diary"

const editing = (...points) =>
  new MapEditor({ maps: points.length ? faceMap(...points) : [], mirror: false }, () => {})
const PIXEL = 1 / 300
const A = { productId: "A", unit: "ml" }
const spots = (map) =>
  map.now.maps.flatMap(({ baseOutline, points }) =>
    points.map(({ x, y }) => `${baseOutline} ${x} ${y}`),
  )

describe("repeating and filling", () => {
  test("a new point repeats the selected one, on another outline too, but never an amount of 0", () => {
    const map = editing(
      point({ ...A, amount: "2", technique: "Deep" }),
      point({ productId: "B", unit: "g", amount: "0" }),
    )
    map.add({ x: 0.1, y: 0.1 })
    expect(map.selected).toMatchObject({ productId: "B", amount: "" })
    map.select(map.points[0].id)
    map.show("body-back")
    map.add({ x: 0.1, y: 0.1 })
    expect(map.selected).toMatchObject({ ...A, amount: "2", technique: "Deep" })
  })

  test("Fill completes half-filled points, and leaves what was entered and other products alone", () => {
    const map = editing(
      point(),
      point(A),
      point({ ...A, amount: "3" }),
      point({ productId: "B", unit: "ml" }),
      point({ ...A, amount: "2" }),
    )
    expect([map.fillable.length, countUnfinished(map.now.maps).withoutAmount]).toEqual([2, 2])
    map.fill()
    expect(map.points.map(({ productId, amount }) => productId + amount)).toEqual([
      "A2",
      "A2",
      "A3",
      "B",
      "A2",
    ])
    expect([map.fillable.length, countUnfinished(map.now.maps).withoutAmount]).toEqual([0, 1])
  })

  test("a delete selects nothing, so that a second one has nothing to take", () => {
    const map = editing(point(), point())
    const { id } = map.selected
    map.remove(id)
    map.remove(id)
    expect([map.points.length, map.selected, map.deleted.number]).toEqual([1, undefined, 2])
  })

  test("undo and redo both show the outline that they change", () => {
    const map = editing()
    map.add({ x: 0.1, y: 0.1 })
    for (const step of ["undo", "redo"]) {
      map.show("body-back")
      map[step]()
      expect([map.now.outline, map.undoneAt]).toEqual(["face-front", { x: 0.1, y: 0.1 }])
    }
  })
})

describe("Mirror", () => {
  test.each([
    ["face-front", 0.68, ["face-front 0.68 0.54", "face-front 0.32 0.54"]],
    ["face-left", 0.5, ["face-left 0.5 0.54", "face-right 0.5 0.54"]],
    ["body-back", 0.52, ["body-back 0.5 0.54"]],
    ["face-front", 0.48, ["face-front 0.5 0.54"]],
  ])("on %s a tap at x = %d adds %j", (outline, x, added) => {
    const map = editing()
    expect(map.mirror).toBe(false)
    map.toggle("mirror")
    map.show(outline)
    map.add({ x, y: 0.54 }, PIXEL)
    expect([spots(map), map.history.past.length]).toEqual([added, 1])
  })

  test("the midline is 7 pixels wide at any zoom, and a dragged pair stops short of it", () => {
    const map = editing()
    map.toggle("mirror")
    map.add({ x: 0.51, y: 0.5 }, 1 / 1400)
    map.move(map.selected.id, { x: 0.3, y: 0.6 }, 1 / 1400)
    expect(spots(map)).toEqual(["face-front 0.505 0.6", "face-front 0.495 0.6"])
    map.remove(map.selected.id)
    expect(map.points).toEqual([])
  })

  test("adds no second twin, and never copies a note", () => {
    const map = editing(point({ x: 0.32, y: 0.54, note: "Bruised" }))
    map.toggle("mirror")
    map.add({ x: 0.68, y: 0.54 })
    map.edit(map.selected.id, { note: "Fine" })
    expect(map.points.map(({ note }) => note)).toEqual(["Bruised", "Fine"])
  })

  test("a change to one twin is made to both as one step, and only while it is on", () => {
    const map = editing(point({ x: 0.32, y: 0.54 }), point({ x: 0.68, y: 0.54 }))
    const { id } = map.selected
    map.toggle("mirror")
    map.edit(id, { amount: "2" })
    map.move(id, { x: 0.7, y: 0.6 })
    expect(map.points).toMatchObject([
      { x: 0.3, y: 0.6, amount: "2" },
      { x: 0.7, y: 0.6, amount: "2" },
    ])
    map.remove(id)
    expect([map.points, map.history.past.length]).toEqual([[], 3])
    map.undo()
    map.toggle("mirror")
    map.edit(id, { amount: "1" })
    expect(map.points.map(({ amount }) => amount)).toEqual(["2", "1"])
  })
})

describe("areas", () => {
  const FACE = areasOn("face-front").filter(({ face }) => face)
  const LEFT_CHEEK = { x: 0.68, y: 0.54 }

  test("Whole face adds what is missing as one step, and what is typed next goes to those", () => {
    const map = editing()
    map.show("face-front", "areas")
    map.tap(LEFT_CHEEK, PIXEL)
    map.edit(map.selected.id, { technique: "Deep" })
    map.shade(FACE)
    map.edit(map.selected.id, { technique: "Light" })
    expect(map.points.map(({ technique }) => technique)).toEqual([
      "Deep",
      ...Array(11).fill("Light"),
    ])
    map.tap(LEFT_CHEEK, PIXEL)
    expect([map.selection, map.history.past.length]).toMatchObject([[{ area: "left cheek" }], 4])
  })

  test("a point lies on an area, and neither repeats the other", () => {
    const map = editing(point({ ...A, amount: "2" }))
    map.shade(FACE)
    expect(map.selected.amount).toBe("")
    map.show("face-front", "points")
    map.tap(LEFT_CHEEK, PIXEL)
    expect([map.selected, countMarks(map.points)]).toMatchObject([
      { amount: "2" },
      { points: 2, areas: 12 },
    ])
  })

  test.each(["points", "areas"])("a tap well outside the figure adds no %s", (shape) => {
    const map = editing()
    map.show("face-left", shape)
    map.tap({ x: 0.12, y: 0.06 }, PIXEL)
    expect(map.points).toEqual([])
  })

  test.each(OUTLINES)(
    "on %s each is found under its letter, has known places, and has a twin",
    (outline) => {
      for (const area of areasOn(outline)) {
        const map = editing()
        map.toggle("mirror")
        map.show(outline, "areas")
        map.tap(area, PIXEL)
        const isAlone = area.side === "centre" && hasMidline(outline)
        expect([map.selected.area, map.withTwins(map.selection).length]).toEqual([
          area.key,
          isAlone ? 1 : 2,
        ])
        expect(
          map.now.maps.every(({ baseOutline, points }) => hasSoundAreas(baseOutline, points)),
        ).toBe(true)
        expect(area.places.filter((key) => !PLACES.has(key))).toEqual([])
      }
    },
  )
})

describe("a finger", () => {
  const stage = { picture: OUTLINE_BOX, frame: { width: 300, height: 400 } }
  const placement = placementAt(stage, 2, { x: 0.5, y: 0.5 }, { x: 150, y: 200 })
  const land = (x, selected = false) =>
    beginTouch({ x, y: 200 }, 0, [{ id: "p", x: 0.5, y: 0.5, selected }], placement)
  const lift = (touch, moves, ms) =>
    endTouch(
      moves.reduce((now, x) => moveTouch(now, { x, y: 200 }), touch),
      ms,
    )

  test.each([
    ["that rests and then drags", land(150), [150, 190], 2000, { kind: "drag", by: { x: 40 } }],
    [
      "that slides 12 px in a second",
      land(150),
      [154, 158, 162],
      1000,
      { kind: "drag", by: { x: 12 } },
    ],
    [
      "that nudges the selected point 5 px",
      land(150, true),
      [152, 155],
      900,
      { kind: "drag", by: { x: 5 } },
    ],
    ["that wobbles 3 px in a tap", land(150, true), [153], 100, { kind: "tap" }],
    ["that wobbles 3 px in a hold", land(150, true), [153, 147], 900, { kind: "hold" }],
    ["that goes away and comes back", land(150), [170, 150], 900, { kind: "drag", by: { x: 0 } }],
    ["that rests and lifts", land(150), [152], 600, { kind: "hold", id: "p" }],
    ["that lifts sooner", land(150), [], 500, { kind: "tap" }],
    ["that rests beside every point", land(100), [], 2000, { kind: "tap" }],
    ["that starts 20 px from a point", land(170, true), [210], 300, { kind: "pan" }],
  ])("%s", (_, touch, moves, ms, result) => {
    expect(lift(touch, moves, ms)).toMatchObject(result)
  })

  test("that is joined by another zooms, and changes no point", () => {
    const fingers = (gap) => [
      { x: 150 - gap, y: 200 },
      { x: 150 + gap, y: 200 },
    ]
    const pinch = beginPinch(land(150), fingers(20), placement)
    expect([carried(pinch, fingers(40), stage).zoom, endTouch(pinch, 2000)]).toEqual([
      4,
      { kind: "pinch" },
    ])
  })
})

describe("labels", () => {
  function drawn(points, width) {
    const outline = "face-front"
    const { frame, placement } = readableView({ outline, points }, { width, height: 380 })
    const wishes = points.map(({ text, ...at }) => ({ text, ...toScreen(at, placement) }))
    return { frame, wishes, labels: layOutLabels(wishes, frame) }
  }

  test("that stay readable are shown on the whole head", () => {
    const framed = { outline: "face-left", points: [{ x: 0.45, y: 0.6 }] }
    const { placement, frame, isCropped } = readableView(framed, { width: 320, height: 380 })
    const [left, top, width, height] = visiblePart(placement, frame)
    expect([isCropped, left < 45, top < 35, left + width > 556, top + height > 610]).toEqual([
      false,
      true,
      true,
      true,
      true,
    ])
  })

  test("that are too many give way to each place's count and total", () => {
    const points = Array.from({ length: 80 }, (_, index) =>
      point({ ...A, amount: 10, x: 0.66 + (index % 9) / 300, y: 0.53 + index / 4000 }),
    )
    const subject = { outline: "face-front", points, mapKey: keyOf(points) }
    const view = readableView(subject, { width: 288, height: 380 })
    expect([view.isCropped, layOutMap(subject, view, ".").isDense]).toEqual([true, true])
    expect(placeTotals("face-front", points, new Map([["A", { name: "Serum" }]]))).toEqual([
      "Left cheek · 80 points · Serum 0.8 ml",
    ])
  })

  test("of up to 40 points all show, inside the frame, over no other label or point", () => {
    const unit = fc.integer({ min: 0, max: 1000 }).map((value) => value / 1000)
    const spot = fc.record({
      x: unit,
      y: unit,
      text: fc.constantFrom("2", "12", "0.1", "0.05", "0.125", "1.5 mm"),
    })
    fc.assert(
      fc.property(
        fc.array(spot, { minLength: 1, maxLength: 40, size: "max" }),
        unit,
        unit,
        fc.constantFrom(0, 0.03, 0.1, 0.3, 1),
        fc.constantFrom(288, 358),
        (spots_, x, y, spread, width) => {
          const points = spots_.map((one) => ({
            ...one,
            x: x * (1 - spread) + one.x * spread,
            y: y * (1 - spread) + one.y * spread,
          }))
          const { frame, wishes, labels } = drawn(points, width)
          const faults = labels.flatMap((label, index) => {
            if (!label) return "missing"
            const isOther = (other) => other !== index
            const outside =
              Math.min(label.x, frame.width - label.x) < label.width / 2 ||
              Math.min(label.y, frame.height - label.y) < label.height / 2
            return [
              outside && "outside",
              labels.some((other, at) => isOther(at) && other && overlaps(label, other)) &&
                "on a label",
              wishes.some(
                (wish, at) => isOther(at) && overlaps(label, { ...wish, width: 6, height: 6 }),
              ) && "on a point",
              label.onPoint &&
                (label.x !== wishes[index].x || label.y !== wishes[index].y) &&
                "misplaced",
            ].filter(Boolean)
          })
          expect(faults).toEqual([])
        },
      ),
      { seed: 13, numRuns: 150 },
    )
  })

  test("of ten points 3 mm apart on the lips lie near dots that do not touch, on a 320-wide phone", () => {
    const points = Array.from({ length: 10 }, (_, index) => ({
      x: 0.447 + (index * 7) / 600,
      y: 0.63,
      text: "0.05",
    }))
    const { wishes, labels } = drawn(points, 288)
    expect(wishes[1].x - wishes[0].x).toBeGreaterThan(8)
    for (const [index, { x, y }] of labels.entries())
      expect(Math.hypot(x - wishes[index].x, y - wishes[index].y)).toBeLessThan(80)
  })

  test("show a technique whole, as text where it fits and otherwise as its letter", () => {
    const marks = [
      { technique: "1.5 mm, 3 passes" },
      { technique: " Cannula " },
      { technique: "2" },
      { technique: "1.5 MM,  3 passes", area: "nose", amount: 500 },
      { technique: "A long one under an amount", amount: 500 },
    ].map((mark) => point({ amount: null, ...mark }))
    const key = keyOf(marks)
    expect(key.techniques).toEqual(["1.5 mm, 3 passes", "2"])
    expect(marks.map((mark) => markerText(mark, key, "."))).toEqual([
      "A",
      "Cannula",
      "B",
      "A 0.5",
      "0.5",
    ])
  })
})

test("a note for the whole face leaves an area's own note alone", () => {
  const map = editing(
    point({ area: "forehead" }),
    point({ area: "nose" }),
    point({ area: "chin", note: "Sore" }),
  )
  map.shade(areasOn("face-front").filter(({ key }) => map.points.some(({ area }) => area === key)))
  map.edit(map.selected.id, { note: "Calm" })
  expect(map.points.map(({ note }) => note)).toEqual(["Calm", "Calm", "Sore"])
})
