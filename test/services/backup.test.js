import { readFileSync, rmSync, writeFileSync } from "node:fs"
import AsyncStorage from "@react-native-async-storage/async-storage"
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate"
import { Platform } from "react-native"
import { replaceAllRecords } from "app/db/whole-diary"
import { describeError } from "app/i18n/describe"
import { writePreference } from "app/platform/preferences"
import { photoFileNames, thumbnailName } from "app/rules/photos/photos"
import { prepareExport } from "app/services/backup/export"
import { dropStaged, replaceDiary } from "app/services/backup/restore"
import { deleteAllData } from "app/services/delete-all"
import { openDiary } from "app/services/diary"
import { keepDraft } from "app/services/drafts"
import { Cancelled } from "app/services/job"
import { writeSampleBackup } from "test/sample/backup"
import { sampleRecords } from "test/sample/records"
import { arbitraryDiary } from "test/support/arbitrary-diary"
import { contents, exportBytes, job, restoreBytes, stageBytes } from "test/support/backups"
import {
  addProduct,
  addTreatment,
  allRecords,
  cachedFiles,
  faceMap,
  importedPhoto,
  line,
  logSession,
  newDraft,
  photoBytes,
  photoFiles,
  photoPath,
  point,
  refusal,
} from "test/support/diary"
import { inspectImage, makeImage } from "test/support/images"
import { phone } from "test/support/phone"

let diary
beforeEach(async () => (diary = await openDiary()))

test("200 diaries export, restore and export again to equal records and photo bytes", async () => {
  const jpeg = await makeImage({ width: 8, height: 8 })
  const unpacked = (bytes) => {
    const { "diary.json": json, ...photos } = unzipSync(bytes)
    return { ...JSON.parse(strFromU8(json)), exportedAt: null, photos }
  }
  const byId = (list) => [...list].sort((a, b) => a.id.localeCompare(b.id))

  for (let seed = 1; seed <= 200; seed++) {
    await deleteAllData(diary)
    const records = arbitraryDiary(seed)
    await diary.db.write((sql) => replaceAllRecords(sql, records))
    for (const name of records.sessions
      .flatMap((session) => session.photos)
      .flatMap(photoFileNames)) {
      writeFileSync(photoPath(name), Buffer.concat([jpeg, Buffer.from(name)]))
    }
    const stored = await allRecords(diary)
    for (const kind in records) expect(byId(stored[kind])).toMatchObject(byId(records[kind]))

    const [before, first] = [await contents(diary), await exportBytes(diary)]
    await deleteAllData(diary)
    await restoreBytes(diary, first)
    expect(await contents(diary)).toEqual(before)
    expect(unpacked(await exportBytes(diary))).toEqual(unpacked(first))
  }
}, 180_000)

test("the sample diary restores", async () => {
  const path = `${phone.root}/sample.zip`
  await writeSampleBackup(sampleRecords({ sessions: 12, seed: 1 }), path)
  await restoreBytes(diary, readFileSync(path))
  expect((await allRecords(diary)).sessions).toHaveLength(12)
})

