import { expect, test, vi } from 'vitest'
import { PASSWORD } from '../helpers/people'
import { refusalOf, useServer } from '../helpers/server'

const server = useServer()
const NEW_PASSWORD = 'another long password'
const kindsFor = async (person) => (await person.api.listNotifications()).items.map(({ kind }) => kind).sort()

test('a new password signs out the other devices, open sockets too, and keeps this one', async () => {
  const ana = await server.learner(await server.university())
  const otherDevice = await server.person(ana.id)
  const onUnauthenticated = vi.fn()
  await otherDevice.connect({ onUnauthenticated })

  await ana.api.changePassword({ password: PASSWORD, newPassword: NEW_PASSWORD })

  await expect.poll(() => onUnauthenticated).toHaveBeenCalled()
  expect(await refusalOf(otherDevice.api.getMe())).toMatchObject({ code: 'unauthenticated' })
  expect((await ana.api.getMe()).id).toBe(ana.id)
  const signIn = (password) => server.apiFor().signIn({ email: ana.email, password })
  expect(await refusalOf(signIn(PASSWORD))).toMatchObject({ code: 'invalid' })
  expect((await signIn(NEW_PASSWORD)).account.id).toBe(ana.id)
})

test('a wrong password changes and deletes nothing, and guessing it is slowed', async () => {
  const ana = await server.learner(await server.university())
  const wrong = { code: 'invalid', field: 'password' }

  expect(await refusalOf(ana.api.changePassword({ password: 'x', newPassword: NEW_PASSWORD }))).toMatchObject(wrong)
  expect(await refusalOf(ana.api.changePassword({ password: PASSWORD, newPassword: 'short' }))).toMatchObject({
    field: 'newPassword',
  })
  const guesses = []
  for (let guess = 0; guess < 10; guess++) guesses.push(await refusalOf(ana.api.deleteAccount({ password: 'x' })))

  expect(guesses[0]).toMatchObject(wrong)
  expect(guesses.at(-1)).toMatchObject({ code: 'rate_limited' })
  expect((await ana.api.getMe()).status).toBe('active')
})

test('a muted subject gives no notification, while its messages still count as unread', async () => {
  const { ana, ben, coordinatorA, tandem } = await server.pair()
  await ana.api.chooseNotifications({ subject: 'messages', wanted: false })
  await ana.api.chooseNotifications({ subject: 'messages', wanted: false })

  await (await ben.connect()).say(tandem, 'Salut')
  await (await coordinatorA.connect()).sayInSupport('How is it going?', ana)

  expect(await ana.api.getNotificationChoices()).toEqual({ muted: ['messages'] })
  expect(await kindsFor(ana)).toEqual(['support_reply', 'tandem_started'])
  const { items } = await ana.api.listConversations()
  expect(items.find(({ id }) => id === tandem.id).unread).toBe(1)
})

test("one learner's choice mutes nobody else, and can be taken back", async () => {
  const { ana, ben, tandem } = await server.pair()
  await ben.api.chooseNotifications({ subject: 'messages', wanted: false })
  await (await ben.connect()).say(tandem, 'Salut')
  expect(await kindsFor(ana)).toContain('new_message')

  await ben.api.chooseNotifications({ subject: 'messages', wanted: true })
  await (await ana.connect()).say(tandem, 'Hello')
  expect(await kindsFor(ben)).toContain('new_message')
})
