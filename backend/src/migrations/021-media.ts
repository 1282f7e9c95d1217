import { addColumn, createIndex, createTable } from './schema'

export async function up(): Promise<void> {
  await createTable(
    'media',
    `id CHAR(36) NOT NULL PRIMARY KEY,
     senderId CHAR(36) NOT NULL,
     tandemId CHAR(36) NOT NULL,
     description TEXT NOT NULL,
     size INTEGER NOT NULL,
     state VARCHAR(16) NOT NULL,
     createdAt BIGINT NOT NULL,
     FOREIGN KEY (senderId) REFERENCES users (id)`,
  )
  await createIndex('media', ['senderId', 'createdAt'])
  await createIndex('media', ['state', 'createdAt'])
  await createTable(
    'mediaChunks',
    `mediaId CHAR(36) NOT NULL,
     position INTEGER NOT NULL,
     bytes MEDIUMBLOB NOT NULL,
     PRIMARY KEY (mediaId, position),
     FOREIGN KEY (mediaId) REFERENCES media (id) ON DELETE CASCADE`,
    { longRows: true },
  )
  await createTable(
    'reportMedia',
    `mediaId CHAR(36) NOT NULL,
     reportId CHAR(36) NOT NULL,
     PRIMARY KEY (mediaId, reportId),
     FOREIGN KEY (mediaId) REFERENCES media (id),
     FOREIGN KEY (reportId) REFERENCES reports (id) ON DELETE CASCADE`,
  )
  await addColumn('reportMessages', 'media', 'TEXT')
}
