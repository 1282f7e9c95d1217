import { say } from '@tandem/i18n/server'
import { describe, expect, test } from 'vitest'
import { ago, almost, endedAt, lastWrote, learner, never, NOW, paired, waiting } from '../../test/learner-contexts'
import { unmatchedCauses } from '../matching/diagnosis'
import { levels, skills } from '../profiles/traits'
import { advise } from './advise'
import { attentionReasonOf, isLookedAfter } from './attention'
import { placeholderValuesOf } from './placeholder-values'
import { rankDrafts } from './rank-drafts'
import { starterTopicsFor } from './starter-topics'

const inEnglish = (sentences) => sentences.flatMap((one) => (one ? say('en', one) : [])).join(' ')
const worded = (plan) => ({
  ...plan,
  reason: inEnglish(plan.reason),
  body: plan.paragraphs.map(inEnglish).join('\n\n'),
})
const draftsOf = (context) => advise(context, NOW).map(worded)
const kindsOf = (context) => advise(context, NOW).map(({ kind }) => kind)
const draftOf = (context) => draftsOf(context)[0]

test('a lively tandem needs no advice and no attention', () => {
  expect(kindsOf(paired())).toEqual([])
  expect(attentionReasonOf(paired(), NOW)).toBeUndefined()
})

describe.each([
  ['awaiting_approval', 'status', learner({ status: 'pending' }), learner()],
  ['complete_beginner', 'level', learner({}, { level: 'A0' }), learner({}, { level: 'A1' })],
  ['no_partner', 'an open seat', waiting(0), paired()],
  ['not_started', '3 days', paired({ ...never, startedAt: ago(3) }), paired({ ...never, startedAt: almost(3) })],
  ['partner_silent', '7 days', paired(lastWrote(ago(1), ago(7))), paired(lastWrote(ago(1), almost(7)))],
  [
    'partner_silent',
    '7 days from the start',
    paired({ ...lastWrote(ago(1), null), startedAt: ago(7) }),
    paired({ ...lastWrote(ago(1), null), startedAt: almost(7) }),
  ],
  ['partner_silent', 'a day later', paired(lastWrote(ago(9), ago(10))), paired(lastWrote(ago(9), almost(10)))],
  ['learner_silent', '7 days', paired(lastWrote(ago(7), ago(1))), paired(lastWrote(almost(7), ago(1)))],
  ['gone_quiet', '7 days', paired(lastWrote(ago(7), ago(7.5))), paired(lastWrote(almost(7), ago(7.5)))],
  ['one_sided', '10 messages', paired({ sent: 9, received: 1 }), paired({ sent: 8, received: 1 })],
  ['one_sided', 'four to one', paired({ sent: 5, received: 20 }), paired({ sent: 5, received: 19 })],
  [
    'one_sided',
    'a week old',
    paired({ sent: 20, received: 1, startedAt: ago(7) }),
    paired({ sent: 20, received: 1, startedAt: almost(7) }),
  ],
  ['no_shared_time', 'any time', paired({ sharedHours: 0 }), paired({ sharedHours: 0.25 })],
  ['level_gap', '3 levels up', paired({ level: 'A1', partnerLevel: 'B2' }), paired({ level: 'A1' })],
  ['level_gap', '3 levels down', paired({ level: 'C2' }), paired({ level: 'C1' })],
  ['tandem_ended', '14 days', endedAt(almost(14)), endedAt(ago(14))],
])('%s, at its threshold of %s', (kind, _threshold, within, outside) => {
  test('is named on one side', () => expect(kindsOf(within)).toEqual([kind]))
  test('and not on the other', () => expect(kindsOf(outside)).not.toContain(kind))
})

test('each goal has its own advice in each band, with a partner and without', () => {
  const drafts = levels.flatMap((level) =>
    [learner({ goals: skills }), paired({}, { goals: skills })].flatMap((context) =>
      draftsOf({ ...context, targets: [{ ...context.targets[0], level }] })
        .filter(({ kind }) => kind === 'goal')
        .map((draft) => ({ ...draft, level, hasPartner: context.tandems.length > 0 })),
    ),
  )
  for (const { variant, level, body, hasPartner } of drafts) {
    expect(variant.at(-1)).toBe(level[0])
    expect(body.includes('Ben')).toBe(hasPartner)
  }
  expect(new Set(drafts.map(({ body }) => body.split('\n\n')[1])).size).toBe(4 * 3 * 2)
})

test('a learner without a level is asked for it, and gets no advice for a level that is not theirs', () => {
  const drafts = advise(learner({ goals: ['speaking'] }, { level: 'A0', levelSource: null }), NOW)
  expect(drafts.map(({ variant }) => variant)).toEqual(['no_level'])
})

