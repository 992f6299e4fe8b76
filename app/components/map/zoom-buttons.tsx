import type { ReactElement, RefObject } from "react"
import { IconButton } from "app/components/basics/icon-button"
import { t } from "app/i18n/i18n"
import type { CanvasHandle } from "./map-canvas"

export const ZOOM_STEP = 2

interface ZoomButtonsProps {
  canvas: RefObject<CanvasHandle | null>
  isZoomed: boolean
}

export function ZoomButtons({ canvas, isZoomed }: ZoomButtonsProps): ReactElement {
  const zoomBy = (factor: number) => () => canvas.current?.zoomBy(factor)
  return (
    <>
      <IconButton repeatable icon="zoom-in" label={t("map.zoomIn")} onPress={zoomBy(ZOOM_STEP)} />
      {isZoomed && <IconButton icon="fit-screen" label={t("map.resetZoom")} onPress={zoomBy(0)} />}
    </>
  )
}
