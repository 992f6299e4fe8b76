import { type ReactElement, useState } from "react"
import { View, type ViewStyle } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { Chip } from "app/components/basics/chips"
import { IconButton } from "app/components/basics/icon-button"
import { formatDay, formatMonth } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { $fill, $row, $wrapRow, space } from "app/theme/tokens"

const twelve = (from: number) => Array.from({ length: 12 }, (_, index) => from + index)
const EARLIEST_YEAR = 1900

interface MonthChooserProps {
  month: string
  onChoose(month: string): void
}

/** A year, then a month. The first twelve years on offer reach ten back and one ahead. */
export function MonthChooser({ month, onChoose }: MonthChooserProps): ReactElement {
  const [year, setYear] = useState(Number(month.slice(0, 4)))
  const [firstYear, setFirstYear] = useState(year - 10)
  const months = twelve(1).map((number) => `${year}-${String(number).padStart(2, "0")}`)
  return (
    <>
      <View style={$years}>
        <IconButton
          repeatable
          icon="chevron-left"
          label={t("calendar.earlierYears")}
          disabled={firstYear - 12 < EARLIEST_YEAR}
          onPress={() => setFirstYear(firstYear - 12)}
        />
        <View role="radiogroup" aria-label={t("calendar.year")} style={[$grid, $fill]}>
          {twelve(firstYear).map((value) => (
            <Chip
              key={value}
              role="radio"
              label={String(value)}
              chosen={value === year}
              style={$cell}
              onPress={() => setYear(value)}
            />
          ))}
        </View>
        <IconButton
          repeatable
          icon="chevron-right"
          label={t("calendar.laterYears")}
          onPress={() => setFirstYear(firstYear + 12)}
        />
      </View>
      <View style={$grid}>
        {months.map((value) => (
          <ActionButton
            key={value}
            label={formatDay(`${value}-01`, "shortMonthName")}
            aria-label={formatMonth(value)}
            style={$cell}
            onPress={() => onChoose(value)}
          />
        ))}
      </View>
    </>
  )
}

const $years: ViewStyle = { ...$row, gap: 0, marginHorizontal: -space.sm }
const $grid: ViewStyle = { ...$wrapRow, gap: space.tiny }
const $cell: ViewStyle = { flexGrow: 1, minWidth: "22%", paddingHorizontal: space.tiny }
