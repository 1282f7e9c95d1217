import { createIndex, createTable } from './schema'

export async function up(): Promise<void> {
  await createTable(
    'sheets',
    `id CHAR(36) NOT NULL PRIMARY KEY,
     authorId CHAR(36) NOT NULL,
     universityId CHAR(36) NOT NULL,
     status VARCHAR(16) NOT NULL,
     language CHAR(2) NOT NULL,
     level CHAR(2) NOT NULL,
     skillBits INT NOT NULL,
     submittedAt BIGINT NOT NULL,
     revision CHAR(36) NOT NULL,
     title VARCHAR(80) NOT NULL,
     foldedTitle VARCHAR(240) NOT NULL,
     reason TEXT,
     body TEXT NOT NULL,
     FOREIGN KEY (authorId) REFERENCES users (id),
     FOREIGN KEY (universityId) REFERENCES universities (id)`,
    { longRows: true },
  )
  await createIndex('sheets', ['authorId', 'submittedAt'])
  await createIndex('sheets', ['universityId', 'status', 'submittedAt', 'id'])
  // The columns after the id serve filters and suggestions without reading the long rows.
  await createIndex('sheets', ['status', 'submittedAt', 'id', 'skillBits'])
  await createIndex('sheets', ['status', 'level', 'submittedAt', 'id', 'skillBits', 'authorId', 'title'])
  await createIndex('sheets', ['status', 'language', 'submittedAt', 'id', 'skillBits', 'foldedTitle'])
  await createIndex('sheets', ['status', 'language', 'level', 'submittedAt', 'id', 'skillBits'])
}
