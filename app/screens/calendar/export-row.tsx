import type { ReactElement } from "react"
import { type TextStyle, View, type ViewStyle } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { AppText } from "app/components/basics/app-text"
import { useDialogs } from "app/components/dialogs/dialogs"
import { describeError } from "app/i18n/describe"
import { t } from "app/i18n/i18n"
import { useAppStore } from "app/models/stores/app-store"
import { useStack } from "app/navigators/routes"
import { putOffExport } from "app/services/backup/put-off"
import { $wrapRow, colours, radius, space } from "app/theme/tokens"

/** The export is the diary's only other copy, so now and then the Calendar asks for one. */
export function ExportRow(): ReactElement {
  const { diary } = useAppStore()
  const navigation = useStack()
  const { toast } = useDialogs()
  return (
    <View testID="export-row" style={$card}>
      <AppText preset="quiet" style={$words}>
        {t("export.ask")}
      </AppText>
      <View style={$buttons}>
        <ActionButton
          preset="plain"
          label={t("export.later")}
          onPress={() => putOffExport(diary).catch((error) => toast(describeError(error)))}
        />
        <ActionButton
          preset="plain"
          label={t("export.now")}
          onPress={() => navigation.navigate("Export")}
        />
      </View>
    </View>
  )
}

const $card: ViewStyle = {
  ...$wrapRow,
  justifyContent: "flex-end",
  gap: 0,
  paddingLeft: space.sm,
  paddingVertical: space.hair,
  borderRadius: radius.row,
  backgroundColor: colours.card,
}
const $words: TextStyle = { flexGrow: 1, flexBasis: 130 }
const $buttons: ViewStyle = { flexDirection: "row" }
