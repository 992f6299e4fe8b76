import { join } from "node:path"
import { phone } from "test/support/phone"
import { runStatement } from "test/support/run-statement"

const Sqlite = globalThis.requireOutside("better-sqlite3")

/** expo-sqlite's async API over a real database file. */
export async function openDatabaseAsync(name) {
  phone.operate("sql open")
  const sqlite = new Sqlite(join(phone.root, "documents/SQLite", name))
  // As on a phone, foreign keys start off.
  sqlite.exec("PRAGMA foreign_keys = OFF")
  phone.connections.add(sqlite)
  return {
    async prepareAsync(source) {
      const statement = sqlite.prepare(source)
      let failed = false
      return {
        async executeForRawResultAsync(params) {
          failed = true
          phone.operate(`sql ${source}`)
          const rows = runStatement(statement, params)
          failed = false
          return { getAllAsync: async () => rows }
        },
        // As SQLite does, it reports the last run's failure again.
        async finalizeAsync() {
          if (failed) throw new Error("Error finalizing statement")
        },
      }
    },
    async execAsync(script) {
      phone.operate(`sql ${script}`)
      // Nothing here cuts the power, so waiting for the disk would only slow the tests.
      if (script.startsWith("BEGIN")) sqlite.exec("PRAGMA synchronous = OFF")
      sqlite.exec(script)
    },
    closeAsync: async () => void phone.connections.delete(sqlite.close()),
  }
}
