import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker"
import type { ReactElement } from "react"
import { Platform, Pressable, Text, View, type ViewStyle } from "react-native"
import { deviceLocale, formatClockTime, formatDay } from "app/i18n/format"
import { clockTimeOf, dayOf, localMoment } from "app/rules/days"
import { $inputBox, $inputText, $pressed, colours } from "app/theme/tokens"

export interface MomentInputProps {
  mode: "date" | "time"
  label: string
  /** A Day or a ClockTime. */
  value: string
  onChange(value: string): void
}

// A day on which no country changed its clocks, so that every time of day exists.
const PLAIN_DAY = "2021-01-13"

export function MomentInput({ mode, label, value, onChange }: MomentInputProps): ReactElement {
  const isDate = mode === "date"
  const picker = {
    mode,
    value: isDate ? localMoment(value) : localMoment(PLAIN_DAY, value),
    onValueChange: (_event: unknown, moment: Date) =>
      onChange(isDate ? dayOf(moment) : clockTimeOf(moment)),
  }

  if (Platform.OS === "ios") {
    return (
      <View style={$compact}>
        <DateTimePicker
          {...picker}
          display="compact"
          themeVariant="light"
          accentColor={colours.action}
          accessibilityLabel={label}
        />
      </View>
    )
  }

  const shown = isDate ? formatDay(value) : formatClockTime(value)
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={shown}
      style={({ pressed }) => [$inputBox, pressed && $pressed]}
      onPress={() =>
        DateTimePickerAndroid.open({ ...picker, is24Hour: deviceLocale().uses24hourClock })
      }
    >
      <Text style={$inputText}>{shown}</Text>
    </Pressable>
  )
}

const $compact: ViewStyle = { minHeight: 48, justifyContent: "center", alignItems: "flex-start" }
