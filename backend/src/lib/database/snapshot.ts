import { randomUUID } from 'node:crypto'
import { closeSync, existsSync, fsyncSync, openSync, renameSync, rmSync, writeFileSync } from 'node:fs'
import { dirname } from 'node:path'
import { Refusal } from '@tandem/domain/common/refusal'
import Sqlite from 'better-sqlite3'

function syncToDisk(path: string, flags: 'r' | 'r+'): void {
  const descriptor = openSync(path, flags)
  fsyncSync(descriptor)
  closeSync(descriptor)
}

function checkCopy(file: string): void {
  const copy = new Sqlite(file, { readonly: true })
  const verdict = copy.pragma('quick_check(1)', { simple: true })
  copy.close()
  if (verdict !== 'ok') throw new Error(`the copy is damaged (${verdict})`)
}

function refuseIfTaken(target: string): void {
  if (existsSync(target)) throw Refusal.inWords('conflict', `${target} exists already. Give the backup another name.`)
}

/** Copies the database as of one moment, while others write to it. `target` appears whole or not at all. */
export function snapshot(database: Sqlite.Database, target: string): void {
  refuseIfTaken(target)
  const partial = `${target}.${randomUUID().slice(0, 8)}.partial`
  try {
    writeFileSync(partial, '', { flag: 'wx', mode: 0o600 })
    // SQLite's backup API starts again after every write, and so never finishes on a busy server.
    database.prepare('VACUUM INTO ?').run(partial)
    checkCopy(partial)
    syncToDisk(partial, 'r+')
    refuseIfTaken(target)
    renameSync(partial, target)
    // Windows cannot sync a folder.
    if (process.platform !== 'win32') syncToDisk(dirname(target), 'r')
  } finally {
    for (const file of [partial, `${partial}-journal`]) rmSync(file, { force: true })
  }
}
