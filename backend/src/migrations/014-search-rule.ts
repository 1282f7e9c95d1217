import { QueryTypes, UniqueConstraintError } from 'sequelize'
import { sequelize } from '../lib/database/connection'
import { fold, searchable } from './014-search-rule.folding'
import { addColumn } from './schema'

const PAGE_SIZE = 500

type Row = Record<string, string>

const fitToIndex = (folded: string) => Array.from(folded).slice(0, 240).join('')
const foldName = (name: string) => fitToIndex(searchable(name))

interface Refolding {
  table: string
  /** One column or two, with an index. */
  key?: [string] | [string, string]
  /** Selects the text as it was typed. */
  typed: string
  folded: Record<string, (row: Row) => string>
}

const refoldings: Refolding[] = [
  { table: 'universities', typed: 'name', folded: { foldedName: (row) => fitToIndex(fold(row.name!)) } },
  { table: 'users', typed: 'displayName', folded: { foldedName: (row) => foldName(row.displayName!) } },
  { table: 'sheets', typed: 'title', folded: { foldedTitle: (row) => foldName(row.title!) } },
  { table: 'supportNotes', typed: 'body', folded: { folded: (row) => searchable(row.body!) } },
  {
    table: 'savedReplies',
    typed: 'title, body',
    folded: { foldedTitle: (row) => foldName(row.title!), foldedText: (row) => searchable(`${row.title} ${row.body}`) },
  },
  {
    table: 'supportTexts',
    key: ['learnerId', 'seq'],
    typed: '(SELECT body FROM messages m WHERE m.conversationId = t.learnerId AND m.seq = t.seq) AS body',
    folded: { folded: (row) => searchable(row.body ?? row.folded!) },
  },
]

async function* rowsOf({ table, key = ['id'], typed, folded }: Refolding): AsyncGenerator<Row> {
  const [first, second = first] = key
  const beyond = `WHERE ${first} >= :${first} AND (${first} > :${first} OR ${second} > :${second})`
  let last: Row | undefined
  do {
    const page: Row[] = await sequelize.query<Row>(
      `SELECT ${[...key, typed, ...Object.keys(folded)].join(', ')} FROM ${table} t ${last ? beyond : ''}
       ORDER BY ${key.join(', ')} LIMIT ${PAGE_SIZE}`,
      { replacements: last, type: QueryTypes.SELECT },
    )
    yield* page
    last = page[PAGE_SIZE - 1]
  } while (last)
}

/** Of two universities whose names now fold alike, one keeps its old key. */
function keepIfTaken(error: unknown): void {
  if (!(error instanceof UniqueConstraintError)) throw error
}

async function refold(refolding: Refolding): Promise<void> {
  const { table, key = ['id'], folded } = refolding
  const equalities = (columns: string[]) => columns.map((column) => `${column} = :${column}`)
  const update = `UPDATE ${table} SET ${equalities(Object.keys(folded)).join(', ')} WHERE ${equalities(key).join(' AND ')}`
  for await (const row of rowsOf(refolding)) {
    const values = Object.entries(folded).map(([column, valueOf]) => [column, valueOf(row)] as const)
    if (values.every(([column, value]) => row[column] === value)) continue
    const replacements = { ...row, ...Object.fromEntries(values) }
    await sequelize.query(update, { replacements, type: QueryTypes.BULKUPDATE }).catch(keepIfTaken)
  }
}

export async function up(): Promise<void> {
  await addColumn('supportNotes', 'folded', 'MEDIUMTEXT')
  for (const refolding of refoldings) await refold(refolding)
}
