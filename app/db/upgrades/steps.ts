import scripts from "app/db/migrations/scripts.json"
import { toFormat2 } from "./format-2"
import { toFormat3 } from "./format-3"
import type { Step } from "./step"

/** Step n makes format n, of the database and the backup alike. A released step never changes. */
export const STEPS: (Step & { script: string })[] = [
  { script: scripts[0] },
  { script: scripts[1], ...toFormat2 },
  { script: scripts[2], ...toFormat3 },
]

export const FORMAT_VERSION = STEPS.length
