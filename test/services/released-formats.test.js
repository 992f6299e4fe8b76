import { cpSync, readdirSync, readFileSync } from "node:fs"
import { join } from "node:path"
import { listDrafts } from "app/db/drafts"
import scripts from "app/db/migrations/scripts.json"
import { listSessionPage } from "app/db/session-list"
import { listTreatments } from "app/db/treatments"
import { FORMAT_VERSION, STEPS } from "app/db/upgrades/steps"
import { spotName } from "app/i18n/map-words"
import { FollowUpEditor } from "app/models/editors/follow-up-editor"
import { SessionEditor } from "app/models/editors/session-editor"
import { SketchEditor } from "app/models/editors/sketch-editor"
import { readCalendarPage } from "app/models/queries/calendar-page"
import { readLastExport } from "app/models/queries/totals"
import { writePreference } from "app/platform/preferences"
import { nextDueDate } from "app/rules/calendar/due-dates"
import { openDiary } from "app/services/diary"
import { sweepPhotos } from "app/services/photo-sweep"
import { deleteSession } from "app/services/sessions"
import { contents, restoreBytes } from "test/support/backups"
import { setClock } from "test/support/clock"
import {
  addTreatment,
  allRecords,
  loadSession,
  photoBytes,
  quantities,
  refusal,
  saveAnswering,
} from "test/support/diary"
import { inspectImage } from "test/support/images"
import { phone } from "test/support/phone"

const Sqlite = globalThis.requireOutside("better-sqlite3")
const databasePath = () => join(phone.root, "documents/SQLite/diary.db")
const fixture = (...names) => join("test/fixtures", ...names)
const install = (format) =>
  cpSync(fixture(format, "documents"), join(phone.root, "documents"), { recursive: true })
const search = (diary, text) => diary.db.read((sql) => listSessionPage(sql, { search: text }, 9))

/** Moves of one instant have no order that a release promised. */
const comparable = (records) => ({
  ...records,
  stockMoves: [...records.stockMoves].sort((a, b) => a.id.localeCompare(b.id)),
})

/** What these fields became is checked by what the app shows, further down. */
const REPLACED = ["touchUp", "pointId", "removedLines", "countAnswers"]
const withoutReplaced = (key, value) => (REPLACED.includes(key) ? undefined : value)

beforeEach(() => setClock("2027-01-06T12:00"))

test("the app runs the SQL files as they are, one for each format, and each released format has a fixture", () => {
  const folder = "app/db/migrations"
  const files = readdirSync(folder)
    .filter((name) => name.endsWith(".sql"))
    .sort()
  expect(scripts).toEqual(files.map((name) => readFileSync(join(folder, name), "utf8")))
  expect(STEPS.map(({ script }) => script)).toEqual(scripts)
  expect(readdirSync("test/fixtures")).toContain(`format-${FORMAT_VERSION - 1}`)
})

describe.each(readdirSync("test/fixtures"))("%s", (format) => {
  test("its database opens whole, its backup restores whole, and the two agree", async () => {
    const expected = comparable(
      JSON.parse(readFileSync(fixture(format, "records.json"), "utf8"), withoutReplaced),
    )
    install(format)
    const diary = await openDiary()
    await sweepPhotos(diary)
    const opened = comparable(await contents(diary))
    expect(opened).toMatchObject(expected)
    await restoreBytes(diary, readFileSync(fixture(format, "backup.zip")))
    expect(comparable(await contents(diary))).toEqual(opened)
  })
})

test("format 1 keeps its search and its draft's photo", async () => {
  install("format-1")
  const diary = await openDiary()
  await sweepPhotos(diary)
  expect(await search(diary, "ROTUNG lot-7 creme")).toHaveLength(1)
  const editor = await SessionEditor.open(diary, {})
  await saveAnswering(editor)
  const drafted = await loadSession(diary, editor.id)
  expect(drafted).toMatchObject({ notes: "Unfinished", usages: [{ amount: 250 }] })
  expect(await inspectImage(photoBytes(drafted.photos[0].fileName))).toMatchObject({
    width: 12,
    height: 16,
  })
  expect(await quantities(diary)).toEqual({ Crème: 9.25, Vial: 2.8 })
})

