import { fold } from '@tandem/domain/common/text'
import { literal, QueryTypes } from 'sequelize'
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

/** For an indexed column, which has a length. Folding can lengthen a text many times over. */
export const foldName = (name: string) => Array.from(fold(name)).slice(0, 240).join('')

/** A condition: the folded column holds every word of the search. */
export function matchesSearch(foldedColumn: string, search: string) {
  const words = fold(search).split(' ')
  return literal(words.map((word) => `INSTR(${foldedColumn}, ${sequelize.escape(word)}) > 0`).join(' AND '))
}
