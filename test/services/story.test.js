import { listDrafts } from "app/db/drafts"
import { readIntervals } from "app/db/insights"
import { listSessionPage } from "app/db/session-list"
import { listTreatments } from "app/db/treatments"
import { FollowUpEditor } from "app/models/editors/follow-up-editor"
import { SessionEditor } from "app/models/editors/session-editor"
import { readCalendarPage } from "app/models/queries/calendar-page"
import { readPreviousPoints } from "app/models/queries/editor-context"
import { readSessionStory } from "app/models/queries/session-record"
import { readLastExport } from "app/models/queries/totals"
import { nextDueDate } from "app/rules/calendar/due-dates"
import { dayOf } from "app/rules/days"
import { timelineOf } from "app/rules/sessions/timeline"
import { asksForExport } from "app/rules/settings/keeping-a-copy"
import { noteExportSaved, prepareExport } from "app/services/backup/export"
import { putOffExport } from "app/services/backup/put-off"
import { openDiary } from "app/services/diary"
import { deleteFollowUp, saveFollowUp } from "app/services/follow-ups"
import { deleteSession, saveSession } from "app/services/sessions"
import { exportBytes, job, restoreBytes } from "test/support/backups"
import { setClock } from "test/support/clock"
import {
  addProduct,
  addTreatment,
  dueDate,
  editedDraft,
  editSession,
  faceMap,
  followUpDraft,
  line,
  loadSession,
  logSession,
  pickerAsset,
  pickInto,
  point,
  quantities,
  refusal,
} from "test/support/diary"
import { phone } from "test/support/phone"

let diary, treatmentId
beforeEach(async () => {
  setClock("2027-04-20T12:00")
  diary = await openDiary()
  treatmentId = await addTreatment(diary, { frequencyDays: "90" })
})

const read = (query, ...args) => diary.db.read((sql) => query(sql, ...args))
const log = (date, more) =>
  logSession(diary, { treatmentId, date, maps: faceMap(point()), ...more })

describe("a session on 17 January and a touch-up on the 31st", () => {
  let full, touchUp
  beforeEach(async () => {
    const productId = await addProduct(diary)
    full = await log("2027-01-17")
    touchUp = await log("2027-01-31", { touchUpOf: full.id, lines: [line(productId, "1")] })
  })

  test("move stock, leave the due date, and show in each other's story", async () => {
    expect([await dueDate(diary), await quantities(diary)]).toEqual(["2027-04-17", { Serum: 9 }])
    await log("2027-04-10", { touchUpOf: (await log("2027-01-20")).id })
    expect((await read(readSessionStory, full.id)).touchUps).toMatchObject([{ id: touchUp.id }])
    expect(await read(readSessionStory, touchUp.id)).toMatchObject({
      parent: { id: full.id },
      touchUps: [],
    })
  })

  test("make one interval of 93 days with a session on 20 April, whose overlay shows both maps", async () => {
    const next = await log("2027-04-20")
    expect((await read(readIntervals, treatmentId, 0, 10)).intervals).toEqual([
      { until: "2027-04-20", days: 93 },
    ])
    const pointsOf = ({ maps }) => maps[0].points
    expect((await read(readPreviousPoints, "face-front", next)).points).toEqual(
      [full, touchUp].flatMap(pointsOf),
    )
    expect((await read(readPreviousPoints, "face-front", touchUp)).points).toEqual(pointsOf(full))
  })

  const links = async () =>
    (await read(listSessionPage, {}, 9)).flatMap(({ touchUpOf }) => touchUpOf ?? [])

  test("are due on 1 May once the first is deleted, and the touch-up joins no older session", async () => {
    await log("2026-06-01")
    await deleteSession(diary, full.id)
    expect([await dueDate(diary), await links()]).toEqual(["2027-05-01", []])
  })

  test.each([
    ["the session's treatment", (other) => [full.id, { treatmentId: other }]],
    ["the touch-up's treatment", (other) => [touchUp.id, { treatmentId: other }]],
    ["the session's date", () => [full.id, { date: "2027-02-01" }]],
    ["the touch-up's date", () => [touchUp.id, { date: "2027-01-16" }]],
  ])("part with a change of %s", async (_, change) => {
    await editSession(diary, ...change(await addTreatment(diary, { name: "Peel" })))
    expect(await links()).toEqual([])
  })

  test("leave a session of another treatment full, though its switch was on before", async () => {
    const peel = await addTreatment(diary, { name: "Peel", frequencyDays: "90" })
    await log("2027-01-31", { treatmentId: peel, touchUpOf: full.id })
    await log("2026-06-01", { treatmentId: peel })
    expect(nextDueDate((await read(listTreatments))[1])).toBe("2027-05-01")
  })
})

test("a typed name makes one treatment, with no frequency or due date", async () => {
  for (const treatmentName of [" Micro  needling", "micro needling"])
    await log("2027-04-01", { treatmentId: null, treatmentName })
  const [, ...added] = await read(listTreatments)
  expect(added).toMatchObject([{ name: "Micro needling", tracked: false, frequencyDays: null }])
})

