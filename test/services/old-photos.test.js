import { when } from "mobx"
import { photoCaption } from "app/i18n/photo-words"
import { OldPhotos } from "app/models/editors/old-photos"
import { diaryIntake } from "app/models/editors/photo-intake"
import { sessionClockTime } from "app/rules/sessions/session-time"
import { openDiary } from "app/services/diary"
import { setClock } from "test/support/clock"
import {
  addTreatment,
  allRecords,
  cachedFiles,
  photoFiles,
  pickerAsset,
  refusal,
  restart,
} from "test/support/diary"
import { requests } from "test/support/fakes/image-manipulator"
import { phone } from "test/support/phone"

let diary, shade

beforeEach(async () => {
  setClock("2027-03-03T08:00")
  diary = await openDiary()
  shade = 0
})

/** Each file differs from those before it. */
async function choose(days) {
  for (const day of days) {
    const exif = day && { DateTimeOriginal: `2024:${day} 09:30:00` }
    phone.pickerAssets.push(
      await pickerAsset({ exif, fileName: `${++shade}.jpg`, width: 20 + shade }),
    )
  }
  const plan = await OldPhotos.open(diary)
  await plan.pick()
  return plan
}

async function carryOut(plan) {
  await plan.confirm()
  await when(() => !diaryIntake(diary).busy)
}

async function told() {
  return (await allRecords(diary)).sessions.map(
    (session) =>
      `${session.localDate} ${sessionClockTime(session)}: ${session.photos.map((photo) => photoCaption(photo, session.localDate))}`,
  )
}

test.each([
  ["90", ["2024-01-10 09:30: Other,After · Day 14", "2024-02-15 09:30: Other"]],
  ["7", ["01-10", "01-24", "02-15"].map((day) => `2024-${day} 09:30: Other`)],
])(
  "every %s days, three days' photos make their sessions, and the same again adds nothing",
  async (frequencyDays, sessions) => {
    await addTreatment(diary, { frequencyDays })
    for (const doubles of [0, 3]) {
      shade = 0
      await carryOut(await choose(["02:15", "01:10", "01:24"]))
      expect([await told(), diaryIntake(diary).tally.doubles]).toEqual([sessions, doubles])
      expect([photoFiles().length, cachedFiles()]).toEqual([6, []])
    }
  },
)

test("nothing is encoded or added before it is confirmed, and leaving keeps no copy", async () => {
  requests.length = 0
  const plan = await choose(["01:10", null])
  expect([plan.days.length, plan.undated.length, requests]).toEqual([1, 1, []])
  await expect(plan.confirm()).rejects.toMatchObject(refusal("treatmentMissing"))
  plan.close()
  expect([await told(), cachedFiles()]).toEqual([[], []])
})

test("a day can be skipped, be given a date, or keep a chosen twenty", async () => {
  const plan = await choose(["01:10", null, ...Array(21).fill("06:01")])
  plan.change({ treatment: { treatmentId: null, treatmentName: "Peel" }, givenDay: "2023-05-05" })
  plan.choose("2024-01-10", "skip")
  for (const index of [0, 20]) plan.toggleStaying(plan.days[2], plan.days[2].images[index].uri)
  await carryOut(plan)
  const { sessions, treatments } = await allRecords(diary)
  expect([(await told())[0], sessions.length, treatments.length, cachedFiles()]).toEqual([
    "2023-05-05 12:00: Other",
    2,
    1,
    [],
  ])
  expect(sessions[1].photos.map(({ width }) => width)).toEqual(
    Array.from({ length: 20 }, (_, index) => 24 + index),
  )
})

test("a full disk keeps the days that are done, and Cancel keeps no copy of the rest", async () => {
  await addTreatment(diary)
  const intake = diaryIntake(diary)
  when(
    () => intake.tally.added > 0,
    () => (phone.fault = { at: /file write/, message: "ENOSPC" }),
  )
  await carryOut(await choose(["01:10", "03:10", "05:10"]))
  expect([intake.failure, intake.queue.length]).toEqual([
    expect.stringMatching(/storage is full/),
    2,
  ])
  await intake.cancel()
  expect([(await told()).length, photoFiles().length, cachedFiles()]).toEqual([1, 2, []])
})

test("a kill at any step leaves no half session, and the next start ends with no double or stray file", async () => {
  const whole = ["2024-01-10 09:30: Other,Other", "2024-03-10 09:30: Other"]
  for (let [at, struck] = [0, true]; struck; at++) {
    phone.reset()
    diary = await openDiary()
    await addTreatment(diary)
    const plan = await choose(["01:10", "01:10", "03:10"])
    Object.assign(phone, { operations: [], fault: { at, crash: true } })
    await carryOut(plan)
    struck = phone.fault.struck
    const isConfirmed = phone.operations.slice(0, at).includes("sql COMMIT")
    phone.kill()
    diary = await openDiary()
    expect(whole).toEqual(expect.arrayContaining(await told()))
    diary = await restart()
    expect([struck, await told(), photoFiles().length, cachedFiles()]).toEqual([
      struck,
      isConfirmed ? whole : [],
      isConfirmed ? 6 : 0,
      [],
    ])
  }
}, 180_000)
