// The npm scripts. Each installs what it lacks, so each works on a fresh clone.
import { buildWeb, installBrowser, installPackages, installSqlite, run, runTool } from "./run.mjs"

const runTestCode = (file, args) =>
  runTool("tsx", ["--tsconfig", "test/tsconfig.json", file, ...args])

const TASKS = {
  start: (args) => runTool("expo", ["start", "--port", "8081", ...args]),
  "build:web": buildWeb,
  sample: (args) => runTestCode("test/sample/cli.js", args),

  async bench(args) {
    installSqlite()
    await installBrowser()
    buildWeb()
    runTestCode("test/bench/cli.js", args)
  },

  async test() {
    installSqlite()
    await installBrowser()
    runTool("prettier", ["--check", "."])
    runTool("eslint", ["--max-warnings", "0", "."])
    runTool("tsc", [])
    runTool("jest", [])
    run(process.execPath, ["scripts/check-phone-bundles.mjs"])
    buildWeb()
    runTool("playwright", ["test"])
  },
}

const [task, ...args] = process.argv.slice(2)
installPackages()
await TASKS[task](args)
