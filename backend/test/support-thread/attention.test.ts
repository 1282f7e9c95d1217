import { HOUR_MS } from '@tandem/domain/common/values'
import { expect, test } from 'vitest'
import { DismissalRow } from '../../src/models/support'
import { markHealthyTandems } from '../../src/services/support/healthy-tandems'
import { numbered, writeHistory } from '../helpers/history'
import { refusalOf, useServer } from '../helpers/server'
import { chatIn, daysAgo, namesIn, readAll, setUpSupport, waitSince, writeIn } from './helpers'

const server = useServer()
const listedFor = async ({ api }) => namesIn(await api.listNeedsAttention({})).sort()

test('a learner is listed after two weeks without a partner, with the cause, which both sides see', async () => {
  const { learner, carla } = await setUpSupport(server)
  const bo = await learner('Bo', { targetLanguages: ['is'] })
  await waitSince(bo, daysAgo(13.99))
  expect(await listedFor(carla)).toEqual([])

  await waitSince(bo, daysAgo(14))
  const { items } = await carla.api.listNeedsAttention({})
  expect(items).toMatchObject([{ draft: { kind: 'no_partner', variant: 'no_speakers' }, mayMeetInPerson: false }])
  const { attention, drafts, context } = await carla.api.getSupportThread({ learnerId: bo.id })
  expect(attention).toEqual(items[0])
  expect(drafts[0]).toEqual({
    ...items[0].draft,
    basis: 'unasked',
    reason: `No open question, so the situation decides. ${items[0].draft.reason}`,
  })
  expect(context.targets).toMatchObject([{ daysWaiting: 14, diagnosis: { cause: 'no_speakers' } }])
  const { canPairByHand, privateCause, ...diagnosis } = context.targets[0].diagnosis
  expect((await bo.api.getMySupport({})).context.targets).toEqual([{ ...context.targets[0], diagnosis }])
})

test('a learner who was contacted leaves the list for two weeks, and one in the inbox is never on it', async () => {
  const { ana, learner, carla } = await setUpSupport(server)
  const [bo, cy] = [await learner('Bo'), await learner('Cy')]
  for (const one of [ana, bo, cy]) await waitSince(one, daysAgo(40))
  await writeIn(ana, carla, 'How are you?', daysAgo(14))
  await writeIn(bo, carla, 'How are you?', daysAgo(13.99))
  await writeIn(cy, cy, 'Any news?', daysAgo(20))
  expect(await listedFor(carla)).toEqual(['Ana'])
  expect((await carla.api.getSupportThread({ learnerId: bo.id })).attention).toBeNull()
})

test('a dismissal lasts two weeks, for every coordinator, and can be taken back', async () => {
  const { ana, carla, dan, aboutAna } = await setUpSupport(server)
  await waitSince(ana, daysAgo(40))
  await Promise.all([carla, dan].map(({ api }) => api.dismissAttention(aboutAna)))
  expect(await listedFor(dan)).toEqual([])
  await carla.api.undoAttentionDismissal(aboutAna)
  expect(await listedFor(dan)).toEqual(['Ana'])

  await carla.api.dismissAttention(aboutAna)
  await DismissalRow.update({ dismissedAt: daysAgo(13.99) }, { where: aboutAna })
  expect(await listedFor(dan)).toEqual([])
  await DismissalRow.update({ dismissedAt: daysAgo(14) }, { where: aboutAna })
  expect(await listedFor(dan)).toEqual(['Ana'])
})

test('"they meet in person" takes both learners off for good, and is refused for an online pair', async () => {
  const { ana, frenchSpeaker, carla, aboutAna } = await setUpSupport(server)
  const tandem = await server.tandem(ana, await frenchSpeaker('Bo'), { createdAt: daysAgo(30) })
  const meeting = { ...aboutAna, meetInPersonTandemId: tandem.id }
  expect((await carla.api.listNeedsAttention({})).items).toMatchObject(Array(2).fill({ mayMeetInPerson: true }))

  await carla.api.dismissAttention(meeting)
  await carla.api.dismissAttention(meeting)
  expect(await listedFor(carla)).toEqual([])
  expect((await carla.api.getSupportThread(aboutAna)).context.tandems).toMatchObject([{ meetsInPerson: true }])
  await carla.api.undoAttentionDismissal(meeting)
  expect(await listedFor(carla)).toEqual(['Ana', 'Bo'])

  const online = await server.pair()
  const ofOnlinePair = { learnerId: online.ana.id, meetInPersonTandemId: online.tandem.id }
  expect(await refusalOf(online.coordinatorA.api.dismissAttention(ofOnlinePair))).toMatchObject({ code: 'conflict' })
  expect(await refusalOf(carla.api.dismissAttention({ ...ofOnlinePair, ...aboutAna }))).toMatchObject({
    code: 'not_found',
  })
})

