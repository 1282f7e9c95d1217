import { createTable } from './schema'

// It starts empty. A job fills it for long chats, and a search folds whatever is missing.
export async function up(): Promise<void> {
  await createTable(
    'foldedMessages',
    `conversationId CHAR(36) NOT NULL,
     seq INT NOT NULL,
     folded MEDIUMTEXT NOT NULL,
     PRIMARY KEY (conversationId, seq),
     FOREIGN KEY (conversationId) REFERENCES conversations (id) ON DELETE CASCADE`,
  )
}
