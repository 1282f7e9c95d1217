import { execute, select } from '../lib/database/sql'
import { searchable } from './014-search-rule.folding'
import { addColumn, createIndex } from './schema'

async function foldReports(): Promise<void> {
  for (let after = ''; ;) {
    const page = await select<Record<'id' | 'reportedName' | 'description', string>>(
      'SELECT id, reportedName, description FROM reports WHERE id > :after ORDER BY id LIMIT 500',
      { after },
    )
    if (page.length === 0) return
    for (const { id, reportedName, description } of page) {
      const foldedText = searchable(`${reportedName} ${description}`)
      await execute('UPDATE reports SET foldedText = :foldedText WHERE id = :id', { id, foldedText })
      after = id
    }
  }
}

export async function up(): Promise<void> {
  await addColumn('reportSteps', 'coordinatorName', 'TEXT')
  await execute(`UPDATE reportSteps SET coordinatorName = (SELECT displayName FROM users WHERE users.id = coordinatorId)
    WHERE coordinatorName IS NULL`)
  await addColumn('reports', 'foldedText', 'MEDIUMTEXT')
  await foldReports()
  await createIndex('reportShares', ['isResolved'])
}
