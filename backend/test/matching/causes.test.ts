import { beforeEach, expect, test } from 'vitest'
import { BlockRow } from '../../src/models/tandem'
import { freeAt, PASSWORD, profileFields } from '../helpers/people'
import { useServer } from '../helpers/server'
import { emptyQueue, runMatching } from './helpers'

const server = useServer()
beforeEach(emptyQueue)

/** Ana learns a language that no other test uses, so that its speakers are the ones made here. */
async function waitingFor(language, fields = {}) {
  const here = await server.university()
  const ana = await server.learner(here, { displayName: 'Ana', targetLanguages: [language], ...fields })
  const carla = await server.coordinator(here)
  const speaking = { displayName: 'Ben', nativeLanguages: [language], targetLanguages: ['en'] }
  return {
    here,
    ana,
    carla,
    speaking,
    addSpeaker: (others = {}) => server.learner(here, { ...speaking, ...others }),
    own: async () => (await ana.api.getMyDiagnoses()).items[0],
    inMatching: async () => (await carla.api.getSeat({ learnerId: ana.id, language })).diagnosis,
    row: async () => (await carla.api.listUnmatched({ language })).items[0],
    draft: async () =>
      (await carla.api.getSupportThread({ learnerId: ana.id })).drafts.find(({ kind }) => kind === 'no_partner'),
  }
}

const keepApart = {
  rejected: async ({ carla }) => carla.api.rejectProposals({ proposalIds: [(await runMatching(carla))[0].id] }),
  async ended({ ana, carla }, ben) {
    await carla.api.endTandems({ tandemIds: [(await server.tandem(ana, ben)).id] })
    await carla.api.setLearnersLooking({ learnerIds: [ana.id, ben.id], looking: true })
  },
  blocked: ({ ana }, ben) => BlockRow.create({ blockerId: ben.id, blockedId: ana.id }),
}

test.each([
  ['rejected', 'is'],
  ['ended', 'et'],
  ['blocked', 'lv'],
])('an only speaker who is %s is the cause for the coordinator, and hidden from the learner', async (kind, code) => {
  const world = await waitingFor(code)
  const [withoutSpeaker, draftWithout] = [await world.own(), await world.draft()]
  await keepApart[kind](world, await world.addSpeaker())

  expect(await world.inMatching()).toMatchObject({ privateCause: { kind }, canPairByHand: kind !== 'blocked' })
  expect(await world.row()).toMatchObject({ privateCause: { kind } })
  const { reason, body } = await world.draft()
  expect(reason).toMatch({ rejected: /rejected the pair/, ended: /tandem ended/, blocked: /a block/ }[kind])
  expect(body).toBe(draftWithout.body)
  expect(body).toMatch(/no native speaker of \w+ to offer you/)
  expect(await world.own()).toEqual(withoutSpeaker)
  expect((await world.ana.api.getMySupport()).context.targets[0].diagnosis).toEqual(withoutSpeaker)
})

test('an only speaker who awaits approval is pointed out to their own coordinator alone', async () => {
  const { here, ana, carla, speaking, inMatching, row, draft } = await waitingFor('lt')
  const apply = ({ id, emailDomains }) =>
    server
      .apiFor()
      .signUp({ ...profileFields(speaking), universityId: id, email: `ben@${emailDomains[0]}`, password: PASSWORD })
  await apply(await server.university())
  expect(await inMatching()).toMatchObject({ privateCause: null })

  const { id } = (await apply(here)).account
  const privateCause = { kind: 'awaiting_approval', applicant: { id, displayName: 'Ben' }, wouldBeCandidate: true }
  expect((await row()).privateCause).toEqual(privateCause)
  expect((await draft()).reason).toContain('Ben speaks Lithuanian, and awaits your approval')
  expect((await draft()).body + JSON.stringify(await ana.api.getMySupport())).not.toContain('Ben')

  await carla.api.decideOnLearners({ learnerIds: [id], decision: 'approve' })
  expect(await inMatching()).toMatchObject({ cause: 'awaiting_run', privateCause: null })
})

test('a language is suggested only for a speaker who is free, and never one that the learner is learning', async () => {
  const { ana, addSpeaker, own, draft } = await waitingFor('sq')
  const ben = await addSpeaker({ targetLanguages: ['cs'] })
  await ben.api.setLooking({ language: 'cs', looking: false })
  expect((await draft()).body).not.toContain('Czech')

  await ben.api.setLooking({ language: 'cs', looking: true })
  expect((await own()).suggestions).toEqual([
    { changes: [{ kind: 'add_native_language', language: 'cs' }], candidates: 1 },
  ])
  expect((await draft()).body).toContain(
    '1 possible partner if you added this to your profile: Czech as a native language.',
  )
  await ana.api.editProfile({ targetLanguages: ['sq', 'cs'] })
  expect((await own()).suggestions).toEqual([])
})

test('a beginner is told of two more evenings, or of meeting online and one', async () => {
  const { ana, addSpeaker, draft } = await waitingFor('hy', { level: 'A0', interests: [], availability: freeAt(0) })
  const ben = await addSpeaker({ level: 'C1' })
  expect((await draft()).body).toContain(
    '1 possible partner if you added this to your profile: Monday evening and Tuesday evening.',
  )

  await ana.api.editProfile({ mode: 'in_person', availability: freeAt(2) })
  await ben.api.editProfile({ mode: 'online' })
  expect((await draft()).body).toContain('to your profile: meeting online and Tuesday evening.')
})

test('pairing by hand is not advised when the speaker who scores too low is taken', async () => {
  const { addSpeaker, inMatching } = await waitingFor('ka')
  const ben = await addSpeaker({ availability: freeAt(0), interests: [] })
  expect(await inMatching()).toMatchObject({ cause: 'low_score', canPairByHand: true })
  await ben.api.setLooking({ language: 'en', looking: false })
  expect(await inMatching()).toMatchObject({ cause: 'low_score', canPairByHand: false, suggestions: [] })
})

test('the draft for a learner with a proposal does not put them off to the next round', async () => {
  const { carla, addSpeaker, draft } = await waitingFor('mt')
  await addSpeaker()
  await runMatching(carla)
  expect((await draft()).body).toContain('we have found a possible partner')
})
