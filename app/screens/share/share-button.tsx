import type { ReactElement } from "react"
import { ActionButton } from "app/components/basics/action-button"
import { Callout } from "app/components/layout/feedback"
import { t } from "app/i18n/i18n"
import { useTask } from "app/models/hooks/use-task"

interface ShareButtonProps {
  /** Left out until there is something to share. */
  share: (() => Promise<void>) | undefined
  error?: string
}

/** Give it the choice as its key, so that an error goes with the choice that met it. */
export function ShareButton({ share, error }: ShareButtonProps): ReactElement {
  const task = useTask()
  return (
    <>
      <Callout text={error ?? task.error} />
      <ActionButton
        preset="primary"
        icon="ios-share"
        label={t("action.share")}
        disabled={!share}
        busy={task.busy}
        onPress={() => share && task.run(share)}
      />
    </>
  )
}
