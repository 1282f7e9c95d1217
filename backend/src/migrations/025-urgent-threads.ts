import { execute } from '../lib/database/sql'
import { addColumn, createTable } from './schema'

export async function up(): Promise<void> {
  await addColumn('supportThreads', 'urgentSince', 'BIGINT')
  await addColumn('supportThreads', 'urgentBy', 'VARCHAR(16)')
  await addColumn('supportThreads', 'urgentSeq', 'INT NOT NULL DEFAULT 0')
  await addColumn('supportThreads', 'lastContactAt', 'BIGINT')
  await execute(
    `UPDATE supportThreads SET lastContactAt =
       (SELECT lastActivityAt FROM conversations WHERE id = supportThreads.learnerId AND lastSeq > 0)`,
  )

  await createTable(
    'unscreenedMessages',
    `learnerId CHAR(36) NOT NULL,
     seq INT NOT NULL,
     PRIMARY KEY (learnerId, seq),
     FOREIGN KEY (learnerId) REFERENCES conversations (id) ON DELETE CASCADE`,
  )
  // Questions that are waiting at the upgrade are screened like new ones.
  await execute('DELETE FROM unscreenedMessages')
  await execute(
    `INSERT INTO unscreenedMessages (learnerId, seq)
     SELECT t.learnerId, m.seq FROM supportThreads t JOIN messages m ON m.conversationId = t.learnerId
     WHERE t.state = 'waiting' AND m.side = 'a' AND m.sentAt >= t.waitingSince`,
  )
}
