import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { select } from '../../src/lib/database/sql'
import { deleteAccount } from '../../src/services/use-cases/delete-account'
import { everythingReadBy } from '../helpers/reads'
import { refusalOf, useServer } from '../helpers/server'
import { chatIn, dateIn, daysAgo, namesIn, setUpSupport, writeIn } from './helpers'

const server = useServer()
const MARKER = 'xylophone'

const endingOf = async ({ api }, { id }) =>
  (await api.getSupportThread({ learnerId: id })).context.earlierTandems[0].ending

test('a word in a private note is in no response, frame or notification that the learner gets', async () => {
  const { ana, carla, dan, aboutAna } = await setUpSupport(server)
  const [anaLive, danLive] = [await ana.connect(), await dan.connect()]
  await anaLive.sayInSupport('Hello')
  await carla.api.addSupportNote({ ...aboutAna, body: `Plays the ${MARKER}` })
  await carla.api.handOverThread({ ...aboutAna, coordinatorId: dan.id })
  await dan.api.setFollowUp({ ...aboutAna, date: dateIn(3) })
  await dan.api.resolveThread(aboutAna)
  await dan.api.listInbox({ search: MARKER })
  await danLive.sayInSupport('The last frame', ana)
  await expect.poll(() => anaLive.received('support:new')).toHaveLength(1)

  const seen = (await everythingReadBy(ana)) + JSON.stringify(anaLive.frames)
  expect(seen).toContain('The last frame')
  expect(seen).toContain('support_reply')
  expect(seen).not.toContain(MARKER)
  expect(await refusalOf(ana.api.listSupportNotes(aboutAna))).toMatchObject({ code: 'forbidden' })
  expect((await dan.api.listSupportNotes(aboutAna)).items).toMatchObject([
    { body: `Plays the ${MARKER}`, afterSeq: 1, author: { displayName: 'Carla' } },
  ])
})

test('a note answers nobody, is stored once when resent, and is deleted by its author only', async () => {
  const { ana, carla, dan, aboutAna } = await setUpSupport(server)
  await writeIn(ana, ana, 'Hello')
  const note = { ...aboutAna, body: 'Call her', clientId: randomUUID() }
  const { id: noteId } = await carla.api.addSupportNote(note)
  await carla.api.addSupportNote(note)
  expect((await carla.api.listSupportNotes(aboutAna)).items).toHaveLength(1)
  expect((await carla.api.listInbox({})).items).toMatchObject([{ state: 'waiting', coordinator: null, lastSeq: 1 }])

  expect(await refusalOf(dan.api.deleteSupportNote({ ...aboutAna, noteId }))).toMatchObject({ code: 'not_found' })
  await carla.api.deleteSupportNote({ ...aboutAna, noteId })
  expect((await carla.api.listSupportNotes(aboutAna)).items).toEqual([])
})

test("the context counts 14 days of messages each way, without their text or the partner's address", async () => {
  const { ana, ben, uniB, coordinatorA, coordinatorB, tandem } = await server.pair()
  for (const days of [20, 14.01, 13.99, 2]) await chatIn(tandem, ana, MARKER, daysAgo(days))
  const last = await chatIn(tandem, ben, MARKER, daysAgo(1))

  const detail = await coordinatorA.api.getSupportThread({ learnerId: ana.id })
  expect(detail.context.tandems).toMatchObject([
    {
      partner: { displayName: 'Ben', universityName: uniB.name },
      sent: 2,
      received: 1,
      lastActivityAt: last.sentAt,
      sharedHours: 20,
      sharedInterests: ['music', 'travel'],
    },
  ])
  for (const secret of [MARKER, ben.email]) expect(JSON.stringify(detail)).not.toContain(secret)
  const { context } = await coordinatorB.api.getSupportThread({ learnerId: ben.id })
  expect(context.tandems).toMatchObject([{ sent: 1, received: 2, learning: 'en' }])
})

test("why a tandem ended reaches no learner and no draft, and its note stays at the writer's university", async () => {
  const { ana, ben, coordinatorA, coordinatorB, tandem } = await server.pair()
  await ben.api.leaveTandem({ tandemId: tandem.id, note: MARKER })

  expect(await endingOf(coordinatorB, ben)).toEqual({ reason: 'learner', by: 'learner', note: MARKER })
  expect(await endingOf(coordinatorA, ana)).toEqual({ reason: 'learner', by: 'partner', note: null })
  const { drafts } = await coordinatorB.api.getSupportThread({ learnerId: ben.id })
  expect(drafts[0].kind).toBe('tandem_ended')
  expect(JSON.stringify(drafts)).not.toContain(MARKER)
  for (const learner of [ana, ben]) {
    expect((await learner.api.getMySupport({})).context.earlierTandems).toHaveLength(1)
    // Its writer gets the note back once, in the download of his own data.
    const found = (await everythingReadBy(learner)).match(new RegExp(`(yourEndNote\\W+)?${MARKER}|"ending"`, 'g'))
    expect(found).toEqual(learner === ben ? [expect.stringMatching(/^yourEndNote/)] : null)
  }
})

test("a university is not told that another suspended its learner's partner", async () => {
  const { ana, ben, coordinatorA, coordinatorB } = await server.pair()
  await coordinatorB.api.decideOnLearners({ learnerIds: [ben.id], decision: 'suspend', reason: 'Conduct' })
  expect(await endingOf(coordinatorA, ana)).toEqual({ reason: 'other_university', by: 'other_university', note: null })
  expect(await endingOf(coordinatorB, ben)).toMatchObject({ reason: 'suspension', by: 'own_university' })
})

test('deleting an account removes its thread, notes and searchable copies', async () => {
  const { ana, carla, aboutAna } = await setUpSupport(server)
  await writeIn(ana, ana, MARKER)
  await writeIn(ana, carla, 'Hello')
  await carla.api.addSupportNote({ ...aboutAna, body: MARKER })
  await carla.api.dismissAttention(aboutAna)
  const rowsLeft = () =>
    Promise.all(
      ['supportThreads', 'supportTexts', 'supportNotes', 'firstReplies', 'dismissals'].map(
        async (table) => (await select(`SELECT 1 FROM ${table} WHERE learnerId = :learnerId`, aboutAna)).length,
      ),
    )
  expect(await rowsLeft()).toEqual([1, 2, 1, 1, 1])

  await deleteAccount(ana.id)
  expect(await rowsLeft()).toEqual([0, 0, 0, 0, 0])
  for (const search of [MARKER, 'deleted']) expect(namesIn(await carla.api.listInbox({ search }))).toEqual([])
  expect(await refusalOf(carla.api.getSupportThread(aboutAna))).toMatchObject({ code: 'not_found' })
})
