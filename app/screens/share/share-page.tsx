import { observer } from "mobx-react-lite"
import { type ReactElement, type ReactNode, useState } from "react"
import { View } from "react-native"
import { AppText } from "app/components/basics/app-text"
import { ChipGroup } from "app/components/basics/chips"
import { Measured } from "app/components/basics/measured"
import { Section } from "app/components/layout/surfaces"
import { LabelSwitch } from "app/components/map/map-legend"
import { PhotoTiles } from "app/components/photos/photo-tiles"
import { t } from "app/i18n/i18n"
import { useQuery } from "app/models/hooks/use-query"
import { type Pairs, readComparedPairs, readPairs } from "app/models/queries/photos"
import { readSessionRecord, type SessionRecord } from "app/models/queries/session-record"
import type { StackProps } from "app/navigators/routes"
import { keyOf } from "app/rules/map/map-key"
import { allPoints } from "app/rules/map/map-totals"
import { outlineName } from "app/rules/map/outlines"
import { inPhotoOrder } from "app/rules/photos/photo-order"
import type { Size } from "app/rules/photos/photos"
import type { Product, TreatmentMap } from "app/rules/records"
import { StackPage, WaitingPage } from "app/screens/shared/pages"
import { shareCapture } from "app/services/sharing"
import { $centred, $stack } from "app/theme/tokens"
import { useBoard } from "./board-page"
import { PhotoShare } from "./photo-share"
import { RecordShare } from "./record-share"
import { ShareButton } from "./share-button"
import { MapImage } from "./share-images"
import { CapturePreview, useCapture } from "./use-capture"

const KINDS = ["map", "photo", "pair", "record"] as const
type Kind = (typeof KINDS)[number]

export function SharePage({ route: { params } }: StackProps<"Share">): ReactElement {
  const title = t("action.share")
  const record = useQuery(readSessionRecord, params.sessionId ?? "")
  const pairs = useQuery(params.sessionId ? readPairs : readComparedPairs, params)
  if (!pairs.data) return <WaitingPage title={title} loading={pairs} />
  if (params.sessionId && !record.data) return <WaitingPage title={title} loading={record} />
  return <Sharing record={record.data} pairs={pairs.data} photoId={params.photoId} />
}

interface SharingProps {
  record?: SessionRecord | null
  pairs: Pairs
  photoId?: string
}

const Sharing = observer(function Sharing({ record, pairs, photoId }: SharingProps) {
  const photos = inPhotoOrder(record?.session.photos ?? [])
  const [chosen, setKind] = useState<Kind | undefined>(photoId ? "photo" : undefined)

  // Each kind keeps its own choice, so that none disturbs another's.
  const single = useBoard([photos.find(({ id }) => id === photoId) ?? photos[0] ?? null])
  const pair = useBoard(pairs.start)
  const [photo] = single.slots
  if (!record) return <PhotoShare board={pair} pairs={pairs} />

  const { session, products } = record
  const offered = { map: session.maps.length, photo, pair: pairs.start.some(Boolean), record: true }
  const kinds = KINDS.filter((one) => offered[one])
  const kind = chosen ?? kinds[0]
  const header = (
    <ChipGroup
      label={t("share.what")}
      choices={kinds.map((value) => ({ value, label: t(`share.${value}`) }))}
      value={kind}
      onChange={setKind}
    />
  )
  if (kind === "map") return <MapShare {...{ header, products }} maps={session.maps} />
  if (kind === "record") return <RecordShare header={header} filter={{ storyOf: session.id }} />
  if (kind === "pair") return <PhotoShare {...{ header, pairs }} board={pair} />
  return (
    <PhotoShare header={header} board={single}>
      <PhotoTiles
        photos={photos}
        sessionDate={session.localDate}
        choice={{ label: t("photo.single"), chosenId: photo!.id }}
        onPress={(next) => single.show([next])}
      />
    </PhotoShare>
  )
})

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
