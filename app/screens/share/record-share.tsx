import { type ReactElement, type ReactNode, useState } from "react"
import { View } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { AppText } from "app/components/basics/app-text"
import { ChipGroup } from "app/components/basics/chips"
import { SwitchRow } from "app/components/forms/fields"
import { Callout } from "app/components/layout/feedback"
import { Panel, Section } from "app/components/layout/surfaces"
import { describeProblem } from "app/i18n/describe"
import { dotted, formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { scopeTexts } from "app/i18n/record-words"
import { sessionGist } from "app/i18n/session-words"
import { useJob } from "app/models/hooks/use-job"
import { useQuery } from "app/models/hooks/use-query"
import { readRecordPreview } from "app/models/queries/session-lists"
import { useAppStore } from "app/models/stores/app-store"
import type { StackProps } from "app/navigators/routes"
import type { SessionFilter } from "app/rules/records"
import { checkRecordSize, countPhotos } from "app/rules/share/full-record"
import { JobFooter } from "app/screens/shared/job-footer"
import { StackPage, WaitingPage } from "app/screens/shared/pages"
import { shareRecord } from "app/services/record/share-record"

export function ShareRecordPage({ route }: StackProps<"ShareRecord">): ReactElement {
  return <RecordShare filter={route.params.filter} />
}

const MOST_LISTED = 20

/** Says what a full record will hold, before anything is made. */
export function RecordShare({
  header,
  filter,
}: {
  header?: ReactNode
  filter: SessionFilter
}): ReactElement {
  const { diary } = useAppStore()
  const job = useJob()
  const [options, setOptions] = useState({ withNotes: true, withPhotos: false })
  const [year, setYear] = useState<string | null>(null)
  const title = t(header ? "action.share" : "share.record")
  const narrowed = { ...filter, year }
  const loading = useQuery(readRecordPreview, narrowed)
  if (!loading.data) return <WaitingPage title={title} loading={loading} />

  const { scope, years } = loading.data
  const { sessions, treatments, unmappedCount } = scope
  const problem = checkRecordSize(sessions, options.withPhotos)
  const isOver = problem?.code === "recordTooManySessions"
  const unlisted = sessions.length - MOST_LISTED
  function change(next: Partial<typeof options>) {
    job.forget()
    setOptions({ ...options, ...next })
  }

  return (
    <StackPage
      title={title}
      footer={
        <JobFooter job={job} label={t("record.working")}>
          <Callout text={describeProblem(problem) ?? job.error} />
          <ActionButton
            preset="primary"
            icon="ios-share"
            label={t("action.share")}
            disabled={!!problem || sessions.length + unmappedCount === 0}
            onPress={() => job.start((running) => shareRecord(diary, narrowed, options, running))}
          />
        </JobFooter>
      }
    >
      {header}
      <AppText>{t("record.body")}</AppText>
      <Panel>
        <SwitchRow
          label={t("record.withNotes")}
          value={options.withNotes}
          onChange={(withNotes) => change({ withNotes })}
        />
        <SwitchRow
          label={t("photo.title")}
          hint={isOver ? undefined : t("count.photos", { count: countPhotos(sessions) })}
          value={options.withPhotos}
          onChange={(withPhotos) => change({ withPhotos })}
        />
      </Panel>
      {years.length > 1 && (
        <ChipGroup
          oneLine
          label={t("calendar.year")}
          choices={[
            { value: null, label: t("record.allYears") },
            ...years.map((value) => ({ value, label: value })),
          ]}
          value={year}
          onChange={(next) => {
            job.forget()
            setYear(next)
          }}
        />
      )}
      {!isOver && (
        <Section title={t("count.sessions", { count: sessions.length + unmappedCount })}>
          <AppText preset="quiet">{scopeTexts(scope, options).join(" ")}</AppText>
          <Panel>
            {sessions.slice(0, MOST_LISTED).map((session) => (
              <View key={session.id}>
                <AppText preset="label">
                  {dotted(formatDay(session.localDate), treatments.get(session.treatmentId)?.name)}
                </AppText>
                <AppText preset="quiet">{sessionGist(session)}</AppText>
              </View>
            ))}
            {unlisted > 0 && (
              <AppText preset="quiet">{t("count.moreSessions", { count: unlisted })}</AppText>
            )}
          </Panel>
        </Section>
      )}
    </StackPage>
  )
}
