import { type ReactElement, type ReactNode, useState } from "react"
import { useWindowDimensions, View } from "react-native"
import { AppText } from "app/components/basics/app-text"
import { ChipGroup } from "app/components/basics/chips"
import { Measured } from "app/components/basics/measured"
import { FieldFrame } from "app/components/forms/fields"
import { Section } from "app/components/layout/surfaces"
import { LabelSwitch } from "app/components/map/map-legend"
import { PhotoTiles } from "app/components/photos/photo-tiles"
import { StoredPhoto } from "app/components/photos/stored-photo"
import { t } from "app/i18n/i18n"
import { useQuery } from "app/models/hooks/use-query"
import { readSharedPair } from "app/models/queries/photos"
import { readSessionRecord } from "app/models/queries/session-record"
import type { StackProps } from "app/navigators/routes"
import { fittedSize } from "app/rules/map-geometry"
import { keyOf } from "app/rules/map-key"
import { allPoints } from "app/rules/map-totals"
import { outlineName } from "app/rules/outlines"
import { inPhotoOrder } from "app/rules/photo-order"
import type { Size } from "app/rules/photos"
import type { Product, Session, TreatmentMap } from "app/rules/records"
import { StackPage, WaitingPage } from "app/screens/shared/pages"
import { shareCapture, sharePhoto } from "app/services/sharing"
import { $centred, $stack } from "app/theme/tokens"
import { PairShare } from "./pair-share"
import { RecordShare } from "./record-share"
import { ShareButton } from "./share-button"
import { MapImage } from "./share-images"
import { CapturePreview, useCapture } from "./use-capture"

const KINDS = ["map", "photo", "pair", "record"] as const
type Kind = (typeof KINDS)[number]

export function SharePage({ route }: StackProps<"Share">): ReactElement {
  const { id, photoIds = [] } = route.params
  // The pair's grid needs the room.
  const isShort = useWindowDimensions().height < 700
  const [chosen, setKind] = useState<Kind | undefined>(
    ([undefined, "photo", "pair"] as const)[photoIds.length],
  )
  // Each kind keeps its own choice, so that none disturbs another's.
  const [photoId, setPhotoId] = useState(photoIds.at(0))
  const [pairIds, setPairIds] = useState(photoIds)
  const loading = useQuery(readSessionRecord, id)
  const { data: pair, error } = useQuery(readSharedPair, id, pairIds)
  if (!loading.data || pair === undefined) {
    return (
      <WaitingPage
        title={t("action.share")}
        loading={{ ...loading, error: loading.error ?? error }}
      />
    )
  }

  const { session, products } = loading.data
  const offered = { map: session.maps.length, photo: session.photos.length, pair, record: true }
  const kinds = KINDS.filter((one) => offered[one])
  const kind = chosen && offered[chosen] ? chosen : kinds[0]
  const header = (
    <ChipGroup
      oneLine={kind === "pair" && isShort}
      label={t("share.what")}
      choices={kinds.map((value) => ({ value, label: t(`share.${value}`) }))}
      value={kind}
      onChange={setKind}
    />
  )
  if (kind === "map") return <MapShare {...{ header, products }} maps={session.maps} />
  if (kind === "photo")
    return <PhotoShare {...{ header, session, photoId }} onChoose={setPhotoId} />
  if (kind === "record") return <RecordShare header={header} filter={{ storyOf: id }} />
  return (
    <PairShare
      header={header}
      pair={pair!}
      onChange={(next) => setPairIds(next.map((photo) => photo.id))}
    />
  )
}

const TALLEST_PREVIEW = 440

function Preview({ children }: { children(frame: Size): ReactNode }): ReactElement {
  return (
    <Section title={t("share.preview")}>
      <Measured style={$centred}>
        {({ width }) => children({ width, height: TALLEST_PREVIEW })}
      </Measured>
      <AppText preset="quiet">{t("share.note")}</AppText>
    </Section>
  )
}

interface MapShareProps {
  header: ReactNode
  maps: TreatmentMap[]
  products: Map<string, Product>
}

function MapShare({ header, maps, products }: MapShareProps): ReactElement {
  const [outline, setOutline] = useState(maps[0].baseOutline)
  const [numbered, setNumbered] = useState(false)
  const map = maps.find(({ baseOutline }) => baseOutline === outline) ?? maps[0]
  const choice = `${map.id} ${numbered}`
  const capturing = useCapture(choice)
  const { capture, error, outcome } = capturing
  return (
    <>
      {outcome && (
        <MapImage
          key={choice}
          mapKey={keyOf(allPoints(maps))}
          {...{ map, products, numbered }}
          {...outcome}
        />
      )}
      <StackPage
        title={t("action.share")}
        footer={
          <ShareButton
            key={choice}
            error={error}
            share={capture && (() => shareCapture(capture.base64))}
          />
        }
      >
        <View style={$stack}>
          {header}
          <View style={$stack}>
            {maps.length > 1 && (
              <ChipGroup
                label={t("map.outlines")}
                choices={maps.map(({ baseOutline: value }) => ({
                  value,
                  label: outlineName(value),
                }))}
                value={map.baseOutline}
                onChange={setOutline}
              />
            )}
            <LabelSwitch
              points={map.points}
              numbered={numbered}
              onPress={() => setNumbered(!numbered)}
            />
          </View>
        </View>
        <Preview>{(frame) => <CapturePreview {...capturing} frame={frame} />}</Preview>
      </StackPage>
    </>
  )
}

interface PhotoShareProps {
  header: ReactNode
  session: Session
  photoId: string | undefined
  onChoose(id: string): void
}

function PhotoShare({ header, session, photoId, onChoose }: PhotoShareProps): ReactElement {
  const photos = inPhotoOrder(session.photos)
  const photo = photos.find(({ id }) => id === photoId) ?? photos[0]
  const label = t("photo.single")
  return (
    <StackPage
      title={t("action.share")}
      footer={<ShareButton key={photo.id} share={() => sharePhoto(photo.fileName)} />}
    >
      {header}
      <Preview>
        {(frame) => (
          <StoredPhoto
            full
            fileName={photo.fileName}
            label={t("share.preview")}
            style={fittedSize({ picture: photo, frame })}
          />
        )}
      </Preview>
      <FieldFrame label={label}>
        <PhotoTiles
          photos={photos}
          sessionDate={session.localDate}
          choice={{ label, chosenId: photo.id }}
          onPress={({ id }) => onChoose(id)}
        />
      </FieldFrame>
    </StackPage>
  )
}
