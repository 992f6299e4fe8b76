import { printToFileAsync } from "expo-print"
import sharp from "sharp"
import { listPhotoPage } from "app/db/photos"
import { listSessionPage } from "app/db/session-list"
import { replaceAllRecords } from "app/db/whole-diary"
import { readComparedPair, readSharedPair } from "app/models/queries/photos"
import { readPlaceSummary, readWholeSessionPage } from "app/models/queries/session-lists"
import { followDevice } from "app/models/stores/app-store"
import { placesSearched } from "app/rules/search"
import { openDiary } from "app/services/diary"
import { saveFollowUp } from "app/services/follow-ups"
import { Cancelled } from "app/services/job"
import { shareRecord } from "app/services/record/share-record"
import { changeSavedPhoto, keepComparedPair } from "app/services/session-photos"
import { inTurn } from "app/services/turns"
import { sampleRecords } from "test/sample/records"
import { job } from "test/support/backups"
import { setClock } from "test/support/clock"
import {
  addProduct,
  addTreatment,
  cachedFiles,
  faceMap,
  followUpDraft,
  importedPhoto,
  line,
  logSession,
  photoBytes,
  point,
  refusal,
} from "test/support/diary"
import { phone } from "test/support/phone"

const LEFT_CHEEK = { x: 0.68, y: 0.54 }

let diary, treatmentId, productId
beforeEach(async () => {
  setClock("2027-09-10T08:00")
  diary = await openDiary()
  treatmentId = await addTreatment(diary)
  productId = await addProduct(diary, { brand: "Maker" })
})

const read = (query, ...args) => diary.db.read((sql) => query(sql, ...args))
const log = (change) => logSession(diary, { treatmentId, ...change })

describe("search", () => {
  const names = {}
  beforeEach(async () => {
    const batch = (text) => [line(productId, "1", { batch: text })]
    const sessions = {
      front: { date: "2017-03-20", maps: faceMap(point(LEFT_CHEEK)), lines: batch("HX-2291 A") },
      side: {
        date: "2020-07-01",
        technique: "Three passes",
        maps: [{ baseOutline: "face-left", points: [point({ x: 0.223, y: 0.493 })] }],
      },
      apart: {
        date: "2018-03-20",
        maps: faceMap(
          point({ x: 0.75, y: 0.35, technique: "Cannula" }),
          point({ x: 0.32, y: 0.54 }),
        ),
        lines: batch("HX-2297"),
      },
    }
    for (const [name, change] of Object.entries(sessions)) names[(await log(change)).id] = name
  })
  const named = (sessions) => sessions.map(({ id }) => names[id]).join()
  const found = async (search) => named(await read(listSessionPage, { search }, 9))

  test.each([
    [["left cheek", "Cheek, left", "left ch", "LEFT CHEEKS"], "side,front"],
    [["cheek"], "side,apart,front"],
    [["left temple right cheek", "cannula"], "apart"],
    [
      [
        "2017",
        "march 2017",
        "2017-03-20",
        "2017-3",
        "20 March 2017",
        "Mar 20th, 2017",
        "20/3/2017",
        "03/20/2017",
        "20.03.2017",
      ],
      "front",
    ],
    [["march", "20 march"], "apart,front"],
    [
      ["HX2291", "hx-2291,", "Batch HX-2291", "hx 2291", "lot no. HX/2291", "left cheek 2017"],
      "front",
    ],
    [["three passes"], "side"],
    [["april 2017", "2017-03-21", "right temple", "HX2292"], ""],
  ])("%j finds %p", async (searches, result) => {
    for (const search of searches) expect([search, await found(search)]).toEqual([search, result])
  })

  test("knows the locale's months too", async () => {
    phone.locale = { languageTag: "de-DE", decimalSeparator: "," }
    followDevice()
    expect(await found("20. März 2017")).toBe("front")
  })

  test("offers the history of a place that it names, which spans outlines and years", async () => {
    expect(["left cheek 2017", "cheek", "left"].map(placesSearched)).toEqual([
      ["left cheek"],
      ["left cheek", "right cheek"],
      [],
    ])
    expect(named(await read(readWholeSessionPage, { place: "left cheek" }, 9))).toBe("side,front")
    expect((await read(readPlaceSummary, "left cheek")).count).toBe(2)
  })
})

