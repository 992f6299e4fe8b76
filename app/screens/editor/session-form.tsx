import { observer } from "mobx-react-lite"
import { type ReactElement, useEffect, useState } from "react"
import { View, type ViewStyle } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { useDialogs } from "app/components/dialogs/dialogs"
import { FormInput, FormMoment, FormQuietInput } from "app/components/forms/form-fields"
import { QuietButton, QuietFields } from "app/components/forms/quiet-fields"
import { describeError } from "app/i18n/describe"
import { formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { SessionEditor, type SessionStart } from "app/models/editors/session-editor"
import { useLaterRevisions, useOnce } from "app/models/hooks/use-query"
import { useAppStore } from "app/models/stores/app-store"
import { type StackProps, useStack } from "app/navigators/routes"
import { openQuestions } from "app/rules/shelf/counts"
import { DeleteButton } from "app/screens/shared/delete-button"
import { WaitingPage } from "app/screens/shared/pages"
import { useCountQuestion } from "app/screens/shared/use-count-question"
import { space } from "app/theme/tokens"
import { DraftPage } from "./draft-page"
import { LastTime } from "./last-time"
import { usePhotos } from "./photo-section"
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
  if (!editor.data) return <WaitingPage title={title} loading={editor} />
  return <SessionForm title={title} editor={editor.data} start={route.params} />
}

interface SessionFormProps {
  title: string
  editor: SessionEditor
  start: SessionStart
}

const SessionForm = observer(function SessionForm({ title, editor, start }: SessionFormProps) {
  const navigation = useStack()
  const store = useAppStore()
  const { toast } = useDialogs()
  const askAboutCounts = useCountQuestion()
  const [triedSaving, setTriedSaving] = useState(false)

  const { id, isNew, usage, context, dateOnOffer } = editor
  const { control } = editor.form
  const map = useMapCover(editor, context.products)
  const photos = usePhotos(editor, context.toMatch)
  useLaterRevisions(editor.refresh)

  // "Log again", on a session that was opened from here, comes back as new params.
  const [firstStart] = useState(start)
  useEffect(() => {
    if (start !== firstStart && start.repeatOf)
      editor.repeat(start.repeatOf).catch((error) => toast(describeError(error)))
  }, [editor, start, firstStart, toast])

  function checkRest() {
    if (!usage.isValid) setTriedSaving(true)
    return map.checkPoints() && usage.isValid
  }

  async function save() {
    const answers = await askAboutCounts(openQuestions(usage.settlements))
    if (!answers) return
    usage.answer(answers)
    const names = usage.overdrawn.map(({ name }) => name).join(", ")
    await editor.save()
    store.noteSaved(id)
    if (isNew) navigation.popToTop()
    else navigation.goBack()
    toast(names ? t("session.savedBelowZero", { names }) : t("session.saved"))
  }

  return (
    <DraftPage {...{ title, editor, checkRest }} cover={photos.cover ?? map.cover} onSave={save}>
      <SessionTreatment editor={editor} treatments={context.treatments} />
      <View style={$when}>
        <FormMoment
          compact
          control={control}
          name="date"
          mode="date"
          label={t("session.date")}
          style={$date}
        />
        <FormMoment
          compact
          control={control}
          name="time"
          mode="time"
          label={t("session.time")}
          style={$time}
        />
      </View>
      {dateOnOffer && (
        <ActionButton
          icon="event"
          label={t(`session.dateOf.${dateOnOffer.source}`, { date: formatDay(dateOnOffer.day) })}
          onPress={() => editor.setFields({ date: dateOnOffer.day })}
        />
      )}
      <LastTime editor={editor} repeatOf={editor.resumed ? undefined : firstStart.repeatOf} />
      {map.button}
      {photos.section}
      <FormInput control={control} name="notes" label={t("field.notes")} multiline />
      <UsageSection editor={editor} showProblems={triedSaving} />
      <QuietFields>
        <QuietButton icon="science" label={t("usage.add")} onPress={() => usage.add()} />
        <FormQuietInput
          control={control}
          name="technique"
          icon="tune"
          label={t("field.technique")}
        />
      </QuietFields>
      {!isNew && (
        <DeleteButton kind="session" id={id} remove={(answers) => editor.delete(answers)} />
      )}
    </DraftPage>
  )
})

const $when: ViewStyle = { flexDirection: "row", flexWrap: "wrap", gap: space.xs }
const $date: ViewStyle = { flexGrow: 1, flexBasis: 150 }
const $time: ViewStyle = { flexGrow: 1, flexBasis: 128 }
