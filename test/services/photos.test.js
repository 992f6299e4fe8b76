import { readFileSync } from "node:fs"
import { join } from "node:path"
import { launchImageLibraryAsync } from "expo-image-picker"
import { when } from "mobx"
import { photoCaption } from "app/components/photos/photo-tiles"
import { lateIntake } from "app/models/editors/photo-intake"
import { SessionEditor } from "app/models/editors/session-editor"
import { thumbnailName } from "app/rules/photos"
import { deleteAllData } from "app/services/delete-all"
import { openDiary } from "app/services/diary"
import { tidyAfterStart } from "app/services/housekeeping"
import { deleteSession } from "app/services/sessions"
import { setClock } from "test/support/clock"
import {
  addTreatment,
  cachedFiles,
  faceMap,
  importedPhoto,
  loadSession,
  logSession,
  photoBytes,
  photoFiles,
  pickerAsset,
  point,
} from "test/support/diary"
import { unreleased } from "test/support/fakes/image-manipulator"
import { colourName, inspectImage, makeImage, TAKEN_WITH_GPS } from "test/support/images"
import { phone } from "test/support/phone"

let diary, treatmentId
beforeEach(async () => {
  setClock("2027-03-03T08:00")
  diary = await openDiary()
  treatmentId = await addTreatment(diary)
})

test("a photo comes in upright, at most 3,000 px, with a thumbnail and no metadata", async () => {
  const bytes = await makeImage({ width: 4000, height: 1000, orientation: 6, exif: TAKEN_WITH_GPS })
  expect((await inspectImage(bytes)).hasMetadata).toBe(true)
  const photo = await importedPhoto(diary, "before", { bytes, exif: TAKEN_WITH_GPS.IFD2 })
  expect(photo).toMatchObject({ width: 750, height: 3000, localDate: "2022-08-14" })
  expect(photo.fileName).toMatch(/^[\w-]+\.jpg$/)

  const stored = await inspectImage(photoBytes(photo.fileName))
  expect(stored).toMatchObject({ format: "jpeg", width: 750, height: 3000, hasMetadata: false })
  expect([stored.at(0.95, 0.01), stored.at(0.05, 0.01)].map(colourName)).toEqual(["black", "red"])
  expect(await inspectImage(photoBytes(thumbnailName(photo.fileName)))).toMatchObject({
    height: 400,
    hasMetadata: false,
  })
  expect([cachedFiles(), unreleased.size]).toEqual([[], 0])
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
  editor.update({
    fields: { ...editor.draft.fields, notes: "Secret ".repeat(700) },
    maps: faceMap(point({ note: "Secret point" })),
    photos: [await importedPhoto(diary)],
  })
  const { id } = await editor.save()
  expect(database()).toContain("secret")
  await deleteSession(diary, id)
  expect([database().includes("secret"), database().includes(id), photoFiles()]).toEqual([
    false,
    false,
    [],
  ])
})
