import { readFileSync, rmSync } from "node:fs"
import { join } from "node:path"
import { launchImageLibraryAsync } from "expo-image-picker"
import { when } from "mobx"
import { Platform } from "react-native"
import { photoCaption } from "app/i18n/photo-words"
import { diaryIntake } from "app/models/editors/photo-intake"
import { SessionEditor } from "app/models/editors/session-editor"
import { clockTimeOf } from "app/rules/days"
import { thumbnailName } from "app/rules/photos/photos"
import { readCaptureTime } from "app/services/capture-time"
import { deleteAllData } from "app/services/delete-all"
import { openDiary } from "app/services/diary"
import { keepDraft } from "app/services/drafts"
import { saveFollowUp } from "app/services/follow-ups"
import { pickPhotos } from "app/services/photo-arrivals"
import { importPhoto } from "app/services/photo-import"
import { sweepPhotos } from "app/services/photo-sweep"
import { addPhotos, changeSavedPhotos } from "app/services/session-photos"
import { deleteSession } from "app/services/sessions"
import { setClock } from "test/support/clock"
import {
  addTreatment,
  cachedFiles,
  choosePhotos,
  faceMap,
  followUpDraft,
  importedPhoto,
  loadSession,
  logSession,
  photoBytes,
  photoFiles,
  pickerAsset,
  pickInto,
  point,
  restart,
} from "test/support/diary"
import { requests, unreleased } from "test/support/fakes/image-manipulator"
import { inspectImage, makeImage, TAKEN_WITH_GPS } from "test/support/images"
import { phone } from "test/support/phone"

let diary, treatmentId
beforeEach(async () => {
  setClock("2027-03-03T08:00")
  diary = await openDiary()
  treatmentId = await addTreatment(diary)
})

// That the library turns a photo upright and saves pixels alone is its part, and the fake's.
test("a photo is only ever stored as the library's fresh JPEG, at most 3,000 px, with a thumbnail", async () => {
  const bytes = await makeImage({ width: 4000, height: 1000, orientation: 6, exif: TAKEN_WITH_GPS })
  requests.length = 0
  const photo = await importedPhoto(diary, "before", { bytes, exif: TAKEN_WITH_GPS.IFD2 })
  const halves = Platform.OS === "android" ? ["500×2000", "250×1000", "125×500"] : []
  expect(requests).toEqual([
    "load",
    "resize 750×3000",
    "save jpeg 0.9",
    ...[...halves, "100×400"].map((size) => `resize ${size}`),
    "save jpeg 0.9",
  ])
  expect(photo).toMatchObject({ width: 750, height: 3000, localDate: "2022-08-14" })
  expect(await inspectImage(photoBytes(photo.fileName))).toMatchObject({ width: 750, height: 3000 })
  expect((await inspectImage(photoBytes(thumbnailName(photo.fileName)))).height).toBe(400)
  expect([cachedFiles(), unreleased.size]).toEqual([[], 0])
})

test("one that needs no shrinking is encoded afresh too", async () => {
  requests.length = 0
  await importedPhoto(diary)
  expect(requests.filter((request) => request.startsWith("save"))).toHaveLength(2)
})

test("a file that is not an image is named, and the others are added", async () => {
  const editor = await SessionEditor.open(diary, {})
  phone.pickerAssets.push({
    ...(await pickerAsset({ fileName: "huge.jpg" })),
    fileSize: 101 * 2 ** 20,
  })
  await choosePhotos(editor, [
    {},
    { fileName: "notes.txt", bytes: "hello" },
    { fileName: "a.HEIC", bytes: "?" },
    {},
  ])
  expect([...editor.intake.messages]).toEqual([
    "“huge.jpg” is larger than 100 MB.",
    "“notes.txt” is not an image that can be read.",
    "“a.HEIC” is in the HEIC format, which this device cannot read.",
  ])
  expect([editor.draft.photos.length, photoFiles().length, cachedFiles()]).toEqual([2, 4, []])
})

test("a choice past 20 adds what fits and counts the rest, and a full session opens no picker", async () => {
  const { id } = await logSession(diary, { treatmentId, photos: [await importedPhoto(diary)] })
  const intake = diaryIntake(diary)
  await choosePhotos(diary, [{ bytes: "broken" }, ...Array(22).fill({})], { sessionId: id })
  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ selectionLimit: 19 }),
  )
  expect(intake.messages[1]).toBe("3 photos were left out. A session holds at most 20.")
  expect([(await loadSession(diary, id)).photos.length, cachedFiles()]).toEqual([20, []])

  launchImageLibraryAsync.mockClear()
  await pickInto(diary, { sessionId: id })
  expect([...intake.messages]).toEqual(["A session holds at most 20 photos."])
  expect(launchImageLibraryAsync).not.toHaveBeenCalled()
})

