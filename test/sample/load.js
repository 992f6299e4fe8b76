import Sqlite from "better-sqlite3"
import { Database } from "app/db/database"
import { STEPS } from "app/db/upgrades/steps"
import { replaceAllRecords } from "app/db/whole-diary"
import { runStatement } from "test/support/run-statement"
import { drawPhotos, photoFilesOf } from "./photos"

// Chromium stalls on many more files than these in one go. The others keep only their rows.
const WITH_FILES = { oldest: 50, newest: 2100 }
const hasFiles = (_, index, { length }) =>
  index < WITH_FILES.oldest || index >= length - WITH_FILES.newest

/** The same rows under the first release's schema, for timing an upgrade. */
function asFormat1(current) {
  const old = new Sqlite(":memory:")
  old.exec(`PRAGMA foreign_keys = OFF; ${STEPS[0].script}; PRAGMA user_version = 1; BEGIN`)
  for (const table of old
    .prepare("SELECT name FROM sqlite_master WHERE type = 'table'")
    .pluck()
    .all()) {
    const columns = old.pragma(`table_info(${table})`).map(({ name }) => name)
    const insert = old.prepare(`INSERT INTO ${table} VALUES (${columns.map(() => "?")})`)
    for (const row of current
      .prepare(`SELECT ${columns} FROM (SELECT *, '[]' AS removedLines FROM ${table})`)
      .raw()
      .iterate())
      insert.run(row)
  }
  return old.exec("COMMIT")
}

async function databaseBytes(records, format) {
  const sqlite = new Sqlite(":memory:")
  const connection = {
    query: async (source, params) => runStatement(sqlite.prepare(source), params),
    execute: async (script) => sqlite.exec(script),
  }
  const upgrading = { report() {}, convertOutside() {}, readLastExport: async () => null }
  const database = await Database.open(async () => connection, upgrading)
  await database.write((sql) => replaceAllRecords(sql, records))
  return (format === 1 ? asFormat1(sqlite) : sqlite).serialize()
}

// Runs in a worker, where files can be written without a round trip for each.
async function fillStorage({ data: { database, pictures, files } }) {
  const root = await navigator.storage.getDirectory()
  // expo-sqlite's pool files start with 4,096 bytes that name the database inside.
  for await (const handle of (await root.getDirectoryHandle("expo-sqlite")).values()) {
    if (!(await (await handle.getFile()).slice(0, 512).text()).includes("diary.db\0")) continue
    const access = await handle.createSyncAccessHandle()
    access.truncate(4096)
    access.write(new Uint8Array(database), { at: 4096 })
    access.close()
  }
  const folder = await root.getDirectoryHandle("photos", { create: true })
  async function writeSome() {
    for (let file; (file = files.pop());) {
      const access = await (
        await folder.getFileHandle(file[0], { create: true })
      ).createSyncAccessHandle()
      access.write(new Uint8Array(pictures[file[1]]))
      access.close()
    }
  }
  await Promise.all(Array.from({ length: 32 }, writeSome))
  postMessage("done")
}

/** Puts records and their photos into the browser's storage, and leaves the page blank. */
export async function loadIntoBrowser(page, url, records, { unlocked = false, format } = {}) {
  await page.goto(url)
  await page.getByRole("button", { name: "Continue", exact: true }).click()
  await page.getByRole("tab", { name: "Calendar" }).waitFor()
  await page.goto(`${url}/blank`)

  const database = await databaseBytes(records, format)
  const pieces = []
  for (let start = 0; start < database.length; start += 2 ** 24) {
    pieces.push(database.subarray(start, start + 2 ** 24).toString("base64"))
  }
  await page.evaluate(() => (window.pieces = []))
  for (const piece of pieces)
    await page.evaluate(
      (text) => window.pieces.push(Uint8Array.from(atob(text), (c) => c.charCodeAt(0))),
      piece,
    )

  await page.evaluate(
    async ({ source, pictures, files, entitlement }) => {
      if (entitlement) localStorage.setItem("entitlement", JSON.stringify(entitlement))
      // Held by the window, or a long job would be garbage-collected before it reports.
      const worker = (window.loader = new Worker(URL.createObjectURL(new Blob([source]))))
      worker.postMessage({ database: await new Blob(window.pieces).arrayBuffer(), pictures, files })
      const outcome = await new Promise(
        (resolve) => (worker.onmessage = ({ data }) => resolve(data)),
      )
      if (outcome !== "done") throw new Error(outcome)
    },
    {
      source: `const __name = (f) => f; onmessage = (event) => (${fillStorage})(event).catch((e) => postMessage(String(e)))`,
      pictures: (await drawPhotos()).map((bytes) => [...bytes]),
      files: photoFilesOf(records.sessions.filter(hasFiles)),
      entitlement: unlocked && {
        installId: "sample",
        insightsUnlocked: true,
        orderId: "sample",
        verifiedAt: 0,
      },
    },
  )
}
