import type { ReactElement } from "react"
import { Badge, RowCard } from "app/components/layout/surfaces"
import { t } from "app/i18n/i18n"
import { useStack } from "app/navigators/routes"
import { type Draft, draftKey } from "app/rules/drafts"
import type { Treatment } from "app/rules/records"
import { draftSummary } from "./draft-summary"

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
      const params = draft.isNew ? {} : { id: draft.id }
      return (
        <RowCard
          key={draftKey(draft)}
          leading={<Badge icon="edit-note" />}
          title={t("draft.continue")}
          detail={draftSummary(draft, treatments)}
          onPress={() =>
            kind === "session"
              ? navigation.navigate("SessionEditor", params)
              : navigation.navigate("SketchEditor", params)
          }
        />
      )
    })
}
