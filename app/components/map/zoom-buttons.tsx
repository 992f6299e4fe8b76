import type { ReactElement, RefObject } from "react"
import { IconButton } from "app/components/basics/icon-button"
import { t } from "app/i18n/i18n"
import type { CanvasHandle } from "./map-canvas"

const ZOOM_STEP = 2

export function ZoomButtons({ canvas }: { canvas: RefObject<CanvasHandle | null> }): ReactElement {
  const zoomBy = (factor: number) => () => canvas.current?.zoomBy(factor)
  return (
    <>
      <IconButton
        repeatable
        icon="zoom-out"
        label={t("map.zoomOut")}
        onPress={zoomBy(1 / ZOOM_STEP)}
      />
      <IconButton repeatable icon="zoom-in" label={t("map.zoomIn")} onPress={zoomBy(ZOOM_STEP)} />
      <IconButton icon="fit-screen" label={t("map.resetZoom")} onPress={zoomBy(0)} />
    </>
  )
}
