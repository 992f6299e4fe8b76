import type { ReactElement } from "react"
import { useWatch } from "react-hook-form"
import { AppText } from "app/components/basics/app-text"
import type { MenuChoice } from "app/components/dialogs/choice-list"
import { useDialogs } from "app/components/dialogs/dialogs"
import { SelectField } from "app/components/forms/fields"
import { FormInput, FormMoment } from "app/components/forms/form-fields"
import { dotted, formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { pointLine } from "app/i18n/map-words"
import { dayName } from "app/i18n/photo-words"
import { FollowUpEditor } from "app/models/editors/follow-up-editor"
import { useOnce, useQuery } from "app/models/hooks/use-query"
import { type Catalogue, readCatalogue } from "app/models/queries/catalogue"
import { useAppStore } from "app/models/stores/app-store"
import { type StackProps, useStack } from "app/navigators/routes"
import { checkDay, daysBetween } from "app/rules/days"
import { DeleteButton } from "app/screens/shared/delete-button"
import { WaitingPage } from "app/screens/shared/pages"
import { DraftPage } from "./draft-page"
import { PhotoSection } from "./photo-section"

export function FollowUpEditorPage({ route }: StackProps<"FollowUpEditor">): ReactElement {
  const store = useAppStore()
  const title = t(route.params.id ? "followUp.edit" : "followUp.add")
  const editor = useOnce(() =>
    store.tidied().then(() => FollowUpEditor.open(store.diary, route.params)),
  )
  const catalogue = useQuery(readCatalogue)
  if (!editor.data) return <WaitingPage title={title} loading={editor} />
  if (!catalogue.data) return <WaitingPage title={title} loading={catalogue} />
  return <FollowUpForm title={title} editor={editor.data} {...catalogue.data} />
}

type FollowUpFormProps = Catalogue & { title: string; editor: FollowUpEditor }

function FollowUpForm({ title, editor, treatments, products }: FollowUpFormProps): ReactElement {
  const navigation = useStack()
  const dialogs = useDialogs()
  const { session, isNew, form } = editor
  const { control } = form
  const [date, pointId] = useWatch({ control, name: ["date", "pointId"] })

  const subjects: MenuChoice<string | null>[] = [
    { value: null, label: t("followUp.wholeSession") },
    ...session.maps.flatMap(({ baseOutline, points }) =>
      points.map((point, index) => ({
        value: point.id,
        label: dotted(index + 1, pointLine(baseOutline, point, products)),
      })),
    ),
  ]
  async function chooseSubject() {
    const chosen = await dialogs.choose(t("followUp.about"), subjects, pointId)
    if (chosen !== undefined) form.setValue("pointId", chosen)
  }

  return (
    <DraftPage {...{ title, editor }} onSave={() => editor.save().then(() => navigation.goBack())}>
      <AppText preset="quiet">
        {dotted(treatments.get(session.treatmentId)?.name, formatDay(session.localDate))}
      </AppText>
      <FormInput
        multiline
        autoFocus={isNew}
        control={control}
        name="text"
        label={t("followUp.title")}
      />
      <FormMoment
        control={control}
        name="date"
        mode="date"
        label={t("session.date")}
        hint={checkDay(date) ? undefined : dayName(daysBetween(session.localDate, date))}
      />
      {subjects.length > 1 && (
        <SelectField
          label={t("followUp.about")}
          value={(subjects.find(({ value }) => value === pointId) ?? subjects[0]).label}
          onPress={chooseSubject}
        />
      )}
      <PhotoSection editor={editor}>
        {!isNew && session.photos.length > 0 && (
          <AppText preset="quiet">{t("followUp.photosStay")}</AppText>
        )}
      </PhotoSection>
      {!isNew && <DeleteButton kind="followUp" id={editor.id} remove={() => editor.delete()} />}
    </DraftPage>
  )
}
