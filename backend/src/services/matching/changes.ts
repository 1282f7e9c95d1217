import { execute, select } from '../../lib/database/sql'
import { transaction } from '../../lib/database/transaction'

export async function networkVersion(): Promise<number> {
  const [row] = await select<{ version: number }>('SELECT version FROM networkVersion')
  return row!.version
}

/**
 * Tells every server's view of the network to read these learners again.
 * The counter's row stays locked until the commit, so versions become visible in order and none is missed.
 */
export async function logChange(learnerIds: string[]): Promise<void> {
  if (learnerIds.length === 0) return
  await transaction(async () => {
    await execute('UPDATE networkVersion SET version = version + 1')
    const version = await networkVersion()
    await execute('REPLACE INTO learnerVersions (userId, version) VALUES :rows', {
      rows: [...new Set(learnerIds)].map((id) => [id, version]),
    })
  })
}

export async function learnersChangedSince(version: number): Promise<string[]> {
  const rows = await select<{ userId: string }>('SELECT userId FROM learnerVersions WHERE version > :version', {
    version,
  })
  return rows.map(({ userId }) => userId)
}
