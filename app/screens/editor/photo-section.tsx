import { observer } from "mobx-react-lite"
import { Fragment, type ReactNode, useState } from "react"
import { View, type ViewStyle } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { IconButton } from "app/components/basics/icon-button"
import { useDialogs } from "app/components/dialogs/dialogs"
import { FieldFrame } from "app/components/forms/fields"
import { UndoNote } from "app/components/layout/feedback"
import { Section } from "app/components/layout/surfaces"
import { PhotoTiles } from "app/components/photos/photo-tiles"
import { StoredPhoto } from "app/components/photos/stored-photo"
import { t } from "app/i18n/i18n"
import type { FollowUpEditor } from "app/models/editors/follow-up-editor"
import type { SessionEditor } from "app/models/editors/session-editor"
import { useQueryOnce } from "app/models/hooks/use-query"
import { readViews } from "app/models/queries/photos"
import type { DraftPhoto } from "app/rules/drafts"
import { LIMITS } from "app/rules/limits"
import { inPhotoOrder } from "app/rules/photo-order"
import { type PhotoChange, shrinkTo } from "app/rules/photos"
import { IntakeStatus, PhotoButtons } from "app/screens/photos/photo-adder"
import { PhotoFields, ViewChips } from "app/screens/photos/photo-fields"
import { $row, radius } from "app/theme/tokens"

type Editor = SessionEditor | FollowUpEditor

interface PhotoSectionProps {
  editor: Editor
  /** Further ways to add one, and what follows from those that were added. */
  children?: ReactNode
}

export const PhotoSection = observer(function PhotoSection({
  editor,
  children,
}: PhotoSectionProps) {
  const dialogs = useDialogs()
  const { photos, photoCount: count, date, removedPhotos } = editor
  const open = ({ id }: DraftPhoto) =>
    dialogs.show(t("photo.single"), (close) => (
      <PhotoDetails editor={editor} firstId={id} onDone={close} />
    ))
  return (
    <Section
      title={t("photo.title")}
      aside={t("photo.countOf", { count, limit: LIMITS.photosInSession })}
    >
      {/* Above the photos, so that an arriving one never moves a button from under a thumb. */}
      <PhotoButtons intake={editor.intake} />
      {children}
      <IntakeStatus intake={editor.intake} count={count} />
      {removedPhotos.length > 0 && (
        <UndoNote
          text={t("photo.removed", { count: removedPhotos.length })}
          onUndo={count < LIMITS.photosInSession ? () => editor.bringBackPhoto() : undefined}
        />
      )}
      <PhotoTiles
        photos={inPhotoOrder(photos, date)}
        sessionDate={editor.sessionDate}
        onPress={open}
      />
    </Section>
  )
})

interface PhotoDetailsProps {
  editor: Editor
  firstId: string
  onDone(): void
}

const PhotoDetails = observer(function PhotoDetails({
  editor,
  firstId,
  onDone,
}: PhotoDetailsProps) {
  const { data: views = [] } = useQueryOnce(readViews)
  const [id, setId] = useState(firstId)
  const photos = inPhotoOrder(editor.photos, editor.date)
  const index = photos.findIndex((candidate) => candidate.id === id)
  if (index < 0) return null
  const photo = photos[index]
  const change = (edit: PhotoChange) => editor.changePhoto(id, edit)
  const stepper = (step: -1 | 1) => (
    <IconButton
      repeatable
      icon={step < 0 ? "chevron-left" : "chevron-right"}
      label={t(step < 0 ? "photo.previous" : "photo.next")}
      disabled={!photos[index + step]}
      onPress={() => setId(photos[index + step].id)}
    />
  )
  function remove() {
    onDone()
    editor.removePhoto(photo)
  }

  return (
    <>
      <View style={$stage}>
        {stepper(-1)}
        <StoredPhoto fileName={photo.fileName} style={[$preview, shrinkTo(photo, PREVIEW)]} />
        {stepper(1)}
      </View>
      <Fragment key={id}>
        <FieldFrame label={t("photo.view")}>
          <ViewChips
            value={photo.view}
            known={[...views, ...photos.flatMap(({ view }) => view ?? [])]}
            onChange={(view) => change({ view })}
          />
        </FieldFrame>
        <PhotoFields tag={photo.tag} date={photo.localDate ?? editor.date} onChange={change} />
      </Fragment>
      <ActionButton preset="primary" label={t("action.done")} onPress={() => onDone()} />
      <ActionButton preset="danger" label={t("photo.remove")} onPress={remove} />
    </>
  )
})

const PREVIEW = 160
const $stage: ViewStyle = { ...$row, justifyContent: "space-between", height: PREVIEW }
const $preview: ViewStyle = { borderRadius: radius.control }
