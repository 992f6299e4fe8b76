import { CommonActions } from "@react-navigation/native"
import type { ReactElement } from "react"
import { ActionButton } from "app/components/basics/action-button"
import { useDialogs } from "app/components/dialogs/dialogs"
import { Callout } from "app/components/layout/feedback"
import { t } from "app/i18n/i18n"
import { useTask } from "app/models/hooks/use-task"
import { useStack } from "app/navigators/routes"
import { useCountQuestion } from "./use-count-question"

interface DeleteButtonProps {
  kind: "session" | "sketch" | "followUp"
  id: string
  remove(alreadyCounted?: boolean): Promise<void>
}

/** Asks first, then leaves every screen that showed the record. */
export function DeleteButton({ kind, id, remove }: DeleteButtonProps): ReactElement {
  const navigation = useStack()
  const dialogs = useDialogs()
  const withCounts = useCountQuestion()
  const task = useTask()
  const verb = t("action.delete")
  const leave = () =>
    navigation.dispatch((state) => {
      const routes = state.routes.filter(
        ({ params }) => !JSON.stringify(params ?? {}).includes(`"${id}"`),
      )
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 })
    })

  async function ask() {
    const question = { title: t(`${kind}.deleteTitle`), body: t(`${kind}.deleteBody`), verb }
    if (await dialogs.confirm(question))
      await task.run(() => withCounts((answer) => remove(answer).then(leave)))
  }

  return (
    <>
      <Callout text={task.error} />
      <ActionButton preset="danger" label={verb} busy={task.busy} onPress={ask} />
    </>
  )
}
