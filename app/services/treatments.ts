import type { Sql } from "app/db/database"
import { listDrafts, putDraft } from "app/db/drafts"
import {
  deleteTreatmentRow,
  insertTreatment,
  listTreatments,
  updateTreatment,
} from "app/db/treatments"
import { toTreatmentSettings, type TreatmentFields } from "app/rules/treatment-form"
import type { Diary } from "./diary"

export function saveTreatment({ db }: Diary, id: string, fields: TreatmentFields): Promise<void> {
  return db.write(async (sql) => {
    const settings = toTreatmentSettings(fields)
    const all = await listTreatments(sql)
    if (all.some((treatment) => treatment.id === id)) return updateTreatment(sql, id, settings)
    const sortOrder = (all.at(-1)?.sortOrder ?? -1) + 1
    return insertTreatment(sql, {
      id,
      ...settings,
      sortOrder,
      archived: false,
      createdAt: Date.now(),
    })
  })
}

export function setTreatmentArchived({ db }: Diary, id: string, archived: boolean): Promise<void> {
  return db.write((sql) => updateTreatment(sql, id, { archived }))
}

async function clearFromDrafts(sql: Sql, treatmentId: string): Promise<void> {
  for (const draft of await listDrafts(sql)) {
    if (draft.fields.treatmentId !== treatmentId) continue
    draft.fields.treatmentId = null
    await putDraft(sql, draft)
  }
}

/** A treatment that has sessions is archived instead. */
export function deleteTreatment({ db }: Diary, id: string): Promise<void> {
  return db.write(async (sql) => {
    const treatment = (await listTreatments(sql)).find((candidate) => candidate.id === id)
    if (treatment?.lastSessionDate) return updateTreatment(sql, id, { archived: true })
    await clearFromDrafts(sql, id)
    return deleteTreatmentRow(sql, id)
  })
}

/** Swaps a treatment with its active neighbour. */
export function moveTreatment({ db }: Diary, id: string, step: -1 | 1): Promise<void> {
  return db.write(async (sql) => {
    const all = await listTreatments(sql)
    const active = all.filter((treatment) => !treatment.archived)
    const from = active.findIndex((treatment) => treatment.id === id)
    if (from < 0 || !active[from + step]) return
    active.splice(from + step, 0, ...active.splice(from, 1))
    const ordered = [...active, ...all.filter((treatment) => treatment.archived)]
    for (const [sortOrder, { id: movedId }] of ordered.entries()) {
      await updateTreatment(sql, movedId, { sortOrder })
    }
  })
}
