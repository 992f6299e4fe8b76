import type { Choice } from "app/components/chips"
import { t } from "app/i18n/i18n"
import { type Treatment, type Unit, UNITS } from "app/rules/records"

export function treatmentChoices(treatments: Iterable<Treatment>): Choice<string | null>[] {
  return [...treatments].map(({ id, name, colour }) => ({ value: id, label: name, colour }))
}

export function unitChoices(): Choice<Unit>[] {
  return UNITS.map((value) => ({ value, label: t(`unit.${value}`) }))
}
