import type { ReactElement } from "react"
import { View } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { IconButton } from "app/components/basics/icon-button"
import { deviceLocale, formatClockTime, formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { MomentInput, type MomentInputProps } from "app/platform/moment-input"
import { dayOf } from "app/rules/days"
import { $fill, $row } from "app/theme/tokens"
import { FieldFrame, type FieldProps } from "./fields"

export interface MomentFieldProps extends FieldProps, Pick<MomentInputProps, "mode" | "onChange"> {
  value: string | null
  /** Makes the date optional. */
  onClear?(): void
}

export function MomentField(props: MomentFieldProps): ReactElement {
  const { mode, value, onChange, onClear, ...field } = props
  const { label } = field
  return (
    <FieldFrame {...field}>
      {value === null ? (
        <ActionButton
          label={t("field.chooseDate")}
          aria-label={`${label}: ${t("field.chooseDate")}`}
          icon="event"
          onPress={() => onChange(dayOf(Date.now()))}
        />
      ) : (
        <View style={$row}>
          <View style={$fill}>
            <MomentInput
              {...{ mode, label, value, onChange }}
              spell={mode === "date" ? formatDay : formatClockTime}
              is24Hour={deviceLocale().uses24hourClock}
            />
          </View>
          {onClear && (
            <IconButton icon="close" label={t("field.clear", { label })} onPress={onClear} />
          )}
        </View>
      )}
    </FieldFrame>
  )
}
