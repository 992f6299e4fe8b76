import { I18n } from "i18n-js"
import { common } from "./en/common"
import { diary } from "./en/diary"
import { insights } from "./en/insights"
import { planner } from "./en/planner"
import { problem } from "./en/problems"
import { safety } from "./en/safety"

const en = { ...common, ...diary, ...planner, ...insights, ...safety, problem }

type Plural = { one: string; other: string }
type KeysOf<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | Plural
    ? Key
    : `${Key}.${KeysOf<Tree[Key]>}`
}[keyof Tree & string]

export type TextKey = KeysOf<typeof en>

const i18n = new I18n()
// The constructor would copy every string, at start-up.
i18n.translations = { en }

// One pass, so that a name which looks like a placeholder stays text.
i18n.interpolate = (_i18n, text, values) => text.replace(/%\{(\w+)\}/g, (_, key) => values[key])

export function t(key: TextKey, values?: Record<string, string | number>): string {
  return i18n.t(key, values)
}
