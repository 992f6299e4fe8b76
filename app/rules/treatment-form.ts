import { parseAmount } from "./amounts"
import { checkClockTime, checkDay } from "./days"
import { LIMITS } from "./limits"
import { accepted, type Checked, type Problem, refuseIf } from "./problem"
import type { Treatment } from "./records"
import { checkName, tidy } from "./text"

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

export function treatmentProblems(
  fields: TreatmentFields,
): Partial<Record<keyof TreatmentFields, Problem>> {
  return {
    name: checkName(fields.name),
    frequencyDays: parseFrequency(fields.frequencyDays).problem,
    anchorDate: checkDay(fields.anchorDate),
    reminderTime: checkClockTime(fields.reminderTime),
  }
}

export function toTreatmentSettings(fields: TreatmentFields): TreatmentSettings {
  Object.values(treatmentProblems(fields)).forEach(refuseIf)
  const { category, anchorDate, tracked, reminderOn, reminderTime, colour } = fields
  return {
    name: tidy(fields.name),
    frequencyDays: accepted(parseFrequency(fields.frequencyDays)),
    ...{ category, anchorDate, tracked, reminderOn, reminderTime, colour },
  }
}
