import { usePreventRemove } from "@react-navigation/native"
import { observer } from "mobx-react-lite"
import { useEffect, useRef } from "react"
import { AppText } from "app/components/basics/app-text"
import { useDialogs } from "app/components/dialogs/dialogs"
import { SwitchRow } from "app/components/forms/fields"
import { Callout, Pending, ProgressBar } from "app/components/layout/feedback"
import { Page } from "app/components/layout/page"
import { MenuRow, Panel, Section } from "app/components/layout/surfaces"
import { t } from "app/i18n/i18n"
import { diaryIntake } from "app/models/editors/photo-intake"
import { useJob } from "app/models/hooks/use-job"
import { useNotificationPermission } from "app/models/hooks/use-notification-permission"
import { useTask } from "app/models/hooks/use-task"
import { useAppLock } from "app/models/stores/app-lock"
import { useAppStore } from "app/models/stores/app-store"
import type { StackProps } from "app/navigators/routes"
import { onConnectionChange } from "app/platform/network"
import { openSystemSettings } from "app/platform/system-settings"
import { StackPage } from "app/screens/shared/pages"
import { Disclaimer } from "app/screens/start/disclaimer"
import { deleteAllData } from "app/services/delete-all"
import { colours } from "app/theme/tokens"
import { useLastExportText } from "./last-export"

export const SettingsPage = observer(function SettingsPage({ navigation }: StackProps<"Settings">) {
  const store = useAppStore()
  const lock = useAppLock()
  const dialogs = useDialogs()
  // Each has its own task, so that a slow store never swallows a confirmed deletion.
  const [locking, restoring, deleting] = [useTask(), useTask(), useJob()]
  const deleted = useRef(false)
  usePreventRemove(deleting.busy, ({ data }) => deleted.current && navigation.dispatch(data.action))
  useEffect(() => onConnectionChange(restoring.forget), [restoring.forget])
  const error = deleting.error ?? restoring.error ?? locking.error
  const lastExport = useLastExportText()
  const [permission, askPermission] = useNotificationPermission()

  async function setLock(enabled: boolean) {
    const check = await lock.setEnabled(enabled)
    if (check === "needsPhone" || check === "noPasscode") dialogs.toast(t(`lock.${check}`))
  }

  async function restorePurchase() {
    await (await store.purchases()).service.restore()
    dialogs.toast(t("purchase.restored"))
  }

  async function deleteAll() {
    const question = { title: t("settings.deleteAllTitle"), body: t("settings.deleteAllBody") }
    if (!(await dialogs.confirm({ ...question, verb: t("action.delete") }))) return
    await deleting.start(async (job) => {
      await diaryIntake(store.diary).cancel()
      await deleteAllData(store.diary, job)
      deleted.current = true
      dialogs.toast(t("settings.deletedAll"))
      navigation.reset({ routes: [{ name: "Tabs" }] })
    })
  }

  // Nothing else can be started, or left for, until the diary is gone.
  if (deleting.progress) {
    return (
      <Page title={t("settings.deleteAll")}>
        <ProgressBar label={t("settings.deleting")} {...deleting.progress} />
      </Page>
    )
  }

  const changePermission = permission === "undetermined" ? askPermission : openSystemSettings
  return (
    <StackPage
      title={t("settings.title")}
      footer={restoring.busy ? <Pending /> : error && <Callout text={error} />}
    >
      <Section title={t("settings.general")}>
        <Panel>
          <MenuRow
            icon="event-repeat"
            label={t("regimen.title")}
            onPress={() => navigation.navigate("Regimen")}
          />
          <MenuRow
            icon="notifications"
            label={t("settings.notifications")}
            detail={permission && t(`settings.${permission}`)}
            onPress={permission === "needsPhone" ? undefined : changePermission}
          />
          <SwitchRow
            icon="lock"
            label={t("lock.title")}
            hint={t("lock.hint")}
            value={lock.enabled}
            onChange={(on) => locking.run(() => setLock(on))}
          />
          <MenuRow
            icon="shopping-bag"
            label={t("settings.restorePurchase")}
            onPress={() => restoring.run(restorePurchase)}
          />
        </Panel>
      </Section>
      <Section title={t("settings.data")}>
        <Panel>
          <MenuRow
            icon="ios-share"
            label={t("export.title")}
            detail={lastExport}
            onPress={() => navigation.navigate("Export")}
          />
          <MenuRow
            icon="description"
            label={t("record.share")}
            onPress={() => navigation.navigate("ShareRecord", { filter: {} })}
          />
          <MenuRow
            icon="settings-backup-restore"
            label={t("restore.title")}
            onPress={() => navigation.navigate("Restore")}
          />
          <MenuRow
            icon="delete-forever"
            label={t("settings.deleteAll")}
            colour={colours.error}
            onPress={deleteAll}
          />
        </Panel>
      </Section>
      <Section title={t("settings.about")}>
        <Disclaimer />
        <AppText preset="caption">{t("settings.licences")}</AppText>
      </Section>
    </StackPage>
  )
})
