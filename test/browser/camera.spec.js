import { writeFileSync } from "node:fs"
import sharp from "sharp"
import { colourName, inspectImage } from "test/support/images"
import { exportDiary } from "./support/backup-file"
import { expect, openSample, test } from "./support/fixtures"

/** 640 × 480. Its middle 360 are red and then blue, and what a 3:4 crop leaves out is black. */
async function lopsidedVideo(path) {
  const band = (x, width, fill) => `<rect x="${x}" width="${width}" height="480" fill="${fill}"/>`
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="480">${band(0, 640, "#000")}${band(140, 120, "#d03020")}${band(260, 240, "#2030d0")}</svg>`
  writeFileSync(path, await sharp(Buffer.from(svg)).jpeg({ chromaSubsampling: "4:2:0" }).toBuffer())
  return path
}

const across = ({ at }) => [0.03, 0.3, 0.37, 0.63, 0.7, 0.97].map((x) => colourName(at(x, 0.5)))
const TRUE_SIDE = ["red", "red", "blue", "blue", "blue", "blue"]
const VIEWS = ["Front", "Left", "Right"]

let user
test.beforeEach(async ({ launch, baseURL }, testInfo) => {
  user = await launch(await lopsidedVideo(testInfo.outputPath("camera.mjpeg")))
  await openSample(user, baseURL, {
    sessions: 1,
    change({ sessions: [session] }) {
      const [photo] = session.photos
      session.photos = VIEWS.map((view) => ({ ...photo, id: view, fileName: `${view}.jpg`, view }))
    },
  })
  await user.tap(user.sessions)
})

for (const facing of ["front", "back"]) {
  test(`the ${facing} camera stores what lines up in its preview, with true left and right`, async () => {
    await user.tap(user.all("photo").nth(1))
    await user.tap("Match this photo")
    await expect(user.text(/Goes into Booster · /)).toBeVisible()
    if (facing === "back") await user.tap("Switch camera")
    await expect(user.button("Shutter")).toBeEnabled()

    const mirrored = facing === "front"
    const overlay = user.page.getByTestId("overlay")
    await expect(overlay).toHaveCSS("transform", mirrored ? "matrix(-1, 0, 0, 1, 0, 0)" : "none")
    const slider = await user.role("slider", "Overlay").boundingBox()
    await user.tapAt({ x: slider.x + 2, y: slider.y + 20 })
    await expect(overlay).toHaveCSS("opacity", "0")
    const preview = async () =>
      across(await inspectImage(await user.all("viewfinder").screenshot()))
    await expect.poll(preview).toEqual(mirrored ? [...TRUE_SIDE].reverse() : TRUE_SIDE)

    if (!mirrored) await user.tap(user.role("switch", "Timer"))
    await user.tap("Shutter")
    if (!mirrored) await expect(user.page.getByRole("timer")).toBeVisible()
    await user.button("Retake").waitFor()
    await expect.poll(preview).toEqual(TRUE_SIDE)
    await user.tap("Keep")
    await user.tap("Open session")
    await user.tap("Back")

    const { records, entries } = await exportDiary(user)
    const photo = records.sessions[0].photos[3]
    const stored = await inspectImage(entries[`photos/${photo.fileName}`])
    expect([photo.view, stored, across(stored)]).toMatchObject([
      "Left",
      { width: 360, height: 480, hasMetadata: false },
      TRUE_SIDE,
    ])
  })
}

test("last time's three views are repeated in 7 taps, and the camera then stops", async () => {
  await user.tap("Log again")
  user.taps = 0
  await user.tap("Match last time")
  await expect(user.button("Shutter")).toBeEnabled()
  const track = await user.page.evaluateHandle(
    () => document.querySelector("video").srcObject.getTracks()[0],
  )
  for (const [index, view] of VIEWS.entries()) {
    await expect(user.role("heading", `${view} · ${index + 1} of 3`)).toBeVisible()
    await user.tap("Shutter")
    await user.tap("Keep")
  }
  expect(user.taps).toBe(7)
  await expect(user.all("photo")).toHaveText(VIEWS.map((view) => `Before · ${view}`))
  expect(await track.evaluate(({ readyState }) => readyState)).toBe("ended")
})
