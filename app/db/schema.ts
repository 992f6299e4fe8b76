import { sql } from "drizzle-orm"
import {
  type AnySQLiteColumn,
  check,
  index,
  integer,
  real,
  sqliteTable,
  text,
  uniqueIndex,
} from "drizzle-orm/sqlite-core"
import type { Draft, DraftMap, PhotoDestination } from "app/rules/editor/drafts"
import { OUTLINES } from "app/rules/map/outlines"
import type { PickedImage } from "app/rules/photos/photos"
import {
  CATEGORIES,
  type Framing,
  MOVE_REASONS,
  PHOTO_TAGS,
  SKETCH_STATUSES,
  type Spot,
  UNITS,
} from "app/rules/records"

const flag = () => integer({ mode: "boolean" }).notNull()
const owningSession = () => text().references(() => sessions.id, { onDelete: "cascade" })
const blankText = () => text().notNull().default("")
const product = () => text().references(() => products.id)

export const treatments = sqliteTable("treatments", {
  id: text().primaryKey(),
  name: text().notNull(),
  category: text({ enum: CATEGORIES }).notNull(),
  frequencyDays: integer(),
  anchorDate: text().notNull(),
  tracked: flag(),
  reminderOn: flag(),
  reminderTime: text().notNull(),
  colour: text().notNull(),
  sortOrder: integer().notNull(),
  archived: flag(),
  createdAt: integer().notNull(),
})

export const products = sqliteTable(
  "products",
  {
    id: text().primaryKey(),
    name: text().notNull(),
    nameKey: text().notNull(),
    brand: text(),
    unit: text({ enum: UNITS }).notNull(),
    quantity: integer().notNull(),
    counted: flag().default(true),
    lowThreshold: integer(),
    pricePaid: integer(),
    purchasedQuantity: integer(),
    currency: text().notNull(),
    purchasedAt: text(),
    archived: flag(),
  },
  (table) => [
    uniqueIndex("products_active_name")
      .on(table.nameKey)
      .where(sql`archived = 0`),
  ],
)

export const sessions = sqliteTable(
  "sessions",
  {
    id: text().primaryKey(),
    treatmentId: text()
      .notNull()
      .references(() => treatments.id),
    performedAt: integer().notNull(),
    localDate: text().notNull(),
    utcOffsetMinutes: integer().notNull(),
    status: text({ enum: ["logged"] }).notNull(),
    sourceSketchId: text().references((): AnySQLiteColumn => sketches.id, { onDelete: "set null" }),

    createdAt: integer().notNull(),
    updatedAt: integer().notNull(),
    notes: text().notNull(),
    touchUpOf: text().references((): AnySQLiteColumn => sessions.id),
    technique: blankText(),

    // Derived on every save, so that a search reads one row for each session.
    searchText: text().notNull(),
    searchProductIds: text().notNull(),
    searchBatches: blankText(),
    searchPlaces: blankText(),
  },
  (table) => [
    index("sessions_by_date").on(table.localDate, table.performedAt, table.createdAt, table.id),
    index("sessions_by_treatment").on(
      table.treatmentId,
      table.localDate,
      table.performedAt,
      table.createdAt,
      table.id,
    ),
    index("touchUps_by_session")
      .on(table.touchUpOf)
      .where(sql`touchUpOf IS NOT NULL`),
    index("sessions_by_sketch").on(table.sourceSketchId),
  ],
)

export const sketches = sqliteTable(
  "sketches",
  {
    id: text().primaryKey(),
    treatmentId: text().references(() => treatments.id, { onDelete: "set null" }),
    plannedDate: text(),
    notes: text().notNull(),
    status: text({ enum: SKETCH_STATUSES }).notNull(),
    convertedSessionId: text().references(() => sessions.id, { onDelete: "set null" }),
    createdAt: integer().notNull(),
  },
  (table) => [
    index("sketches_by_treatment").on(table.treatmentId),
    index("sketches_by_session").on(table.convertedSessionId),
  ],
)

// A map's owner is two columns, not a type and an id, so that each can be a foreign key.
export const maps = sqliteTable(
  "maps",
  {
    id: text().primaryKey(),
    sessionId: owningSession(),
    sketchId: text().references(() => sketches.id, { onDelete: "cascade" }),
    position: integer().notNull(),
    baseOutline: text({ enum: OUTLINES }).notNull(),
  },
  (table) => [
    uniqueIndex("maps_by_session").on(table.sessionId, table.baseOutline),
    uniqueIndex("maps_by_sketch").on(table.sketchId, table.baseOutline),
    check("maps_one_owner", sql`(sessionId IS NULL) <> (sketchId IS NULL)`),
  ],
)

