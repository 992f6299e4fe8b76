import * as z from "zod/mini"
import { FORMAT_VERSION } from "app/db/upgrades/steps"
import { checkClockTime, checkDay } from "app/rules/days"
import { LIMITS } from "app/rules/limits"
import { hasSoundAreas } from "app/rules/map/areas"
import { OUTLINES } from "app/rules/map/outlines"
import { CATEGORIES, MOVE_REASONS, PHOTO_TAGS, SKETCH_STATUSES, UNITS } from "app/rules/records"
import { checkLength, checkName } from "app/rules/text"

export const FORMAT = { format: "aesthetic-treatment-diary", version: FORMAT_VERSION } as const
export const DIARY_ENTRY = "diary.json"
export const photoEntry = (fileName: string): string => `photos/${fileName}`
export const thumbnailEntry = (fileName: string): string => `thumbnails/${fileName}`
/** In a backup a photo is named after its id, whatever its file is called on the phone. */
export const backupFileName = (photo: { id: string }): string => `${photo.id}.jpg`

const passing = (check: (value: string) => unknown) =>
  z.string().check(z.refine((value) => !check(value)))
const text = (limit: number) => passing((value) => checkLength(value, limit))
const between = (low: number, high: number) => [z.gte(low), z.lte(high)]
const maybe = z.nullable

const id = z.string().check(z.regex(/^[\w-]{1,64}$/))
const day = passing(checkDay)
const name = passing(checkName)
const unit = z.enum(UNITS)
const fraction = z.number().check(...between(0, 1))

// The file spells instants and amounts as people read them. The app counts in whole numbers.
const instant = z.codec(z.iso.datetime({ offset: true }), z.int(), {
  decode: (iso) => Date.parse(iso),
  encode: (ms) => new Date(ms).toISOString(),
})
const thousandths = (least: number) =>
  z.codec(
    z.number().check(z.refine((value) => Math.round(value * 1000) / 1000 === value)),
    z.int().check(z.gte(least)),
    { decode: (value) => Math.round(value * 1000), encode: (value) => value / 1000 },
  )
const aboveZero = thousandths(1)
const zeroOrMore = thousandths(0)
const signed = thousandths(Number.MIN_SAFE_INTEGER)

const point = z.object({
  id,
  x: fraction,
  y: fraction,
  area: maybe(z.string()),
  productId: maybe(id),
  amount: maybe(aboveZero),
  unit: maybe(unit),
  technique: text(LIMITS.technique),
  note: text(LIMITS.pointNote),
})

const maps = z
  .array(
    z
      .object({
        id,
        baseOutline: z.enum(OUTLINES),
        points: z.array(point).check(z.maxLength(LIMITS.pointsOnMap)),
      })
      .check(z.refine(({ baseOutline, points }) => hasSoundAreas(baseOutline, points))),
  )
  .check(z.refine((list) => new Set(list.map((map) => map.baseOutline)).size === list.length))

const usage = z.object({
  id,
  productId: id,
  amount: aboveZero,
  unit,
  taken: aboveZero,
  batch: text(LIMITS.name),
  followsMap: z.boolean(),
})

const photo = z.object({
  id,
  fileName: z.string(),
  tag: z.enum(PHOTO_TAGS),
  view: maybe(text(LIMITS.view).check(z.minLength(1))),
  takenAt: instant,
  localDate: day,
  width: z.int().check(z.gte(1)),
  height: z.int().check(z.gte(1)),
  ownDate: z.boolean(),
  framing: maybe(z.object({ zoom: z.number().check(z.gte(1)), x: fraction, y: fraction })),
})

const followUp = z.object({
  id,
  localDate: day,
  text: text(LIMITS.notes),
  spot: maybe(z.object({ outline: z.enum(OUTLINES), x: fraction, y: fraction })),
  createdAt: instant,
})

export const RECORD_SCHEMAS = {
  treatments: z.object({
    id,
    name,
    category: z.enum(CATEGORIES),
    frequencyDays: maybe(z.int().check(...between(1, LIMITS.frequencyDays))),
    anchorDate: day,
    tracked: z.boolean(),
    reminderOn: z.boolean(),
    reminderTime: passing(checkClockTime),
    colour: z.string().check(z.regex(/^#[\da-f]{6}$/i)),
    sortOrder: z.int(),
    archived: z.boolean(),
    createdAt: instant,
  }),
  products: z.object({
    id,
    name,
    brand: maybe(text(LIMITS.name)),
    unit,
    quantity: signed,
    counted: z.boolean(),
    lowThreshold: maybe(zeroOrMore),
    pricePaid: maybe(zeroOrMore),
    purchasedQuantity: maybe(aboveZero),
    currency: z.string().check(z.regex(/^[A-Z]{3}$/)),
    purchasedAt: maybe(day),
    archived: z.boolean(),
  }),
  sessions: z.object({
    id,
    treatmentId: id,
    localDate: day,
    performedAt: instant,
    utcOffsetMinutes: z.int().check(...between(-18 * 60, 18 * 60)),
    touchUpOf: maybe(id),
    technique: text(LIMITS.technique),
    notes: text(LIMITS.notes),
    status: z.literal("logged"),
    sourceSketchId: maybe(id),
    createdAt: instant,
    updatedAt: instant,
    usages: z.array(usage),

    followUps: z.array(followUp).check(z.maxLength(LIMITS.followUpsInSession)),
    photos: z.array(photo).check(z.maxLength(LIMITS.photosInSession)),
    maps,
  }),
  sketches: z.object({
    id,
    treatmentId: maybe(id),
    plannedDate: maybe(day),
    notes: text(LIMITS.notes),
    status: z.enum(SKETCH_STATUSES),
    convertedSessionId: maybe(id),
    createdAt: instant,
    maps,
  }),
  stockMoves: z.object({
    id,
    productId: id,
    delta: signed,
    reason: z.enum(MOVE_REASONS),
    sessionId: maybe(id),
    at: instant,
    countedOn: maybe(day),
  }),
}

export type RecordKind = keyof typeof RECORD_SCHEMAS

export const HEADER_SCHEMA = z.object({ format: z.literal(FORMAT.format) })
export const VERSION_SCHEMA = z.object({ version: z.int().check(z.gte(1)) })

export const DIARY_SCHEMA = z.object({
  exportedAt: instant,
  treatments: z.array(RECORD_SCHEMAS.treatments),
  products: z.array(RECORD_SCHEMAS.products),
  sessions: z.array(RECORD_SCHEMAS.sessions),
  sketches: z.array(RECORD_SCHEMAS.sketches),
  stockMoves: z.array(RECORD_SCHEMAS.stockMoves),
})
