import { addColumn, createTable } from './schema'

export async function up(): Promise<void> {
  await createTable(
    'universityFacts',
    `universityId CHAR(36) NOT NULL,
     fact VARCHAR(32) NOT NULL,
     versions TEXT NOT NULL,
     PRIMARY KEY (universityId, fact),
     FOREIGN KEY (universityId) REFERENCES universities (id)`,
  )
  await addColumn('savedReplies', 'locale', "VARCHAR(16) NOT NULL DEFAULT 'en'")
}