test('the list agrees with each thread, and names each learner once, at any page size', async () => {
  const { learner, frenchSpeaker, carla } = await setUpSupport(server)
  const chats = {
    lively: 'a1 b1',
    unstarted: '',
    quiet: 'a9 b9',
    silent: 'b12 a2',
    lopsided: `${'a3 '.repeat(10)}b2`,
    livelyToo: 'a2 b2',
  }
  const sameMoment = daysAgo(30)
  const everyone = []
  for (const [name, chat] of Object.entries(chats)) {
    const pair = {
      a: await learner(name, { targetLanguages: ['fr', 'de'] }),
      b: await frenchSpeaker(`${name} partner`),
    }
    const tandem = await server.tandem(pair.a, pair.b, { createdAt: sameMoment })
    for (const line of chat.split(' ').filter(Boolean))
      await chatIn(tandem, pair[line[0]], 'Salut', daysAgo(Number(line.slice(1))))
    everyone.push(pair.a, pair.b)
  }
  const named = (name) => everyone.find(({ displayName }) => displayName === name)
  await waitSince(named('quiet'), daysAgo(40), 'de')
  await waitSince(named('unstarted'), daysAgo(20), 'de')
  await waitSince(named('silent'), sameMoment, 'de')

  await markHealthyTandems()
  const whole = await carla.api.listNeedsAttention({})
  expect(Object.fromEntries(whole.items.map(({ learner, draft }) => [learner.displayName, draft.kind]))).toEqual({
    quiet: 'no_partner',
    'quiet partner': 'gone_quiet',
    unstarted: 'not_started',
    'unstarted partner': 'not_started',
    silent: 'no_partner',
    'silent partner': 'learner_silent',
    lopsided: 'one_sided',
    'lopsided partner': 'one_sided',
  })
  expect(namesIn(whole)[0]).toBe('quiet')
  for (const limit of [1, 2, 3])
    expect((await readAll(carla.api.listNeedsAttention, {}, limit)).items).toEqual(whole.items)
  for (const { id } of everyone) {
    const { attention } = await carla.api.getSupportThread({ learnerId: id })
    expect(attention).toEqual(whole.items.find((entry) => entry.learner.id === id) ?? null)
  }
})

test('clearing healthy tandems ahead of time delays neither a silence nor an exchange that turns one-sided', async () => {
  const { ana, learner, frenchSpeaker, carla } = await setUpSupport(server)
  const [bo, cy, di] = [await frenchSpeaker('Bo'), await learner('Cy'), await frenchSpeaker('Di')]
  const fading = await server.tandem(ana, bo, { createdAt: daysAgo(30) })
  const tilting = await server.tandem(cy, di, { createdAt: daysAgo(30) })
  for (const one of [ana, bo]) await chatIn(fading, one, 'Salut', daysAgo(7))
  for (const one of [cy, di]) await chatIn(tilting, one, 'Salut', daysAgo(1))
  await markHealthyTandems(Date.now() - HOUR_MS)
  for (let sent = 0; sent < 7; sent++) await chatIn(tilting, cy, 'Salut')
  expect(await listedFor(carla)).toEqual(['Ana', 'Bo'])
  await chatIn(tilting, cy, 'Salut')
  expect(await listedFor(carla)).toEqual(['Ana', 'Bo', 'Cy', 'Di'])
})

test("an exchange that turns one-sided as a partner's messages grow old is listed on time", async () => {
  const { ana, frenchSpeaker, carla } = await setUpSupport(server)
  const bo = await frenchSpeaker('Bo')
  const tandem = await server.tandem(ana, bo, { createdAt: daysAgo(30) })
  await writeHistory(tandem, [bo], numbered(10), daysAgo(14.01))
  await writeHistory(tandem, [bo, ...Array(10).fill(ana)], numbered(11), daysAgo(1))
  await markHealthyTandems(Date.now() - HOUR_MS)
  expect(await listedFor(carla)).toEqual(['Ana', 'Bo'])
})

// "a5" is a message from Ana five days ago, in a tandem that is twelve days old.
test.each([
  ['not_started', '', 12.5, 10],
  ['not_started', '', 11.9, 1],
  ['partner_silent', 'a11.9 a3', 12.5, 5],
  ['gone_quiet', 'a8 b8', 9, 6],
  ['one_sided', `a11 b11 ${'a3 '.repeat(10)} b1`, 4, 2],
])(
  '%s in "%s": contact %d days ago came too early to count, and %d days ago counts',
  async (kind, chat, early, late) => {
    const { ana, frenchSpeaker, carla, aboutAna } = await setUpSupport(server)
    const pair = { a: ana, b: await frenchSpeaker('Bo') }
    const tandem = await server.tandem(pair.a, pair.b, { createdAt: daysAgo(12) })
    for (const line of chat.split(' ').filter(Boolean))
      await chatIn(tandem, pair[line[0]], 'Salut', daysAgo(Number(line.slice(1))))
    async function contactBoth(days) {
      await writeIn(ana, carla, 'You are approved.', daysAgo(days))
      await DismissalRow.upsert({ learnerId: pair.b.id, dismissedAt: daysAgo(days) })
    }

    await contactBoth(early)
    expect(await listedFor(carla)).toEqual(['Ana', 'Bo'])
    expect((await carla.api.getSupportThread(aboutAna)).attention).toMatchObject({ draft: { kind } })
    await contactBoth(late)
    expect(await listedFor(carla)).toEqual([])
    expect((await carla.api.getSupportThread(aboutAna)).attention).toBeNull()
  },
)

test('contact about a long wait does not hide a tandem that goes wrong afterwards', async () => {
  const { learner, frenchSpeaker, carla } = await setUpSupport(server)
  const cy = await learner('Cy', { targetLanguages: ['fr', 'de'] })
  await server.tandem(cy, await frenchSpeaker('Bo'), { createdAt: daysAgo(4) })
  await waitSince(cy, daysAgo(40), 'de')
  await writeIn(cy, carla, 'Still looking for German.', daysAgo(6))
  const { items } = await readAll(carla.api.listNeedsAttention, {}, 1)
  expect(items.filter(({ learner }) => learner.id === cy.id)).toMatchObject([{ draft: { kind: 'not_started' } }])
})
