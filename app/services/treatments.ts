import type { Sql } from "app/db/database"
import {
  deleteTreatmentRow,
  insertTreatment,
  isTreatmentUsed,
  listTreatments,
  updateTreatment,
} from "app/db/treatments"
import { newId } from "app/platform/ids"
import {
  checkTreatmentChoice,
  checkTreatmentNameFree,
  toTreatmentSettings,
  type TreatmentFields,
} from "app/rules/calendar/treatment-form"
import { dayOf } from "app/rules/days"
import type { TreatmentChoice } from "app/rules/editor/drafts"
import { refuseIf } from "app/rules/problem"
import type { Treatment } from "app/rules/records"
import { findNamesake } from "app/rules/text"
import { markColours } from "app/theme/tokens"
import type { Diary } from "./diary"

export function blankTreatment(all: Treatment[]): TreatmentFields {
  const palette = Object.values(markColours)
  return {
    name: "",
    category: "other",
    frequencyDays: "",
    anchorDate: dayOf(Date.now()),
    tracked: true,
    reminderOn: false,
    reminderTime: "09:00",
    colour: palette.find((colour) => all.every((other) => other.colour !== colour)) ?? palette[0],
  }
}

async function putTreatment(sql: Sql, id: string, fields: TreatmentFields): Promise<void> {
  const all = await listTreatments(sql)
  const settings = toTreatmentSettings(fields, id, all)
  if (all.some((treatment) => treatment.id === id)) return updateTreatment(sql, id, settings)
  const sortOrder = (all.at(-1)?.sortOrder ?? -1) + 1
  await insertTreatment(sql, { id, ...settings, sortOrder, archived: false, createdAt: Date.now() })
}

export function saveTreatment({ db }: Diary, id: string, fields: TreatmentFields): Promise<void> {
  return db.write((sql) => putTreatment(sql, id, fields))
}

/** The chosen treatment's id. A new name makes one that is not tracked, and has no frequency. */
export async function ensureTreatment(sql: Sql, choice: TreatmentChoice): Promise<string> {
  refuseIf(checkTreatmentChoice(choice))
  if (choice.treatmentId) return choice.treatmentId
  const [all, name, id] = [await listTreatments(sql), choice.treatmentName, newId()]
  const namesake = findNamesake(name, id, all)
  if (!namesake) await putTreatment(sql, id, { ...blankTreatment(all), name, tracked: false })
  return namesake?.id ?? id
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
