import { createIndex, createTable } from './schema'

export async function up(): Promise<void> {
  await createTable(
    'universities',
    `id CHAR(36) PRIMARY KEY,
     name VARCHAR(120) NOT NULL,
     foldedName VARCHAR(240) NOT NULL UNIQUE,
     country VARCHAR(60) NOT NULL,
     emailDomains TEXT NOT NULL,
     timeZone VARCHAR(64) NOT NULL,
     contactEmail VARCHAR(254) NOT NULL,
     isPartner BOOLEAN NOT NULL`,
  )
  await createTable(
    'users',
    `id CHAR(36) PRIMARY KEY,
     role VARCHAR(16) NOT NULL,
     universityId CHAR(36) NOT NULL,
     displayName VARCHAR(60) NOT NULL,
     foldedName VARCHAR(240) NOT NULL,
     email VARCHAR(254) UNIQUE,
     passwordHash VARCHAR(200),
     status VARCHAR(16) NOT NULL,
     statusReason TEXT,
     createdAt BIGINT NOT NULL,
     FOREIGN KEY (universityId) REFERENCES universities (id)`,
  )
  await createIndex('users', ['universityId', 'role', 'foldedName'])
  await createIndex('users', ['universityId', 'role', 'status', 'foldedName'])
  await createTable(
    'sessions',
    `id CHAR(64) PRIMARY KEY,
     userId CHAR(36) NOT NULL,
     expiresAt BIGINT NOT NULL,
     FOREIGN KEY (userId) REFERENCES users (id) ON DELETE CASCADE`,
  )
  await createIndex('sessions', ['userId'])
  await createIndex('sessions', ['expiresAt'])
  await createTable(
    'resetCodes',
    `userId CHAR(36) PRIMARY KEY,
     codeHash VARCHAR(200) NOT NULL,
     expiresAt BIGINT NOT NULL,
     FOREIGN KEY (userId) REFERENCES users (id) ON DELETE CASCADE`,
  )
  await createTable(
    'profiles',
    `userId CHAR(36) PRIMARY KEY,
     nativeLanguages TEXT NOT NULL,
     goals TEXT NOT NULL,
     interests TEXT NOT NULL,
     availability TEXT NOT NULL,
     mode VARCHAR(16) NOT NULL,
     bio TEXT NOT NULL,
     FOREIGN KEY (userId) REFERENCES users (id) ON DELETE CASCADE`,
  )
  await createTable(
    'notifications',
    `id CHAR(36) PRIMARY KEY,
     userId CHAR(36) NOT NULL,
     kind VARCHAR(32) NOT NULL,
     payload TEXT NOT NULL,
     conversationId CHAR(36),
     isRead BOOLEAN NOT NULL,
     createdAt BIGINT NOT NULL,
     FOREIGN KEY (userId) REFERENCES users (id) ON DELETE CASCADE`,
  )
  await createIndex('notifications', ['userId', 'createdAt'])
  await createIndex('notifications', ['userId', 'conversationId'], { unique: true })
}
