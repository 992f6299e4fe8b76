import { when } from "mobx"
import { readIntervals, readMonthSummary, readUsageTotals } from "app/db/insights"
import { listPhotoPage, listViews } from "app/db/photos"
import { listProducts } from "app/db/products"
import { listSessionPage } from "app/db/session-list"
import { replaceAllRecords } from "app/db/whole-diary"
import { readCalendarPage } from "app/models/queries/calendar-page"
import { readSessionContext } from "app/models/queries/editor-context"
import { readSessionStory } from "app/models/queries/session-record"
import { Pages } from "app/models/queries/pages"
import { draftOfSession } from "app/rules/editor/session-drafts"
import { estimateSpend, roundMoney } from "app/rules/insights/insights"
import { openDiary } from "app/services/diary"
import { draftTools } from "app/services/draft-tools"
import { deleteSession } from "app/services/sessions"
import { sampleRecords } from "test/sample/records"
import { setClock } from "test/support/clock"
import {
  addProduct,
  addTreatment,
  editSession,
  faceMap,
  line,
  logSession,
  point,
} from "test/support/diary"
import { phone } from "test/support/phone"

let diary, treatmentId
beforeEach(async () => {
  setClock("2027-04-10T08:00")
  diary = await openDiary()
  treatmentId = await addTreatment(diary)
})

test("search reads notes, point notes, names and batch numbers, whatever the case or accents", async () => {
  const productId = await addProduct(diary, { name: "Crème Légère" })
  const sessions = {
    notes: { notes: "100% ÉCLAT, it’s Größe" },
    wildcards: { notes: '1000 a_b "quoted" \\ ПРИВЕТ' },
    point: { maps: faceMap(point({ note: "Rötung axb" })) },
    used: { lines: [line(productId, "1", { batch: "LOT-77é" })] },
    mapped: { maps: faceMap(point({ productId, unit: "ml" })) },
    treatment: { treatmentId: await addTreatment(diary, { name: "Pełny Peeling" }) },
  }
  const names = {}
  for (const [name, change] of Object.entries(sessions))
    names[(await logSession(diary, { treatmentId, ...change })).id] = name
  const found = async (search) =>
    (await diary.db.read((sql) => listSessionPage(sql, { search }, 50)))
      .map(({ id }) => names[id])
      .sort()
      .join()

  const expected = {
    eclat: "notes",
    "100%": "notes",
    "%": "notes",
    "it's": "notes",
    GROSSE: "notes",
    a_b: "wildcards",
    '"quoted"': "wildcards",
    "\\": "wildcards",
    привет: "wildcards",
    rotung: "point",
    "lot-77e": "used",
    " LEGERE  creme ": "mapped,used",
    "creme 77": "used",
    pelny: "treatment",
    "'; DROP TABLE sessions; --": "",
  }
  for (const [search, result] of Object.entries(expected))
    expect([search, await found(search)]).toEqual([search, result])

  await addProduct(diary, { name: "Balm" }, productId)
  expect([await found("balm"), await found("creme")]).toEqual(["mapped,used", ""])
})

test("the list pages through every session once, newest first, and keeps the rows that did not change", async () => {
  const records = sampleRecords({ sessions: 100, seed: 1 })
  await diary.db.write((sql) => replaceAllRecords(sql, records))
  const pages = new Pages(diary.db, listSessionPage, 30)
  pages.follow(0, {})
  await when(() => pages.rows.length === 30)
  for (const count of [60, 90, 100]) {
    pages.loadMore()
    await when(() => pages.rows.length === count)
  }
  const newestFirst = records.sessions.map(({ id }) => id).reverse()
  expect(pages.rows.map(({ id }) => id)).toEqual(newestFirst)
  const [first] = pages.rows

  await deleteSession(diary, newestFirst[50])
  pages.follow(1, {})
  await when(() => pages.rows.length === 99)
  expect(pages.rows[0]).toBe(first)

  const wanted = records.treatments[1].id
  pages.follow(1, { treatmentId: wanted })
  await when(() => pages.shownFilter.treatmentId === wanted)
  expect(new Set(pages.rows.map((session) => session.treatmentId))).toEqual(new Set([wanted]))
})

