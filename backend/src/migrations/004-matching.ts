import { execute } from '../lib/database/sql'
import { createIndex, createTable } from './schema'

export async function up(): Promise<void> {
  await createTable('networkVersion', `id INT PRIMARY KEY, version BIGINT NOT NULL`)
  await execute(
    `INSERT INTO networkVersion (id, version)
     SELECT 1, 0 FROM (SELECT 1) AS one WHERE NOT EXISTS (SELECT 1 FROM networkVersion)`,
  )
  await createTable('networkChanges', `version BIGINT PRIMARY KEY, learnerIds MEDIUMTEXT NOT NULL`)
  await createTable(
    'matchingRuns',
    `id CHAR(36) PRIMARY KEY,
     universityId CHAR(36) NOT NULL,
     status VARCHAR(16) NOT NULL,
     unfinishedFor CHAR(36) UNIQUE,
     hasLease BOOLEAN UNIQUE,
     leaseEndsAt BIGINT,
     attempts INT NOT NULL,
     progress DOUBLE NOT NULL,
     summary TEXT,
     createdAt BIGINT NOT NULL,
     finishedAt BIGINT,
     FOREIGN KEY (universityId) REFERENCES universities (id)`,
  )
  await createIndex('matchingRuns', ['universityId', 'createdAt'])
  await createIndex('matchingRuns', ['status', 'createdAt'])
  await createTable(
    'proposals',
    `id CHAR(36) PRIMARY KEY,
     learnerAId CHAR(36) NOT NULL,
     learnerBId CHAR(36) NOT NULL,
     universityAId CHAR(36) NOT NULL,
     universityBId CHAR(36) NOT NULL,
     languageA CHAR(2) NOT NULL,
     languageB CHAR(2) NOT NULL,
     score DOUBLE NOT NULL,
     hasWarning BOOLEAN NOT NULL,
     closedBecause VARCHAR(16),
     proposedAt BIGINT NOT NULL,
     FOREIGN KEY (learnerAId) REFERENCES users (id),
     FOREIGN KEY (learnerBId) REFERENCES users (id),
     FOREIGN KEY (universityAId) REFERENCES universities (id),
     FOREIGN KEY (universityBId) REFERENCES universities (id)`,
  )
  await createIndex('proposals', ['universityAId', 'closedBecause', 'score'])
  await createIndex('proposals', ['universityBId', 'closedBecause', 'score'])
  await createIndex('proposals', ['proposedAt'])
  await createTable(
    'proposedSeats',
    `userId CHAR(36) NOT NULL,
     language CHAR(2) NOT NULL,
     proposalId CHAR(36) NOT NULL,
     PRIMARY KEY (userId, language),
     FOREIGN KEY (proposalId) REFERENCES proposals (id) ON DELETE CASCADE`,
  )
  await createIndex('proposedSeats', ['proposalId'])
  await createTable(
    'rejectedPairs',
    `learnerAId CHAR(36) NOT NULL,
     learnerBId CHAR(36) NOT NULL,
     PRIMARY KEY (learnerAId, learnerBId),
     FOREIGN KEY (learnerAId) REFERENCES users (id),
     FOREIGN KEY (learnerBId) REFERENCES users (id)`,
  )
  await createIndex('rejectedPairs', ['learnerBId'])
}
