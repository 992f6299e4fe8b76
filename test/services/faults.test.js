import { cpSync, readFileSync, rmSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { listDrafts } from "app/db/drafts"
import { describeError } from "app/i18n/describe"
import { photoFileNames } from "app/rules/photos/photos"
import { checkIntegrity } from "app/rules/settings/integrity"
import { deleteAllData } from "app/services/delete-all"
import { openDiary } from "app/services/diary"
import { keepDraft } from "app/services/drafts"
import { deleteFollowUp, saveFollowUp } from "app/services/follow-ups"
import { addPhotos, changeSavedPhotos } from "app/services/session-photos"
import { deleteSession, saveSession } from "app/services/sessions"
import { contents, exportBytes, restoreBytes } from "test/support/backups"
import { setClock } from "test/support/clock"
import {
  addProduct,
  addTreatment,
  allRecords,
  cachedFiles,
  editSession,
  faceMap,
  followUpDraft,
  importedPhoto,
  line,
  logSession,
  newDraft,
  photoFiles,
  point,
  refusal,
  restart,
} from "test/support/diary"
import { phone } from "test/support/phone"

const inPhone = (path) => join(phone.root, path)

/** Ids differ from run to run, so they are left out. */
async function fingerprint(diary) {
  const records = { ...(await contents(diary)), drafts: await diary.db.read(listDrafts) }
  const lines = Object.values(records).flatMap((list) =>
    list.map((record) => JSON.stringify(record).replace(/"id":"[^"]+"/g, "")),
  )
  return lines.sort().join("\n")
}

async function expectSound(diary) {
  const records = await allRecords(diary)
  expect(checkIntegrity(records)).toBeUndefined()
  const owners = [...records.sessions, ...(await diary.db.read(listDrafts))]
  expect(photoFiles()).toEqual(
    owners
      .flatMap((owner) => owner.photos)
      .flatMap(photoFileNames)
      .sort(),
  )
  expect(cachedFiles()).toEqual([])
}

const ACTS = {
  save: (diary, { draft }) => saveSession(diary, draft),
  edit: (diary, { session, productId }) =>
    editSession(diary, session.id, { photos: [], maps: [], lines: [line(productId, "3")] }),
  delete: (diary, { session }) => deleteSession(diary, session.id),
  "photo import": async (diary, { session }) =>
    addPhotos(diary, { sessionId: session.id }, [await importedPhoto(diary, "after")]),
  "follow-up": async (diary, { session }) =>
    saveFollowUp(diary, followUpDraft(session, { text: "Bruise" }, [await importedPhoto(diary)])),
  "follow-up's delete": (diary, { session }) => deleteFollowUp(diary, session.id, "first"),
  "photo removal": (diary, { session }) =>
    changeSavedPhotos(diary, [session.photos[0].id], null).then(({ end }) => end()),
  restore: (diary, { backup }) => restoreBytes(diary, backup),
  "delete-all": (diary) => deleteAllData(diary),
}

describe.each(Object.entries(ACTS))("%s", (_, act) => {
  test.each(["an error", "a crash"])(
    "leaves the diary of before or of after, when any one operation meets %s",
    async (kind) => {
      setClock("2027-03-03T08:00")
      let diary = await openDiary()
      const [treatmentId, productId] = [await addTreatment(diary), await addProduct(diary)]
      const filled = async () => ({
        treatmentId,
        maps: faceMap(point()),
        lines: [line(productId, "2")],
        photos: [await importedPhoto(diary)],
      })
      const session = await logSession(diary, await filled())
      await saveFollowUp(diary, { ...followUpDraft(session, { text: "Red" }), id: "first" })
      const backup = await exportBytes(diary)
      await editSession(diary, session.id, { notes: "since the backup" })
      const draft = newDraft(await filled())
      await keepDraft(diary, draft)
      const before = await fingerprint(diary)
      cpSync(inPhone("documents"), inPhone("start"), { recursive: true })

      async function attempt(fault) {
        phone.kill()
        rmSync(inPhone("documents"), { recursive: true })
        cpSync(inPhone("start"), inPhone("documents"), { recursive: true })
        diary = await restart()
        Object.assign(phone, { operations: [], fault, pickerAssets: [] })
        const failed = await act(diary, { draft, session, productId, backup }).then(
          () => false,
          () => true,
        )
        const count = phone.operations.length
        diary = await restart()
        await expectSound(diary)
        return { failed, count, state: await fingerprint(diary) }
      }

      const clean = await attempt(null)
      expect(clean.failed).toBe(false)
      expect(clean.state).not.toBe(before)
      const outcomes = new Set()
      for (let at = 0; at < clean.count; at++) {
        const fault = { at, crash: kind === "a crash" }
        const { failed, state } = await attempt(fault)
        const outcome = { [before]: "before", [clean.state]: "after" }[state] ?? "neither"
        outcomes.add(outcome)
        // What was reported as done must be done.
        expect(`${fault.struck}: ${outcome}`).toMatch(failed ? /: (before|after)$/ : /: after$/)
      }
      expect(outcomes).toContain("before")
    },
    180_000,
  )
})

describe("a database that cannot be opened", () => {
  const DATABASE = "documents/SQLite/diary.db"

  test.each([
    [
      "is corrupt",
      (bytes) => bytes.fill(7, 0, 100),
      { message: expect.stringContaining("not a database") },
    ],
    ["is from a newer version", (bytes) => bytes.writeUInt32BE(99, 60), refusal("newerDatabase")],
  ])("because it %s is left as it is, with every photo", async (_, damage, error) => {
    const diary = await openDiary()
    await logSession(diary, {
      treatmentId: await addTreatment(diary),
      photos: [await importedPhoto(diary)],
    })
    phone.kill()
    const bytes = readFileSync(inPhone(DATABASE))
    damage(bytes)
    writeFileSync(inPhone(DATABASE), bytes)
    await expect(openDiary()).rejects.toMatchObject(error)
    expect([readFileSync(inPhone(DATABASE)).equals(bytes), photoFiles().length]).toEqual([true, 2])
  })

  test("because its migration failed opens on the next try", async () => {
    phone.fault = { at: /COMMIT/ }
    await expect(openDiary()).rejects.toThrow("Injected")
    phone.fault = null
    const diary = await openDiary()
    await expect(logSession(diary, { treatmentId: "unknown" })).rejects.toMatchObject({
      cause: { code: "SQLITE_CONSTRAINT_FOREIGNKEY" },
    })
  })
})

test("a full disk is named, and the next try works on a fresh connection", async () => {
  const diary = await openDiary()
  const change = { treatmentId: await addTreatment(diary), maps: faceMap(point()) }
  const [first] = phone.connections
  phone.fault = { at: /insert into "mapPoints"/, message: "database or disk is full" }
  expect(describeError(await logSession(diary, change).catch((error) => error))).toMatch(
    /storage is full/,
  )
  phone.fault = null
  await logSession(diary, change)
  const [second] = phone.connections
  expect([first.open, second.pragma("foreign_keys", { simple: true })]).toEqual([false, 1])
  expect((await allRecords(diary)).sessions).toHaveLength(1)
})
