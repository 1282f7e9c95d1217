import { isSqlite, sequelize } from '../lib/database/connection'

// MySQL cannot roll back a change of schema, so each of these is safe to run again after a crash.
// Never use Sequelize's changeColumn, removeColumn or renameColumn: on SQLite they delete child rows.

export interface Migration {
  name: string
  up(): Promise<void>
}

/**
 * The table is stored in the order of its primary key, in both dialects. SQLite then reads the whole of each row that a
 * lookup passes, so a table whose rows often exceed a kilobyte has `longRows`, and keeps its key in an index.
 */
export async function createTable(table: string, definition: string, { longRows = false } = {}): Promise<void> {
  const sqliteOptions = longRows ? '' : 'WITHOUT ROWID'
  // MySQL's default collation would equate rené with rene.
  const options = isSqlite() ? sqliteOptions : 'ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin'
  await sequelize.query(`CREATE TABLE IF NOT EXISTS ${table} (${definition}) ${options}`)
}

export async function createIndex(table: string, columns: string[], { unique = false } = {}): Promise<void> {
  const name = [table, ...columns].join('_').slice(0, 64)
  const existing = (await sequelize.getQueryInterface().showIndex(table)) as { name: string }[]
  if (existing.some((index) => index.name === name)) return
  await sequelize.query(`CREATE ${unique ? 'UNIQUE ' : ''}INDEX ${name} ON ${table} (${columns.join(', ')})`)
}

export async function addColumn(table: string, column: string, definition: string): Promise<void> {
  if (column in (await sequelize.getQueryInterface().describeTable(table))) return
  await sequelize.query(`ALTER TABLE ${table} ADD COLUMN ${column} ${definition}`)
}
