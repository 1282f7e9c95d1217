import { createIndex, createTable } from './schema'

export async function up(): Promise<void> {
  await createTable(
    'calls',
    `id CHAR(36) PRIMARY KEY,
     tandemId CHAR(36) NOT NULL,
     callerId CHAR(36) NOT NULL,
     calleeId CHAR(36) NOT NULL,
     status VARCHAR(16) NOT NULL,
     startedAt BIGINT NOT NULL,
     answeredAt BIGINT,
     durationSec INT NOT NULL,
     endReason VARCHAR(16),
     carriedMedia BOOLEAN NOT NULL,
     FOREIGN KEY (tandemId) REFERENCES tandems (id),
     FOREIGN KEY (callerId) REFERENCES users (id),
     FOREIGN KEY (calleeId) REFERENCES users (id)`,
  )
  await createIndex('calls', ['callerId', 'startedAt'])
  await createIndex('calls', ['calleeId', 'startedAt'])
  await createIndex('calls', ['tandemId', 'carriedMedia', 'startedAt'])
  await createTable(
    'callParties',
    `userId CHAR(36) PRIMARY KEY,
     callId CHAR(36) NOT NULL,
     deviceId CHAR(36),
     socketId VARCHAR(64),
     transport VARCHAR(16),
     deadline BIGINT NOT NULL,
     FOREIGN KEY (userId) REFERENCES users (id),
     FOREIGN KEY (callId) REFERENCES calls (id) ON DELETE CASCADE`,
  )
  await createIndex('callParties', ['callId'])
  await createIndex('callParties', ['deadline'])
}