test('advice about an untested level points to the placement test, in the languages that have one', () => {
  const drafts = (language, levelSource) => {
    const target = { language, levelSource, level: levelSource ? 'C2' : 'A0', tandemId: 't1' }
    const { tandems } = paired({ learning: language, level: target.level, partnerLevel: 'A2' })
    const context = learner(levelSource ? { tandems } : { status: 'pending' }, target)
    return draftsOf(context).map(({ body }) => body.includes('placement test'))
  }
  expect([drafts('fr', null), drafts('sw', null)]).toEqual([
    [true, true],
    [false, false],
  ])
  expect([drafts('fr', 'self_assessed'), drafts('fr', 'tested'), drafts('sw', 'self_assessed')].flat()).toEqual([
    true,
    false,
    false,
  ])
})

test('each cause of having no partner has its own words, and none promises a date', () => {
  const bodies = unmatchedCauses.map((cause) => draftOf(waiting(5, { cause })).body)
  expect(new Set(bodies).size).toBe(unmatchedCauses.length)
  for (const body of bodies) expect(body).toContain('I cannot promise a date.')
})

test('the change that would help most is in the reason and in the draft', () => {
  const suggestions = [{ changes: [{ kind: 'add_slot', day: 'tuesday', part: 'evening' }], candidates: 2 }]
  const { reason, body } = draftOf(waiting(5, { cause: 'low_score', suggestions }))
  expect(reason).toContain('Tuesday evening: 2 candidates')
  expect(body).toMatch(/2 possible partners.*Tuesday evening/)
})

test.each([never, lastWrote(ago(1), ago(9)), lastWrote(ago(9), ago(1)), lastWrote(ago(9), ago(9)), { sent: 40 }])(
  'a pair who can meet is asked whether they do, until a coordinator knows it: %j',
  (activity) => {
    expect(draftOf(paired({ ...activity, mode: 'both' })).body).toContain('meeting in person?')
    expect(draftOf(paired(activity)).body).not.toContain('in person')
    expect(kindsOf(paired({ ...activity, mode: 'both', meetsInPerson: true }))).toEqual([])
  },
)

test.each(['rejected', 'suspended'])('a %s learner gets no ready-made advice', (status) => {
  expect(kindsOf(learner({ status, goals: skills }, { level: 'A0' }))).toEqual([])
})

test('with no question, the draft of Needs attention is first, then the most pressing', () => {
  const context = paired({ ...never, sharedHours: 0, level: 'C2' }, { goals: ['reading'] })
  const offered = (pressing) => rankDrafts(context, NOW, undefined, pressing).slice(0, 3)
  expect(offered(undefined).map(({ kind }) => kind)).toEqual(['not_started', 'no_shared_time', 'level_gap'])
  expect(offered(advise(context, NOW)[1]).map(({ kind }) => kind)).toEqual([
    'no_shared_time',
    'not_started',
    'level_gap',
  ])
})

test('an open seat needs attention from its 14th day', () => {
  expect(attentionReasonOf(waiting(13), NOW)).toBeUndefined()
  expect(attentionReasonOf(waiting(14), NOW).draft).toEqual(advise(waiting(14), NOW)[0])
})

test.each(['lastMessageAt', 'dismissedAt'])('%s keeps a learner off Needs attention for 14 days', (field) => {
  const contact = (at) => ({ state: 'answered', lastMessageAt: null, dismissedAt: null, [field]: Date.parse(at) })
  expect(isLookedAfter(contact(almost(14)), NOW)).toBe(true)
  expect(isLookedAfter(contact(ago(14)), NOW)).toBe(false)
})

test('placeholders get values only where the context has them', () => {
  const coordinator = { displayName: 'Carla' }
  const { language, shared_time, ...names } = placeholderValuesOf(paired(), coordinator)
  expect(names).toMatchObject({ learner: 'Ana', partner: 'Ben Roux' })
  expect(inEnglish([language, shared_time])).toBe('French Tuesday between 17:00 and 22:00')
  const values = placeholderValuesOf(waiting(0), coordinator)
  expect(values.days_waiting).toBe('0')
  expect(Object.keys(values)).not.toContain('partner')
  expect(Object.keys(values)).not.toContain('goals')
})

test('the topic that fits the learner comes first', () => {
  const firstTopic = (context) => starterTopicsFor(context, NOW)[0]
  expect([waiting(1), paired(never), paired()].map(firstTopic)).toEqual([
    'finding_partner',
    'partner_silent',
    'what_to_practise',
  ])
})
