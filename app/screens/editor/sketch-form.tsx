import { type ReactElement, useEffect, useState } from "react"
import { useWatch } from "react-hook-form"
import { FieldFrame } from "app/components/forms/fields"
import { FormInput, FormMoment } from "app/components/forms/form-fields"
import { t } from "app/i18n/i18n"
import { SketchEditor } from "app/models/editors/sketch-editor"
import { useOnce, useQuery } from "app/models/hooks/use-query"
import { type Catalogue, readCatalogue } from "app/models/queries/catalogue"
import { useAppStore } from "app/models/stores/app-store"
import { type StackProps, useStack } from "app/navigators/routes"
import { newId } from "app/platform/ids"
import { DeleteButton } from "app/screens/shared/delete-button"
import { WaitingPage } from "app/screens/shared/pages"
import { TreatmentChips } from "app/screens/shared/treatment-chips"
import { useStartEditor } from "app/screens/shared/use-start-editor"
import { DraftPage } from "./draft-page"
import { useMapCover } from "./use-map-cover"

export function SketchEditorPage({ route }: StackProps<"SketchEditor">): ReactElement {
  const { diary } = useAppStore()
  const title = t(route.params.id ? "sketch.edit" : "sketch.add")
  const editor = useOnce(() => SketchEditor.open(diary, route.params))
  const catalogue = useQuery(readCatalogue)
  if (!editor.data) return <WaitingPage title={title} loading={editor} />
  if (!catalogue.data) return <WaitingPage title={title} loading={catalogue} />
  return <SketchForm title={title} editor={editor.data} catalogue={catalogue.data} />
}

interface SketchFormProps {
  title: string
  editor: SketchEditor
  catalogue: Catalogue
}

function SketchForm({ title, editor, catalogue }: SketchFormProps): ReactElement {
  const navigation = useStack()
  const { newSession } = useStartEditor()
  const { id, isNew, form } = editor
  const { control } = form
  const treatmentId = useWatch({ control, name: "treatmentId" })
  const setTreatment = (chosenId: string | null) => editor.setFields({ treatmentId: chosenId })
  // One that is added from here is chosen, once it comes back saved.
  const [addedId, setAddedId] = useState("")
  const isAdded = catalogue.treatments.has(addedId)
  useEffect(() => {
    if (isAdded) editor.setFields({ treatmentId: addedId })
  }, [editor, isAdded, addedId])
  const map = useMapCover(editor, catalogue.products)

  function addTreatment(freshId: string) {
    setAddedId(freshId)
    navigation.navigate("TreatmentEditor", { id: freshId })
  }

  async function save() {
    await editor.save()
    navigation.popTo("Tabs", { screen: "Sketches" })
  }
  const convert = () => save().then(() => newSession({ sketchId: id }))

  return (
    <DraftPage
      {...{ title, editor }}
      cover={map.cover}
      checkRest={map.checkPoints}
      onSave={save}
      alsoFinish={{ label: t("sketch.convert"), act: convert }}
    >
      <FieldFrame label={t("field.treatment")}>
        <TreatmentChips
          optional
          treatments={catalogue.treatments}
          value={treatmentId}
          onChange={setTreatment}
          onAdd={() => addTreatment(newId())}
        />
      </FieldFrame>
      <FormMoment
        optional
        control={control}
        name="plannedDate"
        mode="date"
        label={t("sketch.plannedDate")}
      />
      {map.button}
      <FormInput control={control} name="notes" label={t("field.notes")} multiline />
      {!isNew && <DeleteButton kind="sketch" id={editor.id} remove={() => editor.delete()} />}
    </DraftPage>
  )
}
