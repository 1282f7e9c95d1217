import { closeDatabase, openDatabase } from '../database'

export async function withDatabase(work: () => Promise<void>): Promise<void> {
  await openDatabase()
  await work().finally(closeDatabase)
}
