import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker"
import type { ReactElement } from "react"
import { Platform, Pressable, Text, View, type ViewStyle } from "react-native"
import { clockTimeOf, dayOf, instantOf } from "app/rules/days"
import { $inputBox, $inputText, $pressed, colours } from "app/theme/tokens"
import { showSystemPrompt } from "./system-prompts"

export interface MomentInputProps {
  mode: "date" | "time"
  label: string
  /** A Day or a ClockTime. */
  value: string
  /** The value as the locale spells it. */
  spell(value: string): string
  is24Hour?: boolean
  onChange(value: string): void
}

// A day on which no country changed its clocks, so that every time of day exists.
const PLAIN_DAY = "2021-01-13"

export function MomentInput(props: MomentInputProps): ReactElement {
  const { mode, label, value, spell, is24Hour, onChange } = props
  const isDate = mode === "date"
  const picker = {
    mode,
    value: new Date(isDate ? instantOf(value) : instantOf(PLAIN_DAY, value)),
    onValueChange: (_event: unknown, moment: Date) =>
      onChange((isDate ? dayOf : clockTimeOf)(moment.getTime())),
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

  const shown = spell(value)
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={shown}
      style={({ pressed }) => [$inputBox, pressed && $pressed]}
      onPress={() =>
        showSystemPrompt(async () => DateTimePickerAndroid.open({ ...picker, is24Hour }))
      }
    >
      <Text style={$inputText}>{shown}</Text>
    </Pressable>
  )
}

const $compact: ViewStyle = { minHeight: 48, justifyContent: "center", alignItems: "flex-start" }
