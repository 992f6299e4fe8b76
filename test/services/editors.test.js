import { selectionAsync } from "expo-haptics"
import fc from "fast-check"
import { listDrafts } from "app/db/drafts"
import { readSketch } from "app/db/sketches"
import { MapEditor } from "app/models/editors/map-editor"
import { SessionEditor } from "app/models/editors/session-editor"
import { SketchEditor } from "app/models/editors/sketch-editor"
import { readPreviousPoints, standingOf } from "app/models/queries/editor-context"
import { openDiary } from "app/services/diary"
import { sweepPhotos } from "app/services/photo-sweep"
import { addPhotos } from "app/services/session-photos"
import { deleteSession } from "app/services/sessions"
import { setClock } from "test/support/clock"
import {
  addProduct,
  addTreatment,
  allRecords,
  editSession,
  faceMap,
  importedPhoto,
  line,
  loadSession,
  logSession,
  newDraft,
  photoFiles,
  pickerAsset,
  pickInto,
  point,
  quantities,
  refusal,
} from "test/support/diary"
import { phone } from "test/support/phone"

let diary, treatmentId, productId
beforeEach(async () => {
  setClock("2027-03-03T08:00")
  diary = await openDiary()
  treatmentId = await addTreatment(diary)
  productId = await addProduct(diary)
})

const drafts = () => diary.db.read(listDrafts)
const write = (editor, notes) => editor.setFields({ notes })
const measured = (more) => point({ productId, unit: "ml", amount: "0.5", ...more })
async function pickOne(editor) {
  phone.pickerAssets.push(await pickerAsset())
  await pickInto(editor)
}

describe("the map editor", () => {
  test("a new point repeats the product and amount before it, never the note, with a tick", () => {
    const map = new MapEditor({ maps: faceMap(measured({ note: "sore" })) }, () => {})
    map.add({ x: 0.1, y: 0.2 })
    expect(map.selected).toMatchObject({ x: 0.1, y: 0.2, productId, amount: "0.5", note: "" })
    expect(selectionAsync).toHaveBeenCalledTimes(1)
  })

  test("the 501st point is refused, and the 500 stay", () => {
    const map = new MapEditor(
      { maps: faceMap(...Array.from({ length: 500 }, () => point())) },
      () => {},
    )
    map.add({ x: 0, y: 0 })
    expect([map.points.length, map.problem.code]).toEqual([500, "tooManyPoints"])
  })

  test("typing in one field undoes as one change", () => {
    const map = new MapEditor({ maps: faceMap(point()) }, () => {})
    for (const amount of ["0", "0.", "0.5"]) map.edit(map.selected.id, { amount })
    map.undo()
    expect([map.selected.amount, map.history.past.length]).toEqual(["", 0])
  })

  test("any run of changes undoes to the start and redoes to the end", () => {
    const acts = {
      add: (map) => map.add({ x: 0.3, y: 0.3 }),
      switch: (map) => map.show(map.now.outline === "face-front" ? "body-back" : "face-front"),
      move: (map, id) => id && map.move(id, { x: 0.9, y: 0.1 }),
      edit: (map, id) => id && map.edit(id, { note: `${map.history.past.length}` }),
      remove: (map, id) => id && map.remove(id),
      undo: (map) => map.undo(),
    }
    const steps = fc.array(fc.tuple(fc.constantFrom(...Object.values(acts)), fc.nat()), {
      maxLength: 30,
    })
    fc.assert(
      fc.property(steps, (run) => {
        const start = faceMap(point())
        let reported = start
        const map = new MapEditor({ maps: start }, ({ maps }) => (reported = maps))
        for (const [act, pick] of run) act(map, map.points[pick % map.points.length]?.id)
        const [end, depth] = [reported, map.history.past.length]
        for (let step = 0; step < depth; step++) map.undo()
        expect(reported).toEqual(start)
        for (let step = 0; step < depth; step++) map.redo()
        expect(reported).toEqual(end)
      }),
      { seed: 8 },
    )
  })

  test("the previous session is the latest earlier one of the treatment with points on the outline", async () => {
    const log = (date, more) =>
      logSession(diary, { treatmentId, date, maps: faceMap(point()), ...more })
    await log("2027-01-01")
    const wanted = await log("2027-02-01")
    await log("2027-02-10", { maps: [{ baseOutline: "face-left", points: [point()] }] })
    await log("2027-02-11", { treatmentId: await addTreatment(diary, { name: "Other" }) })
    const edited = await log("2027-02-20")
    await log("2027-03-01")
    const previous = (draft, stored) =>
      diary.db.read((sql) => readPreviousPoints(sql, "face-front", standingOf(draft, stored)))
    const { draft } = await SessionEditor.open(diary, { id: edited.id })
    expect(await previous(draft, edited)).toMatchObject({
      date: "2027-02-01",
      points: wanted.maps[0].points,
    })
    expect((await previous(newDraft({ treatmentId }), null)).date).toBe("2027-03-01")
    expect(await previous(newDraft({ treatmentId, date: "2026-12-31" }), null)).toBeNull()
  })
})

