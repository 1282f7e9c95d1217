import { parentPort, workerData } from 'node:worker_threads'
import Sqlite from 'better-sqlite3'

const database = new Sqlite(workerData as string, { fileMustExist: true })
database.pragma('synchronous = FULL')

parentPort!.on('message', () => {
  database.pragma('wal_checkpoint(PASSIVE)')
  parentPort!.postMessage('done')
})
