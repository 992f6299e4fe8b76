/** Runs a better-sqlite3 statement as expo-sqlite would: each row comes back as an array. */
export function runStatement(statement, params) {
  if (statement.reader) return Array.from(statement.raw().all(params), (row) => [...row])
  statement.run(params)
  return []
}
