import type { Outline } from "app/rules/map/outlines"

/** A local calendar date, "2027-03-31". */
export type Day = string
/** A local time of day, "09:00". */
export type ClockTime = string
/** Milliseconds since 1970, UTC. */
export type Instant = number
/** An exact amount or price, as a whole number of thousandths. */
export type Thousandths = number

export const CATEGORIES = ["microneedling", "injectable", "skin", "other"] as const
export const UNITS = ["ml", "units", "vials", "pcs", "g"] as const
export const PHOTO_TAGS = ["before", "after", "other"] as const
/** The views that the app offers. Any other word is the user's own. */
export const VIEWS = ["Front", "Left", "Right", "Top", "Neck"]
export const MOVE_REASONS = ["restock", "session", "correction"] as const
export const SKETCH_STATUSES = ["proposed", "converted"] as const

export type Category = (typeof CATEGORIES)[number]
export type Unit = (typeof UNITS)[number]
export type PhotoTag = (typeof PHOTO_TAGS)[number]

export interface Treatment {
  id: string
  name: string
  category: Category
  /** Null only while it is not tracked. */
  frequencyDays: number | null
  anchorDate: Day
  tracked: boolean
  reminderOn: boolean
  reminderTime: ClockTime
  colour: string
  sortOrder: number
  archived: boolean
  createdAt: Instant
}

export interface Product {
  id: string
  name: string
  brand: string | null
  unit: Unit
  /** Always the sum of the product's stock moves. */
  quantity: Thousandths
  /** False while its quantity has been left blank. */
  counted: boolean
  lowThreshold: Thousandths | null
  pricePaid: Thousandths | null
  purchasedQuantity: Thousandths | null
  currency: string
  purchasedAt: Day | null
  archived: boolean
}

export interface StockMove {
  id: string
  productId: string
  delta: Thousandths
  reason: (typeof MOVE_REASONS)[number]
  sessionId: string | null
  at: Instant
  /** Set on a count: a correction that the user made, or a typed opening quantity. */
  countedOn: Day | null
}

/** A mark on a map. It has two shapes: a point, or with `area` a shaded area. */
export interface MapPoint {
  id: string
  /** x and y are fractions of the outline's box. */
  x: number
  y: number
  /** The area's key. x and y are then where its letter goes. */
  area: string | null
  productId: string | null
  amount: Thousandths | null
  unit: Unit | null
  technique: string
  note: string
}

/** Enough of a mark for a thumbnail. */
export type PlainMark = Pick<MapPoint, "x" | "y" | "area" | "productId" | "technique">

export type MarkCounts = Record<"points" | "areas", number>

export interface TreatmentMap {
  id: string
  baseOutline: Outline
  points: MapPoint[]
}

export interface ProductUsage {
  id: string
  productId: string
  amount: Thousandths
  unit: Unit
  /** What left the Shelf, in the product's own unit. */
  taken: Thousandths
  batch: string
  /** False once the user has typed over the map's total. */
  followsMap: boolean
}

export interface Photo {
  id: string
  /** Relative to the photo folder. */
  fileName: string
  tag: PhotoTag
  view: string | null
  takenAt: Instant
  localDate: Day
  /** False where the app dated it, by its session or by the day that it was added. */
  ownDate: boolean
  width: number
  height: number
  framing: Framing | null
}

/** How a photo sits in a pair's frame. x and y are the fraction of it that is in the middle. */
export interface Framing {
  zoom: number
  x: number
  y: number
}

/** A position on an outline. */
export interface Spot {
  outline: Outline
  x: number
  y: number
}

export interface FollowUp {
  id: string
  localDate: Day
  text: string
  spot: Spot | null
  createdAt: Instant
}

export interface ProductUnit {
  productId: string
  unit: Unit
}

export interface SessionTime {
  performedAt: Instant
  localDate: Day
  utcOffsetMinutes: number
}

export interface Session extends SessionTime {
  id: string
  treatmentId: string
  /** The full session that this one touches up. */
  touchUpOf: string | null
  technique: string
  notes: string
  status: "logged"
  sourceSketchId: string | null

  createdAt: Instant
  updatedAt: Instant
  maps: TreatmentMap[]
  usages: ProductUsage[]
  /** Both are in the order of adding. */
  photos: Photo[]
  followUps: FollowUp[]
}

/** Where a session stands in the diary's order. */
export type SessionCursor = Pick<Session, "localDate" | "performedAt" | "createdAt" | "id">

/** What a list shows of a session. */
export interface SessionSummary extends SessionCursor, SessionTime {
  treatmentId: string
  touchUpOf: string | null
  technique: string
  used: { name: string; amount: Thousandths; unit: Unit }[]
  photoCount: number
  markCounts: MarkCounts
  coverFileName: string | null
  /** Its first map, where it has no photo. */
  coverMap: { baseOutline: Outline; points: PlainMark[] } | null
}

/** Enough for a message to say which session it means. */
export interface SessionName {
  sessionId: string
  localDate: Day
  treatment: string
}

export interface SessionFilter {
  id?: string
  /** A session with its touch-ups, or with the session that it touches up. */
  storyOf?: string
  treatmentId?: string | null
  search?: string
  /** A place's key. */
  place?: string
  /** Sessions with no map: those alone, or as well as those at `place`. */
  unmapped?: boolean
  /** A place's key. A follow-up can put a session with no map there. */
  notAt?: string
  withOutline?: Outline
  year?: string | null
  upTo?: Day | null
}

export interface PhotoFilter {
  sessionId?: string
  treatmentId?: string | null
  /** Empty text asks for the photos that have none. */
  view?: string | null
  /** The last day of their sessions. */
  upTo?: Day
}

/** A photo, away from its session. */
export interface DiaryPhoto extends Photo {
  sessionId: string
  sessionDate: Day
  treatmentId: string
}

export interface Sketch {
  id: string
  treatmentId: string | null
  plannedDate: Day | null
  notes: string
  status: (typeof SKETCH_STATUSES)[number]
  convertedSessionId: string | null
  createdAt: Instant
  maps: TreatmentMap[]
}

export interface DiaryRecords {
  treatments: Treatment[]
  products: Product[]
  sessions: Session[]
  sketches: Sketch[]
  stockMoves: StockMove[]
}

export type RecordCounts = Record<
  "sessions" | "photos" | "sketches" | "treatments" | "products" | "drafts",
  number
> & { lastSessionDate: Day | null }
