import { once } from 'node:events'
import { connect, createServer, type AddressInfo } from 'node:net'
import { createApi } from '@tandem/client/api'
import { expect, onTestFinished, test } from 'vitest'
import { resetCodeFor } from '../../src/services/accounts/reset-codes'
import { Disk, storageOn } from '../helpers/device'
import { eventFields } from '../helpers/events'
import { PASSWORD } from '../helpers/people'
import { refusalOf, useServer } from '../helpers/server'

const server = useServer()

/** A device whose connection can break just as the server's reply sets out. */
async function flakyDevice(token = null) {
  let losesReplies = false
  const relay = createServer((client) => {
    const upstream = connect({ host: '127.0.0.1', port: Number(new URL(server.url()).port) })
    const end = () => [client, upstream].forEach((socket) => socket.destroy())
    for (const socket of [client, upstream]) socket.on('error', end).on('close', end)
    client.pipe(upstream).on('data', (bytes) => (losesReplies ? end() : client.write(bytes)))
  }).listen(0, '127.0.0.1')
  await once(relay, 'listening')
  onTestFinished(() => void relay.close())

  const disk = new Disk()
  const serverUrl = `http://127.0.0.1:${(relay.address() as AddressInfo).port}`
  const startApp = () => createApi({ serverUrl, getToken: () => token, openStorage: () => storageOn(disk, () => true) })
  const api = startApp()
  async function loseReplyTo(name, input) {
    losesReplies = true
    expect(await refusalOf(api[name](input))).toMatchObject({ code: 'unavailable' })
    losesReplies = false
  }
  return { api, disk, startApp, loseReplyTo }
}

test('publishing again after a lost reply makes one event, also after the app has restarted', async () => {
  const { coordinatorA } = await server.pair()
  const { api, disk, startApp, loseReplyTo } = await flakyDevice(coordinatorA.token)
  const countEvents = async () => (await api.listOrganisedEvents({ period: 'upcoming' })).items.length
  await loseReplyTo('createEvent', eventFields())
  await loseReplyTo('createEvent', eventFields())
  const restarted = startApp()
  await restarted.createEvent(eventFields())
  expect(await countEvents()).toBe(1)
  expect(disk.size).toBe(0)

  await restarted.createEvent(eventFields())
  expect(await countEvents()).toBe(2)
})

test('writing again from a report after a lost reply sends one message', async () => {
  const { ana, coordinatorA, tandem } = await server.pair()
  const report = await ana.api.fileReport({ tandemId: tandem.id, reason: 'harassment', description: 'Threats.' })
  const { api, loseReplyTo } = await flakyDevice(coordinatorA.token)
  const step = { reportId: report.id, action: 'contact_reporter', text: 'We are looking into it.' } as const
  await loseReplyTo('takeReportStep', step)
  await api.takeReportStep(step)
  expect((await ana.api.listMessages({ conversationId: ana.id })).messages).toHaveLength(1)
})

test('a password reset whose reply was lost signs in at the next try', async () => {
  const { ana } = await server.pair()
  const { email, code } = await resetCodeFor(ana.email)
  const { api, loseReplyTo } = await flakyDevice()
  const reset = { email, code, password: 'a brand new password' }
  await loseReplyTo('resetPassword', reset)
  const { token } = await api.resetPassword(reset)
  expect(await server.apiFor(token).getMe()).toMatchObject({ id: ana.id })
  expect(await refusalOf(api.resetPassword(reset))).toMatchObject({ field: 'code' })
})

test('a password that awaits its answer is not written to the device', async () => {
  const { ana } = await server.pair()
  const { api, disk, loseReplyTo } = await flakyDevice(ana.token)
  const change = { password: PASSWORD, newPassword: 'a brand new password' }
  await loseReplyTo('changePassword', change)
  expect(disk.size).toBe(0)
  expect(await api.changePassword(change)).toEqual({ done: true })
})

test('a write that was undone since its reply was lost acts again', async () => {
  const { ana, coordinatorA } = await server.pair()
  const event = { eventId: (await coordinatorA.api.createEvent(eventFields())).id }
  const { api, loseReplyTo } = await flakyDevice(ana.token)
  await loseReplyTo('registerForEvent', event)
  await api.cancelRegistration(event)
  await api.registerForEvent(event)
  expect(await api.getEvent(event)).toMatchObject({ registered: true })
})
