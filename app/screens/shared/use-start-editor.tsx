import { CommonActions } from "@react-navigation/native"
import { ActionButton } from "app/components/basics/action-button"
import { AppText } from "app/components/basics/app-text"
import { useDialogs } from "app/components/dialogs/dialogs"
import { describeError } from "app/i18n/describe"
import { t } from "app/i18n/i18n"
import type { FollowUpStart } from "app/models/editors/follow-up-editor"
import type { SessionStart } from "app/models/editors/session-editor"
import type { SketchStart } from "app/models/editors/sketch-editor"
import { useReader } from "app/models/hooks/use-query"
import { readNewDraft } from "app/models/queries/editor-context"
import { useAppStore } from "app/models/stores/app-store"
import { useStack } from "app/navigators/routes"
import { type Draft, draftKey } from "app/rules/editor/drafts"
import type { Treatment } from "app/rules/records"
import { discardDraft } from "app/services/drafts"
import { draftSummary } from "./draft-summary"

interface EditorStarters {
  newSession(start?: SessionStart): Promise<void>
  newSketch(start?: SketchStart): Promise<void>
  newFollowUp(start: FollowUpStart): Promise<void>
}

/** There is one draft for a new record of each kind, so starting another asks about it first. */
export function useStartEditor(): EditorStarters {
  const { diary } = useAppStore()
  const navigation = useStack()
  const dialogs = useDialogs()
  const read = useReader()

  const askAboutDraft = (draft: Draft, treatments: Map<string, Treatment>, converts: boolean) => {
    const summary = draftSummary(draft, treatments)
    return dialogs.show<"continue" | "discard">(t("draft.existsTitle"), (close) => (
      <>
        {!!summary && <AppText preset="label">{summary}</AppText>}
        <AppText>{t(converts ? "draft.existsBeforeConvert" : "draft.existsBody")}</AppText>
        <ActionButton
          preset="primary"
          label={t("draft.continue")}
          onPress={() => close("continue")}
        />
        <ActionButton preset="danger" label={t("draft.discard")} onPress={() => close("discard")} />
      </>
    ))
  }

  async function start(key: string, open: () => void, sketchId?: string) {
    try {
      const kept = await read((sql) => readNewDraft(sql, key))
      if (!kept) return open()
      const { draft, treatments } = kept
      const converts = !!sketchId && draft.kind === "session" && draft.sourceSketchId !== sketchId
      const answer = await askAboutDraft(draft, treatments, converts)
      if (answer === "discard") await discardDraft(diary, draft)
      if (answer) open()
    } catch (error) {
      dialogs.toast(describeError(error))
    }
  }

  /** A draft has one editor. Where it lies beneath this screen, the user goes back to it. */
  function returnToEditor(params: SessionStart): boolean {
    const { routes } = navigation.getState()
    const index = routes.findIndex(
      (route) => route.name === "SessionEditor" && !(route.params as SessionStart).id,
    )
    if (index < 0) return false
    navigation.dispatch({ ...CommonActions.setParams(params), source: routes[index].key })
    navigation.pop(routes.length - 1 - index)
    return true
  }

  return {
    newSession: async (params = {}) =>
      returnToEditor(params)
        ? undefined
        : start(
            draftKey({ kind: "session" }),
            () => navigation.navigate("SessionEditor", params),
            params.sketchId,
          ),
    newSketch: (params = {}) =>
      start(draftKey({ kind: "sketch" }), () => navigation.navigate("SketchEditor", params)),
    newFollowUp: (params) =>
      start(draftKey({ kind: "followUp", sessionId: params.sessionId }), () =>
        navigation.navigate("FollowUpEditor", params),
      ),
  }
}
