import { observer } from "mobx-react-lite"
import { View, type ViewStyle } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { AppText } from "app/components/basics/app-text"
import { Chip } from "app/components/basics/chips"
import { IconButton } from "app/components/basics/icon-button"
import { useFault } from "app/components/forms/faults"
import { InputField, SwitchRow } from "app/components/forms/fields"
import { QuietInput } from "app/components/forms/quiet-fields"
import { Callout, UndoNote } from "app/components/layout/feedback"
import { Panel } from "app/components/layout/surfaces"
import { describeProblem } from "app/i18n/describe"
import { dotted, formatAmount, formatDay, formatStock } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import type { SessionEditor } from "app/models/editors/session-editor"
import { useQuery } from "app/models/hooks/use-query"
import { readBatchOffer } from "app/models/queries/editor-context"
import type { UsageLine } from "app/rules/editor/drafts"
import type { LineChange } from "app/rules/editor/usage-edits"
import { asksTaken, ofProduct } from "app/rules/editor/usage-lines"
import { productOrder } from "app/rules/map/map-totals"
import type { Product } from "app/rules/records"
import { ProductAmountFields } from "app/screens/shared/product-amount-fields"
import { $buttonRow, $fill, $grow, $row, $stack, $wrapRow, space } from "app/theme/tokens"

interface UsageProps {
  editor: SessionEditor
  /** A line is not called wrong before the user has tried to save. */
  showProblems: boolean
}

export const UsageSection = observer(function UsageSection(props: UsageProps) {
  const { usage, context } = props.editor
  const { lines, undoStep, droppedBatch: batch } = usage
  const leftOut = productOrder(usage.totals).filter((id) => !ofProduct(id, lines).length)
  const done = undoStep?.kind !== "copied" && undoStep?.kind
  if (!lines.length && !leftOut.length && !done) return null

  return (
    <View style={$stack}>
      <AppText preset="label" role="heading">
        {t("usage.title")}
      </AppText>
      {lines.map((line, index) => (
        <UsageCard key={line.id} line={line} number={index + 1} {...props} />
      ))}
      {leftOut.map((id) => (
        <Panel key={id} style={$card}>
          <AppText>{t("usage.leftOut", { name: context.products.get(id)?.name ?? "" })}</AppText>
          <MapTotalNote productId={id} {...props} />
        </Panel>
      ))}
      {done && (
        <UndoNote
          text={dotted(t(`usage.done.${done}`), batch && t("usage.batchDropped", { batch }))}
          onUndo={() => usage.undo()}
        />
      )}
    </View>
  )
})

/** The map's figure for a product, beside the typed one, and the choice between them. */
const MapTotalNote = observer(function MapTotalNote({
  editor: { usage },
  productId,
  showProblems,
}: UsageProps & { productId: string }) {
  const asks = usage.changedOnMap.includes(productId)
  const view = useFault(t("usage.mapTotalName"), asks && showProblems)
  const amount = ofProduct(productId, usage.totals)
    .map((total) => formatAmount(total.amount, total.unit))
    .join(", ")
  if (!asks && !amount) return null
  if (usage.followsMap(productId)) return <AppText preset="quiet">{t("usage.fromMap")}</AppText>

  const takeTotal = { label: t("usage.useTotal"), onPress: () => usage.takeMapTotal(productId) }
  return asks ? (
    <View ref={view} collapsable={false}>
      <Callout
        tone="warning"
        text={amount ? t("usage.totalChanged", { amount }) : t("usage.totalGone")}
      >
        <View style={$buttonRow}>
          <ActionButton style={$grow} {...takeTotal} />
          <ActionButton
            style={$grow}
            label={t("usage.keepTyped")}
            onPress={() => usage.keepAsTyped(productId)}
          />
        </View>
      </Callout>
    </View>
  ) : (
    <View style={$wrapRow}>
      <AppText preset="quiet" style={$grow}>
        {t("usage.mapTotal", { amount })}
      </AppText>
      <ActionButton preset="plain" {...takeTotal} />
    </View>
  )
})

const UsageCard = observer(function UsageCard({
  line,
  number,
  ...props
}: UsageProps & { line: UsageLine; number: number }) {
  const { editor, showProblems } = props
  const { usage } = editor
  const { products } = editor.context
  const product = products.get(line.productId ?? "")
  const problems = showProblems ? usage.problemsOf(line) : {}
  const change = (edit: LineChange) => usage.change(line, edit)
  const nameOf = (label: string) => t("usage.fieldOfLine", { label, number })
  const { data: offer } = useQuery(readBatchOffer, line.productId, editor.id)
  const lastBatch = !line.batch && offer?.productId === line.productId && offer.batch
  const isLastOfProduct = ofProduct(line.productId, usage.lines).at(-1)?.id === line.id

  return (
    <Panel testID="usage-line" style={$card}>
      <ProductAmountFields
        {...{ products, problems, nameOf }}
        value={line}
        onChange={change}
        onProduct={(chosen) => usage.changeProduct(line, chosen!)}
      />
      {usage.offersUnitToMap(line) && (
        <ActionButton
          label={t("usage.unitToMap", { unit: t(`unit.${line.unit!}`) })}
          onPress={() => usage.giveUnitToMap(line)}
        />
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
        <QuietInput
          icon="tag"
          label={t("usage.batch")}
          autoCapitalize="characters"
          autoCorrect={false}
          value={line.batch}
          error={describeProblem(problems.batch)}
          onChangeText={(batch) => change({ batch })}
          style={$fill}
        />
        <IconButton
          icon="delete-outline"
          label={t("usage.remove")}
          onPress={() => usage.remove(line)}
        />
      </View>
      {lastBatch && (
        <Chip
          icon="history"
          label={t("usage.lastBatch", { batch: lastBatch })}
          style={$offer}
          onPress={() => change({ batch: lastBatch })}
        />
      )}
      {product && isLastOfProduct && (
        <>
          <MapTotalNote productId={product.id} {...props} />
          <ShelfNotes {...{ editor, product }} />
        </>
      )}
    </Panel>
  )
})

/** What saving does to a product on the Shelf, where that is not plain. */
const ShelfNotes = observer(function ShelfNotes({
  editor,
  product,
}: {
  editor: SessionEditor
  product: Product
}) {
  const { usage } = editor
  const { count, alreadyCounted } = ofProduct(product.id, usage.settlements).at(0) ?? {}
  const short = usage.overdrawn.find(({ id }) => id === product.id)
  return (
    <>
      {count && alreadyCounted !== undefined && (
        <SwitchRow
          label={t("stock.alreadyCounted")}
          hint={t("stock.alreadyCountedHint", { date: formatDay(count.countedOn) })}
          value={alreadyCounted}
          onChange={(answer) => usage.answer({ [count.id]: answer })}
        />
      )}
      <Callout tone="warning" text={product.archived && editor.isNew && t("usage.archived")} />
      <Callout
        tone="warning"
        text={short && t("usage.belowZero", { amount: formatStock(short) })}
      />
    </>
  )
})

const $card: ViewStyle = { gap: space.xs, padding: space.sm }
const $offer: ViewStyle = { alignSelf: "flex-start" }
const $last: ViewStyle = { ...$row, alignItems: "flex-end" }
