import { parseAmount } from "app/rules/amounts"
import { checkClockTime, checkDay } from "app/rules/days"
import type { TreatmentChoice } from "app/rules/editor/drafts"
import { LIMITS } from "app/rules/limits"
import {
  accepted,
  type Checked,
  type FieldProblems,
  type Problem,
  refuseIf,
} from "app/rules/problem"
import type { Treatment } from "app/rules/records"
import { checkName, findNamesake, nameKey, tidy } from "app/rules/text"

export type TreatmentSettings = Omit<Treatment, "id" | "sortOrder" | "archived" | "createdAt">

export interface TreatmentFields extends Omit<TreatmentSettings, "frequencyDays"> {
  frequencyDays: string
}

export function parseFrequency(typed: string): Checked<number> {
  const days = (parseAmount(typed, ".").value ?? 0) / 1000
  const whole = Number.isInteger(days) && !/[.,]\d{3}/.test(typed)
  return whole && days >= 1 && days <= LIMITS.frequencyDays
    ? { value: days }
    : { problem: { code: "frequencyRange", values: { limit: LIMITS.frequencyDays } } }
}

function frequencyOf({ tracked, frequencyDays }: TreatmentFields): Checked<number | null> {
  return tracked || frequencyDays.trim() ? parseFrequency(frequencyDays) : { value: null }
}

export function checkTreatmentNameFree(
  name: string,
  ownId: string,
  all: Treatment[],
): Problem | undefined {
  const rival = findNamesake(name, ownId, all)
  return rival && { code: "treatmentNameTaken", values: { name: rival.name } }
}

/** A name that is stored already stays valid, even beside its double. */
export function treatmentProblems(
  fields: TreatmentFields,
  id: string,
  all: Treatment[],
): FieldProblems<TreatmentFields> {
  const stored = all.find((treatment) => treatment.id === id)
  const keepsName = stored && (stored.archived || nameKey(stored.name) === nameKey(fields.name))
  return {
    name:
      checkName(fields.name) ??
      (keepsName ? undefined : checkTreatmentNameFree(fields.name, id, all)),
    frequencyDays: frequencyOf(fields).problem,
    anchorDate: checkDay(fields.anchorDate),
    reminderTime: checkClockTime(fields.reminderTime),
  }
}

export function toTreatmentSettings(
  fields: TreatmentFields,
  id: string,
  all: Treatment[],
): TreatmentSettings {
  Object.values(treatmentProblems(fields, id, all)).forEach(refuseIf)
  const { category, anchorDate, tracked, reminderTime, colour } = fields
  return {
    name: tidy(fields.name),
    frequencyDays: accepted(frequencyOf(fields)),
    reminderOn: tracked && fields.reminderOn,
    ...{ category, anchorDate, tracked, reminderTime, colour },
  }
}

export function checkTreatmentChoice({
  treatmentId,
  treatmentName,
}: TreatmentChoice): Problem | undefined {
  if (treatmentId) return undefined
  return tidy(treatmentName) ? checkName(treatmentName) : { code: "treatmentMissing" }
}
