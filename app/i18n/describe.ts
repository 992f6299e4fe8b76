import { type Problem, Refusal } from "app/rules/problem"
import { t } from "./i18n"

const DISK_FULL = /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space|out of space|quota/i

export function describeProblem(problem: Problem): string
export function describeProblem(problem: Problem | undefined): string | undefined
export function describeProblem(problem: Problem | undefined): string | undefined {
  return problem && t(`problem.${problem.code}`, problem.values)
}

export function describeError(error: unknown): string {
  if (error instanceof Refusal) return describeProblem(error.problem)
  const { cause, name = "", message = String(error) } = Object(error) as Partial<Error>
  // A failed query wraps its cause in a message that quotes the diary's contents.
  if (cause) return describeError(cause)
  return DISK_FULL.test(name + message) ? t("error.diskFull") : t("error.other", { cause: message })
}
