import { observer } from "mobx-react-lite"
import { View, type ViewStyle } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { AppText } from "app/components/basics/app-text"
import { Callout } from "app/components/layout/feedback"
import { InputField } from "app/components/forms/fields"
import { IconButton } from "app/components/basics/icon-button"
import { Panel, Section } from "app/components/layout/surfaces"
import { describeProblem } from "app/i18n/describe"
import { deviceLocale, formatAmount } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import type { SessionEditor } from "app/models/editors/session-editor"
import type { DraftLine } from "app/rules/drafts"
import { productUnitKey } from "app/rules/map-totals"
import type { Product } from "app/rules/records"
import {
  asksTaken,
  isUntouched,
  lineProblems,
  totalFor,
  totalsWithoutLine,
} from "app/rules/usage-lines"
import { $fill, $row, space } from "app/theme/tokens"
import { ProductAmountFields } from "./product-amount-fields"

interface UsageProps {
  editor: SessionEditor
  products: Map<string, Product>
  /** A line is not called wrong before the user has tried to save. */
  showProblems: boolean
}

export const UsageSection = observer(function UsageSection(props: UsageProps) {
  const { editor, products } = props
  return (
    <Section title={t("usage.title")}>
      {editor.lines.map((line) => (
        <UsageCard key={line.id} line={line} {...props} />
      ))}
      {totalsWithoutLine(editor.lines, editor.totals).map((total) => (
        <Callout
          key={productUnitKey(total)}
          tone="info"
          text={t("usage.leftOut", {
            name: products.get(total.productId)?.name ?? "",
            amount: formatAmount(total.amount, total.unit),
          })}
        >
          <ActionButton label={t("usage.useTotal")} onPress={() => editor.bringBackLine(total)} />
        </Callout>
      ))}
      <ActionButton icon="add" label={t("usage.add")} onPress={() => editor.addLine()} />
    </Section>
  )
})

const UsageCard = observer(function UsageCard(props: UsageProps & { line: DraftLine }) {
  const { editor, products, showProblems, line } = props
  const { decimalMark } = deviceLocale()
  const product = products.get(line.productId ?? "")
  const problems =
    showProblems && !isUntouched(line) ? lineProblems(line, product, decimalMark) : {}
  const total = totalFor(line, editor.totals)
  const short = editor.overdrawn(products).find(({ id }) => id === line.productId)
  const change = (edit: Partial<DraftLine> | null) => editor.changeLine(line.id, edit)

  return (
    <Panel testID="usage-line" style={$card}>
      <ProductAmountFields value={line} products={products} problems={problems} onChange={change} />
      {total && (
        <AppText preset="quiet">
          {line.source === "typed"
            ? t("usage.mapTotal", { amount: formatAmount(total.amount, total.unit) })
            : t("usage.fromMap")}
        </AppText>
      )}
      {product && asksTaken(line, product) && (
        <InputField
          compact
          required
          label={t("usage.taken", { unit: t(`unit.${product.unit}`) })}
          inputMode="decimal"
          value={line.taken}
          error={describeProblem(problems.taken)}
          onChangeText={(taken) => change({ taken })}
        />
      )}
      <View style={$last}>
        <InputField
          compact
          label={t("usage.batch")}
          autoCapitalize="characters"
          autoCorrect={false}
          value={line.batch}
          error={describeProblem(problems.batch)}
          onChangeText={(batch) => change({ batch })}
          style={$fill}
        />
        <IconButton
          repeatable={false}
          icon="delete-outline"
          label={t("usage.remove")}
          onPress={() => change(null)}
        />
      </View>
      <Callout
        tone="warning"
        text={product?.archived && editor.draft.isNew && t("usage.archived")}
      />
      {short && (
        <Callout
          tone="warning"
          text={t("usage.belowZero", { amount: formatAmount(short.quantity, short.unit) })}
        />
      )}
    </Panel>
  )
})

const $card: ViewStyle = { gap: space.xs, padding: space.sm }
const $last: ViewStyle = { ...$row, alignItems: "flex-end" }
