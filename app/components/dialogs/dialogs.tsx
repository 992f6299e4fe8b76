import { createContext, type ReactNode, useContext } from "react"
import { ActionButton } from "app/components/basics/action-button"
import { AppText } from "app/components/basics/app-text"
import { t } from "app/i18n/i18n"
import { ChoiceList, type MenuChoice } from "./choice-list"

export type Close<Result> = (result?: Result) => void

export interface DialogHandles {
  /** Resolves to undefined when the sheet is dismissed. */
  show<Result>(
    title: string,
    content: (close: Close<Result>) => ReactNode,
  ): Promise<Result | undefined>
  toast(text: string): void
}

interface Confirmation {
  title: string
  body: string
  verb: string
  cancel?: string
}

export interface Dialogs extends DialogHandles {
  tell(title: string, body: string): Promise<unknown>
  /** Asks before something that cannot be undone. */
  confirm(question: Confirmation): Promise<boolean>
  /** Asks before leaving what was entered and is kept nowhere. */
  confirmDiscard(): Promise<boolean>
  choose<Value>(
    title: string,
    choices: MenuChoice<Value>[],
    current?: Value,
  ): Promise<Value | undefined>
}

export function createDialogs({ show, toast }: DialogHandles): Dialogs {
  return {
    show,
    toast,
    tell: (title, body) =>
      show(title, (close) => (
        <>
          <AppText>{body}</AppText>
          <ActionButton preset="primary" label={t("action.done")} onPress={() => close()} />
        </>
      )),
    confirm: ({ title, body, verb, cancel = t("action.cancel") }) =>
      show<boolean>(title, (close) => (
        <>
          <AppText>{body}</AppText>
          <ActionButton preset="destructive" label={verb} onPress={() => close(true)} />
          <ActionButton preset="plain" label={cancel} onPress={() => close()} />
        </>
      )).then(Boolean),
    confirmDiscard() {
      return this.confirm({
        title: t("unsaved.title"),
        body: t("unsaved.body"),
        verb: t("action.discard"),
        cancel: t("action.keepEditing"),
      })
    },
    choose: (title, choices, current) =>
      show(title, (close) => <ChoiceList {...{ choices, current }} onChoose={close} />),
  }
}

export const DialogContext = createContext<Dialogs | null>(null)

export function useDialogs(): Dialogs {
  return useContext(DialogContext)!
}
