import { createIndex, createTable } from './schema'

export async function up(): Promise<void> {
  await createTable(
    'tandems',
    `id CHAR(36) PRIMARY KEY,
     learnerAId CHAR(36) NOT NULL,
     learnerBId CHAR(36) NOT NULL,
     universityAId CHAR(36) NOT NULL,
     universityBId CHAR(36) NOT NULL,
     languageA CHAR(2) NOT NULL,
     languageB CHAR(2) NOT NULL,
     mode VARCHAR(16) NOT NULL,
     score DOUBLE NOT NULL,
     status VARCHAR(16) NOT NULL,
     createdAt BIGINT NOT NULL,
     endedAt BIGINT,
     endReason VARCHAR(32),
     endedById CHAR(36),
     endNote TEXT,
     clearedUntil BIGINT NOT NULL DEFAULT 0,
     FOREIGN KEY (learnerAId) REFERENCES users (id),
     FOREIGN KEY (learnerBId) REFERENCES users (id),
     FOREIGN KEY (universityAId) REFERENCES universities (id),
     FOREIGN KEY (universityBId) REFERENCES universities (id),
     FOREIGN KEY (endedById) REFERENCES users (id)`,
  )
  await createIndex('tandems', ['learnerAId'])
  await createIndex('tandems', ['learnerBId'])
  await createIndex('tandems', ['universityAId', 'status', 'createdAt'])
  await createIndex('tandems', ['universityBId', 'status', 'createdAt'])
  await createTable(
    'seats',
    `userId CHAR(36) NOT NULL,
     language CHAR(2) NOT NULL,
     universityId CHAR(36) NOT NULL,
     position INT NOT NULL,
     level CHAR(2) NOT NULL,
     levelSource VARCHAR(16),
     testScore INT,
     testedAt BIGINT,
     looking BOOLEAN NOT NULL,
     askToLookAgain BOOLEAN NOT NULL,
     tandemId CHAR(36),
     waitingSince BIGINT,
     PRIMARY KEY (userId, language),
     FOREIGN KEY (userId) REFERENCES users (id) ON DELETE CASCADE,
     FOREIGN KEY (universityId) REFERENCES universities (id),
     FOREIGN KEY (tandemId) REFERENCES tandems (id)`,
  )
  await createIndex('seats', ['universityId', 'waitingSince'])
  await createIndex('seats', ['tandemId'])
  await createTable(
    'blocks',
    `blockerId CHAR(36) NOT NULL,
     blockedId CHAR(36) NOT NULL,
     PRIMARY KEY (blockerId, blockedId),
     FOREIGN KEY (blockerId) REFERENCES users (id) ON DELETE CASCADE,
     FOREIGN KEY (blockedId) REFERENCES users (id) ON DELETE CASCADE`,
  )
  await createIndex('blocks', ['blockedId'])
}
