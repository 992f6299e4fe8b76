import { resolve } from "node:path"
import { parseArgs } from "node:util"
import { writeSampleBackup } from "./backup"
import { sampleRecords } from "./records"

const { values } = parseArgs({
  options: {
    sessions: { type: "string", default: "40" },
    seed: { type: "string", default: "1" },
    out: { type: "string" },
  },
})

const [sessions, seed] = [values.sessions, values.seed].map(Number)
if (![sessions, seed].every((number) => Number.isInteger(number) && number >= 0)) {
  console.error("--sessions and --seed take whole numbers")
  process.exit(2)
}

const out = values.out
  ? resolve(process.env.INIT_CWD ?? ".", values.out)
  : resolve("build/sample.zip")
writeSampleBackup(sampleRecords({ sessions, seed }), out).then(() => {
  console.log(`Wrote ${sessions} sessions to ${out}. Open it with "Restore from backup".`)
})
