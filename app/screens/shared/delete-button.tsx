import { CommonActions } from "@react-navigation/native"
import type { ReactElement } from "react"
import { ActionButton } from "app/components/basics/action-button"
import { useDialogs } from "app/components/dialogs/dialogs"
import { Callout } from "app/components/layout/feedback"
import { t } from "app/i18n/i18n"
import { freedTouchUpsText } from "app/i18n/session-words"
import { useReader } from "app/models/hooks/use-query"
import { useTask } from "app/models/hooks/use-task"
import { readDeletion } from "app/models/queries/editor-context"
import { useStack } from "app/navigators/routes"
import type { CountAnswers } from "app/rules/shelf/counts"
import { useCountQuestion } from "./use-count-question"

interface DeleteButtonProps {
  kind: "session" | "sketch" | "followUp"
  id: string
  remove(answers: CountAnswers): Promise<void>
}

/** Asks first, then leaves every screen that showed the record. */
export function DeleteButton({ kind, id, remove }: DeleteButtonProps): ReactElement {
  const navigation = useStack()
  const dialogs = useDialogs()
  const askAboutCounts = useCountQuestion()
  const read = useReader()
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
    const { touchUps, questions } = await read((sql) => readDeletion(sql, id))
    const body = `${t(`${kind}.deleteBody`)} ${freedTouchUpsText(touchUps)}`.trim()
    const answers =
      (await dialogs.confirm({ title: t(`${kind}.deleteTitle`), body, verb })) &&
      (await askAboutCounts(questions))
    if (answers) await remove(answers).then(leave)
  }

  return (
    <>
      <Callout text={task.error} />
      <ActionButton preset="danger" label={verb} onPress={() => task.run(ask)} />
    </>
  )
}
