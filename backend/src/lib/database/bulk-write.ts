import type { Model, ModelStatic } from 'sequelize'
import { inChunks } from '../collections'
import { sequelize, sqlite } from './connection'
import { execute } from './sql'
import type { PlainRow } from './table'
import { transaction } from './transaction'
import { isInTransaction } from './transaction-scope'

// Writes of many rows that Sequelize cannot do. The rows of one call have the same properties, which are column names.

export const ROWS_PER_STATEMENT = 500

export const columnsOf = (rows: object[]) => Object.keys(rows[0] ?? {})

export function valuesOf(row: object, columns: string[]): unknown[] {
  return columns.map((column) => {
    const value = (row as Record<string, unknown>)[column] ?? null
    return typeof value === 'boolean' ? Number(value) : value
  })
}

/** `forOne` takes the values of `columns` from each row on SQLite; `forMany` does the same job on MySQL. */
export async function writeRows<Row extends object>(
  rows: Row[],
  forOne: { sql: string; columns: string[] },
  forMany: (chunk: Row[]) => Promise<unknown>,
): Promise<void> {
  if (rows.length === 0) return
  if (!isInTransaction()) return transaction(() => writeRows(rows, forOne, forMany))
  if (sqlite) {
    const statement = sqlite.prepared(forOne.sql)
    for (const row of rows) statement.run(valuesOf(row, forOne.columns))
  } else {
    for (const chunk of inChunks(rows, ROWS_PER_STATEMENT)) await forMany(chunk)
  }
}

/** `insertRows` for code that can use no model, such as a migration. */
export function insertIntoTable(table: string, rows: object[]): Promise<void> {
  const columns = columnsOf(rows)
  const sql = `INSERT INTO ${table} (${columns.join(', ')}) VALUES (${columns.map(() => '?').join(', ')})`
  return writeRows(rows, { sql, columns }, (chunk) => sequelize.getQueryInterface().bulkInsert(table, chunk))
}

/** Use this for users' text: on SQLite, `bulkCreate` fails on some, such as "PRAGMA foreign_keys;". */
export const insertRows = <Row extends Model>(model: ModelStatic<Row>, rows: NoInfer<PlainRow<Row>>[]) =>
  insertIntoTable(model.tableName, rows)

/** Gives the row with each `id` the other values beside it. */
export async function updateInTable<Row extends { id: string }>(table: string, rows: Row[]): Promise<void> {
  const changed = columnsOf(rows).filter((column) => column !== 'id')
  for (const chunk of inChunks(rows, ROWS_PER_STATEMENT)) {
    const cases = changed.map((column) => `${column} = CASE id ${'WHEN ? THEN ? '.repeat(chunk.length)}END`)
    const values = changed.flatMap((column) => chunk.flatMap((row) => valuesOf(row, ['id', column])))
    await execute(`UPDATE ${table} SET ${cases.join(', ')} WHERE id IN (?)`, [...values, chunk.map(({ id }) => id)])
  }
}
