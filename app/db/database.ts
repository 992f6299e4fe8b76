import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy"
import { Refusal } from "app/rules/problem"
import { createQueue } from "app/utils/queue"
import migrations from "./migrations/scripts.json"

export interface SqlConnection {
  /** Runs one statement, and gives each row as an array. */
  query(statement: string, params: unknown[]): Promise<unknown[][]>
  execute(script: string): Promise<void>
  close(): Promise<void>
}

/** What every function in db/ takes first. */
export type Sql = SqliteRemoteDatabase
export type Work<T> = (sql: Sql) => Promise<T>

/** One connection and one queue: no query ever lands inside another's transaction. */
export class Database {
  private readonly enqueue = createQueue()
  private readonly listeners = new Set<() => void>()
  private readonly sql: Sql

  private constructor(private readonly connection: SqlConnection) {
    this.sql = drizzle(async (statement, params, method) => {
      const rows = await connection.query(statement, params)
      return { rows: method === "get" ? rows[0] : rows }
    })
  }

  static async open(connection: SqlConnection): Promise<Database> {
    const database = new Database(connection)
    try {
      await database.migrate()
    } catch (error) {
      await connection.close()
      throw error
    }
    return database
  }

  read<T>(work: Work<T>): Promise<T> {
    return this.enqueue(() => work(this.sql))
  }

  /** One transaction. When it commits, whatever is on screen reloads. */
  async write<T>(work: Work<T>): Promise<T> {
    const result = await this.writeQuietly(work)
    for (const listener of this.listeners) listener()
    return result
  }

  /** One transaction, for bookkeeping that no screen shows. */
  writeQuietly<T>(work: Work<T>): Promise<T> {
    return this.enqueue(async () => {
      try {
        await this.connection.execute("BEGIN IMMEDIATE")
        const result = await work(this.sql)
        await this.connection.execute("COMMIT")
        return result
      } catch (error) {
        // After some errors, a full disk among them, SQLite has already rolled back.
        await this.connection.execute("ROLLBACK").catch(() => undefined)
        throw error
      }
    })
  }

  onWrite(listener: () => void): () => void {
    this.listeners.add(listener)
    return () => this.listeners.delete(listener)
  }

  close(): Promise<void> {
    return this.enqueue(() => this.connection.close())
  }

  private async migrate(): Promise<void> {
    const { connection } = this
    const [[version]] = (await connection.query("PRAGMA user_version", [])) as [[number]]
    if (version > migrations.length) throw new Refusal({ code: "newerDatabase" })
    // Foreign keys come on afterwards: rebuilding a table with them on would cascade.
    if (version < migrations.length) {
      await connection.execute("PRAGMA foreign_keys = OFF")
      const script = migrations.slice(version).join("\n")
      await this.writeQuietly(() =>
        connection.execute(`${script}\nPRAGMA user_version = ${migrations.length}`),
      )
    }
    await connection.execute("PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON")
  }
}
