import { memo, type ReactNode } from "react"
import { View, type ViewStyle } from "react-native"
import { deviceLocale, dotted } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { markersShown } from "app/i18n/map-words"
import { readableView, rectanglePath, visiblePart } from "app/rules/map/map-framing"
import { type DrawnMark, layOutMap, type MapSubject } from "app/rules/map/map-layout"
import { outlineName } from "app/rules/map/outlines"
import type { Size } from "app/rules/photos/photos"
import type { Product } from "app/rules/records"
import { colours, space } from "app/theme/tokens"
import { MapLegend } from "./map-legend"
import { Markers } from "./markers"
import { OutlinePicture } from "./outline-picture"
import { SideLabels } from "./side-labels"

interface MapDrawingProps extends MapSubject {
  products: Map<string, Product>
  /** Before `scale`. */
  width: number
  tallest?: number
  /** The marks to frame, where they are not the ones shown. */
  framed?: DrawnMark[]
  /** Enlarges everything, for a shared image. */
  scale?: number
  /** Where the products are listed below it anyway. */
  withoutTotals?: boolean
  /** Between the picture and its legend. */
  children?: ReactNode
}

const LOCATOR = { width: 42, height: 56 }

/** A map to look at, with its legend. The editor's canvas is built from the same parts. */
export const MapDrawing = memo(function MapDrawing(props: MapDrawingProps) {
  const {
    products,
    width,
    tallest = (width * 4) / 3,
    framed,
    scale,
    withoutTotals,
    children,
    ...subject
  } = props
  const { outline, points, numbered } = subject
  const view = readableView({ outline, points: framed ?? points }, { width, height: tallest })
  const layout = layOutMap(subject, view, deviceLocale().decimalMark)
  const part = visiblePart(view.placement, view.frame)
  const by = scale ?? 1
  const scaled = (size: Size) => ({ width: size.width * by, height: size.height * by })
  const shown =
    !layout.isDense && layout.markers.some(({ text }) => text) && markersShown(points, numbered)

  return (
    <View style={$drawing}>
      <View style={[$middle, { width: width * by }]}>
        <SideLabels outline={outline} scale={by} shared={!!scale}>
          {view.isCropped && (
            <View testID="map-locator">
              <OutlinePicture
                outline={outline}
                {...scaled(LOCATOR)}
                strokes={[{ d: rectanglePath(part), stroke: colours.action, strokeWidth: 20 }]}
              />
            </View>
          )}
        </SideLabels>
        <View style={[$clipped, scaled(view.frame)]}>
          <OutlinePicture {...{ outline, part }} {...scaled(view.frame)} shades={layout.shades} />
          <Markers {...{ outline, layout }} scale={by} />
        </View>
      </View>
      {children}
      <View style={{ paddingHorizontal: space.md * by }}>
        <MapLegend
          {...subject}
          {...{ products, scale, withoutTotals }}
          isDense={layout.isDense}
          caption={
            !!scale && dotted(outlineName(outline), shown && t("map.markersShow", { shown }))
          }
        />
      </View>
    </View>
  )
})

const $drawing: ViewStyle = { direction: "ltr", backgroundColor: colours.card }
const $middle: ViewStyle = { alignSelf: "center" }
const $clipped: ViewStyle = { overflow: "hidden" }
