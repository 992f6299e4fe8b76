import { observer } from "mobx-react-lite"
import { View, type ViewStyle } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { AppText } from "app/components/basics/app-text"
import { Chip } from "app/components/basics/chips"
import { IconButton } from "app/components/basics/icon-button"
import { InputField } from "app/components/forms/fields"
import { Callout } from "app/components/layout/feedback"
import { Panel, Section } from "app/components/layout/surfaces"
import { describeProblem } from "app/i18n/describe"
import { deviceLocale, formatAmount } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import type { SessionEditor } from "app/models/editors/session-editor"
import { useQuery } from "app/models/hooks/use-query"
import { type EditorCatalogue, readBatchOffer } from "app/models/queries/editor-context"
import type { DraftLine } from "app/rules/drafts"
import { productUnitKey } from "app/rules/map-totals"
import {
  asksTaken,
  followsMap,
  isUntouched,
  lineProblems,
  totalFor,
  totalsWithoutLine,
} from "app/rules/usage-lines"
import { ProductAmountFields } from "app/screens/shared/product-amount-fields"
import { $fill, $row, space } from "app/theme/tokens"

interface UsageProps {
  editor: SessionEditor
  catalogue: EditorCatalogue
  /** A line is not called wrong before the user has tried to save. */
  showProblems: boolean
}

export const UsageSection = observer(function UsageSection(props: UsageProps) {
  const { editor, catalogue } = props
  const { products } = catalogue
  return (
    <Section title={t("usage.title")}>
      {editor.lines.map((line, index) => (
        <UsageCard key={line.id} line={line} number={index + 1} {...props} />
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

const UsageCard = observer(function UsageCard(
  props: UsageProps & { line: DraftLine; number: number },
) {
  const { editor, catalogue, showProblems, line, number } = props
  const { products } = catalogue
  const { decimalMark } = deviceLocale()
  const product = products.get(line.productId ?? "")
  const problems =
    showProblems && !isUntouched(line) ? lineProblems(line, product, decimalMark) : {}
  const total = totalFor(line, editor.totals)
  const short = editor.overdrawn(catalogue).find(({ id }) => id === line.productId)
  const change = (edit: Partial<DraftLine> | null) => editor.changeLine(line.id, edit)
  const nameOf = (label: string) => t("usage.fieldOfLine", { label, number })
  const { data: offer } = useQuery(readBatchOffer, line.productId, editor.id)
  const lastBatch = !line.batch && offer?.productId === line.productId && offer.batch

  return (
    <Panel testID="usage-line" style={$card}>
      <ProductAmountFields
        value={line}
        products={products}
        problems={problems}
        nameOf={nameOf}
        onChange={change}
      />
      {total && (
        <AppText preset="quiet">
          {!followsMap(line, editor.lines)
            ? t("usage.mapTotal", { amount: formatAmount(total.amount, total.unit) })
            : t("usage.fromMap")}
        </AppText>
      )}
      {product && asksTaken(line, product) && (
        <InputField
          compact
          required
          label={t("usage.taken", { unit: t(`unit.${product.unit}`) })}
          longName={nameOf(t("usage.takenBrief"))}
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
          longName={nameOf(t("usage.batch"))}
          autoCapitalize="characters"
          autoCorrect={false}
          value={line.batch}
          error={describeProblem(problems.batch)}
          onChangeText={(batch) => change({ batch })}
          style={$fill}
        />
        <IconButton icon="delete-outline" label={t("usage.remove")} onPress={() => change(null)} />
      </View>
      {lastBatch && (
        <Chip
          icon="history"
          label={t("usage.lastBatch", { batch: lastBatch })}
          style={$offer}
          onPress={() => change({ batch: lastBatch })}
        />
      )}
      <Callout tone="warning" text={product?.archived && editor.isNew && t("usage.archived")} />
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
const $offer: ViewStyle = { alignSelf: "flex-start" }
const $last: ViewStyle = { ...$row, alignItems: "flex-end" }
