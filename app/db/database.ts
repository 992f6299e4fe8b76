import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy"
import type { UpgradeContext } from "app/db/upgrades/step"
import { FORMAT_VERSION } from "app/db/upgrades/steps"
import { upgradeDatabase } from "app/db/upgrades/upgrade"
import { Refusal } from "app/rules/problem"
import { createQueue } from "app/utils/queue"

export interface SqlConnection {
  /** Runs one statement, and gives each row as an array. */
  query(statement: string, params: unknown[]): Promise<unknown[][]>
  execute(script: string): Promise<void>
  close(): Promise<void>
}

// What is deleted is overwritten, and no part of the diary goes into a temporary file.
const CONNECTION_SETTINGS =
  "PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA temp_store = MEMORY"

/** What every function in db/ takes first. */
export type Sql = SqliteRemoteDatabase
export type Work<T> = (sql: Sql) => Promise<T>

/** One connection and one queue: no query ever lands inside another's transaction. */
export class Database {
  private readonly enqueue = createQueue()
  private readonly listeners = new Set<() => void>()
  private readonly sql: Sql
  /** Null from a failed write until the next use. */
  private connection: SqlConnection | null = null

  private constructor(private readonly connect: () => Promise<SqlConnection>) {
    this.sql = drizzle(async (statement, params, method) => {
      const rows = await this.connection!.query(statement, params)
      return { rows: method === "get" ? rows[0] : rows }
    })
  }

  /** Brings an older diary up to date first. */
  static async open(
    connect: () => Promise<SqlConnection>,
    upgrading: UpgradeContext,
  ): Promise<Database> {
    const database = new Database(connect)
    try {
      await database.upgrade(upgrading)
    } catch (error) {
      await database.disconnect()
      throw error
    }
    return database
  }

  read<T>(work: Work<T>): Promise<T> {
    return this.inQueue(() => work(this.sql))
  }

  /** One transaction. When it commits, whatever is on screen reloads. */
  async write<T>(work: Work<T>): Promise<T> {
    const result = await this.writeQuietly(work)
    for (const listener of this.listeners) listener()
    return result
  }

  /** One transaction, for bookkeeping that no screen shows. */
  writeQuietly<T>(work: Work<T>): Promise<T> {
    return this.inQueue((connection) => this.transact(connection, work))
  }

  onWrite(listener: () => void): () => void {
    this.listeners.add(listener)
    return () => this.listeners.delete(listener)
  }

  private inQueue<T>(task: (connection: SqlConnection) => Promise<T>): Promise<T> {
    return this.enqueue(async () => task(this.connection ?? (await this.reconnect())))
  }

  private async reconnect(): Promise<SqlConnection> {
    const connection = await this.connect()
    try {
      await connection.execute(CONNECTION_SETTINGS)
    } catch (error) {
      await connection.close()
      throw error
    }
    return (this.connection = connection)
  }

  private async disconnect(): Promise<void> {
    const { connection } = this
    this.connection = null
    await connection?.close().catch(() => undefined)
  }

  private async transact<T>(connection: SqlConnection, work: Work<T>): Promise<T> {
    try {
      await connection.execute("BEGIN IMMEDIATE")
      const result = await work(this.sql)
      await connection.execute("COMMIT")
      return result
    } catch (error) {
      // After some errors, a full disk among them, SQLite has already rolled back.
      await connection.execute("ROLLBACK").catch(() => undefined)
      // In a browser a full disk also leaves the connection's cache wrong. A new one reads the file.
      if (!(error instanceof Refusal)) await this.disconnect()
      throw error
    }
  }

  private upgrade(context: UpgradeContext): Promise<void> {
    return this.inQueue(async (connection) => {
      const [[version]] = (await connection.query("PRAGMA user_version", [])) as [[number]]
      if (version > FORMAT_VERSION) throw new Refusal({ code: "newerDatabase" })
      if (version === FORMAT_VERSION) return
      // Rebuilding a table with foreign keys on would cascade. The upgrade checks them afterwards.
      await connection.execute("PRAGMA foreign_keys = OFF")
      await this.transact(connection, (sql) => upgradeDatabase(sql, connection, version, context))
      await connection.execute(CONNECTION_SETTINGS)
    })
  }
}
