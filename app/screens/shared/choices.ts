import type { Choice } from "app/components/basics/chips"
import { t } from "app/i18n/i18n"
import { type Treatment, type Unit, UNITS } from "app/rules/records"

export function markedName({ name, archived }: { name: string; archived: boolean }): string {
  return archived ? t("state.archivedName", { name }) : name
}

export function treatmentChoices(treatments: Iterable<Treatment>): Choice<string | null>[] {
  return [...treatments].map((treatment) => ({
    value: treatment.id,
    label: markedName(treatment),
    colour: treatment.colour,
  }))
}

export function unitChoices(): Choice<Unit>[] {
  return UNITS.map((value) => ({ value, label: t(`unit.${value}`) }))
}
