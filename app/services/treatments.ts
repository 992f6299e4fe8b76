import {
  deleteTreatmentRow,
  insertTreatment,
  isTreatmentUsed,
  listTreatments,
  updateTreatment,
} from "app/db/treatments"
import { refuseIf } from "app/rules/problem"
import {
  checkTreatmentNameFree,
  toTreatmentSettings,
  type TreatmentFields,
} from "app/rules/treatment-form"
import type { Diary } from "./diary"

export function saveTreatment({ db }: Diary, id: string, fields: TreatmentFields): Promise<void> {
  return db.write(async (sql) => {
    const all = await listTreatments(sql)
    const settings = toTreatmentSettings(fields, id, all)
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
  return db.write(async (sql) => {
    const all = await listTreatments(sql)
    const name = all.find((treatment) => treatment.id === id)?.name ?? ""
    if (!archived) refuseIf(checkTreatmentNameFree(name, id, all))
    await updateTreatment(sql, id, { archived })
  })
}

/** A treatment that a session, sketch or draft refers to is archived instead. */
export function deleteTreatment({ db }: Diary, id: string): Promise<void> {
  return db.write(async (sql) =>
    (await isTreatmentUsed(sql, id))
      ? updateTreatment(sql, id, { archived: true })
      : deleteTreatmentRow(sql, id),
  )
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
