import type { ReactElement } from "react"
import { View, type ViewStyle } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { AppText } from "app/components/basics/app-text"
import { Page } from "app/components/layout/page"
import { t } from "app/i18n/i18n"
import { useAppStore } from "app/models/stores/app-store"
import type { StackProps } from "app/navigators/routes"
import { space } from "app/theme/tokens"
import { Disclaimer } from "./disclaimer"

export function WelcomePage({ navigation }: StackProps<"Welcome">): ReactElement {
  const store = useAppStore()
  return (
    <Page
      footer={
        <>
          <ActionButton
            preset="primary"
            label={t("action.continue")}
            onPress={() => store.acceptNotice()}
          />
          <ActionButton
            preset="plain"
            label={t("restore.title")}
            onPress={() => navigation.navigate("Restore")}
          />
        </>
      }
    >
      <View style={$heading}>
        <AppText preset="figure" role="heading" maxFontSizeMultiplier={1.3}>
          {t("appName")}
        </AppText>
        <AppText>{t("notice.tagline")}</AppText>
      </View>
      <Disclaimer />
    </Page>
  )
}

const $heading: ViewStyle = { gap: space.tiny, paddingTop: space.xl }
