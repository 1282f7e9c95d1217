import { addColumn } from './schema'

export async function up(): Promise<void> {
  await addColumn('supportThreads', 'resolvedFollowUpOn', 'CHAR(10)')
  await addColumn('tandems', 'clearedUntilSeq', 'INT NOT NULL DEFAULT 0')
}
