import { createIndex } from './schema'

export async function up(): Promise<void> {
  await createIndex('seats', ['universityId', 'language', 'waitingSince'])
}
