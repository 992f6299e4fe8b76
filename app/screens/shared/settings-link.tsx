import { type ReactElement, useState } from "react"
import { ActionButton } from "app/components/basics/action-button"
import { AppText } from "app/components/basics/app-text"
import { t } from "app/i18n/i18n"
import { openSystemSettings } from "app/platform/system-settings"

export function SettingsLink({
  label = t("action.openSettings"),
}: {
  label?: string
}): ReactElement {
  const [opened, setOpened] = useState(true)
  return (
    <>
      <ActionButton
        role="link"
        label={label}
        onPress={() => openSystemSettings().then(setOpened)}
      />
      {!opened && <AppText preset="quiet">{t("photo.browserSettings")}</AppText>}
    </>
  )
}
