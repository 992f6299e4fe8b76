import { observer } from "mobx-react-lite"
import { type ReactElement, useState } from "react"
import type { ViewStyle } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { AppText } from "app/components/basics/app-text"
import { NothingHere, Pending } from "app/components/layout/feedback"
import { IconButton } from "app/components/basics/icon-button"
import { MonthStepper } from "app/components/forms/month-stepper"
import { Panel, RowCard, Section } from "app/components/layout/surfaces"
import { formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { useAppStore } from "app/models/stores/app-store"
import { type CalendarPage, readCalendarPage } from "app/models/queries/calendar-page"
import { useSeededQuery } from "app/models/hooks/use-query"
import type { TabProps } from "app/navigators/routes"
import { newId } from "app/platform/ids"
import { monthOf } from "app/rules/days"
import { type DueItem, isOverdue } from "app/rules/due-dates"
import type { Day } from "app/rules/records"
import { canLogOn } from "app/rules/session-time"
import { DraftRows } from "app/screens/shared/draft-rows"
import { TabPage } from "app/screens/shared/pages"
import { SessionRow } from "app/screens/shared/session-row"
import { TreatmentBadge } from "app/screens/shared/treatment-badge"
import { useStartEditor } from "app/screens/shared/use-start-editor"
import { space } from "app/theme/tokens"
import { MonthGrid } from "./month-grid"

export const CalendarTab = observer(function CalendarTab({
  route,
  navigation,
}: TabProps<"Calendar">) {
  const { today, firstPage } = useAppStore()
  const { newSession } = useStartEditor()
  // A reminder's tap arrives as new params, and replaces what the user had picked.
  const [picked, setPicked] = useState<{ day?: Day; month?: string; under?: object }>({})
  const view = picked.under === route.params ? picked : { day: route.params?.day }
  const pick = (change: typeof picked) => setPicked({ ...view, ...change, under: route.params })
  const day = view.day ?? today
  const month = view.month ?? monthOf(day)

  const seed = { args: [firstPage.month, firstPage.day] as [string, Day], data: firstPage }
  const { data: page, error, retry } = useSeededQuery(seed, readCalendarPage, month, day)
  const overdue = page?.due.filter((item) => isOverdue(item.day, today)) ?? []
  const away = day !== today || month !== monthOf(today)

  return (
    <TabPage
      title={t("tab.Calendar")}
      add={{ label: t("session.new"), onPress: () => newSession() }}
      actions={
        away && (
          <IconButton
            icon="today"
            label={t("calendar.today")}
            onPress={() => pick({ day: undefined, month: undefined })}
          />
        )
      }
    >
      {page ? (
        <>
          {page.treatments.size === 0 && (
            <NothingHere
              icon="event-repeat"
              title={t("calendar.firstTitle")}
              body={t("calendar.firstBody")}
            >
              <ActionButton
                preset="primary"
                label={t("calendar.first")}
                onPress={() => navigation.navigate("TreatmentEditor", { id: newId() })}
              />
            </NothingHere>
          )}
          <DraftRows kind="session" drafts={page.drafts} treatments={page.treatments} />
          <Panel style={$month}>
            <MonthStepper
              month={month}
              shownMonth={page.month}
              onChange={(next) => pick({ month: next })}
            />
            <MonthGrid
              page={page}
              today={today}
              selected={day}
              onSelect={(next) => pick({ day: next })}
            />
          </Panel>
          <DayList page={page} today={today} />
          {overdue.length > 0 && (
            <Section title={t("calendar.overdue")}>
              {overdue.map((item) => (
                <DueRow key={item.treatment.id} item={item} logOn={today} today={today} />
              ))}
            </Section>
          )}
        </>
      ) : (
        <Pending error={error} retry={retry} />
      )}
    </TabPage>
  )
})

function DayList({ page, today }: { page: CalendarPage; today: Day }): ReactElement {
  const { day, sessions, treatments } = page
  const { newSession, newSketch } = useStartEditor()
  const due = page.due.filter((item) => item.day === day)
  return (
    <Section title={formatDay(day, "fullDay")}>
      {sessions.map((session) => (
        <SessionRow
          key={session.id}
          inDay
          session={session}
          treatment={treatments.get(session.treatmentId)}
        />
      ))}
      {due.map((item) => (
        <DueRow key={item.treatment.id} item={item} logOn={day} today={today} />
      ))}
      {!sessions.length && !due.length && <AppText preset="quiet">{t("calendar.nothing")}</AppText>}
      {canLogOn(day, today) ? (
        <ActionButton
          preset={treatments.size ? "primary" : "tinted"}
          label={t("session.log")}
          onPress={() => newSession({ date: day })}
        />
      ) : (
        <>
          <AppText preset="quiet">{t("calendar.planAhead")}</AppText>
          <ActionButton label={t("sketch.add")} onPress={() => newSketch({ plannedDate: day })} />
        </>
      )}
    </Section>
  )
}

function DueRow({ item, logOn, today }: { item: DueItem; logOn: Day; today: Day }): ReactElement {
  const { newSession, newSketch } = useStartEditor()
  const { treatment } = item
  const treatmentId = treatment.id
  const loggable = canLogOn(logOn, today)
  const date = formatDay(item.day)
  return (
    <RowCard
      testID="due-row"
      leading={<TreatmentBadge treatment={treatment} />}
      title={treatment.name}
      detail={t(isOverdue(item.day, today) ? "calendar.overdueSince" : "calendar.dueOn", { date })}
      verb={t(loggable ? "session.log" : "sketch.add")}
      onPress={() =>
        loggable
          ? newSession({ date: logOn, treatmentId })
          : newSketch({ plannedDate: logOn, treatmentId })
      }
    />
  )
}

const $month: ViewStyle = {
  gap: 0,
  marginHorizontal: -space.tiny,
  paddingHorizontal: space.tiny,
  paddingTop: space.tiny,
  paddingBottom: space.xs,
}
