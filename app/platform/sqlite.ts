import { openDatabaseAsync, type SQLiteBindValue } from "expo-sqlite"
import type { SqlConnection } from "app/db/database"
import { claimDiary, DATABASE_NAME } from "./diary-home"

export async function openConnection(): Promise<SqlConnection> {
  await claimDiary()
  const database = await openDatabaseAsync(DATABASE_NAME)
  return {
    async query(source, params) {
      const statement = await database.prepareAsync(source)
      try {
        const result = await statement.executeForRawResultAsync(params as SQLiteBindValue[])
        return await result.getAllAsync()
      } finally {
        await statement.finalizeAsync()
      }
    },
    execute: (script) => database.execAsync(script),
    close: () => database.closeAsync(),
  }
}