describe("drafts", () => {
  test("an untouched form leaves none, even after a picker was opened and cancelled", async () => {
    const editor = await SessionEditor.open(diary, {})
    expect(editor.draft.fields.treatmentId).toBe(treatmentId)
    await pickInto(editor, { source: "camera" })
    write(editor, "x")
    await editor.keep()
    write(editor, "")
    await editor.close()
    expect(await drafts()).toEqual([])
  })

  test("a draft survives a kill whole, moves no stock, and ends with its save", async () => {
    const first = await SessionEditor.open(diary, {})
    first.update({ maps: faceMap(measured(), measured({ amount: "0." })) })
    write(first, "half a thought")
    await pickOne(first)
    await first.settle()
    phone.kill()

    diary = await openDiary()
    const second = await SessionEditor.open(diary, {})
    expect(second.draft).toEqual(first.draft)
    expect(await quantities(diary)).toEqual({ Serum: 10 })
    await expect(second.save()).rejects.toMatchObject(refusal("pointInvalid", { number: 2 }))
    second.map.edit(second.map.selected.id, { amount: "0.25" })
    await second.save()
    await second.close()
    expect([await drafts(), await quantities(diary), photoFiles().length]).toEqual([
      [],
      { Serum: 9.25 },
      2,
    ])
  })

  test("saving waits for photos that are still being imported", async () => {
    const editor = await SessionEditor.open(diary, { date: "2027-02-01" })
    await pickOne(editor)
    expect(editor.busy).toBe(true)
    expect((await editor.save()).photos).toMatchObject([{ tag: "before", localDate: "2027-02-01" }])
  })

  test("saving waits for a picker that has closed but not yet answered", async () => {
    const editor = await SessionEditor.open(diary, {})
    phone.pickerAssets.push(await pickerAsset())
    phone.whilePrompting = () => new Promise((answer) => setTimeout(answer, 100))
    void pickInto(editor)
    expect((await editor.save()).photos).toHaveLength(1)
    await editor.close()
    expect(await drafts()).toEqual([])
  })

  test("a photo that fails while a save waits for it keeps the form open", async () => {
    const editor = await SessionEditor.open(diary, {})
    phone.fault = { at: /file write/, message: "No space left on device" }
    await pickOne(editor)
    await expect(editor.save()).rejects.toMatchObject(refusal("photoNotAdded"))
    expect(editor.intake.failure).toMatch(/storage is full/)
    await expect(editor.save()).rejects.toMatchObject(refusal("photoNotAdded"))
    await editor.close()
    phone.fault = null
    expect((await (await SessionEditor.open(diary, {})).save()).photos).toHaveLength(1)
  })

  test("a corrected date takes along the photos that had no date of their own", async () => {
    const exif = { DateTimeOriginal: "2027:02:02 10:00:00" }
    const photos = [await importedPhoto(diary), await importedPhoto(diary, "after", { exif })]
    const { id } = await logSession(diary, { treatmentId, date: "2027-02-02", photos })
    const edited = await editSession(diary, id, { date: "2027-02-04" })
    expect(edited.photos.map(({ localDate }) => localDate)).toEqual(["2027-02-04", "2027-02-02"])
  })

  test("discarding an edit leaves the session as it was, and removes only the new files", async () => {
    const stored = await logSession(diary, {
      treatmentId,
      photos: [await importedPhoto(diary)],
      lines: [line(productId, "2")],
    })
    const files = photoFiles()
    const editor = await SessionEditor.open(diary, { id: stored.id })
    editor.removePhoto(editor.photos[0])
    await pickOne(editor)
    await editor.discard()
    await editor.close()
    expect([await loadSession(diary, stored.id), photoFiles(), await drafts()]).toEqual([
      stored,
      files,
      [],
    ])
  })

  test("an old draft keeps a photo added in the meantime, and still removes the one it removed", async () => {
    const stored = await logSession(diary, { treatmentId, photos: [await importedPhoto(diary)] })
    const editor = await SessionEditor.open(diary, { id: stored.id })
    editor.removePhoto(editor.photos[0])
    setClock("2027-03-17T08:00")
    const late = await importedPhoto(diary, "after")
    await addPhotos(diary, { sessionId: stored.id }, [late])
    expect((await editor.save()).photos).toMatchObject([{ id: late.id, localDate: "2027-03-17" }])
    await editor.close()
    expect(photoFiles()).toHaveLength(2)
  })

  test("a draft that cannot be written says why, and its photos are not swept", async () => {
    const other = await logSession(diary, { treatmentId })
    const editor = await SessionEditor.open(diary, {})
    phone.fault = { at: /update "drafts"/, message: "database or disk is full" }
    await pickOne(editor)
    await editor.settle()
    expect(editor.keepError).toMatch(/storage is full/)
    await deleteSession(diary, other.id)
    expect(photoFiles()).toHaveLength(2)
  })
})

