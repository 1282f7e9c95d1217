import { createTable } from './schema'

export async function up(): Promise<void> {
  // Removing the language, or the account with it, removes the attempt.
  await createTable(
    'placementAttempts',
    `userId CHAR(36) NOT NULL,
     language CHAR(2) NOT NULL,
     id CHAR(36) NOT NULL,
     items TEXT NOT NULL,
     choices TEXT NOT NULL,
     earlierPrompts TEXT NOT NULL,
     PRIMARY KEY (userId, language),
     FOREIGN KEY (userId, language) REFERENCES seats (userId, language) ON DELETE CASCADE`,
    { longRows: true },
  )
}
