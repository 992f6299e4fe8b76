import { randomUUID } from "node:crypto"
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs"
import { join, relative } from "node:path"
import { when } from "mobx"
import { listProducts } from "app/db/products"
import { readSession } from "app/db/sessions"
import { listTreatments } from "app/db/treatments"
import { readAllRecords } from "app/db/whole-diary"
import { diaryIntake } from "app/models/editors/photo-intake"
import { readDeletion } from "app/models/queries/editor-context"
import { finishLastRun } from "app/models/stores/last-run"
import { discardImage, pickImages } from "app/platform/photo-picker"
import { nextDueDate } from "app/rules/calendar/due-dates"
import { dayOf } from "app/rules/days"
import { newFollowUpDraft } from "app/rules/editor/follow-ups"
import { blankSessionDraft, draftOfSession } from "app/rules/editor/session-drafts"
import { keptAsTyped } from "app/rules/editor/usage-edits"
import { answersTo, openQuestions } from "app/rules/shelf/counts"
import { blankProduct } from "app/rules/shelf/product-form"
import { openDiary } from "app/services/diary"
import { draftTools } from "app/services/draft-tools"
import { importPhoto } from "app/services/photo-import"
import { sweepPhotos } from "app/services/photo-sweep"
import { deleteSession, saveSession } from "app/services/sessions"
import { saveProduct } from "app/services/shelf"
import { saveTreatment } from "app/services/treatments"
import { makeImage } from "./images"
import { phone } from "./phone"

export const TREATMENT = {
  name: "Needling",
  category: "microneedling",
  frequencyDays: "28",
  anchorDate: "2027-03-01",
  tracked: true,
  reminderOn: false,
  reminderTime: "09:00",
  colour: "#A54F31",
}
export const PRODUCT = { ...blankProduct("USD"), name: "Serum", quantity: "10" }

export async function addTreatment(diary, fields, id = randomUUID()) {
  await saveTreatment(diary, id, { ...TREATMENT, ...fields })
  return id
}

export async function addProduct(diary, fields, id = randomUUID()) {
  await saveProduct(diary, id, { ...PRODUCT, ...fields })
  return id
}

export const line = (productId, amount, more) => ({
  id: randomUUID(),
  productId,
  amount,
  unit: "ml",
  taken: "",
  batch: "",

  ...more,
})
export const point = (more) => ({
  id: randomUUID(),
  x: 0.5,
  y: 0.25,
  area: null,
  productId: null,
  unit: null,
  amount: "",
  technique: "",
  note: "",
  ...more,
})
export const faceMap = (...points) => [{ baseOutline: "face-front", points }]

function changed(draft, change = {}) {
  const given = Object.entries(change).filter(([, value]) => value !== undefined)
  const fields = given.filter(([name]) => name in draft.fields)
  const rest = Object.fromEntries(given.filter(([name]) => !(name in draft.fields)))
  const next = { ...draft, ...rest, fields: { ...draft.fields, ...Object.fromEntries(fields) } }
  // Lines that a test gives are typed ones.
  return (rest.lines ?? []).reduce(
    (usage, { productId }) => keptAsTyped(usage, productId, "."),
    next,
  )
}

export const newDraft = (change) => changed(blankSessionDraft(randomUUID(), Date.now()), change)
/** Where a count is in question, this and editSession take from the Shelf. */
const TAKE_FROM_SHELF = new Proxy({}, { get: () => false })
export const logSession = (diary, change) =>
  saveSession(diary, newDraft({ countAnswers: TAKE_FROM_SHELF, ...change }))

/** Saves as the form does, with this answer to its question. Gives whether it asked. */
export async function saveAnswering(editor, alreadyCounted = false) {
  const questions = openQuestions(editor.usage.settlements)
  editor.usage.answer(answersTo(questions, alreadyCounted))
  await editor.save()
  return questions.length > 0
}

