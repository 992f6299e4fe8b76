// The npm scripts. Each installs what it lacks, so each works on a fresh clone.
import { expoNetworkSettings } from "./network.mjs"
import { buildWeb, installBrowser, installPackages, installSqlite, run, runTool } from "./run.mjs"

const runTestCode = (file, args) =>
  runTool("tsx", ["--tsconfig", "test/tsconfig.json", file, ...args])

const TASKS = {
  // Expo Go on an iPhone opens only a project whose CLI is online and signed in. Without a
  // network, the CLI stops unless it is told so.
  start: async (args) =>
    runTool("expo", ["start", "--port", "8081", ...args], await expoNetworkSettings()),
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
