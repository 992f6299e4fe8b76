import { dayOf, shiftDay } from "app/rules/days"
import { areasOn } from "app/rules/map/areas"
import { mirrored } from "app/rules/map/map-edits"
import { storable } from "app/rules/map/map-geometry"
import { allPoints, mapTotals } from "app/rules/map/map-totals"
import { toSessionTime } from "app/rules/sessions/session-time"
import { seeded } from "./random"

export const SAMPLE_PHOTO_SIZE = { width: 240, height: 320 }
/** The outline that stands in for each view's photos. */
export const SAMPLE_VIEWS = { Front: "face-front", Left: "face-left", Right: "face-right" }

// Amounts and techniques are filler, not doses or settings.
const PRODUCTS = [
  ["Product A", "units", 180_000, [1000, 2000]],
  ["Product B", "ml", 95_000, [100, 200]],
  ["Product C", "ml", 48_000, [100, 300]],
  ["Cartridge", "pcs", 24_000, [1000]],
  ["Peel solution", "ml", 32_500, [1000, 2000]],
  ["Cream", "g", null, [2000, 3000]],
]
// Each spot is x, y and a product. Off the midline it gets a twin.
const TREATMENTS = [
  {
    about: ["Microneedling", "microneedling", 18, "#A54F31", "face-front"],
    spots: [],
    shadesFace: true,
    uses: [3, 5],
  },
  {
    about: ["Peel", "skin", 8, "#1F7268", "face-left"],
    spots: [
      [0.3, 0.28],
      [0.32, 0.52],
      [0.42, 0.56],
      [0.4, 0.66],
    ],
    technique: "Two layers",
    uses: [4],
  },
  {
    about: ["Body care", "other", 21, "#8A3B78", "body-front"],
    spots: [
      [0.46, 0.37, 2],
      [0.45, 0.42, 2],
      [0.44, 0.58, 2],
      [0.445, 0.64, 2],
    ],
  },
  {
    about: ["Booster", "injectable", 20, "#41476E", "face-front"],
    spots: [
      [0.55, 0.23, 0],
      [0.63, 0.25, 0],
      [0.555, 0.35, 0],
      [0.5, 0.4, 0],
      [0.68, 0.54, 1],
      [0.64, 0.6, 1],
    ],
  },
]
const NOTES = [
  "Slight redness for an hour.",
  "",
  "Left side more tender than the right.",
  "Crème on afterwards. Slept on my back.",
  "Same as last time. Photos by the window.",
]
const FOLLOW_UPS = ["A small bruise, not sore.", "A little dry here.", "Calm again."]

function makeMap(random, { about, spots, shadesFace }, products) {
  const near = (value) => (value === 0.5 ? value : value + (random.next() - 0.5) * 0.008)
  const amounts = PRODUCTS.map((product) => random.pick(product[3]))
  const outline = about[4]
  const points = spots.flatMap(([x, y, index]) => {
    const at = storable({ x: near(x), y: near(y) })
    const twin = mirrored({ outline, ...at })
    const { id: productId = null, unit = null } = products[index] ?? {}
    const technique = productId ? "" : `Set ${random.int(1, 3)}`
    const details = {
      area: null,
      productId,
      unit,
      amount: amounts[index] ?? null,
      technique,
      note: "",
    }
    const both = x === 0.5 || twin.outline !== outline ? [at] : [at, { x: twin.x, y: twin.y }]
    return both.map((position) => ({ id: random.id(), ...position, ...details }))
  })
  const areas = areasOn(outline)
    .filter(({ face }) => face && shadesFace)
    .map(({ key: area, x, y }) => ({
      ...{ id: random.id(), x, y, area, productId: null, unit: null, amount: null, note: "" },
      technique: /cheek|jaw|chin/.test(area) ? "Setting 2, three passes" : "Setting 1",
    }))
  return { id: random.id(), baseOutline: outline, points: [...areas, ...points] }
}

