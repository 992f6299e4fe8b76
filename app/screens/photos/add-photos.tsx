import { type ReactElement, useState } from "react"
import { View } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { AppText } from "app/components/basics/app-text"
import { ChipGroup } from "app/components/basics/chips"
import { useDialogs } from "app/components/dialogs/dialogs"
import { t } from "app/i18n/i18n"
import { diaryIntake } from "app/models/editors/photo-intake"
import { useQueryOnce } from "app/models/hooks/use-query"
import { readPhotosToMatch } from "app/models/queries/photos"
import { useAppStore } from "app/models/stores/app-store"
import { useStack } from "app/navigators/routes"
import type { PhotoSource } from "app/platform/photo-picker"
import { LIMITS } from "app/rules/limits"
import type { PhotoTag, Session } from "app/rules/records"
import { tagChoices } from "app/screens/shared/choices"
import { $stack } from "app/theme/tokens"
import { DiaryIntakeStatus, PhotoButtons, tagging } from "./photo-adder"

/** Later photos, straight into a saved session. */
export function AddPhotos({ session }: { session: Session }): ReactElement {
  const dialogs = useDialogs()
  const navigation = useStack()
  const match = (ids: string[], tag?: PhotoTag) =>
    navigation.navigate("MatchPhoto", { ids, sessionId: session.id, tag })
  const open = () =>
    dialogs.show(t("photo.add"), (close) => (
      <Sources session={session} onMatch={match} onDone={close} />
    ))
  return (
    <View style={$stack}>
      <ActionButton icon="photo-camera" label={t("photo.add")} onPress={open} />
      <DiaryIntakeStatus />
    </View>
  )
}

interface SourcesProps {
  session: Session
  onMatch(ids: string[], tag?: PhotoTag): void
  onDone(): void
}

function Sources({ session, onMatch, onDone }: SourcesProps): ReactElement {
  const { diary } = useAppStore()
  const [tag, setTag] = useState<PhotoTag>()
  const { data: earlier = [] } = useQueryOnce(
    readPhotosToMatch,
    session.treatmentId,
    session.localDate,
  )
  const destination = { sessionId: session.id, ...tagging(tag, "after") }

  function pick(source: PhotoSource) {
    onDone()
    void diaryIntake(diary).pick(source, destination)
  }

  function match() {
    onDone()
    onMatch(
      earlier.map(({ id }) => id),
      tag,
    )
  }

  return (
    <>
      <AppText preset="quiet">
        {t("photo.countInSession", { count: session.photos.length, limit: LIMITS.photosInSession })}
      </AppText>
      <ChipGroup
        label={t("photo.addAs")}
        choices={tagChoices()}
        value={destination.tag}
        onChange={setTag}
      />
      <PhotoButtons onPick={pick} onMatch={earlier.length ? match : undefined} />
    </>
  )
}
