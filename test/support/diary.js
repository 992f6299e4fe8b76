import { randomUUID } from "node:crypto"
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs"
import { join, relative } from "node:path"
import { listProducts } from "app/db/products"
import { readSession } from "app/db/sessions"
import { listTreatments } from "app/db/treatments"
import { readAllRecords } from "app/db/whole-diary"
import { discardImage, pickImages } from "app/platform/photo-picker"
import { dayOf } from "app/rules/days"
import { nextDueDate } from "app/rules/due-dates"
import { newFollowUpDraft } from "app/rules/follow-ups"
import { blankSessionDraft, draftOfSession } from "app/rules/session-drafts"
import { draftTools } from "app/services/draft-tools"
import { importPhoto } from "app/services/photo-import"
import { saveSession } from "app/services/sessions"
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
export const PRODUCT = {
  name: "Serum",
  brand: "",
  unit: "ml",
  quantity: "10",
  lowThreshold: "",
  pricePaid: "",
  purchasedQuantity: "",
  currency: "USD",
  purchasedAt: null,
}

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
  source: "typed",
  ...more,
})
export const point = (more) => ({
  id: randomUUID(),
  x: 0.5,
  y: 0.25,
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
  return { ...draft, ...rest, fields: { ...draft.fields, ...Object.fromEntries(fields) } }
}

export const newDraft = (change) => changed(blankSessionDraft(randomUUID(), Date.now()), change)
/** Where a count is in question, this and editSession take from the Shelf. */
export const logSession = (diary, change) => saveSession(diary, newDraft(change), false)
export function followUpDraft(session, fields, photos = []) {
  const draft = newFollowUpDraft(randomUUID(), session, { date: dayOf(Date.now()), spot: null })
  return { ...draft, fields: { ...draft.fields, ...fields }, photos }
}
export const loadSession = (diary, id) => diary.db.read((sql) => readSession(sql, id))

export async function editedDraft(diary, id, change) {
  return changed(draftOfSession(await loadSession(diary, id), draftTools()), change)
}

export async function editSession(diary, id, change) {
  return saveSession(diary, await editedDraft(diary, id, change), false)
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
