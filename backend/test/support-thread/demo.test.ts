import { countCharacters } from '@tandem/domain/common/text'
import { MESSAGE_LIMIT } from '@tandem/domain/conversations/message'
import { unmatchedCauses } from '@tandem/domain/matching/diagnosis'
import { skills } from '@tandem/domain/profiles/traits'
import { situationKinds } from '@tandem/domain/support/advice'
import { beforeAll, expect, test } from 'vitest'
import { fillDemo } from '../../src/demo'
import { UserRow } from '../../src/models/user'
import { useServer } from '../helpers/server'

const server = useServer()
let helen
let details

beforeAll(async () => {
  await fillDemo()
  helen = await server.person((await UserRow.findOne({ where: { email: 'helen@harrowmere.example' } })).id)
  const { items } = await helen.api.listLearners({ limit: 200 })
  details = []
  for (const { id } of items) details.push(await helen.api.getSupportThread({ learnerId: id }))
})

test('the demo shows every situation to its first coordinator', () => {
  const situations = details.flatMap((detail) => detail.situations)
  const variantsOf = (kind) => new Set(situations.filter((one) => one.kind === kind).map(({ variant }) => variant))
  expect(new Set(situations.map(({ kind }) => kind))).toEqual(new Set(situationKinds))
  expect(variantsOf('no_partner')).toEqual(new Set([...unmatchedCauses, 'paused']))
  expect(variantsOf('goal')).toEqual(new Set(skills.flatMap((skill) => [...'ABC'].map((band) => `${skill} ${band}`))))
})

test('every draft in the demo is short, complete, and asks the learner something at its end', async () => {
  const pages = await Promise.all(
    details.map(({ thread }) => helen.api.listDrafts({ learnerId: thread.learner.id, limit: 15 })),
  )
  const drafts = pages
    .flatMap(({ items }) => items)
    .filter(({ basis }) => ['situation', 'unrecognised', 'unasked'].includes(basis))
  expect(drafts.length).toBeGreaterThan(50)
  for (const { body, reason } of drafts) {
    expect(countCharacters(body)).toBeLessThan(MESSAGE_LIMIT / 3)
    expect(`${reason} ${body}`).not.toMatch(/undefined|null|NaN|false|\{\{| {2}/)
    expect(body.split('\n').at(-1)).toContain('?')
  }
})

test('the demo fills every filter, Needs attention, the saved replies and the usual reply time', async () => {
  const { counts, medianFirstReplyMs } = await helen.api.getSupportFigures({})
  expect(Object.values(counts)).not.toContain(0)
  expect(medianFirstReplyMs).toBeGreaterThan(0)
  expect((await helen.api.listSavedReplies({})).items).not.toEqual([])
  const { items } = await helen.api.listNeedsAttention({})
  expect(items.map(({ draft }) => draft.kind)).toEqual(
    expect.arrayContaining(['no_partner', 'not_started', 'gone_quiet', 'one_sided', 'learner_silent']),
  )
})
