import { createIndex, createTable } from './schema'

export async function up(): Promise<void> {
  await createTable(
    'writeReceipts',
    `id CHAR(64) NOT NULL PRIMARY KEY,
     sealedReply MEDIUMTEXT,
     createdAt BIGINT NOT NULL`,
    { longRows: true },
  )
  await createIndex('writeReceipts', ['createdAt'])
  await createTable(
    'writeReceiptMentions',
    `receiptId CHAR(64) NOT NULL,
     mentionedId CHAR(36) NOT NULL,
     PRIMARY KEY (receiptId, mentionedId),
     FOREIGN KEY (receiptId) REFERENCES writeReceipts (id) ON DELETE CASCADE`,
  )
  await createIndex('writeReceiptMentions', ['mentionedId'])
}
