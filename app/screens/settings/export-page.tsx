import { type ReactElement, useState } from "react"
import { ActionButton } from "app/components/basics/action-button"
import { AppText } from "app/components/basics/app-text"
import { Callout } from "app/components/layout/feedback"
import { t } from "app/i18n/i18n"
import { sessionNames } from "app/i18n/photo-words"
import { useJob } from "app/models/hooks/use-job"
import { useQuery } from "app/models/hooks/use-query"
import { useTask } from "app/models/hooks/use-task"
import { readRecordCounts } from "app/models/queries/totals"
import { useAppStore } from "app/models/stores/app-store"
import type { StackProps } from "app/navigators/routes"
import { openShareSheet } from "app/platform/share-sheet"
import { JobFooter } from "app/screens/shared/job-footer"
import { StackPage } from "app/screens/shared/pages"
import { noteExportSaved, type PreparedExport, prepareExport } from "app/services/backup/export"
import { useLastExportText } from "./last-export"

export function ExportPage({ navigation }: StackProps<"Export">): ReactElement {
  const { diary } = useAppStore()
  const { data: counts } = useQuery(readRecordCounts)
  const [job, noting] = [useJob(), useTask()]
  const lastExport = useLastExportText()
  const [prepared, setPrepared] = useState<PreparedExport>()

  const start = () =>
    job.start(async (line) => {
      setPrepared(undefined)
      const result = await prepareExport(diary, line)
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
          {prepared && (
            <ActionButton
              preset="primary"
              label={t("export.saved")}
              onPress={() => finish(prepared)}
            />
          )}
          <ActionButton
            preset={prepared ? "tinted" : "primary"}
            label={t("export.title")}
            onPress={start}
          />
        </JobFooter>
      }
    >
      <AppText>{t("export.body")}</AppText>
      <Callout tone="warning" text={t("export.warning")} />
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
