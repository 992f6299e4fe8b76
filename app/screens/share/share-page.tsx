import { Image } from "expo-image"
import { type ReactElement, useCallback, useState } from "react"
import { View, type ViewStyle } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { AppText } from "app/components/basics/app-text"
import { ChipGroup } from "app/components/basics/chips"
import { Callout, NothingHere, Pending } from "app/components/layout/feedback"
import { FieldFrame } from "app/components/forms/fields"
import { PhotoTiles } from "app/components/photos/photo-tiles"
import type { Capture } from "app/components/photos/snapshot"
import { StoredPhoto } from "app/components/photos/stored-photo"
import { Section } from "app/components/layout/surfaces"
import { describeError } from "app/i18n/describe"
import { t } from "app/i18n/i18n"
import { readSessionRecord, type SessionRecord } from "app/models/queries/session-record"
import { useQuery } from "app/models/hooks/use-query"
import { useTask } from "app/models/hooks/use-task"
import type { StackProps } from "app/navigators/routes"
import { allPoints, productOrder } from "app/rules/map-totals"
import type { Size } from "app/rules/photos"
import type { Photo, Session } from "app/rules/records"
import { StackPage, WaitingPage } from "app/screens/shared/pages"
import { shareCapture, sharePhoto } from "app/services/sharing"
import { $fill } from "app/theme/tokens"
import { MapImage, PairImage } from "./share-images"

export function SharePage({ route }: StackProps<"Share">): ReactElement {
  const loading = useQuery(readSessionRecord, route.params.id)
  if (!loading.data) return <WaitingPage title={t("action.share")} loading={loading} />
  const { maps, photos } = loading.data.session
  if (maps.length || photos.length) return <ShareBuilder {...loading.data} />
  return (
    <StackPage title={t("action.share")}>
      <NothingHere icon="ios-share" body={t("share.nothing")} />
    </StackPage>
  )
}

function firstPair({ photos }: Session): Photo[] {
  const before =
    photos.find(({ tag }) => tag === "before") ??
    photos.find(({ tag }) => tag === "other") ??
    photos[0]
  const others = photos.filter((photo) => photo !== before)
  return [before, others.filter(({ tag }) => tag === "after").at(-1) ?? others[0]]
}

function ShareBuilder({ session, products }: SessionRecord): ReactElement {
  const { maps, photos } = session
  const kinds = (["map", "photo", "pair"] as const).filter(
    (kind) => ({ map: maps.length, photo: photos.length, pair: photos.length > 1 })[kind],
  )
  const task = useTask()
  const [kind, setKind] = useState(kinds[0])
  const [map, setMap] = useState(maps[0])
  const [[first, second], setPair] = useState(firstPair(session))

  // A result counts only for the choice that it was made from.
  const choice = kind === "map" ? map.id : `${kind} ${first.id} ${second?.id}`
  const [result, setResult] = useState<{ choice: string; capture?: Capture; error?: string }>()
  const { capture, error } = (result?.choice === choice && result) || {}
  const outcome = {
    onCapture: (made: Capture) => setResult({ choice, capture: made }),
    onError: useCallback(
      (cause: unknown) => setResult({ choice, error: describeError(cause) }),
      [choice],
    ),
  }
  const making = kind !== "photo" && !capture && !error
  const share =
    kind === "photo"
      ? () => sharePhoto(first.fileName)
      : capture && (() => shareCapture(capture.base64))

  return (
    <>
      {making && kind === "map" && (
        <MapImage
          key={choice}
          order={productOrder(allPoints(maps))}
          {...{ map, products }}
          {...outcome}
        />
      )}
      {making && kind === "pair" && <PairImage key={choice} pair={[first, second]} {...outcome} />}
      <StackPage
        title={t("action.share")}
        footer={
          <>
            <Callout text={error ?? task.error} />
            <ActionButton
              preset="primary"
              icon="ios-share"
              label={t("action.share")}
              disabled={!share}
              busy={task.busy}
              onPress={() => share && task.run(share)}
            />
          </>
        }
      >
        <ChipGroup
          label={t("share.what")}
          choices={kinds.map((value) => ({ value, label: t(`share.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
        {kind === "map" && maps.length > 1 && (
          <ChipGroup
            label={t("map.outlines")}
            choices={maps.map((value) => ({ value, label: t(`outline.${value.baseOutline}`) }))}
            value={map}
            onChange={setMap}
          />
        )}
        <Section title={t("share.preview")}>
          {making && <Pending />}
          {kind === "photo" && (
            <StoredPhoto
              full
              fileName={first.fileName}
              label={t("share.preview")}
              style={previewStyle(first)}
            />
          )}
          {capture && (
            <View style={previewStyle(capture)}>
              <Image
                source={`data:image/jpeg;base64,${capture.base64}`}
                accessibilityLabel={t("share.preview")}
                cachePolicy="none"
                style={$fill}
              />
            </View>
          )}
          <AppText preset="quiet">{t("share.note")}</AppText>
        </Section>
        {kind !== "map" && (
          <PhotoChoice
            label={t(kind === "pair" ? "photo.before" : "photo.single")}
            session={session}
            value={first}
            onChange={(photo) => setPair([photo, photo.id === second?.id ? first : second])}
          />
        )}
        {kind === "pair" && (
          <PhotoChoice
            label={t("photo.after")}
            session={session}
            value={second}
            onChange={(photo) => setPair([photo.id === first.id ? second : first, photo])}
          />
        )}
      </StackPage>
    </>
  )
}

interface PhotoChoiceProps {
  label: string
  session: Session
  value: Photo
  onChange(photo: Photo): void
}

function PhotoChoice({ label, session, value, onChange }: PhotoChoiceProps): ReactElement {
  return (
    <FieldFrame label={label}>
      <PhotoTiles
        photos={session.photos}
        sessionDate={session.localDate}
        choice={{ label, chosenId: value.id }}
        onPress={onChange}
      />
    </FieldFrame>
  )
}

const TALLEST_PREVIEW = 440

function previewStyle({ width, height }: Size): ViewStyle {
  const aspectRatio = width / height
  return {
    aspectRatio,
    width: "100%",
    maxWidth: TALLEST_PREVIEW * aspectRatio,
    alignSelf: "center",
  }
}
