import { spawnSync } from "node:child_process"
import { readFileSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { replaceAllRecords } from "app/db/whole-diary"
import { describeError } from "app/i18n/describe"
import { timeLeftEstimator } from "app/models/hooks/use-job"
import { sweepScratch } from "app/platform/scratch"
import { unique } from "app/rules/collections"
import { photoFileNames } from "app/rules/photos/photos"
import { passwordProblems, suggestedPassword } from "app/rules/settings/password"
import { prepareExport } from "app/services/backup/export"
import { dropStaged } from "app/services/backup/restore"
import { deleteAllData } from "app/services/delete-all"
import { openDiary } from "app/services/diary"
import { Cancelled } from "app/services/job"
import { arbitraryDiary } from "test/support/arbitrary-diary"
import { contents, exportBytes, job, restoreBytes, stageBytes } from "test/support/backups"
import { setClock } from "test/support/clock"
import {
  addTreatment,
  cachedFiles,
  importedPhoto,
  logSession,
  photoBytes,
  photoFiles,
  photoPath,
  refusal,
} from "test/support/diary"
import { makeImage } from "test/support/images"
import { phone } from "test/support/phone"

const PASSWORD = " crème brûlée 😀"
let diary

beforeEach(async () => (diary = await openDiary()))

test.each([
  ["twelve chars", "twelve chars", undefined],
  ["caf\u00e9 au lait", "cafe\u0301 au lait", undefined],
  ["eleven char", "eleven char", "passwordShort"],
  ["😀".repeat(6), "😀".repeat(6), "passwordShort"],
  ["é".repeat(50), "é".repeat(50), "passwordLong"],
  ["twelve chars", "twelve chars ", "passwordsDiffer"],
])("%p and %p give the problem %p", (password, again, code) => {
  expect(Object.values(passwordProblems({ password, again }))[0]?.code).toBe(code)
})

test("a suggestion uses five bits of each of twenty random bytes", () => {
  const all = Array.from({ length: 32 }, (_, byte) =>
    suggestedPassword((count) => new Uint8Array(count).fill(byte)),
  )
  expect([unique(all).length, all[0]]).toEqual([32, "aaaa-aaaa-aaaa-aaaa-aaaa"])
})

test("the time left follows the pace of the steps", () => {
  const estimate = timeLeftEstimator()
  const at = (second, done) => (setClock(`2027-03-03T08:00:${second}`), estimate(done, 101))
  expect([at("00", 0), at("30", 1), at("31", 3), at("35", 11)]).toEqual([
    undefined,
    undefined,
    undefined,
    45,
  ])
})

test("seeded diaries come back whole through a password, with no crypto.subtle", async () => {
  expect(globalThis.crypto.subtle).toBeUndefined()
  const jpeg = await makeImage({ width: 8, height: 8 })
  const withoutThumbnails = async () =>
    JSON.stringify(await contents(diary), (key, value) =>
      key === "fileName" ? [value[0], !!value[1]] : value,
    )
  for (let seed = 1; seed <= 12; seed++) {
    const records = arbitraryDiary(seed)
    await diary.db.write((sql) => replaceAllRecords(sql, records))
    for (const name of records.sessions.flatMap(({ photos }) => photos).flatMap(photoFileNames))
      writeFileSync(photoPath(name), Buffer.concat([jpeg, Buffer.from(name)]))
    const [before, backup] = [
      await withoutThumbnails(),
      await exportBytes(diary, PASSWORD.normalize(seed % 2 ? "NFC" : "NFD")),
    ]
    await deleteAllData(diary)
    await restoreBytes(diary, backup, PASSWORD.normalize(seed % 2 ? "NFD" : "NFC"))
    expect(await withoutThumbnails()).toBe(before)
  }
})

test.each([
  ["aes-256.zip", "made by 7-Zip"],
  ["zip-crypto.zip", "short"],
])("%s, which 7-Zip made from a format-2 export, restores", async (name, password) => {
  const bytes = readFileSync(join("test/protected", name))
  await expect(restoreBytes(diary, bytes, "another")).rejects.toMatchObject(
    refusal("passwordWrong"),
  )
  expect(await restoreBytes(diary, bytes, password)).toMatchObject({
    counts: { sessions: 3 },
    missingPhotos: [],
    damagedPhotos: [],
  })
})

describe("a protected export", () => {
  let backup, before

  beforeEach(async () => {
    const photos = [await importedPhoto(diary), await importedPhoto(diary)]
    await logSession(diary, { treatmentId: await addTreatment(diary), notes: "Secret", photos })
    ;[backup, before] = [Buffer.from(await exportBytes(diary, PASSWORD)), await contents(diary)]
  })

  /** An entry's data starts with its salt, of 16 bytes. */
  function changed(name, offset) {
    const [bytes, at] = [Buffer.from(backup), backup.indexOf(name)]
    bytes[at + bytes.readUInt16LE(at - 4) + bytes.readUInt16LE(at - 2) + offset] ^= 1
    return bytes
  }

  test("is AE-2 with 256 bits, shows nothing of the diary, and is the only file written", async () => {
    const text = backup.toString("latin1")
    expect(text.split("\x02\x00AE\x03")).toHaveLength(2 * 3 + 1)
    expect(text).not.toMatch(/Secret|Needling|thumbnail|before/)
    expect([
      backup.includes(photoBytes(photoFiles()[0]).subarray(0, 20)),
      cachedFiles().length,
    ]).toEqual([false, 1])
    await expect(exportBytes(diary, "")).rejects.toMatchObject(refusal("passwordShort"))
  })

  const withBsdtar = spawnSync("bsdtar", ["--version"]).status === 0 ? test : test.skip
  withBsdtar("opens in bsdtar, and only with its password", () => {
    const open = (password) =>
      spawnSync("bsdtar", [
        "-xOf",
        join(phone.root, cachedFiles()[0]),
        "--passphrase",
        password,
        "diary.json",
      ]).stdout.toString()
    expect(
      [PASSWORD, PASSWORD.trim()].map((password) => open(password).includes("Secret")),
    ).toEqual([true, false])
  })

  test.each([
    ["a wrong password", () => [backup, PASSWORD.trim()], /not the backup's password/],
    ["no password", () => [backup, ""], /not the backup's password/],
    ["a cut file", () => [backup.subarray(0, -40), PASSWORD], /cut off/],
    ["a changed diary", () => [changed("diary.json", 99), PASSWORD], /diary.json .* damaged/],
    ["a changed salt", () => [changed("diary.json", 3), PASSWORD], /diary.json .* damaged/],
  ])("with %s says so, and changes nothing", async (_, make, message) => {
    expect(await restoreBytes(diary, ...make()).catch(describeError)).toMatch(message)
    expect([await contents(diary), photoFiles().length, cachedFiles().length]).toEqual([
      before,
      4,
      1,
    ])
  })

  test.each([3, 99])(
    "with a photo changed at byte %d names that photo, and restores the rest",
    async (offset) => {
      await deleteAllData(diary)
      expect(
        (await restoreBytes(diary, changed("photos/", offset), PASSWORD)).damagedPhotos,
      ).toHaveLength(1)
    },
  )

  test("can be cancelled at any step, in either direction, and leaves no file", async () => {
    await sweepScratch()
    for (const work of [
      (running) =>
        stageBytes(diary, backup, running, PASSWORD).then((staged) => dropStaged(diary, staged)),
      (running) => prepareExport(diary, running, PASSWORD),
    ]) {
      for (let steps = 0; ; steps++) {
        let asked = 0
        const signal = {
          get aborted() {
            return asked++ >= steps
          },
        }
        const error = await work(job({ signal })).then(
          () => null,
          (cause) => cause,
        )
        if (!error && steps > 4) break
        expect([error instanceof Cancelled, photoFiles().length, cachedFiles()]).toEqual([
          true,
          4,
          [],
        ])
      }
    }
  })
})
