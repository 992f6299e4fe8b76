import { listSessionPage } from "app/db/session-list"
import { formatDay } from "app/i18n/format"
import { readPlaceSummary, readWholeSessionPage } from "app/models/queries/session-lists"
import { followDevice } from "app/models/stores/app-store"
import { placesSearched } from "app/rules/sessions/search"
import { openDiary } from "app/services/diary"
import { setClock } from "test/support/clock"
import { addProduct, addTreatment, faceMap, line, logSession, point } from "test/support/diary"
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
        notes: "Crow’s feet, 1.5 deep",
        touchUpOf: "front",
        maps: [{ baseOutline: "face-left", points: [point({ x: 0.223, y: 0.493 })] }],
      },
      apart: {
        date: "2018-03-20",
        maps: faceMap(
          point({ x: 0.75, y: 0.35, technique: "Cannula" }),
          point({ x: 0.32, y: 0.54 }),
        ),
        notes: "half left over",
        lines: batch("HX-2297"),
      },
    }
    for (const [name, change] of Object.entries(sessions))
      names[(await log({ id: name, ...change })).id] = name
  })
  const named = (sessions) => sessions.map(({ id }) => names[id]).join()
  const found = async (search) => named(await read(listSessionPage, { search }, 9))

  test.each([
    [["left cheek", "Cheek, left", "left ch", "LEFT CHEEKS"], "side,front"],
    [['"left cheek"', "“left cheek”", "'left cheek'", '"left cheek', "left-cheek"], "side,front"],
    [["cheek"], "side,apart,front"],
    [['"left over"', "“half left” cheek"], "apart"],
    [["crows feet", "crow's feet", '"crows feet"', "touchup", "touch up", "1,5"], "side"],
    [["20/3/17", "3/20/17", "20th of March 2017", "Mon, Mar 20 2017", '"20 March 2017"'], "front"],
    [["batch:HX2291", "Batch HX 2291", "batch #hx2291", '"Batch HX-2291 A"'], "front"],
    [['"over left"', "15", '"passes crows"', "20/3/19"], ""],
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

  test("finds a place that only a note names, as a phrase", async () => {
    names[(await log({ date: "2021-01-01", notes: "Sore (left cheek)." })).id] = "note"
    expect([await found("left cheek"), await found("cheek, left")]).toEqual(
      Array(2).fill("note,side,front"),
    )
  })

  test.each(
    "en-US en-GB de-DE fr-FR es-ES pt-BR ru-RU pl-PL cs-CZ fi-FI hu-HU tr-TR el-GR he-IL ar-EG hi-IN vi-VN ja-JP zh-CN ko-KR".split(
      " ",
    ),
  )("in %s, every date that the app prints finds its session", async (languageTag) => {
    phone.locale = { languageTag }
    followDevice()
    names[(await log({ date: "2019-12-11" })).id] = "late"
    const days = { "2020-07-01": "side", "2019-12-11": "late" }
    for (const [day, name] of Object.entries(days)) {
      for (const style of ["day", "fullDay", "dayInYear", "dayInMonth", "month"]) {
        const printed = formatDay(day, style)
        expect([printed, await found(`${printed} · Needling`)]).toEqual([printed, name])
      }
    }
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
