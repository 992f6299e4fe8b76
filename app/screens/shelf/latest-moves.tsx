import type { ReactElement } from "react"
import { View } from "react-native"
import { AppText } from "app/components/basics/app-text"
import { Panel, Section, ValueRow } from "app/components/layout/surfaces"
import { dotted, formatAmount, formatChange, formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import type { LatestMove } from "app/models/queries/catalogue"
import { dayOf } from "app/rules/days"
import type { Product, Treatment } from "app/rules/records"

export interface StockHistory {
  product: Product
  moves: LatestMove[]
  treatments: Map<string, Treatment>
}

function causeOf(move: LatestMove, treatments: Map<string, Treatment>): string {
  const { reason, countedOn, sessionDate, treatmentId } = move
  if (countedOn) return t(reason === "restock" ? "stock.opening" : "stock.count")
  if (!sessionDate) return t(reason === "restock" ? "shelf.restock" : "stock.deletedSession")
  const session = dotted(treatments.get(treatmentId ?? "")?.name, formatDay(sessionDate))
  return reason === "session" ? session : t("stock.offset", { session })
}

/** Explains a quantity: each move, with what it left on the Shelf. */
export function LatestMoves({ product, moves, treatments }: StockHistory): ReactElement | null {
  if (!moves.length) return null
  const leftAfter = (index: number) =>
    moves.slice(0, index).reduce((left, { delta }) => left - delta, product.quantity)
  return (
    <Section title={t("stock.moves")}>
      <Panel>
        {moves.map((move, index) => (
          <View key={move.id} testID="stock-move">
            <ValueRow
              label={causeOf(move, treatments)}
              value={formatChange(move.delta, product.unit)}
            />
            <AppText preset="quiet">
              {dotted(
                t("stock.entered", { date: formatDay(dayOf(move.at)) }),
                product.counted &&
                  t("stock.left", { amount: formatAmount(leftAfter(index), product.unit) }),
              )}
            </AppText>
          </View>
        ))}
      </Panel>
    </Section>
  )
}
