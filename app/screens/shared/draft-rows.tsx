import type { ReactElement } from "react"
import { Badge, RowCard } from "app/components/surfaces"
import { dotted, formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { useStack } from "app/navigators/routes"
import { checkDay } from "app/rules/days"
import { type Draft, draftKey } from "app/rules/drafts"
import type { Treatment } from "app/rules/records"

interface DraftRowsProps {
  kind: Draft["kind"]
  drafts: Draft[]
  treatments: Map<string, Treatment>
}

export function DraftRows({ kind, drafts, treatments }: DraftRowsProps): ReactElement[] {
  const navigation = useStack()
  return drafts
    .filter((draft) => draft.kind === kind)
    .map((draft) => {
      const day = draft.kind === "session" ? draft.fields.date : draft.fields.plannedDate
      const params = draft.isNew ? {} : { id: draft.id }
      return (
        <RowCard
          key={draftKey(draft)}
          leading={<Badge icon="edit-note" />}
          title={t("draft.continue")}
          detail={dotted(
            !draft.isNew && t("draft.ofEdit"),
            treatments.get(draft.fields.treatmentId ?? "")?.name,
            day && !checkDay(day) && formatDay(day),
          )}
          onPress={() =>
            kind === "session"
              ? navigation.navigate("SessionEditor", params)
              : navigation.navigate("SketchEditor", params)
          }
        />
      )
    })
}
