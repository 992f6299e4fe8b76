import { observer } from "mobx-react-lite"
import { type ReactElement, useState } from "react"
import { View, type ViewStyle } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { useDialogs } from "app/components/dialogs/dialogs"
import { SwitchRow } from "app/components/forms/fields"
import { FormInput, FormMoment } from "app/components/forms/form-fields"
import { Callout } from "app/components/layout/feedback"
import { formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { SessionEditor } from "app/models/editors/session-editor"
import { useOnce, useQuery, useSeededQuery } from "app/models/hooks/use-query"
import {
  type EditorCatalogue,
  readEarlierSessions,
  readEditorCatalogue,
} from "app/models/queries/editor-context"
import { useAppStore } from "app/models/stores/app-store"
import { type StackProps, useStack } from "app/navigators/routes"
import type { Photo } from "app/rules/records"
import { MatchCamera } from "app/screens/photos/match-camera"
import { DeleteButton } from "app/screens/shared/delete-button"
import { WaitingPage } from "app/screens/shared/pages"
import { useCountQuestion } from "app/screens/shared/use-count-question"
import { space } from "app/theme/tokens"
import { DraftPage } from "./draft-page"
import { PhotoSection } from "./photo-section"
import { SessionTreatment } from "./treatment-field"
import { UsageSection } from "./usage-section"
import { useMapCover } from "./use-map-cover"

export function SessionEditorPage({ route }: StackProps<"SessionEditor">): ReactElement {
  const store = useAppStore()
  const title = t(route.params.id ? "session.edit" : "session.new")
  // A photo from before the app last closed may still be on its way into this draft.
  const editor = useOnce(() =>
    store.tidied().then(() => SessionEditor.open(store.diary, route.params)),
  )
  const catalogue = useQuery(readEditorCatalogue)
  if (!editor.data) return <WaitingPage title={title} loading={editor} />
  if (!catalogue.data) return <WaitingPage title={title} loading={catalogue} />
  return <SessionForm title={title} editor={editor.data} catalogue={catalogue.data} />
}

interface SessionFormProps {
  title: string
  editor: SessionEditor
  catalogue: EditorCatalogue
}

const SessionForm = observer(function SessionForm({ title, editor, catalogue }: SessionFormProps) {
  const navigation = useStack()
  const store = useAppStore()
  const { toast } = useDialogs()
  const withCounts = useCountQuestion()
  const [triedSaving, setTriedSaving] = useState(false)
  const [toMatch, setToMatch] = useState<Photo[] | null>(null)

  const { stored, dateOnOffer } = editor
  const { products } = catalogue
  const { standing, earlierAtFirst } = editor
  const seed = { args: [standing] as [typeof standing], data: earlierAtFirst }
  const { data: earlier = earlierAtFirst } = useSeededQuery(seed, readEarlierSessions, standing)
  const map = useMapCover(editor, products)
  const { form } = editor
  const { control } = form

  function checkRest() {
    const linesAreValid = editor.linesAreValid(products)
    if (!linesAreValid) setTriedSaving(true)
    return map.checkPoints() && linesAreValid
  }

  async function save(alreadyCounted?: boolean) {
    const names = editor
      .overdrawn(catalogue, alreadyCounted)
      .map(({ name }) => name)
      .join(", ")
    const { id } = await editor.save(alreadyCounted)
    store.noteSaved(id)
    if (stored) navigation.goBack()
    else navigation.popToTop()
    toast(names ? t("session.savedBelowZero", { names }) : t("session.saved"))
  }

  function match(photos: Photo[]) {
    const missing = photos.filter(
      ({ view }) =>
        !view || !editor.photos.some((own) => own.view === view && own.tag === editor.intake.tag),
    )
    setToMatch(missing.length ? missing : photos)
  }
  const closeCamera = () => setToMatch(null)
  const camera = toMatch && {
    close: closeCamera,
    page: (
      <MatchCamera
        photos={toMatch}
        intake={editor.intake}
        destination={t("match.goesToEditor")}
        onDone={closeCamera}
      />
    ),
  }

  return (
    <DraftPage
      {...{ title, editor, checkRest }}
      cover={camera ?? map.cover}
      onSave={() => withCounts(save)}
    >
      <SessionTreatment editor={editor} treatments={catalogue.treatments} />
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
      {earlier.full && (
        <SwitchRow
          label={t("session.touchUp")}
          hint={t("session.touchUpOf", { date: formatDay(earlier.full.localDate) })}
          value={!!editor.fields.touchUpOf}
          onChange={(on) => editor.setFields({ touchUpOf: on ? earlier.full!.id : null })}
        />
      )}
      {map.button}
      <PhotoSection editor={editor}>
        {earlier.photos.length > 0 && (
          <ActionButton
            icon="filter-center-focus"
            label={t("match.open")}
            onPress={() => match(earlier.photos)}
          />
        )}
        {dateOnOffer && (
          <Callout tone="info" text={t("session.photoDay", { date: formatDay(dateOnOffer) })}>
            <ActionButton
              label={t("session.usePhotoDay", { date: formatDay(dateOnOffer) })}
              onPress={() => form.setValue("date", dateOnOffer, { shouldValidate: true })}
            />
          </Callout>
        )}
      </PhotoSection>
      <UsageSection editor={editor} catalogue={catalogue} showProblems={triedSaving} />
      <FormInput control={control} name="technique" label={t("field.technique")} />
      <FormInput control={control} name="notes" label={t("field.notes")} multiline />
      {stored && (
        <DeleteButton kind="session" id={editor.id} remove={(answer) => editor.delete(answer)} />
      )}
    </DraftPage>
  )
})

const $when: ViewStyle = { flexDirection: "row", flexWrap: "wrap", gap: space.xs }
const $date: ViewStyle = { flexGrow: 1, flexBasis: 150 }
const $time: ViewStyle = { flexGrow: 1, flexBasis: 128 }
