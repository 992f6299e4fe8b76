import { isolated } from "./bidi"
import { common } from "./en/common"
import { diary } from "./en/diary"
import { insights } from "./en/insights"
import { maps } from "./en/maps"
import { photos } from "./en/photos"
import { planner } from "./en/planner"
import { problem } from "./en/problems"
import { safety } from "./en/safety"
import { sharing } from "./en/sharing"

const en = {
  ...common,
  ...diary,
  ...maps,
  ...photos,
  ...sharing,
  ...planner,
  ...insights,
  ...safety,
  problem,
}

type Plural = { one: string; other: string }
type KeysOf<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | Plural
    ? Key
    : `${Key}.${KeysOf<Tree[Key]>}`
}[keyof Tree & string]

export type TextKey = KeysOf<typeof en>

/** English has two plural forms, chosen by `count`. */
export function t(key: TextKey, values: Record<string, string | number> = {}): string {
  const entry = key
    .split(".")
    .reduce<unknown>((tree, name) => (tree as Record<string, unknown>)[name], en) as string | Plural
  const text = typeof entry === "string" ? entry : entry[values.count === 1 ? "one" : "other"]
  // One pass, so that a name which looks like a placeholder stays text.
  return text.replace(/%\{(\w+)\}/g, (_, name) => isolated(String(values[name])))
}
