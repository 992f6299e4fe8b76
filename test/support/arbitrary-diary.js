import { areasOn } from "app/rules/map/areas"
import { OUTLINES } from "app/rules/map/outlines"
import { CATEGORIES, MOVE_REASONS, PHOTO_TAGS, SKETCH_STATUSES, UNITS } from "app/rules/records"
import { seeded } from "test/sample/random"

const PIECES = [
  "a",
  "É",
  "e\u0301",
  " ",
  "\n",
  "\r\n",
  "\t",
  '"',
  "'",
  "\\",
  "%",
  "_",
  "../",
  "😀",
  "علاج",
  "針",
  "\u2028",
  "%{name}",
  "\ufeff",
  "</script>",
]

/** A small diary in which every field varies, through its edges. */
export function arbitraryDiary(seed) {
  const { int, next, pick, chance, id } = seeded(seed)
  const some = (most, make) => Array.from({ length: int(0, most) }, (_, index) => make(index))
  const maybe = (value) => (chance(0.3) ? null : value)
  const text = () => some(8, () => pick(PIECES)).join("")
  const amount = () => pick([1, 1e9, int(1, 9999), int(1, 1e9)])
  const instant = () => int(0, 4e9) * 1000 + int(0, 999)
  const day = () => new Date(instant()).toISOString().slice(0, 10)
  const fraction = () => pick([0, 1, next(), next() / 1e9])

  const treatments = [0, 1].map((index) => ({
    id: id(),
    name: `T${text()}`,
    category: pick(CATEGORIES),
    frequencyDays: pick([null, 1, 365, int(1, 365)]),
    anchorDate: day(),
    tracked: chance(0.5),
    reminderOn: chance(0.5),
    reminderTime: `${int(10, 23)}:${int(10, 59)}`,
    colour: `#${id().slice(0, 6)}`,
    sortOrder: int(-3, 9) + index,
    archived: chance(0.3),
    createdAt: instant(),
  }))
  const products = [0, 1, 2].map((index) => ({
    id: id(),
    name: `${index}${text()}`,
    brand: maybe(text()),
    unit: pick(UNITS),
    quantity: 0,
    counted: chance(0.8),
    lowThreshold: maybe(pick([0, amount()])),
    pricePaid: maybe(pick([0, amount()])),
    purchasedQuantity: maybe(amount()),
    currency: pick(["USD", "JPY", "KWD"]),
    purchasedAt: maybe(day()),
    archived: chance(0.3),
  }))
  const productUnit = () => ({ productId: pick(products).id, unit: pick(UNITS) })
  const point = () => ({
    area: null,
    id: id(),
    x: fraction(),
    y: fraction(),
    productId: maybe(pick(products).id),
    amount: maybe(amount()),
    unit: maybe(pick(UNITS)),
    technique: text(),
    note: text(),
  })
  const maps = () =>
    [...OUTLINES]
      .sort(() => next() - 0.5)
      .filter(() => chance(0.4))
      .map((baseOutline) => ({
        id: id(),
        baseOutline,
        points: [{ ...point(), area: maybe(pick(areasOn(baseOutline)).key) }, ...some(3, point)],
      }))

  const sessions = some(3, () => ({
    id: id(),
    treatmentId: pick(treatments).id,
    performedAt: instant(),
    localDate: day(),
    utcOffsetMinutes: pick([0, -720, 345, 840]),

    technique: text(),

    notes: text(),
    status: "logged",
    sourceSketchId: null,

    createdAt: instant(),
    updatedAt: instant(),
    maps: maps(),
    usages: some(3, () => ({
      id: id(),
      ...productUnit(),
      amount: amount(),
      taken: amount(),
      batch: text(),
      followsMap: chance(0.5),
    })),
    photos: some(2, () => ({
      id: id(),
      fileName: `${id()}.jpg`,
      tag: pick(PHOTO_TAGS),
      view: maybe(pick(["Front", `v${pick(PIECES)}`])),
      takenAt: instant(),
      localDate: day(),
      width: int(1, 3000),
      height: int(1, 3000),
    })),
  }))
  for (const session of sessions) {
    session.touchUpOf = maybe(pick(sessions).id)
    session.followUps = some(2, () => ({
      id: id(),
      localDate: day(),
      text: text(),
      spot: maybe({ outline: pick(OUTLINES), x: fraction(), y: fraction() }),
      createdAt: instant(),
    }))
  }
  const anySession = () => maybe(pick(sessions)?.id ?? null)
  const sketches = some(2, () => ({
    id: id(),
    treatmentId: maybe(pick(treatments).id),
    plannedDate: maybe(day()),
    notes: text(),
    status: pick(SKETCH_STATUSES),
    convertedSessionId: anySession(),
    createdAt: instant(),
    maps: maps(),
  }))
  for (const session of sessions) session.sourceSketchId = maybe(pick(sketches)?.id ?? null)

  const stockMoves = some(6, () => {
    const [product, delta] = [pick(products), amount() * pick([1, -1])]
    product.quantity += delta
    return {
      id: id(),
      productId: product.id,
      delta,
      reason: pick(MOVE_REASONS),
      sessionId: anySession(),
      at: instant(),
      countedOn: maybe(day()),
    }
  })
  return { treatments, products, sessions, sketches, stockMoves }
}