describe("a follow-up", () => {
  let session
  beforeEach(async () => (session = await log("2027-04-17")))
  const add = (fields) =>
    saveFollowUp(diary, followUpDraft(session, { text: "A bruise", ...fields }))
  const stored = async () => (await loadSession(diary, session.id)).followUps

  test("keeps its text and photo through a kill, dates both, and is saved once", async () => {
    const first = await FollowUpEditor.open(diary, { sessionId: session.id })
    expect(first.draft.fields.date).toBe("2027-04-20")
    first.setFields({ date: "2027-04-19", text: "A bruise" })
    phone.pickerAssets.push(await pickerAsset())
    await pickInto(first)
    await first.settle()
    phone.kill()

    diary = await openDiary()
    const second = await FollowUpEditor.open(diary, { sessionId: session.id })
    await Promise.all([second.save(), second.save()])
    expect(timelineOf(await loadSession(diary, session.id), [])).toMatchObject([
      { number: 0, photos: [] },
      { number: 2, photos: [{ tag: "after" }], followUps: [{ text: "A bruise" }] },
    ])
    expect(await read(listDrafts)).toEqual([])
  })

  test("outlives an older edit of its session, and the deletion of its point", async () => {
    const older = await editedDraft(diary, session.id, { notes: "Edited" })
    const spot = { outline: "face-front", x: 0.5, y: 0.25 }
    await add({ spot })
    await saveSession(diary, older)
    await editSession(diary, session.id, { maps: [] })
    expect(await stored()).toMatchObject([{ text: "A bruise", spot }])
  })

  test("can be a spot alone, where no point is, and is listed there and on its day", async () => {
    await add({ text: "", spot: { outline: "body-back", x: 0.44, y: 0.6 } })
    const page = await read(readCalendarPage, "2027-04", "2027-04-20")
    expect(page).toMatchObject({
      followUps: [{ sessionId: session.id }],
      marks: [{ localDate: "2027-04-17" }],
      latest: { id: session.id },
    })
    expect(await read(listSessionPage, { place: "left thigh" }, 9)).toHaveLength(1)
  })

  test("is searched, edited and deleted, and never copied", async () => {
    const found = async (search) => (await read(listSessionPage, { search }, 9)).length
    await add()
    expect(
      (await (await SessionEditor.open(diary, { repeatOf: session.id })).save()).followUps,
    ).toEqual([])
    const [{ id }] = await stored()
    const editor = await FollowUpEditor.open(diary, { sessionId: session.id, id })
    editor.setFields({ text: "A lump" })
    await editor.save()
    expect([await found("bruise"), await found("lump")]).toEqual([0, 1])
    await deleteFollowUp(diary, session.id, id)
    expect([await found("lump"), await stored()]).toEqual([0, []])
  })

  test.each([
    [{ date: "2027-04-16" }, "followUpDate"],
    [{ date: "2027-04-22" }, "followUpDate"],
    [{ text: " " }, "required"],
    [{ text: "x".repeat(5001) }, "tooLong"],
  ])("past a limit is refused (%#)", async (fields, code) => {
    await add({ date: "2027-04-17" })
    await add({ date: "2027-04-21", text: "x".repeat(5000) })
    await expect(add(fields)).rejects.toMatchObject(refusal(code))
  })

  test("is at most the 200th, and holds its session's date from passing it", async () => {
    for (let count = 0; count < 200; count++) await add({ date: "2027-04-18" })
    await expect(add()).rejects.toMatchObject(refusal("tooManyFollowUps"))
    await expect(editSession(diary, session.id, { date: "2027-04-19" })).rejects.toMatchObject(
      refusal("sessionAfterFollowUp"),
    )
  })
})

describe("the Calendar asks for an export", () => {
  async function asks() {
    const today = dayOf(Date.now())
    const { unexported, quietUntil } = await read(readCalendarPage, today.slice(0, 7), today)
    return asksForExport(unexported, quietUntil, today)
  }

  test("at the fifth changed session, until the user has saved the file", async () => {
    for (let count = 0; count < 4; count++) await log("2027-04-01")
    expect(await asks()).toBe(false)
    await log("2027-04-01")
    const prepared = await prepareExport(diary, job())
    expect(await asks()).toBe(true)
    await noteExportSaved(diary, prepared)
    expect([await asks(), await read(readLastExport)]).toEqual([false, Date.now()])
  })

  test("14 days after the oldest change, however recent the last, and Later quiets it for 30", async () => {
    const { id } = await log("2027-04-20")
    const asksOn = (day) => (setClock(`${day}T12:00`), asks())
    expect(await asksOn("2027-05-03")).toBe(false)
    await editSession(diary, id, { notes: "Changed again" })
    expect(await asksOn("2027-05-04")).toBe(true)
    await putOffExport(diary)
    expect([await asksOn("2027-06-02"), await asksOn("2027-06-03")]).toEqual([false, true])
  })

  test("again after an export, which ends Later", async () => {
    await putOffExport(diary)
    await noteExportSaved(diary, await prepareExport(diary, job()))
    for (let count = 0; count < 5; count++) await log("2027-04-01")
    expect(await asks()).toBe(true)
  })

  test("never for a diary that was just restored, whose last export is that backup", async () => {
    await log("2027-04-20")
    const [backup, madeAt] = [await exportBytes(diary), Date.now()]
    setClock("2027-09-01T12:00")
    await noteExportSaved(diary, await prepareExport(diary, job()))
    await restoreBytes(diary, backup)
    expect([await asks(), await read(readLastExport)]).toEqual([false, madeAt])
  })
})
