import { type ReactElement, useState } from "react"
import { View, type ViewStyle } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { AppText } from "app/components/basics/app-text"
import { ChipGroup } from "app/components/basics/chips"
import { NothingHere, Pending } from "app/components/layout/feedback"
import { IntervalChart } from "app/components/charts/interval-chart"
import { Measured } from "app/components/basics/measured"
import { Panel, ValueRow } from "app/components/layout/surfaces"
import { readIntervals } from "app/models/queries/totals"
import { formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import type { Catalogue } from "app/models/queries/catalogue"
import { useQuery } from "app/models/hooks/use-query"
import type { Treatment } from "app/rules/records"
import { treatmentChoices } from "app/screens/shared/choices"
import { $fill, $row, colours } from "app/theme/tokens"

const BARS = 10

export function IntervalsView({ treatments }: Catalogue): ReactElement {
  const logged = [...treatments.values()].filter((treatment) => treatment.lastSessionDate)
  const [chosenId, setChosenId] = useState<string | null>(null)
  const treatment = logged.find(({ id }) => id === chosenId) ?? logged.at(0)
  if (!treatment) return <NothingHere icon="bar-chart" body={t("intervals.noSessions")} />
  return (
    <>
      <ChipGroup
        oneLine
        label={t("field.treatment")}
        choices={treatmentChoices(logged)}
        value={treatment.id}
        onChange={setChosenId}
      />
      <Intervals key={treatment.id} treatment={treatment} />
    </>
  )
}

function Intervals({ treatment }: { treatment: Treatment }): ReactElement {
  const [page, setPage] = useState(0)
  const { data, ...pending } = useQuery(readIntervals, treatment.id, page, BARS)
  if (!data) return <Pending {...pending} />
  if (!data.intervals.length && !page)
    return <NothingHere icon="bar-chart" body={t("intervals.empty")} />

  const days = data.intervals.map((interval) => interval.days)
  const target = treatment.frequencyDays
  const inDays = (count: number) => t("count.days", { count })
  return (
    <Panel>
      <Measured>
        {({ width }) => (
          <IntervalChart
            {...{ days, target, width }}
            label={t("intervals.chart", { days: days.join(", ") })}
          />
        )}
      </Measured>
      {target && (
        <View style={$row}>
          <View style={$targetKey} />
          <AppText preset="quiet">{t("intervals.target", { days: inDays(target) })}</AppText>
        </View>
      )}
      {(data.hasEarlier || page > 0) && (
        <View style={$row}>
          <ActionButton
            label={t("intervals.earlier")}
            disabled={!data.hasEarlier}
            style={$fill}
            onPress={() => setPage(page + 1)}
          />
          <ActionButton
            label={t("intervals.later")}
            disabled={!page}
            style={$fill}
            onPress={() => setPage(page - 1)}
          />
        </View>
      )}
      {data.intervals.map((interval, index) => (
        <ValueRow
          key={index}
          label={t("intervals.until", { date: formatDay(interval.until) })}
          value={inDays(interval.days)}
        />
      ))}
    </Panel>
  )
}

const $targetKey: ViewStyle = { width: 24, height: 3, backgroundColor: colours.amber }
