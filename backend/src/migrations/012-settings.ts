import { createTable } from './schema'

export async function up(): Promise<void> {
  await createTable(
    'mutedSubjects',
    `userId CHAR(36) NOT NULL,
     subject VARCHAR(16) NOT NULL,
     PRIMARY KEY (userId, subject),
     FOREIGN KEY (userId) REFERENCES users (id) ON DELETE CASCADE`,
  )
}