test("a late photo is dated today, and shows its day", async () => {
  const { id, localDate } = await logSession(diary, { treatmentId })
  setClock("2027-03-17T23:50")
  await choosePhotos(diary, [{}, { exif: { DateTimeOriginal: "2027:03:02 10:00:00" } }], {
    sessionId: id,
  })
  const captions = (await loadSession(diary, id)).photos.map((photo) =>
    photoCaption(photo, localDate),
  )
  expect(captions).toEqual(["After · Day 14", "Before · 1 day before"])
})

describe.each(["screen", "process"])(
  "when Android ends the app's %s behind its camera",
  (ended) => {
    async function closeBehindCamera(owner, sessionId) {
      await new Promise((opened) => {
        phone.whilePrompting = () => new Promise(opened)
        void pickInto(owner, { source: "camera", sessionId })
      })
      phone.kill()
      const shot = await pickerAsset()
      if (ended === "screen") phone.strandedAssets.push(shot)
      else await pickerAsset({ bytes: "" })
      diary = await restart()
    }

    test("the photo reaches the draft, even of an untouched form", async () => {
      await closeBehindCamera(await SessionEditor.open(diary, { date: "2027-03-01" }))
      const { draft } = await SessionEditor.open(diary, {})
      expect(draft).toMatchObject({ fields: { date: "2027-03-01" }, photos: [{ tag: "before" }] })
      expect([photoFiles().length, cachedFiles()]).toEqual([2, []])
    })

    test("a late photo reaches its session", async () => {
      const { id } = await logSession(diary, { treatmentId })
      await closeBehindCamera(diary, id)
      expect((await loadSession(diary, id)).photos).toMatchObject([{ tag: "after" }])
    })
  },
)

describe("when the app is killed in mid-import", () => {
  /** Chooses a photo for each of two sessions, and ends the app before either is stored. */
  async function chooseAndKill() {
    const sessions = []
    const arrivals = []
    for (const date of ["2027-03-01", "2027-03-02"]) {
      sessions.push(await logSession(diary, { treatmentId, date }))
      phone.pickerAssets.push(await pickerAsset({ exif: { GPSLatitude: 51.5 } }))
      const destination = { sessionId: sessions.at(-1).id, tag: "after", view: null }
      arrivals.push(...(await pickPhotos(diary, "library", 1, destination)))
    }
    phone.kill()
    diary = await openDiary()
    const photoIds = async () =>
      Promise.all(
        sessions.map(async ({ id }) =>
          (await loadSession(diary, id)).photos.map((photo) => photo.id),
        ),
      )
    return { arrivals, photoIds }
  }

  test("each photo reaches its own session, and its location never the database", async () => {
    const { arrivals, photoIds } = await chooseAndKill()
    expect(readFileSync(join(phone.root, "documents/SQLite/diary.db"), "latin1")).not.toContain(
      "GPS",
    )
    expect((diary = await restart()).lost).toEqual([])
    expect([await photoIds(), cachedFiles()]).toEqual([arrivals.map(({ id }) => [id]), []])
  })

  test("one whose copy is gone is reported once, and one that was stored is not added twice", async () => {
    const { arrivals, photoIds } = await chooseAndKill()
    rmSync(arrivals[0].image.uri.replace("file://", ""))
    await addPhotos(diary, arrivals[1].destination, [await importPhoto(diary, arrivals[1])])
    expect([(await restart()).lost, (diary = await restart()).lost]).toEqual([["2027-03-01"], []])
    expect(await photoIds()).toEqual([[], [arrivals[1].id]])
  })
})

test("a photo with no date of its own takes its session's when it is, or becomes, a Before", async () => {
  const { id: sessionId } = await logSession(diary, { treatmentId, date: "2027-02-01" })
  await choosePhotos(diary, [{}], { sessionId, tag: "before" })
  await choosePhotos(diary, [{}, { fileName: "20270210_101500.jpg" }], { sessionId })
  const photos = async () => (await loadSession(diary, sessionId)).photos
  await changeSavedPhotos(
    diary,
    (await photos()).map(({ id }) => id),
    { tag: "before" },
  )
  expect((await photos()).map(({ localDate }) => localDate)).toEqual([
    "2027-02-01",
    "2027-02-01",
    "2027-02-10",
  ])
})

test.each([
  [undefined, "After · Day 50"],
  ["before", "Before · Day 50"],
])("in a new session, a photo of day 50 whose chosen tag is %p reads %p", async (tag, caption) => {
  const editor = await SessionEditor.open(diary, { date: "2027-01-01" })
  await choosePhotos(editor, [{ exif: { DateTimeOriginal: "2027:02:20 10:00:00" } }], { tag })
  const shown = editor.photos
  expect([photoCaption(shown[0], "2027-01-01"), (await editor.save()).photos]).toEqual([
    caption,
    shown,
  ])
})

