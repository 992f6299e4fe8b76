import {
  type ComponentProps,
  type ReactElement,
  type ReactNode,
  useCallback,
  useState,
} from "react"
import { PixelRatio, type TextStyle, View, type ViewStyle } from "react-native"
import { AppText } from "app/components/basics/app-text"
import { MapDrawing } from "app/components/map/map-drawing"
import { type Arranged, FramedPhoto } from "app/components/photos/framed-photo"
import { Snapshot } from "app/components/photos/snapshot"
import type { MapKey } from "app/rules/map/map-key"
import type { Size } from "app/rules/photos/photos"
import { Refusal } from "app/rules/problem"
import type { Product, TreatmentMap } from "app/rules/records"
import { SHARED_MAP_WIDTH } from "app/rules/share/share-layout"
import { colours } from "app/theme/tokens"

type Outcome = Pick<ComponentProps<typeof Snapshot>, "onCapture" | "onError">

interface MapImageProps extends Outcome {
  map: TreatmentMap
  mapKey: MapKey
  products: Map<string, Product>
  numbered: boolean
}

// The width at which markers and text have their usual size.
const USUAL_WIDTH = 420
const MARGIN = 16

export function MapImage({
  map,
  mapKey,
  products,
  numbered,
  ...outcome
}: MapImageProps): ReactElement {
  const width = SHARED_MAP_WIDTH / PixelRatio.get()
  const scale = width / USUAL_WIDTH
  const { points } = map
  return (
    <Snapshot ready width={width} {...outcome}>
      <View style={{ padding: MARGIN * scale, gap: 4 * scale }}>
        <MapDrawing
          outline={map.baseOutline}
          width={USUAL_WIDTH - 2 * MARGIN}
          {...{ points, mapKey, products, numbered, scale }}
        />
      </View>
    </Snapshot>
  )
}

interface CaptionedRowProps {
  frame: Size
  captions?: string[]
  children: ReactNode[]
}

/** Lays out a preview and its image alike, at any size. */
export function CaptionedRow({ frame, captions, children }: CaptionedRowProps): ReactElement {
  const fontSize = frame.width / 14
  return (
    <View style={$pair}>
      {children.map((photo, slot) => (
        <View key={slot} style={{ width: frame.width }}>
          {photo}
          {captions && (
            <AppText
              preset="label"
              allowFontScaling={false}
              style={[$caption, { fontSize, lineHeight: fontSize * 1.4, padding: fontSize * 0.3 }]}
            >
              {captions[slot]}
            </AppText>
          )}
        </View>
      ))}
    </View>
  )
}

interface PhotosImageProps extends Outcome, Omit<CaptionedRowProps, "children"> {
  photos: Arranged[]
}

export function PhotosImage({
  photos,
  frame: pixels,
  captions,
  onCapture,
  onError,
}: PhotosImageProps): ReactElement {
  const [shown, setShown] = useState<number[]>([])
  const missing = useCallback(() => onError(new Refusal({ code: "photoFileMissing" })), [onError])
  const frame = { width: pixels.width / PixelRatio.get(), height: pixels.height / PixelRatio.get() }
  return (
    <Snapshot
      ready={photos.every((_, slot) => shown.includes(slot))}
      width={frame.width * photos.length}
      {...{ onCapture, onError }}
    >
      <CaptionedRow {...{ frame, captions }}>
        {photos.map((photo, slot) => (
          <FramedPhoto
            key={slot}
            {...photo}
            frame={frame}
            onShown={() => setShown((slots) => [...slots, slot])}
            onMissing={missing}
          />
        ))}
      </CaptionedRow>
    </Snapshot>
  )
}

const $pair: ViewStyle = { flexDirection: "row", direction: "ltr", backgroundColor: colours.card }
const $caption: TextStyle = { textAlign: "center" }
