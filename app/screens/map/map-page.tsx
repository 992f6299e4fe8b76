import { observer } from "mobx-react-lite"
import { useRef } from "react"
import { Keyboard, View, type ViewStyle } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { Chip } from "app/components/basics/chips"
import { IconButton } from "app/components/basics/icon-button"
import { Measured } from "app/components/basics/measured"
import { Callout } from "app/components/layout/feedback"
import { Page } from "app/components/layout/page"
import { type CanvasHandle, MapCanvas } from "app/components/map/map-canvas"
import { BriefLegend, LabelSwitch } from "app/components/map/map-legend"
import { ZoomButtons } from "app/components/map/zoom-buttons"
import { deviceLocale, formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { SessionEditor } from "app/models/editors/session-editor"
import { SketchEditor } from "app/models/editors/sketch-editor"
import { useQuery } from "app/models/hooks/use-query"
import { readPreviousPoints } from "app/models/queries/editor-context"
import { useKeyboardOpen } from "app/platform/keyboard"
import { describePoints } from "app/rules/draft-maps"
import { hasMidline } from "app/rules/map-edits"
import { allPoints, productOrder } from "app/rules/map-totals"
import type { Product } from "app/rules/records"
import { $column, $fill, $row, colours, space, TOUCH_TARGET } from "app/theme/tokens"
import { OutlineBar } from "./outline-bar"
import { PointPanel } from "./point-panel"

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
  const { outline, maps } = map.now
  const { selected, numbered, mirror } = map
  const points = describePoints(map.points, deviceLocale().decimalMark)
  const order = productOrder(allPoints(maps))
  const { data } = useQuery(readPreviousPoints, outline, editor.standing)
  const previous = data?.outline === outline ? data : null
  const faintPoints = map.showsPrevious ? previous?.points : undefined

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
              {...{ frame, outline, points, order, numbered, faintPoints }}
              showsFaintAmounts={map.showsPreviousAmounts}
              showsMidline={mirror && hasMidline(outline)}
              selectedId={selected?.id}
              onSelect={(id) => map.select(id)}
              edits={map}
            />
          )}
        </Measured>
        {!typing && (
          <>
            <Chip
              role="switch"
              icon="flip"
              label={t("map.mirror")}
              chosen={mirror}
              style={$mirror}
              onPress={() => map.toggle("mirror")}
            />
            {previous && (
              <Chip
                role="switch"
                icon="history"
                label={t("map.previous")}
                aria-label={t("map.previousOf", { date: formatDay(previous.date) })}
                chosen={map.showsPrevious}
                style={$previous}
                onPress={() => map.toggle("showsPrevious")}
              />
            )}
            {previous && map.showsPrevious && (
              <Chip
                role="switch"
                label={t("map.previousAmounts")}
                chosen={map.showsPreviousAmounts}
                style={$previousAmounts}
                onPress={() => map.toggle("showsPreviousAmounts")}
              />
            )}
          </>
        )}
      </View>
      {!typing && (
        <View style={$strip}>
          <BriefLegend {...{ points, order, products }} />
          <LabelSwitch {...{ points, numbered }} onPress={() => map.toggle("numbered")} />
        </View>
      )}
      <View style={$panel}>
        <PointPanel map={map} products={products} />
        <Callout text={keepError && t("draft.notKept", { cause: keepError })} />
      </View>
      <View style={$tools}>
        <IconButton
          repeatable
          icon="undo"
          label={t("map.undo")}
          disabled={!map.past.length}
          onPress={() => map.undo()}
        />
        <IconButton
          repeatable
          icon="redo"
          label={t("map.redo")}
          disabled={!map.future.length}
          onPress={() => map.redo()}
        />
        <ZoomButtons canvas={canvas} />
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

const $stage: ViewStyle = { flex: 1, minHeight: TOUCH_TARGET, backgroundColor: colours.card }
const $floating: ViewStyle = {
  position: "absolute",
  bottom: space.tiny,
  paddingHorizontal: 10,
  gap: space.tiny,
}
const $mirror: ViewStyle = { ...$floating, left: space.tiny }
const $previous: ViewStyle = { ...$floating, right: space.tiny }
const $previousAmounts: ViewStyle = { ...$previous, bottom: TOUCH_TARGET + space.xs }
const $strip: ViewStyle = {
  ...$column,
  flexDirection: "row",
  height: TOUCH_TARGET,
  paddingHorizontal: space.sm,
}
const $panel: ViewStyle = { ...$column, gap: space.tiny, paddingHorizontal: space.sm }
const $tools: ViewStyle = { ...$row, ...$column, flexWrap: "wrap", gap: 0, padding: 6 }
const $done: ViewStyle = { flexGrow: 1, minHeight: 48, marginLeft: space.tiny }
