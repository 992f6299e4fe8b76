import { type ReactElement, useState } from "react"
import { useWatch } from "react-hook-form"
import { Keyboard, type TextStyle, View } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { AppText } from "app/components/basics/app-text"
import { FormInput } from "app/components/forms/form-fields"
import { Callout } from "app/components/layout/feedback"
import { Panel } from "app/components/layout/surfaces"
import { t } from "app/i18n/i18n"
import { sessionNames } from "app/i18n/photo-words"
import { useJob } from "app/models/hooks/use-job"
import { useQuery } from "app/models/hooks/use-query"
import { useTask } from "app/models/hooks/use-task"
import { readRecordCounts } from "app/models/queries/totals"
import { useAppStore } from "app/models/stores/app-store"
import type { StackProps } from "app/navigators/routes"
import { randomBytes } from "app/platform/random"
import { openShareSheet } from "app/platform/share-sheet"
import { SHORTEST_PASSWORD, suggestedPassword } from "app/rules/settings/password"
import { JobFooter } from "app/screens/shared/job-footer"
import { StackPage } from "app/screens/shared/pages"
import { noteExportSaved, type PreparedExport, prepareExport } from "app/services/backup/export"
import { $stack } from "app/theme/tokens"
import { useLastExportText } from "./last-export"
import { passwordInput, usePasswordForm } from "./password-form"

export function ExportPage({ navigation }: StackProps<"Export">): ReactElement {
  const { diary } = useAppStore()
  const { data: counts } = useQuery(readRecordCounts)
  const [job, noting] = [useJob(), useTask()]
  const lastExport = useLastExportText()
  const [prepared, setPrepared] = useState<PreparedExport>()

  const form = usePasswordForm()
  const { control } = form
  const [typed, suggested] = useWatch({ control, name: ["password", "suggested"] })

  function suggest() {
    const password = suggestedPassword(randomBytes)
    form.reset({ password, again: password, suggested: password }, { keepDefaultValues: true })
  }

  const start = (password?: string) =>
    job.start(async (running) => {
      Keyboard.dismiss()
      // A password on screen would pass for this file's.
      if (!password) form.reset()
      const result = await prepareExport(diary, running, password)
      setPrepared(result)
      await openShareSheet(result.file, "zip")
    })
  const finish = (saved: PreparedExport) =>
    noting.run(() => noteExportSaved(diary, saved).then(() => navigation.goBack()))

  const broken = prepared?.brokenPhotos ?? []
  return (
    <StackPage
      title={t("export.title")}
      footer={
        <JobFooter job={job} label={t("export.working")}>
          <Callout text={job.error ?? noting.error} />
          {prepared ? (
            <>
              <ActionButton
                preset="primary"
                label={t("export.saved")}
                onPress={() => finish(prepared)}
              />
              <ActionButton
                preset="plain"
                label={t("export.shareAgain")}
                onPress={() => noting.run(() => openShareSheet(prepared.file, "zip"))}
              />
            </>
          ) : (
            <ActionButton
              preset="primary"
              label={t("export.title")}
              onPress={form.handleSubmit(({ password }) => start(password))}
            />
          )}
        </JobFooter>
      }
    >
      {!prepared && !job.busy && (
        <View style={$stack}>
          <AppText>{t("export.body")}</AppText>
          <FormInput
            {...passwordInput("new-password")}
            passwordRules={`minlength: ${SHORTEST_PASSWORD};`}
            control={control}
            name="password"
            label={t("password.title")}
          />
          <FormInput
            {...passwordInput("new-password")}
            control={control}
            name="again"
            label={t("password.again")}
          />
          <ActionButton label={t("password.suggest")} onPress={suggest} />
        </View>
      )}
      {!!typed && typed === suggested && (
        <Panel>
          <AppText preset="quiet">{t("password.keepIt")}</AppText>
          <AppText selectable preset="label" testID="suggested-password">
            {suggested}
          </AppText>
        </Panel>
      )}
      {!prepared && !job.busy && (
        <View>
          <ActionButton preset="plain" label={t("export.plain")} onPress={() => start()} />
          <AppText preset="quiet" style={$centredText}>
            {t("export.warning")}
          </AppText>
        </View>
      )}
      <Callout
        tone="info"
        text={!!counts?.drafts && t("export.drafts", { count: counts.drafts })}
      />
      <AppText preset="quiet">{lastExport}</AppText>
      <Callout tone="info" text={prepared && t("export.prepared")} />
      <Callout
        tone="warning"
        text={
          broken.length > 0 &&
          `${t("export.missing", { count: broken.length })}\n${sessionNames(broken)}`
        }
      />
    </StackPage>
  )
}

const $centredText: TextStyle = { textAlign: "center" }
