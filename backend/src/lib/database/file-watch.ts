import { closeSync, openSync, readSync, statSync } from 'node:fs'

/** The byte of SQLite's header that is 2 in a live file, and 1 in a backup. */
const JOURNAL_MODE_OFFSET = 18
const WRITE_AHEAD = 2

export type Loss = 'removed' | 'overwritten'

export class DatabaseLost extends Error {
  override name = 'DatabaseLost'
}

const identityOf = (path: string) => statSync(path, { throwIfNoEntry: false })?.ino

/** SQLite goes on committing to a file that was deleted or replaced, and all of that would vanish at the next start. */
export function watchFile(file: string) {
  // Kept open to the end, since closing any descriptor of a file drops all of the process's locks on it.
  const descriptor = openSync(file, 'r')
  const identities = [file, `${file}-wal`].map((path) => ({ path, identity: identityOf(path) }))
  let loss: Loss | undefined
  let isOpen = true

  function look(): Loss | undefined {
    if (identities.some(({ path, identity }) => identityOf(path) !== identity)) return 'removed'
    const byte = Buffer.alloc(1)
    readSync(descriptor, byte, 0, 1, JOURNAL_MODE_OFFSET)
    return byte[0] === WRITE_AHEAD ? undefined : 'overwritten'
  }

  /** A loss is final. Once the database is closed, its files may go. */
  const findLoss = () => (isOpen ? (loss ??= look()) : loss)

  return {
    findLoss,
    assertInPlace(): void {
      if (findLoss()) throw new DatabaseLost()
    },
    assertNoKnownLoss(): void {
      if (loss) throw new DatabaseLost()
    },
    close(): void {
      isOpen = false
      closeSync(descriptor)
    },
  }
}
