import { observer } from "mobx-react-lite"
import { type ComponentType, type ReactElement, useState } from "react"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { ChipGroup } from "app/components/basics/chips"
import { Pending } from "app/components/layout/feedback"
import { t } from "app/i18n/i18n"
import { useAppStore } from "app/models/stores/app-store"
import { type Catalogue, readCatalogue } from "app/models/queries/catalogue"
import { useOnce, useQuery } from "app/models/hooks/use-query"
import { TabPage } from "app/screens/shared/pages"
import { CompareView } from "./compare-view"
import { HistoryView } from "./history-view"
import { IntervalsView } from "./intervals-view"
import { MonthlyView } from "./monthly-view"
import { OverviewView } from "./overview-view"
import { UnlockView } from "./unlock-view"
import { VIEW_NAMES, type ViewName } from "./views"

const VIEWS: Record<ViewName, ComponentType<Catalogue>> = {
  monthly: MonthlyView,
  compare: CompareView,
  intervals: IntervalsView,
  history: HistoryView,
  overview: OverviewView,
}

export const InsightsTab = observer(function InsightsTab() {
  const store = useAppStore()
  const { data: purchases, ...pending } = useOnce(store.purchases)
  return (
    <GestureHandlerRootView>
      <TabPage title={t("tab.Insights")}>
        {purchases?.unlocked === undefined ? (
          <Pending {...pending} />
        ) : purchases.unlocked ? (
          <Unlocked />
        ) : (
          <UnlockView purchases={purchases} />
        )}
      </TabPage>
    </GestureHandlerRootView>
  )
})

function Unlocked(): ReactElement {
  const [name, setName] = useState<ViewName>("monthly")
  const { data: catalogue, ...pending } = useQuery(readCatalogue)
  const Chosen = VIEWS[name]
  return (
    <>
      <ChipGroup
        label={t("tab.Insights")}
        choices={VIEW_NAMES.map((value) => ({ value, label: t(`insight.${value}`) }))}
        value={name}
        onChange={setName}
      />
      {catalogue ? <Chosen {...catalogue} /> : <Pending {...pending} />}
    </>
  )
}
