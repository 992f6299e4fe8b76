import { type Problem, Refusal } from "app/rules/problem"
import { t } from "./i18n"

const DISK_FULL = /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space|out of space|quota/i
// What SQLite says when a full disk takes only part of a write.
const UNWRITABLE = /disk I\/O error/i
const DAMAGED = /not a database|malformed/i

let diskIsFull = () => false

/** For errors whose words say nothing that can be recognised. */
export function adoptDiskCheck(check: () => boolean): void {
  diskIsFull = check
}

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
  // A library's own words can hold paths and ids, and tell the user nothing.
  if (DISK_FULL.test(name + message) || diskIsFull()) return t("error.diskFull")
  if (UNWRITABLE.test(message)) return t("error.unwritable")
  return t(DAMAGED.test(message) ? "error.damaged" : "error.other")
}