export async function deleteAnswering(diary, id, alreadyCounted = false) {
  const { questions } = await diary.db.read((sql) => readDeletion(sql, id))
  await deleteSession(diary, id, answersTo(questions, alreadyCounted))
  return questions.length > 0
}
export function followUpDraft(session, fields, photos = []) {
  const draft = newFollowUpDraft(randomUUID(), session, { date: dayOf(Date.now()), spot: null })
  return { ...draft, fields: { ...draft.fields, ...fields }, photos }
}
export const loadSession = (diary, id) => diary.db.read((sql) => readSession(sql, id))

export async function editedDraft(diary, id, change) {
  return changed(draftOfSession(await loadSession(diary, id), draftTools()), change)
}

export async function editSession(diary, id, change) {
  return saveSession(
    diary,
    await editedDraft(diary, id, { countAnswers: TAKE_FROM_SHELF, ...change }),
  )
}

export async function quantities(diary) {
  const products = await diary.db.read(listProducts)
  return Object.fromEntries(products.map(({ name, quantity }) => [name, quantity / 1000]))
}

export async function dueDate(diary) {
  return nextDueDate((await diary.db.read(listTreatments))[0])
}

export function allRecords(diary) {
  return diary.db.read(async (sql) => {
    const records = {}
    for (const [kind, batches] of Object.entries(readAllRecords(sql))) {
      records[kind] = []
      for await (const batch of batches()) records[kind].push(...batch)
    }
    return records
  })
}

export const photoPath = (name = "") => join(phone.root, "documents/photos", name)
export const photoFiles = () => readdirSync(photoPath()).sort()
export const photoBytes = (name) => readFileSync(photoPath(name))

export function cachedFiles() {
  const entries = readdirSync(join(phone.root, "cache"), { recursive: true, withFileTypes: true })
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => relative(phone.root, join(entry.parentPath, entry.name)))
}

/** A copy in the picker's cache, as the system's picker leaves one. */
export async function pickerAsset({ fileName = "IMG.jpg", bytes, exif, ...image } = {}) {
  const folder = join(phone.root, "cache/ImagePicker")
  mkdirSync(folder, { recursive: true })
  const path = join(folder, `${randomUUID()}.${fileName.split(".").at(-1)}`)
  writeFileSync(path, bytes ?? (await makeImage({ width: 60, height: 80, ...image })))
  return { uri: `file://${path}`, fileName, exif }
}

export async function importedPhoto(diary, tag = "before", asset) {
  phone.pickerAssets.push(await pickerAsset(asset))
  const [image] = await pickImages("library", 1)
  const arrival = { id: randomUUID(), image, destination: { tag, view: null } }
  return importPhoto(diary, arrival).finally(() => discardImage(image))
}

export const refusal = (code, values) => ({ problem: { code, ...(values && { values }) } })

/** As the photo buttons do: into an open editor, or into the saved session of this id. */
export function pickInto(owner, { source = "library", tag, sessionId } = {}) {
  const [intake, target] = sessionId
    ? [diaryIntake(owner), { sessionId }]
    : [owner.intake, owner.photoTarget]
  const usual = owner.isNew && owner.draft.kind === "session" ? "before" : "after"
  return intake.pick(source, { ...target, tag: tag ?? usual, tagIsGuess: !tag, view: null })
}

/** Chooses these files, and waits for their import. */
export async function choosePhotos(owner, assets, options) {
  phone.pickerAssets.push(...(await Promise.all(assets.map(pickerAsset))))
  await pickInto(owner, options)
  await when(() => !(owner.intake ?? diaryIntake(owner)).busy)
}

/** A new process, once it has finished what the last one left. */
export async function restart() {
  phone.kill()
  const diary = await openDiary()
  const lost = await finishLastRun(diary)
  await when(() => !diaryIntake(diary).busy)
  await sweepPhotos(diary)
  return Object.assign(diary, { lost })
}
