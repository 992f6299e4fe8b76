import type { ReactElement } from "react"
import type { ViewStyle } from "react-native"
import { Chip, type ChipGroupProps } from "app/components/basics/chips"
import { useDialogs } from "./dialogs"

/** A chip that shows one choice, and opens the others in a sheet. */
export function MenuChip<Value>({
  label,
  choices,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactElement {
  const dialogs = useDialogs()
  const chosen = choices.find((choice) => choice.value === value) ?? choices[0]
  async function choose() {
    const next = await dialogs.choose(label, choices, value)
    if (next !== undefined) onChange(next)
  }
  return (
    <Chip
      opens
      label={chosen.label}
      aria-label={`${label}: ${chosen.label}`}
      style={$chip}
      onPress={choose}
    />
  )
}

const $chip: ViewStyle = { flexShrink: 1, maxWidth: 220 }
