import { View } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { AppText } from "app/components/basics/app-text"
import { useDialogs } from "app/components/dialogs/dialogs"
import { ValueLine } from "app/components/layout/surfaces"
import { formatAmount, formatChange, formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { useReader } from "app/models/hooks/use-query"
import { readCatalogue } from "app/models/queries/catalogue"
import { CountQuestion } from "app/rules/counts"

type Write = (alreadyCounted?: boolean) => Promise<unknown>

/** Runs a save or delete. If a count is in question it asks, and runs it again with the answer. */
export function useCountQuestion(): (write: Write) => Promise<unknown> {
  const dialogs = useDialogs()
  const read = useReader()

  async function ask({ changes }: CountQuestion) {
    const { products } = await read(readCatalogue)
    const verb = changes.every(({ delta }) => delta > 0) ? "return" : "take"
    return dialogs.show<boolean>(t("stock.questionTitle"), (close) => (
      <>
        <AppText>{t(`stock.${verb}Body`)}</AppText>
        {changes.map(({ productId, delta, countedOn }) => {
          const { name, quantity, unit } = products.get(productId)!
          return (
            <View key={productId}>
              <ValueLine label={name} value={formatChange(delta, unit)} />
              <AppText preset="quiet">
                {t("stock.countedOn", {
                  date: formatDay(countedOn),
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
  }

  return (write) =>
    write().catch(async (error) => {
      if (!(error instanceof CountQuestion)) throw error
      const answer = await ask(error)
      return answer === undefined ? undefined : write(answer)
    })
}
