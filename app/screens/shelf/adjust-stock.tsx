import type { ReactElement } from "react"
import { useForm, useWatch } from "react-hook-form"
import { FormChips, FormInput } from "app/components/forms/form-fields"
import { Panel, ValueRow } from "app/components/layout/surfaces"
import { deviceLocale, formatStock } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { ruleResolver } from "app/models/editors/rule-resolver"
import { useQueryOnce } from "app/models/hooks/use-query"
import { readStock } from "app/models/queries/catalogue"
import { useAppStore } from "app/models/stores/app-store"
import type { StackProps } from "app/navigators/routes"
import { parseAmount } from "app/rules/amounts"
import { accepted } from "app/rules/problem"
import { FormPage } from "app/screens/shared/form-page"
import { WaitingPage } from "app/screens/shared/pages"
import { type Adjustment, adjustStock } from "app/services/shelf"
import { LatestMoves, type StockHistory } from "./latest-moves"

interface AdjustmentFields {
  reason: Adjustment
  amount: string
}

const REASONS: Adjustment[] = ["restock", "correction"]

const readAmount = ({ reason, amount }: AdjustmentFields) =>
  parseAmount(amount, deviceLocale().decimalMark, { allowZero: reason === "correction" })

export function AdjustStock({ route }: StackProps<"AdjustStock">): ReactElement {
  const loading = useQueryOnce(readStock, route.params.id)
  if (!loading.data) return <WaitingPage title={t("shelf.adjust")} loading={loading} />
  return <AdjustmentForm {...loading.data} />
}

function AdjustmentForm({ product, moves, treatments }: StockHistory): ReactElement {
  const { diary } = useAppStore()
  const form = useForm<AdjustmentFields>({
    defaultValues: { reason: product.counted ? "restock" : "correction", amount: "" },
    resolver: ruleResolver((fields) => ({ amount: readAmount(fields).problem })),
  })
  const { control } = form
  const reason = useWatch({ control, name: "reason" })
  return (
    <FormPage
      title={t("shelf.adjust")}
      form={form}
      onSave={(fields) =>
        adjustStock(diary, product.id, fields.reason, accepted(readAmount(fields)))
      }
    >
      <Panel>
        <ValueRow
          label={product.name}
          value={t("shelf.onHand", { amount: formatStock(product) })}
        />
      </Panel>
      {product.counted && (
        <FormChips
          control={control}
          name="reason"
          label={t("shelf.adjustKind")}
          choices={REASONS.map((value) => ({ value, label: t(`shelf.${value}`) }))}
        />
      )}
      <FormInput
        required
        control={control}
        name="amount"
        inputMode="decimal"
        label={t(`shelf.${reason}Amount`, { unit: t(`unit.${product.unit}`) })}
      />
      <LatestMoves {...{ product, moves, treatments }} />
    </FormPage>
  )
}
