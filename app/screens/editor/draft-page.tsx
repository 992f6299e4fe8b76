import { usePreventRemove } from "@react-navigation/native"
import { reaction } from "mobx"
import { observer } from "mobx-react-lite"
import { type ReactElement, type ReactNode, useEffect } from "react"
import { View, type ViewStyle } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { useDialogs } from "app/components/dialogs/dialogs"
import { FaultContext, useFaultFinder } from "app/components/forms/faults"
import { Callout } from "app/components/layout/feedback"
import { t } from "app/i18n/i18n"
import { DraftKeeper } from "app/models/editors/draft-keeper"
import { useTask } from "app/models/hooks/use-task"
import { useAppStore } from "app/models/stores/app-store"
import { useStack } from "app/navigators/routes"
import type { Draft } from "app/rules/editor/drafts"
import { StackPage } from "app/screens/shared/pages"
import { space } from "app/theme/tokens"

/** A screen that takes the form's place for a while, such as its map. */
export interface Cover {
  page: ReactElement
  close(): void
}

interface DraftPageProps<Content extends Draft> {
  title: string
  editor: DraftKeeper<Content>
  cover?: Cover | null
  /** Checks what lies outside the form's own fields, and shows what is wrong there. */
  checkRest?(): boolean
  /** Runs once everything is valid. */
  onSave(): Promise<unknown>
  /** A second way to finish, which needs a valid form too. */
  alsoFinish?: { label: string; act(): Promise<void> }
  children: ReactNode
}

/** What the editors with a draft share: keeping it, saving and leaving. */
export const DraftPage = observer(function DraftPage<Content extends Draft>(
  props: DraftPageProps<Content>,
) {
  const { title, editor, cover, checkRest, onSave, alsoFinish, children } = props
  const navigation = useStack()
  const dialogs = useDialogs()
  const task = useTask()
  const { signIn, page, summary, show } = useFaultFinder()
  const { keepError, isNew } = editor
  useDraftLife(editor, task.forget)

  usePreventRemove(!!cover || editor.busy || !!keepError, async ({ data }) => {
    if (cover) return cover.close()
    // A save that is waiting for photos leaves by itself.
    if (task.busy && !editor.ended) return
    await editor.settle()
    const body = !editor.ended && editor.keepError
    const verb = t("action.discard")
    if (!body || (await dialogs.confirm({ title: t("draft.leaveTitle"), body, verb })))
      navigation.dispatch(data.action)
  })

  const submit = (act: () => Promise<unknown>) =>
    task.run(async () => {
      // A follow-up's fields depend on whether its photos arrive.
      if (editor.draft.kind === "followUp") await editor.settle()
      const restIsValid = checkRest?.() ?? true
      // The rules are asked directly: the form's own submit would draw every field twice more.
      if (!restIsValid || Object.values(editor.problemsOf(editor.fields)).some(Boolean))
        await editor.form.trigger().then(show)
      else if (!editor.ended) await act()
    })

  async function discard() {
    const body = t(isNew ? "draft.discardNew" : "draft.discardEdit")
    if (
      await dialogs.confirm({ title: t("draft.discardTitle"), body, verb: t("action.discard") })
    ) {
      await task.run(() => editor.discard().then(() => navigation.goBack()))
    }
  }

  if (cover) return cover.page
  return (
    <StackPage
      ref={page}
      title={title}
      actions={
        editor.isKept && (
          <ActionButton
            preset="danger"
            label={t("action.discard")}
            aria-label={t("draft.discard")}
            onPress={discard}
          />
        )
      }
      footer={
        <>
          <Callout
            text={summary ?? task.error ?? (keepError && t("draft.notKept", { cause: keepError }))}
          />
          {alsoFinish && (
            <ActionButton label={alsoFinish.label} onPress={() => submit(alsoFinish.act)} />
          )}
          <ActionButton
            preset="primary"
            label={t("action.save")}
            busy={task.busy}
            onPress={() => submit(onSave)}
          />
        </>
      }
    >
      <Callout tone="info" text={editor.resumed && !isNew && t("draft.resumed")} />
      <FaultContext value={signIn}>
        <View style={$form}>{children}</View>
      </FaultContext>
    </StackPage>
  )
})

/** Lets go of the draft when the screen goes. */
function useDraftLife<Content extends Draft>(
  editor: DraftKeeper<Content>,
  onChange: () => void,
): void {
  const store = useAppStore()
  const { toast } = useDialogs()
  useEffect(() => {
    const stopTelling = reaction(() => editor.draft, onChange)
    return () => {
      stopTelling()

      void editor.close().then(() => {
        if (editor.ended || !editor.isKept) return
        store.reload()
        if (!editor.keepError) toast(t("draft.kept"))
      })
    }
  }, [editor, store, toast, onChange])
}

const $form: ViewStyle = { gap: space.sm }