const xmp = `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"><rdf:Description xmlns:photoshop="http://ns.adobe.com/photoshop/1.0/"><photoshop:DateCreated>2023-05-06T07:08:09</photoshop:DateCreated></rdf:Description></rdf:RDF></x:xmpmeta>`
const takenOn = (day) => ({ IFD2: { DateTimeOriginal: `${day} 00:00:10` } })

test.each([
  ["IMG-20240310-WA0004.jpg", { exif: takenOn("2022:08:14"), xmp }, "2022-08-14 00:00"],
  ["IMG-20240310-WA0004.png", { format: "png", xmp }, "2023-05-06 07:08"],
  ["IMG-20240310-WA0004.jpg", { exif: takenOn("2000:01:01") }, "2024-03-10 12:00"],
  ["PXL_20240310_091500123.jpg", {}, "2024-03-10 09:15"],
  ["Screenshot 2024-03-10 at 9.41.png", {}, "2024-03-10 12:00"],
  ["IMG_2024.jpg", { exif: takenOn("2031:01:01") }, undefined],
  ["20240310-0000-4000-8000-000000000000.jpg", {}, undefined],
  ["IMG_20241399.jpg", {}, undefined],
])(
  "%s (%#) was taken at the first time that EXIF, XMP or its name gives",
  async (fileName, image, expected) => {
    const { uri } = await pickerAsset({ bytes: await makeImage({ width: 8, height: 8, ...image }) })
    const taken = await readCaptureTime({ uri, name: fileName })
    expect(taken && `${taken.localDate} ${clockTimeOf(taken.takenAt)}`).toBe(expected)
  },
)

test("moving and removing photos can be undone, and a removed file goes once Undo has", async () => {
  const photos = [await importedPhoto(diary), await importedPhoto(diary)]
  const first = await logSession(diary, { treatmentId, photos })
  const second = await logSession(diary, { treatmentId, date: "2027-02-01" })
  for (const change of [{ moveTo: second.id }, null]) {
    const { undo, end } = await changeSavedPhotos(diary, [photos[0].id], change)
    expect((await loadSession(diary, second.id)).photos).toHaveLength(change ? 1 : 0)
    await sweepPhotos(diary)
    await undo().then(end)
    expect([await loadSession(diary, first.id), photoFiles().length]).toEqual([first, 4])
  }
  await (await changeSavedPhotos(diary, [photos[0].id], null)).end()
  expect(photoFiles()).toHaveLength(2)
})

test("a change in the viewer survives the saving of an older edit", async () => {
  const photos = [await importedPhoto(diary), await importedPhoto(diary)]
  const { id: sessionId } = await logSession(diary, { treatmentId, photos })
  const first = await SessionEditor.open(diary, { id: sessionId })
  first.setFields({ notes: "Later" })
  await first.close()
  await changeSavedPhotos(diary, [photos[0].id], { view: "Top", localDate: "2027-03-01" })
  await changeSavedPhotos(diary, [photos[1].id], null).then(({ end }) => end())
  const saved = await (await SessionEditor.open(diary, { id: sessionId })).save()
  expect(saved).toMatchObject({
    notes: "Later",
    photos: [{ view: "Top", localDate: "2027-03-01" }],
  })
  expect(photoFiles()).toHaveLength(2)
})

test("a photo in mid-import does not outlive the deletion of all data", async () => {
  const [intake, { id: sessionId }] = [diaryIntake(diary), await logSession(diary, { treatmentId })]
  phone.pickerAssets.push(await pickerAsset({ width: 2000, height: 2000 }), await pickerAsset())
  await pickInto(diary, { sessionId })
  await deleteAllData(diary)
  await when(() => !intake.busy)
  expect([photoFiles(), cachedFiles()]).toEqual([[], []])
})

test("a deleted session leaves no file, and no trace of its text in the database", async () => {
  const database = () =>
    readFileSync(join(phone.root, "documents/SQLite/diary.db"), "latin1").toLowerCase()
  const editor = await SessionEditor.open(diary, {})
  editor.setFields({ notes: "Secret ".repeat(700) })
  editor.update({
    maps: faceMap(point({ note: "Secret point" })),
    photos: [await importedPhoto(diary)],
  })
  const { id } = await editor.save()
  await saveFollowUp(diary, followUpDraft(await loadSession(diary, id), { text: "Secret later" }))
  await keepDraft(diary, followUpDraft(await loadSession(diary, id), { text: "Secret draft" }))
  expect(database()).toContain("secret")
  await deleteSession(diary, id)
  expect([database().includes("secret"), database().includes(id), photoFiles()]).toEqual([
    false,
    false,
    [],
  ])
})
