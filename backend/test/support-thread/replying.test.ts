import { randomUUID } from 'node:crypto'
import { fillPlaceholders } from '@tandem/domain/support/placeholders'
import { expect, test } from 'vitest'
import { SavedReplyRow, ThreadRow } from '../../src/models/support'
import { appendMessages } from '../../src/services/conversations/append'
import { supportThreadRules } from '../../src/services/support/messages'
import { refusalOf, useServer } from '../helpers/server'
import { dateIn, daysAgo, setUpSupport, waitSince, writeIn } from './helpers'

const server = useServer()

test("a saved reply is filled with one language's values, and each language has its own", async () => {
  const { learner, frenchSpeaker, carla } = await setUpSupport(server)
  const cy = await learner('Cy', { targetLanguages: ['nl', 'ko'] })
  await server.tandem(cy, await frenchSpeaker('Bo'))
  await waitSince(cy, daysAgo(20), 'ko')
  const { placeholderValues, placeholdersByLanguage } = await carla.api.getSupportThread({ learnerId: cy.id })
  const fill = (values) => fillPlaceholders('{{days_waiting}} days, {{language}}, {{partner}}', values)

  expect(fill(placeholderValues)).toBe('{{days_waiting}} days, Dutch, Bo')
  expect(placeholdersByLanguage.map(({ language, values }) => [language, fill(values)])).toEqual([
    ['nl', '{{days_waiting}} days, Dutch, Bo'],
    ['ko', '20 days, Korean, {{partner}}'],
  ])
})

test.each(['{{name}}', '{{ Prénom }}', '{{learner}', '{partner}}'])('%s is caught on saving a reply', async (typed) => {
  const { carla } = await setUpSupport(server)
  const fields = { title: 'Hello', body: '{{ Learner }}, try {{c1::a cloze}} or {der, die, das}.' }
  const { id: replyId } = await carla.api.addSavedReply(fields)
  const wrong = { ...fields, body: `Hi ${typed}, from {{coordinator}}` }
  const refusal = { code: 'invalid', message: expect.stringContaining(`${typed} is not a placeholder`) }

  expect(await refusalOf(carla.api.addSavedReply(wrong))).toMatchObject(refusal)
  expect(await refusalOf(carla.api.editSavedReply({ ...wrong, replyId }))).toMatchObject(refusal)
  expect((await carla.api.listSavedReplies({})).items).toMatchObject([fields])
})

test('a reply that was saved with an unknown placeholder is still listed', async () => {
  const { carla } = await setUpSupport(server)
  const { id } = await carla.api.addSavedReply({ title: 'Hello', body: 'Hi' })
  await SavedReplyRow.update({ body: 'Hi {{name}}' }, { where: { id } })
  expect((await carla.api.listSavedReplies({})).items).toMatchObject([{ body: 'Hi {{name}}' }])
})

test("of two coordinators' replies in one commit, the second is held back", async () => {
  const { ana, carla, dan } = await setUpSupport(server)
  await writeIn(ana, ana, 'Can you help?')
  const reply = { rules: supportThreadRules, conversationId: ana.id, body: 'Of course', afterSeq: 1 } as const
  const group = [carla, dan, carla].map(({ actor }) => ({ ...reply, sender: actor, clientId: randomUUID() }))
  expect(await appendMessages(group)).toMatchObject([{ seq: 2 }, { code: 'conflict' }, { seq: 3 }])
})

test('reopening gives back the due follow-up that resolving took, unless a reply has dealt with it', async () => {
  const { ana, carla, dan, aboutAna } = await setUpSupport(server)
  await writeIn(ana, ana, 'Can you help?')
  await ThreadRow.update({ followUpOn: dateIn(-2) }, { where: aboutAna })
  const { thread: before } = await carla.api.getSupportThread(aboutAna)

  for (const { api } of [carla, dan]) expect(await api.resolveThread(aboutAna)).toMatchObject({ followUpOn: null })
  expect(await carla.api.reopenThread(aboutAna)).toEqual({ ...before, followUpOn: dateIn(-2), followUpDue: true })

  await carla.api.resolveThread(aboutAna)
  await writeIn(ana, dan, 'How did it go?')
  await carla.api.resolveThread(aboutAna)
  expect(await carla.api.reopenThread(aboutAna)).toMatchObject({ state: 'answered', followUpOn: null })
})