function makeSession(random, { day, today, kind, treatmentId, products, touchUpOf }) {
  const touchUp = !!touchUpOf
  const time = toSessionTime(
    day,
    `${day === today ? "00" : random.int(17, 21)}:${random.int(1, 5)}0`,
  )
  const map = makeMap(random, touchUp ? { ...kind, spots: kind.spots.slice(2, 3) } : kind, products)
  const later = (days) => [shiftDay(day, days), today].sort()[0]
  const photo = (tag, view, localDate) => {
    const id = random.id()
    const { performedAt: takenAt } = localDate === day ? time : toSessionTime(localDate, "09:00")
    return {
      id,
      fileName: `${id}.jpg`,
      tag,
      view,
      takenAt,
      localDate,
      ...SAMPLE_PHOTO_SIZE,
      ownDate: true,
      framing: null,
    }
  }
  const view = random.pick(["Front", "Front", "Left", "Right"])
  const used = (kind.uses ?? []).map((index) => {
    const { id: productId, unit } = products[index]
    return { productId, unit, amount: random.pick(PRODUCTS[index][3]) }
  })
  const usages = [...mapTotals(allPoints([map])), ...used].map((line) => {
    const { productId, unit, amount } = line
    const batch = used.includes(line) ? "" : `K${random.int(1000, 9999)}`
    return { id: random.id(), productId, amount, unit, taken: amount, batch, followsMap: !!batch }
  })
  const followUp = ({ x, y } = random.pick(map.points)) => ({
    id: random.id(),
    localDate: later(3),
    text: random.pick(FOLLOW_UPS),
    spot: { outline: map.baseOutline, x, y },
    createdAt: time.performedAt,
  })
  return {
    id: random.id(),
    treatmentId,
    ...time,
    touchUpOf,
    technique: kind.technique ?? "",
    notes: touchUp ? "" : random.pick(NOTES),
    status: "logged",
    sourceSketchId: null,

    createdAt: time.performedAt,
    updatedAt: time.performedAt,
    maps: [map],
    usages,
    photos: touchUp ? [] : [photo("before", view, day), photo("after", view, later(7))],
    followUps: !touchUp && day !== today && random.chance(0.6) ? [followUp()] : [],
  }
}

/** A diary that ends today. A large one has 20 sessions a month, to fit in a lifetime. */
export function sampleRecords({ sessions: count, seed, today = dayOf(Date.now()) }) {
  const random = seeded(seed)
  const daysApart = count > 60 ? 30.44 / 20 : 5
  const dayAt = (index) => shiftDay(today, -Math.round(Math.max(0, count - 1 - index) * daysApart))
  const start = toSessionTime(dayAt(0), "00:00").performedAt

  const products = PRODUCTS.map(([name, unit, pricePaid]) => ({
    id: random.id(),
    name,
    brand: null,
    unit,
    quantity: 0,
    counted: true,
    lowThreshold: 10_000,
    pricePaid,
    purchasedQuantity: 100_000,
    currency: "USD",
    purchasedAt: dayAt(0),
    archived: false,
  }))
  const treatments = TREATMENTS.map(
    ({ about: [name, category, frequencyDays, colour] }, sortOrder) => ({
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
    }),
  )

  const stockMoves = []
  function move(product, delta, sessionId, at, countedOn = null) {
    product.quantity += delta
    const reason = sessionId ? "session" : "restock"
    stockMoves.push({
      id: random.id(),
      productId: product.id,
      delta,
      reason,
      sessionId,
      at,
      countedOn,
    })
  }

  for (const product of products) move(product, 100_000, null, start, dayAt(0))
  const latestFull = {}
  const sessions = Array.from({ length: count }, (_, index) => {
    // Counted back from today's Booster. In every other round, a touch-up takes Body care's turn.
    const age = count - 1 - index
    const touchUp = age % 8 === 1 && index > 2
    const which = touchUp ? 3 : 3 - (age % 4)
    const [kind, treatmentId] = [TREATMENTS[which], treatments[which].id]
    const session = makeSession(random, {
      day: dayAt(index),
      today,
      kind,
      treatmentId,
      products,
      touchUpOf: touchUp ? latestFull[treatmentId] : null,
    })
    if (!touchUp) latestFull[treatmentId] = session.id
    for (const { productId, taken } of session.usages) {
      const product = products.find(({ id }) => id === productId)
      if (product.quantity < taken) move(product, 100_000, null, session.performedAt)
      move(product, -taken, session.id, session.performedAt)
    }
    return session
  })

  const sketches = [3, 0].map((which, index) => ({
    id: random.id(),
    treatmentId: treatments[which].id,
    plannedDate: shiftDay(today, 7 + index),
    notes: "",
    status: "proposed",
    convertedSessionId: null,
    createdAt: start + index,
    maps: [makeMap(random, TREATMENTS[which], products)],
  }))
  return { treatments, products, sessions, sketches, stockMoves }
}
