import { observer } from "mobx-react-lite"
import { type TextStyle, View, type ViewStyle } from "react-native"
import { AppText } from "app/components/basics/app-text"
import { BareInput, FieldError } from "app/components/forms/fields"
import { IconButton } from "app/components/basics/icon-button"
import { describeProblem } from "app/i18n/describe"
import { deviceLocale, dotted } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { pointPlace } from "app/i18n/map-words"
import type { MapEditor } from "app/models/editors/map-editor"
import { pointProblems } from "app/rules/draft-maps"
import type { Product } from "app/rules/records"
import { $centred, $fill, $invisible, $overlay, $row, colours, space } from "app/theme/tokens"
import { ProductAmountFields } from "./product-amount-fields"

interface PointPanelProps {
  map: MapEditor
  products: Map<string, Product>
  onList(): void
}

const NO_POINT = { id: "", x: 0, y: 0, productId: null, unit: null, amount: "", note: "" }

/** It has one height with or without a point, so the first tap does not move the outline. */
export const PointPanel = observer(function PointPanel({ map, products, onList }: PointPanelProps) {
  const { selected } = map
  const point = selected ?? NO_POINT
  const problems = pointProblems(point, deviceLocale().decimalMark)
  // On the way to "0.5" the field holds "0", and an error then would shift the outline.
  const unfinished = /^\s*0?[.,]?0{0,2}$/.test(point.amount) && !map.showsEveryProblem
  const problem = problems.note ?? map.problem
  const title =
    selected && dotted(map.points.indexOf(selected) + 1, pointPlace(map.now.outline, selected))
  const unseen = !selected && $invisible
  return (
    <View style={$fields}>
      <View>
        <View aria-hidden={!selected} style={unseen}>
          <AppText preset="label" numberOfLines={1}>
            {title ?? t("map.title")}
          </AppText>
          <ProductAmountFields
            forPoint
            value={point}
            products={products}
            problems={unfinished ? {} : problems}
            onChange={(change) => map.edit(point.id, change)}
          />
        </View>
        {!selected && (
          <View style={$hint}>
            <AppText preset="label" style={$centredText}>
              {t("map.hint")}
            </AppText>
            <AppText preset="quiet" style={$centredText}>
              {t("map.hintMore")}
            </AppText>
          </View>
        )}
      </View>
      <View style={$lastLine}>
        <View aria-hidden={!selected} style={[$fill, unseen]}>
          <BareInput
            aria-label={t("map.note")}
            placeholder={t("map.note")}
            editable={!!selected}
            invalid={!!problems.note}
            value={point.note}
            onChangeText={(note) => map.edit(point.id, { note })}
            style={$note}
          />
        </View>
        <IconButton icon="format-list-numbered" label={t("map.list")} onPress={onList} />
        <IconButton
          icon="delete-outline"
          label={t("map.deletePoint")}
          disabled={!selected}
          onPress={() => map.remove(point.id)}
        />
      </View>
      {problem && <FieldError text={describeProblem(problem)} />}
    </View>
  )
})

const $fields: ViewStyle = { gap: space.xs }
const $lastLine: ViewStyle = { ...$row, gap: 0 }
const $note: TextStyle = { minHeight: 44 }
const $hint: ViewStyle = { ...$overlay, ...$centred, backgroundColor: colours.page }
const $centredText: TextStyle = { textAlign: "center" }
