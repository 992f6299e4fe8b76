import type { ReactElement } from "react"
import { View } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { AppText } from "app/components/basics/app-text"
import { useDialogs } from "app/components/dialogs/dialogs"
import { Badge, RowCard, Section } from "app/components/layout/surfaces"
import { describeError } from "app/i18n/describe"
import { dotted, formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { followUpHeading } from "app/i18n/session-words"
import { useReader } from "app/models/hooks/use-query"
import type { CalendarPage } from "app/models/queries/calendar-page"
import { readSessionPage } from "app/models/queries/session-lists"
import { useStack } from "app/navigators/routes"
import { isOverdue } from "app/rules/calendar/due-dates"
import type { Day } from "app/rules/records"
import { canLogOn } from "app/rules/sessions/session-time"
import { sessionChoices } from "app/screens/shared/choices"
import { SessionRow } from "app/screens/shared/session-row"
import { TreatmentBadge } from "app/screens/shared/treatment-badge"
import { useStartEditor } from "app/screens/shared/use-start-editor"
import { $buttonRow, $grow, colours } from "app/theme/tokens"

export function DayList({ page, today }: { page: CalendarPage; today: Day }): ReactElement {
  const { day, sessions, followUps, latest, treatments } = page
  const navigation = useStack()
  const { newSession, newSketch } = useStartEditor()
  const due = page.due.filter((item) => item.day === day).map((item) => item.treatment)
  const isEmpty = sessions.length + followUps.length + due.length === 0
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
      {followUps.map((followUp) => (
        <RowCard
          key={followUp.id}
          testID="follow-up-row"
          leading={<Badge icon="edit-note" colour={colours.indigo} />}
          title={dotted(t("followUp.title"), treatments.get(followUp.treatmentId)?.name)}
          detail={followUpHeading(followUp, followUp.sessionDate)}
          more={followUp.text}
          onPress={() => navigation.navigate("SessionDetail", { id: followUp.sessionId })}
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
      {isEmpty && <AppText preset="quiet">{t("calendar.nothing")}</AppText>}
      {!loggable && <AppText preset="quiet">{t("calendar.planAhead")}</AppText>}
      <View style={$buttonRow}>
        {loggable && latest && <FollowUpButton page={page} />}
        <ActionButton
          preset={loggable && treatments.size ? "primary" : "tinted"}
          label={verb}
          style={$grow}
          onPress={() => start()}
        />
      </View>
      {isEmpty && latest && (
        <>
          <AppText preset="small">{t("calendar.latest")}</AppText>
          <SessionRow
            testID="latest-row"
            session={latest}
            treatment={treatments.get(latest.treatmentId)}
          />
        </>
      )}
    </Section>
  )
}

const SESSIONS_OFFERED = 8

function FollowUpButton({ page: { day: date, treatments } }: { page: CalendarPage }): ReactElement {
  const dialogs = useDialogs()
  const read = useReader()
  const { newFollowUp } = useStartEditor()

  async function choose() {
    const recent = await read((sql) => readSessionPage(sql, { upTo: date }, SESSIONS_OFFERED))
    const sessionId =
      recent.length > 1
        ? await dialogs.choose(t("followUp.of"), sessionChoices(recent, treatments))
        : recent[0].id
    if (sessionId) await newFollowUp({ sessionId, date })
  }

  return (
    <ActionButton
      label={t("followUp.add")}
      style={$grow}
      onPress={() => choose().catch((error) => dialogs.toast(describeError(error)))}
    />
  )
}
