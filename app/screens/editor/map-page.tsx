import { observer } from "mobx-react-lite"
import { useRef, useState } from "react"
import { Keyboard, View, type ViewStyle } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { Chip, ChipGroup, SideScroller } from "app/components/basics/chips"
import { useDialogs } from "app/components/dialogs/dialogs"
import { IconButton } from "app/components/basics/icon-button"
import { useKeyboardOpen } from "app/platform/keyboard"
import { type CanvasHandle, MapCanvas } from "app/components/map/map-canvas"
import { MapLegend } from "app/components/map/map-legend"
import { Measured } from "app/components/basics/measured"
import { Page } from "app/components/layout/page"
import { deviceLocale, formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import type { MapEditor } from "app/models/editors/map-editor"
import { type momentOf, readPreviousPoints } from "app/models/queries/previous-points"
import { useQuery } from "app/models/hooks/use-query"
import { measurePoints } from "app/rules/draft-maps"
import { allPoints, productOrder } from "app/rules/map-totals"
import { OUTLINES, type Product } from "app/rules/records"
import { $column, $fill, $row, colours, space, TOUCH_TARGET } from "app/theme/tokens"
import { PointList } from "./point-list"
import { PointPanel } from "./point-panel"

interface MapPageProps {
  map: MapEditor
  products: Map<string, Product>
  moment: ReturnType<typeof momentOf>
  onDone(): void
}

const ZOOM_STEP = 2

/** The one map editor, for sessions and sketches. */
export const MapPage = observer(function MapPage({ map, products, moment, onDone }: MapPageProps) {
  const dialogs = useDialogs()
  const typing = useKeyboardOpen()
  const canvas = useRef<CanvasHandle>(null)
  const [overlaid, setOverlaid] = useState(false)
  const { outline, maps } = map.now
  const { points, selected, fillable } = map
  const order = productOrder(allPoints(maps))
  const { data } = useQuery(readPreviousPoints, outline, moment)
  const previous = data?.outline === outline ? data : null

  const outlines = OUTLINES.map((value) => {
    const [name, count] = [t(`outline.${value}`), map.pointsOn(value).length]
    return { value, label: count ? t("map.outlineWithCount", { outline: name, count }) : name }
  })
  const showList = () =>
    dialogs.show(t("map.list"), (close) => (
      <PointList map={map} products={products} onPicked={close} />
    ))

  return (
    <Page fixed>
      {!typing && (
        <View style={$top}>
          <IconButton icon="arrow-back" label={t("action.back")} onPress={onDone} />
          <View style={$fill}>
            <ChipGroup
              oneLine
              label={t("map.outlines")}
              choices={outlines}
              value={outline}
              onChange={(next) => map.show(next)}
            />
          </View>
        </View>
      )}
      <Measured style={$stage}>
        {(frame) => (
          <MapCanvas
            key={outline}
            ref={canvas}
            {...{ frame, outline, points, order, selected }}
            faintPoints={overlaid ? previous?.points : undefined}
            actions={map}
          />
        )}
      </Measured>
      {!typing && (
        <View style={$strip}>
          <View style={$fill}>
            <SideScroller>
              <View style={$legend}>
                <MapLegend
                  brief
                  points={measurePoints(points, deviceLocale().decimalMark)}
                  {...{ order, products }}
                />
              </View>
            </SideScroller>
          </View>
          {fillable > 0 && (
            <Chip
              icon="done-all"
              label={t("map.fillEmpty", { count: fillable })}
              onPress={() => map.fillEmpty()}
            />
          )}
          {previous && (
            <Chip
              role="switch"
              icon="history"
              chosen={overlaid}
              label={formatDay(previous.date)}
              aria-label={t("map.previous", { date: formatDay(previous.date) })}
              onPress={() => setOverlaid(!overlaid)}
            />
          )}
        </View>
      )}
      <View style={$panel}>
        <PointPanel map={map} products={products} onList={showList} />
      </View>
      <View style={$tools}>
        <IconButton
          icon="undo"
          label={t("map.undo")}
          disabled={!map.past.length}
          onPress={() => map.undo()}
        />
        <IconButton
          icon="redo"
          label={t("map.redo")}
          disabled={!map.future.length}
          onPress={() => map.redo()}
        />
        <IconButton
          icon="zoom-out"
          label={t("map.zoomOut")}
          onPress={() => canvas.current?.zoomBy(1 / ZOOM_STEP)}
        />
        <IconButton
          icon="zoom-in"
          label={t("map.zoomIn")}
          onPress={() => canvas.current?.zoomBy(ZOOM_STEP)}
        />
        <IconButton
          icon="fit-screen"
          label={t("map.resetZoom")}
          onPress={() => canvas.current?.zoomBy(0)}
        />
        {typing ? (
          // A phone's decimal keypad has no key that closes it.
          <ActionButton label={t("map.hideKeyboard")} style={$done} onPress={Keyboard.dismiss} />
        ) : (
          <ActionButton preset="primary" label={t("action.done")} style={$done} onPress={onDone} />
        )}
      </View>
    </Page>
  )
})

const $top: ViewStyle = { ...$row, ...$column, gap: 0, padding: space.tiny, paddingRight: 0 }
const $stage: ViewStyle = { flex: 1, backgroundColor: colours.card }
const $strip: ViewStyle = {
  ...$column,
  ...$row,
  minHeight: TOUCH_TARGET + space.tiny,
  paddingTop: space.tiny,
  paddingHorizontal: space.sm,
}
// Two lines at a time, and further products to the side.
const $legend: ViewStyle = { flexWrap: "wrap", maxHeight: TOUCH_TARGET, columnGap: space.md }
const $panel: ViewStyle = { ...$column, paddingHorizontal: space.sm }
const $tools: ViewStyle = { ...$row, ...$column, flexWrap: "wrap", gap: 0, padding: space.xs }
const $done: ViewStyle = { flexGrow: 1, minHeight: 48, marginLeft: space.tiny }
