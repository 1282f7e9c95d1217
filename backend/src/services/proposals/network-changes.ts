import { execute, select } from '../../lib/database/sql'
import { beforeCommit } from '../../lib/database/transaction'

/** A server that falls further behind than this reads the whole network again. */
const CHANGES_KEPT = 5000

export async function networkVersion(): Promise<number> {
  const [row] = await select<{ version: number }>('SELECT version FROM networkVersion')
  return row!.version
}

/**
 * Tells every server's cache of the network to read these learners again.
 * The counter's row stays locked until the commit, so versions become visible in order and none is missed.
 */
export async function logNetworkChange(learnerIds: string[]): Promise<void> {
  if (learnerIds.length === 0) return
  await beforeCommit(async () => {
    await execute('UPDATE networkVersion SET version = version + 1')
    await execute('INSERT INTO networkChanges (version, learnerIds) SELECT version, :ids FROM networkVersion', {
      ids: learnerIds.join(),
    })
  })
}

/** Undefined when the log does not lead from the one version to the other. */
export async function learnersChangedBetween(after: number, upTo: number): Promise<string[] | undefined> {
  if (after === upTo) return []
  const rows = await select<{ learnerIds: string }>(
    'SELECT learnerIds FROM networkChanges WHERE version > :after AND version <= :upTo',
    { after, upTo },
  )
  return rows.length === upTo - after ? rows.flatMap(({ learnerIds }) => learnerIds.split(',')) : undefined
}

export async function deleteOldNetworkChanges(kept = CHANGES_KEPT): Promise<void> {
  await execute('DELETE FROM networkChanges WHERE version <= :last', { last: (await networkVersion()) - kept })
}
