import { observer } from "mobx-react-lite"
import { useState } from "react"
import type { ViewStyle } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { ChipGroup } from "app/components/basics/chips"
import { useDialogs } from "app/components/dialogs/dialogs"
import { FieldFrame } from "app/components/forms/fields"
import { MomentField } from "app/components/forms/moment-field"
import { PhotoTiles } from "app/components/photos/photo-tiles"
import { StoredPhoto } from "app/components/photos/stored-photo"
import { Section } from "app/components/layout/surfaces"
import { describeProblem } from "app/i18n/describe"
import { t } from "app/i18n/i18n"
import { useAppStore } from "app/models/stores/app-store"
import type { SessionEditor } from "app/models/editors/session-editor"
import { localMoment } from "app/rules/days"
import type { DraftPhoto } from "app/rules/drafts"
import { LIMITS } from "app/rules/limits"
import { checkPhotoDay, shrinkTo } from "app/rules/photos"
import { PhotoAdder, tagChoices } from "app/screens/shared/photo-adder"
import { radius } from "app/theme/tokens"

export const PhotoSection = observer(function PhotoSection({ editor }: { editor: SessionEditor }) {
  const dialogs = useDialogs()
  const { photos, fields } = editor.draft
  const open = (photo: DraftPhoto) =>
    dialogs.show(t("photo.single"), (close) => (
      <PhotoDetails editor={editor} id={photo.id} onDone={close} />
    ))
  return (
    <Section
      title={t("photo.title")}
      aside={t("photo.countOf", { count: photos.length, limit: LIMITS.photosInSession })}
    >
      {/* Above the photos, so that an arriving one never moves a button from under a thumb. */}
      <PhotoAdder intake={editor.intake} />
      <PhotoTiles photos={photos} sessionDate={fields.date} onPress={open} />
    </Section>
  )
})

interface PhotoDetailsProps {
  editor: SessionEditor
  id: string
  onDone(): void
}

const PhotoDetails = observer(function PhotoDetails({ editor, id, onDone }: PhotoDetailsProps) {
  const photo = editor.draft.photos.find((candidate) => candidate.id === id)
  const [day, setDay] = useState(photo?.localDate ?? editor.draft.fields.date)
  const { today } = useAppStore()
  if (!photo) return null

  function correctDate(localDate: string) {
    setDay(localDate)
    if (!checkPhotoDay(localDate, today))
      editor.changePhoto(id, { localDate, takenAt: localMoment(localDate).getTime() })
  }
  function remove(unwanted: DraftPhoto) {
    onDone()
    void editor.removePhoto(unwanted)
  }

  return (
    <>
      <StoredPhoto fileName={photo.fileName} style={[$preview, shrinkTo(photo, 180)]} />
      <FieldFrame label={t("photo.tag")}>
        <ChipGroup
          label={t("photo.tag")}
          choices={tagChoices()}
          value={photo.tag}
          onChange={(tag) => editor.changePhoto(id, { tag })}
        />
      </FieldFrame>
      <MomentField
        mode="date"
        label={t("photo.date")}
        value={day}
        error={describeProblem(checkPhotoDay(day, today))}
        onChange={correctDate}
      />
      <ActionButton preset="primary" label={t("action.done")} onPress={() => onDone()} />
      <ActionButton preset="danger" label={t("photo.remove")} onPress={() => remove(photo)} />
    </>
  )
})

const $preview: ViewStyle = { alignSelf: "center", borderRadius: radius.control }
