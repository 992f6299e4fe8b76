import { listSessionPage } from "app/db/session-list"
import { placeTexts } from "app/i18n/session-words"
import { SessionEditor } from "app/models/editors/session-editor"
import { readPreviousPoints, readUsualMark } from "app/models/queries/editor-context"
import { findArea } from "app/rules/map/areas"
import { openDiary } from "app/services/diary"
import { addProduct, addTreatment, logSession, point, quantities } from "test/support/diary"

let diary, editor

const read = (query, ...args) => diary.db.read((sql) => query(sql, ...args))

beforeEach(async () => {
  diary = await openDiary()
  await addTreatment(diary)
  const productId = await addProduct(diary)
  editor = await SessionEditor.open(diary, {})
  editor.map.toggle("mirror")
  editor.map.shade(["left temple", "left jawline"].map((key) => findArea("face-front", key)))
  editor.map.edit(editor.map.selected.id, { productId, unit: "ml", amount: "0.5" })
})

test("a draft keeps its areas and Mirror, and a repeat takes their amounts again", async () => {
  await editor.close()
  const resumed = await SessionEditor.open(diary, {})
  expect([resumed.map.mirror, resumed.map.now.shape]).toEqual([true, "areas"])
  await (await SessionEditor.open(diary, { repeatOf: (await resumed.save()).id })).save()
  expect(await quantities(diary)).toEqual({ Serum: 6 })
})

test("an area is in the history of each of its places, with its amount as the whole area's", async () => {
  const session = await editor.save()
  for (const filter of [
    { place: "right outer eye" },
    { search: "left jawline" },
    { search: "temples" },
  ])
    expect(await read(listSessionPage, filter, 9)).toMatchObject([
      { markCounts: { points: 0, areas: 4 } },
    ])
  expect(placeTexts(session, "right outer eye", editor.context.products)).toEqual([
    "Serum · 0.5 ml over the whole area (right temple)",
  ])
})

test("the next map opens on Areas, and Previous finds a touch-up's marks on another outline", async () => {
  const { id, treatmentId } = await editor.save()
  await logSession(diary, {
    treatmentId,
    touchUpOf: id,
    maps: [{ baseOutline: "head-top", points: [point()] }],
  })
  const { map, standing } = await SessionEditor.open(diary, {})
  map.startLike(await read(readUsualMark, standing))
  expect(map.now.shape).toBe("areas")
  expect((await read(readPreviousPoints, "head-top", standing)).points).toHaveLength(1)
})
