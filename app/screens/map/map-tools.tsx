import { observer } from "mobx-react-lite"
import type { RefObject } from "react"
import { Keyboard, View, type ViewStyle } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { IconButton } from "app/components/basics/icon-button"
import { useDialogs } from "app/components/dialogs/dialogs"
import { SwitchRow } from "app/components/forms/fields"
import { MenuRow } from "app/components/layout/surfaces"
import type { CanvasHandle } from "app/components/map/map-canvas"
import { ZOOM_STEP, ZoomButtons } from "app/components/map/zoom-buttons"
import { t } from "app/i18n/i18n"
import type { MapEditor } from "app/models/editors/map-editor"
import { useKeyboardOpen } from "app/platform/keyboard"
import type { Product } from "app/rules/records"
import { $column, $row, space } from "app/theme/tokens"
import { PointList } from "./point-list"

interface MapToolsProps {
  map: MapEditor
  products: Map<string, Product>
  canvas: RefObject<CanvasHandle | null>
  isZoomed: boolean
  onDone(): void
}

export const MapTools = observer(function MapTools({
  map,
  products,
  canvas,
  isZoomed,
  onDone,
}: MapToolsProps) {
  const dialogs = useDialogs()
  const typing = useKeyboardOpen()

  async function more() {
    const showList = () =>
      dialogs.show(t("map.list"), (close) => (
        <PointList map={map} products={products} onPicked={close} />
      ))
    const act = await dialogs.show<() => unknown>(t("map.more"), (close) => (
      <>
        {map.history.canRedo && (
          <MenuRow
            icon="redo"
            label={t("map.redo")}
            chosen={false}
            onPress={() => close(() => map.redo())}
          />
        )}
        {map.fillable.length > 0 && (
          <MenuRow
            icon="format-color-fill"
            label={t("map.fillEmpty", { count: map.fillable.length })}
            chosen={false}
            onPress={() => close(() => map.fill())}
          />
        )}
        {isZoomed && (
          <MenuRow
            icon="zoom-out"
            label={t("map.zoomOut")}
            chosen={false}
            onPress={() => close(() => canvas.current?.zoomBy(1 / ZOOM_STEP))}
          />
        )}
        <MenuRow
          icon="format-list-numbered"
          label={t("map.list")}
          onPress={() => close(showList)}
        />
        <SwitchRow
          icon="tag"
          label={t("map.numbersShown")}
          value={map.numbered}
          onChange={() => close(() => map.toggle("numbered"))}
        />
        {map.showsPrevious && (
          <SwitchRow
            icon="history"
            label={t("map.previousAmounts")}
            value={map.showsPreviousAmounts}
            onChange={() => close(() => map.toggle("showsPreviousAmounts"))}
          />
        )}
      </>
    ))
    act?.()
  }

  return (
    <View style={$tools}>
      <IconButton
        repeatable
        icon="undo"
        label={t("map.undo")}
        disabled={!map.history.canUndo}
        onPress={() => map.undo()}
      />
      {!typing && <ZoomButtons {...{ canvas, isZoomed }} />}
      <IconButton icon="more-horiz" label={t("map.more")} onPress={more} />
      {typing && (
        // A phone's decimal keypad has no key that closes it.
        <ActionButton label={t("map.hideKeyboard")} style={$done} onPress={Keyboard.dismiss} />
      )}
      <ActionButton preset="primary" label={t("action.done")} style={$done} onPress={onDone} />
    </View>
  )
})

const $tools: ViewStyle = { ...$row, ...$column, gap: 0, padding: 6, paddingRight: space.sm }
const $done: ViewStyle = { flexGrow: 1, minHeight: 48, marginLeft: space.tiny }
