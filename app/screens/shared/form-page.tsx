import { usePreventRemove } from "@react-navigation/native"
import { type ReactElement, type ReactNode, useEffect, useRef } from "react"
import { type FieldValues, type UseFormReturn, useFormState } from "react-hook-form"
import { ActionButton } from "app/components/basics/action-button"
import { useDialogs } from "app/components/dialogs/dialogs"
import { FaultContext, useFaultFinder } from "app/components/forms/faults"
import { Callout } from "app/components/layout/feedback"
import { t } from "app/i18n/i18n"
import { useTask } from "app/models/hooks/use-task"
import { useStack } from "app/navigators/routes"
import { StackPage } from "./pages"

export interface Ending {
  label: string
  /** Asked first, for an ending that drops the form. Any other saves it first. */
  question?: { title: string; body: string; verb: string }
  act(): Promise<void>
}

interface FormPageProps<Fields extends FieldValues> {
  title: string
  form: UseFormReturn<Fields>
  onSave(fields: Fields): Promise<unknown>
  /** Other ways out, such as Delete. */
  endings?: Ending[]
  children: ReactNode
}

/** A short form: Save closes it, and leaving with changes asks first. */
export function FormPage<Fields extends FieldValues>(props: FormPageProps<Fields>): ReactElement {
  const { title, form, onSave, endings = [], children } = props
  const navigation = useStack()
  const dialogs = useDialogs()
  const task = useTask()
  const ended = useRef(false)
  const { signIn, page, summary, show } = useFaultFinder()
  const { isDirty } = useFormState({ control: form.control })

  usePreventRemove(isDirty, async ({ data }) => {
    if (ended.current || (await dialogs.confirmDiscard())) navigation.dispatch(data.action)
  })

  const { forget } = task
  useEffect(() => form.subscribe({ formState: { values: true }, callback: forget }), [form, forget])

  async function endWith(act: () => Promise<void>) {
    if (ended.current) return
    await act()
    ended.current = true
    navigation.goBack()
  }
  const saveAnd = (act?: () => Promise<void>) =>
    task.run(form.handleSubmit((fields) => endWith(() => onSave(fields).then(act)), show))
  async function end({ question, act }: Ending) {
    if (!question) await saveAnd(act)
    else if (await dialogs.confirm(question)) await task.run(() => endWith(act))
  }

  return (
    <StackPage
      ref={page}
      title={title}
      footer={
        <>
          <Callout text={summary ?? task.error} />
          <ActionButton
            preset="primary"
            label={t("action.save")}
            busy={task.busy}
            onPress={() => saveAnd()}
          />
        </>
      }
    >
      <FaultContext value={signIn}>{children}</FaultContext>
      {endings.map((ending) => (
        <ActionButton
          key={ending.label}
          preset={ending.question ? "danger" : "tinted"}
          label={ending.label}
          onPress={() => end(ending)}
        />
      ))}
    </StackPage>
  )
}
