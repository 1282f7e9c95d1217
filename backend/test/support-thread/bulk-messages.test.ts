import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { FirstReplyRow } from '../../src/models/support'
import { refusalOf, useServer } from '../helpers/server'
import { dateIn, daysAgo, namesIn, setUpSupport, waitSince, writeIn } from './helpers'

const server = useServer()

const messageTo = (learners, body, rest = {}) => ({
  clientId: randomUUID(),
  body,
  recipients: learners.map(({ id }) => ({ learnerId: id })),
  ...rest,
})
const textsOf = async (learner) =>
  (await learner.api.listMessages({ conversationId: learner.id })).messages.map(({ body }) => body)

test('each learner gets the text of the preview, live and with a notification, and those with a gap get none', async () => {
  const { uniA, ana, ben, coordinatorA: carla } = await server.pair()
  const single = await server.learner(uniA)
  const anaLive = await ana.connect()
  const message = messageTo([ana, single, ana], 'Hi {{learner}}, how is {{ Partner }}? $1 PRAGMA foreign_keys;')
  const body = `Hi ${ana.displayName}, how is ${ben.displayName}? $1 PRAGMA foreign_keys;`
  const leftOut = [{ learnerId: single.id, reason: 'gaps', gaps: ['partner'] }]

  expect(await carla.api.previewBulkMessage(message)).toEqual({ texts: [{ learnerId: ana.id, body }], leftOut })
  expect(await textsOf(ana)).toEqual([])
  expect(await carla.api.sendBulkMessage(message)).toEqual({ sent: 1, leftOut })
  expect([await textsOf(ana), await textsOf(single)]).toEqual([[body], []])
  await expect.poll(() => anaLive.received('support:new')).toMatchObject([{ body, senderName: carla.displayName }])
  expect((await ana.api.listNotifications({})).items[0]).toMatchObject({ kind: 'support_reply', read: false })
  expect((await carla.api.listInbox({ search: 'pragma' })).items).toMatchObject([{ learner: { id: ana.id } }])
})

test('nobody gets it twice, when it is repeated at once, later, or after only some had it', async () => {
  const { learner, carla } = await setUpSupport(server)
  const learners = []
  for (let n = 0; n < 30; n++) learners.push(await learner(`Learner ${n}`))
  const message = messageTo(learners, 'Hi {{learner}}, day {{days_waiting}}')
  await carla.api.sendBulkMessage({ ...message, recipients: message.recipients.slice(0, 4) })
  // Would now be left out, but has it already.
  await carla.api.setLearnersLooking({ learnerIds: [learners[0].id], looking: false })

  const reversed = { ...message, recipients: [...message.recipients].reverse() }
  const results = await Promise.all([carla.api.sendBulkMessage(message), carla.api.sendBulkMessage(reversed)])
  expect([...results, await carla.api.sendBulkMessage(message)]).toEqual(Array(3).fill({ sent: 30, leftOut: [] }))
  expect(await Promise.all(learners.map(textsOf))).toEqual(learners.map((_, n) => [`Hi Learner ${n}, day 0`]))
})

test('it answers no question, and leaves marks, owners, follow-ups and resolved threads as they are', async () => {
  const { ana, learner, carla, aboutAna } = await setUpSupport(server)
  const [bo, cy] = [await learner('Bo'), await learner('Cy')]
  await (await ana.connect()).send('support:send', { clientId: randomUUID(), body: 'Please call me', urgent: true })
  await carla.api.setFollowUp({ ...aboutAna, date: dateIn(0) })
  await writeIn(bo, bo, 'Thanks!')
  await carla.api.resolveThread({ learnerId: bo.id })
  const [before] = (await carla.api.listInbox({})).items

  await carla.api.sendBulkMessage(messageTo([ana, bo, cy], 'We are closed on Friday.'))
  expect((await carla.api.listInbox({})).items).toEqual([{ ...before, lastSeq: 2 }])
  expect((await carla.api.getSupportFigures({})).counts).toEqual({
    waiting: 1,
    mine: 0,
    follow_up: 1,
    resolved: 1,
    all: 3,
  })
  expect(await FirstReplyRow.count({ where: aboutAna })).toBe(0)
  expect((await ana.api.listMessages({ conversationId: ana.id })).conversation.otherReadSeq).toBe(0)
})

test('the drafts still answer the waiting question afterwards', async () => {
  const { ana, carla, aboutAna } = await setUpSupport(server)
  await writeIn(ana, ana, 'Do I get ECTS credit for the tandem?')
  await carla.api.sendBulkMessage(messageTo([ana], 'We are closed on Friday.'))
  expect((await carla.api.getSupportThread(aboutAna)).drafts[0].kind).toBe('credit')
})

test('only a message that counts as contact takes learners off Needs attention', async () => {
  const { ana, carla } = await setUpSupport(server)
  await waitSince(ana, daysAgo(20))
  await carla.api.sendBulkMessage(messageTo([ana], 'Happy holidays!'))
  expect(namesIn(await carla.api.listNeedsAttention({}))).toEqual(['Ana'])
  await carla.api.sendBulkMessage(messageTo([ana], 'We are still looking.', { countsAsContact: true }))
  expect(namesIn(await carla.api.listNeedsAttention({}))).toEqual([])
})

test('placeholders are filled in the language of the text, for the language that is named', async () => {
  const { learner, carla } = await setUpSupport(server)
  const { id: learnerId } = await learner('Bo', { targetLanguages: ['fr', 'ja'] })
  const preview = (language, locale) =>
    carla.api.previewBulkMessage({ body: '{{language}}', locale, recipients: [{ learnerId, language }] })
  expect((await preview('ja', 'de')).texts).toEqual([{ learnerId, body: 'Japanisch' }])
  expect((await preview('fr', undefined)).texts).toEqual([{ learnerId, body: 'French' }])
  expect((await preview('it', 'en')).leftOut).toEqual([{ learnerId, reason: 'gaps', gaps: ['language'] }])
})

test('a text that grows too long, or a deleted account, leaves out that learner alone', async () => {
  const { ana, learner, carla } = await setUpSupport(server)
  const long = await learner('Maximiliane von Hohenstein')
  const gone = await learner('Gone', { status: 'rejected' })
  await carla.api.removeApplication({ learnerId: gone.id })
  expect(await carla.api.sendBulkMessage(messageTo([ana, long, gone], `{{learner}}${'😀'.repeat(1985)}`))).toEqual({
    sent: 1,
    leftOut: [
      { learnerId: long.id, reason: 'too_long', gaps: [] },
      { learnerId: gone.id, reason: 'deleted', gaps: [] },
    ],
  })
})

test('an unknown placeholder, too many learners or another university’s refuse the whole message', async () => {
  const { ana, carla } = await setUpSupport(server)
  const stranger = await server.learner(await server.university())
  const refusalTo = (learners, body) => refusalOf(carla.api.sendBulkMessage(messageTo(learners, body)))
  expect(await refusalTo([ana], 'Hi {{name}}')).toMatchObject({ code: 'invalid', field: 'body' })
  expect(await refusalTo(Array(501).fill(ana), 'Hi')).toMatchObject({ code: 'invalid', field: 'recipients' })
  expect(await refusalTo([ana, stranger], 'Hi')).toMatchObject({ code: 'not_found' })
  expect(await textsOf(ana)).toEqual([])
})
