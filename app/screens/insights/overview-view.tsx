import type { ReactElement } from "react"
import { AppText } from "app/components/basics/app-text"
import { NothingHere, Pending } from "app/components/layout/feedback"
import { Panel, Section, ValueRow } from "app/components/layout/surfaces"
import { deviceLocale, formatAmount, formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { useQuery } from "app/models/hooks/use-query"
import type { Catalogue } from "app/models/queries/catalogue"
import { readOverview } from "app/models/queries/totals"
import { estimateSpend, roundMoney, type Spend } from "app/rules/insights/insights"
import { markedName } from "app/screens/shared/choices"

function formatMoney(total: Spend["totals"][number]): string {
  const money = new Intl.NumberFormat(deviceLocale().languageTag, {
    style: "currency",
    currency: total.currency,
  })
  return money.format(roundMoney(total, money.resolvedOptions().maximumFractionDigits ?? 2))
}

export function OverviewView({ products }: Catalogue): ReactElement {
  const { data, ...pending } = useQuery(readOverview)
  if (!data) return <Pending {...pending} />
  if (!data.firstDate) return <NothingHere icon="payments" body={t("overview.empty")} />

  const { counts } = data
  const used = [...products.values()].flatMap((product) =>
    data.taken
      .filter(({ productId }) => productId === product.id)
      .map(({ taken }) => ({ product, taken })),
  )
  const { totals, unpricedCount } = estimateSpend(used)
  return (
    <>
      <Section title={t("overview.spend")}>
        <Panel>
          {totals.map((total) => (
            <AppText key={total.currency} preset="figure">
              {formatMoney(total)}
            </AppText>
          ))}
          <AppText preset="quiet">
            {t(
              totals.length
                ? "overview.spendHow"
                : used.length
                  ? "overview.noSpend"
                  : "overview.noProducts",
            )}
          </AppText>
          {unpricedCount > 0 && (
            <AppText preset="small">{t("overview.unpriced", { count: unpricedCount })}</AppText>
          )}
        </Panel>
      </Section>
      <Panel>
        <ValueRow label={t("records.sessions")} value={counts.sessions} />
        <ValueRow label={t("records.photos")} value={counts.photos} />
        <ValueRow label={t("overview.since")} value={formatDay(data.firstDate)} />
        <ValueRow label={t("records.lastSessionDate")} value={formatDay(counts.lastSessionDate!)} />
      </Panel>
      {used.length > 0 && (
        <Section title={t("usage.title")}>
          <Panel>
            {used.map(({ product, taken }) => (
              <ValueRow
                key={product.id}
                label={markedName(product)}
                value={formatAmount(taken, product.unit)}
              />
            ))}
          </Panel>
        </Section>
      )}
    </>
  )
}
