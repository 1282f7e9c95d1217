import { expect, test } from 'vitest'
import { sequelize } from '../../src/lib/database/connection'
import { select } from '../../src/lib/database/sql'
import { resetCodeFor } from '../../src/services/accounts/reset-codes'
import { creation, entryFields, listFields, wordFields } from '../notebook/items'
import { connectedCall } from '../helpers/calls'
import { eventFields } from '../helpers/events'
import { PASSWORD } from '../helpers/people'
import { refusalOf, useServer } from '../helpers/server'
import { publishSheet } from '../helpers/sheets'

const server = useServer()
const NAME = 'Zebulon Quixote'
const PRIVATE = 'privatemarker'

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

/** A learner who has used every feature, and has both filed a report and been reported. */
async function busyLearner() {
  const [here, abroad] = [await server.university(), await server.university()]
  const leaver = await server.learner(here, { displayName: NAME, bio: PRIVATE })
  const partner = await server.learner(abroad, { nativeLanguages: ['fr'], targetLanguages: ['en'] })
  const coordinator = await server.coordinator(here)
  const tandem = await server.tandem(leaver, partner)
  const [own, partners, desk] = await Promise.all([leaver, partner, coordinator].map((person) => person.connect()))
  const tandemId = tandem.id

  await own.say(tandem, 'Where do you live?')
  await partners.say(tandem, `Please stop, ${NAME}`)
  await own.sayInSupport(`I am ${NAME}, ${leaver.email}, ${PRIVATE}`)
  await desk.sayInSupport(`Dear ${NAME}`, leaver)
  await coordinator.api.addSupportNote({ learnerId: leaver.id, body: `${NAME} is ${PRIVATE}` })
  await resetCodeFor(leaver.email)
  const { id: attemptId } = await leaver.api.startPlacement({ language: 'fr' })
  await leaver.api.answerPlacement({ language: 'fr', attemptId, number: 1, choice: 0 })
  const { call } = await connectedCall({ ana: leaver, ben: partner, tandem })
  const list = creation(listFields(PRIVATE))
  const changes = [
    list,
    creation(wordFields(list.item.id, PRIVATE)),
    creation({ ...entryFields(PRIVATE), callSessionId: call.id }),
  ]
  expect(await leaver.api.changeNotebook({ changes })).toEqual({ refused: [] })
  await publishSheet(leaver, coordinator, { title: `By ${NAME}`, body: PRIVATE })
  await leaver.api.registerForEvent({ eventId: (await coordinator.api.createEvent(eventFields())).id })
  await leaver.api.chooseNotifications({ subject: 'events', wanted: false })
  await leaver.api.fileReport({ tandemId, reason: 'no_show', description: 'Never came.' })
  const report = await partner.api.fileReport({ tandemId, reason: 'harassment', description: 'Rude', messageSeqs: [1] })
  await leaver.api.leaveTandem({ tandemId, note: PRIVATE })
  await leaver.api.blockPartner({ tandemId })
  return { leaver, partner, coordinator, tandem, report }
}

test("a deleted account's name and address are only in reports and other people's text", async () => {
  const { leaver, partner, coordinator, tandem, report } = await busyLearner()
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
  const { leaver, partner } = await busyLearner()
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
