import { expect, test } from 'vitest'
import { refusalOf, useServer } from '../helpers/server'

const server = useServer()

test('editing keeps the levels and the wait of the languages that stay', async () => {
  const learner = await server.learner(await server.university(), { targetLanguages: ['fr', 'de'], level: 'B2' })

  const { profile } = await learner.api.editProfile({ targetLanguages: ['ja', 'FR'], bio: ' $1 costs $$ ' })

  expect(profile.bio).toBe('$1 costs $$')
  expect(profile.interests).toEqual(learner.profile.interests)
  expect(profile.targets).toEqual([
    expect.objectContaining({ language: 'ja', levelSource: null }),
    learner.profile.targets[0],
  ])
})

test('a level chosen by hand shows how it was set', async () => {
  const { api } = await server.learner(await server.university(), { status: 'pending', level: null })
  const choose = async (level) => (await api.setLevel({ language: 'fr', level })).profile.targets[0]

  expect(await choose('A0')).toMatchObject({ level: 'A0', levelSource: 'beginner' })
  expect(await choose('B2')).toMatchObject({ level: 'B2', levelSource: 'self_assessed' })
  expect(await refusalOf(api.setLevel({ language: 'de', level: 'A1' }))).toMatchObject({ code: 'not_found' })
})

test('neither language of an active tandem can be removed', async () => {
  const { ana } = await server.pair()

  expect((await refusalOf(ana.api.editProfile({ targetLanguages: ['de'] }))).message).toMatch(/tandem in French/)
  expect((await refusalOf(ana.api.editProfile({ nativeLanguages: ['de'] }))).message).toMatch(/tandem in English/)
})

test('when a tandem ends, both stop looking and are asked whether to look again', async () => {
  const { ana, ben, tandem } = await server.pair()

  await ana.api.leaveTandem({ tandemId: tandem.id, note: 'We had nothing to say.' })

  expect((await ben.api.getMe()).profile.targets).toMatchObject([
    { looking: false, askToLookAgain: true, tandemId: null, waitingSince: null },
  ])
  expect(await ben.api.getMyTandem({ tandemId: tandem.id })).toMatchObject({
    status: 'ended',
    partner: { profile: null },
  })
  const { profile } = await ben.api.setLooking({ language: 'en', looking: true })
  expect(profile.targets).toMatchObject([{ askToLookAgain: false, waitingSince: expect.any(String) }])
})

test("a partner sees a profile but no address, and no coordinator sees the pair's chat", async () => {
  const { ana, ben, coordinatorA, tandem } = await server.pair()

  const seen = await ben.api.getMyTandem({ tandemId: tandem.id })

  expect(seen).toMatchObject({
    learning: 'en',
    teaching: 'fr',
    partner: { displayName: 'Ana', profile: { targets: [{ level: 'B1' }] } },
  })
  expect(JSON.stringify(seen)).not.toContain('@')
  expect(await refusalOf(coordinatorA.api.listMessages({ conversationId: tandem.id }))).toMatchObject({
    code: 'not_found',
  })
  expect(await refusalOf(ben.api.listMessages({ conversationId: ana.id }))).toMatchObject({ code: 'not_found' })
})
