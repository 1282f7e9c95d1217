import { addColumn } from './schema'

export async function up(): Promise<void> {
  await addColumn('users', 'locale', 'VARCHAR(16)')
  await addColumn('users', 'preferredName', 'VARCHAR(120)')
}
