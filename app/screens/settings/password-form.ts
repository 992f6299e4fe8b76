import { reaction } from "mobx"
import { useEffect } from "react"
import { useForm, type UseFormReturn } from "react-hook-form"
import { ruleResolver } from "app/models/editors/rule-resolver"
import { useAppLock } from "app/models/stores/app-lock"
import { type PasswordFields, passwordProblems } from "app/rules/settings/password"

/** Keeps it from the keyboard's dictionary, and offers it to the phone's password manager. */
export const passwordInput = (autoComplete: "new-password" | "current-password") =>
  ({
    autoComplete,
    secureTextEntry: true,
    autoCapitalize: "none",
    autoCorrect: false,
    spellCheck: false,
  }) as const

type Fields = PasswordFields & { suggested: string }

/** The only place that holds a password. It empties when the diary locks. */
export function usePasswordForm(): UseFormReturn<Fields> {
  const lock = useAppLock()
  const form = useForm({
    defaultValues: { password: "", again: "", suggested: "" },
    resolver: ruleResolver<Fields>(passwordProblems),
  })
  useEffect(
    () =>
      reaction(
        () => lock.locked,
        () => form.reset(),
      ),
    [lock, form],
  )
  return form
}
