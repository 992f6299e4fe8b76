import { scheduleNotificationAsync } from "expo-notifications"
import { listSketches } from "app/db/sketches"
import { listTreatments } from "app/db/treatments"
import { isOverdue } from "app/rules/calendar/due-dates"
import { newSketchDraft } from "app/rules/editor/sketch-drafts"
import { sessionClockTime } from "app/rules/sessions/session-time"
import { deleteAllData } from "app/services/delete-all"
import { openDiary } from "app/services/diary"
import { draftTools } from "app/services/draft-tools"
import { keepDraft } from "app/services/drafts"
import { mendReminders } from "app/services/reminders"
import { deleteSession } from "app/services/sessions"
import { saveSketch } from "app/services/sketches"
import { deleteTreatment, moveTreatment, setTreatmentArchived } from "app/services/treatments"
import { setClock } from "test/support/clock"
import {
  addTreatment,
  dueDate,
  editSession,
  logSession,
  newDraft,
  refusal,
} from "test/support/diary"
import { phone } from "test/support/phone"

let diary
beforeEach(async () => {
  setClock("2027-03-03T08:00")
  diary = await openDiary()
})

describe("due dates", () => {
  test("count from the anchor, then from the latest session", async () => {
    const treatmentId = await addTreatment(diary)
    expect(await dueDate(diary)).toBe("2027-03-29")

    const latest = await logSession(diary, { treatmentId, date: "2027-03-03" })
    expect(await dueDate(diary)).toBe("2027-03-31")
    expect([isOverdue("2027-03-31", "2027-03-31"), isOverdue("2027-03-31", "2027-04-01")]).toEqual([
      false,
      true,
    ])

    await logSession(diary, { treatmentId, date: "2027-02-10" })
    expect(await dueDate(diary)).toBe("2027-03-31")
    await addTreatment(diary, { anchorDate: "2027-06-01" }, treatmentId)
    expect(await dueDate(diary)).toBe("2027-03-31")
    await deleteSession(diary, latest.id)
    expect(await dueDate(diary)).toBe("2027-03-10")
  })

  test.each([
    ["Europe/London", "2028-02-01", "12:00", "2028-02-29"],
    ["America/New_York", "2027-10-10", "00:30", "2027-11-07"],
  ])("in %s a session on %s at %s is next due on %s", async (zone, date, time, due) => {
    setClock(`${date}T${time}`, zone)
    await logSession(diary, { treatmentId: await addTreatment(diary), date, time })
    expect(await dueDate(diary)).toBe(due)
  })

  test("an untracked or archived treatment has nothing due, and a draft moves nothing", async () => {
    const treatmentId = await addTreatment(diary, { tracked: false })
    expect(await dueDate(diary)).toBeNull()
    await addTreatment(diary, {}, treatmentId)
    await keepDraft(diary, newDraft({ treatmentId }))
    expect(await dueDate(diary)).toBe("2027-03-29")
    await setTreatmentArchived(diary, treatmentId, true)
    expect(await dueDate(diary)).toBeNull()
  })
})

describe("a session's date", () => {
  test("stays put when it is edited on the other side of the world", async () => {
    setClock("2027-06-10T23:30", "America/Los_Angeles")
    const logged = await logSession(diary, { treatmentId: await addTreatment(diary) })
    setClock("2027-06-12T10:00", "Asia/Tokyo")
    const edited = await editSession(diary, logged.id, { notes: "Later" })
    expect([edited.localDate, sessionClockTime(edited)]).toEqual(["2027-06-10", "23:30"])
    expect(edited.performedAt).toBe(Date.parse("2027-06-11T06:30Z"))
  })

  test("may be tomorrow, but not the day after", async () => {
    const treatmentId = await addTreatment(diary)
    await logSession(diary, { treatmentId, date: "2027-03-04", time: "23:00" })
    await expect(
      logSession(diary, { treatmentId, date: "2027-03-05", time: "00:10" }),
    ).rejects.toMatchObject(refusal("sessionInFuture"))
  })
})

describe("the regimen", () => {
  const listed = async () =>
    (await diary.db.read(listTreatments)).map(({ name, archived }) =>
      archived ? `(${name})` : name,
    )

  test("deleting archives a treatment that a session, a sketch or a draft uses", async () => {
    const ids = []
    for (const name of "ABCD") ids.push(await addTreatment(diary, { name }))
    await logSession(diary, { treatmentId: ids[0] })
    await saveSketch(diary, newSketchDraft(null, { treatmentId: ids[1] }, draftTools()))
    await keepDraft(diary, newDraft({ treatmentId: ids[2] }))
    for (const id of ids) await deleteTreatment(diary, id)
    expect(await listed()).toEqual(["(A)", "(B)", "(C)"])
  })

  test("a second active treatment of one name is refused, also from the archive", async () => {
    const first = await addTreatment(diary, { name: "Peel" })
    await expect(addTreatment(diary, { name: " PEEL" })).rejects.toMatchObject(
      refusal("treatmentNameTaken"),
    )
    await setTreatmentArchived(diary, first, true)
    await addTreatment(diary, { name: "peel" })
    await expect(setTreatmentArchived(diary, first, false)).rejects.toMatchObject(
      refusal("treatmentNameTaken"),
    )
  })

  test("a reminder is off while its treatment is not tracked", async () => {
    await addTreatment(diary, { tracked: false, reminderOn: true })
    expect(await diary.db.read(listTreatments)).toMatchObject([{ reminderOn: false }])
  })

  test("sketches are listed by planned date, and undated ones last", async () => {
    for (const plannedDate of ["2027-05-01", null, "2027-04-01"])
      await saveSketch(diary, newSketchDraft(null, { plannedDate }, draftTools()))
    const sketches = await diary.db.read((sql) => listSketches(sql, true))
    expect(sketches.map(({ plannedDate }) => plannedDate)).toEqual([
      "2027-04-01",
      "2027-05-01",
      null,
    ])
  })

  test("reordering steps over archived treatments, and stops at the ends", async () => {
    const ids = []
    for (const name of ["A", "B", "C"]) ids.push(await addTreatment(diary, { name }))
    await setTreatmentArchived(diary, ids[1], true)
    await moveTreatment(diary, ids[2], -1)
    await moveTreatment(diary, ids[2], -1)
    expect(await listed()).toEqual(["C", "A", "(B)"])
  })
})

