import { Refusal } from '@tandem/domain/common/refusal'
import { sqliteFile } from '../database'
import { sqlite } from '../lib/database/connection'
import { describeError } from '../lib/describe-error'
import { log, logFailure } from '../lib/log'
import { DRAIN_MS } from '../shutdown'

/** A query to a database that has stopped answering would keep the process alive for good. */
const GIVE_UP_MS = DRAIN_MS + 5000

function giveUp(): never {
  log.error('the server did not stop in time', { waitedMs: GIVE_UP_MS })
  process.exit(1)
}

// Node would print the whole error, and a database's holds the rows that it was given.
function crash(error: unknown): never {
  logFailure('the server', error)
  process.exit(1)
}

/** Resolves to the reason. A repeated signal changes nothing, since npm passes on the one that a terminal also sends. */
export async function whenToStop(): Promise<string> {
  process.on('uncaughtException', crash)
  // The log may be on the disk that is full.
  process.stderr.on('error', () => undefined)
  const reason = await new Promise<string>((stop) => {
    process.on('SIGTERM', stop).on('SIGINT', stop)
    setInterval(() => sqlite?.findLoss() && stop('the database file is gone'), 1000).unref()
  })
  setTimeout(giveUp, GIVE_UP_MS).unref()
  return reason
}

/** A deleted file can be read for as long as it is open, so this is the last chance to keep its data. */
function rescue(): string {
  const target = `${sqliteFile()}.rescued-${Date.now()}`
  try {
    sqlite!.copyTo(target)
    return `All that it held was saved to ${target}, which restores like a backup.`
  } catch (error) {
    return `Saving what it held failed (${describeError(error).code}). Restore a backup.`
  }
}

export function refuseIfDatabaseLost(): void {
  const loss = sqlite?.findLoss()
  if (!loss) return
  const advice = loss === 'removed' ? rescue() : 'Restore the backup again, now that the server has stopped.'
  const fate = loss === 'removed' ? 'deleted, moved or replaced' : 'overwritten'
  throw Refusal.inWords('unavailable', `${sqliteFile()} was ${fate} while the server ran. ${advice}`)
}
