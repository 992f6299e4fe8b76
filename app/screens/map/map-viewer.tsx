import { type ReactElement, useRef, useState } from "react"
import { ScrollView, View, type ViewStyle } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { AppText, TextGrowth } from "app/components/basics/app-text"
import { IconButton } from "app/components/basics/icon-button"
import { Measured } from "app/components/basics/measured"
import { useDialogs } from "app/components/dialogs/dialogs"
import { type CanvasHandle, type CanvasState, MapCanvas } from "app/components/map/map-canvas"
import { LabelSwitch, MapLegend } from "app/components/map/map-legend"
import { ZoomButtons } from "app/components/map/zoom-buttons"
import { dotted, formatAmount } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { placeName, markSummary, pointName } from "app/i18n/map-words"
import { batchesOf, followUpTexts } from "app/i18n/session-words"
import { useQuery } from "app/models/hooks/use-query"
import { readMapOwner } from "app/models/queries/session-record"
import { type StackProps, useStack } from "app/navigators/routes"
import { concernsPlace } from "app/rules/editor/follow-ups"
import { areaAt } from "app/rules/map/areas"
import { pointsOn } from "app/rules/map/map-edits"
import type { Position } from "app/rules/map/map-geometry"
import { keyOf } from "app/rules/map/map-key"
import { allPoints, findPoint } from "app/rules/map/map-totals"
import { outlineName } from "app/rules/map/outlines"
import { PLACES, placesOf } from "app/rules/map/places"
import { REACH } from "app/rules/map/touches"
import type { Product, Session } from "app/rules/records"
import { StackPage, WaitingPage } from "app/screens/shared/pages"
import { useStartEditor } from "app/screens/shared/use-start-editor"
import { $column, $fill, $row, colours, space } from "app/theme/tokens"

export function MapViewer({ route }: StackProps<"MapViewer">): ReactElement {
  const { id, outline } = route.params
  const title = outlineName(outline)
  const dialogs = useDialogs()
  const canvas = useRef<CanvasHandle>(null)
  const [pickedId, setPickedId] = useState(route.params.pointId)
  const [numbered, setNumbered] = useState(false)
  const [{ isZoomed, isDense }, setState] = useState<CanvasState>({
    isZoomed: true,
    isDense: false,
  })
  const loading = useQuery(readMapOwner, id)
  if (!loading.data) return <WaitingPage title={title} loading={loading} />

  const { maps, session, products } = loading.data
  const points = pointsOn(maps, outline)
  const subject = { outline, points, numbered, mapKey: keyOf(allPoints(maps)) }
  const picked = findPoint(maps, pickedId ?? null)

  function pickArea(at: Position, pixel: number) {
    const key = areaAt(outline, at, REACH * pixel)?.key
    setPickedId(points.find(({ area }) => area === key)?.id)
  }

  async function pickFromList() {
    const choices = points.map((point, index) => ({
      value: point.id,
      label: dotted(index + 1, markSummary(outline, point, products)),
    }))
    setPickedId((await dialogs.choose(t("map.list"), choices, pickedId)) ?? pickedId)
  }

  return (
    <StackPage
      fixed
      title={title}
      actions={
        <IconButton icon="format-list-numbered" label={t("map.list")} onPress={pickFromList} />
      }
    >
      <Measured style={$stage}>
        {(frame) => (
          <MapCanvas
            ref={canvas}
            {...subject}
            startsFramed
            picksLabels
            frame={frame}
            reach={REACH + space.tiny}
            selectedIds={pickedId ? [pickedId] : []}
            onPick={setPickedId}
            onTap={pickArea}
            onState={setState}
          />
        )}
      </Measured>
      <View style={$tools}>
        <LabelSwitch {...{ points, numbered }} onPress={() => setNumbered(!numbered)} />
        <View style={$fill} />
        <ZoomButtons {...{ canvas, isZoomed }} />
      </View>
      {/* One height with or without a point, so that picking one does not move the map. */}
      <View style={$panel}>
        {picked ? (
          <PickedPoint {...picked} {...{ session, products }} />
        ) : (
          <ScrollView tabIndex={0} contentContainerStyle={$facts}>
            <AppText preset="quiet">{t("map.pickHint")}</AppText>
            <MapLegend {...subject} {...{ products, isDense }} />
          </ScrollView>
        )}
      </View>
    </StackPage>
  )
}

type PickedPointProps = NonNullable<ReturnType<typeof findPoint>> & {
  /** Null on a sketch. */
  session: Session | null
  products: Map<string, Product>
}

function PickedPoint({
  outline,
  point,
  number,
  session,
  products,
}: PickedPointProps): ReactElement {
  const navigation = useStack()
  const { newFollowUp } = useStartEditor()
  const dialogs = useDialogs()
  const places = placesOf(outline, point)
  const product = products.get(point.productId ?? "")
  const technique = point.technique || session?.technique
  const used = dotted(
    product?.name,
    product?.brand,
    point.amount !== null && formatAmount(point.amount, point.unit),
    session && batchesOf(session, point.productId),
  )
  async function openHistory() {
    const choices = places.map((value) => ({ value, label: placeName(PLACES.get(value)!) }))
    const place = places.length > 1 ? await dialogs.choose(t("place.history"), choices) : places[0]
    if (place) navigation.push("PlaceHistory", { place })
  }

  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={$facts}>
        <AppText preset="label">{pointName(outline, point, number)}</AppText>
        {!!used && <AppText>{used}</AppText>}
        {!!technique && <AppText preset="quiet">{`${t("field.technique")}: ${technique}`}</AppText>}
        {!!point.note && <AppText selectable>{point.note}</AppText>}
        {session &&
          followUpTexts(
            session,
            (followUp) => !!followUp.spot && places.some((place) => concernsPlace(followUp, place)),
          ).map((line, index) => (
            <AppText key={index} preset="quiet">
              {line}
            </AppText>
          ))}
      </ScrollView>
      <TextGrowth value={1.3}>
        <View style={$actions}>
          {places.length > 0 && (
            <ActionButton label={t("place.history")} style={$action} onPress={openHistory} />
          )}
          {session && (
            <ActionButton
              label={t("followUp.add")}
              style={$action}
              onPress={() =>
                newFollowUp({ sessionId: session.id, spot: { outline, x: point.x, y: point.y } })
              }
            />
          )}
        </View>
      </TextGrowth>
    </>
  )
}

const $stage: ViewStyle = { flex: 1, backgroundColor: colours.card }
const $tools: ViewStyle = {
  ...$row,
  ...$column,
  gap: 0,
  paddingLeft: space.md,
  paddingRight: space.xs,
}
const $panel: ViewStyle = {
  ...$column,
  height: "30%",
  minHeight: 176,
  gap: space.xs,
  paddingHorizontal: space.md,
  paddingBottom: space.xs,
}
const $facts: ViewStyle = { gap: space.hair }
const $actions: ViewStyle = { ...$row, alignItems: "stretch" }
const $action: ViewStyle = {
  flexGrow: 1,
  flexShrink: 1,
  minHeight: 48,
  paddingHorizontal: space.xs,
}
