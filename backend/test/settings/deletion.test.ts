import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { sequelize } from '../../src/lib/database/connection'
import { select } from '../../src/lib/database/sql'
import { eventFields } from '../support/events'
import { PASSWORD } from '../support/people'
import { refusalOf, useServer } from '../support/server'
import { publishSheet } from '../support/sheets'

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

const created = (item) => ({
  id: randomUUID(),
  action: 'create' as const,
  item: { id: randomUUID(), createdAt: new Date().toISOString(), ...item },
})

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
  await coordinator.api.issueResetCode({ learnerId: leaver.id })
  const list = created({ kind: 'list', name: PRIVATE, language: 'fr' })
  const changes = [
    list,
    created({ kind: 'word', listId: list.item.id, term: PRIVATE, translation: '', example: '', mastered: false }),
    created({ kind: 'journal', date: '2027-03-01', body: PRIVATE, skills: [], mood: 3, callSessionId: null }),
  ]
  expect(await leaver.api.changeNotebook({ changes })).toEqual({ refused: [] })
  await publishSheet(leaver, coordinator, { title: `By ${NAME}`, body: PRIVATE })
  await leaver.api.registerForEvent({ eventId: (await coordinator.api.createEvent(eventFields())).id })
  await leaver.api.chooseNotifications({ subject: 'events', wanted: false })
  await leaver.api.fileReport({ tandemId, reason: 'no_show', description: 'Never came.' })
  const report = await partner.api.fileReport({ tandemId, reason: 'harassment', description: 'Rude', messageSeqs: [1] })
  await leaver.api.leaveTandem({ tandemId, note: PRIVATE })
  return { leaver, partner, coordinator, tandem, report }
}

test("a deleted account's name and address are only in reports and other people's text", async () => {
  const { leaver, partner, coordinator, tandem, report } = await busyLearner()
  expect(await placesOf(PRIVATE)).toContain('profiles.bio')

  await leaver.api.deleteAccount({ password: PASSWORD })

  expect(await placesOf(PRIVATE)).toEqual([])
  expect(await placesOf(leaver.email)).toEqual(['reports.reportedEmail'])
  expect(await placesOf('Zebulon')).toEqual(['messages.body', 'reports.reportedName'])
  expect(await select(`SELECT senderId FROM messages WHERE body LIKE '%Zebulon%'`)).toEqual([{ senderId: partner.id }])

  const { messages } = await coordinator.api.getReport({ reportId: report.id })
  expect(messages).toMatchObject([{ body: 'Where do you live?' }])
  expect((await partner.api.getMyTandem({ tandemId: tandem.id })).partner.displayName).toBe('Deleted user')
  expect(await refusalOf(leaver.api.getMe())).toMatchObject({ code: 'unauthenticated' })
})
