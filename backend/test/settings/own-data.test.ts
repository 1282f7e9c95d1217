import { randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import { strFromU8, unzipSync } from 'fflate'
import { expect, test, vi } from 'vitest'
import { MeetingRow } from '../../src/models/meeting'
import { SheetRow } from '../../src/models/sheet'
import { archiveOwnData } from '../../src/services/own-data/archive'
import { eventFields } from '../helpers/events'
import { numbered, writeHistory } from '../helpers/history'
import { sendMedia } from '../helpers/media'
import { useServer } from '../helpers/server'
import { busyLearner, NAME, PRIVATE } from './busy-learner'

const server = useServer()

async function download({ api }) {
  const files = unzipSync((await api.downloadMyData()).bytes)
  const names = Object.keys(files).filter((name) => name.endsWith('.json'))
  const data = Object.fromEntries(names.map((name) => [name.slice(0, -5), JSON.parse(strFromU8(files[name]))]))
  return { files, data, text: JSON.stringify(data) }
}

test('the download holds what a learner stored in every feature, and nothing that others wrote about them', async () => {
  const { leaver, partner, coordinator } = await busyLearner(server)
  await coordinator.api.decideOnLearners({ learnerIds: [leaver.id], decision: 'suspend', reason: 'A complaint' })
  const { data, text } = await download(leaver)
  expect(data).toMatchObject({
    account: {
      email: leaver.email,
      statusReason: 'A complaint',
      profile: { bio: PRIVATE },
      mutedNotifications: ['events'],
    },
    tandems: [{ partnerName: partner.displayName, ownBlock: 'made', yourEndNote: PRIVATE }],
    messages: [{ body: 'Where do you live?' }],
    support: [{ from: 'you' }, { from: 'coordinator', body: `Dear ${NAME}` }],
    calls: [{ direction: 'outgoing' }],
    vocabulary: [{ name: PRIVATE }, { term: PRIVATE }],
    journal: [{ body: PRIVATE }],
    placement: [{ language: 'fr', answer: expect.any(String) }],
    sheets: [{ body: PRIVATE }],
    reports: [{ description: 'Never came.' }],
  })
  expect(data.notifications.map(({ kind }) => kind)).toContain('tandem_started')
  const notTheirs = ['Please stop', 'Rude', `${NAME} is`, partner.email, 'argon2', 'correctIndex', leaver.token]
  expect(notTheirs.filter((words) => text.includes(words))).toEqual([])

  const partners = await download(partner)
  expect(partners.text).not.toMatch(new RegExp(`${PRIVATE}|Never came|Where do you live`))
  expect(partners.data.tandems).toMatchObject([{ ownBlock: 'possible', yourEndNote: null }])
})

test("a long chat comes whole, with the learner's own files and answers, and none of the partner's", async () => {
  const { ana, ben, coordinatorA, tandem } = await server.pair()
  const tandemId = tandem.id
  await (await ben.connect()).say(tandem, 'I goed home')
  const correction = {
    tandemId,
    clientId: randomUUID(),
    body: 'I went home 🏠',
    correction: { ofSeq: 1, note: 'Irregular' },
  }
  await (await ana.connect()).send('message:send', correction)
  await writeHistory(tandem, [ana], numbered(250))
  for (const sender of [ana, ben]) await sendMedia(sender, tandem, 'photo')
  await ana.api.registerForEvent({ eventId: (await coordinatorA.api.createEvent(eventFields({ title: 'Quiz' }))).id })
  const plan = { status: 'agreed', startsAt: 0, minutes: 60, proposerId: ben.id, revision: 1, planRevision: 1 }
  await MeetingRow.create({ id: randomUUID(), tandemId, ...plan, minutesSaidByA: 45, minutesSaidByB: 90 })

  const { files, data, text } = await download(ana)
  expect(data.messages.map(({ body }) => body)).toEqual([correction.body, ...numbered(250), ''])
  expect(text).not.toContain('goed')
  const { file } = data.messages.at(-1)
  expect(Object.keys(files).filter((name) => name.startsWith('media/'))).toEqual([file])
  expect([...files[file].slice(0, 2)]).toEqual([0xff, 0xd8])
  expect(data.registrations).toMatchObject([{ event: 'Quiz' }])
  expect(data.meetings).toMatchObject([{ minutesYouSaid: 45 }])
  expect(Object.values(data.meetings[0])).not.toContain(90)
})

test('the database is read only as far as the file is, and a failure midway gives no file', async () => {
  const { ana } = await server.pair()
  const readSheets = vi.spyOn(SheetRow, 'findAll').mockRejectedValue(new Error('The database is away'))
  await (await archiveOwnData(ana.id)).bytes.next()
  await sleep(200)
  expect(readSheets).not.toHaveBeenCalled()

  await expect(ana.api.downloadMyData()).rejects.toMatchObject({ code: 'unavailable' })
  readSheets.mockRestore()
  expect((await download(ana)).data.sheets).toEqual([])
})

test('a download that is given up midway leaves nothing unhandled', async () => {
  const { ana } = await server.pair()
  const unhandled = vi.fn()
  process.once('unhandledRejection', unhandled)
  const request = new AbortController()
  const readSheets = vi.spyOn(SheetRow, 'findAll').mockImplementation(() => (request.abort(), sleep(200, [])))
  const options = { headers: { Authorization: `Bearer ${ana.token}` }, signal: request.signal }
  await expect(fetch(`${server.url()}/api/v1/me/data`, options).then((reply) => reply.blob())).rejects.toThrow('abort')
  await sleep(500)
  readSheets.mockRestore()

  expect((await download(ana)).data.account.id).toBe(ana.id)
  process.off('unhandledRejection', unhandled)
  expect(unhandled).not.toHaveBeenCalled()
})
