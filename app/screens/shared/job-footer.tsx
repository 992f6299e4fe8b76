import type { ReactElement, ReactNode } from "react"
import { ActionButton } from "app/components/basics/action-button"
import { ProgressBar } from "app/components/layout/feedback"
import { dotted } from "app/i18n/format"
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
  const { secondsLeft } = job.progress
  const left =
    secondsLeft &&
    (secondsLeft < 55
      ? t("state.secondsLeft", { count: Math.ceil(secondsLeft / 5) * 5 })
      : t("state.minutesLeft", { count: Math.round(secondsLeft / 60) }))
  return (
    <>
      <ProgressBar label={dotted(label, left)} {...job.progress} />
      <ActionButton label={t("action.cancel")} onPress={job.cancel} />
    </>
  )
}
