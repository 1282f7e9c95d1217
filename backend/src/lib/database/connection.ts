import { mkdirSync } from 'node:fs'
import { dirname } from 'node:path'
import { Sequelize, type Options } from 'sequelize'
import { createSqliteDriver, type SqliteDriver } from './sqlite-driver'

export let sequelize: Sequelize
/** Unset on MySQL. */
export let sqlite: SqliteDriver | undefined

const bindings: (() => void)[] = []

/** Models are declared on import, which may be before or after a database is chosen. */
export function onEveryConnect(bind: () => void): void {
  bindings.push(bind)
  if (sequelize) bind()
}

export const isSqlite = () => sequelize.getDialect() === 'sqlite'

const commonOptions: Options = { logging: false, retry: { max: 0 }, define: { timestamps: false } }

function connectSqlite(file: string): Sequelize {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 })
  sqlite = createSqliteDriver(file)
  return new Sequelize({ ...commonOptions, dialect: 'sqlite', storage: file, dialectModule: sqlite })
}

function connectMysql(url: string): Sequelize {
  sqlite = undefined
  return new Sequelize(url.replace(/^mariadb:/, 'mysql:'), {
    ...commonOptions,
    pool: { max: 20, acquire: 20_000 },
    dialectOptions: { charset: 'utf8mb4_bin', decimalNumbers: true, maxPreparedStatements: 200, flags: 'FOUND_ROWS' },
    hooks: {
      afterConnect: async (connection) => {
        const client = connection as { promise(): { query(sql: string): Promise<unknown> } }
        // So that a read made after taking a row lock sees what the lock's last holder wrote.
        await client.promise().query('SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED')
        // A machine that loses power would keep its locks for eight hours. The pool closes idle connections sooner.
        await client.promise().query('SET SESSION wait_timeout = 60')
      },
    },
  })
}

export function connect(target: { url: string } | { file: string }): void {
  sequelize = 'url' in target ? connectMysql(target.url) : connectSqlite(target.file)
  for (const bind of bindings) bind()
}

export async function disconnect(): Promise<void> {
  await sequelize.close()
  await sqlite?.close()
}
