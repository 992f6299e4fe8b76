import { openDatabaseAsync, type SQLiteBindValue, type SQLiteStatement } from "expo-sqlite"
import type { SqlConnection } from "app/db/database"
import { claimDiary, DATABASE_NAME } from "./diary-home"

const KEPT_STATEMENTS = 100
/** A longer one is a batch of rows, whose text seldom comes again. */
const LONGEST_KEPT = 3000

// Finalizing only repeats a failed statement's error, in words that hide its cause.
const release = (statement: SQLiteStatement) => statement.finalizeAsync().catch(() => undefined)

export async function openConnection(): Promise<SqlConnection> {
  await claimDiary()
  const database = await openDatabaseAsync(DATABASE_NAME)
  // Each call crosses to SQLite's thread, and a kept statement halves the crossings. Oldest first.
  const idle = new Map<string, SQLiteStatement>()

  function keep(source: string, statement: SQLiteStatement) {
    if (source.length > LONGEST_KEPT || idle.has(source)) return void release(statement)
    idle.set(source, statement)
    if (idle.size <= KEPT_STATEMENTS) return
    const [[oldest, unused]] = idle
    idle.delete(oldest)
    void release(unused)
  }

  return {
    async query(source, params) {
      const kept = idle.get(source)
      idle.delete(source)
      const statement = kept ?? (await database.prepareAsync(source))
      try {
        const result = await statement.executeForRawResultAsync(params as SQLiteBindValue[])
        const rows = await result.getAllAsync()
        keep(source, statement)
        return rows
      } catch (error) {
        await release(statement)
        throw error
      }
    },
    execute: (script) => database.execAsync(script),
    async close() {
      await Promise.all([...idle.values()].map(release))
      await database.closeAsync()
    },
  }
}
