import { observer } from "mobx-react-lite"
import { useCallback, useState } from "react"
import type { ViewStyle } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { AppText } from "app/components/basics/app-text"
import { IconButton } from "app/components/basics/icon-button"
import { MonthStepper } from "app/components/forms/month-stepper"
import { NothingHere, Pending } from "app/components/layout/feedback"
import { Panel } from "app/components/layout/surfaces"
import { t } from "app/i18n/i18n"
import { useSeededQuery } from "app/models/hooks/use-query"
import { readCalendarPage } from "app/models/queries/calendar-page"
import { useAppStore } from "app/models/stores/app-store"
import type { TabProps } from "app/navigators/routes"
import { newId } from "app/platform/ids"
import { monthOf } from "app/rules/days"
import type { Day } from "app/rules/records"
import { asksForExport } from "app/rules/settings/keeping-a-copy"
import { DraftRows, isSketchDraft } from "app/screens/shared/draft-rows"
import { TabPage } from "app/screens/shared/pages"
import { useStartEditor } from "app/screens/shared/use-start-editor"
import { space } from "app/theme/tokens"
import { DayList } from "./day-list"
import { DueStrip } from "./due-strip"
import { ExportRow } from "./export-row"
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
  // A selected day that was today moves with it.
  const [knownToday, setKnownToday] = useState(today)
  if (knownToday !== today) {
    setKnownToday(today)
    if (view.day === knownToday) pick({ day: undefined, month: undefined })
  }
  const day = view.day ?? today
  const month = view.month ?? monthOf(day)

  const seed = {
    args: [firstPage.month, firstPage.day] as [string, Day],
    data: firstPage,
    revision: 0,
  }
  const { data: page, error, retry } = useSeededQuery(seed, readCalendarPage, month, day)
  const selectDay = useCallback(
    (next: Day) => setPicked({ day: next, under: route.params }),
    [route.params],
  )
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
            <NothingHere icon="event-repeat" body={t("calendar.empty")}>
              <ActionButton
                preset="primary"
                label={t("session.log")}
                onPress={() => newSession()}
              />
              <ActionButton
                label={t("calendar.first")}
                onPress={() => navigation.navigate("TreatmentEditor", { id: newId() })}
              />
            </NothingHere>
          )}
          <DueStrip due={page.due} today={today} />
          <DraftRows
            drafts={page.drafts.filter((draft) => !isSketchDraft(draft))}
            treatments={page.treatments}
          />
          {asksForExport(page.unexported, page.quietUntil, today) && <ExportRow />}
          <Panel style={$month}>
            <MonthStepper
              month={month}
              shownMonth={page.month}
              onChange={(next) => pick({ month: next })}
            />
            <MonthGrid page={page} today={today} selected={day} onSelect={selectDay} />
          </Panel>
          {monthOf(page.day) === page.month ? (
            (away || page.treatments.size > 0) && <DayList page={page} today={today} />
          ) : (
            <AppText preset="quiet">{t("calendar.pickDay")}</AppText>
          )}
        </>
      ) : (
        <Pending error={error} retry={retry} />
      )}
    </TabPage>
  )
})

const $month: ViewStyle = {
  gap: 0,
  marginHorizontal: -space.tiny,
  paddingHorizontal: space.tiny,
  paddingTop: space.tiny,
  paddingBottom: space.xs,
}
