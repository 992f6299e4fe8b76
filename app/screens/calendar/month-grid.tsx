import { compareStructural } from "mobx"
import { memo, type ReactElement } from "react"
import { StyleSheet, type TextStyle, View, type ViewStyle } from "react-native"
import { AppText } from "app/components/basics/app-text"
import { Tappable } from "app/components/basics/tappable"
import { deviceLocale, formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import type { CalendarPage } from "app/models/queries/calendar-page"
import { monthWeeks } from "app/rules/calendar/month-grid"
import { visibleOn } from "app/rules/colours"
import type { Day, Treatment } from "app/rules/records"
import { $fill, $row, colours, fonts, radius, space } from "app/theme/tokens"

interface MonthGridProps {
  page: CalendarPage
  today: Day
  selected: Day
  onSelect(day: Day): void
}

const MOST_DOTS = 4

export const MonthGrid = memo(function MonthGrid({
  page,
  today,
  selected,
  onSelect,
}: MonthGridProps) {
  const weeks = monthWeeks(page.month, deviceLocale().weekStart)
  const loggedOn = (day: Day) =>
    [...page.treatments.values()].filter(({ id }) =>
      page.marks.some((mark) => mark.localDate === day && mark.treatmentId === id),
    )
  const dueOn = (day: Day) =>
    page.due.filter((item) => item.day === day).map((item) => item.treatment)
  return (
    <View>
      <View aria-hidden style={$week}>
        {weeks[1].map((day) => (
          <AppText
            key={day}
            preset="caption"
            maxFontSizeMultiplier={1.2}
            numberOfLines={1}
            style={$weekday}
          >
            {formatDay(day!, "weekday")}
          </AppText>
        ))}
      </View>
      {weeks.map((week, row) => (
        <View key={row} style={$week}>
          {week.map((day, column) =>
            day ? (
              <DayCell
                key={column}
                day={day}
                logged={loggedOn(day)}
                due={dueOn(day)}
                isToday={day === today}
                isSelected={day === selected}
                onSelect={onSelect}
              />
            ) : (
              <View key={column} style={$fill} />
            ),
          )}
        </View>
      ))}
      <View aria-hidden style={$key}>
        <Dot colour={colours.quietText} filled />
        <AppText preset="caption">{t("calendar.loggedKey")}</AppText>
        <Dot colour={colours.quietText} />
        <AppText preset="caption">{t("calendar.dueKey")}</AppText>
      </View>
    </View>
  )
})

interface DayCellProps {
  day: Day
  logged: Treatment[]
  due: Treatment[]
  isToday: boolean
  isSelected: boolean
  onSelect(day: Day): void
}

const DayCell = memo(function DayCell(props: DayCellProps) {
  const { day, logged, due, isToday, isSelected, onSelect } = props
  const name = [
    formatDay(day, "fullDay"),
    isToday && t("calendar.today"),
    ...logged.map((treatment) => `${treatment.name} ${t("calendar.logged")}`),
    ...due.map((treatment) => `${treatment.name} ${t("calendar.due")}`),
  ]
  // However crowded the day, both kinds of dot show.
  const shownLogged = logged.slice(0, MOST_DOTS - Math.min(due.length, 2))
  const shownDue = due.slice(0, MOST_DOTS - shownLogged.length)
  return (
    <Tappable
      repeatable
      testID={`day-${day}`}
      aria-label={name.filter(Boolean).join(", ")}
      onPress={() => onSelect(day)}
      style={$day.cell}
    >
      <AppText
        maxFontSizeMultiplier={1.2}
        style={[$day.date, isToday && $today, isSelected && $selected]}
      >
        {Number(day.slice(8))}
      </AppText>
      {logged.length + due.length > 0 && (
        <View style={$dots}>
          {shownLogged.map(({ id, colour }) => (
            <Dot key={id} colour={colour} filled />
          ))}
          {shownDue.map(({ id, colour }) => (
            <Dot key={`due ${id}`} colour={colour} />
          ))}
        </View>
      )}
    </Tappable>
  )
}, compareStructural)

function Dot(props: { colour: string; filled?: boolean }): ReactElement {
  const { filled } = props
  const colour = visibleOn(colours.card, props.colour)
  return <View style={[$dot, { borderColor: colour }, filled && { backgroundColor: colour }]} />
}

const $week: ViewStyle = { flexDirection: "row" }
const $weekday: TextStyle = { flex: 1, textAlign: "center", paddingVertical: space.tiny }
// Registered, since a month uses each over thirty times.
const $day = StyleSheet.create({
  cell: {
    alignItems: "center",
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingTop: 3,
    gap: space.hair,
  },
  date: { lineHeight: 32 },
})
const $today: TextStyle = {
  minWidth: 32,
  textAlign: "center",
  fontFamily: fonts.bold,
  overflow: "hidden",
  borderRadius: radius.round,
  backgroundColor: colours.actionTint,
}
const $selected: TextStyle = { ...$today, color: colours.card, backgroundColor: colours.action }
const $dots: ViewStyle = { flexDirection: "row", height: 8, gap: space.hair }
const $dot: ViewStyle = { width: 8, height: 8, borderWidth: 1.5, borderRadius: radius.round }
const $key: ViewStyle = { ...$row, justifyContent: "center", paddingTop: space.tiny }
