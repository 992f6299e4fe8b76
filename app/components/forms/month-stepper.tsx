import type { ReactElement } from "react"
import { type TextStyle, View } from "react-native"
import { formatMonth } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { shiftMonth } from "app/rules/month-grid"
import { $fill, $row } from "app/theme/tokens"
import { AppText } from "app/components/basics/app-text"
import { IconButton } from "app/components/basics/icon-button"

interface MonthStepperProps {
  month: string
  /** The month whose data is on screen, while the next is loading. */
  shownMonth: string
  onChange(month: string): void
}

export function MonthStepper({ month, shownMonth, onChange }: MonthStepperProps): ReactElement {
  const step = (months: number) => () => onChange(shiftMonth(month, months))
  return (
    <View style={$row}>
      <IconButton icon="chevron-left" label={t("calendar.previous")} onPress={step(-1)} />
      <View aria-live="polite" style={$fill}>
        <AppText preset="section" style={$month}>
          {formatMonth(shownMonth)}
        </AppText>
      </View>
      <IconButton icon="chevron-right" label={t("calendar.next")} onPress={step(1)} />
    </View>
  )
}

const $month: TextStyle = { textAlign: "center" }
