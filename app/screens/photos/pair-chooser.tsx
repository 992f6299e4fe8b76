import { type ReactElement, type ReactNode, useState } from "react"
import { useWindowDimensions, View, type ViewStyle } from "react-native"
import { Segments } from "app/components/basics/chips"
import { Measured } from "app/components/basics/measured"
import { t } from "app/i18n/i18n"
import { withChoice } from "app/rules/photo-order"
import type { Size } from "app/rules/photos"
import type { DiaryPhoto } from "app/rules/records"
import { $centred, $column, space } from "app/theme/tokens"
import { PhotoGrid, usePhotoFilter } from "./photo-grid"

interface PairChooserProps {
  pair: DiaryPhoto[]
  /** What its two places are called. */
  slotNames: string[]
  /** The pair as it will look. It stays in sight above the grid. */
  preview(frame: Size): ReactNode
  /** Choices that scroll away with the grid. */
  options?: ReactNode
  onChange(pair: DiaryPhoto[]): void
}

/** Fills a fixed page. */
export function PairChooser({
  pair,
  slotNames,
  preview,
  options,
  onChange,
}: PairChooserProps): ReactElement {
  const [slot, setSlot] = useState(0)
  const [filter, chips] = usePhotoFilter({
    view: pair[0].view === pair[1].view ? pair[0].view : null,
  })
  const height = Math.round(useWindowDimensions().height * 0.26)
  return (
    <>
      <View style={$top}>
        <Measured style={[$centred, { height }]}>{preview}</Measured>
        <Segments
          label={t("compare.slot")}
          choices={slotNames.map((label, value) => ({ value, label }))}
          value={slot}
          onChange={setSlot}
        />
      </View>
      <PhotoGrid
        stacked
        filter={filter}
        chosenIds={pair.map(({ id }) => id)}
        header={
          <>
            {options}
            {chips}
          </>
        }
        onPress={(photo) => {
          const next = withChoice(pair, slot, photo)
          setSlot(next.indexOf(photo))
          onChange(next)
        }}
      />
    </>
  )
}

const $top: ViewStyle = {
  ...$column,
  gap: space.xs,
  paddingHorizontal: space.md,
  paddingBottom: space.xs,
}
