import { randomBytes } from 'node:crypto'
import { insertIntoTable } from '../lib/database/bulk-write'
import { select } from '../lib/database/sql'
import { addColumn, createIndex, createTable } from './schema'

const OF_USER = 'FOREIGN KEY (userId) REFERENCES users (id) ON DELETE CASCADE'

export async function up(): Promise<void> {
  await createTable(
    'queuedMails',
    `id CHAR(36) NOT NULL PRIMARY KEY,
     userId CHAR(36) NOT NULL,
     kind VARCHAR(32) NOT NULL,
     payload TEXT NOT NULL,
     lane INT NOT NULL,
     dueAt BIGINT NOT NULL,
     deferrals INT NOT NULL,
     createdAt BIGINT NOT NULL,
     expiresAt BIGINT NOT NULL,
     ${OF_USER}`,
  )
  await createIndex('queuedMails', ['lane', 'dueAt'])
  await createIndex('queuedMails', ['userId'])
  await createTable(
    'mutedMailCategories',
    `userId CHAR(36) NOT NULL, category VARCHAR(16) NOT NULL, PRIMARY KEY (userId, category), ${OF_USER}`,
  )
  await createTable('mailRefusals', `userId CHAR(36) NOT NULL PRIMARY KEY, refusedAt BIGINT NOT NULL, ${OF_USER}`)
  await createTable(
    'mailDigests',
    `universityId CHAR(36) NOT NULL PRIMARY KEY,
     queuedOn CHAR(10) NOT NULL,
     FOREIGN KEY (universityId) REFERENCES universities (id) ON DELETE CASCADE`,
  )
  await createTable(
    'mailState',
    `id INT NOT NULL PRIMARY KEY,
     secret CHAR(64) NOT NULL,
     switchedOnAt BIGINT,
     sweptUntil BIGINT,
     senderId CHAR(36),
     leaseEndsAt BIGINT NOT NULL DEFAULT 0,
     failingSince BIGINT`,
  )
  if ((await select('SELECT id FROM mailState')).length === 0)
    await insertIntoTable('mailState', [{ id: 1, secret: randomBytes(32).toString('hex') }])
  await createIndex('calls', ['status', 'startedAt'])
  await addColumn('notifications', 'readSeqWhenMailed', 'INT')
}
