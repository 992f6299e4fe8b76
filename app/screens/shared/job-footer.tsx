import type { ReactElement, ReactNode } from "react"
import { ActionButton } from "app/components/basics/action-button"
import { ProgressBar } from "app/components/layout/feedback"
import { t } from "app/i18n/i18n"
import type { LongTask } from "app/models/hooks/use-job"

interface JobFooterProps {
  job: LongTask
  label: string
  /** Shown while no job runs. */
  children: ReactNode
}

export function JobFooter({ job, label, children }: JobFooterProps): ReactElement {
  if (!job.progress) return <>{children}</>
  return (
    <>
      <ProgressBar label={label} {...job.progress} />
      <ActionButton label={t("action.cancel")} onPress={job.cancel} />
    </>
  )
}
