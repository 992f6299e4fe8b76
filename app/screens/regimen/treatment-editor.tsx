import type { ReactElement } from "react"
import { type Control, useController, useForm, useWatch } from "react-hook-form"
import { SwitchRow } from "app/components/forms/fields"
import { FormChips, FormInput, FormMoment, FormSwitch } from "app/components/forms/form-fields"
import { Callout } from "app/components/layout/feedback"
import { formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { ruleResolver } from "app/models/editors/rule-resolver"
import { useNotificationPermission } from "app/models/hooks/use-notification-permission"
import { useQueryOnce } from "app/models/hooks/use-query"
import { readTreatmentUse } from "app/models/queries/catalogue"
import { useAppStore } from "app/models/stores/app-store"
import type { StackProps } from "app/navigators/routes"
import type { TreatmentStatus } from "app/rules/calendar/due-dates"
import { type TreatmentFields, treatmentProblems } from "app/rules/calendar/treatment-form"
import { CATEGORIES } from "app/rules/records"
import { type Ending, FormPage } from "app/screens/shared/form-page"
import { WaitingPage } from "app/screens/shared/pages"
import { SettingsLink } from "app/screens/shared/settings-link"
import {
  blankTreatment,
  deleteTreatment,
  saveTreatment,
  setTreatmentArchived,
} from "app/services/treatments"
import { ColourField } from "./colour-field"

export function TreatmentEditor({ route }: StackProps<"TreatmentEditor">): ReactElement {
  const loading = useQueryOnce(readTreatmentUse, route.params.id)
  if (!loading.data) return <WaitingPage title={t("field.treatment")} loading={loading} />
  return <TreatmentForm {...route.params} {...loading.data} />
}

interface TreatmentFormProps {
  id: string
  track?: boolean
  all: TreatmentStatus[]
  /** Whether a session, sketch or draft refers to it. */
  used: boolean
}

function TreatmentForm({ id, track, all, used }: TreatmentFormProps): ReactElement {
  const { diary } = useAppStore()
  const stored = all.find((treatment) => treatment.id === id)
  const lastSession = stored?.lastSessionDate
  const form = useForm<TreatmentFields>({
    defaultValues: stored
      ? {
          ...stored,
          frequencyDays: String(stored.frequencyDays ?? ""),
          tracked: track ?? stored.tracked,
          reminderOn: stored.reminderOn && stored.tracked,
        }
      : blankTreatment(all),
    resolver: ruleResolver((fields) => treatmentProblems(fields, id, all)),
  })
  const { control } = form

  const tracked = useWatch({ control, name: "tracked" })

  const archive: Ending = {
    label: t(stored?.archived ? "action.bringBack" : "action.archive"),
    act: () => setTreatmentArchived(diary, id, !stored?.archived),
  }
  const remove: Ending = {
    label: t("action.delete"),
    question: {
      title: t("regimen.deleteTitle"),
      body: t(used ? "regimen.deleteArchives" : "regimen.deleteBody"),
      verb: t(used ? "action.archive" : "action.delete"),
    },
    act: () => deleteTreatment(diary, id),
  }

  return (
    <FormPage
      title={t(stored ? "regimen.edit" : "regimen.add")}
      form={form}
      onSave={(fields) => saveTreatment(diary, id, fields)}
      endings={stored && (stored.archived && used ? [archive] : [archive, remove])}
    >
      <FormInput required control={control} name="name" label={t("field.name")} />
      <FormChips
        control={control}
        name="category"
        label={t("regimen.category")}
        choices={CATEGORIES.map((value) => ({ value, label: t(`category.${value}`) }))}
      />
      <FormInput
        required={tracked}
        autoFocus={track}
        control={control}
        name="frequencyDays"
        label={t("regimen.frequency")}
        inputMode="numeric"
      />
      <FormMoment
        control={control}
        name="anchorDate"
        mode="date"
        label={t("regimen.anchor")}
        hint={
          lastSession
            ? t("regimen.fromLastSession", { date: formatDay(lastSession) })
            : t("regimen.fromAnchor")
        }
      />
      <FormSwitch
        control={control}
        name="tracked"
        label={t("regimen.tracked")}
        hint={t("regimen.trackedHint")}
      />
      <ReminderFields control={control} />
      <ColourField control={control} />
    </FormPage>
  )
}

function ReminderFields({ control }: { control: Control<TreatmentFields> }): ReactElement {
  const [permission, ask] = useNotificationPermission()
  const { value, onChange } = useController({ control, name: "reminderOn" }).field
  const [tracked, time] = useWatch({ control, name: ["tracked", "reminderTime"] })
  const on = value && tracked

  function turn(next: boolean) {
    onChange(next)
    if (next) void ask()
  }

  return (
    <>
      <SwitchRow
        label={t("reminder.switch")}
        hint={tracked ? undefined : t("reminder.needsTracking")}
        disabled={!tracked}
        value={on}
        onChange={turn}
      />
      {on && (permission === "denied" || permission === "undetermined") && (
        <SettingsLink label={t("reminder.off")} />
      )}
      {on && permission === "needsPhone" && <Callout tone="info" text={t("reminder.needsPhone")} />}
      {(on || !time) && (
        <FormMoment control={control} name="reminderTime" mode="time" label={t("reminder.time")} />
      )}
    </>
  )
}
