import fc from "fast-check"
import { MapEditor } from "app/models/editors/map-editor"
import { countUnfinished } from "app/rules/draft-maps"
import { framedPlacement, frameFor, viewBoxOf } from "app/rules/map-framing"
import { OUTLINE_BOX, place, toScreen } from "app/rules/map-geometry"
import { overlaps, placeLabels, startOfTechnique } from "app/rules/map-labels"
import { beginPinch, beginTouch, carried, endTouch, moveTouch } from "app/rules/touches"
import { faceMap, point } from "test/support/diary"

const editing = (...points) => new MapEditor(points.length ? faceMap(...points) : [], () => {})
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
    expect([map.points.length, map.selected, map.deletedNumber]).toEqual([1, undefined, 2])
  })

  test("undo and redo both show the outline that they change", () => {
    const map = editing()
    map.add({ x: 0.1, y: 0.1 })
    for (const step of ["undo", "redo"]) {
      map.show("body-back")
      map[step]()
      expect(map.now.outline).toBe("face-front")
    }
  })
})

describe("Mirror", () => {
  test.each([
    ["face-front", 0.68, ["face-front 0.68 0.54", "face-front 0.32 0.54"]],
    ["face-left", 0.5, ["face-left 0.5 0.54", "face-right 0.5 0.54"]],
    ["body-back", 0.52, ["body-back 0.52 0.54"]],
    ["face-front", 0.48, ["face-front 0.48 0.54"]],
  ])("on %s a tap at x = %d adds %j", (outline, x, added) => {
    const map = editing()
    expect(map.mirror).toBe(false)
    map.toggle("mirror")
    map.show(outline)
    map.add({ x, y: 0.54 })
    expect([spots(map), map.selected.x, map.past.length]).toEqual([added, x, 1])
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
    expect([map.points, map.past.length]).toEqual([[], 3])
    map.undo()
    map.toggle("mirror")
    map.edit(id, { amount: "1" })
    expect(map.points.map(({ amount }) => amount)).toEqual(["2", "1"])
  })
})

describe("a finger", () => {
  const stage = { picture: OUTLINE_BOX, frame: { width: 300, height: 400 } }
  const placement = place(stage, 2, { x: 0.5, y: 0.5 }, { x: 150, y: 200 })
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
      "that nudges the selected point 3 px",
      land(150, true),
      [151, 153],
      900,
      { kind: "drag", by: { x: 3 } },
    ],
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
    const frame = frameFor({ outline, points }, width, 380)
    const placement = framedPlacement({ outline, points }, frame)
    const wishes = points.map(({ text, ...at }) => ({ text, ...toScreen(at, placement) }))
    return { frame, wishes, labels: placeLabels(wishes, frame) }
  }

  test("of a lone point on a side view's cheek are framed with the nose and lips", () => {
    const framed = { outline: "face-left", points: [{ x: 0.45, y: 0.6 }] }
    const frame = frameFor(framed, 320)
    const [left, top, width, height] = viewBoxOf(framedPlacement(framed, frame), frame)
      .split(" ")
      .map(Number)
    expect([left < 60, top < 400, left + width > 270, top + height > 500]).toEqual([
      true,
      true,
      true,
      true,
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

  test("show the start of a technique", () => {
    expect(["1.5 mm, 3 passes", "Cannula", " Deep "].map(startOfTechnique)).toEqual([
      "1.5 mm",
      "Cannu…",
      "Deep",
    ])
  })
})
