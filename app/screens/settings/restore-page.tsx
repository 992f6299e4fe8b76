import { usePreventRemove } from "@react-navigation/native"
import { type ReactElement, useEffect, useRef, useState } from "react"
import { Keyboard, type TextStyle, View } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { AppText } from "app/components/basics/app-text"
import { useDialogs } from "app/components/dialogs/dialogs"
import { FormInput } from "app/components/forms/form-fields"
import { Callout, ProgressBar } from "app/components/layout/feedback"
import { Panel } from "app/components/layout/surfaces"
import { formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { sessionNames } from "app/i18n/photo-words"
import { diaryIntake } from "app/models/editors/photo-intake"
import { useJob } from "app/models/hooks/use-job"
import { useNotificationPermission } from "app/models/hooks/use-notification-permission"
import { useQuery } from "app/models/hooks/use-query"
import { useTask } from "app/models/hooks/use-task"
import { readRecordCounts } from "app/models/queries/totals"
import { useAppStore } from "app/models/stores/app-store"
import type { StackProps } from "app/navigators/routes"
import { chooseBackupFile } from "app/platform/backup-picker"
import { dayOf } from "app/rules/days"
import type { RecordCounts, SessionName } from "app/rules/records"
import { JobFooter } from "app/screens/shared/job-footer"
import { StackPage } from "app/screens/shared/pages"
import type { Archive } from "app/services/backup/archive-reader"
import {
  dropStaged,
  openBackup,
  replaceDiary,
  stageBackup,
  type StagedBackup,
} from "app/services/backup/restore"
import { $row, space } from "app/theme/tokens"
import { passwordInput, usePasswordForm } from "./password-form"

export function RestorePage({ navigation }: StackProps<"Restore">): ReactElement {
  const store = useAppStore()
  const { diary } = store
  const { toast } = useDialogs()
  const [, askToNotify] = useNotificationPermission()
  const job = useJob()
  const replacing = useTask()
  const replaced = useRef(false)
  const { data: present } = useQuery(readRecordCounts)
  const [staged, setStaged] = useState<StagedBackup>()
  /** A backup that waits for its password. */
  const [locked, setLocked] = useState<Archive>()
  const form = usePasswordForm()
  useEffect(() => () => locked?.close(), [locked])
  useEffect(() => staged && (() => void dropStaged(diary, staged)), [diary, staged])

  // Leaving would drop the staged photos from under the swap.
  usePreventRemove(
    replacing.busy,
    ({ data }) => replaced.current && navigation.dispatch(data.action),
  )

  const choose = () =>
    job.start(async (running) => {
      replacing.forget()
      await store.tidied()
      const file = await chooseBackupFile()
      if (!file) return
      const archive = await openBackup(file)
      if (archive.isProtected && !running.signal.aborted) return setLocked(archive)
      setLocked(undefined)
      setStaged(await stageBackup(diary, archive, running).finally(() => archive.close()))
    })

  const unlock = () =>
    job.start(async (running) => {
      Keyboard.dismiss()
      setStaged(await stageBackup(diary, locked!, running, form.getValues("password")))
      setLocked(undefined)
      form.reset()
    })

  const replace = (backup: StagedBackup) =>
    replacing.run(async () => {
      if (replaced.current) return
      await diaryIntake(diary).cancel()
      await replaceDiary(diary, backup)
      replaced.current = true
      toast(t("restore.replaced"))
      // A new phone has never been asked.
      if (backup.records.treatments.some(({ reminderOn }) => reminderOn)) void askToNotify()
      if (store.noticeSeen) navigation.reset({ routes: [{ name: "Tabs" }] })
      else store.acceptNotice()
    })

  const cause = job.error ?? replacing.error
  const wouldLose = !!present && Object.values(present).some(Boolean)
  return (
    <StackPage
      title={t("restore.title")}
      footer={
        <JobFooter job={job} label={t("restore.working")}>
          <Callout text={cause && t("restore.unchanged", { cause })} />
          {replacing.busy && <ProgressBar label={t("restore.replacing")} done={0} total={0} />}
          {staged && present ? (
            // Replace is never here, where a late tap on the check's own Cancel would land.
            <ActionButton
              label={t("action.cancel")}
              disabled={replacing.busy}
              onPress={() => {
                replacing.forget()
                setStaged(undefined)
              }}
            />
          ) : (
            <ActionButton
              preset="primary"
              label={t(locked ? "password.open" : "restore.choose")}
              onPress={locked ? unlock : choose}
            />
          )}
        </JobFooter>
      }
    >
      {staged && present ? (
        <>
          <AppText>{t("restore.madeOn", { date: formatDay(dayOf(staged.exportedAt)) })}</AppText>
          <Comparison backup={staged.counts} present={present} />
          <Callout tone="warning" text={warningAbout("missing", staged.missingPhotos)} />
          <Callout tone="warning" text={warningAbout("damaged", staged.damagedPhotos)} />
          <Callout tone="warning" text={wouldLose && t("restore.loses")}>
            <ActionButton
              label={t("restore.exportFirst")}
              disabled={replacing.busy}
              onPress={() => navigation.navigate("Export")}
            />
          </Callout>
          <ActionButton
            preset={wouldLose ? "destructive" : "primary"}
            label={t("restore.replace")}
            busy={replacing.busy}
            onPress={() => replace(staged)}
          />
        </>
      ) : locked ? (
        <>
          <AppText>{t("password.needed")}</AppText>
          <FormInput
            {...passwordInput("current-password")}
            autoFocus
            control={form.control}
            name="password"
            label={t("password.title")}
            onKeyPress={job.forget}
            onSubmitEditing={unlock}
          />
          <ActionButton preset="plain" label={t("restore.choose")} onPress={choose} />
        </>
      ) : (
        <AppText>{t("restore.body")}</AppText>
      )}
    </StackPage>
  )
}

function warningAbout(fault: "missing" | "damaged", photos: SessionName[]): string | false {
  const count = photos.length
  return count > 0 && `${t(`restore.${fault}`, { count })}\n${sessionNames(photos)}`
}

/** Any larger, and three columns would break their words on a small phone. */
const TABLE_GROWTH = 1.3

function Comparison({ backup, present }: Record<"backup" | "present", RecordCounts>): ReactElement {
  const shown = (value: number | string | null) =>
    typeof value === "string" ? formatDay(value) : String(value ?? "–")
  const rows = (Object.keys(backup) as (keyof RecordCounts)[]).map((kind) => [
    t(`records.${kind}`),
    shown(backup[kind]),
    shown(present[kind]),
  ])
  return (
    <Panel>
      {[["", t("restore.backup"), t("restore.present")], ...rows].map(([kind, ...values]) => (
        <View key={kind} accessible testID="comparison-row" style={$row}>
          <AppText preset="quiet" maxFontSizeMultiplier={TABLE_GROWTH} style={$kind}>
            {kind}
          </AppText>
          {values.map((value, column) => (
            <AppText
              key={column}
              preset="small"
              maxFontSizeMultiplier={TABLE_GROWTH}
              style={$value}
            >
              {value}
            </AppText>
          ))}
        </View>
      ))}
    </Panel>
  )
}

const $kind: TextStyle = { flex: 1.45 }
const $value: TextStyle = { flex: 1, paddingLeft: space.tiny, textAlign: "right" }
