import { createIndex, createTable } from './schema'

export async function up(): Promise<void> {
  await createTable(
    'events',
    `id CHAR(36) NOT NULL PRIMARY KEY,
     universityId CHAR(36) NOT NULL,
     title TEXT NOT NULL,
     description TEXT NOT NULL,
     startsAt BIGINT NOT NULL,
     online BOOLEAN NOT NULL,
     location TEXT,
     capacity INT NOT NULL,
     status VARCHAR(16) NOT NULL,
     FOREIGN KEY (universityId) REFERENCES universities (id)`,
    { longRows: true },
  )
  // The columns after the id let a learner's list pass over other universities' events without reading them.
  await createIndex('events', ['startsAt', 'id', 'status', 'online', 'universityId'])
  await createIndex('events', ['universityId', 'startsAt', 'id'])
  await createTable(
    'registrations',
    `eventId CHAR(36) NOT NULL,
     userId CHAR(36) NOT NULL,
     createdAt BIGINT NOT NULL,
     PRIMARY KEY (eventId, userId),
     FOREIGN KEY (eventId) REFERENCES events (id) ON DELETE CASCADE,
     FOREIGN KEY (userId) REFERENCES users (id) ON DELETE CASCADE`,
  )
  await createIndex('registrations', ['userId'])
  await createIndex('registrations', ['eventId', 'createdAt'])
}
