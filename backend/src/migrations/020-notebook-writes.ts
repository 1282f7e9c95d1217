import { sequelize } from '../lib/database/connection'
import { createTable } from './schema'

export async function up(): Promise<void> {
  await createTable(
    'notebookWrites',
    `userId CHAR(36) NOT NULL,
     revision BIGINT NOT NULL,
     id CHAR(36) NOT NULL,
     PRIMARY KEY (userId, revision),
     FOREIGN KEY (userId) REFERENCES users (id)`,
  )
  // One write stands for all the earlier ones. Its id is not random, so that migrating a backup again gives the same.
  await sequelize.query(
    `REPLACE INTO notebookWrites (userId, revision, id)
     SELECT userId, MAX(revision), userId FROM notebookItems GROUP BY userId`,
  )
}
