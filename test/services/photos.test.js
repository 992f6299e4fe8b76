import { readFileSync, rmSync } from "node:fs"
import { join } from "node:path"
import { launchImageLibraryAsync } from "expo-image-picker"
import { Platform } from "react-native"
import { when } from "mobx"
import { photoCaption } from "app/i18n/photo-words"
import { storedIntake } from "app/models/editors/photo-intake"
import { SessionEditor } from "app/models/editors/session-editor"
import { thumbnailName } from "app/rules/photos"
import { deleteAllData } from "app/services/delete-all"
import { openDiary } from "app/services/diary"
import { keepDraft } from "app/services/drafts"
import { saveFollowUp } from "app/services/follow-ups"
import { tidyAfterStart } from "app/services/housekeeping"
import { deliverPhoto, pickPhotos } from "app/services/photo-arrivals"
import { importPhoto } from "app/services/photo-import"
import { changeSavedPhoto } from "app/services/session-photos"
import { deleteSession } from "app/services/sessions"
import { setClock } from "test/support/clock"
import {
  addTreatment,
  cachedFiles,
  faceMap,
  followUpDraft,
  importedPhoto,
  loadSession,
  logSession,
  photoBytes,
  photoFiles,
  pickerAsset,
  point,
} from "test/support/diary"
import { requests, unreleased } from "test/support/fakes/image-manipulator"
import { inspectImage, makeImage, TAKEN_WITH_GPS } from "test/support/images"
import { phone } from "test/support/phone"

const lateIntake = (from, sessionId) => storedIntake(from, { sessionId })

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

async function choose(intake, assets) {
  phone.pickerAssets.push(...(await Promise.all(assets.map(pickerAsset))))
  await intake.add("library")
  await when(() => !intake.waiting)
}

test("a file that is not an image is named, and the others are added", async () => {
  const editor = await SessionEditor.open(diary, {})
  phone.pickerAssets.push({
    ...(await pickerAsset({ fileName: "huge.jpg" })),
    fileSize: 101 * 2 ** 20,
  })
  await choose(editor.intake, [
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
  const intake = lateIntake(diary, id)
  await choose(intake, [{ bytes: "broken" }, ...Array(22).fill({})])
  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ selectionLimit: 19 }),
  )
  expect(intake.messages[1]).toBe("3 photos were left out. A session holds at most 20.")
  expect([(await loadSession(diary, id)).photos.length, cachedFiles()]).toEqual([20, []])

  launchImageLibraryAsync.mockClear()
  await intake.add("library")
  expect([...intake.messages]).toEqual(["A session holds at most 20 photos."])
  expect(launchImageLibraryAsync).not.toHaveBeenCalled()
})

test("a late photo is dated today, and shows its day", async () => {
  const { id, localDate } = await logSession(diary, { treatmentId })
  setClock("2027-03-17T23:50")
  await choose(lateIntake(diary, id), [{}, { exif: { DateTimeOriginal: "2027:03:02 10:00:00" } }])
  const captions = (await loadSession(diary, id)).photos.map((photo) =>
    photoCaption(photo, localDate),
  )
  expect(captions).toEqual(["After · Day 14", "After · 1 day before"])
})

describe.each(["screen", "process"])(
  "when Android ends the app's %s behind its camera",
  (ended) => {
    async function closeBehindCamera(intake) {
      await new Promise((opened) => {
        phone.whilePrompting = () => new Promise(opened)
        void intake.add("camera")
      })
      phone.kill()
      const shot = await pickerAsset()
      if (ended === "screen") phone.strandedAssets.push(shot)
      else await pickerAsset({ bytes: "" })
      diary = await openDiary()
      await tidyAfterStart(diary)
    }

    test("the photo reaches the draft, even of an untouched form", async () => {
      await closeBehindCamera((await SessionEditor.open(diary, { date: "2027-03-01" })).intake)
      const { draft } = await SessionEditor.open(diary, {})
      expect(draft).toMatchObject({ fields: { date: "2027-03-01" }, photos: [{ tag: "before" }] })
      expect([photoFiles().length, cachedFiles()]).toEqual([2, []])
    })

    test("a late photo reaches its session", async () => {
      const { id } = await logSession(diary, { treatmentId })
      await closeBehindCamera(lateIntake(diary, id))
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
    expect(await tidyAfterStart(diary)).toEqual([])
    expect([await photoIds(), cachedFiles()]).toEqual([arrivals.map(({ id }) => [id]), []])
  })

  test("one whose copy is gone is reported once, and one that was stored is not added twice", async () => {
    const { arrivals, photoIds } = await chooseAndKill()
    rmSync(arrivals[0].image.uri.replace("file://", ""))
    await deliverPhoto(diary, arrivals[1].destination, await importPhoto(diary, arrivals[1]))
    expect([await tidyAfterStart(diary), await tidyAfterStart(diary)]).toEqual([["2027-03-01"], []])
    expect(await photoIds()).toEqual([[], [arrivals[1].id]])
  })
})

test("a late photo that is tagged Before takes its session's date", async () => {
  const { id } = await logSession(diary, { treatmentId, date: "2027-02-01" })
  await choose(storedIntake(diary, { sessionId: id }, "before"), [{}])
  expect((await loadSession(diary, id)).photos).toMatchObject([{ localDate: "2027-02-01" }])
})

test("a change in the viewer survives the saving of an older edit", async () => {
  const photos = [await importedPhoto(diary), await importedPhoto(diary)]
  const { id: sessionId } = await logSession(diary, { treatmentId, photos })
  const first = await SessionEditor.open(diary, { id: sessionId })
  first.setFields({ notes: "Later" })
  await first.close()
  await changeSavedPhoto(
    diary,
    { sessionId, id: photos[0].id },
    { view: "Top", localDate: "2027-03-01" },
  )
  await changeSavedPhoto(diary, { sessionId, id: photos[1].id }, null)
  const saved = await (await SessionEditor.open(diary, { id: sessionId })).save()
  expect(saved).toMatchObject({
    notes: "Later",
    photos: [{ view: "Top", localDate: "2027-03-01" }],
  })
  expect(photoFiles()).toHaveLength(2)
})

test("a photo in mid-import does not outlive the deletion of all data", async () => {
  const intake = lateIntake(diary, (await logSession(diary, { treatmentId })).id)
  phone.pickerAssets.push(await pickerAsset({ width: 2000, height: 2000 }), await pickerAsset())
  await intake.add("library")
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
