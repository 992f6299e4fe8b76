import type { ReactElement } from "react"
import { Badge, RowCard } from "app/components/layout/surfaces"
import { t } from "app/i18n/i18n"
import { useStack } from "app/navigators/routes"
import { type Draft, draftKey } from "app/rules/editor/drafts"
import type { Treatment } from "app/rules/records"
import { draftSummary } from "./draft-summary"

interface DraftRowsProps {
  drafts: Draft[]
  treatments: Map<string, Treatment>
}

export function DraftRows({ drafts, treatments }: DraftRowsProps): ReactElement[] {
  const navigation = useStack()
  function resume(draft: Draft) {
    const params = draft.isNew ? {} : { id: draft.id }
    if (draft.kind === "followUp")
      navigation.navigate("FollowUpEditor", { ...params, sessionId: draft.sessionId })
    else navigation.navigate(draft.kind === "session" ? "SessionEditor" : "SketchEditor", params)
  }
  return drafts.map((draft) => (
    <RowCard
      key={draftKey(draft)}
      leading={<Badge icon="edit-note" />}
      title={t("draft.continue")}
      detail={draftSummary(draft, treatments)}
      onPress={() => resume(draft)}
    />
  ))
}

export const isSketchDraft = (draft: Draft): boolean => draft.kind === "sketch"
