import { printToFileAsync } from "expo-print"
import { Platform } from "react-native"
import sharp from "sharp"
import { describeError } from "app/i18n/describe"
import { askForCamera } from "app/platform/photo-picker"
import { openDiary } from "app/services/diary"
import { shareRecord } from "app/services/record/share-record"
import { exportBytes, job, restoreBytes } from "test/support/backups"
import {
  addTreatment,
  cachedFiles,
  importedPhoto,
  logSession,
  photoBytes,
  photoFiles,
} from "test/support/diary"
import { colourName, inspectImage } from "test/support/images"
import { phone } from "test/support/phone"

// What the libraries answer on a phone, by their source, beside the straight path.
let diary

beforeEach(async () => (diary = await openDiary()))

const messageOf = (work) => work.then(() => "done", describeError)

test("a backup from a cloud drive that answers with a pipe restores", async () => {
  await addTreatment(diary)
  const backup = await exportBytes(diary)
  phone.providerIsPipe = Platform.OS === "android"
  expect((await restoreBytes(diary, backup)).counts.treatments).toBe(1)
})

test("a full disk is named in any language", async () => {
  phone.freeSpace = 1000
  const message = Platform.OS === "ios" ? "Das Volume ist voll." : "write failed: ENOSPC"
  phone.fault = { at: /file write/, message }
  expect(await messageOf(importedPhoto(diary))).toMatch(/storage is full/)
})

test("a JPEG that the encoder cut short is not stored", async () => {
  phone.cutsImages = true
  expect(await messageOf(importedPhoto(diary))).toMatch(/storage is full/)
  expect([photoFiles(), cachedFiles()]).toEqual([[], []])
})

test("a transparent PNG gets a white ground", async () => {
  const create = { width: 40, height: 40, channels: 4, background: "#00000000" }
  const bytes = await sharp({ create }).png().toBuffer()
  const { fileName } = await importedPhoto(diary, "before", { fileName: "cutout.png", bytes })
  expect(colourName((await inspectImage(photoBytes(fileName))).at(0.5, 0.5))).toBe("white")
})

test("a camera permission that is held is not asked for again", async () => {
  phone.whileAskingForCamera = jest.fn()
  expect([await askForCamera(), await askForCamera()]).toEqual([true, true])
  expect(phone.whileAskingForCamera).toHaveBeenCalledTimes(1)
})

describe("the printer", () => {
  async function print(silences) {
    const { id } = await logSession(diary, { treatmentId: await addTreatment(diary) })
    jest.useFakeTimers()
    for (let count = 0; count < silences; count++)
      printToFileAsync.mockReturnValueOnce(new Promise(() => {}))
    const message = messageOf(shareRecord(diary, { id }, {}, job()))
    await jest.advanceTimersByTimeAsync(200_000)
    return message
  }

  test("is asked again when it never answers, and gets each margin once", async () => {
    expect(await print(1)).toBe("done")
    expect(phone.shared[0].bytes.includes("@page { margin: 0 }")).toBe(Platform.OS === "ios")
  })

  test("is blamed, and not the record's size, when it stays silent", async () => {
    expect(await print(3)).toMatch(/did not finish making the PDF/)
  })
})
