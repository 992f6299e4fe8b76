import type { ReactElement } from "react"
import { type TextStyle, View, type ViewStyle } from "react-native"
import { AppText } from "app/components/basics/app-text"
import { Glyph } from "app/components/basics/glyph"
import { IconButton } from "app/components/basics/icon-button"
import { Tappable } from "app/components/basics/tappable"
import { useDialogs } from "app/components/dialogs/dialogs"
import { formatMonth } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { shiftMonth } from "app/rules/calendar/month-grid"
import { $row, space } from "app/theme/tokens"
import { MonthChooser } from "./month-chooser"

interface MonthStepperProps {
  month: string
  /** The month whose data is on screen, while the next is loading. */
  shownMonth: string
  onChange(month: string): void
}

export function MonthStepper({ month, shownMonth, onChange }: MonthStepperProps): ReactElement {
  const dialogs = useDialogs()
  const step = (months: number) => () => onChange(shiftMonth(month, months))
  async function choose() {
    const chosen = await dialogs.show<string>(t("calendar.chooseMonth"), (close) => (
      <MonthChooser month={month} onChoose={close} />
    ))
    if (chosen) onChange(chosen)
  }
  return (
    <View style={$row}>
      <IconButton
        repeatable
        icon="chevron-left"
        label={t("calendar.previous")}
        onPress={step(-1)}
      />
      <Tappable
        aria-label={t("calendar.chooseMonth")}
        accessibilityHint={formatMonth(shownMonth)}
        onPress={choose}
        style={$title}
      >
        <AppText preset="section" role={undefined} aria-live="polite" style={$month}>
          {formatMonth(shownMonth)}
        </AppText>
        <Glyph name="expand-more" size={20} />
      </Tappable>
      <IconButton repeatable icon="chevron-right" label={t("calendar.next")} onPress={step(1)} />
    </View>
  )
}

const $title: ViewStyle = { ...$row, flex: 1, justifyContent: "center", gap: space.tiny }
const $month: TextStyle = { textAlign: "center" }
