import { type ReactElement, useState } from "react"
import { type TextStyle, View, type ViewStyle } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { AppText } from "app/components/basics/app-text"
import { Segments } from "app/components/basics/chips"
import { Measured } from "app/components/basics/measured"
import { useDialogs } from "app/components/dialogs/dialogs"
import { Scrubber } from "app/components/gestures/scrubber"
import { NothingHere, Pending } from "app/components/layout/feedback"
import { StoredPhoto } from "app/components/photos/stored-photo"
import { describeError } from "app/i18n/describe"
import { dotted, formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { useQuery } from "app/models/hooks/use-query"
import { readComparedPair } from "app/models/queries/photos"
import { useAppStore } from "app/models/stores/app-store"
import { type StackProps, useStack } from "app/navigators/routes"
import { fittedSize } from "app/rules/map-geometry"
import type { Size } from "app/rules/photos"
import type { Photo } from "app/rules/records"
import { PairChooser } from "app/screens/photos/pair-chooser"
import { StackPage, WaitingPage } from "app/screens/shared/pages"
import { keepComparedPair } from "app/services/session-photos"
import { $centred, $grow, $row, $stack, $wrapRow, colours, space } from "app/theme/tokens"
import { usePictureHeight } from "./use-picture-height"

const LAYOUTS = ["sideBySide", "slider"] as const
const SLIDER_STEPS = 100
/** The layout's row, the captions and the buttons. */
const AROUND_PICTURE = 156

export function CompareView(): ReactElement {
  const navigation = useStack()
  const [layout, setLayout] = useState<(typeof LAYOUTS)[number]>("sideBySide")
  const height = usePictureHeight(AROUND_PICTURE)
  const { data: pair, ...pending } = useQuery(readComparedPair)
  if (pair === undefined) return <Pending {...pending} />
  if (!pair) return <NothingHere icon="compare" body={t("compare.empty")} />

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
        <Measured>{({ width }) => <Layout pair={pair} room={{ width, height }} />}</Measured>
        <View style={$row}>
          {pair.map((photo, index) => (
            <AppText key={index} preset="quiet" style={$caption}>
              {captionOf(photo)}
            </AppText>
          ))}
        </View>
      </View>
      <View style={$wrapRow}>
        <ActionButton
          icon="photo-library"
          label={t("compare.choose")}
          style={$grow}
          onPress={() => navigation.navigate("ChoosePair")}
        />
        <ActionButton
          icon="ios-share"
          label={t("action.share")}
          style={$grow}
          onPress={() =>
            navigation.navigate("Share", {
              id: pair[1].sessionId,
              photoIds: pair.map(({ id }) => id),
            })
          }
        />
      </View>
    </>
  )
}

export function ChoosePairPage({ navigation }: StackProps<"ChoosePair">): ReactElement {
  const { diary } = useAppStore()
  const { toast } = useDialogs()
  const title = t("compare.choose")
  const loading = useQuery(readComparedPair)
  const pair = loading.data
  if (!pair) return <WaitingPage title={title} loading={loading} />
  return (
    <StackPage
      fixed
      title={title}
      footer={
        <ActionButton
          preset="primary"
          label={t("action.done")}
          onPress={() => navigation.goBack()}
        />
      }
    >
      <PairChooser
        pair={pair}
        slotNames={[t("compare.first"), t("compare.second")]}
        preview={(room) => <SideBySide {...{ pair, room }} />}
        onChange={(next) =>
          keepComparedPair(
            diary,
            next.map(({ id }) => id),
          ).catch((error) => toast(describeError(error)))
        }
      />
    </StackPage>
  )
}

const captionOf = (photo: Photo) => dotted(t(`photo.${photo.tag}`), formatDay(photo.localDate))

function Fitted({ photo, frame }: { photo: Photo; frame: Size }): ReactElement {
  return (
    <View style={[$mat, frame]}>
      <StoredPhoto
        full
        fileName={photo.fileName}
        label={captionOf(photo)}
        style={fittedSize({ picture: photo, frame })}
      />
    </View>
  )
}

interface LayoutProps {
  pair: Photo[]
  room: Size
}

function frameOf(pair: Photo[], { width, height }: Size): Size {
  const tallest = Math.max(...pair.map((photo) => photo.height / photo.width))
  return { width, height: Math.min(height, width * tallest) }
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

const $mat: ViewStyle = { ...$centred, backgroundColor: colours.text }
const $caption: TextStyle = { flex: 1, textAlign: "center" }
