import { searchable, searchTerms } from '@tandem/domain/common/search'
import { literal, Op, QueryTypes } from 'sequelize'
import { inChunks } from '../collections'
import { isSqlite, sequelize } from './connection'

// For joins, in SQL that SQLite and MySQL share. `:name` takes an escaped value, or a list that is not empty.
type Values = Record<string, unknown> | unknown[]

/** Flags come back as 0 or 1, and JSON as text. */
export function select<Row extends object>(sql: string, replacements?: Values): Promise<Row[]> {
  return sequelize.query<Row>(sql, { replacements, type: QueryTypes.SELECT })
}

/** Runs an UPDATE or DELETE, and gives the number of rows that it matched. */
export function execute(sql: string, replacements?: Values): Promise<number> {
  return sequelize.query(sql, { replacements, type: QueryTypes.BULKUPDATE })
}

/** Ends a SELECT whose rows must not change until the commit. SQLite has one writer, and needs no lock. */
export const forUpdate = () => (isSqlite() ? '' : 'FOR UPDATE')

/** A condition for which no index is chosen, so that a list is read in its order and only until its page is full. */
export const asFilterOnly = (condition: string) => literal(`CASE WHEN ${condition} THEN 1 END = 1`)

/** Conditions, one a query, for the rows with these keys of several columns. With IN, SQLite may use only the first column. */
export const whereAnyKey = <Key extends object>(keys: Key[]) => inChunks(keys, 200).map((chunk) => ({ [Op.or]: chunk }))

/** An indexed column has a length, and folding can lengthen a text many times over. */
export const fitToIndex = (folded: string) => Array.from(folded).slice(0, 240).join('')

/** For a column that is both searched and sorted by. */
export const foldName = (name: string) => fitToIndex(searchable(name))

function termConditions(columns: string[], search: string): string[] {
  const holding = (spelling: string) => columns.map((column) => `INSTR(${column}, ${sequelize.escape(spelling)}) > 0`)
  return searchTerms(search).map((spellings) => `(${spellings.flatMap(holding).join(' OR ')})`)
}

/** SQL: each word of the search is in one of these columns, which hold what `searchable` gave. */
export const holdsEveryTerm = (columns: string[], search: string) =>
  `(${termConditions(columns, search).join(' AND ') || '1 = 1'})`

export const holdsAnyTerm = (column: string, search: string) =>
  `(${termConditions([column], search).join(' OR ') || '1 = 0'})`

/** `holdsEveryTerm`, for a model's `where`. */
export const matchesSearch = (columns: string | string[], search: string) =>
  literal(holdsEveryTerm([columns].flat(), search))
