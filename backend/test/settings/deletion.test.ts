import { expect, test } from 'vitest'
import { sequelize } from '../../src/lib/database/connection'
import { select } from '../../src/lib/database/sql'
import { PASSWORD } from '../helpers/people'
import { refusalOf, useServer } from '../helpers/server'
import { busyLearner, PRIVATE } from './busy-learner'

const server = useServer()

/** Every column of the whole database that holds this text. */
async function placesOf(text) {
  const places = new Set()
  for (const table of await sequelize.getQueryInterface().showAllTables()) {
    const name = typeof table === 'string' ? table : table['tableName']
    for (const row of await select(`SELECT * FROM ${name}`)) {
      for (const [column, value] of Object.entries(row))
        if (String(value).toLowerCase().includes(text.toLowerCase())) places.add(`${name}.${column}`)
    }
  }
  return [...places].sort()
}

test("a deleted account's name and address are only in reports and other people's text", async () => {
  const { leaver, partner, coordinator, tandem, report } = await busyLearner(server)
  expect(await placesOf(PRIVATE)).toContain('profiles.bio')

  await leaver.api.deleteAccount({ password: PASSWORD })

  expect(await placesOf(PRIVATE)).toEqual([])
  expect(await placesOf(leaver.email)).toEqual(['reports.reportedEmail'])
  expect(await placesOf('Zebulon')).toEqual(['messages.body', 'reports.foldedText', 'reports.reportedName'])
  expect(await select(`SELECT senderId FROM messages WHERE body LIKE '%Zebulon%'`)).toEqual([{ senderId: partner.id }])

  const { messages } = await coordinator.api.getReport({ reportId: report.id })
  expect(messages).toMatchObject([{ body: 'Where do you live?' }])
  expect((await partner.api.getMyTandem({ tandemId: tandem.id })).partner.displayName).toBe('Deleted user')
  expect(await refusalOf(leaver.api.getMe())).toMatchObject({ code: 'unauthenticated' })
})

test("of a deleted account only what it shares with a partner is left, under a name that is nobody's", async () => {
  const { leaver, partner } = await busyLearner(server)
  expect(await placesOf(leaver.id)).toContain('placementAttempts.userId')

  await leaver.api.deleteAccount({ password: PASSWORD })

  expect(await placesOf(leaver.id)).toEqual([
    'blocks.blockerId',
    'calls.callerId',
    'conversations.learnerAId',
    'messages.senderId',
    'networkChanges.learnerIds',
    'reports.reportedId',
    'reports.reporterId',
    'tandems.endedById',
    'tandems.learnerAId',
    'users.id',
  ])
  expect((await partner.api.listMyCalls({})).items).toMatchObject([{ partnerName: 'Deleted user' }])
})
