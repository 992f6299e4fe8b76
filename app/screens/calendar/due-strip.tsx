import { memo, type ReactElement, useState } from "react"
import { View, type ViewStyle } from "react-native"
import { AppText, TextGrowth } from "app/components/basics/app-text"
import { SideScroller } from "app/components/basics/chips"
import { Tappable } from "app/components/basics/tappable"
import { ProgressRing } from "app/components/charts/progress-ring"
import { t } from "app/i18n/i18n"
import { type DueItem, isOverdue } from "app/rules/calendar/due-dates"
import { groupBy } from "app/rules/collections"
import { visibleOn } from "app/rules/colours"
import { daysBetween } from "app/rules/days"
import type { Day } from "app/rules/records"
import { useStartEditor } from "app/screens/shared/use-start-editor"
import { $row, colours, radius, space } from "app/theme/tokens"

/** More than a screen's width. The rest are drawn once the strip is scrolled. */
const CARDS_AT_FIRST = 5

/** What is overdue, then what is next. A tap logs it now. */
export const DueStrip = memo(function DueStrip({ due, today }: { due: DueItem[]; today: Day }) {
  const [scrolled, setScrolled] = useState(false)
  const { newSession } = useStartEditor()
  if (!due.length) return null
  const count = due.filter((item) => isOverdue(item.day, today)).length
  const groups = groupBy(scrolled ? due : due.slice(0, CARDS_AT_FIRST), (item) =>
    t(isOverdue(item.day, today) ? "calendar.overdue" : "calendar.upNext", { count }),
  )
  return (
    <TextGrowth value={1.5}>
      <SideScroller
        scrollEventThrottle={100}
        onScroll={() => setScrolled(true)}
        style={$strip}
        contentContainerStyle={$groups}
      >
        {[...groups].map(([title, items]) => (
          <View key={title} style={$group}>
            <AppText preset="small" role="heading">
              {title}
            </AppText>
            <View style={$row}>
              {items.map((item) => (
                <DueCard
                  key={item.treatment.id}
                  item={item}
                  today={today}
                  onPress={() => newSession({ treatmentId: item.treatment.id })}
                />
              ))}
            </View>
          </View>
        ))}
      </SideScroller>
    </TextGrowth>
  )
})

function dueWords(daysLeft: number): string {
  if (daysLeft < 0) return t("calendar.daysOverdue", { count: -daysLeft })
  return daysLeft ? t("calendar.dueIn", { count: daysLeft }) : t("calendar.dueToday")
}

function DueCard({
  item,
  today,
  onPress,
}: {
  item: DueItem
  today: Day
  onPress(): void
}): ReactElement {
  const { name, colour, frequencyDays } = item.treatment
  const daysLeft = daysBetween(today, item.day)
  return (
    <Tappable
      testID="due-row"
      accessibilityHint={t("calendar.logsNow")}
      style={$card}
      onPress={onPress}
    >
      <ProgressRing
        part={Math.min(1, Math.max(0, 1 - daysLeft / frequencyDays!))}
        colour={visibleOn(colours.card, colour)}
        text={daysLeft < 0 ? "!" : String(daysLeft)}
      />
      <View style={$words}>
        <AppText preset="label" numberOfLines={1}>
          {name}
        </AppText>
        <AppText preset="quiet" colour={daysLeft < 0 ? colours.error : undefined}>
          {dueWords(daysLeft)}
        </AppText>
      </View>
    </Tappable>
  )
}

const $strip: ViewStyle = { marginHorizontal: -space.md }
const $groups: ViewStyle = { gap: space.xs, paddingHorizontal: space.md }
const $group: ViewStyle = { gap: space.tiny }
const $card: ViewStyle = {
  ...$row,
  maxWidth: 260,
  padding: space.xs,
  paddingRight: space.sm,
  borderRadius: radius.row,
  backgroundColor: colours.card,
}
const $words: ViewStyle = { flexShrink: 1 }
