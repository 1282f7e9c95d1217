import type { Refusal } from '@tandem/domain/common/refusal'
import Sqlite from 'better-sqlite3'
import { BaseError, UniqueConstraintError } from 'sequelize'
import { DatabaseLost } from './file-watch'

/** The driver's own error, which Sequelize wraps and a prepared statement does not. */
function driverErrorOf(error: unknown): { code?: string; errno?: number; sqlState?: string } {
  return Object((error as { parent?: unknown } | undefined)?.parent ?? error)
}

export const isDeadlock = (error: unknown) => driverErrorOf(error).code === 'ER_LOCK_DEADLOCK'

/** How MariaDB and MySQL answer NOWAIT when the row is taken. */
export const isLockBusy = (error: unknown) => [1205, 3572].includes(driverErrorOf(error).errno ?? 0)

/** A constraint or trigger refused a row, and would refuse it again. */
export function isRejectedRow(error: unknown): boolean {
  const { code, sqlState } = driverErrorOf(error)
  return /^SQLITE_CONSTRAINT/.test(code ?? '') || /^(22|23|45)/.test(sqlState ?? '')
}

/** The database answers, but cannot store. */
export const isStorageFailure = (error: unknown) =>
  /^SQLITE_(FULL|IOERR|CORRUPT|READONLY)|^ER_(DISK_FULL|RECORD_FILE_FULL|OPTION_PREVENTS_STATEMENT)/.test(
    driverErrorOf(error).code ?? '',
  )

/** The database is full, locked or out of reach: no row is to blame. */
export const isOutage = (error: unknown) =>
  (error instanceof BaseError || error instanceof Sqlite.SqliteError || error instanceof DatabaseLost) &&
  !isRejectedRow(error)

/** For `catch`: gives this refusal when a unique value is taken, and passes any other error on. */
export const ifTaken =
  (refusal: () => Refusal) =>
  (error: unknown): never => {
    throw error instanceof UniqueConstraintError ? refusal() : error
  }
