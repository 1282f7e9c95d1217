import { createIndex, createTable } from './schema'

export async function up(): Promise<void> {
  await createTable(
    'notebookItems',
    `userId CHAR(36) NOT NULL,
     id CHAR(36) NOT NULL,
     kind VARCHAR(16) NOT NULL,
     listId CHAR(36),
     revision BIGINT NOT NULL,
     content MEDIUMTEXT NOT NULL,
     PRIMARY KEY (userId, id),
     FOREIGN KEY (userId) REFERENCES users (id)`,
    { longRows: true },
  )
  await createIndex('notebookItems', ['userId', 'revision'], { unique: true })
  await createIndex('notebookItems', ['userId', 'kind', 'listId'])
  await createTable(
    'notebookReceipts',
    `userId CHAR(36) NOT NULL,
     changeId CHAR(36) NOT NULL,
     createdAt BIGINT NOT NULL,
     PRIMARY KEY (userId, changeId),
     FOREIGN KEY (userId) REFERENCES users (id)`,
  )
  await createIndex('notebookReceipts', ['createdAt'])
}
