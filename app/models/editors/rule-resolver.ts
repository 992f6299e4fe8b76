import type { FieldErrors, FieldValues, Resolver } from "react-hook-form"
import { describeProblem } from "app/i18n/describe"
import type { FieldProblems } from "app/rules/problem"

/** Lets a form show the same rules that its service enforces. */
export function ruleResolver<Fields extends FieldValues>(
  problemsOf: (fields: Fields) => FieldProblems<Fields>,
): Resolver<Fields> {
  return (values) => {
    const errors = Object.entries(problemsOf(values)).flatMap(([name, problem]) =>
      problem ? [[name, { type: problem.code, message: describeProblem(problem) }]] : [],
    )
    return errors.length
      ? { values: {}, errors: Object.fromEntries(errors) as FieldErrors<Fields> }
      : { values, errors: {} }
  }
}
