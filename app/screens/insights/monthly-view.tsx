import { type ReactElement, useState } from "react"
import { AppText } from "app/components/basics/app-text"
import { MonthStepper } from "app/components/forms/month-stepper"
import { NothingHere, Pending } from "app/components/layout/feedback"
import { Panel, Section, ValueRow } from "app/components/layout/surfaces"
import { formatAmount } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { useQuery } from "app/models/hooks/use-query"
import type { Catalogue } from "app/models/queries/catalogue"
import { readMonthSummary } from "app/models/queries/totals"
import { useAppStore } from "app/models/stores/app-store"
import { monthOf } from "app/rules/days"
import { productUnitKey } from "app/rules/map/map-totals"
import { markedName } from "app/screens/shared/choices"

export function MonthlyView({ treatments, products }: Catalogue): ReactElement {
  const [month, setMonth] = useState(monthOf(useAppStore().today))
  const { data: summary, ...pending } = useQuery(readMonthSummary, month)
  if (!summary) return <Pending {...pending} />

  const count = summary.treatments.reduce((sum, { sessionCount }) => sum + sessionCount, 0)
  const used = [...products.values()].flatMap((product) =>
    summary.products
      .filter(({ productId }) => productId === product.id)
      .map((line) => ({ ...line, name: markedName(product) })),
  )
  return (
    <>
      <MonthStepper month={month} shownMonth={summary.month} onChange={setMonth} />
      {count ? (
        <>
          <Panel>
            <AppText preset="figure" maxFontSizeMultiplier={1.5}>
              {t("count.sessions", { count })}
            </AppText>
            {summary.treatments.map(({ treatmentId, sessionCount }) => (
              <ValueRow
                key={treatmentId}
                label={markedName(treatments.get(treatmentId) ?? { name: "", archived: false })}
                value={sessionCount}
              />
            ))}
          </Panel>
          <Section title={t("usage.title")}>
            <Panel>
              {!used.length && <AppText preset="quiet">{t("monthly.noProducts")}</AppText>}
              {used.map((line) => (
                <ValueRow
                  key={productUnitKey(line)}
                  label={line.name}
                  value={formatAmount(line.amount, line.unit)}
                />
              ))}
            </Panel>
          </Section>
        </>
      ) : (
        <NothingHere icon="calendar-month" body={t("monthly.empty")} />
      )}
    </>
  )
}
