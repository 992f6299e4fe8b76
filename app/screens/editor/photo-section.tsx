import { observer } from "mobx-react-lite"
import { Fragment, type ReactElement, useState } from "react"
import { View, type ViewStyle } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { AppText } from "app/components/basics/app-text"
import { IconButton } from "app/components/basics/icon-button"
import { useDialogs } from "app/components/dialogs/dialogs"
import { MenuChip } from "app/components/dialogs/menu-chip"
import { FieldFrame } from "app/components/forms/fields"
import { UndoNote } from "app/components/layout/feedback"
import { Panel } from "app/components/layout/surfaces"
import { PhotoTiles } from "app/components/photos/photo-tiles"
import { StoredPhoto } from "app/components/photos/stored-photo"
import { t } from "app/i18n/i18n"
import type { FollowUpEditor } from "app/models/editors/follow-up-editor"
import { SessionEditor } from "app/models/editors/session-editor"
import { useQueryOnce } from "app/models/hooks/use-query"
import { readViews } from "app/models/queries/photos"
import type { DraftPhoto } from "app/rules/editor/drafts"
import { LIMITS } from "app/rules/limits"
import { type PhotoChange, shrinkTo } from "app/rules/photos/photos"
import type { Photo, PhotoTag } from "app/rules/records"
import { MatchCamera } from "app/screens/photos/match-camera"
import { IntakeStatus, PhotoButtons, tagging } from "app/screens/photos/photo-adder"
import { PhotoFields, ViewChips } from "app/screens/photos/photo-fields"
import { tagChoices } from "app/screens/shared/choices"
import { $grow, $row, $wrapRow, radius, space } from "app/theme/tokens"
import type { Cover } from "./draft-page"

type Editor = SessionEditor | FollowUpEditor

/** A form's photos, and the camera that takes its place for a while. */
export function usePhotos(
  editor: Editor,
  earlier: Photo[],
): { section: ReactElement; cover: Cover | null } {
  const [tag, setTag] = useState<PhotoTag>()
  const [matching, setMatching] = useState<{ photos: Photo[]; room: number }>()
  const { intake, photoTarget, isNew } = editor
  const usual = editor instanceof SessionEditor && isNew ? "before" : "after"
  const destination = { ...photoTarget, ...tagging(tag, usual) }
  const close = () => setMatching(undefined)

  async function match() {
    const isTaken = ({ view }: Photo) =>
      view && editor.photos.some((own) => own.view === view && own.tag === destination.tag)
    const missing = earlier.filter((photo) => !isTaken(photo))
    setMatching({
      photos: missing.length ? missing : earlier,
      room: await intake.room(photoTarget),
    })
  }

  return {
    cover: matching
      ? { close, page: <MatchCamera {...matching} {...{ intake, destination }} onDone={close} /> }
      : null,
    section: (
      <Panel style={$card}>
        <View style={$wrapRow}>
          <AppText preset="label" role="heading" style={$grow}>
            {t("photo.title")}
          </AppText>
          <AppText preset="quiet">{t("photo.addAs")}</AppText>
          <MenuChip
            label={t("photo.addAs")}
            choices={tagChoices()}
            value={destination.tag}
            onChange={setTag}
          />
        </View>
        {/* Above the photos, so that an arriving one never moves a button from under a thumb. */}
        <PhotoButtons
          onPick={(source) => intake.pick(source, destination)}
          onMatch={earlier.length ? match : undefined}
        />
        <IntakeStatus intake={intake} />
        <DraftPhotos editor={editor} />
      </Panel>
    ),
  }
}

const DraftPhotos = observer(function DraftPhotos({ editor }: { editor: Editor }) {
  const dialogs = useDialogs()
  const { photos, photoCount: count, removedPhotos } = editor
  const open = ({ id }: DraftPhoto) =>
    dialogs.show(t("photo.single"), (close) => (
      <PhotoDetails editor={editor} firstId={id} onDone={close} />
    ))
  return (
    <>
      {removedPhotos.length > 0 && (
        <UndoNote
          text={t("photo.removed", { count: removedPhotos.length })}
          onUndo={count < LIMITS.photosInSession ? () => editor.bringBackPhoto() : undefined}
        />
      )}
      <PhotoTiles photos={photos} sessionDate={editor.sessionDate} onPress={open} />
      {photos.length > 0 && (
        <AppText preset="caption">
          {t("photo.countOf", { count, limit: LIMITS.photosInSession })}
        </AppText>
      )}
    </>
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
  const { photos } = editor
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
    editor.intake.forget()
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
        <PhotoFields tag={photo.tag} date={photo.localDate} onChange={change} />
      </Fragment>
      <ActionButton preset="primary" label={t("action.done")} onPress={() => onDone()} />
      <ActionButton preset="danger" label={t("photo.remove")} onPress={remove} />
    </>
  )
})

const PREVIEW = 160
const $card: ViewStyle = { gap: space.xs, padding: space.sm }
const $stage: ViewStyle = { ...$row, justifyContent: "space-between", height: PREVIEW }
const $preview: ViewStyle = { borderRadius: radius.control }
