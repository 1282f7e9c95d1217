import { createIndex, createTable } from './schema'

export async function up(): Promise<void> {
  await createTable(
    'conversations',
    `id CHAR(36) PRIMARY KEY,
     kind VARCHAR(16) NOT NULL,
     learnerAId CHAR(36) NOT NULL,
     learnerBId CHAR(36),
     universityId CHAR(36),
     readOnly BOOLEAN NOT NULL,
     lastSeq INT NOT NULL,
     lastActivityAt BIGINT NOT NULL,
     lastSentAtA BIGINT,
     lastSentAtB BIGINT,
     readSeqA INT NOT NULL,
     readSeqB INT NOT NULL,
     unreadA INT NOT NULL,
     unreadB INT NOT NULL,
     FOREIGN KEY (learnerAId) REFERENCES users (id),
     FOREIGN KEY (learnerBId) REFERENCES users (id),
     FOREIGN KEY (universityId) REFERENCES universities (id)`,
  )
  await createIndex('conversations', ['learnerAId'])
  await createIndex('conversations', ['learnerBId'])
  await createTable(
    'messages',
    `conversationId CHAR(36) NOT NULL,
     seq INT NOT NULL,
     id CHAR(36) NOT NULL,
     side CHAR(1) NOT NULL,
     senderId CHAR(36) NOT NULL,
     clientId CHAR(36) NOT NULL,
     sentAt BIGINT NOT NULL,
     body TEXT NOT NULL,
     extras TEXT,
     PRIMARY KEY (conversationId, seq),
     FOREIGN KEY (conversationId) REFERENCES conversations (id) ON DELETE CASCADE,
     FOREIGN KEY (senderId) REFERENCES users (id)`,
  )
  await createIndex('messages', ['senderId', 'clientId'], { unique: true })
}
