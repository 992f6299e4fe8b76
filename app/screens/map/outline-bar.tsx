import type { ReactElement } from "react"
import { View, type ViewStyle } from "react-native"
import { ChipGroup } from "app/components/basics/chips"
import { IconButton } from "app/components/basics/icon-button"
import { dotted } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import type { DraftMap } from "app/rules/editor/drafts"
import { pointsOn } from "app/rules/map/map-edits"
import type { Position } from "app/rules/map/map-geometry"
import { type Outline, outlineName, OUTLINES } from "app/rules/map/outlines"
import type { TreatmentMap } from "app/rules/records"
import { $column, $fill, $row, space } from "app/theme/tokens"

interface OutlineBarProps {
  maps: (TreatmentMap | DraftMap)[]
  outline: Outline
  onChange(outline: Outline): void
  onBack(): void
}

export function OutlineBar({ maps, outline, onChange, onBack }: OutlineBarProps): ReactElement {
  const choices = OUTLINES.map((value) => {
    const [name, count] = [outlineName(value), pointsOn<Position>(maps, value).length]
    return { value, label: dotted(name, count) }
  })
  return (
    <View style={$bar}>
      <IconButton icon="arrow-back" label={t("action.back")} onPress={onBack} />
      <View style={$fill}>
        <ChipGroup oneLine label={t("map.outlines")} value={outline} {...{ choices, onChange }} />
      </View>
    </View>
  )
}

const $bar: ViewStyle = { ...$row, ...$column, gap: 0, padding: space.tiny, paddingRight: 0 }
