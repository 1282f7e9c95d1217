import { expect, onTestFinished, test } from 'vitest'
import { AttemptRow } from '../../src/models/placement'
import { banks } from '../../src/services/placement/bank'
import { deleteAccount } from '../../src/services/use-cases/delete-account'
import { fifteenOfTwenty, keyTo } from '../helpers/placement'
import { refusalOf, useServer } from '../helpers/server'

const server = useServer()
const language = 'fr'

const newcomer = async (fields = {}) =>
  server.learner(await server.university(), { status: 'pending', level: null, ...fields })
const targetOf = async (learner) => (await learner.api.getMe({})).profile.targets[0]

function answerTo({ id, question }, isRight = (_band) => true) {
  const { band, right, wrong } = keyTo(language, question)
  const choice = question.options.indexOf(isRight(band) ? right : wrong[0])
  return { language, attemptId: id, number: question.number, choice }
}

/** Starts or resumes the test, and answers up to question `until`. */
async function sit(learner, isRight?, until = 20) {
  let attempt = await learner.api.startPlacement({ language })
  const asked = []
  while (attempt.question?.number <= until) {
    asked.push(keyTo(language, attempt.question))
    attempt = await learner.api.answerPlacement(answerTo(attempt, isRight))
  }
  return { ...attempt, asked }
}

test('15 of 20, with A1 to B1 passed and B2 not, is saved as a tested B1', async () => {
  const learner = await newcomer()
  const { result, asked } = await sit(learner, fifteenOfTwenty())
  expect(result).toEqual({
    level: 'B1',
    correct: 15,
    bands: [
      { band: 'A1', asked: 3, correct: 3 },
      { band: 'A2', asked: 3, correct: 3 },
      { band: 'B1', asked: 7, correct: 7 },
      { band: 'B2', asked: 7, correct: 2 },
    ],
  })
  expect(new Set(asked.map(({ prompt }) => prompt)).size).toBe(20)
  expect(await targetOf(learner)).toMatchObject({
    level: 'B1',
    levelSource: 'tested',
    testScore: 15,
    testedAt: expect.any(String),
  })
})

test('twenty times "I don\'t know" is a tested A0', async () => {
  const learner = await newcomer()
  const { id: attemptId } = await learner.api.startPlacement({ language })
  for (let number = 1; number <= 20; number++)
    await learner.api.answerPlacement({ language, attemptId, number, choice: null })
  expect(await targetOf(learner)).toMatchObject({ level: 'A0', levelSource: 'tested', testScore: 0 })
})

test('until the end, the server sends neither the key nor how the learner is doing', async () => {
  const learner = await newcomer()
  await sit(learner, undefined, 5)
  const headers = { authorization: `Bearer ${learner.token}` }
  const { attempt } = await (await fetch(`${server.url()}/api/v1/me/targets/fr/placement`, { headers })).json()
  expect(attempt).toEqual({ id: expect.any(String), question: expect.anything(), result: null })
  expect(Object.keys(attempt.question)).toEqual(['number', 'passage', 'prompt', 'options'])
})

test('an interrupted test resumes at the same question on another device, which is told of answers', async () => {
  const learner = await newcomer()
  expect(await learner.api.getPlacement({ language })).toEqual({ attempt: null })
  const { asked, ...left } = await sit(learner, undefined, 6)
  const otherDevice = await server.person(learner.id)
  expect(await otherDevice.api.getPlacement({ language })).toEqual({ attempt: left })
  expect(await otherDevice.api.startPlacement({ language })).toEqual(left)

  const socket = await otherDevice.connect()
  await learner.api.answerPlacement(answerTo(left))
  await expect.poll(() => socket.received('data:changed').flatMap(({ topics }) => topics)).toContain('placement')
})

test('only the first answer to a question counts, even when several arrive at once', async () => {
  const learner = await newcomer()
  const starts = await Promise.all([1, 2, 3].map(() => learner.api.startPlacement({ language })))
  expect(starts).toEqual([starts[0], starts[0], starts[0]])
  const replies = await Promise.all([1, 2, 3].map(() => learner.api.answerPlacement(answerTo(starts[0]))))
  replies.push(await learner.api.answerPlacement(answerTo(starts[0], () => false)))
  expect(replies[0].question.number).toBe(2)
  for (const reply of replies) expect(reply).toEqual(replies[0])
  expect((await sit(learner)).result).toMatchObject({ level: 'C2', correct: 20 })
})

test('the last answer, sent again, does not undo a level chosen since', async () => {
  const learner = await newcomer()
  const last = answerTo(await sit(learner, undefined, 19))
  const finished = await learner.api.answerPlacement(last)
  await learner.api.setLevel({ language, level: 'B2' })
  expect(await learner.api.answerPlacement(last)).toEqual(finished)
  expect(await targetOf(learner)).toMatchObject({ level: 'B2', levelSource: 'self_assessed' })
})

test('a retake asks other questions, and keeps the old level until it is over', async () => {
  const learner = await newcomer()
  const first = await sit(learner)
  const retake = await sit(learner, () => false, 9)
  expect(retake.asked.filter(({ prompt }) => first.asked.some((item) => item.prompt === prompt))).toEqual([])
  expect(await targetOf(learner)).toMatchObject({ level: 'C2' })
  await sit(learner, () => false)
  expect(await targetOf(learner)).toMatchObject({ level: 'A0', testScore: 0 })
})

test('an attempt survives the rewriting of every item in the bank', async () => {
  const learner = await newcomer()
  const open = answerTo(await sit(learner, undefined, 10))
  const original = banks.fr
  onTestFinished(() => void (banks.fr = original))
  banks.fr = banks.de
  await learner.api.answerPlacement(open)
  expect((await sit(learner)).result).toMatchObject({ level: 'C2', correct: 20 })
})

test("an answer ahead of its turn, out of range, or for an old or another's attempt changes nothing", async () => {
  const [learner, other] = [await newcomer(), await newcomer()]
  const old = answerTo(await sit(learner, undefined, 2))
  const attempt = await learner.api.startPlacement({ language, startOver: true })
  const answer = answerTo(attempt)
  const codeOf = async (caller, input) => (await refusalOf(caller.api.answerPlacement(input))).code
  expect(attempt.question.number).toBe(1)
  expect(await codeOf(learner, { ...old, number: 1 })).toBe('conflict')
  expect(await codeOf(learner, { ...answer, number: 2 })).toBe('conflict')
  expect(await codeOf(learner, { ...answer, choice: 4 })).toBe('invalid')
  expect(await codeOf(other, answer)).toBe('conflict')
  expect(await learner.api.getPlacement({ language })).toEqual({ attempt })
})

test('there is no test in a language without a bank, or one that the learner is not learning', async () => {
  const learner = await newcomer({ targetLanguages: ['sw'] })
  expect((await refusalOf(learner.api.startPlacement({ language: 'sw' }))).message).toMatch(
    /no placement test in Swahili/,
  )
  expect((await refusalOf(learner.api.startPlacement({ language }))).message).toMatch(/French is not among/)
})

test('an attempt goes with its language, and with the account', async () => {
  const learner = await newcomer({ targetLanguages: ['fr', 'de'] })
  for (const language of ['fr', 'de']) await learner.api.startPlacement({ language })
  const stored = () => AttemptRow.count({ where: { userId: learner.id } })
  await learner.api.editProfile({ targetLanguages: ['de'] })
  expect(await stored()).toBe(1)
  await deleteAccount(learner.id)
  expect(await stored()).toBe(0)
})