describe("a full record", () => {
  async function pageOf(filter, options) {
    await shareRecord(diary, filter, { withNotes: true, withPhotos: false, ...options }, job())
    return phone.shared.at(-1).bytes.toString()
  }
  const words = (page) =>
    page
      .replace(/<style>.*<\/style>/s, "")
      .replace(/<[^>]+>/g, " ")
      .replace(/\s+/g, " ")

  test("states everything, keeps the user's text as text, and holds notes and photos only when asked", async () => {
    const session = await log({
      date: "2027-03-01",
      time: "19:10",
      technique: "علاج 針",
      notes: "<b>Private</b>",
      maps: faceMap(
        point({
          ...LEFT_CHEEK,
          productId,
          unit: "ml",
          amount: "0.1",
          technique: "Deep",
          note: "Private point",
        }),
      ),
      lines: [line(productId, "0.1", { batch: '"><img src=x>' })],
      photos: [await importedPhoto(diary)],
    })
    await saveFollowUp(diary, followUpDraft(session, { date: "2027-03-04", text: "Private lump" }))

    const page = await pageOf({ place: "left cheek" })
    for (const text of [
      "March 1, 2027 · 19:10 · Needling",
      "علاج 針",
      "Serum Maker &quot;&gt;&lt;img src=x&gt; 0.1 ml",
      "1 Left cheek Serum 0.1 ml Deep",
      "&lt;b&gt;Private&lt;/b&gt;",
      "Day 3 · Mar 4, 2027: Private lump",
      "Left and right are the keeper&#39;s own",
    ])
      expect(words(page)).toContain(text)
    expect(page).not.toMatch(/<img|https?:/)
    expect(phone.shared[0]).toMatchObject({
      mimeType: "application/pdf",
      uri: expect.stringMatching(/Scratch\/record-\w{8}\.pdf$/),
    })

    const other = await pageOf({ id: session.id }, { withNotes: false, withPhotos: true })
    expect([
      other.includes("Private"),
      other.match(/<img src="data:image\/jpeg;base64,/g).length,
    ]).toEqual([false, 1])
  })

  test.each([
    ["US", 612],
    ["DE", 595],
  ])("in %s is %d points wide", async (regionCode, width) => {
    phone.locale.regionCode = regionCode
    await pageOf({ id: (await log()).id })
    expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ width, textZoom: 100 }))
  })

  test("shrinks its photos until the page fits a phone's web view", async () => {
    const noise = { type: "gaussian", mean: 128, sigma: 90 }
    const create = { width: 900, height: 900, channels: 3, background: "#000", noise }
    const bytes = await sharp({ create }).jpeg({ quality: 95 }).toBuffer()
    const photos = []
    while (photos.length < 20) photos.push(await importedPhoto(diary, "before", { bytes }))
    expect(photoBytes(photos[0].fileName).length * 20 * (4 / 3)).toBeGreaterThan(14e6)
    const page = await pageOf({ id: (await log({ photos })).id }, { withPhotos: true })
    expect([page.match(/data:image\/jpeg/g).length, page.length < 12e6]).toEqual([20, true])
  })

  test("can be cancelled while the printer hangs, and its late file is removed", async () => {
    const [controller, printer] = [new AbortController(), printToFileAsync.getMockImplementation()]
    let wake
    printToFileAsync.mockImplementationOnce(async (options) => {
      setTimeout(() => controller.abort())
      await new Promise((resolve) => (wake = resolve))
      return printer(options)
    })
    const sharing = shareRecord(
      diary,
      { id: (await log()).id },
      {},
      job({ signal: controller.signal }),
    )
    await expect(sharing).rejects.toBeInstanceOf(Cancelled)
    await expect(inTurn(async () => "free")).resolves.toBe("free")
    wake()
    await new Promise((resolve) => setTimeout(resolve, 50))
    expect([phone.shared, cachedFiles()]).toEqual([[], []])
  })

  test("past a limit is refused before anything is made, and a year narrows it", async () => {
    await diary.db.write((sql) => replaceAllRecords(sql, sampleRecords({ sessions: 201, seed: 1 })))
    await expect(pageOf({})).rejects.toMatchObject(refusal("recordTooManySessions"))
    await expect(pageOf({ year: "2027" }, { withPhotos: true })).rejects.toMatchObject(
      refusal("recordTooManyPhotos"),
    )
    expect(printToFileAsync).not.toHaveBeenCalled()
    expect(await pageOf({ year: "2027" })).toContain("Only the sessions of 2027")
  })
})

