import { type ComponentProps, type ReactElement, useCallback, useState } from "react"
import { PixelRatio, type TextStyle, View, type ViewStyle } from "react-native"
import { AppText } from "app/components/basics/app-text"
import { MapDrawing } from "app/components/map/map-drawing"
import { Snapshot } from "app/components/photos/snapshot"
import { StoredPhoto } from "app/components/photos/stored-photo"
import type { MapKey } from "app/rules/map-key"
import { Refusal } from "app/rules/problem"
import type { Photo, Product, TreatmentMap } from "app/rules/records"
import { pairSizes, SHARED_MAP_WIDTH } from "app/rules/share-layout"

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

interface PairImageProps extends Outcome {
  pair: Photo[]
  captions: string[]
}

export function PairImage({ pair, captions, onCapture, onError }: PairImageProps): ReactElement {
  const [shown, setShown] = useState<string[]>([])
  const missing = useCallback(() => onError(new Refusal({ code: "photoFileMissing" })), [onError])
  const ratio = PixelRatio.get()
  const sizes = pairSizes(pair).map(({ width, height }) => ({
    width: width / ratio,
    height: height / ratio,
  }))
  const width = sizes[0].width + sizes[1].width
  const fontSize = Math.min(width / 30, ...sizes.map((size) => size.width / 5))
  return (
    <Snapshot ready={pair.every(({ id }) => shown.includes(id))} {...{ width, onCapture, onError }}>
      <View style={$pair}>
        {pair.map((photo, index) => (
          <View key={photo.id} style={{ width: sizes[index].width }}>
            <StoredPhoto
              full
              fileName={photo.fileName}
              style={sizes[index]}
              onShown={() => setShown((ids) => [...ids, photo.id])}
              onMissing={missing}
            />
            <AppText
              preset="label"
              allowFontScaling={false}
              style={[$caption, { fontSize, lineHeight: fontSize * 1.4, padding: fontSize * 0.3 }]}
            >
              {captions[index]}
            </AppText>
          </View>
        ))}
      </View>
    </Snapshot>
  )
}

const $pair: ViewStyle = { flexDirection: "row" }
const $caption: TextStyle = { textAlign: "center" }
