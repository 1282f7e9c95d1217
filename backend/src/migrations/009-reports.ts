import { createIndex, createTable } from './schema'

export async function up(): Promise<void> {
  await createTable(
    'reports',
    `id CHAR(36) PRIMARY KEY,
     tandemId CHAR(36) NOT NULL,
     reporterId CHAR(36) NOT NULL,
     reportedId CHAR(36) NOT NULL,
     reportedName TEXT NOT NULL,
     reportedEmail VARCHAR(254),
     reason VARCHAR(32) NOT NULL,
     description TEXT NOT NULL,
     messageSeqs TEXT NOT NULL,
     createdAt BIGINT NOT NULL,
     FOREIGN KEY (tandemId) REFERENCES tandems (id),
     FOREIGN KEY (reporterId) REFERENCES users (id),
     FOREIGN KEY (reportedId) REFERENCES users (id)`,
  )
  await createIndex('reports', ['reporterId', 'createdAt'])
  await createIndex('reports', ['reportedEmail'])
  await createTable(
    'reportMessages',
    `reportId CHAR(36) NOT NULL,
     seq INT NOT NULL,
     id CHAR(36) NOT NULL,
     author VARCHAR(16) NOT NULL,
     body TEXT NOT NULL,
     correctionNote TEXT,
     sentAt BIGINT NOT NULL,
     PRIMARY KEY (reportId, seq),
     FOREIGN KEY (reportId) REFERENCES reports (id) ON DELETE CASCADE`,
  )
  await createTable(
    'reportShares',
    `reportId CHAR(36) NOT NULL,
     universityId CHAR(36) NOT NULL,
     isReviewed BOOLEAN NOT NULL,
     isResolved BOOLEAN NOT NULL,
     createdAt BIGINT NOT NULL,
     PRIMARY KEY (reportId, universityId),
     FOREIGN KEY (reportId) REFERENCES reports (id) ON DELETE CASCADE,
     FOREIGN KEY (universityId) REFERENCES universities (id)`,
  )
  await createIndex('reportShares', ['universityId', 'isResolved', 'createdAt'])
  await createTable(
    'reportSteps',
    `reportId CHAR(36) NOT NULL,
     seq INT NOT NULL,
     coordinatorId CHAR(36) NOT NULL,
     universityId CHAR(36) NOT NULL,
     action VARCHAR(32) NOT NULL,
     text TEXT NOT NULL,
     createdAt BIGINT NOT NULL,
     PRIMARY KEY (reportId, seq),
     FOREIGN KEY (reportId) REFERENCES reports (id) ON DELETE CASCADE,
     FOREIGN KEY (coordinatorId) REFERENCES users (id),
     FOREIGN KEY (universityId) REFERENCES universities (id)`,
  )
}
