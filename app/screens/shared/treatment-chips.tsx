import { type ReactElement, useState } from "react"
import { View } from "react-native"
import { Chip, ChipGroup } from "app/components/basics/chips"
import { MenuChip } from "app/components/dialogs/menu-chip"
import { useFault } from "app/components/forms/faults"
import { FieldError, InputField } from "app/components/forms/fields"
import { t } from "app/i18n/i18n"
import { choosable } from "app/models/queries/catalogue"
import type { TreatmentChoice } from "app/rules/editor/drafts"
import type { Treatment } from "app/rules/records"
import { $row, $stack } from "app/theme/tokens"
import { treatmentChoices } from "./choices"

interface TreatmentChipsProps {
  treatments: Map<string, Treatment>
  value: string | null
  /** Offers "None". */
  optional?: boolean
  onChange(id: string | null): void
  onAdd(): void
}

/** Past this many, chips would push the rest of the form out of sight. */
const MOST_CHIPS = 6

export function TreatmentChips({
  treatments,
  value,
  optional,
  onChange,
  onAdd,
}: TreatmentChipsProps): ReactElement {
  const [firstId] = useState(value)
  const label = t("field.treatment")
  const own = treatmentChoices(choosable(treatments, firstId))
  const none = { value: null, label: t(optional ? "field.none" : "usage.choose") }
  const add = <Chip icon="add" label="" aria-label={t("regimen.add")} onPress={onAdd} />
  return own.length > MOST_CHIPS ? (
    <View style={$row}>
      <MenuChip
        {...{ label, value, onChange }}
        choices={optional || !value ? [none, ...own] : own}
      />
      {add}
    </View>
  ) : (
    <ChipGroup {...{ label, value, onChange }} choices={optional ? [none, ...own] : own}>
      {add}
    </ChipGroup>
  )
}

interface TreatmentOrNameProps extends TreatmentChoice {
  treatments: Map<string, Treatment>
  error?: string
  onChange(choice: TreatmentChoice): void
}

/** One of the regimen's treatments, or the name of a new one. */
export function TreatmentOrName({
  treatments,
  treatmentId,
  treatmentName,
  error,
  onChange,
}: TreatmentOrNameProps): ReactElement {
  const [isAdding, setAdding] = useState(!!treatmentName)
  const hasChoice = choosable(treatments, treatmentId).length > 0
  const isNaming = !treatmentId && (isAdding || !hasChoice)
  const view = useFault(t("field.treatment"), !!error)

  function choose(id: string | null, adds = false) {
    setAdding(adds)
    onChange({ treatmentId: id, treatmentName: adds ? treatmentName : "" })
  }

  return (
    <View ref={view} collapsable={false} style={$stack}>
      {hasChoice && (
        <TreatmentChips
          treatments={treatments}
          value={treatmentId}
          onChange={choose}
          onAdd={() => choose(null, true)}
        />
      )}
      {isNaming ? (
        <InputField
          required
          autoFocus={!treatmentName}
          label={t("field.treatment")}
          value={treatmentName}
          error={error}
          onChangeText={(name) => onChange({ treatmentId: null, treatmentName: name })}
        />
      ) : (
        error && <FieldError text={error} />
      )}
    </View>
  )
}
