import { randomUUID } from 'node:crypto'

export const sheetFields = (fields = {}) => ({
  title: 'At the market',
  language: 'fr',
  level: 'B1',
  skills: ['speaking'],
  body: 'Sell each other **three** things.',
  ...fields,
})

export const writeSheet = (author, fields = {}) =>
  author.api.saveSheet({ sheetId: randomUUID(), ...sheetFields(fields) })

export const judge = (coordinator, { id, revision }, verdict = 'approve', reason = '') =>
  coordinator.api.decideOnSheet({ sheetId: id, revision, verdict, reason })

export async function publishSheet(author, coordinator, fields = {}) {
  const sheet = await writeSheet(author, fields)
  await judge(coordinator, sheet)
  return sheet
}
