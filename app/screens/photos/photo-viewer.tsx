import { type ReactElement, useEffect, useState } from "react"
import { type TextStyle, View, type ViewStyle } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { AppText, TextGrowth } from "app/components/basics/app-text"
import { IconButton } from "app/components/basics/icon-button"
import { Measured } from "app/components/basics/measured"
import { useDialogs } from "app/components/dialogs/dialogs"
import { ZoomablePhoto } from "app/components/photos/zoomable-photo"
import { describeError } from "app/i18n/describe"
import { dotted, formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { photoCaption } from "app/i18n/photo-words"
import { useQuery } from "app/models/hooks/use-query"
import { readPhotoInSequence, readViews } from "app/models/queries/photos"
import { useAppStore } from "app/models/stores/app-store"
import type { StackProps } from "app/navigators/routes"
import type { PhotoChange } from "app/rules/photos"
import type { Photo } from "app/rules/records"
import { StackPage, WaitingPage } from "app/screens/shared/pages"
import { changeSavedPhoto } from "app/services/session-photos"
import { $row, colours, space, TOUCH_TARGET } from "app/theme/tokens"
import { PhotoFields, ViewChips } from "./photo-fields"

export function PhotoViewer({ route, navigation }: StackProps<"PhotoViewer">): ReactElement {
  const { diary } = useAppStore()
  const dialogs = useDialogs()
  const [id, setId] = useState(route.params.id)
  const loading = useQuery(readPhotoInSequence, id, route.params.filter)
  const { data: views = [] } = useQuery(readViews)
  // Removed on a screen above this one.
  const isGone = loading.data === null
  useEffect(() => {
    if (isGone && navigation.isFocused()) navigation.goBack()
  }, [isGone, navigation])
  if (!loading.data) return <WaitingPage title={t("photo.single")} loading={loading} />

  const { photo, previousId, nextId, treatment } = loading.data
  const caption = photoCaption(photo, photo.sessionDate)
  const tell = (error: unknown) => dialogs.toast(describeError(error))
  const change = (edit: PhotoChange) => changeSavedPhoto(diary, photo, edit).catch(tell)
  const turn = (step: number) => setId((step < 0 ? previousId : nextId) ?? photo.id)

  async function remove() {
    const verb = t("photo.remove")
    if (
      !(await dialogs.confirm({ title: t("photo.removeTitle"), body: t("photo.removeBody"), verb }))
    )
      return
    // It moves on first, so that it never shows a photo that is gone.
    const neighbour = nextId ?? previousId
    if (neighbour) setId(neighbour)
    else navigation.goBack()
    await changeSavedPhoto(diary, photo, null).catch(tell)
  }

  const edit = () =>
    dialogs.show(t("photo.single"), (close) => (
      <>
        <SavedPhotoFields photo={photo} onChange={change} />
        <ActionButton preset="primary" label={t("action.done")} onPress={() => close()} />
        <ActionButton preset="danger" label={t("photo.remove")} onPress={remove} />
      </>
    ))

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
            onPress={() => navigation.push("Share", { id: photo.sessionId, photoIds: [photo.id] })}
          />
        </>
      }
      footer={
        <TextGrowth value={1.3}>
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
            key={photo.id}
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
                route.params.filter.sessionId
                  ? navigation.goBack()
                  : navigation.push("SessionDetail", { id: photo.sessionId })
              }
            />
            <ActionButton
              label={t("match.open")}
              style={$action}
              onPress={() => navigation.navigate("MatchPhoto", { id: photo.id })}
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

/** A sheet is drawn once, so it keeps the tag that was last chosen in it. */
function SavedPhotoFields({
  photo,
  onChange,
}: {
  photo: Photo
  onChange(change: PhotoChange): void
}): ReactElement {
  const [tag, setTag] = useState(photo.tag)
  return (
    <PhotoFields
      tag={tag}
      date={photo.localDate}
      onChange={(change) => {
        setTag(change.tag ?? tag)
        onChange(change)
      }}
    />
  )
}

const $stage: ViewStyle = { flex: 1, minHeight: TOUCH_TARGET, backgroundColor: colours.text }
const $when: TextStyle = { flex: 1, textAlign: "center" }
const $actions: ViewStyle = { ...$row, alignItems: "stretch" }
const $action: ViewStyle = { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.xs }
