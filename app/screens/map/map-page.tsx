import { observer } from "mobx-react-lite"
import { useRef, useState } from "react"
import { ScrollView, View, type ViewStyle } from "react-native"
import { Chip } from "app/components/basics/chips"
import { Measured } from "app/components/basics/measured"
import { Callout } from "app/components/layout/feedback"
import { Page } from "app/components/layout/page"
import { type CanvasHandle, type CanvasState, MapCanvas } from "app/components/map/map-canvas"
import { MapLegend } from "app/components/map/map-legend"
import { deviceLocale, formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import type { MapEditor } from "app/models/editors/map-editor"
import { SessionEditor } from "app/models/editors/session-editor"
import { SketchEditor } from "app/models/editors/sketch-editor"
import { useQuery } from "app/models/hooks/use-query"
import { readPreviousPoints } from "app/models/queries/editor-context"
import { useKeyboardOpen } from "app/platform/keyboard"
import { describePoints } from "app/rules/editor/draft-maps"
import { hasMidline } from "app/rules/map/map-edits"
import { keyOf } from "app/rules/map/map-key"
import { allPoints } from "app/rules/map/map-totals"
import { REACH } from "app/rules/map/touches"
import type { Day, Product } from "app/rules/records"
import { $column, $fill, colours, space, TOUCH_TARGET } from "app/theme/tokens"
import { MapTools } from "./map-tools"
import { MarkPanel } from "./mark-panel"
import { OutlineBar } from "./outline-bar"

interface MapPageProps {
  editor: SessionEditor | SketchEditor
  products: Map<string, Product>
  onDone(): void
}

/** The one map editor, for sessions and sketches. */
export const MapPage = observer(function MapPage({ editor, products, onDone }: MapPageProps) {
  const { map, keepError } = editor
  const typing = useKeyboardOpen()
  const canvas = useRef<CanvasHandle>(null)
  const [{ isZoomed, isDense }, setState] = useState<CanvasState>({
    isZoomed: false,
    isDense: false,
  })
  const { outline, maps, shape } = map.now
  const { numbered, mirror } = map
  const { data } = useQuery(readPreviousPoints, outline, editor.standing)
  const previous = data?.outline === outline ? data : null
  const faintPoints = map.showsPrevious ? previous?.points : undefined
  const faintLabel = map.showsPreviousAmounts ? (text: string) => t("map.was", { text }) : undefined
  const { decimalMark } = deviceLocale()
  const mapKey = keyOf([...describePoints(allPoints(maps), decimalMark), ...(faintPoints ?? [])])
  const subject = {
    outline,
    points: describePoints(map.points, decimalMark),
    mapKey,
    numbered,
    faintPoints,
    faintLabel,
  }

  return (
    <Page fixed>
      {!typing && (
        <OutlineBar {...{ maps, outline }} onChange={(next) => map.show(next)} onBack={onDone} />
      )}
      <View style={$fill}>
        <Measured style={$stage}>
          {(frame) => (
            <MapCanvas
              key={outline}
              ref={canvas}
              {...subject}
              frame={frame}
              showsMidline={mirror && hasMidline(outline)}
              selectedIds={map.withTwins(map.selection).map(({ id }) => id)}
              lookAt={map.undoneAt}
              reach={shape === "points" ? REACH : -1}
              edits={shape === "points" ? map : undefined}
              onPick={(id) => map.select(id)}
              onTap={(at, pixel) => map.tap(at, pixel)}
              onState={setState}
            />
          )}
        </Measured>
        {!typing && <MapSwitches map={map} previousDate={previous?.date} />}
      </View>
      {!typing && (
        <ScrollView tabIndex={0} style={$legend} contentContainerStyle={$legendContent}>
          <MapLegend {...subject} {...{ products, isDense }} scale={6 / 7} />
        </ScrollView>
      )}
      <View style={$panel}>
        <MarkPanel map={map} products={products} />
        <Callout text={keepError && t("draft.notKept", { cause: keepError })} />
      </View>
      <MapTools {...{ map, products, canvas, isZoomed, onDone }} />
    </Page>
  )
})

const MapSwitches = observer(function MapSwitches({
  map,
  previousDate,
}: {
  map: MapEditor
  previousDate?: Day
}) {
  return (
    <>
      <Chip
        role="switch"
        icon="flip"
        label={t("map.mirror")}
        chosen={map.mirror}
        style={$mirror}
        onPress={() => map.toggle("mirror")}
      />
      {previousDate && (
        <Chip
          role="switch"
          icon="history"
          label={t("map.previous")}
          aria-label={t("map.previousOf", { date: formatDay(previousDate) })}
          chosen={map.showsPrevious}
          style={$previous}
          onPress={() => map.toggle("showsPrevious")}
        />
      )}
    </>
  )
})

const $stage: ViewStyle = { flex: 1, minHeight: TOUCH_TARGET, backgroundColor: colours.card }
const $floating: ViewStyle = {
  position: "absolute",
  bottom: space.tiny,
  paddingHorizontal: 10,
  gap: space.tiny,
}
const $mirror: ViewStyle = { ...$floating, left: space.tiny }
const $previous: ViewStyle = { ...$floating, right: space.tiny }
const $legend: ViewStyle = { flexGrow: 0, flexShrink: 0, height: 46, backgroundColor: colours.card }
const $legendContent: ViewStyle = {
  ...$column,
  paddingHorizontal: space.sm,
  paddingTop: space.hair,
}
const $panel: ViewStyle = { ...$column, gap: space.tiny, paddingHorizontal: space.sm }
