import { exportDiary, storedFiles } from "./support/backup-file"
import { expect, test } from "./support/fixtures"
import { oldPhotos } from "./support/user"

const importEnded = async (user) => {
  await user.sessions.first().waitFor()
  await user.page.getByRole("progressbar").waitFor({ state: "detached", timeout: 120_000 })
}

test("100 old photos become their sessions in 3 taps, and 30 get a view in 34", async ({
  user,
  withSample,
}) => {
  await withSample({ sessions: 0 })
  await user.tab("Sessions")
  await user.chooseFiles(user.button("Add old photos").first(), await oldPhotos(100, 10))
  await user.tap("Add 100 photos, 10 sessions")
  expect(user.taps).toBe(3)
  await importEnded(user)

  user.taps = 0
  await user.chip("Photos")
  await user.tap("Select")
  for (let count = 1; count <= 30; count++) {
    await user.tap(user.all("photo").and(user.page.locator("[aria-checked=false]")).first())
    await user.text(`${count} selected`).waitFor()
  }
  await user.chip("Front")
  await user.text("30 photos are now Front").waitFor()
  await user.tap("Done")
  expect(user.taps).toBe(34)

  const { sessions } = (await exportDiary(user)).records
  const days = sessions.map(({ localDate, photos }) => [localDate, photos.length]).sort()
  expect(days).toEqual(
    Array.from({ length: 10 }, (_, month) => [`2020-${`${month + 1}`.padStart(2, "0")}-10`, 10]),
  )
  expect(
    sessions.flatMap(({ photos }) => photos).filter(({ view }) => view === "Front"),
  ).toHaveLength(30)
})

test("an import that is killed carries on, and one that is given up leaves no copy", async ({
  launch,
}) => {
  let user = await launch()
  const photos = await oldPhotos(24, 4, { width: 1500, height: 2000 })
  await user.tap("Continue")
  await user.tab("Sessions")
  await user.chooseFiles(user.button("Add old photos").last(), photos)
  await user.all("old-day").first().waitFor()
  await user.tap("Back")
  await user.answer("Discard")
  await expect.poll(() => storedFiles(user.page, "picked")).toEqual([])

  await user.chooseFiles(user.button("Add old photos").last(), photos)
  await user.field("Treatment").fill("Needling")
  await user.tap("Add 24 photos, 6 sessions")
  await user.role("progressbar", /^Adding photo [5-9] of 24/).waitFor()
  await user.crash()

  user = await launch()
  await user.tab("Sessions")
  await expect(user.sessions.first()).toContainText("Jun 10, 2020", { timeout: 60_000 })
  await importEnded(user)
  const { sessions, treatments } = (await exportDiary(user)).records
  expect(treatments).toMatchObject([{ name: "Needling" }])
  expect(sessions.map(({ photos }) => photos.length)).toEqual(Array(6).fill(4))
  expect(await storedFiles(user.page, "photos")).toHaveLength(48)
  expect(await storedFiles(user.page, "picked")).toEqual([])
})
