// Gathers drizzle-kit's SQL files into the one JSON file that the app imports.
import { readdirSync, readFileSync, writeFileSync } from "node:fs"

const folder = new URL("../app/db/migrations/", import.meta.url)
const scripts = readdirSync(folder)
  .filter((name) => name.endsWith(".sql"))
  .sort()
  .map((name) => readFileSync(new URL(name, folder), "utf8"))

writeFileSync(new URL("scripts.json", folder), JSON.stringify(scripts, null, 2) + "\n")
