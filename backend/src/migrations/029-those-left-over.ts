import { execute } from '../lib/database/sql'
import { addColumn, createIndex, createTable } from './schema'

export async function up(): Promise<void> {
  await addColumn('users', 'lastSeenAt', 'BIGINT NOT NULL DEFAULT 0')
  // Earlier visits were not recorded, so an absence counts from the upgrade.
  await execute('UPDATE users SET lastSeenAt = :now WHERE lastSeenAt = 0', { now: Date.now() })

  await addColumn('profiles', 'fluentLanguages', `VARCHAR(64) NOT NULL DEFAULT '[]'`)
  await addColumn('profiles', 'acceptsFluent', 'BOOLEAN NOT NULL DEFAULT FALSE')
  await addColumn('matchingRuns', 'withFluent', 'BOOLEAN NOT NULL DEFAULT FALSE')
  await addColumn('proposals', 'origin', `VARCHAR(16) NOT NULL DEFAULT 'run'`)
  await addColumn('proposals', 'wasKeptApart', 'BOOLEAN NOT NULL DEFAULT FALSE')

  await createTable(
    'partnerCodes',
    `userId CHAR(36) PRIMARY KEY,
     code VARCHAR(16) NOT NULL UNIQUE,
     expiresAt BIGINT NOT NULL,
     FOREIGN KEY (userId) REFERENCES users (id)`,
  )
  await createTable(
    'partnerWishes',
    `userId CHAR(36) NOT NULL,
     language CHAR(2) NOT NULL,
     id CHAR(36) NOT NULL UNIQUE,
     partnerId CHAR(36) NOT NULL,
     partnerLanguage CHAR(2) NOT NULL,
     tandemId CHAR(36),
     isAnswered BOOLEAN NOT NULL,
     createdAt BIGINT NOT NULL,
     expiresAt BIGINT NOT NULL,
     PRIMARY KEY (userId, language),
     FOREIGN KEY (userId) REFERENCES users (id),
     FOREIGN KEY (partnerId) REFERENCES users (id)`,
  )
  await createIndex('partnerWishes', ['partnerId'])
}