export const mapPoints = sqliteTable(
  "mapPoints",
  {
    id: text().primaryKey(),
    mapId: text()
      .notNull()
      .references(() => maps.id, { onDelete: "cascade" }),
    position: integer().notNull(),
    x: real().notNull(),
    y: real().notNull(),
    area: text(),
    productId: product(),
    amount: integer(),
    unit: text({ enum: UNITS }),
    note: text().notNull(),
    technique: blankText(),
  },
  (table) => [
    index("points_by_map").on(table.mapId, table.position),
    index("points_by_product").on(table.productId),
    check("points_in_box", sql`x BETWEEN 0 AND 1 AND y BETWEEN 0 AND 1`),
  ],
)

export const productUsages = sqliteTable(
  "productUsages",
  {
    id: text().primaryKey(),
    sessionId: owningSession().notNull(),
    position: integer().notNull(),
    productId: product().notNull(),
    amount: integer().notNull(),
    unit: text({ enum: UNITS }).notNull(),
    taken: integer().notNull(),
    batch: text().notNull(),
    followsMap: flag(),
  },
  (table) => [
    index("usages_by_session").on(table.sessionId, table.position),
    index("usages_by_product").on(table.productId, table.taken),
    check("usages_above_zero", sql`amount > 0 AND taken > 0`),
  ],
)

export const stockMoves = sqliteTable(
  "stockMoves",
  {
    id: text().primaryKey(),
    productId: text()
      .notNull()
      .references(() => products.id, { onDelete: "cascade" }),
    delta: integer().notNull(),
    reason: text({ enum: MOVE_REASONS }).notNull(),
    sessionId: text().references(() => sessions.id),
    at: integer().notNull(),
    countedOn: text(),
  },
  (table) => [
    index("moves_by_product").on(table.productId, table.at),
    index("counts_by_product")
      .on(table.productId, table.at)
      .where(sql`countedOn IS NOT NULL`),
    index("moves_by_session").on(table.sessionId),
  ],
)

export const photos = sqliteTable(
  "photos",
  {
    id: text().primaryKey(),
    sessionId: owningSession().notNull(),
    position: integer().notNull(),
    fileName: text().notNull().unique(),
    tag: text({ enum: PHOTO_TAGS }).notNull(),
    takenAt: integer().notNull(),
    localDate: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    view: text(),
    ownDate: flag().default(true),
    framing: text({ mode: "json" }).$type<Framing>(),
  },
  (table) => [
    index("photos_by_session").on(table.sessionId, table.position),
    index("photos_by_date").on(table.localDate),
    index("photos_by_view").on(table.view, table.localDate),
  ],
)

export const followUps = sqliteTable(
  "followUps",
  {
    id: text().primaryKey(),
    sessionId: owningSession().notNull(),
    position: integer().notNull(),
    localDate: text().notNull(),
    text: text().notNull(),
    spot: text({ mode: "json" }).$type<Spot>(),
    createdAt: integer().notNull(),
  },
  (table) => [
    index("followUps_by_session").on(table.sessionId, table.position),
    index("followUps_by_date").on(table.localDate),
  ],
)

/** The sessions that hold changes which are in no export, each with its first such change. */
export const unexported = sqliteTable(
  "unexported",
  { sessionId: owningSession().primaryKey(), since: integer().notNull() },
  (table) => [index("unexported_by_age").on(table.since)],
)

/** Small things that belong to this diary, and go when it is replaced. */
export const facts = sqliteTable("facts", {
  key: text().primaryKey(),
  value: text({ mode: "json" }).notNull(),
})

export const scheduledReminders = sqliteTable("scheduledReminders", {
  treatmentId: text()
    .primaryKey()
    .references(() => treatments.id, { onDelete: "cascade" }),
  notificationId: text().notNull(),
  fireAt: integer().notNull(),
})

export const drafts = sqliteTable("drafts", {
  key: text().primaryKey(),
  /** The saved session that it edits or follows up. */
  sessionId: text(),
  content: text({ mode: "json" }).$type<Omit<Draft, "maps">>().notNull(),
  updatedAt: integer().notNull(),
})

/** Apart from the rest of their draft, so that a keystroke never writes 500 points again. */
export const draftMaps = sqliteTable("draftMaps", {
  key: text()
    .primaryKey()
    .references(() => drafts.key, { onDelete: "cascade" }),
  maps: text({ mode: "json" }).$type<DraftMap[]>().notNull(),
})

/** Images that were chosen and are not yet in the diary, should the app end meanwhile. */
export const arrivals = sqliteTable("arrivals", {
  id: text().primaryKey(),
  image: text({ mode: "json" }).$type<PickedImage>().notNull(),
  destination: text({ mode: "json" }).$type<PhotoDestination>().notNull(),
})

/** Photos whose files may exist while no photo row names them. Only these are ever swept. */
export const loosePhotos = sqliteTable("loosePhotos", {
  fileName: text().primaryKey(),
})