describe("a format-1 diary with every kind of draft", () => {
  beforeEach(() => install("format-1-drafts"))

  test("saves its conversion, its edits and its new sketch", async () => {
    const diary = await openDiary()
    await sweepPhotos(diary)
    const drafts = await diary.db.read(listDrafts)
    for (const { kind, id, isNew } of drafts) {
      const Editor = kind === "session" ? SessionEditor : SketchEditor
      await (await Editor.open(diary, isNew ? {} : { id })).save()
    }
    const { sessions, sketches } = await contents(diary)
    expect(
      sessions.map(({ notes, photos }) => [
        notes,
        photos.filter(({ fileName }) => fileName[0]).length,
      ]),
    ).toEqual([
      ["Edit draft", 2],
      ["This year", 0],
      ["Conversion draft", 0],
    ])
    expect(sketches.map(({ notes, status }) => `${notes}: ${status}`).sort()).toEqual([
      "New sketch draft: proposed",
      "Sketch edit draft: proposed",
      "To convert: converted",
    ])
    expect(await quantities(diary)).toEqual({ A: 100, B: 6.5 })
  })

  test("saves its new session", async () => {
    cpSync(fixture("format-1-drafts", "with-new-session.db"), databasePath())
    expect(await (await SessionEditor.open(await openDiary(), {})).save()).toMatchObject({
      notes: "New session draft",
      technique: "",
      touchUpOf: null,
      usages: [{ amount: 5000 }],
      maps: [{ points: [{ technique: "" }, { technique: "" }] }],
    })
  })

  test("can be searched by place and batch, and saves a treatment that has a namesake", async () => {
    const diary = await openDiary()
    expect(await search(diary, "left cheek HX2291")).toHaveLength(1)
    const [, double] = (await allRecords(diary)).treatments
    await expect(addTreatment(diary, { name: double.name }, double.id)).resolves.toBe(double.id)
  })

  test("counts as answered for opening quantities, and asks about a later count", async () => {
    const diary = await openDiary()
    const [lastYear, thisYear] = (await allRecords(diary)).sessions
    await deleteSession(diary, lastYear.id)
    expect(await quantities(diary)).toEqual({ A: 105, B: 7 })
    await expect(deleteSession(diary, thisYear.id)).rejects.toMatchObject(
      refusal("countUnanswered"),
    )
  })

  test("takes no restock for a count where a session came before it", async () => {
    const sqlite = new Sqlite(databasePath())
    sqlite.exec("UPDATE stockMoves SET at = 0 WHERE reason = 'session'").close()
    const { stockMoves } = await allRecords(await openDiary())
    expect(stockMoves.filter(({ countedOn }) => countedOn).map(({ reason }) => reason)).toEqual([
      "correction",
    ])
  })

  test.each([
    ["2027-01-03", 2],
    ["2027-01-05", 0],
  ])("last exported on %s has %d sessions in no export", async (day, count) => {
    await writePreference("lastExportAt", Date.parse(day))
    const { db } = await openDiary()
    const page = await db.read((sql) => readCalendarPage(sql, "2027-01", "2027-01-06"))
    expect([await db.read(readLastExport), page.unexported.length]).toEqual([
      Date.parse(day),
      count,
    ])
  })

  test("is upgraded once, with its progress told and secure_delete on throughout", async () => {
    const report = jest.fn()
    await openDiary(report)
    const at = (pattern) => phone.operations.findIndex((name) => pattern.test(name))
    expect(report.mock.calls).toEqual([
      [0, 2],
      [2, 2],
    ])
    const order = [/secure_delete = ON/, /BEGIN/, /ALTER TABLE/, /foreign_key_check/, /COMMIT/].map(
      at,
    )
    expect(order).toEqual([...order].sort((a, b) => a - b))
    expect([Math.min(...order) >= 0, at(/CREATE TABLE `treatments`/)]).toEqual([true, -1])

    phone.kill()
    phone.operations = []
    await openDiary()
    expect(at(/BEGIN/)).toBe(-1)
  })

  test.each([false, true])(
    "stays format 1, whole, if any step fails (by a kill: %p)",
    async (crash) => {
      const dump = () => {
        const sqlite = new Sqlite(databasePath())
        const tables = sqlite
          .prepare("SELECT name, sql FROM sqlite_master WHERE type = 'table'")
          .all()
        const rows = tables.map(({ name, sql }) => [
          sql,
          sqlite.prepare(`SELECT * FROM ${name}`).all(),
        ])
        const text = JSON.stringify([sqlite.pragma("user_version"), rows])
        sqlite.close()
        return text
      }
      const before = dump()
      await openDiary()
      const commit = phone.operations.indexOf("sql COMMIT")
      expect(commit).toBeGreaterThan(20)
      phone.kill()
      install("format-1-drafts")
      for (let at = 0; at <= commit; at++) {
        Object.assign(phone, { operations: [], fault: { at, crash } })
        await expect(openDiary()).rejects.toThrow()
        phone.kill()
        expect(dump()).toBe(before)
      }
    },
  )

  test("is left alone if the upgrade would end with a broken reference", async () => {
    const sqlite = new Sqlite(databasePath())
    sqlite.exec("PRAGMA foreign_keys = OFF; DELETE FROM treatments").close()
    await expect(openDiary()).rejects.toThrow("broke a reference")
  })
})

