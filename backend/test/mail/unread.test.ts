import { MINUTE_MS } from '@tandem/domain/common/values'
import { expect, test } from 'vitest'
import { execute } from '../../src/lib/database/sql'
import { QueuedMailRow } from '../../src/models/mail'
import { queueUnreadMails } from '../../src/services/mail/sweep-unread'
import { callingDevice } from '../helpers/calls'
import { briefly, useServerWithMail } from './helpers'

const { mailsFrom, pair } = await useServerWithMail()

/** Ana and Ben, with ways for him to reach her. `mailsAfter` lets time pass, and gives what she is then sent. */
async function chatting() {
  const world = await pair()
  const { ana, ben, tandem } = world
  const [anas, bens] = [await callingDevice(ana), await callingDevice(ben)]
  async function mailsAfter(minutes) {
    const ms = minutes * MINUTE_MS
    await execute('UPDATE notifications SET createdAt = createdAt - :ms', { ms })
    await execute('UPDATE calls SET startedAt = startedAt - :ms', { ms })
    await execute('UPDATE conversations SET lastSentAtA = lastSentAtA - :ms, lastSentAtB = lastSentAtB - :ms', { ms })
    await execute('UPDATE mailState SET switchedOnAt = switchedOnAt - :ms, sweptUntil = sweptUntil - :ms', { ms })
    const mails = await mailsFrom(() => Promise.all([queueUnreadMails(), queueUnreadMails()]))
    return mails.filter(({ to }) => to === ana.email)
  }
  return {
    ...world,
    anas,
    mailsAfter,
    write: () => bens.say(tandem, 'Private words'),
    callInVain: async () => bens.hangUp(await bens.ring(tandem)),
    read: ({ seq }) => anas.send('conversation:read', { conversationId: tandem.id, seq }),
  }
}

test('messages are mailed after 15 minutes unread, and then not until the chat has been read', async () => {
  const { ana, tandem, write, read, callInVain, mailsAfter } = await chatting()
  await write()
  await write()
  expect(await QueuedMailRow.count()).toBe(0)
  expect(await mailsAfter(14)).toEqual([])

  const mails = await mailsAfter(1)
  expect(briefly(mails)).toEqual([[ana.email, '2 new messages from Ben', `/chat/${tandem.id}`]])
  expect(JSON.stringify(mails)).not.toContain('Private')

  const last = await write()
  await callInVain()
  expect(await mailsAfter(60)).toEqual([])

  await read(last)
  await ana.api.markNotificationsRead({ missedCallsIn: tandem.id })
  await write()
  expect(await mailsAfter(15)).toMatchObject([{ subject: 'A new message from Ben' }])
})

test('what was unread when mail was switched on is not mailed, but what follows it is', async () => {
  const { ana, coordinatorA, write, callInVain, mailsAfter } = await chatting()
  const coordinators = await coordinatorA.connect()
  await write()
  await callInVain()
  await coordinators.sayInSupport('Welcome', ana)
  await execute('UPDATE mailState SET switchedOnAt = :now', { now: Date.now() })
  expect(await mailsAfter(60)).toEqual([])

  await coordinators.sayInSupport('Are you still there?', ana)
  expect(await mailsAfter(14)).toEqual([])
  expect(await mailsAfter(1)).toMatchObject([{ paths: ['/support'] }])
  await write()
  expect(await mailsAfter(15)).toMatchObject([{ subject: '2 new messages from Ben' }])
  await write()
  expect(await mailsAfter(15)).toEqual([])
})

test('what is read or answered in time is not mailed', async () => {
  const { anas, tandem, write, read, callInVain, mailsAfter } = await chatting()
  await read(await write())
  await callInVain()
  await mailsAfter(1)
  await anas.hangUp(await anas.ring(tandem))
  expect(await mailsAfter(15)).toEqual([])

  await callInVain()
  await mailsAfter(1)
  await anas.say(tandem, 'Sorry, in class')
  expect(await mailsAfter(15)).toEqual([])
})

test('messages, missed calls and a support reply are gathered into one mail', async () => {
  const { ana, coordinatorA, tandem, write, callInVain, mailsAfter } = await chatting()
  await write()
  await mailsAfter(5)
  await callInVain()
  await callInVain()
  await mailsAfter(5)
  await (await coordinatorA.connect()).sayInSupport('Private advice', ana)

  const mails = await mailsAfter(5)
  const chat = `/chat/${tandem.id}`
  expect(briefly(mails)).toEqual([[ana.email, 'You have news in Tandem', chat, chat, '/support']])
  expect(mails[0].text).toMatch(/A new message from Ben.*2 missed calls from Ben.*Your coordinator has written/s)
  expect(JSON.stringify(mails)).not.toContain('Private')
  expect(await mailsAfter(15)).toEqual([])
})

test('a category that is switched off is left out, and silences no other', async () => {
  const { ana, write, callInVain, mailsAfter } = await chatting()
  await ana.api.chooseMail({ category: 'messages', wanted: false })
  await write()
  expect(await mailsAfter(15)).toEqual([])
  await callInVain()
  expect(await mailsAfter(15)).toMatchObject([{ subject: 'A missed call from Ben' }])
})

test('no switch promises a mail that muted notifications would prevent', async () => {
  const { ana } = await pair()
  const offered = async () => (await ana.api.getMailChoices()).choices.map(({ category }) => category)
  const all = await offered()
  for (const subject of ['messages', 'events']) await ana.api.chooseNotifications({ subject, wanted: false })
  expect(await offered()).toEqual(all.filter((category) => category !== 'messages'))
  await ana.api.chooseNotifications({ subject: 'messages', wanted: true })
  expect(await offered()).toContain('messages')
})

test.each(['ana', 'ben'])('nothing is mailed across a block by %s', async (blocker) => {
  const world = await chatting()
  await world.write()
  await world.callInVain()
  await mailsFrom(() => world[blocker].api.blockPartner({ tandemId: world.tandem.id }))
  expect(await world.mailsAfter(15)).toEqual([])
})