describe("a backup of one session", () => {
  let backup, entries, original, photoEntry

  beforeEach(async () => {
    await writePreference("entitlement", {
      installId: "the-install-id",
      insightsUnlocked: true,
      orderId: "the-order",
    })
    const productId = await addProduct(diary, { name: "Crème" })
    const photos = [
      await importedPhoto(diary),
      await importedPhoto(diary, "after", { colour: "#00f" }),
    ]
    await logSession(diary, {
      treatmentId: await addTreatment(diary),
      notes: "Größe 😀",
      photos,
      maps: faceMap(point()),
      lines: [line(productId, "0.5")],
    })
    backup = await exportBytes(diary)
    entries = unzipSync(backup)
    original = await contents(diary)
    photoEntry = `photos/${photos[0].id}.jpg`
  })

  const json = () => JSON.parse(strFromU8(entries["diary.json"]))
  const withText = (text) => zipSync({ ...entries, "diary.json": strToU8(text) })
  const withJson = (change) => {
    const edited = json()
    change(edited)
    return withText(JSON.stringify(edited))
  }
  const renamed = (rename) =>
    Object.fromEntries(Object.entries(entries).map(([name, bytes]) => [rename(name), bytes]))
  const without = (...names) =>
    zipSync(Object.fromEntries(Object.entries(entries).filter(([name]) => !names.includes(name))))
  const flipped = (content) => {
    const bytes = Buffer.from(backup)
    bytes[bytes.indexOf(Buffer.from(content)) + content.length - 20] ^= 1
    return bytes
  }
  const withMethod = (method) => {
    const bytes = Buffer.from(zipSync({ "diary.json": entries["diary.json"] }))
    bytes.writeUInt16LE(method, bytes.lastIndexOf("diary.json") - 46 + 10)
    return bytes
  }
  const lyingAboutSize = (name, megabytes) => {
    const bytes = Buffer.from(
      zipSync({ ...entries, [name]: new Uint8Array(megabytes * 2 ** 20) }, { level: 1 }),
    )
    bytes.writeUInt32LE(100, bytes.lastIndexOf(name) - 46 + 24)
    return bytes
  }

  test("is readable, and holds no purchase data", async () => {
    expect(json()).toMatchObject({
      version: 3,
      products: [{ quantity: 9.5 }],
      sessions: [{ notes: "Größe 😀", usages: [{ amount: 0.5 }] }],
    })
    expect(Buffer.from(backup).toString("latin1")).not.toMatch(
      /the-install-id|the-order|insightsUnlocked/,
    )
  })

  test.each([
    ["compressed", () => zipSync(entries, { level: 9 })],
    [
      "in a folder, with macOS's litter",
      () =>
        zipSync({
          ...renamed((name) => `Mon journal é/${name}`),
          ...renamed((name) => `__MACOSX/x/${name}`),
          ".DS_Store": strToU8("x"),
        }),
    ],
    [
      "with Windows's backslashes",
      () => zipSync(renamed((name) => `diary\\${name.replace("/", "\\")}`)),
    ],
    [
      "re-saved with a byte-order mark, tabs and CRLF",
      () => withText(`\ufeff${JSON.stringify(json(), null, "\t").replaceAll("\n", "\r\n")}`),
    ],
    [
      "re-saved with sorted keys and escapes",
      () => {
        const sorted = JSON.stringify(json(), (_, value) =>
          value?.constructor === Object ? Object.fromEntries(Object.entries(value).sort()) : value,
        )
        return withText(
          sorted.replace(
            /[^ -~]/g,
            (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, "0")}`,
          ),
        )
      },
    ],
  ])("restores the same when %s", async (_, make) => {
    const bytes = make()
    await deleteAllData(diary)
    await restoreBytes(diary, bytes)
    expect(await contents(diary)).toEqual(original)
  })

  test.each([
    ["cut off", () => backup.slice(0, -40), /cut off/],
    ["empty", () => new Uint8Array(), /not a ZIP/],
    ["not a ZIP", () => entries["diary.json"], /not a ZIP/],
    ["some other ZIP", () => zipSync({ "a.txt": strToU8("a") }), /not a diary backup/],
    [
      "numbered with text",
      () => withJson((edited) => Object.assign(edited, { version: "1" })),
      /invalid value at version/,
    ],
    ["another app's diary", () => withText('{"entries":[]}'), /not a diary backup/],
    [
      "two backups",
      () => zipSync({ ...entries, ...renamed((name) => `old/${name}`) }),
      /more than one/,
    ],
    [
      "newer",
      () => withJson((edited) => Object.assign(edited, { version: 99, sessions: 7 })),
      /newer version/,
    ],
    ["damaged in its JSON", () => flipped(entries["diary.json"]), /diary.json .* checksum/],
    ["a ZIP inside a ZIP", () => zipSync({ "diary.zip": backup }), /holds another ZIP/],
    ["in bzip2", () => withMethod(12), /compressed in a way/],
    ["in LZMA", () => withMethod(14), /compressed in a way/],
    [
      "of format 1 without its lists",
      () => withText(JSON.stringify({ ...json(), version: 1, sessions: [null, 7] })),
      /invalid value at sessions\[0\]/,
    ],
    ["not JSON", () => withText("{"), /not valid JSON/],
    [
      "in Latin-1",
      () => zipSync({ "diary.json": Buffer.from(strFromU8(entries["diary.json"]), "latin1") }),
      /UTF-8/,
    ],
    [
      "escaping by an entry",
      () => zipSync({ ...entries, "photos/../../x.jpg": strToU8("x") }),
      /photos\/..\/..\/x.jpg.* outside/,
    ],
    [
      "escaping by a record",
      () => withJson(({ sessions }) => (sessions[0].photos[0].fileName = "../SQLite/diary.db")),
      /diary.db.* outside/,
    ],
    [
      "invalid in a field",
      () => withJson(({ sessions }) => (sessions[0].maps[0].points[0].x = 2)),
      /sessions\[0\].maps\[0\].points\[0\].x/,
    ],
    [
      "too precise",
      () => withJson(({ sessions }) => (sessions[0].usages[0].amount = 0.0004)),
      /usages\[0\].amount/,
    ],
    ["dangling", () => withJson((edited) => (edited.treatments = [])), /refers to a treatment/],
    ["repeating an id", () => withJson(({ sessions }) => sessions.push(sessions[0])), /twice/],
    [
      "out of balance",
      () => withJson(({ products }) => (products[0].quantity = 1)),
      /“Crème” is not the sum/,
    ],
    [
      "past a photo's limit",
      () => zipSync({ ...entries, [photoEntry]: new Uint8Array(50 * 2 ** 20 + 1) }, { level: 0 }),
      /limit of 50 MB/,
    ],
    ["larger than it declares", () => lyingAboutSize("diary.json", 8), /damaged/],
  ])("that is %s names the cause, and changes nothing", async (_, make, message) => {
    const files = photoFiles()
    expect(describeError(await stageBytes(diary, make()).catch((error) => error))).toMatch(message)
    expect([await contents(diary), photoFiles()]).toEqual([original, files])
    expect(cachedFiles().filter((name) => name.includes("restore"))).toEqual([])
  })

  const cut = () => zipSync({ ...entries, [photoEntry]: entries[photoEntry].slice(0, 200) })

  test("never replaces a good photo with one that is cut short", async () => {
    expect(await restoreBytes(diary, cut())).toMatchObject({ damagedPhotos: [] })
    expect(await contents(diary)).toEqual(original)
  })

  test("names the session of a missing or damaged photo, and restores the rest", async () => {
    const named = [{ treatment: "Needling", localDate: original.sessions[0].localDate }]
    const halved = zipSync({ ...entries, [photoEntry]: entries[photoEntry].slice(0, -10) })
    await deleteAllData(diary)
    expect(await restoreBytes(diary, without(photoEntry))).toMatchObject({
      missingPhotos: named,
      damagedPhotos: [],
    })
    for (const bytes of [flipped(entries[photoEntry]), cut(), halved])
      expect(await restoreBytes(diary, bytes)).toMatchObject({
        missingPhotos: [],
        damagedPhotos: named,
      })
    const [lost, kept] = (await contents(diary)).sessions[0].photos
    expect([lost.fileName[0], lost.tag, kept]).toEqual([
      null,
      "before",
      original.sessions[0].photos[1],
    ])
  })

  test("makes a missing thumbnail again", async () => {
    const { fileNames } = await restoreBytes(
      diary,
      without(photoEntry.replace("photos", "thumbnails")),
    )
    expect(await inspectImage(photoBytes(thumbnailName(fileNames[0])))).toMatchObject({
      width: 60,
      height: 80,
    })
  })

  test("is still exported when a photo's file is gone", async () => {
    rmSync(photoPath(photoFiles()[0]))
    expect((await prepareExport(diary, job())).brokenPhotos).toMatchObject([
      { treatment: "Needling" },
    ])
  })

  test("is restored whole while all data is being deleted, with the screen awake", async () => {
    const deleting = deleteAllData(diary)
    const restoring = restoreBytes(diary, backup)
    expect(phone.awakeFor.size).toBe(1)
    await Promise.all([deleting, restoring])
    expect([await contents(diary), phone.awakeFor.size]).toEqual([original, 0])
  })

  test("is refused if all data was deleted after its check", async () => {
    const staged = await stageBytes(diary, backup)
    await deleteAllData(diary)
    await expect(replaceDiary(diary, staged)).rejects.toMatchObject(refusal("backupStale"))
  })

  test("counts the space that iOS would purge", async () => {
    Object.assign(phone, { freeSpace: 2000, purgeableSpace: 2 ** 30 })
    const outcome = await exportBytes(diary).then(
      () => "made",
      ({ problem }) => problem.code,
    )
    expect(outcome).toBe(Platform.OS === "ios" ? "made" : "notEnoughSpace")
  })

  test("is neither exported nor restored without room", async () => {
    phone.freeSpace = 2000
    await expect(exportBytes(diary)).rejects.toMatchObject(refusal("notEnoughSpace"))
    await expect(stageBytes(diary, backup)).rejects.toMatchObject(refusal("notEnoughSpace"))
  })

  test("leaves nothing behind when cancelled, or declined after its check", async () => {
    const files = photoFiles()
    const cancelledAfter = (operation) => {
      phone.operations = []
      return job({
        signal: {
          get aborted() {
            return phone.operations.some((name) => operation.test(name))
          },
        },
      })
    }
    await expect(prepareExport(diary, cancelledAfter(/writeBytes/))).rejects.toBeInstanceOf(
      Cancelled,
    )
    await expect(stageBytes(diary, backup, cancelledAfter(/file write /))).rejects.toBeInstanceOf(
      Cancelled,
    )
    await dropStaged(diary, await stageBytes(diary, backup))
    expect([await contents(diary), photoFiles(), cachedFiles()]).toEqual([original, files, []])
  })

  test("deleting all data removes records, drafts, photos and caches, and keeps the purchase", async () => {
    await keepDraft(diary, newDraft({ photos: [await importedPhoto(diary)] }))
    writeFileSync(photoPath("stray.jpg"), "x")
    await deleteAllData(diary)
    const [sqlite] = phone.connections
    const tables = sqlite
      .prepare("SELECT name FROM sqlite_master WHERE type = 'table'")
      .pluck()
      .all()
    expect(
      tables.filter((name) => sqlite.prepare(`SELECT count(*) FROM ${name}`).pluck().get()),
    ).toHaveLength(0)
    expect([photoFiles(), cachedFiles(), await AsyncStorage.getAllKeys()]).toEqual([
      [],
      [],
      ["entitlement"],
    ])
  })
})
