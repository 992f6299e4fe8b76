import { useIsFocused } from "@react-navigation/native"
import { type ReactElement, useEffect, useState } from "react"
import { type TextStyle, View, type ViewStyle } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { AppText, TextGrowth } from "app/components/basics/app-text"
import { IconButton } from "app/components/basics/icon-button"
import { Measured } from "app/components/basics/measured"
import { useDialogs } from "app/components/dialogs/dialogs"
import { UndoNote } from "app/components/layout/feedback"
import { ZoomablePhoto } from "app/components/photos/zoomable-photo"
import { describeError } from "app/i18n/describe"
import { dotted, formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { photoCaption } from "app/i18n/photo-words"
import { usePhotoUndo } from "app/models/hooks/use-photo-undo"
import { useQuery, useReader } from "app/models/hooks/use-query"
import { readPhotoInSequence, readViews } from "app/models/queries/photos"
import { useAppStore } from "app/models/stores/app-store"
import type { StackProps } from "app/navigators/routes"
import type { PhotoChange } from "app/rules/photos/photos"
import type { Photo } from "app/rules/records"
import { StackPage, WaitingPage } from "app/screens/shared/pages"
import { changeSavedPhotos } from "app/services/session-photos"
import { $row, colours, space, TOUCH_TARGET } from "app/theme/tokens"
import { PhotoFields, ViewChips } from "./photo-fields"

export function PhotoViewer({ route, navigation }: StackProps<"PhotoViewer">): ReactElement {
  const { diary } = useAppStore()
  const dialogs = useDialogs()
  const { filter } = route.params
  const [id, setId] = useState(route.params.id)
  const loading = useQuery(readPhotoInSequence, id, filter)
  const { data: views = [] } = useQuery(readViews)
  const removal = usePhotoUndo()
  const [removedId, setRemovedId] = useState<string>()
  const isFocused = useIsFocused()
  // Removed on a screen above this one.
  const isGone = loading.data === null && id !== removedId
  useEffect(() => {
    if (isGone && isFocused) navigation.goBack()
  }, [isGone, isFocused, navigation])

  const tell = (error: unknown) => dialogs.toast(describeError(error))
  const undoNote = removal.text && (
    <UndoNote
      text={removal.text}
      onUndo={() => removal.undo().then(() => setId(removedId!), tell)}
    />
  )
  if (loading.data === null) return <StackPage title={t("photo.single")}>{undoNote}</StackPage>
  if (!loading.data) return <WaitingPage title={t("photo.single")} loading={loading} />

  const { photo, previousId, nextId, treatment } = loading.data
  const caption = photoCaption(photo, photo.sessionDate)
  const change = (edit: PhotoChange) => changeSavedPhotos(diary, [photo.id], edit).catch(tell)
  const turn = (step: number) => setId((step < 0 ? previousId : nextId) ?? photo.id)

  function remove() {
    setRemovedId(photo.id)
    setId(nextId ?? previousId ?? photo.id)
    removal.change(t("photo.removed", { count: 1 }), [photo.id], null).catch(tell)
  }

  const edit = () =>
    dialogs
      .show<"remove">(t("photo.single"), (close) => (
        <>
          <SavedPhotoFields first={photo} onChange={change} />
          <ActionButton preset="primary" label={t("action.done")} onPress={() => close()} />
          <ActionButton preset="danger" label={t("photo.remove")} onPress={() => close("remove")} />
        </>
      ))
      .then((answer) => answer && remove())

  return (
    <StackPage
      fixed
      title={caption}
      actions={
        <>
          <IconButton icon="edit" label={t("action.edit")} onPress={edit} />
          <IconButton
            icon="ios-share"
            label={t("action.share")}
            onPress={() =>
              navigation.push("Share", {
                sessionId: photo.sessionId,
                photoId: photo.id,
                grid: filter.sessionId ? undefined : filter,
              })
            }
          />
        </>
      }
      footer={
        <TextGrowth value={1.3}>
          {undoNote}
          <View style={$row}>
            <IconButton
              repeatable
              icon="chevron-left"
              label={t("photo.previous")}
              disabled={!previousId}
              onPress={() => turn(-1)}
            />
            <AppText preset="quiet" numberOfLines={2} style={$when}>
              {dotted(formatDay(photo.localDate), treatment.name)}
            </AppText>
            <IconButton
              repeatable
              icon="chevron-right"
              label={t("photo.next")}
              disabled={!nextId}
              onPress={() => turn(1)}
            />
          </View>
          <ViewChips
            // Leaving for another screen keeps a typed word too.
            key={`${photo.id} ${isFocused}`}
            oneLine
            value={photo.view}
            known={views}
            onChange={(view) => change({ view })}
          />
          <View style={$actions}>
            <ActionButton
              label={t("photo.openSession")}
              style={$action}
              onPress={() =>
                filter.sessionId
                  ? navigation.goBack()
                  : navigation.push("SessionDetail", { id: photo.sessionId })
              }
            />
            <ActionButton
              label={t("match.open")}
              style={$action}
              onPress={() => navigation.navigate("MatchPhoto", { ids: [photo.id] })}
            />
          </View>
        </TextGrowth>
      }
    >
      <Measured testID="photo-viewer" style={$stage}>
        {(frame) => (
          <ZoomablePhoto key={photo.id} {...{ photo, frame }} label={caption} onSwipe={turn} />
        )}
      </Measured>
    </StackPage>
  )
}

interface SavedPhotoFieldsProps {
  first: Photo
  onChange(change: PhotoChange): Promise<unknown>
}

/** A sheet is drawn once, so it reads the photo again itself, and shows only what was stored. */
function SavedPhotoFields({ first, onChange }: SavedPhotoFieldsProps): ReactElement {
  const read = useReader()
  const [photo, setPhoto] = useState(first)

  async function change(edit: PhotoChange) {
    await onChange(edit)
    const found = await read((sql) => readPhotoInSequence(sql, first.id, {})).catch(() => null)
    if (found) setPhoto(found.photo)
  }

  return <PhotoFields tag={photo.tag} date={photo.localDate} onChange={change} />
}

const $stage: ViewStyle = { flex: 1, minHeight: TOUCH_TARGET, backgroundColor: colours.text }
const $when: TextStyle = { flex: 1, textAlign: "center" }
const $actions: ViewStyle = { ...$row, alignItems: "stretch" }
const $action: ViewStyle = { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.xs }
