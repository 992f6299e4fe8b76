import { observer } from "mobx-react-lite"
import { useRef } from "react"
import { type TextInput, type TextStyle, View, type ViewStyle } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { AppText } from "app/components/basics/app-text"
import { Segments } from "app/components/basics/chips"
import { IconButton } from "app/components/basics/icon-button"
import { BareInput, FieldError } from "app/components/forms/fields"
import { describeProblem } from "app/i18n/describe"
import { deviceLocale, dotted } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { pointPlace } from "app/i18n/map-words"
import type { MapEditor } from "app/models/editors/map-editor"
import { unique } from "app/rules/collections"
import { pointProblems } from "app/rules/editor/draft-maps"
import type { DraftPoint } from "app/rules/editor/drafts"
import { areasOn } from "app/rules/map/areas"
import { productDetails } from "app/rules/map/map-edits"
import type { Product } from "app/rules/records"
import { ProductAmountFields } from "app/screens/shared/product-amount-fields"
import { $invisible, $overlay, $row, space, TOUCH_TARGET } from "app/theme/tokens"
import { afterPaint } from "app/utils/after-paint"
import { DeletedNote } from "./point-list"

interface MarkPanelProps {
  map: MapEditor
  products: Map<string, Product>
}

const NO_MARK: DraftPoint = {
  id: "",
  x: 0,
  y: 0,
  area: null,
  productId: null,
  unit: null,
  amount: "",
  technique: "",
  note: "",
}

function titleOf(map: MapEditor): string {
  const { selection, points, now } = map
  if (selection.length > 1)
    return t(selection[0].amount ? "map.each" : "count.areas", { count: selection.length })
  const names = map
    .withTwins(selection)
    .flatMap((mark) => (points.includes(mark) && pointPlace(now.outline, mark)) || [])
  return dotted(map.numbered && points.indexOf(selection[0]) + 1, unique(names).join(", "))
}

/** It has one height with or without a mark, so the first tap does not move the outline. */
export const MarkPanel = observer(function MarkPanel({ map, products }: MarkPanelProps) {
  const technique = useRef<TextInput>(null)
  const { selected, fillable } = map
  const { outline, shape } = map.now
  // One mark's value must not pass for that of several.
  const mixed = (["productId", "amount", "technique"] as const).filter(
    (field) => map.isMixed(field) && !map.showsEveryProblem,
  )
  const mark = {
    ...(selected ?? NO_MARK),
    ...Object.fromEntries(mixed.map((field) => [field, NO_MARK[field]])),
  }
  const face = shape === "areas" ? areasOn(outline).filter((area) => area.face) : []
  const problems = pointProblems(mark, deviceLocale().decimalMark)
  // On the way to "0.5" the field holds "0", and an error then would shift the outline.
  const unfinished = /^\s*0?[.,]?0{0,2}$/.test(mark.amount) && !map.showsEveryProblem
  const wrongText = (["technique", "note"] as const).find((name) => problems[name])
  const error = wrongText
    ? `${t(`field.${wrongText}`)}: ${describeProblem(problems[wrongText])}`
    : describeProblem(map.problem)

  function shadeFace() {
    map.shade(face)
    if (!map.selected?.technique) afterPaint(() => technique.current?.focus())
  }

  const textField = (name: "technique" | "note") => (
    <BareInput
      ref={name === "technique" ? technique : undefined}
      aria-label={t(`field.${name}`)}
      placeholder={t(`field.${name}`)}
      editable={!!selected}
      invalid={!!problems[name]}
      value={mark[name]}
      onChangeText={(text) => map.edit(mark.id, { [name]: text })}
      style={[$text, name === "technique" && shape === "areas" && $wider]}
    />
  )

  return (
    <View>
      <View style={$top}>
        <View style={$shapes}>
          <Segments
            label={t("map.shape")}
            choices={(["points", "areas"] as const).map((value) => ({
              value,
              label: t(`map.${value}`),
            }))}
            value={shape}
            onChange={(next) => map.show(outline, next)}
          />
        </View>
        {face.length > 0 && (
          <ActionButton
            preset="plain"
            label={t("map.wholeFace")}
            style={$link}
            onPress={shadeFace}
          />
        )}
        {!face.length && fillable.length > 0 && (
          <ActionButton
            preset="plain"
            label={t("map.fillEmpty", { count: fillable.length })}
            style={$link}
            onPress={() => map.fill()}
          />
        )}
        {selected && (
          <IconButton
            icon="delete-outline"
            label={t(mark.area ? "map.deleteArea" : "map.deletePoint")}
            onPress={() => map.remove(mark.id)}
          />
        )}
      </View>
      <View>
        <View aria-hidden={!selected} style={[$fields, !selected && $invisible]}>
          <AppText preset="small" numberOfLines={1} style={$title}>
            {dotted(mixed.length > 0 && t("map.mixed"), titleOf(map))}
          </AppText>
          <View style={[$fields, shape === "areas" && $techniqueFirst]}>
            <ProductAmountFields
              forPoint
              value={mark}
              products={products}
              problems={unfinished ? {} : problems}
              onChange={(change) => map.edit(mark.id, change)}
              onProduct={(product) => map.edit(mark.id, productDetails(selected ?? mark, product))}
            />
            <View style={$row}>
              {textField("technique")}
              {textField("note")}
            </View>
          </View>
        </View>
        {!selected && (
          <View style={$hint}>
            {map.deleted ? (
              <DeletedNote map={map} />
            ) : (
              <AppText preset="quiet" style={$centredText}>
                {t(`map.hint.${shape}`)}
              </AppText>
            )}
          </View>
        )}
      </View>
      {error && <FieldError text={error} />}
    </View>
  )
})

const $top: ViewStyle = { ...$row, gap: 0, paddingTop: space.tiny }
const $shapes: ViewStyle = { width: 156, marginRight: "auto" }
const $link: ViewStyle = { flexShrink: 1, paddingHorizontal: space.hair, paddingVertical: 0 }
const $title: TextStyle = { minHeight: 21 }
const $fields: ViewStyle = { gap: space.tiny }
const $techniqueFirst: ViewStyle = { flexDirection: "column-reverse" }
const $text: TextStyle = { flex: 1, minWidth: 0, minHeight: TOUCH_TARGET }
const $wider: TextStyle = { flex: 2.5 }
const $hint: ViewStyle = { ...$overlay, justifyContent: "center" }
const $centredText: TextStyle = { textAlign: "center" }
