import { observer } from "mobx-react-lite"
import { useEffect } from "react"
import { View, type ViewStyle } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { AppText } from "app/components/basics/app-text"
import { Callout } from "app/components/layout/feedback"
import { MenuRow, Panel } from "app/components/layout/surfaces"
import { t } from "app/i18n/i18n"
import type { PurchaseStore } from "app/models/stores/purchase-store"
import { onConnectionChange } from "app/platform/network"
import { $stack, $wrapRow } from "app/theme/tokens"
import { VIEW_ICONS, VIEW_NAMES } from "./views"

export const UnlockView = observer(function UnlockView({
  purchases,
}: {
  purchases: PurchaseStore
}) {
  const { price, busyWith, offline, message } = purchases
  useEffect(() => {
    const askPrice = () => void purchases.run("getPrice")
    askPrice()
    return onConnectionChange(askPrice)
  }, [purchases])

  const button = (task: "buy" | "restore") => ({
    label: offline ? `${t(`purchase.${task}`)} · ${message}` : t(`purchase.${task}`),
    busy: busyWith === task,
    onPress: () => purchases.run(task),
  })

  return (
    <>
      <Panel style={$stack}>
        <View style={$heading}>
          <AppText preset="section">{t("purchase.title")}</AppText>
          {price && (
            <AppText preset="title" role={undefined}>
              {price}
            </AppText>
          )}
        </View>
        <AppText preset="quiet">{t("purchase.body")}</AppText>
        {purchases.isStandIn && <AppText preset="quiet">{t("purchase.standIn")}</AppText>}
        <Callout tone="warning" text={!offline && message} />
        <ActionButton preset="primary" {...button("buy")} />
        <ActionButton {...button("restore")} />
      </Panel>
      <Panel style={$stack}>
        {VIEW_NAMES.map((name) => (
          <MenuRow
            key={name}
            icon={VIEW_ICONS[name]}
            label={t(`insight.${name}`)}
            detail={t(`insight.${name}Body`)}
          />
        ))}
      </Panel>
    </>
  )
})

const $heading: ViewStyle = { ...$wrapRow, justifyContent: "space-between", minHeight: 34 }