describe("a format-2 diary", () => {
  let diary
  beforeEach(async () => {
    install("format-2")
    diary = await openDiary()
    await sweepPhotos(diary)
  })

  test("saves every kind of draft", async () => {
    const editors = { session: SessionEditor, sketch: SketchEditor, followUp: FollowUpEditor }
    for (const { kind, id, isNew, sessionId } of await diary.db.read(listDrafts)) {
      await (await editors[kind].open(diary, { sessionId, id: isNew ? undefined : id })).save()
    }
    const { sessions, sketches } = await contents(diary)
    expect(sessions).toMatchObject([
      {
        followUps: [{ text: "Follow-up edit draft" }, { text: "An unfinished follow-up" }],
        photos: ["Front", "Chin up", "Front"].map((view) => ({
          view,
          fileName: [expect.any(String), expect.any(String)],
        })),
      },
      { touchUpOf: sessions[0].id },
      { notes: "Edit draft" },
      { notes: "New session draft", technique: "Two passes", usages: [{ amount: 1000 }] },
    ])
    expect(sketches.map(({ notes }) => notes).sort()).toEqual([
      "New sketch draft",
      "Sketch edit draft",
    ])
  })

  test("remembers which counts already included a session", async () => {
    const [alreadyCounted] = (await allRecords(diary)).sessions
    await deleteSession(diary, alreadyCounted.id)
    expect(await quantities(diary)).toEqual({ Crème: 109.75, Vial: 45 })
  })
})

describe("a format-2 diary with the cases that format 3 stores differently", () => {
  let diary, sessions
  beforeEach(async () => {
    install("format-2-edges")
    diary = await openDiary()
    sessions = (await allRecords(diary)).sessions
  })

  test("shows the quantities, due dates, touch-ups and places that its release showed", async () => {
    for (const { id } of sessions) {
      const editor = await SessionEditor.open(diary, { id })
      for (const productId of editor.usage.changedOnMap) editor.usage.keepAsTyped(productId)
      expect(await saveAnswering(editor)).toBe(false)
    }
    const saved = (await allRecords(diary)).sessions
    expect(await quantities(diary)).toEqual({ A: 100, B: 0, C: 6 })
    expect((await diary.db.read(listTreatments)).map(nextDueDate)).toEqual([
      "2026-08-30",
      "2027-01-18",
    ])
    expect(saved.map(({ touchUpOf }) => saved.findIndex(({ id }) => id === touchUpOf))).toEqual([
      -1, 0, -1, 2, -1, -1,
    ])
    expect(spotName(saved[2].followUps[0].spot)).toBe("Left cheek")
    // Its draft changed one photo, removed one and added one, and one more came meanwhile.
    expect(saved[2].photos.map(({ tag, view }) => `${tag} ${view}`).sort()).toEqual([
      "after Neck",
      "after null",
      "before Left",
    ])
  })

  test("keeps a draft's touch-up, typed total and spot", async () => {
    const repeat = await SessionEditor.open(diary, {})
    expect([repeat.isTouchUp, repeat.usage.lines]).toMatchObject([true, [{ amount: "1" }]])
    const followUp = await FollowUpEditor.open(diary, { sessionId: sessions[2].id })
    expect(spotName(followUp.fields.spot)).toBe("Right cheek")
  })
})