test("start, list, grid, open, save and a month's summary never scan a table that grows", async () => {
  const records = sampleRecords({ sessions: 30, seed: 2 })
  await diary.db.write((sql) => replaceAllRecords(sql, records))
  const session = records.sessions[9]
  phone.operations = []
  await diary.db.read(async (sql) => {
    await readCalendarPage(sql, "2027-04", "2027-04-10")
    await listSessionPage(sql, {}, 30, session)
    await listSessionPage(sql, { treatmentId: session.treatmentId }, 30, session)
    await readSessionStory(sql, session.id)
    await readSessionContext(sql, draftOfSession(session, draftTools()))
    await listPhotoPage(
      sql,
      { view: "Front" },
      30,
      (await listPhotoPage(sql, { sessionId: session.id }, 1))[0],
    )
    for (const filter of [{}, { treatmentId: session.treatmentId }, { view: "Front" }])
      await listPhotoPage(sql, filter, 30)
    await listViews(sql)
    await readMonthSummary(sql, "2027-04")
    await readIntervals(sql, session.treatmentId, 0, 10)
  })
  await editSession(diary, session.id, { notes: "changed" })
  await deleteSession(diary, session.id)

  const [sqlite] = phone.connections
  const steps = phone.operations
    .filter((name) => /^sql \s*(select|update|delete|with)/i.test(name))
    .map((name) => name.slice(4))
    // SQLite plans anew for a limit that is bound as an integer, and drivers differ in that.
    .flatMap((source) => [source, source.replace("limit ?", "limit 30")])
    .flatMap((source) =>
      sqlite
        .prepare(`EXPLAIN QUERY PLAN ${source}`)
        .all(Array(source.split("?").length - 1).fill("")),
    )
  expect(steps.length).toBeGreaterThan(40)
  const scans = steps
    .map(({ detail }) => detail)
    .filter((detail) =>
      /^SCAN (sessions|maps|mapPoints|photos|followUps|productUsages|stockMoves)/.test(detail),
    )
  expect(scans).toEqual([])
})

describe("insights", () => {
  async function spendOn(...uses) {
    for (const [index, [amounts, pricePaid, purchasedQuantity, more]] of uses.entries()) {
      const id = await addProduct(diary, {
        name: `P${index}`,
        pricePaid,
        purchasedQuantity,
        ...more,
      })
      for (const amount of amounts)
        await logSession(diary, { treatmentId, lines: [line(id, amount, more?.line)] })
    }
    const products = await diary.db.read(listProducts)
    const { taken } = await diary.db.read(readUsageTotals)
    const { totals, unpricedCount } = estimateSpend(
      taken.map((row) => ({ ...row, product: products.find(({ id }) => id === row.productId) })),
    )
    return {
      ...Object.fromEntries(totals.map((total) => [total.currency, roundMoney(total, 2)])),
      unpricedCount,
    }
  }

  test.each([
    [
      101.5,
      [
        [["30"], "180.00", "100"],
        [["0.5"], "95.00", "1"],
      ],
    ],
    [10, [[["1", "1", "1"], "10.00", "3"]]],
    [0.76, [[["80"], "1.52", "160"]]],
    [1.01, [[["1"], "2.01", "2"]]],
    [36, [[["20"], "180", "1", { unit: "vials", line: { unit: "units", taken: "0.2" } }]]],
  ])("spend of %d is exact, and rounded once", async (USD, uses) => {
    expect(await spendOn(...uses)).toEqual({ USD, unpricedCount: 0 })
  })

  test("each currency has its own total, and used products without a price are counted", async () => {
    const spend = await spendOn(
      [["1"], "4", "2"],
      [["1"], "9", "3", { currency: "eur" }],
      [["1"], "", ""],
      [[], "", ""],
      [["1"], "0", "1"],
    )
    expect(spend).toEqual({ USD: 2, EUR: 3, unpricedCount: 1 })
  })

  test("intervals are the days between a treatment's sessions, a page at a time", async () => {
    for (const date of ["2027-03-16", "2027-01-05", "2027-04-06", "2027-02-02"])
      await logSession(diary, { treatmentId, date })
    await logSession(diary, {
      treatmentId: await addTreatment(diary, { name: "Other" }),
      date: "2027-02-20",
    })
    const read = async (page, size) => {
      const { intervals, hasEarlier } = await diary.db.read((sql) =>
        readIntervals(sql, treatmentId, page, size),
      )
      return [intervals.map(({ days }) => days), hasEarlier]
    }
    expect([await read(0, 10), await read(0, 2), await read(1, 2)]).toEqual([
      [[28, 42, 21], false],
      [[42, 21], true],
      [[28], false],
    ])
  })

  test("a month sums its own sessions and products", async () => {
    const productId = await addProduct(diary)
    for (const date of ["2027-02-28", "2027-03-01", "2027-03-31", "2027-04-01"])
      await logSession(diary, { treatmentId, date, lines: [line(productId, "0.25")] })
    expect(await diary.db.read((sql) => readMonthSummary(sql, "2027-03"))).toEqual({
      month: "2027-03",
      treatments: [{ treatmentId, sessionCount: 2 }],
      products: [{ productId, unit: "ml", amount: 500 }],
    })
  })
})

test("the forehead's history holds both its sides, and neither side holds the other", async () => {
  await logSession(diary, { treatmentId, maps: faceMap(point({ x: 0.63, y: 0.25 })) })
  const countAt = async (place) =>
    (await diary.db.read((sql) => listSessionPage(sql, { place }, 9))).length
  expect(await Promise.all(["left forehead", "forehead", "right forehead"].map(countAt))).toEqual([
    1, 1, 0,
  ])
})
