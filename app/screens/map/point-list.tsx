import { observer } from "mobx-react-lite"
import { useState } from "react"
import { View } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { IconButton } from "app/components/basics/icon-button"
import { UndoNote } from "app/components/layout/feedback"
import { MenuRow } from "app/components/layout/surfaces"
import { deviceLocale, dotted } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { placeName, pointLine } from "app/i18n/map-words"
import type { MapEditor } from "app/models/editors/map-editor"
import { describePoints } from "app/rules/draft-maps"
import { listPlaces } from "app/rules/places"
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
  const { outline } = map.now
  const pick = (act: () => void) => () => {
    act()
    onPicked()
  }

  if (adding) {
    return listPlaces(outline).map((place) => (
      <MenuRow
        key={placeName(place)}
        label={placeName(place)}
        onPress={pick(() => map.add(place))}
      />
    ))
  }

  const { deletedNumber } = map
  const rows = describePoints(map.points, deviceLocale().decimalMark).map((point, index) => (
    <View key={point.id} style={$row}>
      <View style={$fill}>
        <MenuRow
          label={dotted(index + 1, pointLine(outline, point, products))}
          detail={point.note}
          chosen={point.id === map.selected?.id}
          onPress={pick(() => map.select(point.id))}
        />
      </View>
      <IconButton
        icon="delete-outline"
        label={t("map.deleteNumbered", { number: index + 1 })}
        onPress={() => map.remove(point.id)}
      />
    </View>
  ))
  // It takes the deleted row's place, so that no other point's bin slides under the finger.
  if (deletedNumber) rows.splice(deletedNumber - 1, 0, <DeletedNote key="deleted" map={map} />)
  return (
    <>
      <ActionButton icon="add" label={t("map.addByPlace")} onPress={() => setAdding(true)} />
      {rows}
    </>
  )
})

export const DeletedNote = observer(function DeletedNote({ map }: { map: MapEditor }) {
  return (
    <UndoNote
      text={t("map.deleted", { number: map.deletedNumber ?? 0 })}
      onUndo={() => map.undo()}
    />
  )
})
