import { execute } from '../lib/database/sql'
import { addColumn } from './schema'

export async function up(): Promise<void> {
  await addColumn('proposals', 'firstProposedAt', 'BIGINT NOT NULL DEFAULT 0')
  await execute('UPDATE proposals SET firstProposedAt = proposedAt WHERE firstProposedAt = 0')
}