describe("reminders", () => {
  beforeEach(() => (phone.notificationStatus = "granted"))

  async function scheduled() {
    await mendReminders(diary)
    return [...phone.notifications.values()].map(({ trigger }) =>
      new Date(trigger.date).toISOString(),
    )
  }
  const remindOn = (anchorDate, reminderTime, id) =>
    addTreatment(
      diary,
      { name: anchorDate, reminderOn: true, frequencyDays: "1", anchorDate, reminderTime },
      id,
    )

  test("fire at the local time, and follow a change of time zone", async () => {
    await remindOn("2027-03-30", "09:00")
    expect(await scheduled()).toEqual(["2027-03-31T08:00:00.000Z"])
    setTimeZone("America/New_York")
    expect(await scheduled()).toEqual(["2027-03-31T13:00:00.000Z"])
  })

  test.each([
    ["that does not exist fires an hour later", "2027-03-13", "02:30", "2027-03-14T07:30:00.000Z"],
    ["that happens twice fires the first time", "2027-11-06", "01:30", "2027-11-07T05:30:00.000Z"],
  ])("a time %s", async (_, dayBefore, time, instant) => {
    setTimeZone("America/New_York")
    await remindOn(dayBefore, time)
    expect(await scheduled()).toEqual([instant])
  })

  test("three quick saves leave one, and one that the system lost comes back", async () => {
    diary.db.onWrite(() => mendReminders(diary))
    await Promise.all(
      ["07:00", "08:00", "10:00"].map((time) => remindOn("2027-03-09", time, "same")),
    )
    expect(await scheduled()).toEqual(["2027-03-10T10:00:00.000Z"])
    phone.notifications.clear()
    expect(await scheduled()).toEqual(["2027-03-10T10:00:00.000Z"])
  })

  test("each run schedules its own, since a force-stop leaves dead ones listed", async () => {
    await remindOn("2027-03-09", "09:00")
    await scheduled()
    await scheduled()
    expect(scheduleNotificationAsync).toHaveBeenCalledTimes(1)
    phone.kill()
    diary = await openDiary()
    expect(await scheduled()).toEqual(["2027-03-10T09:00:00.000Z"])
    expect(scheduleNotificationAsync).toHaveBeenCalledTimes(2)
  })

  test("logging a treatment takes its reminder out of the tray, and no other", async () => {
    const ids = []
    for (const name of "AB") ids.push(await addTreatment(diary, { name, reminderOn: true }))
    await scheduled()
    setClock("2027-03-29T09:30")
    Object.assign(phone, { tray: phone.notifications, notifications: new Map() })
    await logSession(diary, { treatmentId: ids[0] })
    await scheduled()
    expect([...phone.tray.values()].map(({ content }) => content.data.treatmentId)).toEqual([
      ids[1],
    ])
  })

  test("a time that has passed schedules nothing", async () => {
    await remindOn("2027-03-02", "07:59")
    expect(await scheduled()).toEqual([])
  })

  test("one that Android is late with is not cancelled by opening the app", async () => {
    await remindOn("2027-03-02", "09:00")
    await mendReminders(diary)
    setClock("2027-03-03T09:20")
    expect(await scheduled()).toEqual(["2027-03-03T09:00:00.000Z"])
  })

  test("the text names no treatment", async () => {
    const treatmentId = await remindOn("2027-03-09", "09:00")
    await mendReminders(diary)
    const [{ content }] = phone.notifications.values()
    expect(content).toEqual({
      title: "Diary",
      body: "Something in your diary is due.",
      data: { day: "2027-03-10", treatmentId },
    })
  })

  test("none is left without permission, or after all data is deleted", async () => {
    await remindOn("2027-03-09", "09:00")
    expect(await scheduled()).toHaveLength(1)
    phone.notificationStatus = "denied"
    expect(await scheduled()).toEqual([])
    phone.notificationStatus = "granted"
    expect(await scheduled()).toHaveLength(1)
    await deleteAllData(diary)
    expect(await scheduled()).toEqual([])
  })

  test("one refusal costs no other treatment its reminder, and is mended next time", async () => {
    await remindOn("2027-03-09", "09:00")
    await remindOn("2027-03-10", "09:00")
    scheduleNotificationAsync.mockRejectedValueOnce(new Error("refused"))
    expect(await scheduled()).toHaveLength(1)
    expect(await scheduled()).toHaveLength(2)
  })
})
