import { addColumn, createIndex, createTable } from './schema'

export async function up(): Promise<void> {
  await createTable(
    'meetings',
    `id CHAR(36) PRIMARY KEY,
     tandemId CHAR(36) NOT NULL,
     status VARCHAR(16) NOT NULL,
     startsAt BIGINT NOT NULL,
     minutes INT NOT NULL,
     place TEXT,
     proposerId CHAR(36) NOT NULL,
     revision INT NOT NULL,
     planRevision INT NOT NULL,
     noticeDueAt BIGINT,
     minutesSaidByA INT,
     minutesSaidByB INT,
     FOREIGN KEY (tandemId) REFERENCES tandems (id),
     FOREIGN KEY (proposerId) REFERENCES users (id)`,
  )
  await createIndex('meetings', ['tandemId', 'startsAt'])
  await createIndex('meetings', ['noticeDueAt'])
  await addColumn('reportMessages', 'card', 'TEXT')
}
