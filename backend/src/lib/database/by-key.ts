import { inChunks } from '../collections'
import { sequelize, sqlite } from './connection'
import { execute, forUpdate, select } from './sql'
import { currentTransaction, transaction } from './transaction'

// Work on many rows at once, for the hot paths. On SQLite each row is one call of a prepared statement, which costs
// far less than a query through Sequelize. On MySQL round trips are the cost, so one statement covers many rows.
// The objects of one call have the same properties, which are column names. Flags come back as 0 or 1, JSON as text.

const ROWS_PER_STATEMENT = 500

const columnsOf = (rows: object[]) => Object.keys(rows[0] ?? {})
const equalities = (columns: string[], joiner: string) => columns.map((column) => `${column} = ?`).join(joiner)
const anyOf = (keys: object[]) => keys.map(() => equalities(columnsOf(keys), ' AND ')).join(' OR ')

function valuesOf(row: object, columns: string[]): unknown[] {
  return columns.map((column) => {
    const value = (row as Record<string, unknown>)[column] ?? null
    return typeof value === 'boolean' ? Number(value) : value
  })
}

function valuesOfAll(rows: object[]): unknown[] {
  const columns = columnsOf(rows)
  return rows.flatMap((row) => valuesOf(row, columns))
}

/** `forOne` takes the values of `columns` from each row on SQLite; `forMany` does the same job on MySQL. */
async function write<Row extends object>(
  rows: Row[],
  forOne: { sql: string; columns: string[] },
  forMany: (chunk: Row[]) => Promise<unknown>,
): Promise<void> {
  if (rows.length === 0) return
  if (!currentTransaction()) return transaction(() => write(rows, forOne, forMany))
  if (sqlite) {
    const statement = sqlite.prepared(forOne.sql, { inTransaction: true })
    for (const row of rows) statement.run(valuesOf(row, forOne.columns))
  } else {
    for (const chunk of inChunks(rows, ROWS_PER_STATEMENT)) await forMany(chunk)
  }
}

/** Runs a SELECT that has no WHERE for the rows with these keys, which should be distinct. */
export async function selectByKeys<Row extends object>(sql: string, keys: object[], { lock = false } = {}) {
  const found: Row[] = []
  const columns = columnsOf(keys)
  if (sqlite && keys.length > 0) {
    const inTransaction = currentTransaction() !== undefined
    const statement = sqlite.prepared(`${sql} WHERE ${equalities(columns, ' AND ')}`, { inTransaction })
    for (const key of keys) found.push(...(statement.all(valuesOf(key, columns)) as Row[]))
  } else {
    for (const chunk of inChunks(keys, ROWS_PER_STATEMENT)) {
      found.push(...(await select<Row>(`${sql} WHERE ${anyOf(chunk)} ${lock ? forUpdate() : ''}`, valuesOfAll(chunk))))
    }
  }
  return found
}

/** Inserts rows as they are, without a model's defaults or JSON encoding. */
export function insertRows(table: string, rows: object[]): Promise<void> {
  const columns = columnsOf(rows)
  const sql = `INSERT INTO ${table} (${columns.join(', ')}) VALUES (${columns.map(() => '?').join(', ')})`
  return write(rows, { sql, columns }, (chunk) => sequelize.getQueryInterface().bulkInsert(table, chunk))
}

/** Gives the row with each `id` the other values beside it. */
export function updateRows<Row extends { id: string }>(table: string, rows: Row[]): Promise<void> {
  const changed = columnsOf(rows).filter((column) => column !== 'id')
  const sql = `UPDATE ${table} SET ${equalities(changed, ', ')} WHERE id = ?`
  return write(rows, { sql, columns: [...changed, 'id'] }, (chunk) => {
    const cases = changed.map((column) => `${column} = CASE id ${'WHEN ? THEN ? '.repeat(chunk.length)}END`)
    const values = changed.flatMap((column) => chunk.flatMap((row) => valuesOf(row, ['id', column])))
    return execute(`UPDATE ${table} SET ${cases.join(', ')} WHERE id IN (?)`, [...values, chunk.map(({ id }) => id)])
  })
}

export function deleteByKeys(table: string, keys: object[]): Promise<void> {
  const columns = columnsOf(keys)
  const sql = `DELETE FROM ${table} WHERE ${equalities(columns, ' AND ')}`
  return write(keys, { sql, columns }, (chunk) =>
    execute(`DELETE FROM ${table} WHERE ${anyOf(chunk)}`, valuesOfAll(chunk)),
  )
}
