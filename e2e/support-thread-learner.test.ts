import AxeBuilder from '@axe-core/playwright'
import { HOUR_MS } from '@tandem/domain/common/values'
import { replySample } from '@tandem/domain/support/reply-time'
import { expect, test } from './helpers/fixtures'
import {
  bubbles,
  contextOf,
  learnerField,
  noteField,
  replyField,
  row,
  send,
  tab,
  threadOf,
  writeAt,
} from './helpers/inbox'
import { button } from './helpers/locators'

test('support: a pending learner asks from a topic, and is read, approved and advised', async ({ server, openApp }) => {
  const university = await server.university()
  const ana = await server.learner(university, { displayName: 'Ana', status: 'pending', level: 'A0' })
  const carla = await server.coordinator(university, { displayName: 'Carla' })
  const desk = await openApp(carla, '/coordinator/support')
  const phone = await openApp(ana, '/support')
  await expect(desk.getByText('Nobody is waiting')).toBeVisible()
  await expect(phone.getByText('Harassed, or feeling unsafe?')).toBeVisible()
  await expect(phone.getByText(/Usually replies/)).toBeHidden()
  expect((await new AxeBuilder({ page: phone }).analyze()).violations).toEqual([])

  await button(phone, 'Finding a partner').click()
  await expect(learnerField(phone)).toHaveValue(/find a partner/)
  await expect(bubbles(phone)).toHaveCount(0)
  await button(phone, 'Send').click()
  await expect(phone.getByRole('img', { name: 'Sent' })).toBeVisible()

  await expect(button(desk, 'Support, 1 new')).toBeVisible()
  await row(desk, 'Ana').click()
  await expect(phone.getByRole('img', { name: 'Read' })).toBeVisible()
  await button(desk, /The learner tapped this topic/).click()
  await expect(replyField(desk)).toHaveValue(/once we have checked your application/)
  await button(desk.getByRole('group', { name: 'Offered in the reply:' }), 'Approve').click()
  await expect(contextOf(desk, 'Ana')).toContainText('Waiting less than a day for a partner')

  await expect(replyField(desk)).toHaveValue(/Ana.*We are looking for your partner in French/s)
  await replyField(desk).pressSequentially(' Good luck!')
  await expect(phone.getByText('Carla is typing…')).toBeVisible()
  await replyField(desk).press('Enter')

  await expect(phone.getByRole('article', { name: 'Carla' })).toContainText(/French.*Good luck!/s)
  await expect(phone.getByText('Carla, your coordinator')).toBeVisible()
  await expect(tab(desk, 'Waiting, 0')).toBeVisible()
  await expect(tab(desk, 'Mine, 1')).toBeVisible()
})

for (const status of ['rejected', 'suspended'] as const) {
  test(`support: a ${status} learner writes offline, and it arrives once`, async ({ server, openApp }) => {
    const university = await server.university()
    const ana = await server.learner(university, { status })
    const phone = await openApp(ana, '/support')
    await expect(phone.getByText('How can we help?')).toBeVisible()

    await phone.context().setOffline(true)
    await send(learnerField(phone), 'Can we talk about it?')
    await expect(bubbles(phone)).toContainText(['Queued'])
    await phone.context().setOffline(false)
    await expect(phone.getByRole('img', { name: 'Sent' })).toBeVisible()
    const { messages } = await ana.api.listMessages({ conversationId: ana.id })
    expect(messages.map(({ body }) => body)).toEqual(['Can we talk about it?'])
  })
}

test('support: a learner sees the usual reply time, and a context with no chat text or reasons', async ({
  server,
  openApp,
}) => {
  const { uniA, ana, ben, coordinatorA, tandem } = await server.pair()
  for (let asked = 0; asked < replySample.fewest; asked++) {
    const other = await server.learner(uniA)
    const now = Date.now()
    await writeAt(now - 4 * HOUR_MS, other, 'A question')
    await writeAt(now - HOUR_MS, coordinatorA, 'An answer', other)
  }
  await (await ben.connect()).say(tandem, 'A secret of ours')
  const phone = await openApp(ana, '/support')
  await expect(phone.getByText('Usually replies in 3 hours')).toBeVisible()

  await button(phone, 'What your coordinator sees').click()
  const card = phone.getByRole('dialog')
  for (const fact of ['Learning French', 'B1 · Intermediate', 'Self-assessed', 'Ana: 0', 'Ben: 1', '20 h a week']) {
    await expect(card).toContainText(fact)
  }
  await expect(card).not.toContainText('secret')

  await coordinatorA.api.endTandems({ tandemIds: [tandem.id], note: 'Never turned up' })
  await expect(card).toContainText('Earlier tandems')
  await expect(card).not.toContainText(/Never turned up|by your university/)
})

test('support: a private note reaches colleagues, and nothing that the learner gets', async ({ server, openApp }) => {
  const { uniA, ana, coordinatorA } = await server.pair()
  const emil = await server.coordinator(uniA, { displayName: 'Emil' })
  const phone = await openApp(ana, '/support')
  const received: Promise<string>[] = []
  phone.on('response', (response) => response.url().includes('/api/') && received.push(response.text().catch(() => '')))
  phone.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => received.push(Promise.resolve(String(payload)))),
  )
  await phone.reload()
  await send(learnerField(phone), 'Hello')

  const desk = await openApp(coordinatorA, threadOf(ana))
  await tab(desk, 'Note').click()
  await send(noteField(desk), 'Marker xyzzy')
  await desk.getByRole('button', { name: /Hand over/ }).click()
  await button(desk, 'Emil').click()
  await button(desk, 'Resolve').click()
  await expect(button(desk, 'Reopen')).toBeVisible()
  await desk.getByRole('textbox', { name: 'Search names and messages' }).fill('xyzzy')
  await expect(desk.getByText('In a note')).toBeVisible()

  const colleague = await openApp(emil, threadOf(ana))
  await expect(colleague.getByRole('note', { name: 'Private note · Carla' })).toContainText('Marker xyzzy')
  await expect(button(colleague, 'Delete note')).toBeHidden()
  await send(replyField(colleague), 'I look after you now')

  await expect(bubbles(phone)).toContainText(['Hello', 'I look after you now'])
  await expect(phone.getByText('Emil, your coordinator')).toBeVisible()
  const everything = [...(await Promise.all(received)), JSON.stringify(await ana.api.listNotifications({}))].join()
  expect(everything).toContain('I look after you now')
  expect(everything).not.toContain('xyzzy')
})