describe("photos", () => {
  const photo = async (tag, localDate, view = null) => ({
    ...(await importedPhoto(diary, tag)),
    localDate,
    view,
    takenAt: 0,
  })
  const days = (photos) =>
    photos.map(({ localDate, view }) => [localDate.slice(5), view].join(" ").trim())

  test.each([
    [
      [
        ["before", "03-01"],
        ["after", "03-15"],
        ["after", "03-04"],
      ],
      ["03-01", "03-15"],
    ],
    [
      [
        ["other", "03-15"],
        ["other", "03-01"],
        ["other", "03-04"],
      ],
      ["03-01", "03-15"],
    ],
    [
      [
        ["after", "03-01"],
        ["before", "03-04"],
      ],
      ["03-01", "03-04"],
    ],
    [
      [
        ["before", "03-01", "Top"],
        ["before", "03-01", "Front"],
        ["after", "03-08", "Front"],
        ["after", "03-09", "Left"],
      ],
      ["03-01 Front", "03-08 Front"],
    ],
  ])("%j has the default pair %j, in Share and Compare alike", async (list, pair) => {
    const photos = []
    for (const [tag, day, view] of list) photos.push(await photo(tag, `2027-${day}`, view))
    const { id } = await log({ date: "2027-03-01", photos })
    expect([days(await read(readSharedPair, id, [])), days(await read(readComparedPair))]).toEqual([
      pair,
      pair,
    ])
  })

  test("a photo with a view is paired with that view's earliest, and Compare keeps a choice while it exists", async () => {
    const [first, second, third] = [
      await photo("before", "2027-01-05", "Left"),
      await photo("before", "2027-07-05", "Left"),
      await photo("after", "2027-07-09", "Top"),
    ]
    await log({ date: "2027-01-05", photos: [first] })
    const { id: sessionId } = await log({ date: "2027-07-05", photos: [second, third] })
    expect(days(await read(readSharedPair, sessionId, [second.id]))).toEqual([
      "01-05 Left",
      "07-05 Left",
    ])
    await keepComparedPair(diary, [third.id, second.id])
    expect(days(await read(readComparedPair))).toEqual(["07-05 Left", "07-09 Top"])
    await changeSavedPhoto(diary, { sessionId, id: third.id }, null)
    expect(days(await read(readComparedPair))).toEqual(["01-05 Left", "07-05 Left"])
  })

  test.each([{}, { view: "Left" }])(
    "pages under %j hold each photo once, by date, either way",
    async (filter) => {
      const records = sampleRecords({ sessions: 70, seed: 4 })
      await diary.db.write((sql) => replaceAllRecords(sql, records))
      async function walk(direction) {
        const seen = []
        for (
          let page;
          (page = await read(listPhotoPage, filter, 7, seen.at(-1), direction)).length;
        )
          seen.push(...page)
        return seen.map(({ id }) => id)
      }
      const expected = records.sessions
        .flatMap(({ photos }) => photos)
        .filter(({ view }) => view === (filter.view ?? view))
        .sort((a, b) => a.localDate.localeCompare(b.localDate))
        .map(({ id }) => id)
      expect([await walk("later"), (await walk("earlier")).reverse()]).toEqual([expected, expected])
    },
  )
})
