import { reaction } from "mobx"
import { type ReactElement, useEffect, useState } from "react"
import { type TextStyle, View } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { AppText } from "app/components/basics/app-text"
import { Segments } from "app/components/basics/chips"
import { Measured } from "app/components/basics/measured"
import { useDialogs } from "app/components/dialogs/dialogs"
import { Scrubber } from "app/components/gestures/scrubber"
import { NothingHere, Pending } from "app/components/layout/feedback"
import { FramedPhoto } from "app/components/photos/framed-photo"
import { describeError } from "app/i18n/describe"
import { dotted, formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { useQuery, useQueryOnce } from "app/models/hooks/use-query"
import { type Pairs, readComparedPairs } from "app/models/queries/photos"
import { useAppStore } from "app/models/stores/app-store"
import { useStack } from "app/navigators/routes"
import { fittedSize } from "app/rules/map/map-geometry"
import type { Size } from "app/rules/photos/photos"
import type { Photo } from "app/rules/records"
import { sharedFrame, UNFRAMED } from "app/rules/share/share-layout"
import { BoardPage, useBoard } from "app/screens/share/board-page"
import { WaitingPage } from "app/screens/shared/pages"
import { keepComparedPair } from "app/services/session-photos"
import { $centred, $grow, $row, $stack, $wrapRow, space } from "app/theme/tokens"
import { usePictureHeight } from "./use-picture-height"

const LAYOUTS = ["sideBySide", "slider"] as const
const SLIDER_STEPS = 100
/** The layout's row, the captions and the buttons. */
const AROUND_PICTURE = 156

export function CompareView(): ReactElement {
  const navigation = useStack()
  const [layout, setLayout] = useState<(typeof LAYOUTS)[number]>("sideBySide")
  const height = usePictureHeight(AROUND_PICTURE)
  const { data, ...pending } = useQuery(readComparedPairs)
  if (!data) return <Pending {...pending} />
  const pair = data.start.flatMap((photo) => photo ?? [])
  const choose = (
    <ActionButton
      icon="photo-library"
      label={t("compare.choose")}
      style={$grow}
      onPress={() => navigation.navigate("ChoosePair")}
    />
  )
  if (pair.length < 2)
    return (
      <NothingHere icon="compare" body={t("compare.empty")}>
        {pair.length > 0 && choose}
      </NothingHere>
    )

  const Layout = layout === "slider" ? UnderSlider : SideBySide
  return (
    <>
      <Segments
        label={t("compare.layout")}
        choices={LAYOUTS.map((value) => ({ value, label: t(`compare.${value}`) }))}
        value={layout}
        onChange={setLayout}
      />
      <View style={$stack}>
        <Measured style={$centred}>
          {({ width }) => <Layout pair={pair} room={{ width, height }} />}
        </Measured>
        <View style={$row}>
          {pair.map((photo, index) => (
            <AppText key={index} preset="quiet" style={$caption}>
              {captionOf(photo)}
            </AppText>
          ))}
        </View>
      </View>
      <View style={$wrapRow}>
        {choose}
        <ActionButton
          icon="ios-share"
          label={t("action.share")}
          style={$grow}
          onPress={() => navigation.navigate("Share", {})}
        />
      </View>
    </>
  )
}

export function ChoosePairPage(): ReactElement {
  const loading = useQueryOnce(readComparedPairs)
  return loading.data ? (
    <ChoosePair pairs={loading.data} />
  ) : (
    <WaitingPage title={t("compare.choose")} loading={loading} />
  )
}

function ChoosePair({ pairs }: { pairs: Pairs }): ReactElement {
  const navigation = useStack()
  const { diary } = useAppStore()
  const { toast } = useDialogs()
  const board = useBoard(pairs.start)
  useEffect(
    () =>
      reaction(
        () => board.slots,
        (slots) => {
          // First and latest is not kept, so that it goes on to later photos.
          const ids =
            slots === pairs.firstAndLatest ? [] : slots.flatMap((photo) => photo?.id ?? [])
          keepComparedPair(diary, ids).catch((error) => toast(describeError(error)))
        },
      ),
    [board, pairs, diary, toast],
  )
  const done = (
    <ActionButton preset="primary" label={t("action.done")} onPress={() => navigation.goBack()} />
  )
  return <BoardPage title={t("compare.choose")} {...{ board, pairs }} footer={done} />
}

const captionOf = (photo: Photo) => dotted(t(`photo.${photo.tag}`), formatDay(photo.localDate))

function Fitted({ photo, frame }: { photo: Photo; frame: Size }): ReactElement {
  return (
    <FramedPhoto
      {...{ photo, frame }}
      framing={photo.framing ?? UNFRAMED}
      label={captionOf(photo)}
    />
  )
}

interface LayoutProps {
  pair: Photo[]
  room: Size
}

function frameOf(pair: Photo[], room: Size): Size {
  return fittedSize({ picture: sharedFrame(pair), frame: room })
}

function SideBySide({ pair, room }: LayoutProps): ReactElement {
  const frame = frameOf(pair, { ...room, width: (room.width - space.xs) / 2 })
  return (
    <View style={$row}>
      {pair.map((photo, index) => (
        <Fitted key={index} photo={photo} frame={frame} />
      ))}
    </View>
  )
}

function UnderSlider({ pair, room }: LayoutProps): ReactElement {
  const [value, setValue] = useState(SLIDER_STEPS / 2)
  const frame = frameOf(pair, room)
  return (
    <Scrubber
      size={frame}
      label={t("compare.divider")}
      steps={SLIDER_STEPS}
      value={value}
      onChange={setValue}
      revealed={<Fitted photo={pair[0]} frame={frame} />}
    >
      <Fitted photo={pair[1]} frame={frame} />
    </Scrubber>
  )
}

const $caption: TextStyle = { flex: 1, textAlign: "center" }
