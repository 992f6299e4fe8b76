import type { Choice } from "app/components/basics/chips"
import type { MenuChoice } from "app/components/dialogs/choice-list"
import { dotted, formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import {
  PHOTO_TAGS,
  type PhotoTag,
  type Session,
  type Treatment,
  type Unit,
  UNITS,
} from "app/rules/records"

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

export function treatmentFilterChoices(treatments: Iterable<Treatment>): Choice<string | null>[] {
  return [{ value: null, label: t("session.allTreatments") }, ...treatmentChoices(treatments)]
}

export function tagChoices(): Choice<PhotoTag>[] {
  return PHOTO_TAGS.map((value) => ({ value, label: t(`photo.${value}`) }))
}

export function unitChoices(): Choice<Unit>[] {
  return UNITS.map((value) => ({ value, label: t(`unit.${value}`) }))
}

export function sessionChoices(
  sessions: Pick<Session, "id" | "treatmentId" | "localDate" | "touchUpOf">[],
  treatments: Map<string, Treatment>,
): MenuChoice<string>[] {
  return sessions.map(({ id, treatmentId, localDate, touchUpOf }) => ({
    value: id,
    label: treatments.get(treatmentId)?.name ?? "",
    detail: dotted(formatDay(localDate), touchUpOf && t("session.touchUp")),
  }))
}
