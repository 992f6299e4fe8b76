import { type ReactElement, useState } from "react"
import { useWatch } from "react-hook-form"
import { AppText } from "app/components/basics/app-text"
import { SelectField } from "app/components/forms/fields"
import { FormInput, FormMoment } from "app/components/forms/form-fields"
import { QuietButton, QuietFields } from "app/components/forms/quiet-fields"
import { dotted, formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { spotName } from "app/i18n/map-words"
import { dayName } from "app/i18n/photo-words"
import { FollowUpEditor } from "app/models/editors/follow-up-editor"
import { useOnce, useQuery } from "app/models/hooks/use-query"
import { type Catalogue, readCatalogue } from "app/models/queries/catalogue"
import { readPhotosToMatch } from "app/models/queries/photos"
import { useAppStore } from "app/models/stores/app-store"
import { type StackProps, useStack } from "app/navigators/routes"
import { checkDay, daysBetween } from "app/rules/days"
import { SpotPage } from "app/screens/map/spot-page"
import { DeleteButton } from "app/screens/shared/delete-button"
import { WaitingPage } from "app/screens/shared/pages"
import { DraftPage } from "./draft-page"
import { usePhotos } from "./photo-section"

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

function FollowUpForm({ title, editor, treatments }: FollowUpFormProps): ReactElement {
  const navigation = useStack()

  const { session, isNew, form } = editor
  const { control } = form
  const [date, spot] = useWatch({ control, name: ["date", "spot"] })
  const [mapState, setMapState] = useState<"open" | "closed">()
  const { data: earlier = [] } = useQuery(readPhotosToMatch, session.treatmentId, session.localDate)
  const photos = usePhotos(editor, earlier)
  const close = () => setMapState("closed")
  const map = (
    <SpotPage
      maps={session.maps}
      spot={spot}
      onChange={(next) => editor.setFields({ spot: next })}
      onDone={close}
    />
  )

  return (
    <DraftPage
      cover={mapState === "open" ? { page: map, close } : photos.cover}
      {...{ title, editor }}
      onSave={() => editor.save().then(() => navigation.goBack())}
    >
      <AppText preset="quiet">
        {dotted(treatments.get(session.treatmentId)?.name, formatDay(session.localDate))}
      </AppText>
      <FormInput
        multiline
        autoFocus={isNew && !mapState}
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
      {spot ? (
        <SelectField
          label={t("followUp.spot")}
          value={spotName(spot)}
          onPress={() => setMapState("open")}
        />
      ) : (
        <QuietFields>
          <QuietButton
            icon="place"
            label={t("followUp.chooseSpot")}
            onPress={() => setMapState("open")}
          />
        </QuietFields>
      )}
      {photos.section}
      {!isNew && session.photos.length > 0 && (
        <AppText preset="quiet">{t("followUp.photosStay")}</AppText>
      )}

      {!isNew && <DeleteButton kind="followUp" id={editor.id} remove={() => editor.delete()} />}
    </DraftPage>
  )
}
