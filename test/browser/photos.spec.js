import { readdirSync, readFileSync } from "node:fs"
import { join } from "node:path"
import sharp from "sharp"
import { colourName, inspectImage, TAKEN_WITH_GPS } from "test/support/images"
import { exportDiary } from "./support/backup-file"
import { expect, test } from "./support/fixtures"
import { imageFile } from "./support/user"

test.beforeEach(async ({ user, withSample }) => {
  await withSample({ sessions: 0 })
  await user.tap("Log session")
  await user.chip("Peel")
})

/** Saves, and reads back the photos as they are stored. */
async function savedPhotos(user) {
  await user.save()
  const { records, entries } = await exportDiary(user)
  return records.sessions[0].photos.map((photo) => ({
    ...photo,
    bytes: Buffer.from(entries[`photos/${photo.fileName}`]),
  }))
}

test("a photo is stored upright and small enough, with its date and no metadata", async ({
  user,
}) => {
  await user.chooseFiles(
    "Choose from library",
    await imageFile("a.jpg", { width: 4000, height: 1000, orientation: 6, exif: TAKEN_WITH_GPS }),
  )
  const [photo] = await savedPhotos(user)
  expect(photo).toMatchObject({ takenAt: "2022-08-14T11:12:31.000Z", localDate: "2022-08-14" })
  const image = await inspectImage(photo.bytes)
  expect(image).toMatchObject({ width: 750, height: 3000, hasMetadata: false })
  expect([image.at(0.95, 0.01), image.at(0.05, 0.01)].map(colourName)).toEqual(["black", "red"])
})

test("too many photos add what fits, while the form stays usable", async ({ user }) => {
  await user.chooseFiles(
    "Choose from library",
    Array(22).fill(await imageFile("a.jpg", { width: 2000, height: 2000 })),
  )
  await expect(user.role("progressbar", /Adding photo/)).toBeVisible()
  await user.type("Notes", "typed meanwhile")
  await expect(user.text("2 photos were left out")).toBeVisible({ timeout: 90_000 })
  await expect(user.text(/^20 of 20/)).toBeVisible()
  await expect(user.field("Notes")).toHaveValue("typed meanwhile")
})

test("photos are retagged, redated and removed, and the viewer swipes and pinches", async ({
  user,
}) => {
  await user.field("Date").fill("2026-03-01")
  await user.chooseFiles("Choose from library", Array(3).fill(await imageFile("a.jpg")))
  await user.tap(user.all("photo").nth(2))
  await user.answer("Remove photo")
  await user.tap("Undo: Photo removed")
  await user.tap(user.all("photo").nth(2))
  await user.answer("Remove photo")
  await user.tap(user.all("photo").first())
  await user.chip("After")
  await user.field("Photo date").fill("2026-03-15")
  await user.answer("Done")
  await user.save()
  await user.tab("Sessions")
  await user.tap(user.sessions)
  await expect(user.all("photo")).toHaveText(["Before", "After"])
  await expect(user.all("timeline-day")).toHaveText([/^Day 0/, /^Day 14/])

  await user.tap(user.all("photo").first())
  const shown = user.all("photo-viewer").locator("img")
  await expect(shown).toHaveAccessibleName("Before")
  await user.slide([{ x: 320, y: 400 }], [{ x: 80, y: 400 }])
  await expect(shown).toHaveAccessibleName("After · Day 14")
  await user.pinch({ x: 195, y: 400 }, 60, 300)
  await expect.poll(async () => (await shown.boundingBox()).width).toBeGreaterThan(700)
  await user.slide([{ x: 80, y: 400 }], [{ x: 320, y: 400 }])
  await expect(shown).toHaveAccessibleName("After · Day 14")
})

test("five photos get their views in 11 taps, and a first photo's day is offered", async ({
  user,
}) => {
  const exif = { IFD2: { DateTimeOriginal: "2026:05:14 10:00:00" } }
  await user.chooseFiles("Choose from library", Array(5).fill(await imageFile("a.jpg", { exif })))
  await expect(user.all("photo")).toHaveCount(5)
  await user.tap("Use the photo's date, May 14, 2026")
  await expect(user.field("Date")).toHaveValue("2026-05-14")

  const views = ["Front", "Left", "Right", "Top", "Neck"]
  user.taps = 0
  await user.tap(user.all("photo").first())
  for (const view of views) {
    await user.chip(view)
    if (view !== "Neck") await user.tap("Next photo")
  }
  await user.answer("Done")
  expect(user.taps).toBe(11)
  await expect(user.all("photo")).toHaveText(views.map((view) => `Before · ${view}`))
})

test("the public photo files each give their result", async ({ user }) => {
  const folder = process.env.PUBLIC_PHOTOS
  test.skip(!folder, "PUBLIC_PHOTOS names no folder")
  const names = readdirSync(folder).filter((name) => name !== "README.md")
  await user.chooseFiles(
    "Choose from library",
    names.map((name) => join(folder, name)),
  )
  await expect(user.text("“IMG_5195.HEIC” is in the HEIC format")).toBeVisible({ timeout: 60_000 })
  const photos = await savedPhotos(user)
  const stored = Object.fromEntries(
    names.filter((name) => !name.endsWith(".HEIC")).map((name, index) => [name, photos[index]]),
  )

  const coarse = (image) =>
    image
      .flatten({ background: "#fff" })
      .toColourspace("srgb")
      .resize(16, 16, { fit: "fill" })
      .raw()
      .toBuffer()
  for (const [name, { bytes }] of Object.entries(stored)) {
    expect(await inspectImage(bytes), name).toMatchObject({ format: "jpeg", hasMetadata: false })
    const reference = name.startsWith("Portrait") ? "Portrait_1.jpg" : name
    const [got, wanted] = await Promise.all(
      [sharp(bytes), sharp(readFileSync(join(folder, reference))).rotate()].map(coarse),
    )
    const meanError =
      got.reduce((sum, value, index) => sum + Math.abs(value - wanted[index]), 0) / got.length
    // Decoders differ in how they turn CMYK into screen colours.
    expect(meanError, name).toBeLessThan(name.includes("cmyk") ? 40 : 8)
    if (name.startsWith("Portrait"))
      expect(stored[name]).toMatchObject({ width: 1200, height: 1800 })
  }
  expect(stored).toMatchObject({
    "HMD_Nokia_8.3_5G.jpg": { width: 3000, height: 1286, takenAt: "2022-08-14T11:12:31.000Z" },
    "HTC_Desire.webp": { width: 776, height: 909, localDate: "2011-05-06" },
    "sampleWithExifData.png": { width: 256, height: 256 },
    "Photoshop_2_progressive.jpg": { width: 434, height: 659 },
  })
  const cmyk = await inspectImage(stored["pil_sample_cmyk.jpg"].bytes)
  const across = (y) => Array.from({ length: 100 }, (_, x) => colourName(cmyk.at(x / 100, y)))
  expect([new Set(across(0.9)), across(0.44).includes("red")]).toEqual([new Set(["black"]), true])
})
