import { printToFileAsync } from "expo-print"
import sharp from "sharp"
import { replaceAllRecords } from "app/db/whole-diary"
import { openDiary } from "app/services/diary"
import { saveFollowUp } from "app/services/follow-ups"
import { Cancelled } from "app/services/job"
import { shareRecord } from "app/services/record/share-record"
import { inTurn } from "app/services/turns"
import { sampleRecords } from "test/sample/records"
import { job } from "test/support/backups"
import { setClock } from "test/support/clock"
import {
  addProduct,
  addTreatment,
  cachedFiles,
  editSession,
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

const log = (change) => logSession(diary, { treatmentId, ...change })

describe("a full record", () => {
  async function pageOf(filter, options) {
    await shareRecord(diary, filter, { withNotes: true, withPhotos: false, ...options }, job())
    return phone.shared.at(-1).bytes.toString()
  }
  const words = (page) =>
    page
      .replace(/<style>.*<\/style>/s, "")
      .replace(/<\/?span[^>]*>/g, "")
      .replace(/<[^>]+>/g, " ")
      .replace(/\s+/g, " ")

  test("draws a follow-up's spot, also where the session has no map, but not with notes off", async () => {
    const spot = { outline: "body-back", x: 0.45, y: 0.6 }
    await saveFollowUp(diary, followUpDraft(await log(), { text: "Lump", spot }))
    expect(await pageOf({})).toMatch(
      /id="body-back".*Own left.*Own right.*cx="270" cy="480".*Lump/s,
    )
    expect(await pageOf({}, { withNotes: false })).not.toContain("body-back")
  })

  test("gives each technique's grey a key", async () => {
    const areas = { forehead: "Light", chin: "Deep", nose: "Deep" }
    await log({
      maps: faceMap(
        ...Object.entries(areas).map(([area, technique]) => point({ area, technique })),
      ),
    })
    const page = await pageOf({})
    const key = Object.fromEntries(
      [...page.matchAll(/opacity="([\d.]+)"\/><\/svg>(.*?)<\/p>/g)].map(([, grey, text]) => [
        grey,
        words(text).trim(),
      ]),
    )
    const greys = [...page.matchAll(/<path d="[^"]+" opacity="([\d.]+)"/g)].map(([, grey]) => grey)
    expect(greys.map((grey) => key[grey])).toEqual(Object.values(areas))
  })

  test("leaves the cache when an edit removes a photo", async () => {
    const { id, photos } = await log({ photos: [await importedPhoto(diary)] })
    await pageOf({}, { withPhotos: true })
    expect(cachedFiles()).toHaveLength(1)
    await editSession(diary, id, { photoEdits: { [photos[0].id]: null } })
    expect(cachedFiles()).toEqual([])
  })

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
      "Mar 4, 2027 · Day 3: Private lump",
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

  test("names its filter, counts what it leaves out, and says what is switched off", async () => {
    await log({ notes: "Secret" })
    await log()
    await log({ treatmentId: await addTreatment(diary, { name: "Peel" }) })
    expect(words(await pageOf({ treatmentId }))).toContain(
      "Only the sessions of Needling. The diary has 1 other session, which is left out. Photos are left out.",
    )
    expect(words(await pageOf({}, { withPhotos: true }))).toMatch(
      /no other sessions\. The diary&#39;s keeper/,
    )
    expect(words(await pageOf({ search: "secret" }))).toContain("match “secret”")
    const withoutNotes = await pageOf({ search: "secret" }, { withNotes: false })
    expect(withoutNotes).not.toMatch(/secret/i)
    expect(words(withoutNotes)).toContain(
      "match a search. The diary has 2 other sessions, which are left out. Notes and follow-ups are left out.",
    )
  })

  test("of one session holds its touch-up, from either, and opens with its follow-ups in date order", async () => {
    const full = await log({ date: "2027-03-01" })
    const touchUp = await log({ date: "2027-03-15", touchUpOf: full.id })
    await log({ date: "2027-06-01" })
    for (const [date, text] of [
      ["2027-03-20", "Lump"],
      ["2027-03-02", "Red"],
    ])
      await saveFollowUp(diary, followUpDraft(full, { date, text }))
    const page = await pageOf({ storyOf: full.id })
    expect(await pageOf({ storyOf: touchUp.id })).toBe(page)
    expect(words(page.split('<table class="session">')[0])).toMatch(
      /1 other session.*Mar 1, 2027 Needling .*Day 1: Red .*Mar 15, 2027 Needling · Touch-up .*Mar 20, 2027 Follow-up of Needling, Mar 1, 2027 Day 19: Lump/,
    )
    expect(page.match(/(?<=<h2>\w+, )\w+ \d+/g)).toEqual(["March 1", "March 15"])
  })

  test("of a place lists sessions with no map, and the session's products where its points name none", async () => {
    const lines = (batch) => [line(productId, "1", { batch })]
    await log({
      date: "2027-01-01",
      lines: lines("HERE"),
      maps: faceMap(point(), point(LEFT_CHEEK)),
    })
    await log({ date: "2027-02-01", lines: lines("UNKNOWN") })
    await log({ date: "2027-03-01", lines: lines("ELSEWHERE"), maps: faceMap(point()) })
    const page = await pageOf({ place: "left cheek" })
    for (const text of [
      "1 point In the whole session: Serum · 1 ml · Batch HERE",
      "Feb 1, 2027 Needling Place not recorded Serum · 1 ml · Batch UNKNOWN",
      "1 session has no map",
      "1 other session",
      "Own right Face front Own left",
    ])
      expect(words(page)).toContain(text)
    expect(page).not.toContain("ELSEWHERE")
    expect(page.match(/<tbody class="here">.*/g).map(words)).toEqual([" 2 Left cheek "])
  })

  test("keeps a right-to-left name apart from its amount, and a batch number on one line", async () => {
    const hebrew = await addProduct(diary, { name: "מילוי" })
    await log({ lines: [line(hebrew, "0.5", { batch: "HX-2291" })] })
    expect(await pageOf({})).toContain(
      '\u2068מילוי\u2069 · 0.5 ml · Batch <span class="whole">HX-2291</span>',
    )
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
