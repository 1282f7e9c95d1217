import { existsSync, truncateSync, writeFileSync } from 'node:fs'
import Sqlite from 'better-sqlite3'
import { createCheckpoints } from './checkpoints'
import { watchFile } from './file-watch'
import { snapshot } from './snapshot'
import { isInTransaction } from './transaction-scope'

// Sequelize's own SQLite driver is deprecated and fails under concurrent transactions.
// This offers the part of its interface that Sequelize calls, on better-sqlite3.

type Parameters = unknown[] | Record<string, unknown>
type Callback = (this: object, error: Error | null, rows: unknown[]) => void

class Handle {
  readonly sqlite: Sqlite.Database
  private readonly statements = new Map<string, Sqlite.Statement>()

  constructor(file: string) {
    this.sqlite = new Sqlite(file, { timeout: 10_000 })
    this.sqlite.pragma('journal_mode = WAL')
    this.sqlite.pragma('synchronous = FULL')
    this.sqlite.pragma('foreign_keys = ON')
    // Otherwise what a user deletes stays readable in the file's free space.
    this.sqlite.pragma('secure_delete = ON')
    // A statement that writes many rows would keep its undo log in a temporary file.
    this.sqlite.pragma('temp_store = MEMORY')
  }

  /** Kept for good, so the SQL must hold no values. */
  prepared(sql: string): Sqlite.Statement {
    if (!this.statements.has(sql)) this.statements.set(sql, this.sqlite.prepare(sql))
    return this.statements.get(sql)!
  }
}

const toSqliteValue = (value: unknown) => (typeof value === 'boolean' ? Number(value) : value)

function bindingsOf(parameters: Parameters): unknown[] {
  if (Array.isArray(parameters)) return parameters.map(toSqliteValue)
  // Sequelize names a parameter "$1"; better-sqlite3 wants it without the sign.
  return [Object.fromEntries(Object.entries(parameters).map(([name, value]) => [name.slice(1), toSqliteValue(value)]))]
}

function answer(handle: Handle, sql: string, parameters: Parameters, callback?: Callback, confirm?: () => void): void {
  let rows: unknown[] = []
  let outcome = {}
  try {
    // Sequelize asks for the table's columns before every read.
    const statement = sql.startsWith('PRAGMA table_info') ? handle.prepared(sql) : handle.sqlite.prepare(sql)
    if (statement.reader) rows = statement.all(...bindingsOf(parameters))
    else outcome = statement.run(...bindingsOf(parameters))
    confirm?.()
  } catch (error) {
    // Sequelize tells constraint errors apart by the primary code and the message.
    if (error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_CONSTRAINT'))
      error.code = 'SQLITE_CONSTRAINT'
    return callback?.call({}, error as Error, [])
  }
  callback?.call(outcome, null, rows)
}

/**
 * Two handles serve all of Sequelize's connections: one writes for whoever's turn it is, and one reads meanwhile.
 * Writers wait here and not inside SQLite, where waiting would block the thread.
 */
export function createSqliteDriver(file: string) {
  // SQLite would let every user of the machine read a new file.
  if (!existsSync(file)) writeFileSync(file, '', { flag: 'a', mode: 0o600 })
  const writer = new Handle(file)
  const reader = new Handle(file)
  const watch = watchFile(file)
  let lastTurn = Promise.resolve()

  // Every commit empties the reader's page cache, and not the writer's.
  const forReading = () => (writer.sqlite.inTransaction ? reader : writer)

  function takeTurn(): Promise<() => void> {
    return new Promise((granted) => {
      lastTurn = lastTurn.then(() => new Promise((endTurn) => granted(endTurn)))
    })
  }

  const checkpoints = createCheckpoints({ writer: writer.sqlite, takeTurn, isLost: () => !!watch.findLoss() })

  function afterWrite(): void {
    watch.assertInPlace()
    checkpoints.startIfDue()
  }

  class Database {
    constructor(_file: string, _mode: number, opened: (error: null) => void) {
      queueMicrotask(() => opened(null))
    }

    all(sql: string, ...rest: [Callback] | [Parameters?, Callback?]): void {
      const [parameters = [], callback] = typeof rest[0] === 'function' ? [[], rest[0]] : [rest[0], rest[1]]
      if (isInTransaction()) return answer(writer, sql, parameters, callback)
      if (/^\s*(SELECT|WITH|PRAGMA|EXPLAIN)\b/i.test(sql)) return answer(forReading(), sql, parameters, callback)
      void takeTurn().then((endTurn) => {
        answer(writer, sql, parameters, callback, afterWrite)
        endTurn()
      })
    }

    run = this.all

    serialize(work: () => void): void {
      work()
    }

    close(closed?: (error: null) => void): void {
      closed?.(null)
    }
  }

  return {
    Database,
    /** Waits for the writer, and commits what `work` does on it. */
    async transaction<Result>(work: () => Promise<Result>): Promise<Result> {
      const endTurn = await takeTurn()
      try {
        watch.assertNoKnownLoss()
        writer.prepared('BEGIN IMMEDIATE').run()
        const result = await work()
        writer.prepared('COMMIT').run()
        afterWrite()
        return result
      } catch (error) {
        if (writer.sqlite.inTransaction) writer.sqlite.exec('ROLLBACK')
        throw error
      } finally {
        endTurn()
      }
    },
    prepared: (sql: string) => (isInTransaction() ? writer : forReading()).prepared(sql),
    findLoss: watch.findLoss,
    copyTo: (target: string) => snapshot(reader.sqlite, target),
    async close() {
      await lastTurn
      await checkpoints.close()
      reader.sqlite.close()
      // The log of a lost file must be emptied, or SQLite would apply it to the file that has taken its name.
      if (watch.findLoss() === 'removed') writer.sqlite.pragma('wal_checkpoint(TRUNCATE)')
      if (watch.findLoss() === 'overwritten') truncateSync(`${file}-wal`)
      writer.sqlite.close()
      watch.close()
    },
  }
}
export type SqliteDriver = ReturnType<typeof createSqliteDriver>
