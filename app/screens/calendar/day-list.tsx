import type { ReactElement } from "react"
import { ActionButton } from "app/components/basics/action-button"
import { AppText } from "app/components/basics/app-text"
import { RowCard, Section } from "app/components/layout/surfaces"
import { formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import type { CalendarPage } from "app/models/queries/calendar-page"
import { isOverdue } from "app/rules/due-dates"
import type { Day } from "app/rules/records"
import { canLogOn } from "app/rules/session-time"
import { SessionRow } from "app/screens/shared/session-row"
import { TreatmentBadge } from "app/screens/shared/treatment-badge"
import { useStartEditor } from "app/screens/shared/use-start-editor"

export function DayList({ page, today }: { page: CalendarPage; today: Day }): ReactElement {
  const { day, sessions, treatments } = page
  const { newSession, newSketch } = useStartEditor()
  const due = page.due.filter((item) => item.day === day).map((item) => item.treatment)
  const loggable = canLogOn(day, today)
  const start = (treatmentId?: string) =>
    loggable
      ? newSession({ date: day, treatmentId })
      : newSketch({ plannedDate: day, ...(treatmentId && { treatmentId }) })
  const verb = t(loggable ? "session.log" : "sketch.add")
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
      {due.map((treatment) =>
        // What is overdue has its one card above the month.
        isOverdue(day, today) ? (
          <AppText key={treatment.id} preset="quiet">
            {t("calendar.wasDue", { name: treatment.name })}
          </AppText>
        ) : (
          <RowCard
            key={treatment.id}
            testID="due-on-day"
            leading={<TreatmentBadge treatment={treatment} />}
            title={treatment.name}
            detail={t("calendar.dueOn", { date: formatDay(day) })}
            verb={verb}
            onPress={() => start(treatment.id)}
          />
        ),
      )}
      {!sessions.length && !due.length && <AppText preset="quiet">{t("calendar.nothing")}</AppText>}
      {!loggable && <AppText preset="quiet">{t("calendar.planAhead")}</AppText>}
      <ActionButton
        preset={loggable && treatments.size ? "primary" : "tinted"}
        label={verb}
        onPress={() => start()}
      />
    </Section>
  )
}
