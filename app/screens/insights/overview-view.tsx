import type { ReactElement } from "react"
import { AppText } from "app/components/basics/app-text"
import { NothingHere, Pending } from "app/components/layout/feedback"
import { Panel, Section, ValueLine } from "app/components/layout/surfaces"
import type { Sql } from "app/db/database"
import { readUsageTotals } from "app/db/insights"
import { countRecords } from "app/db/whole-diary"
import { deviceLocale, formatAmount, formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import type { Catalogue } from "app/models/queries/catalogue"
import { useQuery } from "app/models/hooks/use-query"
import { estimateSpend, roundMoney, type Spend } from "app/rules/insights"

const readOverview = async (sql: Sql) => ({
  counts: await countRecords(sql),
  ...(await readUsageTotals(sql)),
})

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
            {t(totals.length ? "overview.spendHow" : "overview.noSpend")}
          </AppText>
          {unpricedCount > 0 && (
            <AppText preset="small">{t("overview.unpriced", { count: unpricedCount })}</AppText>
          )}
        </Panel>
      </Section>
      <Panel>
        <ValueLine label={t("records.sessions")} value={counts.sessions} />
        <ValueLine label={t("records.photos")} value={counts.photos} />
        <ValueLine label={t("overview.since")} value={formatDay(data.firstDate)} />
        <ValueLine
          label={t("records.lastSessionDate")}
          value={formatDay(counts.lastSessionDate!)}
        />
      </Panel>
      {used.length > 0 && (
        <Section title={t("usage.title")}>
          <Panel>
            {used.map(({ product, taken }) => (
              <ValueLine
                key={product.id}
                label={product.name}
                value={formatAmount(taken, product.unit)}
              />
            ))}
          </Panel>
        </Section>
      )}
    </>
  )
}
