import { listPhotoPage } from "app/db/photos"
import { replaceAllRecords } from "app/db/whole-diary"
import { readComparedPair, readSharedPair } from "app/models/queries/photos"
import { withChoice } from "app/rules/photo-order"
import { openDiary } from "app/services/diary"
import { changeSavedPhoto, keepComparedPair } from "app/services/session-photos"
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

test.each([
  [0, "06-22", ["01-05", "06-22"]],
  [0, "01-06", ["01-06", "01-08"]],
  [1, "06-22", ["01-05", "06-22"]],
  [1, "01-01", ["01-01", "01-08"]],
  [0, "01-08", ["01-05", "01-08"]],
])("place %d of a pair of 5 and 8 January, given %s, makes %j", (slot, day, days) => {
  const photoOf = (id) => ({ id, localDate: `2027-${id}` })
  expect(withChoice(["01-05", "01-08"].map(photoOf), slot, photoOf(day))).toEqual(days.map(photoOf))
})
