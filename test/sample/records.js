import { dayOf, shiftDay } from "app/rules/days"
import { storable } from "app/rules/map-geometry"
import { allPoints, mapTotals } from "app/rules/map-totals"
import { listPlaces } from "app/rules/places"
import { toSessionTime } from "app/rules/session-time"
import { seeded } from "./random"

export const SAMPLE_PHOTO_SIZE = { width: 240, height: 320 }
const DAYS_PER_SESSION = 30.44 / 20

// The amounts are random numbers, not doses.
const PRODUCTS = [
  ["Sample serum", "ml", 48_000],
  ["Sample booster", "ml", 95_000],
  ["Sample vial", "units", 180_000],
  ["Sample peel", "ml", 32_500],
  ["Sample cream", "g", null],
  ["Sample cartridge", "pcs", 24_000],
]
const TREATMENTS = [
  ["Microneedling", "microneedling", 7, "#A54F31", "face-front", [0, 5]],
  ["Skin booster", "injectable", 14, "#41476E", "face-front", [1, 2]],
  ["Peel", "skin", 10, "#1F7268", "face-left", [3, 4]],
  ["Body care", "other", 5, "#8A3B78", "body-front", [4, 0]],
]
const NOTES = [
  "",
  "A little red for an hour, calm by the evening.",
  "Left side more tender than the right.",
  "Crème on afterwards. Slept on my back.",
  "Same as last time. Photos by the window.",
]

function makeMap(random, baseOutline, products) {
  const places = listPlaces(baseOutline)
  const near = (value) => value + (random.next() - 0.5) * 0.04
  const points = Array.from({ length: random.int(9, 15) }, (_, index) => {
    const { x, y } = random.pick(places)
    const { id: productId, unit } = products[index < 8 ? 0 : 1]
    const note = random.chance(0.05) ? "Small bruise" : ""
    return {
      id: random.id(),
      ...storable({ x: near(x), y: near(y) }),
      productId,
      unit,
      amount: random.int(1, 9) * 111,
      note,
    }
  })
  return { id: random.id(), baseOutline, points }
}

function makeSession(random, day, treatmentId, map) {
  const time = toSessionTime(day, `0${random.int(0, 9)}:${random.int(10, 59)}`)
  const photo = (tag) => {
    const id = random.id()
    return {
      id,
      fileName: `${id}.jpg`,
      tag,
      takenAt: time.performedAt,
      localDate: day,
      ...SAMPLE_PHOTO_SIZE,
    }
  }
  const usages = mapTotals(allPoints([map])).map(({ productId, unit, amount }) => {
    const batch = random.chance(0.5) ? `L${random.int(10000, 99999)}` : ""
    return { id: random.id(), productId, amount, unit, taken: amount, batch, followsMap: true }
  })
  return {
    id: random.id(),
    treatmentId,
    ...time,
    notes: random.pick(NOTES),
    status: "logged",
    sourceSketchId: null,
    removedLines: [],
    createdAt: time.performedAt,
    updatedAt: time.performedAt,
    maps: [map],
    usages,
    photos: [photo("before"), photo("after")],
  }
}

/** A diary that ends today, with 20 sessions a month for as far back as that takes. */
export function sampleRecords({ sessions: count, seed, today = dayOf(Date.now()) }) {
  const random = seeded(seed)
  const dayAt = (index) => shiftDay(today, -Math.round((count - 1 - index) * DAYS_PER_SESSION))
  const start = toSessionTime(dayAt(0), "00:00").performedAt

  const products = PRODUCTS.map(([name, unit, pricePaid]) => ({
    id: random.id(),
    name,
    brand: "Sample brand",
    unit,
    quantity: 0,
    lowThreshold: 10_000,
    pricePaid,
    purchasedQuantity: 100_000,
    currency: "USD",
    purchasedAt: dayAt(0),
    archived: false,
  }))
  const treatments = TREATMENTS.map(([name, category, frequencyDays, colour], sortOrder) => ({
    id: random.id(),
    name,
    category,
    frequencyDays,
    anchorDate: dayAt(0),
    tracked: true,
    reminderOn: false,
    reminderTime: "09:00",
    colour,
    sortOrder,
    archived: false,
    createdAt: start,
  }))
  const mapFor = (kind) =>
    makeMap(
      random,
      TREATMENTS[kind][4],
      TREATMENTS[kind][5].map((index) => products[index]),
    )

  const stockMoves = []
  function move(product, delta, sessionId, at) {
    product.quantity += delta
    const reason = sessionId ? "session" : "restock"
    stockMoves.push({ id: random.id(), productId: product.id, delta, reason, sessionId, at })
  }

  for (const product of products) move(product, 100_000, null, start)
  const sessions = Array.from({ length: count }, (_, index) => {
    const kind = random.int(0, TREATMENTS.length - 1)
    const session = makeSession(random, dayAt(index), treatments[kind].id, mapFor(kind))
    for (const { productId, taken } of session.usages) {
      const product = products.find(({ id }) => id === productId)
      if (product.quantity < taken) move(product, 100_000, null, session.performedAt)
      move(product, -taken, session.id, session.performedAt)
    }
    return session
  })

  const sketches = [0, 1].map((kind) => ({
    id: random.id(),
    treatmentId: treatments[kind].id,
    plannedDate: shiftDay(today, 7 + kind),
    notes: "",
    status: "proposed",
    convertedSessionId: null,
    createdAt: start + kind,
    maps: [mapFor(kind)],
  }))
  return { treatments, products, sessions, sketches, stockMoves }
}
