import { View } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { AppText } from "app/components/basics/app-text"
import { useDialogs } from "app/components/dialogs/dialogs"
import { ValueRow } from "app/components/layout/surfaces"
import { formatAmount, formatChange, formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { useReader } from "app/models/hooks/use-query"
import { readCatalogue } from "app/models/queries/catalogue"
import { answersTo, type CountAnswers, type Settlement } from "app/rules/shelf/counts"

/** Asks, in one sheet, whether counts already include a session. Null if the user backs out. */
export function useCountQuestion(): (questions: Settlement[]) => Promise<CountAnswers | null> {
  const dialogs = useDialogs()
  const read = useReader()

  return async (questions) => {
    if (!questions.length) return {}
    const { products } = await read(readCatalogue)
    const verb = questions.every(({ delta }) => delta > 0) ? "return" : "take"
    const answer = await dialogs.show<boolean>(t("stock.questionTitle"), (close) => (
      <>
        <AppText>{t("stock.questionBody")}</AppText>
        {questions.map(({ productId, delta, count }) => {
          const { name, quantity, unit } = products.get(productId)!
          return (
            <View key={productId}>
              <ValueRow label={name} value={formatChange(count!.moved + delta, unit)} />
              <AppText preset="quiet">
                {t("stock.countedOn", {
                  date: formatDay(count!.countedOn),
                  amount: formatAmount(quantity, unit),
                })}
              </AppText>
            </View>
          )
        })}
        <ActionButton preset="primary" label={t(`stock.${verb}`)} onPress={() => close(false)} />
        <ActionButton label={t("stock.alreadyCounted")} onPress={() => close(true)} />
      </>
    ))
    return answer === undefined ? null : answersTo(questions, answer)
  }
}
