import { createIndex, createTable } from './schema'

// Removing a learner's support conversation removes all that hangs on it.
const OF_THREAD = 'FOREIGN KEY (learnerId) REFERENCES conversations (id) ON DELETE CASCADE'
const OF_UNIVERSITY = 'FOREIGN KEY (universityId) REFERENCES universities (id)'

async function createInbox(): Promise<void> {
  await createTable(
    'supportThreads',
    `learnerId CHAR(36) PRIMARY KEY,
     universityId CHAR(36) NOT NULL,
     state VARCHAR(16) NOT NULL,
     waitingSince BIGINT,
     coordinatorId CHAR(36),
     followUpOn CHAR(10),
     place BIGINT NOT NULL,
     ${OF_THREAD},
     ${OF_UNIVERSITY},
     FOREIGN KEY (coordinatorId) REFERENCES users (id)`,
  )
  await createIndex('supportThreads', ['universityId', 'place'])
  await createIndex('supportThreads', ['universityId', 'state', 'place'])
  await createIndex('supportThreads', ['universityId', 'followUpOn'])
  await createIndex('supportThreads', ['coordinatorId', 'place', 'learnerId', 'state'])
  await createTable(
    'supportTexts',
    `universityId CHAR(36) NOT NULL,
     sentAt BIGINT NOT NULL,
     learnerId CHAR(36) NOT NULL,
     seq INT NOT NULL,
     folded MEDIUMTEXT NOT NULL,
     PRIMARY KEY (universityId, sentAt, learnerId, seq),
     ${OF_THREAD}`,
  )
  await createIndex('supportTexts', ['learnerId', 'seq'])
  await createTable(
    'firstReplies',
    `learnerId CHAR(36) NOT NULL,
     seq INT NOT NULL,
     universityId CHAR(36) NOT NULL,
     sentAt BIGINT NOT NULL,
     waitedMs BIGINT NOT NULL,
     PRIMARY KEY (learnerId, seq),
     ${OF_THREAD}`,
  )
  await createIndex('firstReplies', ['universityId', 'sentAt'])
}

export async function up(): Promise<void> {
  await createInbox()
  await createTable(
    'supportNotes',
    `id CHAR(36) PRIMARY KEY,
     learnerId CHAR(36) NOT NULL,
     authorId CHAR(36) NOT NULL,
     clientId CHAR(36) NOT NULL,
     body TEXT NOT NULL,
     afterSeq INT NOT NULL,
     createdAt BIGINT NOT NULL,
     ${OF_THREAD},
     FOREIGN KEY (authorId) REFERENCES users (id)`,
  )
  await createIndex('supportNotes', ['learnerId', 'createdAt'])
  await createTable(
    'savedReplies',
    `id CHAR(36) PRIMARY KEY,
     universityId CHAR(36) NOT NULL,
     title VARCHAR(80) NOT NULL,
     body TEXT NOT NULL,
     foldedTitle VARCHAR(240) NOT NULL,
     foldedText MEDIUMTEXT NOT NULL,
     ${OF_UNIVERSITY}`,
  )
  await createIndex('savedReplies', ['universityId', 'foldedTitle'])
  for (const side of ['A', 'B'])
    await createIndex('tandems', [`university${side}Id`, 'status', 'createdAt', `learner${side}Id`, 'clearedUntil'])
  await createTable('dismissals', `learnerId CHAR(36) PRIMARY KEY, dismissedAt BIGINT NOT NULL, ${OF_THREAD}`)
  await createTable(
    'inPersonTandems',
    'tandemId CHAR(36) PRIMARY KEY, FOREIGN KEY (tandemId) REFERENCES tandems (id) ON DELETE CASCADE',
  )
}
