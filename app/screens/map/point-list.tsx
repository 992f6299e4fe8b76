import { observer } from "mobx-react-lite"
import { useState } from "react"
import { View } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { IconButton } from "app/components/basics/icon-button"
import { UndoNote } from "app/components/layout/feedback"
import { MenuRow } from "app/components/layout/surfaces"
import { deviceLocale, dotted } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { markCountText, markNumber, placeName, markSummary } from "app/i18n/map-words"
import type { MapEditor } from "app/models/editors/map-editor"
import { describePoints } from "app/rules/editor/draft-maps"
import { areasOn, type Place, placeKey } from "app/rules/map/areas"
import { countMarks } from "app/rules/map/map-totals"
import { listPlaces } from "app/rules/map/places"
import type { Product } from "app/rules/records"
import { $fill, $row } from "app/theme/tokens"

interface PointListProps {
  map: MapEditor
  products: Map<string, Product>
  /** Returns to the panel, which edits the selected point. */
  onPicked(): void
}

/** Everything that the canvas can do, for someone who cannot see or touch it. */
export const PointList = observer(function PointList({ map, products, onPicked }: PointListProps) {
  const [adding, setAdding] = useState(false)
  const { outline, shape } = map.now
  const pick = (act: () => void) => () => {
    act()
    onPicked()
  }

  if (adding) {
    const row = (place: Place, add: () => void) => (
      <MenuRow key={placeKey(place)} label={placeName(place)} onPress={pick(add)} />
    )
    return shape === "areas"
      ? areasOn(outline).map((area) => row(area, () => map.shade([area])))
      : listPlaces(outline).map((place) => row(place, () => map.add(place)))
  }

  function remove(id: string) {
    map.select(id)
    map.remove(id)
  }
  const rows = describePoints(map.points, deviceLocale().decimalMark).map((point, index) => (
    <View key={point.id} style={$row}>
      <View style={$fill}>
        <MenuRow
          label={dotted(index + 1, markSummary(outline, point, products))}
          detail={point.note}
          chosen={point.id === map.selected?.id}
          onPress={pick(() => map.select(point.id))}
        />
      </View>
      <IconButton
        icon="delete-outline"
        label={t("map.deleteNamed", { name: markNumber(point, index + 1).toLowerCase() })}
        onPress={() => remove(point.id)}
      />
    </View>
  ))
  // It takes the deleted row's place, so that no other point's bin slides under the finger.
  if (map.deleted) rows.splice(map.deleted.number - 1, 0, <DeletedNote key="deleted" map={map} />)
  return (
    <>
      <ActionButton
        icon="add"
        label={t(shape === "areas" ? "map.shadeByName" : "map.addByPlace")}
        onPress={() => setAdding(true)}
      />
      {rows}
    </>
  )
})

export const DeletedNote = observer(function DeletedNote({ map }: { map: MapEditor }) {
  if (!map.deleted) return null
  const { marks, number } = map.deleted
  const name = marks.length > 1 ? markCountText(countMarks(marks)) : markNumber(marks[0], number)
  return <UndoNote text={t("map.deleted", { name })} onUndo={() => map.undo()} />
})
