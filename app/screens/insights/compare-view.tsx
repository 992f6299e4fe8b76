import { type ReactElement, useState } from "react"
import { type TextStyle, View, type ViewStyle } from "react-native"
import { AppText } from "app/components/basics/app-text"
import { ChipGroup } from "app/components/basics/chips"
import { NothingHere, Pending } from "app/components/layout/feedback"
import { Measured } from "app/components/basics/measured"
import { PhotoTiles } from "app/components/photos/photo-tiles"
import { Scrubber } from "app/components/gestures/scrubber"
import { StoredPhoto } from "app/components/photos/stored-photo"
import { readPhotoPair } from "app/db/insights"
import { dotted, formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import type { Catalogue } from "app/models/queries/catalogue"
import { useQuery } from "app/models/hooks/use-query"
import { useSessionBrowser } from "app/models/hooks/use-session-browser"
import { fittedSize } from "app/rules/map-geometry"
import type { Size } from "app/rules/photos"
import type { Photo } from "app/rules/records"
import { $centred, $row, $stack, colours, space } from "app/theme/tokens"
import { sessionLabel, SessionPicker } from "./session-picker"

const LAYOUTS = ["sideBySide", "slider"] as const
const SLOTS = ["first", "second"] as const
const SLIDER_STEPS = 100

export function CompareView({ treatments }: Catalogue): ReactElement {
  const browser = useSessionBrowser({ withPhotos: true })
  const [layout, setLayout] = useState<(typeof LAYOUTS)[number]>("sideBySide")
  const [slot, setSlot] = useState(0)
  const [picked, setPicked] = useState<string[]>([])
  const { data: pair, ...pending } = useQuery(readPhotoPair, picked)
  if (!pair) return <Pending {...pending} />
  if (pair.length < 2) return <NothingHere icon="compare" body={t("compare.empty")} />

  return (
    <>
      <ChipGroup
        label={t("compare.layout")}
        choices={LAYOUTS.map((value) => ({ value, label: t(`compare.${value}`) }))}
        value={layout}
        onChange={setLayout}
      />
      <View style={$stack}>
        <Measured>
          {({ width }) =>
            layout === "slider" ? (
              <UnderSlider {...{ pair, width }} />
            ) : (
              <SideBySide {...{ pair, width }} />
            )
          }
        </Measured>
        <View style={$row}>
          {pair.map((photo, index) => (
            <AppText key={index} preset="quiet" style={$caption}>
              {captionOf(photo)}
            </AppText>
          ))}
        </View>
      </View>
      <ChipGroup
        label={t("compare.slot")}
        choices={SLOTS.map((name, value) => ({ value, label: t(`compare.${name}`) }))}
        value={slot}
        onChange={setSlot}
      />
      <SessionPicker browser={browser}>
        {(session) => (
          <>
            <AppText preset="small">{sessionLabel(session, treatments)}</AppText>
            <PhotoTiles
              photos={session.photos}
              sessionDate={session.localDate}
              choice={{ label: sessionLabel(session, treatments), chosenId: pair[slot].id }}
              onPress={(photo) =>
                setPicked(pair.map((old, index) => (index === slot ? photo : old).id))
              }
            />
          </>
        )}
      </SessionPicker>
    </>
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
  width: number
}

function frameFor(pair: Photo[], width: number): Size {
  const tallest = Math.max(...pair.map((photo) => photo.height / photo.width))
  return { width, height: width * Math.min(tallest, 1.4) }
}

function SideBySide({ pair, width }: LayoutProps): ReactElement {
  const frame = frameFor(pair, (width - space.xs) / 2)
  return (
    <View style={$row}>
      {pair.map((photo, index) => (
        <Fitted key={index} photo={photo} frame={frame} />
      ))}
    </View>
  )
}

function UnderSlider({ pair, width }: LayoutProps): ReactElement {
  const [value, setValue] = useState(SLIDER_STEPS / 2)
  const frame = frameFor(pair, width)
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
