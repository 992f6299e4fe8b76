import { listPhotoPage } from "app/db/photos"
import { replaceAllRecords } from "app/db/whole-diary"
import { dotted } from "app/i18n/format"
import { readComparedPairs, readPairs, readPhotosToMatch } from "app/models/queries/photos"
import { inPhotoOrder } from "app/rules/photos/photo-order"
import { openDiary } from "app/services/diary"
import { changeSavedPhotos, keepComparedPair } from "app/services/session-photos"
import { sampleRecords } from "test/sample/records"
import { setClock } from "test/support/clock"
import { addTreatment, importedPhoto, logSession } from "test/support/diary"

let diary, treatmentId
beforeEach(async () => {
  setClock("2027-09-10T08:00")
  diary = await openDiary()
  treatmentId = await addTreatment(diary)
})

const read = (query, ...args) => diary.db.read((sql) => query(sql, ...args))
const log = (change) => logSession(diary, { treatmentId, ...change })

describe("photos", () => {
  const photo = async (tag, localDate, view = null) => ({
    ...(await importedPhoto(diary, tag)),
    localDate,
    view,
    takenAt: 0,
    ownDate: true,
  })
  const named = (pair) =>
    pair.map((one) => one && dotted(one.localDate.slice(5), one.tag, one.view))
  const start = async (origin) => named((await read(readPairs, origin)).start)

  async function logPhotos(list, more) {
    const photos = []
    for (const [tag, day, view] of list.map((text) => text.split(" ")))
      photos.push(await photo(tag, `2027-${day}`, view))
    return log({ date: photos.map(({ localDate }) => localDate).sort()[0], photos, ...more })
  }

  test.each([
    [
      ["before 03-01", "after 03-15", "after 03-04"],
      ["03-01 · before", "03-15 · after"],
    ],
    [
      ["after 03-01", "before 03-01"],
      ["03-01 · before", "03-01 · after"],
    ],
    [
      ["other 03-15", "other 03-01", "other 03-04"],
      ["03-01 · other", "03-15 · other"],
    ],
    [
      ["before 03-01 Top", "before 03-01 Front", "after 03-08 Front", "after 03-09 Left"],
      ["03-01 · before · Front", "03-08 · after · Front"],
    ],
    [
      ["before 03-01", "before 03-01"],
      ["03-01 · before", null],
    ],
    [["after 03-01"], [null, "03-01 · after"]],
  ])(
    "%j starts as %j, in Share and Compare alike, whatever other treatments hold",
    async (list, pair) => {
      await logPhotos(["before 01-01", "after 01-02"], {
        treatmentId: await addTreatment(diary, { name: "Peel" }),
      })
      const { id: sessionId } = await logPhotos(list)
      expect([await start({ sessionId }), await start({})]).toEqual([pair, pair])
    },
  )

  test("two Befores in each of seven sessions give the first session's and the last's", async () => {
    let sessionId
    for (const month of "1234576")
      sessionId = (await logPhotos(Array(2).fill(`before 0${month}-01`))).id
    expect(await start({ sessionId })).toEqual(["01-01 · before", "07-01 · before"])
  })

  test("an opened photo sets the view and takes its own place, and Compare keeps a choice while it exists", async () => {
    await logPhotos(["before 01-05 Left"])
    const { id: sessionId, photos } = await logPhotos([
      "before 07-05 Left",
      "after 07-07 Left",
      "after 07-09 Left",
      "after 07-09 Top",
    ])
    const photoId = photos[1].id
    expect(await start({ sessionId, photoId })).toEqual([
      "07-05 · before · Left",
      "07-07 · after · Left",
    ])
    expect(await start({ sessionId, photoId, grid: {} })).toEqual([
      "01-05 · before · Left",
      "07-07 · after · Left",
    ])

    const compared = async () => named((await read(readComparedPairs)).start)
    await keepComparedPair(diary, [photos[3].id, photoId])
    expect(await compared()).toEqual(["07-09 · after · Top", "07-07 · after · Left"])
    await changeSavedPhotos(diary, [photos[3].id], null)
    expect(await compared()).toEqual(["01-05 · before · Left", "07-09 · after · Left"])
  })

  test("Match offers each view's latest photo, past a touch-up", async () => {
    const { id } = await logPhotos(["before 03-01 Front", "before 03-01 Left"])
    await logPhotos(["before 03-15 Left"], { touchUpOf: id })
    expect(named(await read(readPhotosToMatch, treatmentId, "2027-04-01"))).toEqual([
      "03-01 · before · Front",
      "03-15 · before · Left",
    ])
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
      const expected = inPhotoOrder(records.sessions.flatMap(({ photos }) => photos))
        .filter(({ view }) => view === (filter.view ?? view))

        .map(({ id }) => id)
      expect([await walk("later"), (await walk("earlier")).reverse()]).toEqual([expected, expected])
    },
  )
})
