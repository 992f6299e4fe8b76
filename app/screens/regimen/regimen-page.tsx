import type { ReactElement } from "react"
import { View } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { IconButton } from "app/components/basics/icon-button"
import { Callout, NothingHere } from "app/components/layout/feedback"
import { RowCard, Section } from "app/components/layout/surfaces"
import { formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { useQuery } from "app/models/hooks/use-query"
import { useTask } from "app/models/hooks/use-task"
import { readCatalogue } from "app/models/queries/catalogue"
import { useAppStore } from "app/models/stores/app-store"
import type { StackProps } from "app/navigators/routes"
import { newId } from "app/platform/ids"
import { isOverdue, nextDueDate, type TreatmentStatus } from "app/rules/calendar/due-dates"
import type { Day } from "app/rules/records"
import { StackPage, WaitingPage } from "app/screens/shared/pages"
import { TreatmentBadge } from "app/screens/shared/treatment-badge"
import { moveTreatment, setTreatmentArchived } from "app/services/treatments"
import { $stack } from "app/theme/tokens"

function scheduleText(treatment: TreatmentStatus, today: Day): string {
  if (!treatment.frequencyDays) return t("regimen.untracked")
  const due = nextDueDate(treatment)
  const every = t("regimen.every", { count: treatment.frequencyDays })
  if (treatment.archived) return every
  if (!due) return `${every}\n${t("regimen.untracked")}`
  const when = t(isOverdue(due, today) ? "calendar.overdueSince" : "regimen.nextDue", {
    date: formatDay(due),
  })
  return `${every}\n${when}`
}

export function RegimenPage({ navigation }: StackProps<"Regimen">): ReactElement {
  const { diary, today } = useAppStore()
  const task = useTask()
  const loading = useQuery(readCatalogue)
  if (!loading.data) return <WaitingPage title={t("regimen.title")} loading={loading} />

  const all = [...loading.data.treatments.values()]
  const active = all.filter((treatment) => !treatment.archived)
  const archived = all.filter((treatment) => treatment.archived)
  const edit = (id: string) => navigation.navigate("TreatmentEditor", { id })
  const row = (treatment: TreatmentStatus, trailing: ReactElement) => (
    <RowCard
      key={treatment.id}
      testID="treatment-row"
      leading={<TreatmentBadge treatment={treatment} />}
      title={treatment.name}
      detail={scheduleText(treatment, today)}
      trailing={trailing}
      onPress={() => edit(treatment.id)}
    />
  )
  const mover = ({ id, name }: TreatmentStatus, index: number, step: -1 | 1) => (
    <IconButton
      icon={step < 0 ? "expand-less" : "expand-more"}
      label={t(step < 0 ? "regimen.moveUp" : "regimen.moveDown", { name })}
      disabled={!active[index + step]}
      onPress={() => task.run(() => moveTreatment(diary, id, step))}
    />
  )

  return (
    <StackPage
      title={t("regimen.title")}
      footer={
        <>
          <Callout text={task.error} />
          <ActionButton preset="primary" label={t("regimen.add")} onPress={() => edit(newId())} />
        </>
      }
    >
      <View style={$stack}>
        {!active.length && <NothingHere icon="event-repeat" body={t("calendar.firstBody")} />}
        {active.map((treatment, index) =>
          row(
            treatment,
            <View>
              {mover(treatment, index, -1)}
              {mover(treatment, index, 1)}
            </View>,
          ),
        )}
      </View>
      {archived.length > 0 && (
        <Section title={t("state.archived")}>
          {archived.map((treatment) =>
            row(
              treatment,
              <ActionButton
                preset="plain"
                label={t("action.bringBack")}
                aria-label={t("action.bringBackNamed", { name: treatment.name })}
                onPress={() => task.run(() => setTreatmentArchived(diary, treatment.id, false))}
              />,
            ),
          )}
        </Section>
      )}
    </StackPage>
  )
}
