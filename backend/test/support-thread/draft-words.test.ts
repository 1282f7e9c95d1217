import { countCharacters } from '@tandem/domain/common/text'
import { MESSAGE_LIMIT } from '@tandem/domain/conversations/message'
import { findGaps } from '@tandem/domain/support/placeholders'
import { questionTopics } from '@tandem/domain/support/question-topics'
import { rankDrafts } from '@tandem/domain/support/rank-drafts'
import { FACT_LIMIT, noFact, universityFacts } from '@tandem/domain/support/university-facts'
import { localeCodes } from '@tandem/i18n/locales'
import { say } from '@tandem/i18n/server'
import { expect, test } from 'vitest'
import { NOW } from '../../../packages/domain/test/learner-contexts'
import { wordDraft } from '../../src/services/support/draft-words'
import { situations } from './draft-situations'

const everyFactAs = (text) => Object.fromEntries(universityFacts.map((fact) => [fact, { ...noFact, text }]))

/** Unasked, and as the answer to each topic. */
function everyDraft(context, facts, reader = 'en') {
  const askedAbout = (topic) => ({
    messages: ['How do I delete it?'],
    saysUrgent: topic === 'thanks',
    ranking: { topics: [...new Set([topic, ...questionTopics])], isRecognised: true },
  })
  const answers = questionTopics.flatMap((topic) =>
    rankDrafts(context, NOW, askedAbout(topic)).filter(({ basis }) => basis === 'urgent' || basis === 'question'),
  )
  return [...rankDrafts(context, NOW), ...answers].map((plan) => wordDraft(plan, { context, facts }, reader))
}

test.each(Object.keys(situations).map((name, index) => [name, localeCodes[index % localeCodes.length]]))(
  'every draft for the situation %s is whole in each language, and so is its reason in %s',
  (name, reader) => {
    for (const { title, reason, bodies } of everyDraft(situations[name], everyFactAs('x'.repeat(FACT_LIMIT)), reader)) {
      const texts = Object.values(bodies)
      expect(new Set(texts).size).toBe(localeCodes.length)
      expect(Math.max(...texts.map(countCharacters))).toBeLessThanOrEqual(MESSAGE_LIMIT)
      // A key that the catalogue lacks, such as that of a renamed button, shows as itself.
      expect([title, reason, ...texts].join('|')).not.toMatch(/undefined|NaN|\{\{|\$t|[a-z]\.[a-z]| {2}|\n{3}/)
    }
  },
)

test.each(['noLevel', 'pending', 'partnerSilent'])('a level that is not set never reads as A0: %s', (name) => {
  expect(JSON.stringify(everyDraft(situations[name], everyFactAs('')))).not.toContain('A0')
})

test.each(localeCodes)('a draft in %s names a screen as the app does in that language', (locale) => {
  const { bodies } = everyDraft(situations.lively, everyFactAs('')).find(({ kind }) => kind === 'leaving')
  expect(bodies[locale]).toContain(say(locale, { key: 'settings.deletion.title' }))
})

test("a university's missing facts are the only gaps", () => {
  const drafts = everyDraft(situations.lively, everyFactAs(''))
  const gaps = drafts.flatMap(({ kind, body }) => (findGaps(body).length > 0 ? [[kind, findGaps(body)]] : []))
  expect(Object.fromEntries(gaps)).toEqual({
    where_to_meet: ['meeting_places'],
    credit: ['credit'],
    safety: ['emergency_contact'],
    wellbeing: ['counselling_contact', 'emergency_contact'],
  })
})

test("a name that looks like the catalogue's syntax stays text", () => {
  const [tandem] = situations.lively.tandems
  const partner = { displayName: '$t(navigation.home) <b>' }
  const context = { ...situations.lively, tandems: [{ ...tandem, partner }] }
  const { body } = everyDraft(context, everyFactAs('')).find(({ kind }) => kind === 'cancellations')
  expect(body).toContain(`Agree with ${partner.displayName} on`)
})
