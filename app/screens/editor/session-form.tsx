import { type ReactElement, useState } from "react"
import { useForm } from "react-hook-form"
import { View, type ViewStyle } from "react-native"
import { useDialogs } from "app/components/dialogs/dialogs"
import { FormInput, FormMoment, ruleResolver } from "app/components/forms/form-fields"
import { t } from "app/i18n/i18n"
import { useAppStore } from "app/models/stores/app-store"
import { type Catalogue, readCatalogue } from "app/models/queries/catalogue"
import { SessionEditor } from "app/models/editors/session-editor"
import { useOnce, useQuery } from "app/models/hooks/use-query"
import { type StackProps, useStack } from "app/navigators/routes"
import type { SessionFields } from "app/rules/drafts"
import { sessionFieldProblems } from "app/rules/session-drafts"
import { DeleteButton } from "app/screens/shared/delete-button"
import { WaitingPage } from "app/screens/shared/pages"
import { space } from "app/theme/tokens"
import { DraftPage } from "./draft-page"
import { PhotoSection } from "./photo-section"
import { TreatmentField } from "./treatment-field"
import { UsageSection } from "./usage-section"

export function SessionEditorPage({ route }: StackProps<"SessionEditor">): ReactElement {
  const store = useAppStore()
  const title = t(route.params.id ? "session.edit" : "session.new")
  // The chores may still be adding a photo from the camera to this draft.
  const editor = useOnce(() =>
    store.chores().then(() => SessionEditor.open(store.diary, route.params)),
  )
  const catalogue = useQuery(readCatalogue)
  if (!editor.data) return <WaitingPage title={title} loading={editor} />
  if (!catalogue.data) return <WaitingPage title={title} loading={catalogue} />
  return <SessionForm title={title} editor={editor.data} catalogue={catalogue.data} />
}

interface SessionFormProps {
  title: string
  editor: SessionEditor
  catalogue: Catalogue
}

function SessionForm({ title, editor, catalogue }: SessionFormProps): ReactElement {
  const navigation = useStack()
  const store = useAppStore()
  const { toast } = useDialogs()
  const [triedSaving, setTriedSaving] = useState(false)
  const { stored } = editor
  const { products } = catalogue
  const form = useForm<SessionFields>({
    defaultValues: editor.draft.fields,
    mode: "onChange",
    resolver: ruleResolver((fields) => sessionFieldProblems(fields, store.today, stored)),
  })
  const { control } = form

  async function save() {
    setTriedSaving(true)
    const names = editor
      .overdrawn(products)
      .map(({ name }) => name)
      .join(", ")
    await editor.save()
    toast(names ? t("session.savedBelowZero", { names }) : t("session.saved"))
    if (stored) navigation.goBack()
    else navigation.popToTop()
  }

  return (
    <DraftPage {...{ title, editor, stored, form, catalogue }} onSave={save}>
      {(mapButton) => (
        <>
          <TreatmentField required form={form} treatments={catalogue.treatments} />
          <View style={$when}>
            <FormMoment
              control={control}
              name="date"
              mode="date"
              label={t("session.date")}
              style={$date}
            />
            <FormMoment
              control={control}
              name="time"
              mode="time"
              label={t("session.time")}
              style={$time}
            />
          </View>
          {mapButton}
          <PhotoSection editor={editor} />
          <UsageSection editor={editor} products={products} showProblems={triedSaving} />
          <FormInput control={control} name="notes" label={t("field.notes")} multiline />
          {stored && <DeleteButton kind="session" remove={() => editor.delete()} />}
        </>
      )}
    </DraftPage>
  )
}

const $when: ViewStyle = { flexDirection: "row", flexWrap: "wrap", gap: space.xs }
const $date: ViewStyle = { flexGrow: 1, flexBasis: 150 }
const $time: ViewStyle = { flexGrow: 1, flexBasis: 128 }
