import { DataTypes, type Model, type ModelStatic } from 'sequelize'
import { inChunks } from '../collections'
import { columnsOf, ROWS_PER_STATEMENT, updateInTable, valuesOf, writeRows } from './bulk-write'
import { sqlite } from './connection'
import { execute, forUpdate, select } from './sql'
import type { PlainRow } from './table'

// Only for the chat's hot path: messages, read marks and their notices. On SQLite each key is one call of a prepared
// statement, which costs far less than a query through Sequelize. On MySQL one statement covers many keys.

export type ColumnOf<Row extends Model> = keyof PlainRow<Row> & string
type SomeColumns<Row extends Model> = NoInfer<Partial<PlainRow<Row>>>

interface SelectOptions<Other extends Model, Joined> {
  lock?: boolean
  /** Adds a text column from the rows whose `on` is this row's id. It is null where there is no such row. */
  leftJoin?: { model: ModelStatic<Other>; on: ColumnOf<Other>; column: Joined }
}

const equalities = (columns: string[], joiner: string) => columns.map((column) => `${column} = ?`).join(joiner)

/** A condition for any of these keys, and its values. */
function anyOf(keys: object[]) {
  const columns = columnsOf(keys)
  const one = equalities(columns, ' AND ')
  return { where: keys.map(() => one).join(' OR '), values: keys.flatMap((key) => valuesOf(key, columns)) }
}

async function selectStored(sql: string, keys: object[], lock: boolean) {
  const found: Record<string, unknown>[] = []
  if (sqlite) {
    const columns = columnsOf(keys)
    const statement = sqlite.prepared(`${sql} WHERE ${equalities(columns, ' AND ')}`)
    for (const key of keys) found.push(...(statement.all(valuesOf(key, columns)) as typeof found))
  } else {
    for (const { where, values } of inChunks(keys, ROWS_PER_STATEMENT).map(anyOf))
      found.push(...(await select<Record<string, unknown>>(`${sql} WHERE ${where} ${lock ? forUpdate() : ''}`, values)))
  }
  return found
}

/** These columns of the rows with these keys, which should be distinct. */
export async function selectByKeys<
  Row extends Model,
  Column extends ColumnOf<Row>,
  Other extends Model = Model,
  Joined extends ColumnOf<Other> = never,
>(
  model: ModelStatic<Row>,
  columns: readonly Column[],
  keys: SomeColumns<Row>[],
  { lock = false, leftJoin }: SelectOptions<Other, Joined> = {},
) {
  if (keys.length === 0) return []
  const sql = leftJoin
    ? `SELECT ${[...columns, leftJoin.column].join()} FROM ${model.tableName}
       LEFT JOIN ${leftJoin.model.tableName} ON ${leftJoin.on} = id`
    : `SELECT ${columns.join()} FROM ${model.tableName}`
  const rows = await selectStored(sql, keys, lock)
  if (rows.length === 0) return []
  const attributes = model.getAttributes()
  for (const column of columns) {
    // Both databases give a flag as 0 or 1.
    if (attributes[column].type instanceof DataTypes.BOOLEAN)
      for (const row of rows) if (row[column] !== null) row[column] = Boolean(row[column])
  }
  return rows as (Pick<PlainRow<Row>, Column> & { [Name in Joined]: PlainRow<Other>[Name] | null })[]
}

/** Gives the row with each `id` the other values beside it. */
export function updateByIds<Row extends Model>(
  { tableName }: ModelStatic<Row>,
  rows: (SomeColumns<Row> & { id: string })[],
): Promise<void> {
  const changed = columnsOf(rows).filter((column) => column !== 'id')
  const sql = `UPDATE ${tableName} SET ${equalities(changed, ', ')} WHERE id = ?`
  return writeRows(rows, { sql, columns: [...changed, 'id'] }, (chunk) => updateInTable(tableName, chunk))
}

export function deleteByKeys<Row extends Model>(
  { tableName }: ModelStatic<Row>,
  keys: SomeColumns<Row>[],
): Promise<void> {
  const columns = columnsOf(keys)
  const sql = `DELETE FROM ${tableName} WHERE ${equalities(columns, ' AND ')}`
  return writeRows(keys, { sql, columns }, (chunk) => {
    const { where, values } = anyOf(chunk)
    return execute(`DELETE FROM ${tableName} WHERE ${where}`, values)
  })
}
