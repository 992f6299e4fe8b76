import { type ReactElement, useEffect, useEffectEvent, useState } from "react"
import { View, type ViewStyle } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { Chip, ChipGroup } from "app/components/basics/chips"
import { FieldFrame, InputField } from "app/components/forms/fields"
import { MomentField } from "app/components/forms/moment-field"
import { describeProblem } from "app/i18n/describe"
import { t } from "app/i18n/i18n"
import { useAppStore } from "app/models/stores/app-store"
import { inViewOrder } from "app/rules/photos/photo-order"
import { checkPhotoDay, parseView, type PhotoChange } from "app/rules/photos/photos"
import { type Day, type PhotoTag, VIEWS } from "app/rules/records"
import { tagChoices } from "app/screens/shared/choices"
import { $fill, $row } from "app/theme/tokens"

interface ViewChipsProps {
  value: string | null
  /** The views in use, among them the user's own words. */
  known: string[]
  oneLine?: boolean
  onChange(view: string | null): void
}

/** One tap sets a view, and a second takes it away. */
export function ViewChips({ value, known, oneLine, onChange }: ViewChipsProps): ReactElement {
  const [typed, setTyped] = useState<string | null>(null)
  const views = inViewOrder([...VIEWS, ...known, ...(value ? [value] : [])])
  const parsed = parseView(typed ?? "", views)
  const keepTyped = () => void (parsed.value && onChange(parsed.value))
  // Done, Back or the next photo keep the word too.
  const keepOnLeaving = useEffectEvent(keepTyped)
  useEffect(() => () => keepOnLeaving(), [])
  function finish() {
    keepTyped()
    if (parsed.value || !typed?.trim()) setTyped(null)
  }
  if (typed !== null) {
    return (
      <View style={$own}>
        <InputField
          compact
          autoFocus
          label={t("photo.ownView")}
          value={typed}
          error={typed.trim() ? describeProblem(parsed.problem) : undefined}
          onChangeText={setTyped}
          onSubmitEditing={finish}
          style={$fill}
        />
        <ActionButton label={t("map.hideKeyboard")} style={$ok} onPress={finish} />
      </View>
    )
  }
  return (
    <ChipGroup<string | null>
      once
      oneLine={oneLine}
      label={t("photo.view")}
      choices={views.map((view) => ({ value: view, label: view }))}
      value={value}
      onChange={(view) => onChange(view === value ? null : view)}
    >
      <Chip icon="add" label={t("photo.ownView")} onPress={() => setTyped("")} />
    </ChipGroup>
  )
}

interface PhotoFieldsProps {
  tag: PhotoTag
  date: Day
  onChange(change: PhotoChange): void
}

/** A date that cannot be kept stays in its field, with the reason. */
export function PhotoFields({ tag, date, onChange }: PhotoFieldsProps): ReactElement {
  const { today } = useAppStore()
  // What is typed stands until the photo's own date changes, as a new tag can make it.
  const [typed, setTyped] = useState({ over: date, day: date })
  const day = typed.over === date ? typed.day : date
  function correctDate(localDate: string) {
    setTyped({ over: date, day: localDate })
    if (!checkPhotoDay(localDate, today)) onChange({ localDate })
  }
  return (
    <>
      <FieldFrame label={t("photo.tag")}>
        <ChipGroup
          label={t("photo.tag")}
          choices={tagChoices()}
          value={tag}
          onChange={(next) => onChange({ tag: next })}
        />
      </FieldFrame>
      <MomentField
        mode="date"
        label={t("photo.date")}
        value={day}
        error={describeProblem(checkPhotoDay(day, today))}
        onChange={correctDate}
      />
    </>
  )
}

const $own: ViewStyle = { ...$row, alignItems: "flex-start" }
const $ok: ViewStyle = { minWidth: 64, minHeight: 48, marginTop: 20 }
