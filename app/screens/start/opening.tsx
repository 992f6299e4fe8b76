import type { ReactElement } from "react"
import { ActionButton } from "app/components/basics/action-button"
import { AppText } from "app/components/basics/app-text"
import { useElapsed } from "app/components/basics/use-elapsed"
import { Callout, type Progress, ProgressBar } from "app/components/layout/feedback"
import { Page } from "app/components/layout/page"
import { t } from "app/i18n/i18n"
import type { Loading } from "app/models/hooks/use-query"
import { useTask } from "app/models/hooks/use-task"
import { shareRawDatabase } from "app/services/sharing"

const PATIENCE_MS = 2000

/** Speaks only during an upgrade, or if opening takes long, as when another browser tab holds the diary. */
export function Opening({ upgrade }: { upgrade: Progress | null }): ReactElement | null {
  const slow = useElapsed(PATIENCE_MS)
  if (!slow && !upgrade) return null
  return (
    <Page title={t("appName")}>
      {upgrade ? (
        <ProgressBar label={t("startup.upgrading")} {...upgrade} />
      ) : (
        <Callout tone="info" text={t("startup.waiting")} />
      )}
    </Page>
  )
}

export function OpenFailed({
  error,
  retry,
  mayShare,
}: Loading<unknown> & { mayShare?: boolean }): ReactElement {
  const sharing = useTask()
  return (
    <Page title={t("startup.failed")}>
      <Callout text={error} />
      <AppText>{t("startup.untouched")}</AppText>
      <ActionButton preset="primary" label={t("action.retry")} onPress={retry} />
      {mayShare && (
        <ActionButton
          label={t("startup.shareRaw")}
          busy={sharing.busy}
          onPress={() => sharing.run(shareRawDatabase)}
        />
      )}
      <Callout text={sharing.error} />
    </Page>
  )
}
