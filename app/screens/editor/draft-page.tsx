import { usePreventRemove } from "@react-navigation/native"
import { observer } from "mobx-react-lite"
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from "react"
import type { FieldValues, UseFormReturn } from "react-hook-form"
import { ActionButton } from "app/components/basics/action-button"
import { TextGrowth } from "app/components/basics/app-text"
import { useDialogs } from "app/components/dialogs/dialogs"
import { Callout } from "app/components/layout/feedback"
import type { PageHandle } from "app/components/layout/page"
import { deviceLocale } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { useAppStore } from "app/models/stores/app-store"
import type { Catalogue } from "app/models/queries/catalogue"
import type { DraftKeeper } from "app/models/editors/draft-keeper"
import { momentOf } from "app/models/queries/previous-points"
import { useTask } from "app/models/hooks/use-task"
import { useStack } from "app/navigators/routes"
import { findInvalidPoint } from "app/rules/draft-maps"
import type { Draft } from "app/rules/drafts"
import type { Session } from "app/rules/records"
import { StackPage } from "app/screens/shared/pages"
import { MapPage } from "./map-page"
import { MapSummary } from "./map-summary"

interface DraftPageProps<Fields extends FieldValues> {
  title: string
  editor: DraftKeeper<Draft>
  stored: Session | null
  form: UseFormReturn<Fields>
  catalogue: Catalogue
  /** Runs once the fields and points are valid. */
  onSave(): Promise<void>
  /** A second way to finish, which needs a valid form too. */
  alsoFinish?: { label: string; act(): Promise<void> }
  /** The fields, around the button that opens the map. */
  children(mapButton: ReactElement): ReactNode
}

/** What the session and sketch editors share: the draft, the map, saving and leaving. */
export const DraftPage = observer(function DraftPage<Fields extends FieldValues>(
  props: DraftPageProps<Fields>,
) {
  const { title, editor, stored, form, catalogue, onSave, alsoFinish, children } = props
  const navigation = useStack()
  const dialogs = useDialogs()
  const task = useTask()
  const page = useRef<PageHandle>(null)
  const [mapOpen, setMapOpen] = useState(false)
  const { draft, keepError } = editor
  useDraftLife(editor, form)

  usePreventRemove(mapOpen || editor.busy || !!keepError, async ({ data }) => {
    if (mapOpen) return setMapOpen(false)
    // A save that is waiting for photos leaves by itself.
    if (task.busy && !editor.ended) return
    await editor.settle()
    const body = !editor.ended && editor.keepError
    const verb = t("action.discard")
    if (!body || (await dialogs.confirm({ title: t("draft.leaveTitle"), body, verb })))
      navigation.dispatch(data.action)
  })

  async function finishWith(act: () => Promise<void>) {
    const invalid = findInvalidPoint(editor.draft.maps, deviceLocale().decimalMark)
    if (!invalid) return editor.ended ? undefined : act()
    editor.map.showInvalid(invalid.outline, invalid.id)
    setMapOpen(true)
  }
  const submit = (act: () => Promise<void>) =>
    task.run(
      form.handleSubmit(
        () => finishWith(act),
        // The notes field is scrolled to by taking the focus. The others are at the top.
        (errors) => !errors.notes && page.current?.scrollToTop(),
      ),
    )

  async function discard() {
    const body = t(draft.isNew ? "draft.discardNew" : "draft.discardEdit")
    if (
      await dialogs.confirm({ title: t("draft.discardTitle"), body, verb: t("action.discard") })
    ) {
      await task.run(() => editor.discard().then(() => navigation.goBack()))
    }
  }

  if (mapOpen) {
    return (
      // The outline needs the room. The list of points takes any text size.
      <TextGrowth value={1.2}>
        <MapPage
          map={editor.map}
          products={catalogue.products}
          moment={momentOf(draft, stored)}
          onDone={() => setMapOpen(false)}
        />
      </TextGrowth>
    )
  }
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
          <Callout text={task.error ?? (keepError && t("draft.notKept", { cause: keepError }))} />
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
      <Callout tone="info" text={editor.resumed && !draft.isNew && t("draft.resumed")} />
      {children(<MapSummary maps={draft.maps} onPress={() => setMapOpen(true)} />)}
    </StackPage>
  )
})

/** Feeds the form's fields to the draft, and lets go of the draft when the screen goes. */
function useDraftLife<Fields extends FieldValues>(
  editor: DraftKeeper<Draft>,
  form: UseFormReturn<Fields>,
): void {
  const store = useAppStore()
  const { toast } = useDialogs()
  useEffect(() => {
    const stop = form.subscribe({
      formState: { values: true },
      callback: ({ values }) =>
        editor.update({ fields: { ...editor.draft.fields, ...values } } as Partial<Draft>),
    })
    return () => {
      stop()
      void editor.close().then(() => {
        if (editor.ended || !editor.isKept) return
        store.reload()
        if (!editor.keepError) toast(t("draft.kept"))
      })
    }
  }, [editor, form, store, toast])
}
