import { ActionButton } from "app/components/basics/action-button"
import { AppText } from "app/components/basics/app-text"
import { useDialogs } from "app/components/dialogs/dialogs"
import { readDraft } from "app/db/drafts"
import { listTreatments } from "app/db/treatments"
import { describeError } from "app/i18n/describe"
import { t } from "app/i18n/i18n"
import { useAppStore } from "app/models/stores/app-store"
import type { SessionStart } from "app/models/editors/session-editor"
import type { SketchStart } from "app/models/editors/sketch-editor"
import { useStack } from "app/navigators/routes"
import { byId } from "app/rules/collections"
import { type Draft, draftKey } from "app/rules/drafts"
import { discardDraft } from "app/services/drafts"
import { draftSummary } from "./draft-summary"

interface EditorStarters {
  newSession(start?: SessionStart): Promise<void>
  newSketch(start?: SketchStart): Promise<void>
}

/** There is one draft for a new record of each kind, so starting another asks about it first. */
export function useStartEditor(): EditorStarters {
  const { diary } = useAppStore()
  const navigation = useStack()
  const dialogs = useDialogs()

  const askAboutDraft = async (draft: Draft) => {
    const summary = draftSummary(draft, byId(await diary.db.read(listTreatments)))
    return dialogs.show<"continue" | "discard">(t("draft.existsTitle"), (close) => (
      <>
        {!!summary && <AppText preset="label">{summary}</AppText>}
        <AppText>{t("draft.existsBody")}</AppText>
        <ActionButton
          preset="primary"
          label={t("draft.continue")}
          onPress={() => close("continue")}
        />
        <ActionButton preset="danger" label={t("draft.discard")} onPress={() => close("discard")} />
      </>
    ))
  }

  async function start(kind: Draft["kind"], open: () => void) {
    try {
      const draft = await diary.db.read((sql) => readDraft(sql, draftKey({ kind })))
      const answer = draft && (await askAboutDraft(draft))
      if (draft && answer === "discard") await discardDraft(diary, draft)
      if (!draft || answer) open()
    } catch (error) {
      dialogs.toast(describeError(error))
    }
  }

  return {
    newSession: (params = {}) =>
      start("session", () => navigation.navigate("SessionEditor", params)),
    newSketch: (params = {}) => start("sketch", () => navigation.navigate("SketchEditor", params)),
  }
}
