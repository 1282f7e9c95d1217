import { expect, test, vi } from 'vitest'
import { eventually } from '../helpers/device'
import { storedMessages } from '../helpers/history'
import { makePhoto, makeVoice } from '../helpers/media'
import { drained, storedBodies, useDevices } from './helpers'

const { device, pair } = useDevices()

test('files queued offline survive a restart, arrive in order with progress, and leave the device', async () => {
  const { ana, ben, chat } = await pair()
  const phone = await device(ana, chat)
  await phone.goOffline()
  await phone.sendFile(chat, 'voice', await makeVoice())
  await phone.client.send(chat, { body: 'Between' })
  await phone.sendFile(chat, 'photo', await makePhoto(), 'Menu')
  await phone.restart()
  const progress = new Set()
  phone.client.store.subscribe(({ uploads }) => Object.values(uploads).forEach((each) => progress.add(each)))
  phone.link.comeUp()

  await drained(phone)
  expect((await storedMessages(ben, chat)).map(({ body, media }) => [media?.kind, body])).toEqual([
    ['voice', ''],
    [undefined, 'Between'],
    ['photo', 'Menu'],
  ])
  expect([...progress]).toEqual(expect.arrayContaining([0, 1]))
  expect([phone.disk.files.size, phone.state().uploads]).toEqual([0, {}])
})

test('a refused or unreadable file holds up nothing, and stays until it is discarded', async () => {
  const { ana, ben, chat } = await pair()
  const phone = await device(ana, chat)
  await phone.sendFile(chat, 'photo', Buffer.from('no photo'))
  await eventually(() => expect(phone.state().outbox[0].failure).toBeDefined())
  vi.spyOn(phone.disk.files, 'get').mockImplementation(() => {
    throw new Error('The file is damaged.')
  })
  await phone.sendFile(chat, 'photo', await makePhoto())
  await phone.client.send(chat, { body: 'After' })

  await eventually(async () => expect(await storedBodies(ben, chat)).toEqual(['After']))
  expect(phone.disk.files.size).toBe(2)
  for (const { clientId } of phone.state().outbox) await phone.client.discard(clientId)
  expect(phone.disk.files.size).toBe(0)
})

test('a file that is discarded during its upload is never sent', async () => {
  const { ana, ben, chat } = await pair()
  const phone = await device(ana, chat)
  const stop = phone.client.store.subscribe(({ uploads, outbox }) => {
    if (Object.keys(uploads).length === 0) return
    stop()
    void phone.client.discard(outbox[0].clientId)
  })
  await phone.sendFile(chat, 'photo', await makePhoto(), 'Wrong one')
  await phone.client.send(chat, { body: 'After' })
  await drained(phone)
  expect(await storedBodies(ben, chat)).toEqual(['After'])
})
