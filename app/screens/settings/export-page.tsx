import { type ReactElement, useState } from "react"
import { ActionButton } from "app/components/basics/action-button"
import { AppText } from "app/components/basics/app-text"
import { Callout } from "app/components/layout/feedback"
import { t } from "app/i18n/i18n"
import { useAppStore } from "app/models/stores/app-store"
import { useJob } from "app/models/hooks/use-job"
import { openShareSheet } from "app/platform/share-sheet"
import { StackPage } from "app/screens/shared/pages"
import { prepareExport, type PreparedExport } from "app/services/backup/export"
import { JobFooter } from "./job-footer"
import { useLastExportText } from "./last-export"

export function ExportPage(): ReactElement {
  const store = useAppStore()
  const job = useJob()
  const lastExport = useLastExportText()
  const [prepared, setPrepared] = useState<PreparedExport>()

  const start = () =>
    job.start(async (line) => {
      setPrepared(undefined)
      const result = await prepareExport(store.diary, line)
      setPrepared(result)
      store.reload()
      await openShareSheet(result.file, "zip")
    })

  const count = prepared?.missingPhotos
  return (
    <StackPage
      title={t("export.title")}
      footer={
        <JobFooter job={job} label={t("export.working")}>
          <Callout text={job.error} />
          <ActionButton preset="primary" label={t("export.title")} onPress={start} />
        </JobFooter>
      }
    >
      <AppText>{t("export.body")}</AppText>
      <Callout tone="warning" text={t("export.warning")} />
      <AppText preset="quiet">{lastExport}</AppText>
      <Callout tone="info" text={prepared && t("export.prepared")} />
      <Callout tone="warning" text={!!count && t("export.missing", { count })} />
    </StackPage>
  )
}