describe("a removed photo", () => {
  test("can come back in its place, also in a draft from an earlier run", async () => {
    const first = await SessionEditor.open(diary, {})
    await pickOne(first)
    await pickOne(first)
    await first.close()
    const editor = await SessionEditor.open(diary, {})
    const { photos } = editor
    editor.removePhoto(photos[0])
    await editor.keep()
    await sweepPhotos(diary)
    editor.bringBackPhoto()
    expect([editor.photos, photoFiles().length]).toEqual([photos, 4])

    editor.removePhoto(photos[0])
    await editor.close()
    expect(photoFiles()).toHaveLength(2)
  })
})

test("a keystroke writes the draft's text, and not its points again", async () => {
  const editor = await SessionEditor.open(diary, {})
  editor.map.add({ x: 0.5, y: 0.5 })
  await editor.keep()
  phone.operations = []
  write(editor, "a")
  await editor.keep()
  expect(phone.operations.filter((name) => name.includes("draftMaps"))).toEqual([])
  expect(await drafts()).toEqual([editor.draft])
})

test("a new session offers the day of its first photo, until it has that date", async () => {
  const editor = await SessionEditor.open(diary, {})
  phone.pickerAssets.push(await pickerAsset({ exif: { DateTimeOriginal: "2026:05:14 10:00:00" } }))
  await pickInto(editor)
  await editor.settle()
  expect(editor.dateOnOffer.day).toBe("2026-05-14")
  editor.setFields({ date: "2026-05-14" })
  expect(editor.dateOnOffer).toBeNull()
})

describe("copies", () => {
  const logFull = async () =>
    logSession(diary, {
      treatmentId,
      date: "2027-01-10",
      notes: "private",
      technique: "Three passes",
      maps: faceMap(measured({ note: "sore", technique: "Deep" })),
      lines: [line(productId, "2", { batch: "L1" })],
      photos: [await importedPhoto(diary)],
    })
  const copiedPoint = () => ({
    x: 0.5,
    y: 0.25,
    productId,
    amount: 500,
    technique: "Deep",
    note: "",
  })

  test("logging again copies positions, products and amounts, and is dated now", async () => {
    const original = await logFull()
    const repeat = await (await SessionEditor.open(diary, { repeatOf: original.id })).save()
    expect(repeat).toMatchObject({
      localDate: "2027-03-03",
      notes: "",
      technique: "Three passes",
      photos: [],
      usages: [{ amount: 2000, batch: "" }],
    })
    expect(repeat.maps[0].points).toMatchObject([copiedPoint()])
    expect(await loadSession(diary, original.id)).toEqual(original)
  })

  test("a sketch from a session has no notes, and moves no stock", async () => {
    const original = await logFull()
    await (await SketchEditor.open(diary, { baseId: original.id })).save()
    expect((await allRecords(diary)).sketches).toMatchObject([
      { treatmentId, notes: "", maps: [{ points: [copiedPoint()] }] },
    ])
    expect(await quantities(diary)).toEqual({ Serum: 8 })
  })

  test("a sketch is converted only when its session is saved, and stays so when that is deleted", async () => {
    const sketching = await SketchEditor.open(diary, { plannedDate: "2027-04-01" })
    sketching.update({ maps: faceMap(measured({ note: "here", technique: "Deep" })) })
    write(sketching, "plan")
    await sketching.save()
    const { id } = sketching.draft
    const sketch = () => diary.db.read((sql) => readSketch(sql, id))

    setClock("2027-04-02T08:00")
    const late = await SessionEditor.open(diary, { sketchId: id })
    expect(late.dateOnOffer).toEqual({ day: "2027-04-01", source: "plan" })
    await late.discard()
    setClock("2027-03-03T08:00")
    expect((await sketch()).status).toBe("proposed")

    const session = await (await SessionEditor.open(diary, { sketchId: id })).save()
    expect(session).toMatchObject({
      localDate: "2027-03-03",
      notes: "plan",
      sourceSketchId: id,
      usages: [{ amount: 500 }],
    })
    expect(session.maps[0].points).toMatchObject([{ ...copiedPoint(), note: "here" }])
    expect(session.maps[0].points[0].id).not.toBe((await sketch()).maps[0].points[0].id)
    expect(await sketch()).toMatchObject({ status: "converted", convertedSessionId: session.id })
    await expect((await SketchEditor.open(diary, { id })).save()).rejects.toMatchObject(
      refusal("sketchConverted"),
    )

    await deleteSession(diary, session.id)
    expect(await sketch()).toMatchObject({ status: "converted", convertedSessionId: null })
    expect((await SketchEditor.open(diary, { baseId: id })).draft.maps[0].points).toHaveLength(1)
  })
})

test.each([
  [{ notes: "😀".repeat(5001) }, "tooLong"],
  [{ maps: faceMap(point({ note: "x".repeat(501) })) }, "pointInvalid"],
  [{ technique: "x".repeat(121) }, "tooLong"],
  [{ maps: faceMap(point({ technique: "x".repeat(121) })) }, "pointInvalid"],
  [{ time: "" }, "timeInvalid"],
  [{ treatmentId: null }, "treatmentMissing"],
])("a session past a limit is refused (%#)", async (change, code) => {
  await logSession(diary, { treatmentId, notes: "😀".repeat(5000) })
  await expect(logSession(diary, { treatmentId, ...change })).rejects.toMatchObject(refusal(code))
})
