// Uses only Node, since it runs before anything is installed.
import { spawnSync } from "node:child_process"
import { createHash } from "node:crypto"
import { existsSync, readFileSync, writeFileSync } from "node:fs"
import { fileURLToPath } from "node:url"

process.chdir(fileURLToPath(new URL("..", import.meta.url)))
process.env.EXPO_NO_TELEMETRY = "1"

/** Stops this script if the command fails. */
export function run(command, args, env = {}) {
  const shell = process.platform === "win32"
  const { status } = spawnSync(command, args, {
    stdio: "inherit",
    shell,
    env: { ...process.env, ...env },
  })
  if (status !== 0) process.exit(status ?? 1)
}

/** Only `npm start` has any use for Expo's servers. */
export const runTool = (tool, args, env = { EXPO_OFFLINE: "1" }) =>
  run("npx", ["--no", "--", tool, ...args], env)

export function installPackages() {
  const locked = existsSync("package-lock.json")
  const stamp = "node_modules/.installed"
  const wanted = () => createHash("sha256").update(readFileSync("package-lock.json")).digest("hex")
  if (locked && existsSync(stamp) && readFileSync(stamp, "utf8") === wanted()) return
  // The app needs no install script, so starting it needs no compiler.
  run("npm", [locked ? "ci" : "install", "--include=dev", "--ignore-scripts"])
  if (existsSync("package-lock.json")) writeFileSync(stamp, wanted())
}

/** Tests and the benchmark run SQLite in Node, through a native addon. */
export function installSqlite() {
  const { status } = spawnSync(process.execPath, ["-e", "new (require('better-sqlite3'))()"])
  if (status !== 0) run("npm", ["rebuild", "better-sqlite3"], { JOBS: "max" })
}

export async function installBrowser() {
  const { findBrowser } = await import("../test/browser/support/find-browser.js")
  if (!findBrowser()) runTool("playwright", ["install", "chromium"])
}

export function buildWeb() {
  runTool("expo", ["export", "--platform", "web", "--output-dir", "dist"])
}
