// Builds both phones' release bundles, and checks what must be in them and what must not.
import assert from "node:assert"
import { readdirSync, readFileSync } from "node:fs"
import { runTool } from "./run.mjs"

const OUT = "build/phones"
const PRESENT = ["Add your first treatment", "StoreBilling", "DiaryPrivacy"]
const ABSENT = ["stand-in-order", "The stand-in store refused", "Photos by the window"]

// Hermes's compiler has no build for Linux on Arm.
const bytecode = process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : []
runTool("expo", [
  "export",
  "--platform",
  "ios",
  "--platform",
  "android",
  "--output-dir",
  OUT,
  ...bytecode,
])

for (const platform of ["ios", "android"]) {
  const folder = `${OUT}/_expo/static/js/${platform}`
  const bundle = Buffer.concat(readdirSync(folder).map((name) => readFileSync(`${folder}/${name}`)))
  for (const text of PRESENT) assert(bundle.includes(text), `${platform} lacks "${text}"`)
  for (const text of ABSENT) assert(!bundle.includes(text), `${platform} holds "${text}"`)
  console.log(
    `${platform}: ${(bundle.length / 1e6).toFixed(1)} MB, with no stand-in store or sample`,
  )
}
