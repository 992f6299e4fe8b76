import { observer } from "mobx-react-lite"
import { type TextStyle, View, type ViewStyle } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { AppText } from "app/components/basics/app-text"
import { IconButton } from "app/components/basics/icon-button"
import { useDialogs } from "app/components/dialogs/dialogs"
import { BareInput, FieldError } from "app/components/forms/fields"
import { describeProblem } from "app/i18n/describe"
import { deviceLocale, dotted } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { pointPlace } from "app/i18n/map-words"
import { MapEditor } from "app/models/editors/map-editor"
import { pointProblems } from "app/rules/draft-maps"
import { productDetails } from "app/rules/map-edits"
import type { Product } from "app/rules/records"
import { ProductAmountFields } from "app/screens/shared/product-amount-fields"
import { $fill, $invisible, $overlay, $row, space, TOUCH_TARGET } from "app/theme/tokens"
import { DeletedNote, PointList } from "./point-list"

interface PointPanelProps {
  map: MapEditor
  products: Map<string, Product>
}

const NO_POINT = {
  id: "",
  x: 0,
  y: 0,
  productId: null,
  unit: null,
  amount: "",
  technique: "",
  note: "",
}

/** It has one height with or without a point, so the first tap does not move the outline. */
export const PointPanel = observer(function PointPanel({ map, products }: PointPanelProps) {
  const dialogs = useDialogs()
  const { selected, fillable } = map
  const point = selected ?? NO_POINT
  const problems = pointProblems(point, deviceLocale().decimalMark)
  // On the way to "0.5" the field holds "0", and an error then would shift the outline.
  const unfinished = /^\s*0?[.,]?0{0,2}$/.test(point.amount) && !map.showsEveryProblem
  const wrongText = (["technique", "note"] as const).find((name) => problems[name])
  const error = wrongText
    ? `${t(`field.${wrongText}`)}: ${describeProblem(problems[wrongText])}`
    : describeProblem(map.problem)
  const showList = () =>
    dialogs.show(t("map.list"), (close) => (
      <PointList map={map} products={products} onPicked={close} />
    ))

  const textField = (name: "technique" | "note") => (
    <BareInput
      aria-label={t(`field.${name}`)}
      placeholder={t(`field.${name}`)}
      editable={!!selected}
      invalid={!!problems[name]}
      value={point[name]}
      onChangeText={(text) => map.edit(point.id, { [name]: text })}
      style={$text}
    />
  )

  return (
    <View>
      <View style={$title}>
        <AppText preset="label" numberOfLines={1} style={$fill}>
          {selected &&
            dotted(map.points.indexOf(selected) + 1, pointPlace(map.now.outline, selected))}
        </AppText>
        {fillable.length > 0 && (
          <ActionButton
            preset="plain"
            label={t("map.fillEmpty", { count: fillable.length })}
            style={$fillButton}
            onPress={() => map.fill()}
          />
        )}
        <IconButton icon="format-list-numbered" label={t("map.list")} onPress={showList} />
        <IconButton
          icon="delete-outline"
          label={t("map.deletePoint")}
          disabled={!selected}
          onPress={() => map.remove(point.id)}
        />
      </View>
      <View>
        <View aria-hidden={!selected} style={[$fields, !selected && $invisible]}>
          <ProductAmountFields
            forPoint
            value={point}
            products={products}
            problems={unfinished ? {} : problems}
            onChange={(change) => map.edit(point.id, change)}
            onProduct={(product) => map.edit(point.id, productDetails(point, product))}
          />
          <View style={$row}>
            {textField("technique")}
            {textField("note")}
          </View>
        </View>
        {!selected && (
          <View style={$hint}>
            {map.deletedNumber ? (
              <DeletedNote map={map} />
            ) : (
              <>
                <AppText preset="label" style={$centredText}>
                  {t("map.hint")}
                </AppText>
                <AppText preset="quiet" style={$centredText}>
                  {t("map.hintMore")}
                </AppText>
              </>
            )}
          </View>
        )}
      </View>
      {error && <FieldError text={error} />}
    </View>
  )
})

// Its buttons are taller than its words, and reach into the room above and below.
const $title: ViewStyle = {
  ...$row,
  gap: 0,
  zIndex: 1,
  marginTop: -space.hair,
  marginBottom: -space.xs,
}
const $fillButton: ViewStyle = { paddingHorizontal: space.tiny }
const $fields: ViewStyle = { gap: 6 }
const $text: TextStyle = { flex: 1, minWidth: 0, minHeight: TOUCH_TARGET }
const $hint: ViewStyle = { ...$overlay, justifyContent: "center" }
const $centredText: TextStyle = { textAlign: "center" }
