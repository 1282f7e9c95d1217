import { expect, test } from 'vitest'
import { transaction } from '../../src/lib/database/transaction'
import { BlockRow } from '../../src/models/tandem'
import { causesOf, diagnoseSeats } from '../../src/services/matching/diagnosis'
import { setLooking } from '../../src/services/profiles/seats'
import { deleteOldNetworkChanges } from '../../src/services/proposals/network-changes'
import { editUniversity } from '../../src/services/use-cases/edit-university'
import { createPeople, freeAt } from '../helpers/people'
import { spawnServer } from '../helpers/process'
import { useServer } from '../helpers/server'

const server = useServer()

/** The learner's own diagnosis, after checking that the quick search for a page gives the same cause. */
async function diagnosisOf(learner) {
  const [diagnosis] = (await learner.api.getMyDiagnoses()).items
  expect(await causesOf([{ userId: learner.id, language: diagnosis.language }])).toMatchObject([
    { cause: diagnosis.cause },
  ])
  return diagnosis
}

test('the cause follows each change at once, and names nobody', async () => {
  const [here, abroad] = [await server.university(), await server.university()]
  const ana = await server.learner(here, { targetLanguages: ['is'], mode: 'in_person', interests: [] })
  expect(await diagnosisOf(ana)).toMatchObject({ cause: 'no_speakers', language: 'is' })

  const ben = await server.learner(abroad, {
    nativeLanguages: ['is'],
    targetLanguages: ['de'],
    availability: freeAt(0),
  })
  expect(await diagnosisOf(ana)).toMatchObject({ cause: 'speakers_want_other', speakersWant: ['de'] })
  await ben.api.editProfile({ targetLanguages: ['en'] })
  await ben.api.setLevel({ language: 'en', level: 'B1' })
  expect(await diagnosisOf(ana)).toMatchObject({ cause: 'mode' })
  await ana.api.editProfile({ mode: 'both' })
  expect(await diagnosisOf(ana)).toMatchObject({
    cause: 'low_score',
    bestChange: { kind: 'add_slot', day: 'monday', part: 'morning', candidates: 1 },
  })
  await ana.api.editProfile({ availability: freeAt(0), interests: ['music'] })
  expect(await diagnosisOf(ana)).toMatchObject({ cause: 'awaiting_run', openCandidates: 1 })
  expect(JSON.stringify(await diagnosisOf(ana))).not.toContain(ben.id)
  await ben.api.setLooking({ language: 'en', looking: false })
  expect(await diagnosisOf(ana)).toMatchObject({ cause: 'paired_elsewhere' })
  expect(await ben.api.getMyDiagnoses()).toEqual({ items: [] })

  await editUniversity(abroad.id, { isPartner: false })
  expect(await diagnosisOf(ana)).toMatchObject({ cause: 'no_speakers' })
})

test('a change made on another server shows at once', async () => {
  const here = await server.university()
  const ana = await server.learner(here, { targetLanguages: ['fi'] })
  const ben = await server.learner(here, { nativeLanguages: ['sv'], targetLanguages: ['en'] })
  expect(await diagnosisOf(ana)).toMatchObject({ cause: 'no_speakers' })
  const other = await spawnServer(server.environment())
  try {
    await createPeople(() => other.url)
      .apiFor(ben.token)
      .editProfile({ nativeLanguages: ['fi'] })
    expect(await diagnosisOf(ana)).toMatchObject({ cause: 'awaiting_run' })
  } finally {
    await other.stop()
  }
})

test('a blocked learner is in no count', async () => {
  const here = await server.university()
  const ana = await server.learner(here, { targetLanguages: ['et'] })
  const ben = await server.learner(here, { nativeLanguages: ['et'], targetLanguages: ['en'] })
  await BlockRow.create({ blockerId: ben.id, blockedId: ana.id })
  expect(await diagnosisOf(ana)).toMatchObject({ cause: 'no_speakers', speakers: 0 })
})

test('a change that is rolled back leaves no trace', async () => {
  const here = await server.university()
  const ana = await server.learner(here, { targetLanguages: ['lv'] })
  const ben = await server.learner(here, { nativeLanguages: ['lv'], targetLanguages: ['en'] })
  const abandoned = transaction(async () => {
    await setLooking([ben.id], false)
    await diagnoseSeats([{ userId: ana.id, language: 'lv' }])
    throw new Error('abandoned')
  })
  await expect(abandoned).rejects.toThrow('abandoned')
  expect(await diagnosisOf(ana)).toMatchObject({ cause: 'awaiting_run' })
})

test('a server that has fallen behind the log of changes reads the network again', async () => {
  const here = await server.university()
  const ana = await server.learner(here, { targetLanguages: ['lt'] })
  const ben = await server.learner(here, { nativeLanguages: ['lt'], targetLanguages: ['en'] })
  expect(await diagnosisOf(ana)).toMatchObject({ cause: 'awaiting_run' })
  await transaction(async () => {
    await setLooking([ben.id], false)
    await deleteOldNetworkChanges(0)
  })
  expect(await diagnosisOf(ana)).toMatchObject({ cause: 'paired_elsewhere' })
})
